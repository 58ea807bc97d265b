import { storeBillingModule } from '../../../modules/store-billing';
import type { Billing } from '../../../src/services/billing';
import { createStoreBilling } from '../../../src/services/storeBilling';
import {
  createScriptedStore,
  createStorePurchase,
  type ScriptedStore,
} from '../../support/scriptedStoreModule';

const NO_ACCESS = { active: false, plan: 'none' };
const YEARLY_ACCESS = { active: true, plan: 'yearly' };

let store: ScriptedStore;
let billing: Billing;

beforeEach(() => {
  store = createScriptedStore();
  billing = createStoreBilling(store.nativeModule);
});

describe('getEntitlement', () => {
  it('is inactive when nothing is owned', async () => {
    await expect(billing.getEntitlement()).resolves.toEqual(NO_ACCESS);
  });

  it('reports lifetime when it is owned beside a subscription', async () => {
    store.purchases = [createStorePurchase('yearly'), createStorePurchase('lifetime')];

    await expect(billing.getEntitlement()).resolves.toEqual({ active: true, plan: 'lifetime' });
  });

  it('reports the subscription when lifetime was refunded', async () => {
    store.purchases = [
      createStorePurchase('lifetime', { state: 'inactive' }),
      createStorePurchase('yearly'),
    ];

    await expect(billing.getEntitlement()).resolves.toEqual(YEARLY_ACCESS);
  });

  it.each(['pending', 'unverified', 'inactive'] as const)(
    'ignores a purchase in state %s',
    async (state) => {
      store.purchases = [createStorePurchase('yearly', { state })];

      await expect(billing.getEntitlement()).resolves.toEqual(NO_ACCESS);
    },
  );

  it('ignores an unknown product', async () => {
    store.purchases = [createStorePurchase('yearly', { productId: 'unknown' })];

    await expect(billing.getEntitlement()).resolves.toEqual(NO_ACCESS);
  });

  it('rejects the wrongly empty answer of an offline store', async () => {
    store.purchases = [createStorePurchase('yearly')];
    store.isOnline = false;

    await expect(billing.getEntitlement()).rejects.toThrow('Network unavailable');
  });

  it('does not accept an empty product list as confirmation', async () => {
    store.offers = [];

    await expect(billing.getEntitlement()).rejects.toThrow('The store returned no offer');
  });

  it('rejects a cached purchase offline, so that the 7-day limit applies', async () => {
    store.isOnline = false;
    store.nativeModule.queryPurchases.mockResolvedValue([createStorePurchase('yearly')]);

    await expect(billing.getEntitlement()).rejects.toThrow('Network unavailable');
  });

  it('includes a purchase that completes during the product query', async () => {
    const entitlement = billing.getEntitlement();
    store.completePayment(createStorePurchase('yearly'));

    await expect(entitlement).resolves.toEqual(YEARLY_ACCESS);
  });

  it('never prompts for sign-in', async () => {
    await billing.getEntitlement();

    expect(store.nativeModule.syncPurchases).not.toHaveBeenCalled();
  });
});

describe('finishing purchases at launch', () => {
  it.each(['purchased', 'inactive'] as const)(
    'finishes an unacknowledged purchase in state %s',
    async (state) => {
      store.purchases = [createStorePurchase('yearly', { state, isFinished: false })];

      await billing.getEntitlement();

      expect(store.nativeModule.finishPurchase.mock.calls).toEqual([['yearly-purchase']]);
    },
  );

  it.each([
    { isFinished: true },
    { state: 'pending' },
    { state: 'unverified' },
    { productId: 'unknown' },
  ] as const)('skips a purchase with %j', async (overrides) => {
    store.purchases = [createStorePurchase('yearly', overrides)];

    await billing.getEntitlement();

    expect(store.nativeModule.finishPurchase).not.toHaveBeenCalled();
  });

  it('retries a failed acknowledgement at the next check', async () => {
    store.purchases = [createStorePurchase('yearly')];
    store.nativeModule.finishPurchase.mockRejectedValueOnce(new Error('Service unavailable'));

    await billing.getEntitlement();
    await billing.getEntitlement();

    expect(store.purchases).toEqual([createStorePurchase('yearly', { isFinished: true })]);
  });
});

