import type { ArtColor } from '../../../src/constants/artColors';
import { FLOOR_POSES } from '../../../src/data/poses/floor';
import { STANDING_POSES } from '../../../src/data/poses/standing';
import type { ArtShape, Point } from '../../../src/types/art';
import { BODY_ART } from '../../../src/utils/art/body/bodyArt';
import { ART_SIZE } from '../../../src/utils/art/shapes';
import { getDistance, interpolatePoint } from '../../../src/utils/art/vector';

const PROGRESS_SAMPLES = [0, 0.25, 0.5, 0.75, 1];
/** Half of the arrow's stroke, half of the outline and a visible gap. */
const MIN_ARROW_DISTANCE = 5;
const CLIP_MARGIN = 4;
const MAX_RADIUS = ART_SIZE / 2 - CLIP_MARGIN;

/** Returns the largest distance from the center of any on-curve point painted in one of `colors`. */
function getOuterRadius(artAsset: string, colors: ArtColor[]): number {
  const radii = PROGRESS_SAMPLES.flatMap(
    (progress) => BODY_ART[artAsset]?.buildFrame(progress) ?? [],
  )
    .filter((shape) => colors.some((color) => color === (shape.fill ?? shape.stroke)))
    .flatMap((shape) => shape.contours)
    .flatMap((contour) => contour.points.filter((_, index) => index % 3 === 0))
    .map((point) => getDistance(point, [ART_SIZE / 2, ART_SIZE / 2]));
  return Math.max(...radii);
}

function getBezierPoint(controlPoints: readonly Point[], ratio: number): Point {
  const [first = [0, 0], ...rest] = controlPoints;
  if (rest.length === 0) return first;
  return getBezierPoint(
    rest.map((point, index) => interpolatePoint(controlPoints[index] ?? point, point, ratio)),
    ratio,
  );
}

function sampleOutlines(shapes: ArtShape[]): Point[] {
  const segments = shapes
    .flatMap((shape) => shape.contours)
    .flatMap(({ points }) =>
      Array.from({ length: (points.length - 1) / 3 }, (_, index) =>
        points.slice(index * 3, index * 3 + 4),
      ),
    );
  return segments.flatMap((segment) =>
    [0, 0.25, 0.5, 0.75, 1].map((ratio) => getBezierPoint(segment, ratio)),
  );
}

/** Returns the smallest distance from a visible arrow to an outline of the figure in `frame`. */
function getArrowDistance(frame: ArtShape[]): number {
  const arrowPoints = sampleOutlines(
    frame.filter((shape) => shape.stroke === 'arrow' && shape.opacity !== 0),
  );
  const figurePoints = sampleOutlines(frame.filter((shape) => shape.stroke === 'outline'));
  return Math.min(
    ...arrowPoints.map((arrowPoint) =>
      Math.min(...figurePoints.map((point) => getDistance(arrowPoint, point))),
    ),
  );
}

test.each(Object.entries(BODY_ART))('%s keeps its arrow clear of the figure', (_, art) => {
  const distances = PROGRESS_SAMPLES.map((progress) => getArrowDistance(art.buildFrame(progress)));
  expect(Math.min(...distances)).toBeGreaterThan(MIN_ARROW_DISTANCE);
});

test.each(Object.keys(BODY_ART))("%s keeps its arrow inside the Player's circle", (artAsset) => {
  expect(getOuterRadius(artAsset, ['arrow'])).toBeLessThan(MAX_RADIUS);
});

// The ankle move is cropped to the lower legs.
test.each(Object.keys(BODY_ART).filter((artAsset) => artAsset !== 'ankle-point-and-flex'))(
  "%s keeps the head inside the Player's circle",
  (artAsset) => {
    expect(getOuterRadius(artAsset, ['hair'])).toBeLessThan(MAX_RADIUS);
  },
);

test.each(Object.keys({ ...STANDING_POSES, ...FLOOR_POSES }))(
  "%s keeps every limb inside the Player's circle",
  (artAsset) => {
    const limbColors: ArtColor[] = ['skin', 'skinShade', 'trousers', 'shoe', 'shoeShade'];
    expect(getOuterRadius(artAsset, limbColors)).toBeLessThan(MAX_RADIUS);
  },
);
