/**
 * Writes the app icons to assets/images/. The mark is the pose art's character in a side stretch.
 *
 * Usage: tsx scripts/generateIcons.ts
 */
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { Resvg } from '@resvg/resvg-js';
import { ART_COLORS_BY_SCHEME } from '../src/constants/artColors';
import { COLORS_BY_SCHEME } from '../src/constants/colors';
import { FRONT_PORTRAIT } from '../src/data/poses/eyes';
import type { Contour } from '../src/types/art';
import { transformAnchors } from '../src/utils/art/anchors';
import {
  createArc,
  createCapsule,
  createEllipse,
  createOpenCurve,
  createParabola,
  transformContour,
} from '../src/utils/art/contours';
import { createCurvePair, createSymmetricCurve } from '../src/utils/art/face/symmetry';
import { createTransform, movePoint } from '../src/utils/art/vector';

const OUTPUT_DIRECTORY = path.join(__dirname, '..', 'assets', 'images');
const COLORS = COLORS_BY_SCHEME.light;
const ART_COLORS = ART_COLORS_BY_SCHEME.light;

// Lengths are in the portrait's units, with the origin at the center of the icon.
const BADGE_RADIUS = 35;
const OUTLINE_WIDTH = 0.8;
const HEAD_TRANSFORM = createTransform([-3.5, 4.5], -24);
/** The wrist is the origin, and the fingers point along +x. */
const HAND_TRANSFORM = createTransform([7.6, -22], 203);
/** Android keeps a circle of 66 in 108 of an adaptive icon, and of 2 in 3 of a splash icon. */
const SAFE_ZONE_RATIO = 0.6;

// prettier-ignore
const NECK = createOpenCurve([
  [-4, 14], [-2.6, 20], [-5, 24, 0], [5, 31, 0], [11, 20, 0], [6.6, 17.4], [3, 11],
]);
// prettier-ignore
const RAISED_ARM = createOpenCurve([
  [24.2, 13], [25.2, 2], [23.6, -8.6], [16.6, -18.4],
  ...transformAnchors([[0, 2.6], [4, 3.5], [8, 4, 0], [8.6, -3.7, 0], [4, -3.8], [0, -2.6]], HAND_TRANSFORM),
  [11.2, -14.6], [15.4, -6.4], [16, 2], [14.4, 12],
]);
/** Little finger to index finger, then the thumb. */
const DIGITS = [
  createCapsule([7, 2.9], [12.8, 4.6], 1.05, 0.9),
  createCapsule([8, 1.1], [15.2, 1.9], 1.1, 0.95),
  createCapsule([8, -0.8], [16.2, -1.1], 1.1, 0.95),
  createCapsule([7.6, -2.6], [14.8, -4], 1.15, 0.95),
  createCapsule([2.8, -1.9], [7.6, -6.8], 1.8, 1.05),
].map((contour) => transformContour(contour, HAND_TRANSFORM));
// prettier-ignore
const SHIRT = createOpenCurve([
  [-20, 44], [-17.6, 33], [-12.6, 27.6], [-4.4, 23.4, 0], [0, 26], [5, 26.2], [8.8, 23.6],
  [10, 19.4, 0], [12.6, 16.4], [13.8, 8.6, 0], [25.8, 9.8, 0], [24.2, 22], [22, 32], [21, 44],
]);

function renderPath(
  contours: readonly Contour[],
  fill: string,
  stroke = 'none',
  strokeWidth = 0,
): string {
  const commands = contours.map(
    ({ points: [start, ...points], isClosed }) =>
      `M${start} C${points.join(' ')}${isClosed ? 'Z' : ''}`,
  );
  return `<path d="${commands.join('')}" fill="${fill}" stroke="${stroke}" stroke-width="${strokeWidth}"/>`;
}

type FigureColors = Record<'outline' | 'skin' | 'blush' | 'lips' | 'hair' | 'shirt', string>;

