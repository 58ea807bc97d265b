import { getMove, MOVES } from '../../../src/data/catalog';
import { BODY_PARTS } from '../../../src/types/move';
import { buildFocusPlan, EMPTY_FILTER, filterMoves } from '../../../src/utils/focusSession';

function buildPlanFor(bodyParts) {
  return buildFocusPlan({ ...EMPTY_FILTER, bodyParts });
}

function listPlannedMoves(bodyParts) {
  return buildPlanFor(bodyParts).steps.map(({ moveId }) => getMove(moveId));
}

/** Lists every subset of `items`, the empty one first. */
function listSubsets(items) {
  return items.reduce(
    (subsets, item) => [...subsets, ...subsets.map((subset) => [...subset, item])],
    [[]],
  );
}

describe('filterMoves', () => {
  test('an empty filter lists the whole library', () => {
    expect(filterMoves(EMPTY_FILTER)).toEqual(MOVES);
  });

  test('a position narrows the selected body parts', () => {
    expect(filterMoves({ ...EMPTY_FILTER, bodyParts: ['hips'], positions: ['floor'] })).toEqual(
      MOVES.filter((move) => move.floor && move.bodyParts.includes('hips')),
    );
  });

  test('no floor move is office-friendly', () => {
    expect(filterMoves({ ...EMPTY_FILTER, positions: ['floor'], isOfficeOnly: true })).toEqual([]);
  });
});

describe('a focus session', () => {
  test('has the union of the selected parts, each move once, in library order', () => {
    const expectedMoves = MOVES.filter(
      ({ bodyParts }) => bodyParts.includes('neck') || bodyParts.includes('shoulders'),
    );
    expect(listPlannedMoves(['shoulders', 'neck'])).toEqual(expectedMoves.slice(0, 15));
  });

  test('is capped at the first 15 moves', () => {
    expect(listPlannedMoves([...BODY_PARTS])).toEqual(MOVES.slice(0, 15));
  });

  test('runs each move for its default seconds', () => {
    expect(buildPlanFor(['hips']).steps.map(({ seconds }) => seconds)).toEqual(
      listPlannedMoves(['hips']).map(({ defaultSeconds }) => defaultSeconds),
    );
  });

  test('belongs to no routine', () => {
    expect(buildPlanFor(['wrists'])).toMatchObject({ source: 'focus', routineId: null });
  });

  test('includes every selected part, for each of the 255 selections', () => {
    const selections = listSubsets(BODY_PARTS).slice(1);
    const incompleteSelections = selections.filter((selection) => {
      const plannedParts = listPlannedMoves(selection).flatMap((move) => move.bodyParts);
      return selection.some((bodyPart) => !plannedParts.includes(bodyPart));
    });
    expect(selections).toHaveLength(255);
    expect(incompleteSelections).toEqual([]);
  });

  test.each([
    [[], 'Focus session'],
    [['wrists', 'neck'], 'Focus: Neck, wrists'],
    [['neck', 'back', 'hips', 'eyes'], 'Focus session'],
  ])('for %j is named "%s"', (bodyParts, expectedName) => {
    expect(buildPlanFor(bodyParts).routineName).toBe(expectedName);
  });
});
