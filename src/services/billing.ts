import type { EntitlementStatus, PurchasablePlan } from '../types/entitlement';

export interface PlanOffer {
  plan: PurchasablePlan;
  /** The billed price as the store formats it, for example "$24.99". */
  price: string;
}

export type PurchaseResult =
  | { status: 'purchased'; entitlement: EntitlementStatus }
  | { status: 'pending' | 'cancelled' | 'failed' };

/** The app store. Every method that returns a promise rejects while the store is unreachable. */
export interface Billing {
  /** Resolves with the plans on sale, in the order weekly, yearly, lifetime; never with none. */
  getPlans(): Promise<PlanOffer[]>;
  /** Settles when the payment sheet closes. It has no timeout of its own. */
  purchase(plan: PurchasablePlan): Promise<PurchaseResult>;
  /** May prompt for the store account. Resolves with an inactive status when nothing is owned. */
  restore(): Promise<EntitlementStatus>;
  /** Resolves only with an answer that the store confirmed. */
  getEntitlement(): Promise<EntitlementStatus>;
  /** Reports confirmed changes (approval, renewal, refund). Returns the unsubscribe function. */
  addEntitlementListener(listener: (entitlement: EntitlementStatus) => void): () => void;
}
