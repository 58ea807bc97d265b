import type { ArtShape, Contour } from '../../../types/art';
import type { HandPose } from '../../../types/handPose';
import { createMergedGroup, createOutlinedShape, STROKE_WIDTH } from '../shapes';
import {
  createDigitContour,
  createFingerRootContour,
  createNailContour,
  getFingers,
  getNailOpacity,
  getThumb,
  interpolateJoint,
  type Digit,
} from './digits';
import { createArmContour, createSkinLines, createThumbBase } from './palm';

/** Puts a digit's own line just outside its skin, where it continues the outline of the palm. */
export const OVERLAY_MARGIN = STROKE_WIDTH.outline / 2;

export function createNails(pose: HandPose, digits: readonly Digit[]): ArtShape {
  return {
    contours: digits.map((digit) => createNailContour(pose, digit)),
    fill: 'nail',
    stroke: 'skinShade',
    strokeWidth: 0.9,
    opacity: Math.min(...digits.map((digit) => getNailOpacity(pose, digit))),
  };
}

/** Returns the outlined skin of the forearm, palm, thumb and the roots of `fingers`, with its creases. */
export function createSilhouette(
  pose: HandPose,
  fingers: readonly Digit[],
  attachedContours: readonly Contour[] = [],
): ArtShape[] {
  const thumbContours = [
    ...createThumbBase(pose),
    createDigitContour(pose, getThumb(pose.shape).joints),
  ];
  const contours = [
    ...attachedContours,
    createArmContour(pose),
    ...fingers.map((finger) => createFingerRootContour(pose, finger)),
  ];
  const skin = pose.isThumbBehind
    ? [...createMergedGroup(thumbContours, 'skinShade'), ...createMergedGroup(contours, 'skin')]
    : createMergedGroup([...contours, ...thumbContours], 'skin');
  return [...skin, ...createSkinLines(pose)];
}

/** Returns `fingers` from the farthest to the nearest, each with the line that separates it. */
export function createFingerOverlays(pose: HandPose, fingers: readonly Digit[]): ArtShape[] {
  const isThumbNear = pose.roll <= 0;
  const isPalmVisible = Math.abs(pose.roll) < 90;
  const isInnerEdgeNear = isThumbNear === isPalmVisible;
  return (isThumbNear ? [...fingers].reverse() : fingers).map(({ joints: [base, ...joints] }) => {
    // The near edge starts closer to the tip, so that the next finger covers its end.
    const nearJoints = [interpolateJoint(base, joints[0], 0.75), ...joints];
    const farJoints = [interpolateJoint(base, joints[0], 0.25), ...joints];
    const [inner, outer] = isInnerEdgeNear ? [nearJoints, farJoints] : [farJoints, nearJoints];
    return createOutlinedShape([createDigitContour(pose, inner, outer, OVERLAY_MARGIN)], 'skin');
  });
}

/** Returns the thumb in front of the hand. Its line starts `startRatio` past its knuckle. */
export function createThumbOverlay(pose: HandPose, startRatio = 0.85): ArtShape[] {
  const thumb = getThumb(pose.shape);
  const [, knuckle, joint, tip] = thumb.joints;
  const joints = [interpolateJoint(knuckle, joint, startRatio), joint, tip];
  return [
    createOutlinedShape([createDigitContour(pose, joints, joints, OVERLAY_MARGIN)], 'skin'),
    createNails(pose, [thumb]),
  ];
}

/**
 * Returns a hand with its forearm. The `attachedContours`, such as an upper arm, share its
 * outline.
 */
export function createHand(pose: HandPose, attachedContours?: readonly Contour[]): ArtShape[] {
  const fingers = getFingers(pose.shape);
  return [
    ...createSilhouette(pose, fingers, attachedContours),
    ...createFingerOverlays(pose, fingers),
    createNails(pose, fingers),
    ...(pose.roll <= 0 ? createThumbOverlay(pose) : []),
  ];
}
