import * as v from 'valibot';
import { TimestampSchema } from './time';

export const PURCHASABLE_PLANS = ['weekly', 'yearly', 'lifetime'] as const;
export type PurchasablePlan = (typeof PURCHASABLE_PLANS)[number];

export const EntitlementSchema = v.object({
  active: v.boolean(),
  plan: v.picklist([...PURCHASABLE_PLANS, 'none']),
  checkedAt: TimestampSchema,
});

/** The cached answer of the store. */
export type Entitlement = v.InferOutput<typeof EntitlementSchema>;

export type EntitlementStatus = Pick<Entitlement, 'active' | 'plan'>;
