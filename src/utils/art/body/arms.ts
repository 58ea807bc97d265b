import type { Anchor, ArtShape } from '../../../types/art';
import type { ArmPose, HandShape } from '../../../types/pose';
import { createOpenCurve } from '../contours';
import { createOutlinedShape } from '../shapes';
import { createTransform, movePoint } from '../vector';
import { reverseAnchors, transformAnchors } from './anchors';
import { type BoneProfile, traceEdge } from './limbEdges';
import type { Limb } from './skeleton';

// prettier-ignore
const ARM_PROFILES: readonly BoneProfile[] = [
  { widths: [[0.35, 4.7, 4.7], [0.7, 4.3, 4.3]] },
  { jointRadii: [3.6, 3.8], widths: [[0.27, 4.1, 4], [0.72, 2.9, 2.9]] },
  { jointRadii: [2.4, 2.4], widths: [] },
];

/** Outlines from the thumb side of the wrist to the other side. The fingers point along +x. */
// prettier-ignore
const HAND_OUTLINES: Record<HandShape, readonly Anchor[]> = {
  open: [
    [4.2, -4], [7.6, -6.3], [10, -6.7], [10, -5.1], [8.2, -3.3, 0], [13, -3.1], [16.6, -1.9],
    [17, 0.4], [14.2, 2.8], [8.5, 3.7], [4.5, 3.3],
  ],
  flat: [
    [5, -2.9], [9.5, -2], [14.5, -0.7], [17, 1], [15.6, 2.5], [10, 2.6], [4.5, 2.8],
  ],
  grip: [
    [4, -3.9], [7, -5.7], [9.6, -5.6], [9.3, -3.7, 0], [12, -3], [13.3, 0], [12, 3.3],
    [8.3, 4.2], [4.5, 3.5],
  ],
};

/** Returns the skin of an arm and its hand as one contour, open under the sleeve. */
export function buildArm(arm: Limb, pose: ArmPose, isFar = false): ArtShape {
  const handAngle = pose.tipAngle ?? arm.lowerAngle + (pose.tipBend ?? 0);
  const points = [arm.root, arm.joint, arm.end, movePoint(arm.end, handAngle, 1)];
  const hand = transformAnchors(
    HAND_OUTLINES[pose.hand ?? 'open'],
    createTransform(arm.end, handAngle, 1, pose.isHandFlipped ? -1 : 1),
  );
  const contour = createOpenCurve([
    ...traceEdge(points, ARM_PROFILES, 'front'),
    ...(pose.isHandFlipped ? reverseAnchors(hand) : hand),
    ...reverseAnchors(traceEdge(points, ARM_PROFILES, 'back')),
  ]);
  return createOutlinedShape([contour], isFar ? 'skinShade' : 'skin');
}

/** Returns the anchors of a sleeve's cuff, from the arm's front edge to its back edge. */
export function traceCuff(arm: Limb): Anchor[] {
  return transformAnchors(
    [
      [15, -5.7, 0],
      [15.5, 0],
      [15, 5.7, 0],
    ],
    arm.upper,
  );
}
