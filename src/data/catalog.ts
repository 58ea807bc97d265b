import type { Move } from '../types/move';
import type { BuiltInRoutine, BuiltInRoutineId } from '../types/routine';
import moves from './moves.json';
import routines from './routines.json';

/** All moves in library order. The content tests check the JSON against these types. */
export const MOVES = moves as Move[];
export const BUILT_IN_ROUTINES = routines as BuiltInRoutine[];

const MOVES_BY_ID = new Map(MOVES.map((move) => [move.id, move]));

/** For ids from storage, which this version of the app may not know. */
export function findMove(moveId: string): Move | undefined {
  return MOVES_BY_ID.get(moveId);
}

export function getMove(moveId: string): Move {
  const move = findMove(moveId);
  if (!move) throw new Error(`Unknown moveId "${moveId}"`);
  return move;
}

export function findBuiltInRoutine(routineId: string | null): BuiltInRoutine | undefined {
  return BUILT_IN_ROUTINES.find((routine) => routine.id === routineId);
}

export function getBuiltInRoutine(routineId: BuiltInRoutineId): BuiltInRoutine {
  const routine = findBuiltInRoutine(routineId);
  if (!routine) throw new Error(`routines.json has no routine with id "${routineId}"`);
  return routine;
}
