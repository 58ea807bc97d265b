import { findBuiltInRoutine, findMove, getMove } from '../data/catalog';
import { BODY_PARTS, type BodyPart } from '../types/move';
import type { SessionPlan } from '../types/player';
import type { BuiltInRoutineId, Routine, RoutineStep } from '../types/routine';
import { formatCount, formatDuration } from './format';

/** Drops stored steps whose `moveId` this version of the app does not know. */
export function listPlayableSteps(steps: RoutineStep[]): RoutineStep[] {
  return steps.filter((step) => findMove(step.moveId));
}

export function sumSeconds(steps: RoutineStep[]): number {
  return steps.reduce((total, step) => total + step.seconds, 0);
}

/** Returns for example "4 min · 7 moves". */
export function describeSteps(steps: RoutineStep[]): string {
  const playableSteps = listPlayableSteps(steps);
  return `${formatDuration(sumSeconds(playableSteps))} · ${formatCount(playableSteps.length, 'move')}`;
}

/** Lists the body parts that are the first tag of at least one step. */
export function listMainBodyParts(steps: RoutineStep[]): BodyPart[] {
  const mainParts = listPlayableSteps(steps).map((step) => getMove(step.moveId).bodyParts[0]);
  return BODY_PARTS.filter((bodyPart) => mainParts.includes(bodyPart));
}

export function buildRoutinePlan(routine: Routine): SessionPlan {
  return {
    source: findBuiltInRoutine(routine.id) ? 'builtin' : 'custom',
    routineId: routine.id,
    routineName: routine.name,
    steps: listPlayableSteps(routine.steps),
  };
}

export function getFeaturedRoutineId(hour: number): BuiltInRoutineId {
  if (hour >= 4 && hour < 9) return 'morning';
  return hour >= 9 && hour < 19 ? 'desk' : 'evening';
}
