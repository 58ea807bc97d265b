import type { Billing, PlanOffer } from '../src/services/billing';
import type { EntitlementStatus, PurchasablePlan } from '../src/types/entitlement';

/** `slow` delays purchases and restores past the app's timeout; `unresponsive` never answers. */
export type BillingMode =
  'succeed' | 'fail' | 'refuse' | 'pending' | 'slow' | 'offline' | 'unresponsive';

export interface FakeBilling extends Billing {
  mode: BillingMode;
  ownedPlan: PurchasablePlan | null;
  /** Reports an approval, expiry or refund, as the store does while the app is open. */
  emitOwnedPlan(plan: PurchasablePlan | null): void;
}

export const SLOW_RESPONSE_MS = 25_000;

const OFFERS: PlanOffer[] = [
  { plan: 'weekly', price: '$2.99' },
  { plan: 'yearly', price: '$24.99' },
  { plan: 'lifetime', price: '$49.99' },
];

export function createFakeBilling(onPurchase?: (plan: PurchasablePlan) => void): FakeBilling {
  const listeners = new Set<(entitlement: EntitlementStatus) => void>();

  function getStatus(): EntitlementStatus {
    return { active: billing.ownedPlan !== null, plan: billing.ownedPlan ?? 'none' };
  }

  async function connectToStore(): Promise<void> {
    if (billing.mode === 'offline') throw new Error('The fake store is in offline mode');
    if (billing.mode === 'unresponsive') await new Promise(() => undefined);
  }

  async function presentSheet(): Promise<void> {
    await connectToStore();
    if (billing.mode === 'slow')
      await new Promise((resolve) => setTimeout(resolve, SLOW_RESPONSE_MS));
  }

  const billing: FakeBilling = {
    mode: 'succeed',
    ownedPlan: null,
    getPlans: () => connectToStore().then(() => OFFERS),
    getEntitlement: () => connectToStore().then(getStatus),
    restore: () => presentSheet().then(getStatus),
    async purchase(plan) {
      await presentSheet();
      if (billing.mode === 'fail') return { status: 'failed' };
      if (billing.mode === 'refuse') return { status: 'cancelled' };
      if (billing.mode === 'pending') return { status: 'pending' };
      billing.ownedPlan = plan;
      onPurchase?.(plan);
      return { status: 'purchased', entitlement: getStatus() };
    },
    addEntitlementListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emitOwnedPlan(plan) {
      billing.ownedPlan = plan;
      listeners.forEach((listener) => listener(getStatus()));
    },
  };
  return billing;
}
