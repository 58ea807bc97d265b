import { buildSampleRoutine } from '../../../dev/sampleData';
import {
  endSession,
  pauseSession,
  restartPreviousStep,
  resumeSession,
  skipStep,
  startSession,
} from '../../../src/state/playerControls';
import { deleteRoutine, saveRoutine } from '../../../src/state/slices/routines';
import { buildRoutinePlan } from '../../../src/utils/routine';
import { createTestDevice } from '../../support/testDevice';
import { buildPlan, launchPlayer, launchStore } from '../../support/testStore';

/** Times in the default plan of 20, 30 and 40 s. */
const FIRST_MOVE_MS = 5000;
const NEXT_UP_MS = 21_000;
const SECOND_MOVE_MS = 25_000;
const LAST_MOVE_MS = 60_000;

describe('Skip', () => {
  test('runs the next move at once and marks this one skipped', async () => {
    const app = await launchPlayer(FIRST_MOVE_MS);
    await app.dispatch(skipStep());
    expect(app.getPlayer()).toMatchObject({
      status: 'running',
      index: 1,
      remainingMs: 30_000,
      outcomes: ['skipped', 'pending', 'pending'],
    });
  });

  test('skips the announced move during Next up', async () => {
    const app = await launchPlayer(NEXT_UP_MS);
    await app.dispatch(skipStep());
    expect(app.getPlayer()).toMatchObject({
      status: 'running',
      index: 2,
      outcomes: ['completed', 'skipped', 'pending'],
    });
  });

  test('finishes the session on the last move', async () => {
    const app = await launchPlayer(LAST_MOVE_MS);
    await app.dispatch(skipStep());
    expect(app.getPlayer()).toMatchObject({
      status: 'finished',
      outcomes: ['completed', 'completed', 'skipped'],
    });
  });

  test('skips no unseen move when the displayed one ran out since the last tick', async () => {
    const app = await launchPlayer(19_000);
    jest.advanceTimersByTime(1100);
    await app.dispatch(skipStep());
    expect(app.getPlayer()).toMatchObject({
      index: 1,
      outcomes: ['completed', 'pending', 'pending'],
    });
  });
});

test.each([
  ['the first move', FIRST_MOVE_MS],
  ['Next up', NEXT_UP_MS],
  ['the second move', SECOND_MOVE_MS],
])('Previous during %s restarts the first move', async (_phase, elapsedMs) => {
  const app = await launchPlayer(elapsedMs);
  await app.dispatch(restartPreviousStep());
  expect(app.getPlayer()).toMatchObject({ status: 'running', index: 0, remainingMs: 20_000 });
});

test.each([
  ['Skip', skipStep, { index: 2, remainingMs: 40_000 }],
  ['Previous', restartPreviousStep, { index: 0, remainingMs: 20_000 }],
])('a paused session stays paused after %s', async (_control, createThunk, expectedState) => {
  const app = await launchPlayer(SECOND_MOVE_MS);
  await app.dispatch(pauseSession());
  await app.dispatch(createThunk());
  expect(app.getPlayer()).toMatchObject({ status: 'paused', ...expectedState });
});

describe('outcomes', () => {
  test('a completed move stays completed when it is repeated and skipped', async () => {
    const app = await launchPlayer(SECOND_MOVE_MS);
    await app.dispatch(restartPreviousStep());
    await app.dispatch(skipStep());
    expect(app.getPlayer().outcomes).toEqual(['completed', 'pending', 'pending']);
  });

  test('a skipped move becomes completed when it is repeated to zero', async () => {
    const app = await launchPlayer(FIRST_MOVE_MS);
    await app.dispatch(skipStep());
    await app.dispatch(restartPreviousStep());
    await app.runClock(20_000);
    expect(app.getPlayer().outcomes).toEqual(['completed', 'pending', 'pending']);
  });
});

const INTERRUPTING_CONTROLS = [
  ['Pause', pauseSession],
  ['Skip', skipStep],
  ['Previous', restartPreviousStep],
  ['End', endSession],
];

test.each([...INTERRUPTING_CONTROLS, ['Resume', resumeSession]])(
  '%s does not change an ended session',
  async (_control, createThunk) => {
    const app = await launchPlayer(SECOND_MOVE_MS);
    await app.dispatch(endSession());
    const endedPlayer = app.getPlayer();
    jest.advanceTimersByTime(500);
    await app.dispatch(createThunk());
    expect(app.getPlayer()).toEqual({ ...endedPlayer, status: 'ended' });
  },
);

test.each(INTERRUPTING_CONTROLS)('%s stops speech', async (_control, createThunk) => {
  const app = await launchPlayer(FIRST_MOVE_MS);
  await app.dispatch(createThunk());
  expect(app.device.playerFeedback.stopSpeech).toHaveBeenCalledTimes(1);
});

test('Pause works when stopping speech fails', async () => {
  const app = await launchPlayer(FIRST_MOVE_MS);
  app.device.playerFeedback.stopSpeech.mockRejectedValue(new Error('No speech engine'));
  await app.dispatch(pauseSession());
  expect(app.getPlayer().status).toBe('paused');
});

test('two simultaneous starts run only the first plan', async () => {
  const app = await launchStore();
  const plans = [buildPlan([20]), buildPlan([30])];
  await Promise.all(plans.map((plan) => app.dispatch(startSession(plan))));
  expect(app.getPlayer().steps).toEqual(plans[0].steps);
});

test.each([
  ['edited', ({ id }) => saveRoutine({ id, name: 'Dinner', steps: buildPlan([10]).steps })],
  ['deleted', ({ id }) => deleteRoutine(id)],
])('a session keeps its name and steps when its routine is %s', async (_change, createThunk) => {
  const routine = buildSampleRoutine('Lunch');
  const app = await launchStore(createTestDevice({ routines: [routine] }));
  await app.playPlan(buildRoutinePlan(app.getState().routines[0]), FIRST_MOVE_MS);
  await app.dispatch(createThunk(routine));
  expect(app.getPlayer()).toMatchObject({ routineName: 'Lunch', steps: routine.steps });
});
