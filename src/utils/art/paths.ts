import type { ArtColors } from '../../constants/artColors';
import type { ArtShape } from '../../types/art';
import { orientClockwise } from './contours';
import { ART_SIZE } from './shapes';

/** Path units per view box unit. Path data holds integers, which are cheap to format every frame. */
const PATH_SCALE = 20;
export const PATH_VIEW_BOX = `0 0 ${ART_SIZE * PATH_SCALE} ${ART_SIZE * PATH_SCALE}`;

export type Paint = Pick<ArtShape, 'fill' | 'stroke' | 'strokeWidth'>;

/** One SVG path with its geometry at every keyframe. Plain data, so that a worklet can capture it. */
export interface PathTrack {
  paint: Paint;
  contours: { pointCount: number; isClosed: boolean }[];
  /** x and y of every point, keyframe after keyframe. */
  coordinates: Int16Array;
  /** One value per keyframe. */
  opacities: number[];
  isAnimated: boolean;
}

export interface PathGeometry {
  d: string;
  opacity: number;
}

interface PaintProps {
  fill: string;
  stroke: string;
  strokeWidth: number;
  strokeLinecap: 'round';
  strokeLinejoin: 'round';
}

/** Shapes with both a fill and a stroke stay apart: merged, a hidden outline would show through. */
function canMergeShapes(first: ArtShape, second: ArtShape): boolean {
  return (
    !(first.fill && first.stroke) &&
    first.fill === second.fill &&
    first.stroke === second.stroke &&
    first.strokeWidth === second.strokeWidth &&
    first.opacity === undefined &&
    second.opacity === undefined
  );
}

function mergeAdjacentShapes(shapes: readonly ArtShape[]): ArtShape[] {
  const merged: ArtShape[] = [];
  for (const shape of shapes) {
    const previous = merged.at(-1);
    if (previous && canMergeShapes(previous, shape)) {
      const contours = [...previous.contours, ...shape.contours];
      merged[merged.length - 1] = {
        ...shape,
        contours: shape.fill ? contours.map(orientClockwise) : contours,
      };
    } else {
      merged.push(shape);
    }
  }
  return merged;
}

function createPathTrack(shape: ArtShape, keyframes: readonly ArtShape[]): PathTrack {
  const contours = shape.contours.map(({ points, isClosed }) => ({
    pointCount: points.length,
    isClosed,
  }));
  const stride = contours.reduce((sum, contour) => sum + contour.pointCount * 2, 0);
  const coordinates = new Int16Array(stride * keyframes.length);
  let offset = 0;
  for (const keyframe of keyframes) {
    for (const contour of keyframe.contours) {
      for (const point of contour.points) {
        coordinates[offset] = Math.round(point[0] * PATH_SCALE);
        coordinates[offset + 1] = Math.round(point[1] * PATH_SCALE);
        offset += 2;
      }
    }
  }
  const opacities = keyframes.map((keyframe) => keyframe.opacity ?? 1);
  return {
    paint: { fill: shape.fill, stroke: shape.stroke, strokeWidth: shape.strokeWidth },
    contours,
    coordinates,
    opacities,
    isAnimated:
      opacities.some((opacity) => opacity !== opacities[0]) ||
      coordinates.some((value, index) => value !== coordinates[index % stride]),
  };
}

/**
 * Converts `frames`, which share one topology and are evenly spaced in progress, to tracks. A shape
 * that is transparent in every frame has no track.
 */
export function createPathTracks(frames: readonly (readonly ArtShape[])[]): PathTrack[] {
  const mergedFrames = frames.map(mergeAdjacentShapes);
  const tracks = (mergedFrames[0] ?? []).map((shape, index) =>
    createPathTrack(
      shape,
      mergedFrames.map((frame) => frame[index] ?? shape),
    ),
  );
  return tracks.filter((track) => track.opacities.some((opacity) => opacity > 0));
}

/** Interpolates `track` between the two keyframes on either side of `progress`. */
export function getPathGeometry(track: PathTrack, progress: number): PathGeometry {
  'worklet';
  const { coordinates, opacities } = track;
  const stride = coordinates.length / opacities.length;
  const position = progress * (opacities.length - 1);
  const fromIndex = Math.floor(position);
  const toIndex = Math.ceil(position);
  const ratio = position - fromIndex;

  const tokens: (string | number)[] = [];
  let offset = 0;
  for (const contour of track.contours) {
    tokens.push('M');
    for (let index = 0; index < contour.pointCount * 2; index += 1) {
      if (index === 2) tokens.push('C');
      const from = coordinates[fromIndex * stride + offset] ?? 0;
      const to = coordinates[toIndex * stride + offset] ?? 0;
      tokens.push(Math.round(from + (to - from) * ratio));
      offset += 1;
    }
    if (contour.isClosed) tokens.push('Z');
  }
  const fromOpacity = opacities[fromIndex] ?? 1;
  const toOpacity = opacities[toIndex] ?? 1;
  return { d: tokens.join(' '), opacity: fromOpacity + (toOpacity - fromOpacity) * ratio };
}

/** Resolves the color roles of `paint` and converts its stroke width to path units. */
export function getPaintProps(paint: Paint, colors: ArtColors): PaintProps {
  return {
    fill: paint.fill ? colors[paint.fill] : 'none',
    stroke: paint.stroke ? colors[paint.stroke] : 'none',
    strokeWidth: (paint.strokeWidth ?? 0) * PATH_SCALE,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  };
}
