import type { HandPose } from '../../../data/poses/wrists';
import type { ArtShape, Contour } from '../../../types/art';
import { createCapsule } from '../contours';
import { createArrow, createLines, STROKE_WIDTH } from '../shapes';
import { createTransform } from '../vector';
import { getHandScale } from './handSpace';

const MARK_OPACITY = 0.8;

/**
 * Returns the mark of a worked area. It is rounded, as a pointed mark on a bare wrist looks like a
 * cut.
 */
export function createRoundedMark(contours: readonly Contour[], opacity = 1): ArtShape {
  return {
    contours,
    fill: 'stretch',
    stroke: 'stretchHalo',
    strokeWidth: STROKE_WIDTH.halo * 1.5,
    opacity: opacity * MARK_OPACITY,
  };
}

/**
 * Returns the mark of the forearm muscles. `edge` is 1 for the underside of an arm that points
 * right, -1 for its top.
 */
export function createForearmMark(pose: HandPose, edge: number, opacity?: number): ArtShape {
  const scale = getHandScale(pose);
  const transform = createTransform(pose.wrist, pose.forearmAngle, scale);
  const contour = createCapsule(
    transform([-58, edge * 5.5]),
    transform([-12, edge * 3]),
    6 * scale,
    3.6 * scale,
  );
  return createRoundedMark([contour], opacity);
}

/**
 * Returns a direction arrow that stays visible over skin and white, where the dark theme's arrow
 * has little contrast.
 */
export function createOutlinedArrow(shaft: Contour, isDoubleHeaded = false): ArtShape[] {
  const arrow = createArrow(shaft, isDoubleHeaded);
  return [createLines(arrow.contours, 'iris', STROKE_WIDTH.arrow + STROKE_WIDTH.outline), arrow];
}
