import type { ArtShape, Point } from '../../../types/art';
import { createStretchBand } from '../shapes';

export interface FigureStyle<Area> {
  isBarefoot: boolean;
  hasClosedEyes: boolean;
  marks: readonly { area: Area; opacity: number }[];
}

export type MarkGeometry = readonly [width: number, ...centerLine: Point[]];

/** Returns those of `style.marks` that belong to one layer, whose areas `geometryByArea` lists. */
export function buildMarks<Area extends string>(
  style: FigureStyle<Area>,
  geometryByArea: Partial<Record<Area, MarkGeometry>>,
): ArtShape[] {
  return style.marks.flatMap(({ area, opacity }) => {
    const geometry: MarkGeometry | undefined = geometryByArea[area];
    if (!geometry) return [];
    const [width, ...centerLine] = geometry;
    return [createStretchBand(centerLine, width, opacity)];
  });
}
