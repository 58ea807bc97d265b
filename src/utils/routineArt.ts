import type { ColorToken } from '../constants/colors';
import { findBuiltInRoutine, getMove } from '../data/catalog';
import type { Move, Position } from '../types/move';
import type { BuiltInRoutineId, Routine } from '../types/routine';
import { listPlayableSteps } from './routine';

export const TINT_BY_POSITION: Record<Position, ColorToken> = {
  seated: 'tintGreen',
  standing: 'tintAmber',
  floor: 'tintIndigo',
};

export const COVER_MOVE_IDS: Record<BuiltInRoutineId, string> = {
  desk: 'side-neck-stretch',
  morning: 'standing-side-bend',
  evening: 'childs-pose',
};

const DEFAULT_COVER_MOVE_ID = 'overhead-reach';

/** Picks the move that illustrates `routine`, which is undefined for a deleted or unsaved routine. */
export function getCoverMove(routine: Routine | undefined): Move {
  if (!routine) return getMove(DEFAULT_COVER_MOVE_ID);
  const builtInRoutine = findBuiltInRoutine(routine.id);
  if (builtInRoutine) return getMove(COVER_MOVE_IDS[builtInRoutine.id]);
  return getMove(listPlayableSteps(routine.steps)[0]?.moveId ?? DEFAULT_COVER_MOVE_ID);
}
