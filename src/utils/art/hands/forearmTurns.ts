import { PROFILE_PORTRAIT } from '../../../data/poses/eyes';
import { TURNING_HAND } from '../../../data/poses/wrists';
import type { ArtShape } from '../../../types/art';
import { createArc, createCapsule, createOpenCurve, transformContour } from '../contours';
import { createProfileSleeve, createProfileTorso } from '../face/portraits';
import { createOutlinedShape, transformShapes } from '../shapes';
import { createTransform } from '../vector';
import { createHand } from './hand';
import { getHandPose } from './handSpace';
import { createForearmMark, createOutlinedArrow } from './marks';
import { getElbow } from './palm';

export function buildForearmTurnsFrame(progress: number): ArtShape[] {
  const pose = getHandPose(TURNING_HAND, progress);
  const elbow = getElbow(pose);
  const upperArm = createCapsule([36, 62], elbow.center, 17.5, elbow.radius);
  const torsoTransform = createTransform([42, -86], 0, 3.6);
  const trousers = createOutlinedShape([createOpenCurve(PROFILE_PORTRAIT.trousers)], 'trousers');
  const orbit = transformContour(
    createArc([0, 0], 1, -140, 140),
    createTransform([116, 136], -8, 17, 46),
  );
  return [
    ...transformShapes([trousers, ...createProfileTorso()], torsoTransform),
    ...createHand(pose, [upperArm]),
    ...transformShapes([createProfileSleeve()], torsoTransform),
    createForearmMark(pose, 0),
    ...createOutlinedArrow(orbit, true),
  ];
}
