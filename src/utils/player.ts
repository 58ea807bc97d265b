import { getMove } from '../data/catalog';
import type { Move } from '../types/move';
import type { PlayerState } from '../types/player';
import type { RoutineStep } from '../types/routine';

const TRANSITION_DURATION_MS = 3000;
const READY_DURATION_MS = 3000;
const FLOOR_READY_DURATION_MS = 10_000;
const SIDE_SWITCH_NOTICE_MS = 3000;

export type Side = 'left' | 'right';

function getCurrentStep({ steps, index }: PlayerState): RoutineStep {
  const step = steps[index];
  if (!step) throw new RangeError(`index ${index} is outside the ${steps.length} steps`);
  return step;
}

export function getCurrentMove(player: PlayerState): Move {
  return getMove(getCurrentStep(player).moveId);
}

export function getPhaseDurationMs(player: PlayerState): number {
  if (player.phase === 'running') return getCurrentStep(player).seconds * 1000;
  if (player.phase === 'transition') return TRANSITION_DURATION_MS;
  return getCurrentMove(player).floor ? FLOOR_READY_DURATION_MS : READY_DURATION_MS;
}

/** `status` differs from `phase` only while the session is paused, finished or ended. */
export function isCountingDown(player: PlayerState): boolean {
  return player.status === player.phase;
}

export function isSessionOver(player: PlayerState): boolean {
  return player.status === 'finished' || player.status === 'ended';
}

export function getRemainingSeconds(player: PlayerState): number {
  return Math.ceil(player.remainingMs / 1000);
}

/** Negative after the midpoint of the phase. */
function getMsUntilMidpoint(player: PlayerState): number {
  return player.remainingMs - getPhaseDurationMs(player) / 2;
}

/** Returns null for a move that is not done one side after the other. */
export function getSide(player: PlayerState): Side | null {
  if (getCurrentMove(player).sideMode !== 'sequential') return null;
  return player.phase === 'running' && getMsUntilMidpoint(player) <= 0 ? 'right' : 'left';
}

export function isSwitchingSides(player: PlayerState): boolean {
  return getSide(player) === 'right' && getMsUntilMidpoint(player) > -SIDE_SWITCH_NOTICE_MS;
}

/** Returns the monotonic time of the next visible change: a whole second or the side switch. */
export function getNextTickMs(player: PlayerState): number {
  const msUntilWholeSecond = player.remainingMs % 1000 || 1000;
  const msUntilSideSwitch =
    getSide(player) === 'left' && player.phase === 'running'
      ? getMsUntilMidpoint(player)
      : Infinity;
  return player.lastTickMs + Math.min(msUntilWholeSecond, msUntilSideSwitch);
}
