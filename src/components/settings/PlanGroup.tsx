import type { ReactNode } from 'react';
import { PLAN_DETAILS } from '../../constants/plans';
import { usePendingAction } from '../../hooks/usePendingAction';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { manageSubscription, restorePurchases } from '../../state/purchases';
import { selectActivePlan } from '../../state/slices/access';
import { SettingsGroup } from './SettingsGroup';
import { ActionRow, InfoRow } from './SettingsRows';

export function PlanGroup(): ReactNode {
  const dispatch = useAppDispatch();
  const plan = useAppSelector(selectActivePlan);
  const [handleRestore, isRestoring] = usePendingAction(() => dispatch(restorePurchases()));

  return (
    <SettingsGroup title="Your plan">
      {plan && (
        <InfoRow
          icon="ribbon"
          title={`${PLAN_DETAILS[plan].title} plan`}
          description="Unlocks guided routines, focus sessions, the builder and full history."
        />
      )}
      {plan && plan !== 'lifetime' && (
        <ActionRow
          icon="card"
          title="Manage subscription"
          onPress={() => dispatch(manageSubscription(plan))}
        />
      )}
      <ActionRow
        icon="refresh"
        title="Restore purchases"
        isLoading={isRestoring}
        onPress={handleRestore}
      />
    </SettingsGroup>
  );
}
