import pTimeout from 'p-timeout';
import type { PlanOffer } from '../services/billing';
import { openSubscriptionSettings } from '../services/systemLinks';
import type { PurchasablePlan } from '../types/entitlement';
import { applyEntitlementStatus, createRequestId } from './slices/access';
import { errorReported, type ToastMessage, toastRequested } from './slices/toast';
import type { AsyncThunk } from './store';

const STORE_TIMEOUT = { milliseconds: 20_000 };

const TOASTS = {
  purchased: { tone: 'success', text: "You're all set. Happy stretching!" },
  pending: { tone: 'info', text: 'Your purchase is pending. Uncrick unlocks once it is approved.' },
  cancelled: { tone: 'info', text: 'Purchase canceled' },
  failed: { tone: 'error', text: "The purchase didn't go through. Try again." },
  restored: { tone: 'success', text: 'Purchase restored' },
  nothingToRestore: { tone: 'info', text: 'No purchase to restore on this store account.' },
} satisfies Record<string, ToastMessage>;

/** Rejects when the store is unreachable or does not answer in time. */
export function fetchPlans(): AsyncThunk<PlanOffer[]> {
  return (_dispatch, _getState, { billing }) => pTimeout(billing.getPlans(), STORE_TIMEOUT);
}

/** The payment sheet can outlive the timeout, so a later result is still applied. */
export function purchasePlan(plan: PurchasablePlan): AsyncThunk<{ isPending: boolean }> {
  return async (dispatch, _getState, { billing }) => {
    const request = billing.purchase(plan).then(async (result) => {
      dispatch(toastRequested(TOASTS[result.status]));
      if (result.status === 'purchased') await dispatch(applyEntitlementStatus(result.entitlement));
      return { isPending: result.status === 'pending' };
    });
    try {
      return await pTimeout(request, STORE_TIMEOUT);
    } catch {
      dispatch(toastRequested(TOASTS.failed));
      return { isPending: false };
    }
  };
}

export function restorePurchases(): AsyncThunk {
  return async (dispatch, getState, { billing }) => {
    const requestId = dispatch(createRequestId());
    const request = billing.restore().then((status) => {
      // Signing in can reveal a purchase that later requests missed, so a found one always applies.
      void dispatch(applyEntitlementStatus(status, status.active ? undefined : requestId));
      const isGranted = getState().access.status === 'granted';
      dispatch(toastRequested(isGranted ? TOASTS.restored : TOASTS.nothingToRestore));
    });
    try {
      await pTimeout(request, STORE_TIMEOUT);
    } catch {
      dispatch(errorReported("Couldn't restore purchases. Check your connection and try again."));
    }
  };
}

export function manageSubscription(plan: PurchasablePlan): AsyncThunk {
  return async (dispatch) => {
    try {
      await openSubscriptionSettings(plan);
    } catch {
      dispatch(errorReported("Couldn't open the store. Try again."));
    }
  };
}
