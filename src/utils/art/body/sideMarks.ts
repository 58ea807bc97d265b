import type { SideArea } from '../../../types/pose';
import type { MarkGeometry } from '../marks';
import { getAngle, movePoint, normalizeAngle } from '../vector';
import type { Limb, Spine } from './skeleton';

export function getQuadricepsMark({ upper }: Limb): MarkGeometry {
  return [6, upper([10, -4]), upper([20, -3.6]), upper([31, -2.4]), upper([40, -1.4])];
}

function getGluteMark({ pelvis }: Spine, { root, upper, upperAngle }: Limb): MarkGeometry {
  const backAngle = getAngle(root, pelvis([-1, 0]));
  const flexion = normalizeAngle(upperAngle + 90 - backAngle);
  return [
    6,
    pelvis([-5.6, -5]),
    movePoint(root, backAngle + flexion * 0.3, 6.8),
    movePoint(upper([3, 0]), backAngle + flexion * 0.75, 6.8),
    upper([14, 4.6]),
  ];
}

/** Returns the marks that lie on the neck, the torso and the near leg of a figure in profile. */
export function getBodyMarks(spine: Spine, leg: Limb): Partial<Record<SideArea, MarkGeometry>> {
  const { hem, waist, ribs, bust, chest, collar, neck } = spine;
  const { upper, lower } = leg;
  return {
    nape: [3.4, neck([-2.2, -2.6]), neck([-1.9, 4]), chest([-5, -3])],
    chest: [4.6, chest([3, -2.6]), chest([6.4, 4]), bust([7.4, 4])],
    abdomen: [5, bust([6.4, 3]), ribs([5, 4]), hem([5, -3])],
    upperBack: [4.2, collar([-3.6, 2.4]), chest([-5.8, 0]), bust([-6, 0]), ribs([-5, 3])],
    lowerBack: [4.6, ribs([-4.4, -5]), waist([-3.8, -1]), hem([-5.4, 3])],
    spine: [
      4.4,
      chest([-5.2, -2]),
      bust([-5.2, 0]),
      ribs([-4.2, 0]),
      waist([-4, 0]),
      hem([-5.4, -2]),
    ],
    glute: getGluteMark(spine, leg),
    hipFlexor: [6, hem([5.4, 1]), upper([1, -4.4]), upper([11, -4.4]), upper([22, -4.6])],
    quadriceps: getQuadricepsMark(leg),
    hamstring: [5.6, upper([7, 5.6]), upper([18, 4.2]), upper([31, 2.6]), upper([40, 1])],
    calf: [5, lower([3, 0.4]), lower([14, 1]), lower([29, 0.4])],
  };
}
