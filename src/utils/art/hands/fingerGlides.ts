import { GLIDE_HAND, GLIDE_INSETS, HAND_SHAPES } from '../../../data/poses/wrists';
import type { ArtShape } from '../../../types/art';
import { createArc, createEllipse } from '../contours';
import { createArrow, createFill, createLines, transformShapes } from '../shapes';
import { clampNumber, getAngle, getDistance, movePoint } from '../vector';
import { createFoldingHand } from './foldingHand';
import { interpolateHandShape } from './handSpace';
import { createRoundedMark } from './marks';

const INSET_RADIUS = 33;
const INSET_BORDER_WIDTH = 3.6;
/** Share of one glide spent closing the hand, and again opening it. */
const TRAVEL_RATIO = 0.3;
/** Share of one glide spent with the hand open, at each end. */
const REST_RATIO = 0.1;

/** Returns a small still of one of the shapes that the hand closes into. */
function createInset({ center, wrist, length, shape }: (typeof GLIDE_INSETS)[number]): ArtShape[] {
  const circle = createEllipse(center, INSET_RADIUS);
  const hand = createFoldingHand({ ...GLIDE_HAND, wrist, length, shape });
  return [
    createFill([circle], 'shirt'),
    // Points outside the circle move onto it, where the border covers them.
    ...transformShapes(hand, (point) =>
      movePoint(
        center,
        getAngle(center, point),
        Math.min(getDistance(center, point), INSET_RADIUS),
      ),
    ),
    createLines([circle], 'shirtShade', INSET_BORDER_WIDTH),
  ];
}

let cachedInsets: ArtShape[] | undefined;

/** The insets are equal in every keyframe, so they are built once. */
function getInsets(): ArtShape[] {
  cachedInsets ??= GLIDE_INSETS.flatMap(createInset);
  return cachedInsets;
}

/** The first half of `progress` closes and opens a fist, and the second half a hook. */
export function buildFingerGlidesFrame(progress: number): ArtShape[] {
  const closedShape = progress < 0.5 ? HAND_SHAPES.fist : HAND_SHAPES.hook;
  const glideProgress = (progress * 2) % 1;
  const travel = (Math.min(glideProgress, 1 - glideProgress) - REST_RATIO) / TRAVEL_RATIO;
  const closure = (1 - Math.cos(clampNumber(travel, 0, 1) * Math.PI)) / 2;
  const pose = {
    ...GLIDE_HAND,
    shape: interpolateHandShape(GLIDE_HAND.shape, closedShape, closure),
  };
  return [
    ...createFoldingHand(pose),
    createRoundedMark([createEllipse(pose.wrist, 9)]),
    ...getInsets(),
    createArrow(createArc([72, 90], 40, -128, -184)),
  ];
}
