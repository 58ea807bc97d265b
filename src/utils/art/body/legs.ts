import type { Anchor, ArtShape, Point } from '../../../types/art';
import type { LegPose } from '../../../types/pose';
import { endWithCorner, reverseAnchors, transformAnchors } from '../anchors';
import { createClosedCurve, createOpenCurve } from '../contours';
import { createLines, createOutlinedShape } from '../shapes';
import { createTransform, type Transform } from '../vector';
import { type BoneProfile, type Edge, traceEdge } from './limbEdges';
import type { Limb } from './skeleton';

// Feet have the ankle at the origin. In profile the toes point along +x.

// prettier-ignore
const BARE_FOOT: readonly Anchor[] = [
  [6, 0.2], [11.5, 2.8], [17, 4.3], [19, 6.2], [17.2, 7.7], [11, 7.8], [4.5, 6.9], [-2, 7.5],
  [-4.8, 4.6],
];
// prettier-ignore
const PROFILE_SHOE: readonly Anchor[] = [
  [-4.6, -0.8, 0], [-0.4, 0.7], [4, -1.8, 0], [10, 1.4], [17, 3], [20, 5.8], [18.4, 8], [11, 8],
  [-4.4, 8, 0.4], [-5.9, 4.5],
];
// prettier-ignore
const FRONT_SHOE: readonly Anchor[] = [
  [-3.7, -1, 0], [0, -0.2], [3.7, -1, 0], [6.4, 3], [8.6, 7], [6.4, 9.2], [-2.6, 9], [-4.8, 5.6],
];
// prettier-ignore
const PROFILE_SOLE: readonly Anchor[] = [[-4.6, 5.4], [11, 5.7], [18.6, 5.6]];
// prettier-ignore
const FRONT_SOLE: readonly Anchor[] = [[-3.4, 6.2], [2, 6.9], [7.2, 6.5]];
const BALL_OF_FOOT: Point = [11, 8];

interface FootStyle {
  /** Screen direction of the toes when the shin hangs down; 0 points them at the viewer. */
  facing: -1 | 0 | 1;
  isBarefoot: boolean;
  isFar: boolean;
}

function createFootTransform(leg: Limb, pose: LegPose, facing: number): Transform {
  const sign = facing || 1;
  const angle = pose.tipAngle ?? leg.lowerAngle - sign * 90 + (pose.tipBend ?? 0);
  const foot = createTransform(leg.end, angle, pose.footScale ?? 1, sign);
  const toes = createTransform(BALL_OF_FOOT, -(pose.toeBend ?? 0));
  const [ballX, ballY] = BALL_OF_FOOT;
  return (point) => foot(point[0] > ballX ? toes([point[0] - ballX, point[1] - ballY]) : point);
}

/** Returns the ankle and the foot. The trouser leg covers the top of the ankle. */
export function buildFoot(leg: Limb, pose: LegPose, style: FootStyle): ArtShape[] {
  const foot = createFootTransform(leg, pose, style.facing);
  const ankle = createTransform(leg.end, leg.lowerAngle, 1, style.facing || 1);
  const skin = createOutlinedShape(
    [
      createOpenCurve([
        ankle([-9, -3.2]),
        ankle([-3.5, -3]),
        ...transformAnchors(
          style.isBarefoot
            ? BARE_FOOT
            : [
                [3, 2],
                [-3, 2],
              ],
          foot,
        ),
        ankle([-3, 3]),
        ankle([-9, 3.2]),
      ]),
    ],
    style.isFar ? 'skinShade' : 'skin',
  );
  if (style.isBarefoot) return [skin];
  const shoe = transformAnchors(style.facing === 0 ? FRONT_SHOE : PROFILE_SHOE, foot);
  const sole = transformAnchors(style.facing === 0 ? FRONT_SOLE : PROFILE_SOLE, foot);
  return [
    skin,
    createOutlinedShape([createClosedCurve(shoe)], style.isFar ? 'shoeShade' : 'shoe'),
    createLines([createOpenCurve(sole)], 'shirt'),
  ];
}

/** Returns the anchors of a trouser leg: down the front edge from `waist`, then up the back edge. */
export function traceTrouserLeg(
  waist: Point,
  leg: Limb,
  profiles: readonly BoneProfile[],
): Anchor[] {
  const traceToCuff = (edge: Edge): Anchor[] =>
    endWithCorner(traceEdge([waist, leg.root, leg.joint, leg.end], profiles, edge));
  return [...traceToCuff('front'), ...reverseAnchors(traceToCuff('back'))];
}
