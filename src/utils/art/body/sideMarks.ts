import type { SideArea } from '../../../types/pose';
import { getAngle, movePoint, normalizeAngle } from '../vector';
import type { MarkGeometry } from './figureStyle';
import type { Limb, Spine } from './skeleton';

export function getQuadricepsMark({ upper }: Limb): MarkGeometry {
  return [6, upper([10, -4]), upper([20, -3.6]), upper([31, -2.4]), upper([41, -2])];
}

function getGluteMark({ pelvis }: Spine, { root, upper, upperAngle }: Limb): MarkGeometry {
  const backAngle = getAngle(root, pelvis([-1, 0]));
  const flexion = normalizeAngle(upperAngle + 90 - backAngle);
  return [
    6,
    pelvis([-6.8, -7]),
    movePoint(root, backAngle + flexion * 0.2, 6.6),
    movePoint(upper([5, 0]), backAngle + flexion * 0.8, 6.6),
    upper([15, 5.4]),
  ];
}

/** Returns the marks that lie on the neck, the torso and the near leg of a figure in profile. */
export function getBodyMarks(spine: Spine, leg: Limb): Partial<Record<SideArea, MarkGeometry>> {
  const { pelvis, hem, waist, ribs, bust, chest, collar, neck, head } = spine;
  const { upper, lower } = leg;
  return {
    nape: [2.8, head([-4, 6]), neck([-2.2, 0]), collar([-3.2, 0]), chest([-7.4, -1])],
    chest: [4.4, collar([3, 5]), chest([6.2, 1]), bust([8.6, -2]), bust([8, 6])],
    abdomen: [5, bust([7.6, 3]), ribs([6, 3]), waist([5.6, 3]), hem([6.4, 1])],
    upperBack: [4.2, collar([-4.4, 1.6]), chest([-6.6, 0]), bust([-6.8, 0]), ribs([-6.4, 3])],
    lowerBack: [5, ribs([-6, -6]), ribs([-5, 3]), waist([-5.6, 4]), pelvis([-7.6, -3])],
    spine: [
      4.4,
      chest([-6.8, -3]),
      bust([-6.2, 0]),
      ribs([-5.4, 0]),
      waist([-5.6, 0]),
      hem([-7.6, 1]),
    ],
    glute: getGluteMark(spine, leg),
    hipFlexor: [6, hem([5.4, 1]), upper([1, -4.4]), upper([11, -4.4]), upper([22, -4.6])],
    quadriceps: getQuadricepsMark(leg),
    hamstring: [5.6, upper([7, 5.6]), upper([18, 4.2]), upper([31, 2.6]), upper([42, 1.8])],
    calf: [5, lower([1, 1]), lower([11, 1.8]), lower([20, 1.2]), lower([33, 0.6])],
  };
}
