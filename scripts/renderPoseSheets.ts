/**
 * Writes contact sheets of the pose art to screenshots/poses/.
 *
 * Usage: tsx scripts/renderPoseSheets.ts [artAsset...]
 */
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { Resvg } from '@resvg/resvg-js';
import { COLORS_BY_SCHEME, type ColorScheme } from '../src/constants/colors';
import { MOVES } from '../src/data/catalog';
import { ART_BY_ASSET } from '../src/utils/art/registry';
import { TINT_BY_POSITION } from '../src/utils/routineArt';
import { renderLabel, renderTile, type Tile } from './poseSheets/tiles';

const OUTPUT_DIRECTORY = path.join(__dirname, '..', 'screenshots', 'poses');
const FONT_FILE = require.resolve('@expo-google-fonts/figtree/600SemiBold/Figtree_600SemiBold.ttf');
const SCHEMES: ColorScheme[] = ['light', 'dark'];
const POSES_PER_SHEET = 6;
const GAP = 12;
const LABEL_HEIGHT = 24;
const FRAME_SIZE = 240;
const THUMBNAIL_SIZE = 52;

interface Sheet {
  width: number;
  height: number;
  scheme: ColorScheme;
  elements: string[];
}

function getStillTile(artAsset: string): Pick<Tile, 'artAsset' | 'progress' | 'tint'> {
  const art = ART_BY_ASSET[artAsset];
  if (!art) throw new Error(`No art is registered for artAsset "${artAsset}".`);
  const position = MOVES.find((move) => move.artAsset === artAsset)?.position ?? 'seated';
  return { artAsset, progress: art.stillProgress, tint: TINT_BY_POSITION[position] };
}

/** Lays out the still frames of `artAssets` in a grid. */
function createStillSheet(
  artAssets: string[],
  scheme: ColorScheme,
  columnCount: number,
  size: number,
): Sheet {
  const elements = artAssets.flatMap((artAsset, index) => {
    const x = GAP + (index % columnCount) * (size + GAP);
    const y = LABEL_HEIGHT + Math.floor(index / columnCount) * (size + LABEL_HEIGHT);
    return [
      renderLabel(artAsset, x, y - 6, scheme),
      renderTile({ ...getStillTile(artAsset), scheme, x, y, size, isCircle: false }),
    ];
  });
  const height = Math.ceil(artAssets.length / columnCount) * (size + LABEL_HEIGHT) + GAP;
  return { width: GAP + columnCount * (size + GAP), height, scheme, elements };
}

/** Lays out a row per asset: start, middle and end in the Player's circle, then the thumbnails. */
function createFrameSheet(artAssets: string[]): Sheet {
  const thumbnailX = GAP + SCHEMES.length * 3 * (FRAME_SIZE + GAP);
  const elements = artAssets.flatMap((artAsset, rowIndex) => {
    const y = LABEL_HEIGHT + rowIndex * (FRAME_SIZE + LABEL_HEIGHT);
    // The end of a cycle equals its start, so a cycle is sampled in thirds.
    const samples =
      ART_BY_ASSET[artAsset]?.motion.kind === 'cycle' ? [0, 1 / 3, 2 / 3] : [0, 0.5, 1];
    const tiles = SCHEMES.flatMap((scheme, schemeIndex): Tile[] => {
      const still = { ...getStillTile(artAsset), scheme };
      const frames = samples.map((progress, index) => {
        const x = GAP + (schemeIndex * samples.length + index) * (FRAME_SIZE + GAP);
        return { ...still, progress, x, y, size: FRAME_SIZE, isCircle: true };
      });
      const thumbnailY = y + schemeIndex * (THUMBNAIL_SIZE + GAP);
      return [
        ...frames,
        { ...still, x: thumbnailX, y: thumbnailY, size: THUMBNAIL_SIZE, isCircle: false },
      ];
    });
    return [renderLabel(artAsset, GAP, y - 6, 'light'), ...tiles.map(renderTile)];
  });
  const height = artAssets.length * (FRAME_SIZE + LABEL_HEIGHT) + GAP;
  return { width: thumbnailX + THUMBNAIL_SIZE + GAP, height, scheme: 'light', elements };
}

function writeSheet(name: string, { width, height, scheme, elements }: Sheet): void {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${elements.join('')}</svg>`;
  const image = new Resvg(svg, {
    background: COLORS_BY_SCHEME[scheme].surface,
    font: { fontFiles: [FONT_FILE], loadSystemFonts: false },
  }).render();
  const outputFile = path.join(OUTPUT_DIRECTORY, `${name}.png`);
  writeFileSync(outputFile, image.asPng());
  console.log(path.relative(process.cwd(), outputFile));
}

const requestedAssets = process.argv.slice(2);
const artAssets = requestedAssets.length > 0 ? requestedAssets : Object.keys(ART_BY_ASSET);

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (let index = 0; index < artAssets.length; index += POSES_PER_SHEET) {
  const sheetAssets = artAssets.slice(index, index + POSES_PER_SHEET);
  writeSheet(`${sheetAssets[0]}-frames`, createFrameSheet(sheetAssets));
  for (const scheme of SCHEMES) {
    writeSheet(
      `${sheetAssets[0]}-${scheme}`,
      createStillSheet(sheetAssets, scheme, 3, 2 * FRAME_SIZE),
    );
  }
}
if (requestedAssets.length === 0) {
  for (const scheme of SCHEMES) {
    writeSheet(`all-${scheme}`, createStillSheet(artAssets, scheme, 8, 170));
  }
}
