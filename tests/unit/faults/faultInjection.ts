import type { KeyValueStorage } from '../../../src/services/storage/recordStore';
import { createMemoryStorage } from '../../support/memoryStorage';
import { createTestDevice } from '../../support/testDevice';
import { launchStore } from '../../support/testStore';

/**
 * Runs in place of one storage call. `runCall` is the whole call, `runHalfOfCall` removes half the
 * keys of a multiRemove, and `runInMemory` changes the memory cache but not the disk.
 */
type Fault = (
  call: Record<'runCall' | 'runHalfOfCall' | 'runInMemory', () => Promise<unknown>>,
) => Promise<unknown>;

const rejectCall = () => Promise.reject(new Error('Simulated storage failure'));
/** Storage calls are serialized, so nothing is stored after a call that never settles. */
const stopApp = () => new Promise(() => undefined);

/** With `isLasting`, every later call has the fault too, as on a full disk. */
export const FAILURES = [
  { name: 'fails', fault: rejectCall },
  { name: 'fails with all later calls', fault: rejectCall, isLasting: true },
  { name: 'fails half applied', fault: ({ runHalfOfCall }) => runHalfOfCall().then(rejectCall) },
  {
    name: 'fails but stays in the iOS cache',
    fault: ({ runInMemory }) => runInMemory().then(rejectCall),
    isLasting: true,
  },
];

export const STOPS = [
  {
    name: 'stops the app half applied',
    fault: ({ runHalfOfCall }) => runHalfOfCall().then(stopApp),
  },
  { name: 'stops the app once applied', fault: ({ runCall }) => runCall().then(stopApp) },
];

/**
 * Models AsyncStorage on iOS: calls read and change a memory cache, which each write flushes to
 * `diskValues` as a whole. Removing a key that is not in the cache flushes nothing.
 */
function createFaultyStorage(
  diskValues: Map<string, string>,
  getFault: () => Fault | null,
): KeyValueStorage {
  const cachedValues = new Map(diskValues);
  const memoryStorage = createMemoryStorage(cachedValues);

  async function runAndFlush(methodName, ...args) {
    const previousKeyCount = cachedValues.size;
    const result = await memoryStorage[methodName](...args);
    if (methodName === 'setItem' || cachedValues.size !== previousKeyCount) {
      diskValues.clear();
      cachedValues.forEach((value, key) => diskValues.set(key, value));
    }
    return result;
  }

  function createMethod(methodName) {
    return (...args) => {
      const call = {
        runCall: () => runAndFlush(methodName, ...args),
        runInMemory: () => memoryStorage[methodName](...args),
        async runHalfOfCall() {
          if (methodName !== 'multiRemove') return;
          const [keys] = args;
          await runAndFlush(methodName, keys.slice(0, Math.ceil(keys.length / 2)));
        },
      };
      return getFault()?.(call) ?? call.runCall();
    };
  }

  return Object.fromEntries(Object.keys(memoryStorage).map((name) => [name, createMethod(name)]));
}

/** Runs `flow` with `fault` at its storage call `faultIndex`. Storage works again afterwards. */
export async function runFlow(flow, { fault = null, isLasting = false } = {}, faultIndex = 0) {
  let getFault = () => null;
  const device = createTestDevice(flow.buildUserData());
  device.reminders.permissionStatus = 'granted';
  const storage = createFaultyStorage(device.storedValues, () => getFault());
  const app = await launchStore({ ...device, storage });
  await flow.prepareApp?.(app);

  let callCount = 0;
  getFault = () => {
    const callIndex = callCount++;
    return callIndex === faultIndex || (isLasting && callIndex > faultIndex) ? fault : null;
  };
  void app.dispatch(flow.createThunk());
  await jest.advanceTimersByTimeAsync(0);
  getFault = () => null;
  return { ...app, callCount, relaunchStore: () => launchStore(device) };
}

/** Returns one app for each storage call of `flow`, after `faultMode` was applied to that call. */
export async function runFlowPerCall(flow, faultMode) {
  const { callCount } = await runFlow(flow);
  expect(callCount).toBeGreaterThan(0);
  const apps = [];
  for (let faultIndex = 0; faultIndex < callCount; faultIndex++) {
    apps.push(await runFlow(flow, faultMode, faultIndex));
  }
  return apps;
}
