import { PROFILE_PORTRAIT } from '../../../data/poses/eyes';
import { TURNING_HAND } from '../../../data/poses/wrists';
import type { ArtShape } from '../../../types/art';
import { createOutlinedArrow } from '../arrows';
import { createCapsule, createOpenCurve } from '../contours';
import { createProfilePortraitSleeve, createProfilePortraitTorso } from '../face/portraits';
import { createOutlinedShape, transformShapes } from '../shapes';
import { createTransform } from '../vector';
import { createHand } from './hand';
import { createForearmMark } from './handMarks';
import { getHandPose } from './handSpace';
import { getElbow } from './palm';

const TORSO_TRANSFORM = createTransform([42, -86], 0, 3.6);

export function buildForearmTurnsBackground(): ArtShape[] {
  const trousers = createOutlinedShape([createOpenCurve(PROFILE_PORTRAIT.trousers)], 'trousers');
  return transformShapes([trousers, ...createProfilePortraitTorso()], TORSO_TRANSFORM);
}

export function buildForearmTurnsFrame(progress: number): ArtShape[] {
  const pose = getHandPose(TURNING_HAND, progress);
  const elbow = getElbow(pose);
  const upperArm = createCapsule([36, 62], elbow.center, 17.5, elbow.radius);
  return [
    ...createHand(pose, [upperArm]),
    ...transformShapes([createProfilePortraitSleeve()], TORSO_TRANSFORM),
    createForearmMark(pose, 0),
    ...createOutlinedArrow({
      from: [99, 108],
      to: [107, 167],
      sweep: 280,
      arcScale: 0.37,
      isDoubleHeaded: true,
    }),
  ];
}
