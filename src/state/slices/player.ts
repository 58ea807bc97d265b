import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { PlayerPhase, PlayerState, SessionPlan } from '../../types/player';
import type { Instant } from '../../types/time';
import { getPhaseDurationMs, isCountingDown, isSessionOver } from '../../utils/player';
import { launchDataLoaded, userDataErased } from '../appEvents';

/** A longer gap between ticks is an interruption that the system did not report. */
const MAX_TICK_GAP_MS = 5000;

type TimedAction = PayloadAction<Instant>;

/** Starts `phase` of the step at `index` with its full duration. A paused session stays paused. */
function enterPhase(player: PlayerState, phase: PlayerPhase, index: number): void {
  if (player.status !== 'paused') player.status = phase;
  player.phase = phase;
  player.index = index;
  player.remainingMs = getPhaseDurationMs(player);
}

function enterNextStep(player: PlayerState, phase: PlayerPhase): void {
  if (player.index === player.steps.length - 1) player.status = 'finished';
  else enterPhase(player, phase, player.index + 1);
}

function completePhase(player: PlayerState): void {
  if (player.phase === 'running') {
    player.outcomes[player.index] = 'completed';
    enterNextStep(player, 'transition');
  } else {
    enterPhase(player, 'running', player.index);
  }
}

function recordActivity(player: PlayerState, instant: Instant): void {
  player.lastTickMs = instant.monotonicMs;
  player.lastActiveAt = instant.timestamp;
  player.lastActiveDay = instant.localDay;
}

/** Counts the time since the last tick. Overshoot carries into the following phases. */
function advanceTime(player: PlayerState, instant: Instant): void {
  if (!isCountingDown(player)) return;
  let elapsedMs = instant.monotonicMs - player.lastTickMs;
  if (elapsedMs > MAX_TICK_GAP_MS) {
    player.status = 'paused';
    return;
  }
  recordActivity(player, instant);
  while (elapsedMs > 0 && isCountingDown(player)) {
    const countedMs = Math.min(elapsedMs, player.remainingMs);
    elapsedMs -= countedMs;
    player.remainingMs -= countedMs;
    if (player.phase === 'running') player.activeMs += countedMs;
    if (player.remainingMs === 0) completePhase(player);
  }
}

const slice = createSlice({
  name: 'player',
  initialState: null as PlayerState | null,
  reducers: {
    sessionStarted(
      _player,
      action: PayloadAction<{ sessionId: string; plan: SessionPlan; instant: Instant }>,
    ) {
      const { sessionId, plan, instant } = action.payload;
      const player: PlayerState = {
        ...plan,
        sessionId,
        startedAt: instant.timestamp,
        index: 0,
        remainingMs: 0,
        status: 'ready',
        phase: 'ready',
        outcomes: plan.steps.map(() => 'pending'),
        activeMs: 0,
        lastTickMs: instant.monotonicMs,
        lastActiveAt: instant.timestamp,
        lastActiveDay: instant.localDay,
      };
      return { ...player, remainingMs: getPhaseDurationMs(player) };
    },
    clockTicked(player, { payload: instant }: TimedAction) {
      if (player) advanceTime(player, instant);
    },
    readySkipped(player, { payload: instant }: TimedAction) {
      if (player?.status !== 'ready') return;
      recordActivity(player, instant);
      completePhase(player);
    },
    sessionPaused(player, { payload: instant }: TimedAction) {
      if (!player) return;
      advanceTime(player, instant);
      if (isCountingDown(player)) player.status = 'paused';
    },
    sessionResumed(player, { payload: instant }: TimedAction) {
      if (player?.status !== 'paused') return;
      recordActivity(player, instant);
      player.status = player.phase;
    },
    stepSkipped(player, { payload: instant }: TimedAction) {
      if (!player) return;
      // Skip and Previous refer to the step on screen, even when it ran out since the last tick.
      const displayedIndex = player.index;
      advanceTime(player, instant);
      if (isSessionOver(player)) return;
      recordActivity(player, instant);
      player.index = displayedIndex;
      if (player.outcomes[displayedIndex] === 'pending')
        player.outcomes[displayedIndex] = 'skipped';
      enterNextStep(player, 'running');
    },
    previousStepRequested(player, { payload: instant }: TimedAction) {
      if (!player) return;
      const previousIndex = Math.max(0, player.index - 1);
      advanceTime(player, instant);
      if (!isSessionOver(player)) enterPhase(player, 'running', previousIndex);
    },
    sessionEnded(player, { payload: instant }: TimedAction) {
      if (!player) return;
      advanceTime(player, instant);
      if (!isSessionOver(player)) player.status = 'ended';
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(launchDataLoaded, (_player, { payload: { snapshot } }) =>
        snapshot && isCountingDown(snapshot) ? { ...snapshot, status: 'paused' } : snapshot,
      )
      .addCase(userDataErased, () => null),
});

export const playerReducer = slice.reducer;
export const playerActions = slice.actions;
