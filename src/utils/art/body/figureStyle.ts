import type { ArtShape } from '../../../types/art';
import { createBandMark, type MarkGeometry } from '../marks';

export interface FigureStyle<Area> {
  isBarefoot: boolean;
  hasClosedEyes: boolean;
  marks: readonly { area: Area; opacity: number }[];
}

/** Returns those of `style.marks` that belong to one layer, whose areas `geometryByArea` lists. */
export function buildMarks<Area extends string>(
  style: FigureStyle<Area>,
  geometryByArea: Partial<Record<Area, MarkGeometry>>,
): ArtShape[] {
  return style.marks.flatMap(({ area, opacity }) => {
    const geometry: MarkGeometry | undefined = geometryByArea[area];
    return geometry ? [createBandMark(geometry, opacity)] : [];
  });
}
