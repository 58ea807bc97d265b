import type { ArtColor } from '../../constants/artColors';
import type { ArtShape, Point } from '../../types/art';
import { createEllipse } from './contours';
import { createFill, createLines, transformShapes } from './shapes';
import { getAngle, getDistance, movePoint } from './vector';

const BORDER_WIDTH = 3.6;

/** Returns `shapes` cropped to a bordered circle, to show one stage of a move beside the main art. */
export function createInset(
  center: Point,
  radius: number,
  fill: ArtColor,
  shapes: readonly ArtShape[],
): ArtShape[] {
  const circle = createEllipse(center, radius);
  return [
    createFill([circle], fill),
    // Points outside the circle move onto it, where the border covers them.
    ...transformShapes(shapes, (point) =>
      movePoint(center, getAngle(center, point), Math.min(getDistance(center, point), radius)),
    ),
    createLines([circle], 'shirtShade', BORDER_WIDTH),
  ];
}
