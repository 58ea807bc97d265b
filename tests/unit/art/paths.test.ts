import { createEllipse, createOpenCurve } from '../../../src/utils/art/contours';
import { createPathTracks, getPathGeometry } from '../../../src/utils/art/paths';
import { createFill, createLines, createOutlinedShape } from '../../../src/utils/art/shapes';

const CIRCLE = createEllipse([50, 50], 10);

function createLineFrame(y: number) {
  return [
    createLines([
      createOpenCurve([
        [0, y],
        [10, y],
      ]),
    ]),
  ];
}

test('geometry between two keyframes is interpolated', () => {
  const tracks = createPathTracks([createLineFrame(0), createLineFrame(10)]);
  expect(tracks.map((track) => getPathGeometry(track, 0.25).d)).toEqual([
    'M 0 50 C 70 50 130 50 200 50',
  ]);
});

test('a shape that is equal in every keyframe is not animated', () => {
  const tracks = createPathTracks([createLineFrame(5), createLineFrame(5)]);
  expect(tracks.map((track) => track.isAnimated)).toEqual([false]);
});

test('adjacent fills of one color become one path', () => {
  const fill = createFill([CIRCLE], 'skin');
  expect(createPathTracks([[fill, fill]])).toHaveLength(1);
});

test('adjacent outlined shapes stay separate paths', () => {
  const shape = createOutlinedShape([CIRCLE], 'skin');
  expect(createPathTracks([[shape, shape]])).toHaveLength(2);
});

test('a shape that is transparent in every keyframe has no path', () => {
  const shape = { ...createFill([CIRCLE], 'skin'), opacity: 0 };
  expect(createPathTracks([[shape], [shape]])).toEqual([]);
});
