import type { ArtColor } from '../../constants/artColors';
import type { ArtShape, Contour } from '../../types/art';
import { orientClockwise, transformContour } from './contours';
import type { Transform } from './vector';

/** Width and height of the view box. Essential content stays inside its inscribed circle. */
export const ART_SIZE = 240;

/** In view box units. Transforms do not scale strokes, so every crop has the same line weight. */
export const STROKE_WIDTH = { outline: 1.6, detail: 1.2, arrow: 4, halo: 6 } as const;

/** Returns a fill without an outline. */
export function createFill(contours: readonly Contour[], fill: ArtColor): ArtShape {
  return { contours, fill };
}

/** Returns unfilled lines, by default in the color and weight of interior details. */
export function createLines(
  contours: readonly Contour[],
  stroke: ArtColor = 'outline',
  strokeWidth: number = STROKE_WIDTH.detail,
): ArtShape {
  return { contours, stroke, strokeWidth };
}

/** Returns a fill with each contour outlined. The gap of an open contour has no outline. */
export function createOutlinedShape(contours: readonly Contour[], fill: ArtColor): ArtShape {
  return { contours, fill, stroke: 'outline', strokeWidth: STROKE_WIDTH.outline };
}

/** Returns the union of `contours` with one outline: a double-width stroke under a plain fill. */
export function createMergedGroup(contours: readonly Contour[], fill: ArtColor): ArtShape[] {
  return [
    createLines(contours, 'outline', STROKE_WIDTH.outline * 2),
    createFill(contours.map(orientClockwise), fill),
  ];
}

export function transformShapes(shapes: readonly ArtShape[], transform: Transform): ArtShape[] {
  return shapes.map((shape) => ({
    ...shape,
    contours: shape.contours.map((contour) => transformContour(contour, transform)),
  }));
}

/** Adds to `shape` its mirror image about the vertical center line of the view box. */
export function addReflection(shape: ArtShape): ArtShape {
  const reflections = shape.contours.map((contour) =>
    transformContour(contour, ([x, y]) => [ART_SIZE - x, y]),
  );
  return { ...shape, contours: [...shape.contours, ...reflections] };
}
