import { buildSampleHistory, buildSampleRoutine } from '../../../dev/sampleData';
import {
  MAX_CUSTOM_ROUTINES,
  MAX_ROUTINE_NAME_LENGTH,
  MAX_ROUTINE_STEPS,
  MAX_STEP_SECONDS,
} from '../../../src/constants/limits';
import { getBuiltInRoutine, MOVES } from '../../../src/data/catalog';
import { serializeRecord } from '../../../src/services/storage/recordStore';
import { STREAK_RECORD } from '../../../src/services/storage/recordTypes';
import { selectStreak } from '../../../src/state/slices/history';
import { loadLaunchData } from '../../../src/state/slices/launch';
import { buildRoutinePlan } from '../../../src/utils/routine';
import { createTestDevice } from '../../support/testDevice';
import { createTestStore, launchStore, setLocalTime } from '../../support/testStore';

/** The newest month is largest on the last day of a 31-day month. */
const LAST_DAY = '2027-03-31';

function createDeviceWithHistory(sessionCount) {
  setLocalTime(LAST_DAY);
  return createTestDevice({ sessions: buildSampleHistory(sessionCount, LAST_DAY) });
}

test('launch reads only the small records and the newest month', async () => {
  const device = createDeviceWithHistory(1000);
  const readSpy = jest.spyOn(device.storage, 'getItem');
  await createTestStore(device).dispatch(loadLaunchData());
  expect(readSpy.mock.calls.flat().sort()).toEqual([
    'uncrick/entitlement',
    'uncrick/routines',
    'uncrick/sessions/2027-03',
    'uncrick/settings',
    'uncrick/snapshot',
    'uncrick/streak',
  ]);
});

test('without a cached streak, launch computes it from every month', async () => {
  const device = createDeviceWithHistory(300);
  device.storedValues.delete(STREAK_RECORD.key);
  const { firstScreenState } = await launchStore(device);
  expect(selectStreak(firstScreenState).current).toBe(100);
});

test.each([1000, 10_000])(
  'with %i sessions stored, a whole desk session writes at most 40 KB',
  async (sessionCount) => {
    const app = await launchStore(createDeviceWithHistory(sessionCount));
    const writeSpy = jest.spyOn(app.device.storage, 'setItem');
    await app.playPlan(buildRoutinePlan(getBuiltInRoutine('desk')), 300_000);
    expect(app.device.readStoredSessions().length).toBe(sessionCount + 1);
    expect(Buffer.byteLength(writeSpy.mock.calls.flat().join(''))).toBeLessThanOrEqual(40_000);
  },
);

test('the largest routines value is below the 2 MB that Android can read', () => {
  const [moveId] = MOVES.map(({ id }) => id).sort((first, second) => second.length - first.length);
  const largestRoutine = {
    ...buildSampleRoutine('🧘'.repeat(MAX_ROUTINE_NAME_LENGTH)),
    steps: Array(MAX_ROUTINE_STEPS).fill({ moveId, seconds: MAX_STEP_SECONDS }),
  };
  const text = serializeRecord(Array(MAX_CUSTOM_ROUTINES).fill(largestRoutine));
  expect(Buffer.byteLength(text)).toBeLessThan(2_000_000);
});
