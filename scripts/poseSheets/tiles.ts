import { ART_COLORS_BY_SCHEME } from '../../src/constants/artColors';
import { COLORS_BY_SCHEME, type ColorScheme, type ColorToken } from '../../src/constants/colors';
import { getArtAnimation } from '../../src/utils/art/artCache';
import { getPaintProps, getPathGeometry, PATH_VIEW_BOX } from '../../src/utils/art/paths';

export interface Tile {
  artAsset: string;
  progress: number;
  scheme: ColorScheme;
  tint: ColorToken;
  x: number;
  y: number;
  size: number;
  isCircle: boolean;
}

const TILE_RADIUS = 12;

/** Returns the SVG markup of one frame, interpolated from the keyframes that the app animates. */
export function renderTile({
  artAsset,
  progress,
  scheme,
  tint,
  x,
  y,
  size,
  isCircle,
}: Tile): string {
  const paths = (getArtAnimation(artAsset)?.tracks ?? []).map((track) => {
    const { fill, stroke, strokeWidth } = getPaintProps(track.paint, ART_COLORS_BY_SCHEME[scheme]);
    const { d, opacity } = getPathGeometry(track, progress);
    return `<path d="${d}" fill="${fill}" stroke="${stroke}" stroke-width="${strokeWidth}"
      fill-opacity="${opacity}" stroke-opacity="${opacity}"/>`;
  });
  const bounds = `x="${x}" y="${y}" width="${size}" height="${size}"`;
  const clipId = `clip-${x}-${y}`;
  return `
    <clipPath id="${clipId}"><rect ${bounds} rx="${isCircle ? size / 2 : TILE_RADIUS}"/></clipPath>
    <g clip-path="url(#${clipId})" stroke-linecap="round" stroke-linejoin="round">
      <rect ${bounds} fill="${COLORS_BY_SCHEME[scheme][tint]}"/>
      <svg ${bounds} viewBox="${PATH_VIEW_BOX}">${paths.join('')}</svg>
    </g>`;
}

export function renderLabel(text: string, x: number, y: number, scheme: ColorScheme): string {
  const fill = COLORS_BY_SCHEME[scheme].onSurface;
  return `<text x="${x}" y="${y}" font-size="14" fill="${fill}">${text}</text>`;
}
