import { Resvg } from '@resvg/resvg-js';
import * as v from 'valibot';
import { SCREEN_MARGIN } from '../../src/constants/layout';
import { TEXT_PRESETS } from '../../src/constants/typography';
import moves from '../../src/data/moves.json';
import routines from '../../src/data/routines.json';
import { BODY_PARTS, POSITIONS, type Move } from '../../src/types/move';

const PHONE_WIDTH = 390;
const FONT_PATH = 'node_modules/@expo-google-fonts/figtree/400Regular/Figtree_400Regular.ttf';

const sentenceSchema = v.pipe(v.string(), v.regex(/^[A-Z][^.]+\.$/));
const moveSchema: v.GenericSchema<Move> = v.strictObject({
  id: v.pipe(v.string(), v.regex(/^[a-z]+(-[a-z]+)*$/)),
  name: v.pipe(v.string(), v.regex(/^[A-Z][^()]+$/)),
  bodyParts: v.pipe(v.array(v.picklist(BODY_PARTS)), v.nonEmpty()),
  cue: v.pipe(sentenceSchema, v.maxLength(42)),
  artAsset: v.pipe(v.string(), v.nonEmpty()),
  defaultSeconds: v.pipe(v.number(), v.multipleOf(5), v.minValue(20), v.maxValue(60)),
  floor: v.boolean(),
  officeFriendly: v.boolean(),
  position: v.picklist(POSITIONS),
  sideMode: v.picklist(['none', 'sequential', 'alternating']),
  type: v.picklist(['hold', 'movement']),
  steps: v.pipe(v.array(sentenceSchema), v.minLength(2), v.maxLength(4)),
  targetArea: sentenceSchema,
  caution: sentenceSchema,
});

type MoveRecord = (typeof moves)[number];

function findMoveIds(predicate: (move: MoveRecord) => boolean): string[] {
  return moves.filter(predicate).map((move) => move.id);
}

function getRoutineSteps(routineId: string) {
  return routines.filter((routine) => routine.id === routineId).flatMap(({ steps }) => steps);
}

function getRoutineMoves(routineId: string): MoveRecord[] {
  return getRoutineSteps(routineId).flatMap((step) => moves.filter(({ id }) => id === step.moveId));
}

function measureCueWidth(cue: string): number {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1000" height="40">
    <text y="20" font-family="Figtree" font-size="${TEXT_PRESETS.body.fontSize}">${cue}</text>
  </svg>`;
  const bounds = new Resvg(svg, {
    font: { fontFiles: [FONT_PATH], loadSystemFonts: false },
  }).getBBox();
  if (!bounds) throw new Error(`No glyph was rendered for cue "${cue}" with ${FONT_PATH}`);
  return bounds.width;
}

describe('moves', () => {
  it('has 48 moves', () => {
    expect(moves).toHaveLength(48);
  });

  it.each(moves)('$id has valid fields', (move) => {
    const { issues = [] } = v.safeParse(moveSchema, move);
    expect(issues.map((issue) => `${v.getDotPath(issue)}: ${issue.message}`)).toEqual([]);
  });

  it.each(['id', 'name', 'cue', 'artAsset'] as const)('gives each move a unique %s', (field) => {
    expect(new Set(moves.map((move) => move[field])).size).toBe(moves.length);
  });

  it.each(BODY_PARTS)('has at least 6 moves for %s', (bodyPart) => {
    const moveIds = findMoveIds((move) => move.bodyParts.includes(bodyPart));
    expect(moveIds.length).toBeGreaterThanOrEqual(6);
  });

  it('lists seated moves, then standing moves, then floor moves', () => {
    const expectedIds = POSITIONS.flatMap((position) =>
      findMoveIds((move) => move.position === position),
    );
    expect(moves.map((move) => move.id)).toEqual(expectedIds);
  });

  it('sets the floor flag on exactly the moves in the floor position', () => {
    expect(findMoveIds((move) => move.floor)).toEqual(
      findMoveIds((move) => move.position === 'floor'),
    );
  });

  it('gives a sequential move at least 20 seconds per side', () => {
    expect(
      findMoveIds((move) => move.sideMode === 'sequential' && move.defaultSeconds < 40),
    ).toEqual([]);
  });

  it('names no side in a cue', () => {
    expect(findMoveIds((move) => /\b(left|right)\b/i.test(move.cue))).toEqual([]);
  });

  it('fits each cue on one line of a 390-point screen', () => {
    const maxWidth = PHONE_WIDTH - 2 * SCREEN_MARGIN;
    expect(findMoveIds((move) => measureCueWidth(move.cue) > maxWidth)).toEqual([]);
  });
});

describe('built-in routines', () => {
  it('has the desk, morning and evening routines', () => {
    expect(routines.map((routine) => routine.id)).toEqual(['desk', 'morning', 'evening']);
  });

  it.each(routines)('$id has 7 steps', ({ steps }) => {
    expect(steps).toHaveLength(7);
  });

  it.each(routines)('$id refers only to bundled moves', ({ id, steps }) => {
    expect(getRoutineMoves(id).map((move) => move.id)).toEqual(steps.map((step) => step.moveId));
  });

  it.each(routines)('$id gives each step 20 to 60 seconds', ({ steps }) => {
    expect(steps.filter(({ seconds }) => seconds < 20 || seconds > 60)).toEqual([]);
  });

  it.each(routines)('$id has no seated or standing move after a floor move', ({ id }) => {
    const floorFlags = getRoutineMoves(id).map((move) => Number(move.floor));
    expect(floorFlags).toEqual([...floorFlags].sort());
  });

  it('totals 220 to 260 seconds in the desk routine', () => {
    const totalSeconds = getRoutineSteps('desk').reduce((sum, step) => sum + step.seconds, 0);
    expect(totalSeconds).toBeGreaterThanOrEqual(220);
    expect(totalSeconds).toBeLessThanOrEqual(260);
  });

  it('has only office-friendly moves in the desk routine', () => {
    expect(getRoutineMoves('desk').filter((move) => !move.officeFriendly)).toEqual([]);
  });

  it('covers wrists, neck, spine and eyes in the desk routine', () => {
    expect(getRoutineMoves('desk').flatMap((move) => move.bodyParts)).toEqual(
      expect.arrayContaining(['wrists', 'neck', 'spine', 'eyes']),
    );
  });

  it('includes a floor move in the evening routine', () => {
    expect(getRoutineMoves('evening').map((move) => move.position)).toContain('floor');
  });
});
