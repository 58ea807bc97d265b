import type { ArtShape, Contour, Point } from '../../types/art';
import { createOpenCurve } from './contours';
import { STROKE_WIDTH } from './shapes';
import { createTransform, getAngle, movePoint } from './vector';

export type MarkGeometry = readonly [width: number, ...centerLine: Point[]];

const MARK_OPACITY = 0.88;
/** Width of a band at its ends, as a fraction of its width in the middle. */
const END_WIDTH_RATIO = 0.8;

/** Two quarter circles of radius 1 that meet at the origin, without their outer points. */
// prettier-ignore
const ROUND_END: readonly Point[] = [[-0.45, -1], [0, -0.55], [0, 0], [0, 0.55], [-0.45, 1]];

/** Returns the Bézier points of one edge of a band, then of its semicircular end. */
function traceBandEdge(centerLine: readonly Point[], width: number): Point[] {
  const endRadius = (width * END_WIDTH_RATIO) / 2;
  const anchors = centerLine.map((point, index) => {
    const [previous, next] = [centerLine[index - 1], centerLine[index + 1]];
    const angle = getAngle(previous ?? point, next ?? point);
    if (previous && next) return movePoint(point, angle - 90, width / 2);
    return createTransform(point, angle, endRadius)([next ? 1 : -1, -1]);
  });
  const [beforeTip = [0, 0] as const, tip = beforeTip] = centerLine.slice(-2);
  const end = createTransform(tip, getAngle(beforeTip, tip), endRadius);
  return [...createOpenCurve(anchors).points, ...ROUND_END.map(end)];
}

/** Returns `contours` in the paint of a stretched area: orange with a translucent halo. */
export function createMark(contours: readonly Contour[], opacity = MARK_OPACITY): ArtShape {
  return {
    contours,
    fill: 'stretch',
    stroke: 'stretchHalo',
    strokeWidth: STROKE_WIDTH.halo,
    opacity,
  };
}

/** Returns the mark of a muscle. Its ends are round, as a pointed mark on skin looks like a cut. */
export function createBandMark([width, ...centerLine]: MarkGeometry, opacity = 1): ArtShape {
  const points = [
    ...traceBandEdge(centerLine, width),
    ...traceBandEdge([...centerLine].reverse(), width),
  ];
  const contour: Contour = { points: [...points, ...points.slice(0, 1)], isClosed: true };
  return createMark([contour], opacity * MARK_OPACITY);
}
