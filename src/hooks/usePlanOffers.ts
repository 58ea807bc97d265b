import { useEffect, useState } from 'react';
import type { PlanOffer } from '../services/billing';
import { fetchPlans } from '../state/purchases';
import { refreshEntitlement } from '../state/slices/access';
import { useAppDispatch } from './useStore';

type PlanOffers = 'loading' | 'unreachable' | PlanOffer[];

export function usePlanOffers(): { offers: PlanOffers; reloadOffers: () => void } {
  const dispatch = useAppDispatch();
  const [offers, setOffers] = useState<PlanOffers>('loading');
  const isLoading = offers === 'loading';

  useEffect(() => {
    if (isLoading) dispatch(fetchPlans()).then(setOffers, () => setOffers('unreachable'));
  }, [dispatch, isLoading]);

  function reloadOffers(): void {
    setOffers('loading');
    // A subscriber whose cache expired offline gets access back without pressing Restore.
    void dispatch(refreshEntitlement());
  }

  return { offers, reloadOffers };
}