function renderFigure(colors: FigureColors, outlineWidth: number): string {
  const tiltContours = (contours: Contour[]): Contour[] =>
    contours.map((contour) => transformContour(contour, HEAD_TRANSFORM));
  const renderPart = (contours: Contour[], fill: string): string =>
    renderPath(contours, fill, colors.outline, outlineWidth);
  // prettier-ignore
  const eyes = createCurvePair([[2.5, 2], [4.7, 3.3], [6.9, 2]], createParabola);
  // prettier-ignore
  const mouth = createParabola([[-2.7, 8.8], [0, 10.1], [2.7, 8.8]]);
  const cheeks = [-6.4, 6.4].map((x) => createEllipse([x, 6.9], 2.1, 1.5));
  return [
    // A wide stroke under plain fills gives the arm and its digits one outline.
    renderPath([RAISED_ARM, ...DIGITS], 'none', colors.outline, outlineWidth * 1.7),
    ...[RAISED_ARM, ...DIGITS].map((contour) => renderPath([contour], colors.skin)),
    renderPart([NECK], colors.skin),
    renderPart([SHIRT], colors.shirt),
    renderPart(tiltContours([createEllipse([0, -19], 6.6, 6)]), colors.hair),
    renderPart(tiltContours([createEllipse([0, -3.6], 12.8, 12.6)]), colors.hair),
    renderPart(tiltContours(createCurvePair(FRONT_PORTRAIT.ear)), colors.skin),
    renderPart(tiltContours([createSymmetricCurve(FRONT_PORTRAIT.face)]), colors.skin),
    renderPath(tiltContours(cheeks), colors.blush),
    renderPath(tiltContours(eyes), 'none', colors.outline, outlineWidth + 0.3),
    renderPath(tiltContours([mouth]), 'none', colors.lips, outlineWidth + 0.3),
  ].join('');
}

/** Returns the arrow that continues the sweep of the raised arm. */
function renderArrow(color: string): string {
  const shaft = createArc([1.4, 1], 29, -129, -196);
  const tip = movePoint([1.4, 1], -197, 29);
  const head = createOpenCurve([movePoint(tip, -146, 5.4), [...tip, 0], movePoint(tip, -56, 5.4)]);
  return renderPath([shaft, head], 'none', color, 2.4);
}

function renderColorMark(): string {
  return [
    renderPath([createEllipse([0, 0], BADGE_RADIUS)], COLORS.tintAmber),
    renderArrow(ART_COLORS.arrow),
    renderFigure(ART_COLORS, OUTLINE_WIDTH),
  ].join('');
}

/** Returns the mark in white, with its lines cut out. */
function renderMonochromeMark(): string {
  const maskColors = {
    outline: 'black',
    lips: 'black',
    skin: 'white',
    blush: 'white',
    hair: 'white',
    shirt: 'white',
  };
  return `<mask id="mark">${renderArrow('white')}${renderFigure(maskColors, 1.5)}</mask>
    <circle r="${BADGE_RADIUS}" fill="white" mask="url(#mark)"/>`;
}

/**
 * Writes `markup` as a square PNG of `pixelSize` that shows `viewRadius` units around the origin.
 */
function writeIcon(
  name: string,
  pixelSize: number,
  viewRadius: number,
  markup: string,
  background?: string,
): void {
  const viewBox = [-viewRadius, -viewRadius, viewRadius * 2, viewRadius * 2].join(' ');
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixelSize}" height="${pixelSize}"
    viewBox="${viewBox}" stroke-linecap="round" stroke-linejoin="round">${markup}</svg>`;
  const image = new Resvg(svg, { background, font: { loadSystemFonts: false } }).render();
  const outputFile = path.join(OUTPUT_DIRECTORY, `${name}.png`);
  writeFileSync(outputFile, image.asPng());
  console.log(path.relative(process.cwd(), outputFile));
}

const badge = `<clipPath id="badge"><circle r="${BADGE_RADIUS}"/></clipPath>
  <g clip-path="url(#badge)">${renderColorMark()}</g>`;
const badgeBorder = renderPath([createEllipse([0, 0], BADGE_RADIUS + 3)], COLORS.primary);
const safeViewRadius = BADGE_RADIUS / SAFE_ZONE_RATIO;

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
writeIcon('icon', 1024, 39, renderColorMark(), COLORS.primary);
writeIcon('adaptive-icon', 1024, safeViewRadius, badge);
writeIcon('monochrome-icon', 512, safeViewRadius, renderMonochromeMark());
writeIcon('notification-icon', 96, BADGE_RADIUS + 1, renderMonochromeMark());
writeIcon('splash-icon', 640, safeViewRadius, badgeBorder + badge);
