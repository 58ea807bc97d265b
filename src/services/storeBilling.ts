import type {
  StoreBillingModule,
  StoreOffer,
  StorePurchase,
} from '../../modules/store-billing/types';
import { PRODUCT_IDS } from '../constants/store';
import {
  PURCHASABLE_PLANS,
  type EntitlementStatus,
  type PurchasablePlan,
} from '../types/entitlement';
import type { Billing, PlanOffer, PurchaseResult } from './billing';
import {
  deriveEntitlement,
  derivePurchaseResult,
  findBaseOffer,
  shouldFinishPurchase,
} from './storeBillingRules';

/** `Billing` on the App Store or Google Play. A null `nativeModule` is an unreachable store. */
export function createStoreBilling(nativeModule: StoreBillingModule | null): Billing {
  if (!nativeModule) {
    return createUnreachableBilling();
  }
  return {
    getPlans: () => getPlans(nativeModule),
    purchase: (plan) => purchasePlan(nativeModule, plan),
    restore: () => restorePurchases(nativeModule),
    getEntitlement: () => getConfirmedEntitlement(nativeModule),
    addEntitlementListener: (listener) => addEntitlementListener(nativeModule, listener),
  };
}

function createUnreachableBilling(): Billing {
  const rejectRequest = (): Promise<never> =>
    Promise.reject(new Error('The StoreBilling native module is not in this build'));
  return {
    getPlans: rejectRequest,
    purchase: rejectRequest,
    restore: rejectRequest,
    getEntitlement: rejectRequest,
    addEntitlementListener: () => () => undefined,
  };
}

function queryOffers(nativeModule: StoreBillingModule): Promise<StoreOffer[]> {
  return nativeModule.queryOffers([PRODUCT_IDS.weekly, PRODUCT_IDS.yearly], [PRODUCT_IDS.lifetime]);
}

async function getPlans(nativeModule: StoreBillingModule): Promise<PlanOffer[]> {
  const offers = await queryOffers(nativeModule);
  const plans = PURCHASABLE_PLANS.flatMap((plan) => {
    const offer = findBaseOffer(offers, plan);
    return offer ? [{ plan, price: offer.displayPrice }] : [];
  });
  if (plans.length === 0) {
    throw new Error(`The store returned no offer for ${Object.values(PRODUCT_IDS).join(', ')}`);
  }
  return plans;
}

/** Runs in the background, so that a slow acknowledgement never delays access. */
function finishPurchases(nativeModule: StoreBillingModule, purchases: StorePurchase[]): void {
  for (const { purchaseId } of purchases.filter(shouldFinishPurchase)) {
    nativeModule.finishPurchase(purchaseId).catch(() => {
      // The purchase stays unfinished, so the next entitlement check retries it.
    });
  }
}

async function getConfirmedEntitlement(
  nativeModule: StoreBillingModule,
): Promise<EntitlementStatus> {
  // Offline, queryPurchases answers from a cache, so a product query must prove that the store is
  // reachable. That slow query runs first, so that a purchase made meanwhile is in the answer.
  await getPlans(nativeModule);
  const purchases = await nativeModule.queryPurchases();
  finishPurchases(nativeModule, purchases);
  return deriveEntitlement(purchases);
}

async function purchasePlan(
  nativeModule: StoreBillingModule,
  plan: PurchasablePlan,
): Promise<PurchaseResult> {
  // Google Play can refuse stale product details, so each purchase queries its offer again.
  const offer = findBaseOffer(await queryOffers(nativeModule), plan);
  if (!offer) {
    return { status: 'failed' };
  }

  try {
    const result = await nativeModule.purchaseProduct(offer.productId, offer.offerToken ?? null);
    if (result.outcome === 'pending' || result.outcome === 'cancelled') {
      return { status: result.outcome };
    }
    const purchases =
      result.outcome === 'completed' ? result.purchases : await nativeModule.queryPurchases();
    finishPurchases(nativeModule, purchases);
    return derivePurchaseResult(purchases, plan);
  } catch {
    return { status: 'failed' };
  }
}

async function restorePurchases(nativeModule: StoreBillingModule): Promise<EntitlementStatus> {
  try {
    await nativeModule.syncPurchases();
  } catch (syncError) {
    // After a failed or dismissed sign-in, an owned plan still counts but an empty list does not.
    const entitlement = await getConfirmedEntitlement(nativeModule);
    if (!entitlement.active) {
      throw syncError;
    }
    return entitlement;
  }
  return getConfirmedEntitlement(nativeModule);
}

function addEntitlementListener(
  nativeModule: StoreBillingModule,
  listener: (entitlement: EntitlementStatus) => void,
): () => void {
  let isSubscribed = true;
  const subscription = nativeModule.addListener('onPurchasesUpdated', async () => {
    // An update that cannot be confirmed now is reported by the next getEntitlement call.
    const entitlement = await getConfirmedEntitlement(nativeModule).catch(() => null);
    if (entitlement && isSubscribed) {
      listener(entitlement);
    }
  });
  return () => {
    isSubscribed = false;
    subscription.remove();
  };
}
