import * as v from 'valibot';

export const PURCHASABLE_PLANS = ['weekly', 'yearly', 'lifetime'] as const;
export type PurchasablePlan = (typeof PURCHASABLE_PLANS)[number];

export const EntitlementSchema = v.object({
  active: v.boolean(),
  plan: v.picklist([...PURCHASABLE_PLANS, 'none']),
  checkedAt: v.pipe(v.string(), v.isoTimestamp()),
});

/** The cached answer of the store. */
export type Entitlement = v.InferOutput<typeof EntitlementSchema>;

export type EntitlementStatus = Pick<Entitlement, 'active' | 'plan'>;
