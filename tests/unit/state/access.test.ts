import { failMatchingCalls } from '../../../dev/interceptStorage';
import { buildEntitlement, buildSampleSession } from '../../../dev/sampleData';
import { ENTITLEMENT_RECORD, SNAPSHOT_RECORD } from '../../../src/services/storage/recordTypes';
import { fetchPlans, purchasePlan, restorePurchases } from '../../../src/state/purchases';
import {
  applyEntitlementStatus,
  refreshEntitlement,
  selectActivePlan,
  selectAppStage,
} from '../../../src/state/slices/access';
import { loadLaunchData } from '../../../src/state/slices/launch';
import { createTestDevice } from '../../support/testDevice';
import {
  createTestStore,
  launchPlayer,
  launchStore,
  setLocalTime,
  TODAY,
} from '../../support/testStore';
import { deferNextCall } from './deferNextCall';

const ACTIVE = { active: true, plan: 'yearly' };
const INACTIVE = { active: false, plan: 'none' };

function getStage(app) {
  return selectAppStage(app.getState());
}

/** Opens the app with an active cache, before the store is asked. */
async function openWithCache(ageInDays, billingMode = 'succeed') {
  const app = createTestStore(createTestDevice({ entitlement: buildEntitlement(ageInDays) }));
  app.device.billing.mode = billingMode;
  await app.dispatch(loadLaunchData());
  return app;
}

async function launchPaywall(billingMode = 'succeed') {
  const app = await launchStore(createTestDevice({ entitlement: buildEntitlement(0, 'none') }));
  app.device.billing.mode = billingMode;
  return app;
}

/** Dispatches `thunk` and returns the function that answers its call of `billing[methodName]`. */
function startRequest(app, methodName, thunk) {
  const answerRequest = deferNextCall(app.device.billing, methodName);
  void app.dispatch(thunk);
  return answerRequest;
}

const startRefresh = (app) => startRequest(app, 'getEntitlement', refreshEntitlement());
const startRestore = (app) => startRequest(app, 'restore', restorePurchases());

describe('refresh', () => {
  test('a trusted cache grants access before the store answers', async () => {
    const app = await openWithCache(2);
    startRefresh(app);
    expect(getStage(app)).toBe('granted');
  });

  test.each([
    [7, 'granted'],
    [8, 'locked'],
    [-2, 'locked'],
  ])('offline, a cache that is %i days old is %s', async (ageInDays, expectedStage) => {
    const app = await openWithCache(ageInDays, 'offline');
    await app.dispatch(refreshEntitlement());
    expect(getStage(app)).toBe(expectedStage);
  });

  test.each([
    ['succeed', 0],
    ['offline', 2],
  ])(
    'in billing mode %s, a checkedAt of 2 days ago becomes %i days old',
    async (billingMode, ageInDays) => {
      const app = await openWithCache(2, billingMode);
      await app.dispatch(refreshEntitlement());
      expect(app.device.readStoredData(ENTITLEMENT_RECORD.key)).toEqual(
        buildEntitlement(ageInDays),
      );
    },
  );

  test.each([
    [4999, 'checking'],
    [5000, 'locked'],
  ])(
    'with an expired cache and no answer for %i ms, the stage is %s',
    async (elapsedMs, expectedStage) => {
      const app = await openWithCache(8);
      startRefresh(app);
      await jest.advanceTimersByTimeAsync(elapsedMs);
      expect(getStage(app)).toBe(expectedStage);
    },
  );

  test('an answer after the timeout still unlocks', async () => {
    const app = await openWithCache(8);
    const answerRefresh = startRefresh(app);
    await jest.advanceTimersByTimeAsync(30_000);
    await answerRefresh(ACTIVE);
    expect(getStage(app)).toBe('granted');
  });

  test('the Paywall stays open while the store is asked again', async () => {
    const app = await openWithCache(8, 'offline');
    await app.dispatch(refreshEntitlement());
    startRefresh(app);
    expect(getStage(app)).toBe('locked');
  });

  test('offline, the cache is trusted again once a wrong date is corrected', async () => {
    const app = await openWithCache(0, 'offline');
    setLocalTime('2028-03-02');
    await app.dispatch(refreshEntitlement());
    setLocalTime(TODAY);
    await app.dispatch(refreshEntitlement());
    expect(getStage(app)).toBe('granted');
  });
});

