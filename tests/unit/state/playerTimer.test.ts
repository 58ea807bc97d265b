import { getBuiltInRoutine } from '../../../src/data/catalog';
import {
  pauseSession,
  resumeSession,
  skipReady,
  startSession,
  tickClock,
} from '../../../src/state/playerControls';
import {
  getNextTickMs,
  getSide,
  isCountingDown,
  isSwitchingSides,
} from '../../../src/utils/player';
import { buildRoutinePlan, sumSeconds } from '../../../src/utils/routine';
import {
  buildPlan,
  launchPlayer,
  launchStore,
  PREVIEW_MS,
  setLocalTime,
  TODAY,
} from '../../support/testStore';

async function launchReadyPlayer(plan = buildPlan()) {
  const app = await launchStore();
  await app.dispatch(startSession(plan));
  return app;
}

describe('phases', () => {
  test.each([
    ['chin-tuck', 3000],
    ['childs-pose', 10_000],
  ])('a session that starts with %s is ready for %i ms', async (moveId, remainingMs) => {
    const app = await launchReadyPlayer(buildPlan([20], moveId));
    expect(app.getPlayer()).toMatchObject({ status: 'ready', index: 0, remainingMs });
  });

  test('Start now runs the first move with its full time', async () => {
    const app = await launchReadyPlayer(buildPlan([20], 'childs-pose'));
    jest.advanceTimersByTime(700);
    await app.dispatch(skipReady());
    await app.runClock(1000);
    expect(app.getPlayer()).toMatchObject({ status: 'running', remainingMs: 19_000 });
  });

  test('Start now does nothing once the move runs', async () => {
    const app = await launchPlayer(1000);
    await app.dispatch(skipReady());
    expect(app.getPlayer()).toMatchObject({ status: 'running', index: 0, remainingMs: 19_000 });
  });

  test.each([
    [0, { status: 'running', index: 0, remainingMs: 20_000, activeMs: 0 }],
    [19_999, { status: 'running', index: 0, remainingMs: 1, activeMs: 19_999 }],
    [20_000, { status: 'transition', index: 1, remainingMs: 3000, activeMs: 20_000 }],
    [23_000, { status: 'running', index: 1, remainingMs: 30_000, activeMs: 20_000 }],
    [96_000, { status: 'finished', index: 2, remainingMs: 0, activeMs: 90_000 }],
    [99_000, { status: 'finished', index: 2, remainingMs: 0, activeMs: 90_000 }],
  ])('%i ms into moves of 20, 30 and 40 s the state is %j', async (elapsedMs, expectedState) => {
    const app = await launchPlayer(elapsedMs);
    expect(app.getPlayer()).toMatchObject(expectedState);
  });
});

describe.each([
  { phase: 'ready', elapsedMs: 1000, remainingMs: 2000 },
  { phase: 'running', elapsedMs: 8000, remainingMs: 15_000 },
  { phase: 'transition', elapsedMs: 24_000, remainingMs: 2000 },
])('a pause during $phase', ({ phase, elapsedMs, remainingMs }) => {
  async function pauseForTwoMinutes() {
    const app = await launchReadyPlayer();
    await app.runClock(elapsedMs);
    await app.dispatch(pauseSession());
    await app.runClock(120_000);
    return app;
  }

  test('lasts until Resume', async () => {
    const app = await pauseForTwoMinutes();
    expect(app.getPlayer()).toMatchObject({ status: 'paused', remainingMs });
  });

  test('resumes with the time that was left', async () => {
    const app = await pauseForTwoMinutes();
    await app.dispatch(resumeSession());
    await app.runClock(500);
    expect(app.getPlayer()).toMatchObject({ status: phase, remainingMs: remainingMs - 500 });
  });
});

describe('timing', () => {
  test('Pause counts the time since the last tick', async () => {
    const app = await launchPlayer(0);
    jest.advanceTimersByTime(400);
    await app.dispatch(pauseSession());
    expect(app.getPlayer()).toMatchObject({ remainingMs: 19_600, activeMs: 400 });
  });

  test.each([
    [1230, { status: 'transition', remainingMs: 2770, activeMs: 20_000 }],
    [5000, { status: 'running', index: 1, remainingMs: 29_000, activeMs: 21_000 }],
  ])('with 1 s left, a tick after %i ms carries its overshoot', async (gapMs, expectedState) => {
    const app = await launchPlayer(19_000);
    jest.advanceTimersByTime(gapMs);
    await app.dispatch(tickClock());
    expect(app.getPlayer()).toMatchObject(expectedState);
  });

  test('a gap above 5 s pauses and is not counted', async () => {
    const app = await launchPlayer(2000);
    jest.advanceTimersByTime(5001);
    await app.dispatch(tickClock());
    expect(app.getPlayer()).toMatchObject({
      status: 'paused',
      remainingMs: 18_000,
      activeMs: 2000,
    });
  });

  test('7 moves take at most 250 ms longer when every timer is 230 ms late', async () => {
    const plan = buildRoutinePlan(getBuiltInRoutine('desk'));
    const plannedMs = sumSeconds(plan.steps) * 1000 + 7 * PREVIEW_MS;
    const app = await launchReadyPlayer(plan);
    const startMs = performance.now();
    while (isCountingDown(app.getPlayer())) {
      jest.advanceTimersByTime(getNextTickMs(app.getPlayer()) - performance.now() + 230);
      await app.dispatch(tickClock());
    }
    const extraMs = performance.now() - startMs - plannedMs;
    expect(extraMs).toBeGreaterThanOrEqual(0);
    expect(extraMs).toBeLessThanOrEqual(250);
  });

  test.each(['13:00:00', '15:00:00'])(
    'moving the wall clock from 14:00 to %s changes nothing',
    async (time) => {
      const app = await launchPlayer(5000);
      setLocalTime(TODAY, time);
      await app.runClock(1000);
      expect(app.getPlayer()).toMatchObject({
        status: 'running',
        remainingMs: 14_000,
        activeMs: 6000,
      });
    },
  );
});

describe('sides', () => {
  const oneSidedPlan = buildPlan([25, 25], 'side-neck-stretch');

  test.each([
    [12_499, 'left'],
    [12_500, 'right'],
    [27_000, 'left'],
  ])('%i ms into one-sided moves of 25 s the side is %s', async (elapsedMs, expectedSide) => {
    const app = await launchPlayer(elapsedMs, oneSidedPlan);
    expect(getSide(app.getPlayer())).toBe(expectedSide);
  });

  test.each([
    [12_499, false],
    [12_500, true],
    [15_500, false],
  ])('at %i ms the "Switch sides" state is %s', async (elapsedMs, isExpected) => {
    const app = await launchPlayer(elapsedMs, oneSidedPlan);
    expect(isSwitchingSides(app.getPlayer())).toBe(isExpected);
  });

  test('a midpoint between whole seconds gets its own tick', async () => {
    const app = await launchPlayer(12_000, oneSidedPlan);
    expect(getNextTickMs(app.getPlayer()) - performance.now()).toBe(500);
  });

  test.each(['chin-tuck', 'seated-march'])('%s has no side', async (moveId) => {
    const app = await launchPlayer(15_000, buildPlan([20], moveId));
    expect(getSide(app.getPlayer())).toBeNull();
  });
});
