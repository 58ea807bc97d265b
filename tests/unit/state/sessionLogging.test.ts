import { failMatchingCalls } from '../../../dev/interceptStorage';
import { SNAPSHOT_RECORD } from '../../../src/services/storage/recordTypes';
import {
  endSession,
  pauseSession,
  resumeSession,
  skipStep,
  startSession,
} from '../../../src/state/playerControls';
import { deleteSession } from '../../../src/state/slices/history';
import {
  closeSession,
  discardSession,
  selectSaveStatus,
} from '../../../src/state/slices/sessionSave';
import { getStreakNote } from '../../../src/utils/streakNote';
import { buildPlan, launchPlayer, launchStore, setLocalTime, TODAY } from '../../support/testStore';

/** Completes the first `completedCount` of `plannedCount` moves and skips the rest. */
async function finishSession(completedCount, plannedCount) {
  const app = await launchPlayer(completedCount * 13_000, buildPlan(Array(plannedCount).fill(10)));
  while (app.getPlayer().status !== 'finished') await app.dispatch(skipStep());
  return app;
}

describe('a finished session', () => {
  test('is logged with every field', async () => {
    const app = await launchPlayer(96_000);
    expect(app.device.readStoredSessions()).toEqual([
      {
        id: app.getPlayer().sessionId,
        source: 'custom',
        routineId: 'lunch',
        routineName: 'Lunch',
        startedAt: new Date(`${TODAY}T14:00:00`).toISOString(),
        endedAt: new Date(`${TODAY}T14:01:39`).toISOString(),
        localDay: TODAY,
        plannedSteps: 3,
        completedSteps: 3,
        skippedSteps: 0,
        activeSeconds: 90,
        completed: true,
      },
    ]);
  });

  test.each([
    [4, 7, true],
    [3, 7, false],
    [0, 7, false],
    [2, 4, true],
    [1, 4, false],
    [1, 1, true],
    [0, 1, false],
  ])(
    'with %i of %i moves completed has completed = %s',
    async (completedSteps, plannedSteps, completed) => {
      const app = await finishSession(completedSteps, plannedSteps);
      expect(app.device.readStoredSessions()).toMatchObject([
        { completedSteps, skippedSteps: plannedSteps - completedSteps, completed },
      ]);
    },
  );

  test('with too few completed moves has a note that names the required count', async () => {
    const app = await finishSession(3, 7);
    expect(getStreakNote(app.getPlayer(), 0, false)).toContain('at least 4 moves');
  });

  test('that crosses midnight belongs to the day of its end', async () => {
    setLocalTime('2027-02-28', '23:59:00');
    const app = await launchPlayer(96_000);
    expect(app.device.readStoredSessions()).toMatchObject([{ localDay: '2027-03-01' }]);
  });
});

describe('an ended session', () => {
  test.each([
    [29_999, []],
    [30_000, [{ activeSeconds: 30, completed: false }]],
  ])('with %i active ms logs %j', async (activeMs, expectedSessions) => {
    const app = await launchPlayer(activeMs, buildPlan([60]));
    await app.dispatch(endSession());
    expect(app.device.readStoredSessions()).toMatchObject(expectedSessions);
  });

  test('is not completed, even with most of its moves done', async () => {
    const app = await launchPlayer(95_000);
    await app.dispatch(endSession());
    expect(app.device.readStoredSessions()).toMatchObject([
      { completedSteps: 2, skippedSteps: 0, completed: false },
    ]);
  });

  test.each([5000, 60_000])('after %i ms leaves no snapshot', async (elapsedMs) => {
    const app = await launchPlayer(elapsedMs);
    await app.dispatch(endSession());
    expect(app.device.storedValues.has(SNAPSHOT_RECORD.key)).toBe(false);
  });
});

describe('after process death', () => {
  async function relaunchTwoDaysAfterPause(elapsedMs) {
    const app = await launchPlayer(elapsedMs);
    await app.dispatch(pauseSession());
    jest.advanceTimersByTime(2 * 24 * 3600 * 1000);
    return launchStore(app.device);
  }

  test('a paused session resumes on the same move with the same time', async () => {
    const app = await relaunchTwoDaysAfterPause(28_000);
    await app.dispatch(resumeSession());
    await app.runClock(1000);
    expect(app.getPlayer()).toMatchObject({ status: 'running', index: 1, remainingMs: 24_000 });
  });

  test('a running session is paused at its last move boundary', async () => {
    const { device } = await launchPlayer(28_000);
    const app = await launchStore(device);
    expect(app.getPlayer()).toMatchObject({
      status: 'paused',
      index: 1,
      remainingMs: 30_000,
      activeMs: 20_000,
    });
  });

  describe.each([
    ['End', endSession],
    ['starting another routine', () => startSession(buildPlan([10]))],
  ])('%s', (_action, createThunk) => {
    test('logs the session on the day that it was last active', async () => {
      const app = await relaunchTwoDaysAfterPause(40_000);
      await app.dispatch(createThunk());
      expect(app.device.readStoredSessions()).toMatchObject([
        { localDay: TODAY, activeSeconds: 37, completed: false },
      ]);
    });

    test('discards a session of under 30 active seconds', async () => {
      const app = await relaunchTwoDaysAfterPause(32_000);
      await app.dispatch(createThunk());
      expect(app.device.readStoredSessions()).toEqual([]);
    });
  });
});

describe('when writes fail', () => {
  async function runWithFailingWrites(durationMs) {
    const app = await launchPlayer(0);
    app.device.interceptStorageCall = failMatchingCalls(({ isWrite }) => isWrite);
    await app.runClock(durationMs);
    return app;
  }

  test('failed snapshots show one toast per session', async () => {
    const app = await runWithFailingWrites(20_000);
    const firstToast = app.getToast();
    await app.runClock(50_000);
    expect(firstToast.text).toContain("Couldn't save your progress");
    expect(app.getToast()).toBe(firstToast);
  });

  test('another routine does not replace the unsaved session', async () => {
    const app = await runWithFailingWrites(96_000);
    expect(await app.dispatch(startSession(buildPlan([10])))).toBe(false);
    expect(selectSaveStatus(app.getState())).toBe('failed');
  });

  test('simultaneous retries log one session', async () => {
    const app = await runWithFailingWrites(96_000);
    app.device.interceptStorageCall = null;
    await Promise.all([app.dispatch(closeSession()), app.dispatch(closeSession())]);
    expect(app.device.readStoredSessions()).toHaveLength(1);
  });

  test('discarding the unsaved session lets another routine start', async () => {
    const app = await runWithFailingWrites(96_000);
    await app.dispatch(discardSession(app.getPlayer().sessionId));
    expect(await app.dispatch(startSession(buildPlan([10])))).toBe(true);
  });
});

describe('when only the removal of the final snapshot fails', () => {
  async function finishWithRemainingSnapshot() {
    const app = await launchPlayer(0, buildPlan([10]));
    app.device.interceptStorageCall = failMatchingCalls(
      ({ key }) => key === SNAPSHOT_RECORD.key && app.device.readStoredSessions().length > 0,
    );
    await app.runClock(10_000);
    app.device.interceptStorageCall = null;
    return app;
  }

  test('the session counts as saved', async () => {
    const app = await finishWithRemainingSnapshot();
    expect(selectSaveStatus(app.getState())).toBe('closed');
  });

  test('a deleted session does not return at the next launch', async () => {
    const { device, dispatch } = await finishWithRemainingSnapshot();
    await dispatch(deleteSession(device.readStoredSessions()[0]));
    await launchStore(device);
    expect(device.readStoredSessions()).toEqual([]);
  });
});
