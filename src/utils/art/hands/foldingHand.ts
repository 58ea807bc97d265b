import type { ArtShape } from '../../../types/art';
import type { HandPose } from '../../../types/handPose';
import { createCapsule } from '../contours';
import { createOutlinedShape } from '../shapes';
import { clampNumber } from '../vector';
import { getFingers, interpolateJoint, type Digit, type Joint } from './digits';
import {
  createFingerOverlays,
  createNails,
  createSilhouette,
  createThumbOverlay,
  OVERLAY_MARGIN,
} from './hand';
import { getHandScale, moveHandPoint, projectPoint } from './handSpace';

/** In hand space units. */
const END_BONE_LENGTH = 8;
/** Gives the folded part of a straight finger a direction. */
const MIN_FOLD_LENGTH = 0.1;

function moveJoint(joint: Joint, distalOffset: number): Joint {
  return { ...joint, position: moveHandPoint(joint.position, [0, 1, 0], distalOffset) };
}

/** Returns the joint of a finger that is farthest from the wrist. */
function findApex({ joints: [, ...joints] }: Digit): Joint {
  return joints.reduce((apex, joint) => (joint.position[1] > apex.position[1] ? joint : apex));
}

/** Returns the part of `finger` between its knuckle and its apex. */
function getRisingPart(finger: Digit): Digit {
  const [base] = finger.joints;
  const apex = findApex(finger);
  return {
    ...finger,
    joints: [base, interpolateJoint(base, apex, 0.47), interpolateJoint(base, apex, 0.77), apex],
  };
}

/** Returns the part of `finger` that returns from its apex toward the palm. */
function createFoldedPart(pose: HandPose, finger: Digit): ArtShape {
  const [, middle, , tip] = finger.joints;
  const apex = findApex(finger);
  const foldLength = apex.position[1] - tip.position[1];
  const end = moveJoint(apex, -Math.max(foldLength, MIN_FOLD_LENGTH));
  const radius = middle.radius * getHandScale(pose) + OVERLAY_MARGIN;
  const contour = createCapsule(
    projectPoint(pose, apex.position),
    projectPoint(pose, end.position),
    radius,
  );
  return { ...createOutlinedShape([contour], 'skin'), opacity: clampNumber(foldLength, 0, 1) };
}

/** Returns `finger` with its end bone pointing at the wrist, so that its nail keeps its size. */
function alignEndBone(finger: Digit): Digit {
  const [base, middle, , tip] = finger.joints;
  return { ...finger, joints: [base, middle, moveJoint(tip, END_BONE_LENGTH), tip] };
}

/** Returns a hand at roll 0, whose fingers fold toward the viewer. */
export function createFoldingHand(pose: HandPose): ArtShape[] {
  const fingers = getFingers(pose.shape);
  const risingParts = fingers.map(getRisingPart);
  // The thumb shows more of its line as it crosses the palm, which it does as the knuckles bend.
  const thumbStartRatio = 0.85 - pose.shape.flexion[0] / 85;
  return [
    ...createSilhouette(pose, risingParts),
    ...createFingerOverlays(pose, risingParts),
    ...fingers.map((finger) => createFoldedPart(pose, finger)).reverse(),
    createNails(pose, fingers.map(alignEndBone)),
    ...createThumbOverlay(pose, thumbStartRatio),
  ];
}
