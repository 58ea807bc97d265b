import { LEG_LENGTHS, solveLimb } from '../../../src/utils/art/body/skeleton';
import { getDistance } from '../../../src/utils/art/vector';

test('a limb ends on a target that is in reach', () => {
  const leg = solveLimb([0, 0], { target: [20, 60] }, LEG_LENGTHS, 1);
  expect(getDistance(leg.end, [20, 60])).toBeCloseTo(0);
});

test('a limb keeps its length when the target is out of reach', () => {
  const leg = solveLimb([0, 0], { target: [0, 500] }, LEG_LENGTHS, 1);
  expect(getDistance(leg.root, leg.end)).toBeCloseTo(LEG_LENGTHS[0] + LEG_LENGTHS[1]);
});

test.each([1, -1] as const)('bendSign %d selects the side that the joint bends to', (bendSign) => {
  const leg = solveLimb([0, 0], { target: [0, 60] }, LEG_LENGTHS, bendSign);
  expect(Math.sign(leg.joint[0])).toBe(bendSign);
});
