import { pauseSession, resumeSession } from '../../../src/state/playerControls';
import { loadHistory, selectSessions } from '../../../src/state/slices/history';
import { loadLaunchData } from '../../../src/state/slices/launch';
import { createFixtureDevice, FIXTURE_KEYS, getFixtureData } from '../../support/fixtureDevice';
import { buildPlan, createTestStore, setLocalTime } from '../../support/testStore';

async function openFixture() {
  setLocalTime('2027-01-12');
  const app = createTestStore(createFixtureDevice());
  await app.dispatch(loadLaunchData());
  return app;
}

test.each([
  ['uncrick/settings', (state) => state.settings],
  ['uncrick/entitlement', (state) => state.access.entitlement],
  ['uncrick/routines', (state) => state.routines],
  ['uncrick/streak', (state) => state.history.cachedStreak],
  ['uncrick/snapshot', (state) => state.player],
])('%s opens whole', async (key, selectRecord) => {
  const app = await openFixture();
  expect(selectRecord(app.getState())).toMatchObject(getFixtureData(key));
});

test('every session opens whole', async () => {
  const app = await openFixture();
  await app.dispatch(loadHistory());
  expect(selectSessions(app.getState())).toMatchObject([
    ...getFixtureData('uncrick/sessions/2027-01'),
    ...getFixtureData('uncrick/sessions/2026-12'),
  ]);
});

test('nothing is reported as unreadable', async () => {
  const app = await openFixture();
  await app.dispatch(loadHistory());
  expect(app.getToast()).toBeNull();
});

test('the paused session runs to its end and is logged', async () => {
  const app = await openFixture();
  await app.dispatch(resumeSession());
  await app.runClock(154_600);
  expect(selectSessions(app.getState())[0]).toMatchObject({
    routineName: 'After lunch',
    activeSeconds: 222,
    completed: true,
  });
});

test('a session writes no key that the fixture lacks', async () => {
  const app = await openFixture();
  await app.playPlan(buildPlan(), 1000);
  await app.dispatch(pauseSession());
  expect(new Set(app.device.storedValues.keys())).toEqual(new Set(FIXTURE_KEYS));
});
