import type { ArtColor } from '../../../src/constants/artColors';
import { FLOOR_POSES } from '../../../src/data/poses/floor';
import { STANDING_POSES } from '../../../src/data/poses/standing';
import { BODY_ART } from '../../../src/utils/art/body/bodyArt';
import { ART_SIZE } from '../../../src/utils/art/shapes';
import { getDistance } from '../../../src/utils/art/vector';

const CLIP_MARGIN = 4;
const MAX_RADIUS = ART_SIZE / 2 - CLIP_MARGIN;

/** Returns the largest distance from the center of any on-curve point painted in one of `colors`. */
function getOuterRadius(artAsset: string, colors: ArtColor[]): number {
  const radii = [0, 0.25, 0.5, 0.75, 1]
    .flatMap((progress) => BODY_ART[artAsset]?.buildFrame(progress) ?? [])
    .filter((shape) => colors.some((color) => color === (shape.fill ?? shape.stroke)))
    .flatMap((shape) => shape.contours)
    .flatMap((contour) => contour.points.filter((_, index) => index % 3 === 0))
    .map((point) => getDistance(point, [ART_SIZE / 2, ART_SIZE / 2]));
  return Math.max(...radii);
}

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
