import type { Anchor, Contour } from '../../../types/art';
import { transformAnchors } from '../anchors';
import { createClosedCurve, createOpenCurve } from '../contours';
import { mirrorPoint } from '../vector';

/** Completes `half`, whose first and last anchors lie on x = 0, to a closed contour. */
export function createSymmetricCurve(half: readonly Anchor[]): Contour {
  return createClosedCurve([
    ...half,
    ...transformAnchors(half.slice(1, -1), mirrorPoint).reverse(),
  ]);
}

/** Returns the contour through `anchors` and its reflection about x = 0. */
export function createCurvePair(
  anchors: readonly Anchor[],
  createCurve = createOpenCurve,
): Contour[] {
  return [createCurve(anchors), createCurve(transformAnchors(anchors, mirrorPoint))];
}
