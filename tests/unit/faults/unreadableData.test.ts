import { failMatchingCalls } from '../../../dev/interceptStorage';
import { buildSampleRoutine, buildSampleSession } from '../../../dev/sampleData';
import { eraseAllData } from '../../../src/state/eraseAllData';
import {
  deleteSession,
  loadHistory,
  restoreSession,
  selectSessions,
} from '../../../src/state/slices/history';
import { loadLaunchData } from '../../../src/state/slices/launch';
import { saveRoutine } from '../../../src/state/slices/routines';
import { changeSettings } from '../../../src/state/slices/settings';
import { createFixtureDevice, getFixtureData } from '../../support/fixtureDevice';
import { buildPlan, createTestStore, launchStore, setLocalTime } from '../../support/testStore';
import { CORRUPTION_CASES, createCorruptDevice, UNREADABLE_DATA_MESSAGE } from './corruptions';

const OLDER_MONTH_KEY = 'uncrick/sessions/2026-12';

beforeEach(() => setLocalTime('2027-01-12'));

function createDeviceWithInvalidField(key) {
  return createCorruptDevice({ key, corruption: 'a field of the wrong type' });
}

async function launchAndWriteEveryKey(device) {
  const app = await launchStore(device);
  await app.dispatch(changeSettings({ onboardingDone: true }));
  await app.dispatch(saveRoutine(buildSampleRoutine('Dinner')));
  await app.dispatch(restoreSession(buildSampleSession('2026-12-01')));
  await app.playPlan(buildPlan([10]), 10_000);
  return app;
}

describe.each(CORRUPTION_CASES)('with $corruption under $key', (corruptionCase) => {
  test('later writes keep one copy of the stored text', async () => {
    const { device, countCorruptCopies } = createCorruptDevice(corruptionCase);
    await launchAndWriteEveryKey(device);
    await launchAndWriteEveryKey(device);
    expect(countCorruptCopies()).toBe(1);
  });

  test('the key is readable after a write', async () => {
    const { device } = createCorruptDevice(corruptionCase);
    await launchAndWriteEveryKey(device);
    const app = await launchStore(device);
    expect(app.getToast()).toBeNull();
  });

  test.each([
    ['before', launchStore],
    ['after', launchAndWriteEveryKey],
  ])('erasing %s a write removes the stored text', async (_order, launchDevice) => {
    const { device, countCorruptCopies } = createCorruptDevice(corruptionCase);
    const app = await launchDevice(device);
    await app.dispatch(eraseAllData());
    expect(countCorruptCopies()).toBe(0);
  });

  test('the key is not overwritten while the copy cannot be written', async () => {
    const { device, countCorruptCopies } = createCorruptDevice(corruptionCase);
    device.interceptStorageCall = failMatchingCalls(({ key }) => key.includes('/unreadable/'));
    await launchAndWriteEveryKey(device);
    expect(countCorruptCopies()).toBe(1);
  });
});

test('an invalid setting takes its default and the others are kept', async () => {
  const app = await launchStore(createDeviceWithInvalidField('uncrick/settings').device);
  expect(app.getState().settings).toEqual({
    ...getFixtureData('uncrick/settings'),
    playsInSilentMode: false,
  });
});

test('a write keeps the valid sessions beside an invalid one', async () => {
  const { device } = createDeviceWithInvalidField(OLDER_MONTH_KEY);
  await launchAndWriteEveryKey(device);
  const app = await launchStore(device);
  expect(selectSessions(app.getState())).toContainEqual(getFixtureData(OLDER_MONTH_KEY)[1]);
});

test('deleting the last valid session of a month keeps the invalid one', async () => {
  const { device, countCorruptCopies } = createDeviceWithInvalidField(OLDER_MONTH_KEY);
  const app = await launchStore(device);
  await app.dispatch(deleteSession(getFixtureData(OLDER_MONTH_KEY)[1]));
  expect(countCorruptCopies()).toBe(1);
});

test('an unreadable month is reported even when a write replaces it before the history loads', async () => {
  const app = createTestStore(createDeviceWithInvalidField(OLDER_MONTH_KEY).device);
  await app.dispatch(loadLaunchData());
  await app.dispatch(restoreSession(buildSampleSession('2026-12-01')));
  await app.dispatch(loadHistory());
  expect(app.getToast().text).toMatch(UNREADABLE_DATA_MESSAGE);
});

test.each([
  ['an index past its steps', { index: 3 }],
  ['too few outcomes', { outcomes: ['completed'] }],
  ['an unknown moveId', { steps: buildPlan([10, 10, 180], 'unknown').steps }],
])('a snapshot with %s is not offered', async (_description, changes) => {
  const device = createFixtureDevice();
  const data = { ...getFixtureData('uncrick/snapshot'), ...changes };
  device.storedValues.set('uncrick/snapshot', JSON.stringify({ version: 1, data }));
  const app = await launchStore(device);
  expect(app.getPlayer()).toBeNull();
});
