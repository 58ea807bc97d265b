import { FRONT_PORTRAIT } from '../../../data/poses/eyes';
import { PRAYER_HAND } from '../../../data/poses/wrists';
import type { Anchor, ArtShape, Contour, Point } from '../../../types/art';
import { createCapsule, createOpenCurve } from '../contours';
import { createFrontEyes } from '../face/frontEyes';
import { createFrontHead, createFrontTorso } from '../face/portraits';
import { appendReflection, createCurvePair } from '../face/symmetry';
import {
  ART_SIZE,
  createArrow,
  createLines,
  createOutlinedShape,
  STROKE_WIDTH,
  transformShapes,
} from '../shapes';
import { createTransform, getAngle, interpolateNumber, interpolatePoint } from '../vector';
import { createRoundedMark } from './marks';

/**
 * Returns the screen-left arm of the prayer stretch, from the hem of its sleeve to the fingertips.
 */
function createPrayerArm(progress: number): ArtShape[] {
  const wristY = interpolateNumber(178, 196, progress);
  const wrist: Point = [96, wristY];
  const elbow = interpolatePoint([44, 191], [38, 187], progress);
  const forearm = createTransform(elbow, getAngle(elbow, wrist));
  const moveToWrist = (anchors: readonly Anchor[]): Anchor[] =>
    anchors.map(([x, y, smoothness]) => [ART_SIZE / 2 + x, wristY + y, smoothness]);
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
    createRoundedMark([createCapsule(forearm([30, 2.5]), [103, wristY - 1], 5, 3.5)], progress),
  ];
}

export function buildPrayerStretchFrame(progress: number): ArtShape[] {
  const portrait = [
    ...createFrontTorso(FRONT_PORTRAIT.raisedShirt),
    ...createFrontHead(),
    ...createFrontEyes({ closure: 1, gaze: 0 }),
  ];
  const transform = createTransform([120, 68], 0, 2.45);
  const hems = createLines(
    createCurvePair(FRONT_PORTRAIT.raisedHem),
    'outline',
    STROKE_WIDTH.outline,
  );
  return [
    ...transformShapes(portrait, transform),
    ...appendReflection(createPrayerArm(progress)),
    ...transformShapes([hems], transform),
    createArrow(
      createOpenCurve([
        [196, 80],
        [196, 122],
      ]),
    ),
  ];
}
