import type { Anchor, ArtShape, Contour } from '../../../types/art';
import { createClosedCurve, createOpenCurve } from '../contours';
import { ART_SIZE, transformShapes } from '../shapes';

function mirrorAnchors(anchors: readonly Anchor[]): Anchor[] {
  return anchors.map(([x, y, smoothness]) => [-x, y, smoothness]);
}

/** Completes `half`, whose first and last anchors lie on x = 0, to a closed contour. */
export function createSymmetricCurve(half: readonly Anchor[]): Contour {
  return createClosedCurve([...half, ...mirrorAnchors(half.slice(1, -1)).reverse()]);
}

/** Returns the contour through `anchors` and its reflection about x = 0. */
export function createCurvePair(
  anchors: readonly Anchor[],
  createCurve = createOpenCurve,
): Contour[] {
  return [createCurve(anchors), createCurve(mirrorAnchors(anchors))];
}

/** Returns `shapes` followed by their reflection about the center of the view box. */
export function appendReflection(shapes: readonly ArtShape[]): ArtShape[] {
  return [...shapes, ...transformShapes(shapes, ([x, y]) => [ART_SIZE - x, y])];
}
