import { FRONT_PORTRAIT } from '../../../data/poses/eyes';
import { PRAYER_HAND } from '../../../data/poses/wrists';
import type { Anchor, ArtShape, Contour, Point } from '../../../types/art';
import { transformAnchors } from '../anchors';
import { createArrow } from '../arrows';
import { createOpenCurve } from '../contours';
import { CLOSED_EYES, createFrontEyes } from '../face/frontEyes';
import { createFrontPortraitHead, createFrontPortraitTorso } from '../face/portraits';
import { createCurvePair } from '../face/symmetry';
import { createBandMark } from '../marks';
import {
  addReflection,
  ART_SIZE,
  createLines,
  createOutlinedShape,
  STROKE_WIDTH,
  transformShapes,
} from '../shapes';
import { createTransform, getAngle, interpolateNumber, interpolatePoint } from '../vector';

const PORTRAIT_TRANSFORM = createTransform([120, 68], 0, 2.45);

/**
 * Returns the screen-left arm of the prayer stretch, from the hem of its sleeve to the fingertips.
 */
function createPrayerArm(progress: number): ArtShape[] {
  const wristY = interpolateNumber(178, 196, progress);
  const wrist: Point = [96, wristY];
  const elbow = interpolatePoint([44, 191], [38, 187], progress);
  const forearm = createTransform(elbow, getAngle(elbow, wrist));
  const moveToWrist = (anchors: readonly Anchor[]): Anchor[] =>
    transformAnchors(anchors, createTransform([ART_SIZE / 2, wristY]));
  const createPart = (anchors: readonly Anchor[]): Contour => createOpenCurve(moveToWrist(anchors));
  const arm = createOpenCurve([
    [70.2, 165.7],
    [...forearm([16, -12]), 0],
    forearm([52, -10]),
    ...moveToWrist(PRAYER_HAND.outline),
    forearm([24, 12.5]),
    forearm([-4, 11]),
    forearm([-10, -4]),
    [52.2, 151.6],
  ]);
  return [
    createOutlinedShape([createPart(PRAYER_HAND.thumb)], 'skinShade'),
    createOutlinedShape([createPart(PRAYER_HAND.indexFinger)], 'skinShade'),
    createOutlinedShape([arm], 'skin'),
    createLines([PRAYER_HAND.ringFinger, PRAYER_HAND.littleFinger].map(createPart)),
    createBandMark([9, forearm([25, 2.5]), forearm([47, 1.4]), [107, wristY - 1]], progress),
  ];
}

export function buildPrayerStretchBackground(): ArtShape[] {
  const portrait = [
    ...createFrontPortraitTorso(FRONT_PORTRAIT.raisedShirt),
    ...createFrontPortraitHead(),
    ...createFrontEyes(CLOSED_EYES),
  ];
  return [
    ...transformShapes(portrait, PORTRAIT_TRANSFORM),
    createArrow({ from: [196, 80], to: [196, 122] }),
  ];
}

export function buildPrayerStretchFrame(progress: number): ArtShape[] {
  const hems = createLines(
    createCurvePair(FRONT_PORTRAIT.raisedHem),
    'outline',
    STROKE_WIDTH.outline,
  );
  return [
    ...createPrayerArm(progress).map(addReflection),
    ...transformShapes([hems], PORTRAIT_TRANSFORM),
  ];
}
