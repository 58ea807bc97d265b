import { MAX_FOCUS_MOVES } from '../constants/limits';
import { MOVES } from '../data/catalog';
import { BODY_PARTS, type BodyPart, type Move, type Position } from '../types/move';
import type { SessionPlan } from '../types/player';
import { capitalizeText } from './format';

/** An empty list does not restrict its field. */
export interface MoveFilter {
  bodyParts: BodyPart[];
  positions: Position[];
  isOfficeOnly: boolean;
}

export const EMPTY_FILTER: MoveFilter = { bodyParts: [], positions: [], isOfficeOnly: false };

const MAX_NAMED_BODY_PARTS = 3;

export function filterMoves({ bodyParts, positions, isOfficeOnly }: MoveFilter): Move[] {
  return MOVES.filter(
    (move) =>
      (bodyParts.length === 0 || move.bodyParts.some((part) => bodyParts.includes(part))) &&
      (positions.length === 0 || positions.includes(move.position)) &&
      (!isOfficeOnly || move.officeFriendly),
  );
}

function buildFocusName(bodyParts: BodyPart[]): string {
  if (bodyParts.length === 0 || bodyParts.length > MAX_NAMED_BODY_PARTS) return 'Focus session';
  const orderedParts = BODY_PARTS.filter((part) => bodyParts.includes(part));
  return `Focus: ${capitalizeText(orderedParts.join(', '))}`;
}

export function buildFocusPlan(filter: MoveFilter): SessionPlan {
  return {
    source: 'focus',
    routineId: null,
    routineName: buildFocusName(filter.bodyParts),
    steps: filterMoves(filter)
      .slice(0, MAX_FOCUS_MOVES)
      .map((move) => ({ moveId: move.id, seconds: move.defaultSeconds })),
  };
}
