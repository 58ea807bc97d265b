import type { StoreOffer, StorePurchase } from '../../modules/store-billing/types';
import { PRODUCT_IDS } from '../constants/store';
import type { EntitlementStatus, PurchasablePlan } from '../types/entitlement';
import type { PurchaseResult } from './billing';

/** When several plans are owned, the first of these is reported. */
const PLAN_PRECEDENCE: PurchasablePlan[] = ['lifetime', 'yearly', 'weekly'];

/** Skips promotional offers, because the Paywall discloses only the recurring price. */
export function findBaseOffer(offers: StoreOffer[], plan: PurchasablePlan): StoreOffer | undefined {
  return offers.find((offer) => offer.productId === PRODUCT_IDS[plan] && !offer.offerId);
}

function hasPurchase(
  purchases: StorePurchase[],
  plan: PurchasablePlan,
  state: StorePurchase['state'],
): boolean {
  return purchases.some(
    (purchase) => purchase.productId === PRODUCT_IDS[plan] && purchase.state === state,
  );
}

export function deriveEntitlement(purchases: StorePurchase[]): EntitlementStatus {
  const ownedPlan = PLAN_PRECEDENCE.find((plan) => hasPurchase(purchases, plan, 'purchased'));
  return ownedPlan ? { active: true, plan: ownedPlan } : { active: false, plan: 'none' };
}

/** The result of buying `plan`, given the `purchases` that the store reported afterwards. */
export function derivePurchaseResult(
  purchases: StorePurchase[],
  plan: PurchasablePlan,
): PurchaseResult {
  const entitlement = deriveEntitlement(purchases);
  if (entitlement.active) {
    return { status: 'purchased', entitlement };
  }
  return { status: hasPurchase(purchases, plan, 'pending') ? 'pending' : 'failed' };
}

/** Finishing confirms delivery, so it applies only to paid, verified purchases of a known plan. */
export function shouldFinishPurchase({ productId, state, isFinished }: StorePurchase): boolean {
  const isPaid = state === 'purchased' || state === 'inactive';
  return isPaid && !isFinished && Object.values(PRODUCT_IDS).includes(productId);
}
