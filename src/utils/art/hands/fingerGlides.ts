import { GLIDE_HAND, GLIDE_INSETS, HAND_SHAPES } from '../../../data/poses/wrists';
import type { ArtShape } from '../../../types/art';
import { createArrow } from '../arrows';
import { createInset } from '../insets';
import { createFoldingHand } from './foldingHand';
import { createWristMark } from './handMarks';
import { interpolateHandShape } from './handSpace';

const INSET_RADIUS = 33;

/** Returns the arrow and an inset of each shape that the hand closes into. */
export function buildFingerGlidesBackground(): ArtShape[] {
  const insets = GLIDE_INSETS.flatMap(({ center, ...pose }) =>
    createInset(center, INSET_RADIUS, 'shirt', createFoldingHand({ ...GLIDE_HAND, ...pose })),
  );
  return [...insets, createArrow({ from: [45, 56], to: [29, 90], sweep: -56 })];
}

/** The hand is a fist at `progress` 0, open at 0.5 and a hook at 1. */
export function buildFingerGlidesFrame(progress: number): ArtShape[] {
  const closedShape = progress < 0.5 ? HAND_SHAPES.fist : HAND_SHAPES.hook;
  const closure = Math.abs(progress * 2 - 1);
  const pose = {
    ...GLIDE_HAND,
    shape: interpolateHandShape(GLIDE_HAND.shape, closedShape, closure),
  };
  return [...createFoldingHand(pose), createWristMark(pose)];
}
