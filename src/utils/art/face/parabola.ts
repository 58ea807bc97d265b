import type { Anchor, Contour } from '../../../types/art';
import { interpolatePoint } from '../vector';

/** Returns the parabola through three anchors. Unlike a spline, it keeps curving up to its ends. */
export function createParabola(anchors: readonly Anchor[]): Contour {
  const [start = [0, 0], middle = start, end = middle] = anchors;
  const control = interpolatePoint(interpolatePoint(start, end, 0.5), middle, 2);
  return {
    points: [
      [start[0], start[1]],
      interpolatePoint(start, control, 2 / 3),
      interpolatePoint(end, control, 2 / 3),
      [end[0], end[1]],
    ],
    isClosed: false,
  };
}
