import type { Anchor, Contour, Point } from '../../types/art';
import {
  clampNumber,
  getAngle,
  getDistance,
  interpolatePoint,
  movePoint,
  toRadians,
  type Transform,
} from './vector';

/** Length of a Bézier handle as a fraction of its segment's chord. */
const HANDLE_RATIO = 0.35;

/** Returns the bisector of the chords that meet at `anchor`, with its smoothness as the length. */
function getTangent(previous: Anchor, anchor: Anchor, next: Anchor): Point {
  const before = getDistance(previous, anchor) || 1;
  const after = getDistance(anchor, next) || 1;
  const x = (anchor[0] - previous[0]) / before + (next[0] - anchor[0]) / after;
  const y = (anchor[1] - previous[1]) / before + (next[1] - anchor[1]) / after;
  const scale = (anchor[2] ?? 1) / (Math.hypot(x, y) || 1);
  return [x * scale, y * scale];
}

function createSpline(anchors: readonly Anchor[], isClosed: boolean): Contour {
  const count = anchors.length;
  const getAnchor = (index: number): Anchor =>
    anchors[isClosed ? (index + count) % count : clampNumber(index, 0, count - 1)] ?? [0, 0];

  let from = getAnchor(0);
  let fromTangent = getTangent(getAnchor(-1), from, getAnchor(1));
  const points: Point[] = [[from[0], from[1]]];
  for (let index = 1; index < (isClosed ? count + 1 : count); index += 1) {
    const to = getAnchor(index);
    const toTangent = getTangent(from, to, getAnchor(index + 1));
    const handle = getDistance(from, to) * HANDLE_RATIO;
    points.push(
      [from[0] + fromTangent[0] * handle, from[1] + fromTangent[1] * handle],
      [to[0] - toTangent[0] * handle, to[1] - toTangent[1] * handle],
      [to[0], to[1]],
    );
    from = to;
    fromTangent = toTangent;
  }
  return { points, isClosed };
}

/** Returns a smooth closed contour through `anchors`. */
export function createClosedCurve(anchors: readonly Anchor[]): Contour {
  return createSpline(anchors, true);
}

/** Returns a smooth open contour through `anchors`. Two anchors make a straight line. */
export function createOpenCurve(anchors: readonly Anchor[]): Contour {
  return createSpline(anchors, false);
}

/** Returns the open parabola through three `points`, which curves evenly up to both ends. */
export function createParabola(points: readonly Anchor[]): Contour {
  const [start = [0, 0] as const, middle = start, end = middle] = points;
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

/** Returns the points of a circular arc from `startAngle` to `endAngle`, as `segmentCount` Béziers. */
function createArcPoints(
  center: Point,
  radius: number,
  startAngle: number,
  endAngle: number,
  segmentCount: number,
): Point[] {
  const step = (endAngle - startAngle) / segmentCount;
  const handle = (4 / 3) * Math.tan(toRadians(step) / 4) * radius;
  const points = [movePoint(center, startAngle, radius)];
  for (let index = 0; index < segmentCount; index += 1) {
    const angle = startAngle + step * index;
    const end = movePoint(center, angle + step, radius);
    points.push(
      movePoint(movePoint(center, angle, radius), angle + 90, handle),
      movePoint(end, angle + step - 90, handle),
      end,
    );
  }
  return points;
}

/** Returns an open circular arc. It runs clockwise when `endAngle` exceeds `startAngle`. */
export function createArc(
  center: Point,
  radius: number,
  startAngle: number,
  endAngle: number,
): Contour {
  return { points: createArcPoints(center, radius, startAngle, endAngle, 4), isClosed: false };
}

export function createEllipse(center: Point, radiusX: number, radiusY = radiusX): Contour {
  const points = createArcPoints([0, 0], 1, 0, 360, 4).map((point): Point => [
    center[0] + point[0] * radiusX,
    center[1] + point[1] * radiusY,
  ]);
  return { points, isClosed: true };
}

/** Returns the hull of two circles. */
export function createCapsule(
  start: Point,
  end: Point,
  startRadius: number,
  endRadius = startRadius,
): Contour {
  const angle = getAngle(start, end);
  const taper = clampNumber((startRadius - endRadius) / (getDistance(start, end) || 1), -1, 1);
  const spread = (Math.acos(taper) * 180) / Math.PI;
  const points = [
    ...createArcPoints(start, startRadius, angle + spread, angle + 360 - spread, 2),
    movePoint(start, angle - spread, startRadius),
    movePoint(end, angle - spread, endRadius),
    ...createArcPoints(end, endRadius, angle - spread, angle + spread, 2),
  ];
  return { points, isClosed: true };
}

export function transformContour(contour: Contour, transform: Transform): Contour {
  return { points: contour.points.map(transform), isClosed: contour.isClosed };
}

/** Returns `contour` wound clockwise. Overlapping contours of opposite winding would leave a hole. */
export function orientClockwise(contour: Contour): Contour {
  const { points } = contour;
  const signedArea = points.reduce((sum, point, index) => {
    const next = points[(index + 1) % points.length] ?? point;
    return sum + point[0] * next[1] - next[0] * point[1];
  }, 0);
  return signedArea >= 0 ? contour : { ...contour, points: [...points].reverse() };
}
