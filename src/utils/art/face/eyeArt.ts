import { EYE_INSET, RESTING_PROPS } from '../../../data/poses/eyes';
import { PALMING_HAND } from '../../../data/poses/wrists';
import type { ArtDefinition, ArtShape, Point } from '../../../types/art';
import { createArrow, createOutlinedArrow } from '../arrows';
import { createEllipse, createOpenCurve, createParabola } from '../contours';
import { createHand } from '../hands/hand';
import { getHandPose } from '../hands/handSpace';
import { createInset } from '../insets';
import { addReflection, createFill, createLines, STROKE_WIDTH, transformShapes } from '../shapes';
import { createTransform, interpolateNumber, interpolatePoint } from '../vector';
import {
  CLOSED_EYES,
  createFrontEyelidMark,
  createFrontEyes,
  type EyePose,
  OPEN_EYES,
} from './frontEyes';
import { createDistantTree, createRaisedThumb, createWindow } from './gazeTargets';
import {
  createFrontPortraitHead,
  createFrontPortraitTorso,
  createProfilePortraitHead,
  createProfilePortraitSleeve,
  createProfilePortraitTorso,
} from './portraits';
import { createSymmetricCurve } from './symmetry';

const FOCUS_RING_WIDTH = 2.6;
const EYE_INSET_RADIUS = 27;
const THUMB_CENTER: Point = [151, 119];
const TREE_CENTER: Point = [204, 108];
const BLINK_CAMERA = createTransform([90, 122], 0, 4);
const REST_CAMERA = createTransform([120, 108], 0, 3.7);
const EYE_MOVEMENT_CAMERA = createTransform([120, 132], 0, 5);

/** Returns the torso and the head without its eyes, in head space. */
function createFrontPortrait(): ArtShape[] {
  return [...createFrontPortraitTorso(), ...createFrontPortraitHead()];
}

function createMarkedEyes(eyes: EyePose): ArtShape[] {
  return [createFrontEyelidMark(eyes), ...createFrontEyes(eyes)];
}

function createProfilePortrait(center: Point, scale: number): ArtShape[] {
  return transformShapes(
    [
      ...createProfilePortraitHead(),
      ...createProfilePortraitTorso(),
      createProfilePortraitSleeve(),
    ],
    createTransform(center, 0, scale),
  );
}

function createEyeInset(center: Point, eye: ArtShape[]): ArtShape[] {
  const crease = createLines([createParabola(EYE_INSET.crease)], 'skinShade', STROKE_WIDTH.outline);
  const camera = createTransform([center[0], center[1] - 13], 0, 7);
  return createInset(center, EYE_INSET_RADIUS, 'skin', transformShapes([crease, ...eye], camera));
}

const DISTANCE_GAZE: ArtDefinition = {
  motion: { kind: 'hold', travelMs: 2000 },
  stillProgress: 1,
  sampleCount: 2,
  buildBackground: () => [...createWindow([134, 58]), ...createProfilePortrait([76, 118], 3)],
  buildFrame: (progress) =>
    createOutlinedArrow({
      from: [122, 119],
      to: interpolatePoint([146, 116], [194, 110], progress),
    }),
};

const SLOW_BLINKS: ArtDefinition = {
  motion: { kind: 'repeat', travelMs: 900, holdMs: 1200, restMs: 1000 },
  stillProgress: 1,
  sampleCount: 9,
  buildBackground: () => {
    const lashes = createLines(
      EYE_INSET.lashes.map(createOpenCurve),
      'outline',
      STROKE_WIDTH.outline,
    );
    return [
      ...transformShapes(createFrontPortrait(), BLINK_CAMERA),
      ...createEyeInset([184, 70], createFrontEyes(OPEN_EYES, [0])),
      ...createEyeInset([184, 170], [...createFrontEyes(CLOSED_EYES, [0]), lashes]),
      createArrow({ from: [184, 106], to: [184, 134], isDoubleHeaded: true }),
    ];
  },
  buildFrame: (progress) =>
    transformShapes(createMarkedEyes({ closure: progress, gaze: 0 }), BLINK_CAMERA),
};

