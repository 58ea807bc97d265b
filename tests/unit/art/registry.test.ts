import moves from '../../../src/data/moves.json';
import type { ArtShape } from '../../../src/types/art';
import { getArtAnimation, getStillPaths } from '../../../src/utils/art/artCache';
import { getPathGeometry } from '../../../src/utils/art/paths';
import { ART_BY_ASSET } from '../../../src/utils/art/registry';

const ART_ENTRIES = Object.entries(ART_BY_ASSET);
const PROGRESS_SAMPLES = [0, 0.13, 0.25, 0.5, 0.62, 0.75, 1];
/** Larger coordinates overflow the 16-bit integers of a path track. */
const MAX_COORDINATE = 1600;
const MAX_ANIMATED_POINT_COUNT = 1100;

function getTopology(shapes: ArtShape[]) {
  return shapes.map(({ contours, opacity, ...paint }) => ({
    ...paint,
    hasOpacity: opacity !== undefined,
    contours: contours.map(({ points, isClosed }) => [points.length, isClosed]),
  }));
}

test('the registry has art for exactly the moves of the library', () => {
  expect(Object.keys(ART_BY_ASSET).sort()).toEqual(moves.map((move) => move.artAsset).sort());
});

test('no two moves share a still frame', () => {
  const stills = moves.map((move) => JSON.stringify(getStillPaths(move.artAsset)));
  expect(new Set(stills).size).toBe(moves.length);
});

test('movements loop and holds do not', () => {
  const loopingMoves = moves.filter((move) => getArtAnimation(move.artAsset)?.timeline.isLooping);
  expect(loopingMoves).toEqual(moves.filter((move) => move.type === 'movement'));
});

test('still geometry is computed once per asset', () => {
  expect(getStillPaths('chin-tuck')).toBe(getStillPaths('chin-tuck'));
});

describe.each(ART_ENTRIES)('%s', (artAsset, art) => {
  test('has the same topology in every frame', () => {
    const topologies = PROGRESS_SAMPLES.map((progress) => getTopology(art.buildFrame(progress)));
    expect(topologies).toEqual(PROGRESS_SAMPLES.map(() => topologies[0]));
  });

  test('has only finite coordinates that fit a path track', () => {
    const coordinates = PROGRESS_SAMPLES.flatMap((progress) => art.buildFrame(progress))
      .concat(art.buildBackground?.() ?? [])
      .flatMap((shape) => shape.contours)
      .flatMap((contour) => contour.points.flat());
    expect(coordinates.filter((value) => !(Math.abs(value) < MAX_COORDINATE))).toEqual([]);
  });

  test(`animates at most ${MAX_ANIMATED_POINT_COUNT} points`, () => {
    const pointCount = getArtAnimation(artAsset)
      ?.tracks.filter((track) => track.isAnimated)
      .flatMap((track) => track.contours)
      .reduce((sum, contour) => sum + contour.pointCount, 0);
    expect(pointCount).toBeLessThanOrEqual(MAX_ANIMATED_POINT_COUNT);
  });

  test('changes with progress', () => {
    expect(getArtAnimation(artAsset)?.tracks.some((track) => track.isAnimated)).toBe(true);
  });
});

test.each(
  ART_ENTRIES.filter(([, art]) => art.motion.kind === 'cycle').map(([artAsset]) => artAsset),
)('%s ends its cycle on the frame that starts it', (artAsset) => {
  const getFrame = (progress: number) =>
    getArtAnimation(artAsset)?.tracks.map((track) => getPathGeometry(track, progress));
  expect(getFrame(1)).toEqual(getFrame(0));
});