describe('restore', () => {
  it('returns the purchase that the sync finds', async () => {
    store.nativeModule.syncPurchases.mockImplementation(async () => {
      store.purchases = [createStorePurchase('yearly')];
    });

    await expect(billing.restore()).resolves.toEqual(YEARLY_ACCESS);
  });

  it('is inactive when the account owns nothing', async () => {
    await expect(billing.restore()).resolves.toEqual(NO_ACCESS);
  });

  it('returns an owned plan when sign-in is dismissed', async () => {
    store.purchases = [createStorePurchase('yearly')];
    store.nativeModule.syncPurchases.mockRejectedValue(new Error('Sign-in cancelled'));

    await expect(billing.restore()).resolves.toEqual(YEARLY_ACCESS);
  });

  it('rejects when sign-in is dismissed and no purchase is known', async () => {
    store.nativeModule.syncPurchases.mockRejectedValue(new Error('Sign-in cancelled'));

    await expect(billing.restore()).rejects.toThrow('Sign-in cancelled');
  });

  it('rejects offline', async () => {
    store.isOnline = false;

    await expect(billing.restore()).rejects.toThrow('Network unavailable');
  });
});

describe('addEntitlementListener', () => {
  let listener: jest.Mock;
  let unsubscribe: () => void;

  beforeEach(() => {
    listener = jest.fn();
    unsubscribe = billing.addEntitlementListener(listener);
  });

  it('grants a pending purchase only once it is approved', async () => {
    store.purchases = [createStorePurchase('yearly', { state: 'pending' })];
    await store.emitUpdate();
    store.purchases = [createStorePurchase('yearly', { state: 'purchased' })];
    await store.emitUpdate();

    expect(listener.mock.calls).toEqual([[NO_ACCESS], [YEARLY_ACCESS]]);
  });

  it('finishes an approved purchase', async () => {
    store.purchases = [createStorePurchase('yearly')];

    await store.emitUpdate();

    expect(store.nativeModule.finishPurchase.mock.calls).toEqual([['yearly-purchase']]);
  });

  it('reports a refund', async () => {
    await billing.purchase('yearly');

    store.purchases = [];
    await store.emitUpdate();

    expect(listener.mock.calls).toEqual([[NO_ACCESS]]);
  });

  it('reports nothing for an update that cannot be confirmed', async () => {
    store.purchases = [createStorePurchase('yearly')];
    store.isOnline = false;

    await store.emitUpdate();

    expect(listener).not.toHaveBeenCalled();
  });

  it('removes its native subscription on unsubscribe', async () => {
    unsubscribe();

    await store.emitUpdate();

    expect(store.nativeModule.queryOffers).not.toHaveBeenCalled();
  });

  it('drops an update that is in flight on unsubscribe', async () => {
    const update = store.emitUpdate();
    unsubscribe();
    await update;

    expect(listener).not.toHaveBeenCalled();
  });
});

describe('a build without the native module', () => {
  beforeEach(() => {
    billing = createStoreBilling(null);
  });

  it('exports a null module instead of throwing on import', () => {
    expect(storeBillingModule).toBeNull();
  });

  it.each(['getPlans', 'getEntitlement', 'restore'] as const)('rejects %s', async (methodName) => {
    await expect(billing[methodName]()).rejects.toThrow('not in this build');
  });

  it('rejects purchase', async () => {
    await expect(billing.purchase('lifetime')).rejects.toThrow('not in this build');
  });

  it('accepts and removes a listener', () => {
    const unsubscribe = billing.addEntitlementListener(jest.fn());

    expect(unsubscribe).not.toThrow();
  });
});