const CLOSED_EYE_REST: ArtDefinition = {
  motion: { kind: 'hold', travelMs: 2400 },
  stillProgress: 1,
  sampleCount: 9,
  buildBackground: () => {
    const chairBack = createFill([createSymmetricCurve(RESTING_PROPS.chairBack)], 'prop');
    const cushion = createFill([createSymmetricCurve(RESTING_PROPS.cushion)], 'mat');
    return transformShapes([chairBack, cushion, ...createFrontPortraitTorso()], REST_CAMERA);
  },
  buildFrame: (progress) => {
    const head = [
      ...createFrontPortraitHead(),
      ...createMarkedEyes({ closure: progress, gaze: 0 }),
    ];
    const tilt = createTransform([progress * 1.6, progress * 0.6], progress * 9);
    return transformShapes(head, (point) => REST_CAMERA(tilt(point)));
  },
};

const PALMING: ArtDefinition = {
  motion: { kind: 'hold', travelMs: 2400 },
  stillProgress: 1,
  sampleCount: 2,
  buildBackground: () => {
    const glow = [84, 70].map((radius) => ({
      ...createFill([createEllipse([120, 118], radius)], 'stretchHalo'),
      opacity: 0.8,
    }));
    const portrait = [...createFrontPortrait(), ...createMarkedEyes(CLOSED_EYES)];
    return [...glow, ...transformShapes(portrait, createTransform([120, 116], 0, 4.1))];
  },
  buildFrame: (progress) => createHand(getHandPose(PALMING_HAND, progress)).map(addReflection),
};

const NEAR_FAR_FOCUS: ArtDefinition = {
  motion: { kind: 'repeat', travelMs: 800, holdMs: 3000, restMs: 3000 },
  stillProgress: 0,
  sampleCount: 2,
  buildBackground: () => [
    ...createDistantTree(TREE_CENTER),
    ...createRaisedThumb(THUMB_CENTER),
    ...createProfilePortrait([72, 118], 2.85),
    createArrow({ from: [150, 89], to: [202, 76], sweep: 80, isDoubleHeaded: true }),
  ],
  buildFrame: (progress) => {
    const center = interpolatePoint(THUMB_CENTER, TREE_CENTER, progress);
    const focusRing = createEllipse(center, interpolateNumber(15, 19, progress));
    return [createLines([focusRing], 'stretch', FOCUS_RING_WIDTH)];
  },
};

const SLOW_EYE_MOVEMENTS: ArtDefinition = {
  motion: { kind: 'repeat', travelMs: 2000, holdMs: 700, restMs: 700 },
  stillProgress: 0,
  sampleCount: 9,
  buildBackground: () => transformShapes(createFrontPortrait(), EYE_MOVEMENT_CAMERA),
  buildFrame: (progress) => [
    ...transformShapes(
      createMarkedEyes({ closure: 0, gaze: progress * 2 - 1 }),
      EYE_MOVEMENT_CAMERA,
    ),
    {
      ...createArrow({ from: [44, 141], to: [14, 141] }),
      opacity: interpolateNumber(1, 0.3, progress),
    },
    {
      ...createArrow({ from: [196, 141], to: [226, 141] }),
      opacity: interpolateNumber(0.3, 1, progress),
    },
  ],
};

export const EYE_ART: Record<string, ArtDefinition> = {
  'distance-gaze': DISTANCE_GAZE,
  'slow-blinks': SLOW_BLINKS,
  'closed-eye-rest': CLOSED_EYE_REST,
  palming: PALMING,
  'near-far-focus': NEAR_FAR_FOCUS,
  'slow-eye-movements': SLOW_EYE_MOVEMENTS,
};
