import { RESTING_PROPS } from '../../../data/poses/eyes';
import { PALMING_HAND } from '../../../data/poses/wrists';
import type { ArtDefinition, ArtShape, Point } from '../../../types/art';
import { createArc, createEllipse, createOpenCurve } from '../contours';
import { createHand } from '../hands/hand';
import { getHandPose } from '../hands/handSpace';
import { createOutlinedArrow } from '../hands/marks';
import { createArrow, createFill, createLines, transformShapes } from '../shapes';
import { clampNumber, createTransform, interpolateNumber, interpolatePoint } from '../vector';
import { createFrontEyelidMark, createFrontEyes, type EyePose } from './frontEyes';
import { createDistantTree, createRaisedThumb, createWindow } from './gazeTargets';
import {
  createFrontHead,
  createFrontTorso,
  createProfileHead,
  createProfileSleeve,
  createProfileTorso,
} from './portraits';
import { appendReflection, createSymmetricCurve } from './symmetry';

const FOCUS_RING_WIDTH = 2.6;

function createFrontFace(eyes: EyePose): ArtShape[] {
  return [...createFrontHead(), createFrontEyelidMark(eyes), ...createFrontEyes(eyes)];
}

function createFrontPortrait(center: Point, scale: number, eyes: EyePose): ArtShape[] {
  return transformShapes(
    [...createFrontTorso(), ...createFrontFace(eyes)],
    createTransform(center, 0, scale),
  );
}

function createProfilePortrait(center: Point, scale: number): ArtShape[] {
  return transformShapes(
    [...createProfileHead(), ...createProfileTorso(), createProfileSleeve()],
    createTransform(center, 0, scale),
  );
}

function buildDistanceGazeFrame(progress: number): ArtShape[] {
  const sightLine = createOpenCurve([
    [122, 119],
    interpolatePoint([146, 116], [194, 110], progress),
  ]);
  return [
    ...createWindow([134, 58]),
    ...createProfilePortrait([76, 118], 3),
    ...createOutlinedArrow(sightLine),
  ];
}

function buildNearFarFocusFrame(progress: number): ArtShape[] {
  const thumb: Point = [151, 119];
  const tree: Point = [204, 108];
  const focusRing = createEllipse(
    interpolatePoint(thumb, tree, progress),
    interpolateNumber(15, 19, progress),
  );
  return [
    ...createDistantTree(tree),
    ...createRaisedThumb(thumb),
    ...createProfilePortrait([72, 118], 2.85),
    createLines([focusRing], 'stretch', FOCUS_RING_WIDTH),
    createArrow(createArc([184, 114], 42, -144, -64), true),
  ];
}

function buildSlowBlinksFrame(progress: number): ArtShape[] {
  return [
    ...createFrontPortrait([114, 124], 4.5, { closure: progress, gaze: 0 }),
    createArrow(
      createOpenCurve([
        [198, 106],
        [198, 158],
      ]),
      true,
    ),
  ];
}

function buildEyeMovementsFrame(progress: number): ArtShape[] {
  return [
    ...createFrontPortrait([120, 122], 6.4, { closure: 0, gaze: progress * 2 - 1 }),
    ...createOutlinedArrow(
      createOpenCurve([
        [97, 91],
        [143, 91],
      ]),
      true,
    ),
  ];
}

function buildClosedEyeRestFrame(progress: number): ArtShape[] {
  const tilt = createTransform([progress * 1.6, progress * 0.6], progress * 9);
  const shapes = [
    createFill([createSymmetricCurve(RESTING_PROPS.chairBack)], 'prop'),
    createFill([createSymmetricCurve(RESTING_PROPS.cushion)], 'mat'),
    ...createFrontTorso(),
    ...transformShapes(createFrontFace({ closure: progress, gaze: 0 }), tilt),
  ];
  return transformShapes(shapes, createTransform([120, 108], 0, 3.7));
}

function buildPalmingFrame(progress: number): ArtShape[] {
  const eyes = { closure: clampNumber(progress * 6, 0, 1), gaze: 0 };
  const glow = [84, 70].map((radius) => ({
    ...createFill([createEllipse([120, 118], radius)], 'stretchHalo'),
    opacity: progress * 0.8,
  }));
  return [
    ...glow,
    ...createFrontPortrait([120, 116], 4.1, eyes),
    ...appendReflection(createHand(getHandPose(PALMING_HAND, progress))),
  ];
}

export const EYE_ART: Record<string, ArtDefinition> = {
  'distance-gaze': {
    motion: { kind: 'hold', travelMs: 2000 },
    stillProgress: 1,
    keyframeCount: 2,
    buildFrame: buildDistanceGazeFrame,
  },
  'slow-blinks': {
    motion: { kind: 'repeat', travelMs: 900, holdMs: 1200, restMs: 1000 },
    stillProgress: 1,
    buildFrame: buildSlowBlinksFrame,
  },
  'closed-eye-rest': {
    motion: { kind: 'hold', travelMs: 2400 },
    stillProgress: 1,
    buildFrame: buildClosedEyeRestFrame,
  },
  palming: {
    motion: { kind: 'hold', travelMs: 2400 },
    stillProgress: 1,
    keyframeCount: 7,
    buildFrame: buildPalmingFrame,
  },
  'near-far-focus': {
    motion: { kind: 'repeat', travelMs: 800, holdMs: 3000, restMs: 3000 },
    stillProgress: 0,
    keyframeCount: 2,
    buildFrame: buildNearFarFocusFrame,
  },
  'slow-eye-movements': {
    motion: { kind: 'repeat', travelMs: 2000, holdMs: 700, restMs: 700 },
    stillProgress: 0,
    buildFrame: buildEyeMovementsFrame,
  },
};
