import type { Billing } from '../../../src/services/billing';
import { createStoreBilling } from '../../../src/services/storeBilling';
import {
  createScriptedStore,
  createStorePurchase,
  type ScriptedStore,
} from '../../support/scriptedStoreModule';

const YEARLY_ID = 'app.uncrick.mobile.yearly';
const YEARLY_PURCHASED = { status: 'purchased', entitlement: { active: true, plan: 'yearly' } };
const GOOGLE_PLAY_OFFERS = [
  { productId: YEARLY_ID, displayPrice: '$9.99', offerToken: 'sale-token', offerId: 'sale' },
  { productId: YEARLY_ID, displayPrice: '$24.99', offerToken: 'base-token', offerId: null },
];

let store: ScriptedStore;
let billing: Billing;

beforeEach(() => {
  jest.useFakeTimers();
  store = createScriptedStore();
  billing = createStoreBilling(store.nativeModule);
});

afterEach(() => {
  jest.useRealTimers();
});

describe('getPlans', () => {
  it('queries two subscriptions and one one-time product', async () => {
    await billing.getPlans();

    expect(store.nativeModule.queryOffers).toHaveBeenCalledWith(
      ['app.uncrick.mobile.weekly', 'app.uncrick.mobile.yearly'],
      ['app.uncrick.mobile.lifetime'],
    );
  });

  it("returns the store's prices in the order weekly, yearly, lifetime", async () => {
    await expect(billing.getPlans()).resolves.toEqual([
      { plan: 'weekly', price: '1,99 €' },
      { plan: 'yearly', price: '24,99 €' },
      { plan: 'lifetime', price: '59,99 €' },
    ]);
  });

  it('omits a plan that is not on sale', async () => {
    store.offers = store.offers.filter((offer) => offer.productId !== YEARLY_ID);

    const plans = await billing.getPlans();

    expect(plans.map(({ plan }) => plan)).toEqual(['weekly', 'lifetime']);
  });

  it('returns the base plan price when a promotional offer exists', async () => {
    store.offers = GOOGLE_PLAY_OFFERS;

    await expect(billing.getPlans()).resolves.toEqual([{ plan: 'yearly', price: '$24.99' }]);
  });

  it('rejects when the store lists no product', async () => {
    store.offers = [];

    await expect(billing.getPlans()).rejects.toThrow('The store returned no offer');
  });

  it('rejects offline', async () => {
    store.isOnline = false;

    await expect(billing.getPlans()).rejects.toThrow('Network unavailable');
  });
});

describe('purchase', () => {
  it.each(['weekly', 'yearly', 'lifetime'] as const)('grants the %s plan', async (plan) => {
    await expect(billing.purchase(plan)).resolves.toEqual({
      status: 'purchased',
      entitlement: { active: true, plan },
    });
  });

  it("passes the base plan's offer token", async () => {
    store.offers = GOOGLE_PLAY_OFFERS;

    await billing.purchase('yearly');

    expect(store.nativeModule.purchaseProduct).toHaveBeenCalledWith(YEARLY_ID, 'base-token');
  });

  it('passes null for an offer without a token', async () => {
    await billing.purchase('yearly');

    expect(store.nativeModule.purchaseProduct).toHaveBeenCalledWith(YEARLY_ID, null);
  });

  it('finishes the purchase', async () => {
    await billing.purchase('yearly');

    expect(store.nativeModule.finishPurchase.mock.calls).toEqual([['new-purchase']]);
  });

  it('grants access when finishing fails', async () => {
    store.nativeModule.finishPurchase.mockRejectedValue(new Error('Service unavailable'));

    await expect(billing.purchase('yearly')).resolves.toEqual(YEARLY_PURCHASED);
  });

  it('grants access without waiting for finishing', async () => {
    store.nativeModule.finishPurchase.mockReturnValue(new Promise(() => undefined));

    await expect(billing.purchase('yearly')).resolves.toEqual(YEARLY_PURCHASED);
  });

  it('grants access when the connection drops right after payment', async () => {
    store.nativeModule.purchaseProduct.mockImplementation(async () => {
      store.isOnline = false;
      return store.completePayment(createStorePurchase('yearly'));
    });

    await expect(billing.purchase('yearly')).resolves.toEqual(YEARLY_PURCHASED);
  });

  it('grants a payment that completes long after the 20-second timeout', async () => {
    const paymentDurationMs = 5 * 60_000;
    store.nativeModule.purchaseProduct.mockImplementation(async () => {
      await new Promise((resolve) => setTimeout(resolve, paymentDurationMs));
      return store.completePayment(createStorePurchase('yearly'));
    });

    const result = billing.purchase('yearly');
    await jest.advanceTimersByTimeAsync(paymentDurationMs);

    await expect(result).resolves.toEqual(YEARLY_PURCHASED);
  });

  it.each(['cancelled', 'pending'] as const)('reports a %s payment sheet', async (outcome) => {
    store.nativeModule.purchaseProduct.mockResolvedValue({ outcome });

    await expect(billing.purchase('yearly')).resolves.toEqual({ status: outcome });
  });

  it.each([
    ['pending', 'pending'],
    ['unverified', 'failed'],
    ['inactive', 'failed'],
  ] as const)('reports a purchase in state %s as %s', async (state, expectedStatus) => {
    store.nativeModule.purchaseProduct.mockResolvedValue({
      outcome: 'completed',
      purchases: [createStorePurchase('yearly', { state })],
    });

    await expect(billing.purchase('yearly')).resolves.toEqual({ status: expectedStatus });
  });

  it('fails when the store declines the payment', async () => {
    store.nativeModule.purchaseProduct.mockRejectedValue(new Error('Payment declined'));

    await expect(billing.purchase('yearly')).resolves.toEqual({ status: 'failed' });
  });

  it('fails for a plan that is not on sale', async () => {
    store.offers = store.offers.filter((offer) => offer.productId !== YEARLY_ID);

    await expect(billing.purchase('yearly')).resolves.toEqual({ status: 'failed' });
  });

  it('rejects offline', async () => {
    store.isOnline = false;

    await expect(billing.purchase('yearly')).rejects.toThrow('Network unavailable');
  });
});

describe('purchase of an already owned plan', () => {
  beforeEach(() => {
    store.nativeModule.purchaseProduct.mockResolvedValue({ outcome: 'alreadyOwned' });
  });

  it('grants the earlier purchase', async () => {
    store.purchases = [createStorePurchase('yearly')];

    await expect(billing.purchase('yearly')).resolves.toEqual(YEARLY_PURCHASED);
  });

  it('is pending while the earlier purchase is unpaid', async () => {
    store.purchases = [createStorePurchase('yearly', { state: 'pending' })];

    await expect(billing.purchase('yearly')).resolves.toEqual({ status: 'pending' });
  });

  it('fails when the store lists no such purchase', async () => {
    await expect(billing.purchase('yearly')).resolves.toEqual({ status: 'failed' });
  });
});
