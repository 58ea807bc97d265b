import type { Anchor, ArtShape } from '../../../types/art';
import type { ArmPose, HandGesture } from '../../../types/pose';
import { createCorner, reverseAnchors, transformAnchors } from '../anchors';
import { createOpenCurve } from '../contours';
import type { MarkGeometry } from '../marks';
import { createLines, createOutlinedShape } from '../shapes';
import { createTransform } from '../vector';
import { type BoneProfile, traceEdge } from './limbEdges';
import type { Limb } from './skeleton';

// prettier-ignore
const ARM_PROFILES: readonly BoneProfile[] = [
  { widths: [[0.35, 4.5, 4.5], [0.7, 4.1, 4.1]] },
  { jointRadii: [3.5, 3.6], widths: [[0.27, 3.8, 3.8], [0.72, 2.9, 2.9]] },
  { jointRadii: [2.4, 2.4], widths: [] },
];

/** Outlines from the thumb side of the wrist to the other side. The fingers point along +x. */
// prettier-ignore
const HAND_OUTLINES: Record<HandGesture, readonly Anchor[]> = {
  open: [
    [4.2, -4], [7.6, -6.3], [10, -6.7], [10, -5.1], [8.2, -3.3, 0], [13, -3.1], [16.6, -1.9],
    [17, 0.4], [14.2, 2.8], [8.5, 3.7], [4.5, 3.3],
  ],
  flat: [
    [5, -3.4], [9.5, -3], [14.5, -1.3], [17, 0.8], [15.6, 2.3], [9, 2.2, 0], [10.6, 3.8], [9.2, 4.9],
    [4.2, 3.7],
  ],
  edgeOn: [[5, -3.4], [9.5, -2.8], [14.5, -1.2], [17, 0.9], [15.6, 2.6], [10, 2.7], [4.5, 2.9]],
  grip: [
    [4, -3.9], [7, -5.7], [9.6, -5.6], [9.3, -3.7, 0], [12, -3], [13.3, 0], [12, 3.3],
    [8.3, 4.2], [4.5, 3.5],
  ],
};

/** Lines between the fingers. */
// prettier-ignore
const FINGER_LINES: Record<HandGesture, readonly (readonly Anchor[])[]> = {
  open: [[[11.4, -1], [15.8, -0.7]], [[11, 1.2], [14.6, 1.3]]],
  flat: [],
  edgeOn: [],
  grip: [[[9.4, -1], [12.3, -0.9]], [[9.2, 1.5], [11.9, 1.5]]],
};

/** Anchors of an arm's edge above the forearm: two on the upper arm and three at the elbow. */
const UPPER_ARM_ANCHOR_COUNT = 5;

function traceArm(arm: Limb, pose: ArmPose): { outline: Anchor[]; fingers: ArtShape[] } {
  const { hand = 'open', isHandFlipped } = pose;
  const handAngle = pose.tipAngle ?? arm.lowerAngle + (pose.tipBend ?? 0);
  const wrist = createTransform(arm.end, handAngle, 1, isHandFlipped ? -1 : 1);
  const points = [arm.root, arm.joint, arm.end, wrist([1, 0])];
  const handOutline = transformAnchors(HAND_OUTLINES[hand], wrist);
  const fingerLines = FINGER_LINES[hand].map((line) => createOpenCurve(line.map(wrist)));
  return {
    outline: [
      ...traceEdge(points, ARM_PROFILES, 'front'),
      ...(isHandFlipped ? reverseAnchors(handOutline) : handOutline),
      ...reverseAnchors(traceEdge(points, ARM_PROFILES, 'back')),
    ],
    fingers: fingerLines.length > 0 ? [createLines(fingerLines, 'skinShade')] : [],
  };
}

/** Returns the skin of an arm and its hand as one contour, open under the sleeve. */
export function buildArm(arm: Limb, pose: ArmPose, isFar = false): ArtShape[] {
  const { outline, fingers } = traceArm(arm, pose);
  const skin = createOutlinedShape([createOpenCurve(outline)], isFar ? 'skinShade' : 'skin');
  return isFar ? [skin] : [skin, ...fingers];
}

/** Returns the arm below the elbow, to draw again over a limb that the upper arm passes under. */
export function buildForearm(arm: Limb, pose: ArmPose): ArtShape[] {
  const { outline, fingers } = traceArm(arm, pose);
  const forearm = outline.slice(UPPER_ARM_ANCHOR_COUNT, -UPPER_ARM_ANCHOR_COUNT);
  return [createOutlinedShape([createOpenCurve(forearm)], 'skin'), ...fingers];
}

/** Returns the anchors of a sleeve's cuff, from the arm's front edge to its back edge. */
export function traceCuff({ upper }: Limb): Anchor[] {
  return [createCorner(upper([12.4, -5.2])), upper([13.8, 0]), createCorner(upper([13.8, 5]))];
}

export function getShoulderMark({ upper }: Limb): MarkGeometry {
  return [6, upper([-3, 0]), upper([3, 0]), upper([9, 0])];
}
