import type { PurchasablePlan } from '../types/entitlement';

/** `period` is null for a one-time purchase. */
export const PLAN_DETAILS: Record<PurchasablePlan, { title: string; period: string | null }> = {
  weekly: { title: 'Weekly', period: 'week' },
  yearly: { title: 'Yearly', period: 'year' },
  lifetime: { title: 'Lifetime', period: null },
};
