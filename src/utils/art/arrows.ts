import type { ArtArrow, ArtShape, Contour, Point } from '../../types/art';
import { createCorner } from './anchors';
import { createArc, createOpenCurve, transformContour } from './contours';
import { addReflection, createLines, STROKE_WIDTH } from './shapes';
import {
  createTransform,
  getAngle,
  getDistance,
  interpolatePoint,
  movePoint,
  toRadians,
} from './vector';

const ARROWHEAD_LENGTH = 9;
const ARROWHEAD_ANGLE = 40;

function createShaft({ from, to, sweep, arcScale = 1 }: ArtArrow): Contour {
  if (!sweep) return createOpenCurve([from, to]);
  // The arc is built on a chord that runs from the origin along +x.
  const radius = getDistance(from, to) / 2 / Math.sin(toRadians(Math.abs(sweep) / 2));
  const startAngle = -sweep / 2 - Math.sign(sweep) * 90;
  const center = movePoint([0, 0], startAngle, -radius);
  return transformContour(
    createArc(center, radius, startAngle, startAngle + sweep),
    createTransform(from, getAngle(from, to), 1, arcScale),
  );
}

function createArrowhead(pointsFromTip: readonly Point[]): Contour {
  const [tip = [0, 0], nearHandle = tip, farHandle = nearHandle] = pointsFromTip;
  // Aiming between the handles keeps the head symmetric about a curved shaft.
  const angle = getAngle(tip, interpolatePoint(nearHandle, farHandle, 0.3));
  return createOpenCurve([
    movePoint(tip, angle - ARROWHEAD_ANGLE, ARROWHEAD_LENGTH),
    createCorner(tip),
    movePoint(tip, angle + ARROWHEAD_ANGLE, ARROWHEAD_LENGTH),
  ]);
}

export function createArrow(arrow: ArtArrow): ArtShape {
  const shaft = createShaft(arrow);
  const heads = [createArrowhead([...shaft.points].reverse())];
  if (arrow.isDoubleHeaded) heads.push(createArrowhead(shaft.points));
  const shape = createLines([shaft, ...heads], 'arrow', STROKE_WIDTH.arrow);
  return arrow.isPaired ? addReflection(shape) : shape;
}

/** Returns an arrow for use over skin or white, where the dark theme's arrow has little contrast. */
export function createOutlinedArrow(arrow: ArtArrow): ArtShape[] {
  const shape = createArrow(arrow);
  return [createLines(shape.contours, 'iris', STROKE_WIDTH.arrow + STROKE_WIDTH.outline), shape];
}