describe('the end of access', () => {
  test('a refund locks the app and keeps its data', async () => {
    const sessions = [buildSampleSession(TODAY)];
    const device = createTestDevice({ sessions });
    device.billing.ownedPlan = null;
    expect(getStage(await launchStore(device))).toBe('locked');
    expect(device.readStoredSessions()).toEqual(sessions);
  });

  test.each([
    ['a refund', () => applyEntitlementStatus(INACTIVE)],
    ['an expired cache', refreshEntitlement],
  ])('%s pauses the open session and keeps its snapshot', async (_cause, createThunk) => {
    const app = await launchPlayer(5000);
    app.device.billing.mode = 'offline';
    setLocalTime('2027-03-10');
    await app.dispatch(createThunk());
    await jest.advanceTimersByTimeAsync(0);
    expect(app.device.readStoredData(SNAPSHOT_RECORD.key)).toMatchObject({
      status: 'paused',
      remainingMs: 15_000,
    });
  });
});

describe('purchase and restore', () => {
  test.each(['weekly', 'yearly', 'lifetime'])(
    'a %s purchase is cached for an offline launch',
    async (plan) => {
      const { device, dispatch } = await launchPaywall();
      await dispatch(purchasePlan(plan));
      device.billing.mode = 'offline';
      const app = await launchStore(device);
      expect(selectActivePlan(app.getState())).toBe(plan);
    },
  );

  test.each([
    ['refuse', 'Purchase canceled'],
    ['pending', 'Your purchase is pending'],
    ['fail', "The purchase didn't go through"],
    ['offline', "The purchase didn't go through"],
  ])('a purchase in billing mode %s keeps the Paywall with "%s"', async (billingMode, text) => {
    const app = await launchPaywall(billingMode);
    await app.dispatch(purchasePlan('yearly'));
    expect(app.getToast().text).toContain(text);
    expect(getStage(app)).toBe('locked');
  });

  test('a purchase fails after exactly 20 s without an answer', async () => {
    const app = await launchPaywall('unresponsive');
    void app.dispatch(purchasePlan('yearly'));
    await jest.advanceTimersByTimeAsync(19_999);
    expect(app.getToast()).toBeNull();
    await jest.advanceTimersByTimeAsync(1);
    expect(app.getToast().text).toContain("The purchase didn't go through");
  });

  test('a purchase that succeeds after the timeout unlocks', async () => {
    const app = await launchPaywall('slow');
    void app.dispatch(purchasePlan('yearly'));
    await jest.advanceTimersByTimeAsync(60_000);
    expect(getStage(app)).toBe('granted');
  });

  test('a purchase unlocks even when it cannot be cached', async () => {
    const app = await launchPaywall();
    app.device.interceptStorageCall = failMatchingCalls(({ isWrite }) => isWrite);
    await app.dispatch(purchasePlan('yearly'));
    expect(getStage(app)).toBe('granted');
  });

  test.each([
    ['succeed', 'lifetime', 'Purchase restored'],
    ['succeed', null, 'No purchase to restore'],
    ['offline', 'lifetime', "Couldn't restore purchases"],
  ])('Restore in billing mode %s with plan %s shows "%s"', async (billingMode, ownedPlan, text) => {
    const app = await launchPaywall(billingMode);
    app.device.billing.ownedPlan = ownedPlan;
    await app.dispatch(restorePurchases());
    expect(app.getToast().text).toContain(text);
  });

  test('loading the plans times out', async () => {
    const app = await launchPaywall('unresponsive');
    const request = app.dispatch(fetchPlans());
    jest.advanceTimersByTime(20_000);
    await expect(request).rejects.toThrow('timed out');
  });
});

describe('overlapping requests', () => {
  test.each([
    ['refresh', startRefresh],
    ['Restore', startRestore],
  ])(
    'the late, empty answer to a %s does not revoke a purchase',
    async (_request, startStoreCall) => {
      const app = await launchPaywall();
      const answerRequest = startStoreCall(app);
      await app.dispatch(purchasePlan('yearly'));
      await answerRequest(INACTIVE);
      expect(getStage(app)).toBe('granted');
    },
  );

  test('the late answer to a refresh does not undo a refund', async () => {
    const app = await launchStore();
    const answerRefresh = startRefresh(app);
    await app.dispatch(applyEntitlementStatus(INACTIVE));
    await answerRefresh(ACTIVE);
    expect(getStage(app)).toBe('locked');
  });

  test.each([[[0, 1]], [[1, 0]]])(
    'of two refreshes answered in the order %j, the second decides',
    async (answerOrder) => {
      const app = await launchPaywall();
      const answerFunctions = [startRefresh(app), startRefresh(app)];
      const answers = [INACTIVE, ACTIVE];
      for (const index of answerOrder) await answerFunctions[index](answers[index]);
      expect(getStage(app)).toBe('granted');
    },
  );

  test('a restored purchase unlocks after an empty refresh during the sign-in', async () => {
    const app = await launchPaywall();
    const answerRestore = startRestore(app);
    await app.dispatch(refreshEntitlement());
    await answerRestore(ACTIVE);
    expect(getStage(app)).toBe('granted');
  });
});
