import type { ArtShape, Contour, Point } from '../../../types/art';
import type { PropKind } from '../../../types/pose';
import { createCapsule, transformContour } from '../contours';
import { createFill, transformShapes } from '../shapes';
import { createTransform, SIDE_SIGNS } from '../vector';

/** A distance that lies outside the view box of every camera. */
const BLEED = 260;
/** The floor starts slightly above y = 0, so that feet stand on it and not on its edge. */
const HORIZON_Y = -4;

function createRectangle(
  left: number,
  top: number,
  right: number,
  bottom: number,
  radius = 0,
): Contour {
  const inset = radius * 0.45;
  // prettier-ignore
  const points: Point[] = [
    [left, top + radius], [left, top + inset], [left + inset, top], [left + radius, top],
    [left + radius, top], [right - radius, top],
    [right - radius, top], [right - inset, top], [right, top + inset], [right, top + radius],
    [right, top + radius], [right, bottom - radius],
    [right, bottom - radius], [right, bottom - inset], [right - inset, bottom], [right - radius, bottom],
    [right - radius, bottom], [left + radius, bottom],
    [left + radius, bottom], [left + inset, bottom], [left, bottom - inset], [left, bottom - radius],
  ];
  return { points, isClosed: true };
}

function buildStool(): ArtShape[] {
  const frame = [
    createCapsule([-14, -38], [-20, -1.4], 2.3, 1.5),
    createCapsule([21, -38], [25, -1.4], 2.3, 1.5),
    createCapsule([-17, -19], [23, -19], 1.1),
  ];
  const seat = createCapsule([-16, -38.6], [25, -40], 3.4);
  return [createFill(frame, 'propShade'), createFill([seat], 'prop')];
}

function buildChairSide(): ArtShape[] {
  return [
    createFill([createCapsule([-15, -38], [-19, -80], 2.2, 1.6)], 'propShade'),
    ...buildStool(),
    createFill([createCapsule([-17.4, -67], [-20, -87], 3)], 'prop'),
  ];
}

function buildChairFront(): ArtShape[] {
  const frame = SIDE_SIGNS.flatMap((side) => [
    createCapsule([side * 22, -42], [side * 26, 2], 2.3, 1.5),
    createCapsule([side * 20, -50], [side * 20, -84], 1.8),
  ]);
  const panels = [createRectangle(-27, -54, 27, -39, 5), createRectangle(-25, -94, 25, -73, 6)];
  return [
    createFill([...frame, createCapsule([-24, -18], [24, -18], 1.1)], 'propShade'),
    createFill(panels, 'prop'),
  ];
}

/** The desk's near edge is at x = 0 and its top at y = -84. */
function buildDesk(): ArtShape[] {
  const frame = [
    createCapsule([20, -80], [18, -1.6], 2.8, 1.8),
    createRectangle(20, -80, BLEED, -71),
  ];
  return [
    createFill(frame, 'propShade'),
    createFill([createRectangle(0, -84, BLEED, -78, 2.5)], 'prop'),
  ];
}

function buildBrickWall(): ArtShape[] {
  const [width, height, gap] = [44, 20, 2.4];
  const bricks = Array.from({ length: 60 }, (_, index) => {
    const row = Math.floor(index / 5);
    const left = ((index % 5) - 2.5 + (row % 2) / 2) * width - width / 4;
    const bottom = -row * height - gap;
    return createRectangle(left, bottom - height + gap, left + width - gap, bottom, 2);
  });
  return [createFill(bricks, 'ground')];
}

/** The wall's face is at x = 0. */
function buildWallSide(): ArtShape[] {
  return [
    createFill([createRectangle(0, -BLEED, BLEED, HORIZON_Y)], 'ground'),
    createFill([createRectangle(0, -BLEED, 7, 1)], 'prop'),
  ];
}

/** Returns a mat seen from slightly above: its far edge is shorter, and its near edge has depth. */
function buildMat(halfWidth: number): ArtShape[] {
  const createLayer = (bottom: number): Contour =>
    transformContour(createRectangle(-halfWidth, -19, halfWidth, bottom, 7), ([x, y]) => [
      x * (1 + y / 260),
      y,
    ]);
  return [createFill([createLayer(19)], 'matShade'), createFill([createLayer(16)], 'mat')];
}

const PROP_BUILDERS: Record<PropKind, () => ArtShape[]> = {
  floor: () => [createFill([createRectangle(-BLEED, HORIZON_Y, BLEED, BLEED)], 'ground')],
  chairSide: buildChairSide,
  chairFront: buildChairFront,
  stool: buildStool,
  desk: buildDesk,
  wallSide: buildWallSide,
  wallBehind: buildBrickWall,
  matSide: () => buildMat(76),
  matFront: () => buildMat(63),
  matAbove: () => [createFill([createRectangle(-56, -BLEED, 56, BLEED)], 'mat')],
};

/** Returns the shapes of a prop in scene units, moved right by `x`. */
export function buildProp(kind: PropKind, x = 0): ArtShape[] {
  return transformShapes(PROP_BUILDERS[kind](), createTransform([x, 0]));
}
