import type {
  PaymentSheetResult,
  StoreBillingModule,
  StoreOffer,
  StorePurchase,
} from '../../modules/store-billing/types';
import { PRODUCT_IDS } from '../../src/constants/store';
import type { PurchasablePlan } from '../../src/types/entitlement';

export interface ScriptedStore {
  nativeModule: jest.Mocked<StoreBillingModule>;
  offers: StoreOffer[];
  purchases: StorePurchase[];
  /** Offline, product queries reject and the purchase list is wrongly empty. */
  isOnline: boolean;
  /** Records `purchase` and returns the payment sheet result that reports it. */
  completePayment(purchase: StorePurchase): PaymentSheetResult;
  /** Emits `onPurchasesUpdated` and resolves when every listener has handled it. */
  emitUpdate(): Promise<void>;
}

export function createStorePurchase(
  plan: PurchasablePlan,
  overrides: Partial<StorePurchase> = {},
): StorePurchase {
  return {
    purchaseId: `${plan}-purchase`,
    productId: PRODUCT_IDS[plan],
    state: 'purchased',
    isFinished: false,
    ...overrides,
  };
}

/** An in-memory native billing module. By default it sells three plans and every payment succeeds. */
export function createScriptedStore(): ScriptedStore {
  const listeners = new Set<() => void>();

  const store: ScriptedStore = {
    offers: [
      { productId: PRODUCT_IDS.lifetime, displayPrice: '59,99 €' },
      { productId: PRODUCT_IDS.weekly, displayPrice: '1,99 €' },
      { productId: PRODUCT_IDS.yearly, displayPrice: '24,99 €' },
    ],
    purchases: [],
    isOnline: true,

    completePayment(purchase) {
      store.purchases = [...store.purchases, purchase];
      return { outcome: 'completed', purchases: [purchase] };
    },

    async emitUpdate() {
      await Promise.all([...listeners].map((listener) => listener()));
    },

    nativeModule: {
      queryOffers: jest.fn(async (subscriptionIds, oneTimeProductIds) => {
        if (!store.isOnline) {
          throw new Error('Network unavailable');
        }
        const productIds = [...subscriptionIds, ...oneTimeProductIds];
        return store.offers.filter((offer) => productIds.includes(offer.productId));
      }),
      purchaseProduct: jest.fn(async (productId) =>
        store.completePayment({
          purchaseId: 'new-purchase',
          productId,
          state: 'purchased',
          isFinished: false,
        }),
      ),
      queryPurchases: jest.fn(async () => (store.isOnline ? store.purchases : [])),
      finishPurchase: jest.fn(async (purchaseId) => {
        store.purchases = store.purchases.map((purchase) =>
          purchase.purchaseId === purchaseId ? { ...purchase, isFinished: true } : purchase,
        );
      }),
      syncPurchases: jest.fn(async () => undefined),
      addListener: jest.fn((_eventName, listener) => {
        listeners.add(listener);
        return { remove: () => listeners.delete(listener) };
      }),
    },
  };
  return store;
}
