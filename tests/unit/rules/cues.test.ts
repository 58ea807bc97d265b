import { getBuiltInRoutine, getMove } from '../../../src/data/catalog';
import {
  endSession,
  pauseSession,
  restartPreviousStep,
  resumeSession,
  skipStep,
  tickClock,
} from '../../../src/state/playerControls';
import { deriveCue } from '../../../src/utils/cues';
import { buildRoutinePlan } from '../../../src/utils/routine';
import { buildPlan, launchPlayer, launchStore } from '../../support/testStore';

const MOVE = getMove('side-neck-stretch');
/** Two one-sided moves; the first switches sides after 10 s. */
const PLAN = buildPlan([20, 20], MOVE.id);

/** Returns a list that receives the cue of each later change of the player. */
function recordCues(app) {
  const cues = [];
  let lastUnpausedState = app.getPlayer();
  app.subscribe(() => {
    const player = app.getPlayer();
    const cue = deriveCue(lastUnpausedState, player);
    if (player.status !== 'paused') lastUnpausedState = player;
    if (cue) cues.push(cue);
  });
  return cues;
}

async function recordFrom(elapsedMs) {
  const app = await launchPlayer(elapsedMs, PLAN);
  const cues = recordCues(app);
  return { ...app, listCueTypes: () => cues.map(({ type }) => type) };
}

async function recordWholeSession(plan) {
  const app = await launchStore();
  const cues = recordCues(app);
  await app.playPlan(plan, 300_000);
  return cues;
}

test('the desk routine has each cue once, in order', async () => {
  const countdownCues = Array(3).fill('countdownTick');
  const plainCues = ['moveStart', ...countdownCues];
  const oneSidedCues = ['moveStart', 'switchSides', ...countdownCues];
  const cues = await recordWholeSession(buildRoutinePlan(getBuiltInRoutine('desk')));
  expect(cues.flatMap(({ type }) => type ?? [])).toEqual(
    [
      [...plainCues, 'moveEnd'],
      [...oneSidedCues, 'moveEnd'],
      [...plainCues, 'moveEnd'],
      [...oneSidedCues, 'moveEnd'],
      [...oneSidedCues, 'moveEnd'],
      [...oneSidedCues, 'moveEnd'],
      [...plainCues, 'sessionComplete'],
    ].flat(),
  );
});

test('speech names each move once, then gives its side and instruction', async () => {
  const cues = await recordWholeSession(PLAN);
  const moveSpeech = [`Left side. ${MOVE.cue}`, 'Switch sides.'];
  expect(cues.flatMap(({ speech }) => speech ?? [])).toEqual([
    `Get ready: ${MOVE.name}.`,
    ...moveSpeech,
    `Next up: ${MOVE.name}.`,
    ...moveSpeech,
    'Session complete.',
  ]);
});

test('a move reached by Skip is named, since nothing announced it', async () => {
  const app = await launchPlayer(1000, PLAN);
  const cues = recordCues(app);
  await app.dispatch(skipStep());
  expect(cues).toEqual([{ type: 'moveStart', speech: `${MOVE.name}. Left side. ${MOVE.cue}` }]);
});

test.each([
  [8000, 4000, 'switchSides'],
  [16_000, 3500, 'countdownTick'],
  [16_000, 4500, 'moveEnd'],
  [19_000, 4500, 'moveStart'],
  [39_000, 4500, 'sessionComplete'],
])('at %i ms, a tick after %i ms gives only %s', async (elapsedMs, gapMs, expectedType) => {
  const app = await recordFrom(elapsedMs);
  jest.advanceTimersByTime(gapMs);
  await app.dispatch(tickClock());
  await app.runClock(100);
  expect(app.listCueTypes()).toEqual([expectedType]);
});

describe('pause', () => {
  test.each([0, 10_000, 17_000, 20_000])(
    'at %i ms does not repeat the last cue on Resume',
    async (elapsedMs) => {
      const app = await recordFrom(elapsedMs);
      await app.dispatch(pauseSession());
      await app.runClock(30_000);
      await app.dispatch(resumeSession());
      expect(app.listCueTypes()).toEqual([]);
    },
  );

  test('just past the midpoint defers the side switch to Resume', async () => {
    const app = await recordFrom(9000);
    jest.advanceTimersByTime(1100);
    await app.dispatch(pauseSession());
    expect(app.listCueTypes()).toEqual([]);
    await app.dispatch(resumeSession());
    expect(app.listCueTypes()).toEqual(['switchSides']);
  });
});

describe.each([
  ['Skip', skipStep],
  ['Previous', restartPreviousStep],
])('%s', (_control, createThunk) => {
  test.each([9000, 11_000])(
    'at %i ms starts a move that switches sides once',
    async (elapsedMs) => {
      const app = await recordFrom(elapsedMs);
      await app.dispatch(createThunk());
      await app.runClock(12_000);
      expect(app.listCueTypes()).toEqual(['moveStart', 'switchSides']);
    },
  );

  test('while paused defers its cue to Resume', async () => {
    const app = await recordFrom(11_000);
    await app.dispatch(pauseSession());
    await app.dispatch(createThunk());
    expect(app.listCueTypes()).toEqual([]);
    await app.dispatch(resumeSession());
    expect(app.listCueTypes()).toEqual(['moveStart']);
  });
});

test('End has no cue', async () => {
  const app = await recordFrom(35_000);
  await app.dispatch(endSession());
  expect(app.listCueTypes()).toEqual([]);
});
