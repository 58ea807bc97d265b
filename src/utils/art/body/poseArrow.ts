import type { ArtShape, Contour } from '../../../types/art';
import type { PoseArrow } from '../../../types/pose';
import { createArc, createOpenCurve, transformContour } from '../contours';
import { ART_SIZE, createArrow } from '../shapes';
import { getAngle, getDistance, movePoint, toRadians } from '../vector';

function createShaft({ from, to, sweep }: PoseArrow): Contour {
  if (!sweep) return createOpenCurve([from, to]);
  const radius = getDistance(from, to) / 2 / Math.sin(toRadians(Math.abs(sweep) / 2));
  const startAngle = getAngle(from, to) - sweep / 2 - Math.sign(sweep) * 90;
  return createArc(movePoint(from, startAngle, -radius), radius, startAngle, startAngle + sweep);
}

export function buildPoseArrow(arrow: PoseArrow, opacity: number): ArtShape {
  const shape = createArrow(createShaft(arrow), arrow.isDoubleHeaded);
  const mirroredContours = arrow.isPaired
    ? shape.contours.map((contour) => transformContour(contour, ([x, y]) => [ART_SIZE - x, y]))
    : [];
  return { ...shape, contours: [...shape.contours, ...mirroredContours], opacity };
}
