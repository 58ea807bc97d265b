import type { ArtColor } from '../../constants/artColors';
import type { Anchor, ArtShape, Contour, Point } from '../../types/art';
import { createClosedCurve, createOpenCurve, orientClockwise, transformContour } from './contours';
import { getAngle, interpolatePoint, movePoint, type Transform } from './vector';

/** Width and height of the view box. Essential content stays inside its inscribed circle. */
export const ART_SIZE = 240;

/** In view box units. Transforms do not scale strokes, so every crop has the same line weight. */
export const STROKE_WIDTH = { outline: 1.6, detail: 1.2, arrow: 4, halo: 5 } as const;

const ARROWHEAD_LENGTH = 9;
const ARROWHEAD_ANGLE = 40;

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

/** Returns the direction arrow along the open contour `shaft`, with its head at the last point. */
export function createArrow(shaft: Contour, isDoubleHeaded = false): ArtShape {
  const heads = [createArrowhead([...shaft.points].reverse())];
  if (isDoubleHeaded) heads.push(createArrowhead(shaft.points));
  return createLines([shaft, ...heads], 'arrow', STROKE_WIDTH.arrow);
}

function createArrowhead(pointsFromTip: readonly Point[]): Contour {
  const [tip = [0, 0], nearHandle = tip, farHandle = nearHandle] = pointsFromTip;
  // Aiming between the handles keeps the head symmetric about a curved shaft.
  const angle = getAngle(tip, interpolatePoint(nearHandle, farHandle, 0.3));
  return createOpenCurve([
    movePoint(tip, angle - ARROWHEAD_ANGLE, ARROWHEAD_LENGTH),
    [tip[0], tip[1], 0],
    movePoint(tip, angle + ARROWHEAD_ANGLE, ARROWHEAD_LENGTH),
  ]);
}

/** Returns the mark of a stretched area: a band along `centerLine` that tapers to both ends. */
export function createStretchBand(
  centerLine: readonly Point[],
  width: number,
  opacity = 1,
): ArtShape {
  const traceSide = (points: readonly Point[]): Anchor[] =>
    points.slice(0, -1).map((point, index) => {
      const [previous, next] = [points[index - 1], points[index + 1]];
      return previous && next
        ? movePoint(point, getAngle(previous, next) - 90, width / 2)
        : [point[0], point[1], 0];
    });
  return {
    contours: [
      createClosedCurve([...traceSide(centerLine), ...traceSide([...centerLine].reverse())]),
    ],
    fill: 'stretch',
    stroke: 'stretchHalo',
    strokeWidth: STROKE_WIDTH.halo,
    opacity,
  };
}

export function transformShapes(shapes: readonly ArtShape[], transform: Transform): ArtShape[] {
  return shapes.map((shape) => ({
    ...shape,
    contours: shape.contours.map((contour) => transformContour(contour, transform)),
  }));
}
