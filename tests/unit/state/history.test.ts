import { assert, asyncProperty, integer, uniqueArray } from 'fast-check';
import { failMatchingCalls } from '../../../dev/interceptStorage';
import { buildSampleSession } from '../../../dev/sampleData';
import { getBuiltInRoutine } from '../../../src/data/catalog';
import { clockRead } from '../../../src/state/slices/calendar';
import {
  deleteSession,
  loadHistory,
  restoreSession,
  selectExtendsStreak,
  selectSessions,
  selectStreak,
  storeSession,
} from '../../../src/state/slices/history';
import { shiftDay } from '../../../src/utils/localDay';
import { PROPERTY_OPTIONS } from '../../support/propertyOptions';
import { createTestDevice } from '../../support/testDevice';
import { launchStore, setLocalTime, TODAY } from '../../support/testStore';

/** A run of three days that ends yesterday, newest first. */
const SESSIONS = ['2027-03-01', '2027-02-28', '2027-02-27'].map((day) => buildSampleSession(day));

function launchWithSessions(sessions = SESSIONS) {
  return launchStore(createTestDevice({ sessions }));
}

test('sessions are listed newest first, whatever their stored order', async () => {
  const evening = buildSampleSession('2027-03-01', getBuiltInRoutine('evening'));
  const app = await launchWithSessions([SESSIONS[2], SESSIONS[0], evening, SESSIONS[1]]);
  expect(selectSessions(app.getState())).toEqual([evening, ...SESSIONS]);
});

test('a missed day resets the streak of an open app', async () => {
  const app = await launchWithSessions();
  setLocalTime('2027-03-03', '00:00:00');
  app.dispatch(clockRead(app.device.clock.getInstant()));
  expect(selectStreak(app.getState())).toMatchObject({ current: 0, best: 3 });
});

test.each([
  ['the first completed session of a day', true, buildSampleSession(TODAY)],
  ['an incomplete session', false, { ...buildSampleSession(TODAY), completed: false }],
  ['the second completed session of a day', false, { ...SESSIONS[0], id: 'second' }],
])('%s extends the streak: %s', async (_description, isExpected, session) => {
  const app = await launchWithSessions();
  await app.dispatch(storeSession(session));
  expect(selectExtendsStreak(app.getState(), session)).toBe(isExpected);
});

describe('before older months load', () => {
  test('the streak equals the computed streak, however the date moved since it was cached', async () => {
    const dayArbitrary = integer({ min: -5, max: 4 }).map((offset) => shiftDay(TODAY, offset));
    await assert(
      asyncProperty(uniqueArray(dayArbitrary), dayArbitrary, async (days, relaunchDay) => {
        setLocalTime(TODAY);
        const { device } = await launchWithSessions(days.map((day) => buildSampleSession(day)));
        setLocalTime(relaunchDay);
        const app = await launchStore(device);
        expect(selectStreak(app.firstScreenState)).toEqual(selectStreak(app.getState()));
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('the last session is known after the newest month was emptied', async () => {
    const { device, dispatch } = await launchWithSessions();
    await dispatch(deleteSession(SESSIONS[0]));
    const { firstScreenState } = await launchStore(device);
    expect(selectSessions(firstScreenState)[0]).toEqual(SESSIONS[1]);
  });
});

describe('when an older month cannot be read', () => {
  function launchWithFailingMonth() {
    const device = createTestDevice({ sessions: SESSIONS });
    device.interceptStorageCall = failMatchingCalls(({ key }) => key.endsWith('2027-02'));
    return launchStore(device);
  }

  test('the history reports the failure', async () => {
    const app = await launchWithFailingMonth();
    expect(app.getState().history.status).toBe('failed');
  });

  test('the streak is not computed from the partial history', async () => {
    const app = await launchWithFailingMonth();
    expect(selectStreak(app.getState()).current).toBe(3);
  });

  test('Retry loads every session', async () => {
    const app = await launchWithFailingMonth();
    app.device.interceptStorageCall = null;
    await app.dispatch(loadHistory());
    expect(selectSessions(app.getState())).toEqual(SESSIONS);
  });
});

describe('delete and Undo', () => {
  test('simultaneous deletions in one month both apply', async () => {
    const app = await launchWithSessions();
    await Promise.all(SESSIONS.slice(1).map((session) => app.dispatch(deleteSession(session))));
    expect(app.device.readStoredSessions()).toEqual([SESSIONS[0]]);
  });

  test('a repeated Undo restores the session once', async () => {
    const app = await launchWithSessions();
    await app.dispatch(deleteSession(SESSIONS[1]));
    const undoThunk = restoreSession(app.getToast().deletedSession);
    await Promise.all([app.dispatch(undoThunk), app.dispatch(undoThunk)]);
    expect(selectSessions(app.getState())).toEqual(SESSIONS);
  });

  test('a failed Undo is offered again', async () => {
    const app = await launchWithSessions([]);
    app.device.interceptStorageCall = failMatchingCalls(({ isWrite }) => isWrite);
    await app.dispatch(restoreSession(SESSIONS[1]));
    expect(app.getToast()).toMatchObject({ tone: 'error', deletedSession: SESSIONS[1] });
  });
});
