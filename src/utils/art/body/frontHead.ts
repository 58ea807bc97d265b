import type { Anchor, ArtShape, Contour, Point } from '../../../types/art';
import { createCorner } from '../anchors';
import { createClosedCurve, createEllipse, createParabola } from '../contours';
import { createFill, createLines, createOutlinedShape } from '../shapes';
import { createTransform, interpolateNumber, SIDE_SIGNS } from '../vector';

/**
 * A point on the screen-right half of the face. `leadingX` is its x when the head turns toward
 * screen-right, `trailingX` when it turns the other way, and `nodY` is its y with the chin lowered.
 */
type Landmark = readonly [x: number, y: number, leadingX: number, trailingX: number, nodY: number];

// prettier-ignore
const LANDMARKS = {
  bun: [0, -18.2, -6, 6, -15],
  skull: [0, -3.6, 0.2, -0.2, -1],
  parting: [0, -10.4, 6, -6, -2.4],
  chin: [0, 14.8, 5.2, -5.2, 18.3],
  ear: [11, 3.6, 7, 7.4, 4.6],
  eye: [4.6, 1.8, 9, -1.8, 8.4],
  cheek: [6.4, 6.4, 9.2, 0.4, 11.6],
  noseTip: [0, 6.7, 8.4, -8.4, 12.9],
  nostril: [1.1, 6.1, 7.4, -6.6, 12.3],
  lip: [0, 10.7, 6.2, -6.2, 15.7],
  mouthCorner: [2.5, 9.7, 7.9, -3.6, 14.9],
} satisfies Record<string, Landmark>;

// prettier-ignore
const CURVES = {
  face: [
    [4.4, -5.8, 9.6, -1, 1.2], [9.8, -1.6, 11.5, 5, 3.2], [10.4, 4, 11.9, 6.6, 7.6],
    [8.5, 10, 10.8, 4.6, 13], [4.1, 13.8, 8.2, -1, 17.2],
  ],
  closedEye: [[2.8, 1.7, 7.9, -3.5, 8.2], [4.7, 2.8, 9, -1.8, 9.2], [6.6, 1.7, 10.1, 0, 7.9]],
  eyelash: [[4.3, 1, 8.8, -2.1, 7.6], [5.4, 1.2, 9.4, -1, 7.8], [6.4, 1.2, 10.1, 0, 7.8]],
  brow: [[2.8, -1.6, 8, -3.6, 5.5], [4.7, -2.1, 9, -1.8, 5], [6.5, -1.4, 10, 0, 5.4]],
  strand: [[2.6, -12.6, 6.4, -2.4, -8], [5.8, -9, 9, 2.4, -3.6], [9.8, -6.2, 10.8, 8.4, -1.2]],
} satisfies Record<string, Landmark[]>;

// prettier-ignore
const BUN_STRAND: readonly Point[] = [[-4, -0.4], [-2.4, -3], [0.8, -3.8]];

/** Returns the head seen from the front, centered on the origin. See FrontFigure for the ranges. */
export function buildFrontHead(turn: number, nod: number, hasClosedEyes: boolean): ArtShape[] {
  const getPoint = ([x, y, leadingX, trailingX, nodY]: Landmark, side = 1): Point => [
    side * interpolateNumber(x, side * turn > 0 ? leadingX : trailingX, Math.abs(turn)),
    interpolateNumber(y, nodY, nod),
  ];
  const traceCurve = (curve: Landmark[], side: number): Anchor[] =>
    curve.map((landmark) => getPoint(landmark, side));
  const createCurvePair = (curve: Landmark[]): Contour[] =>
    SIDE_SIGNS.map((side) => createParabola(traceCurve(curve, side)));
  const createEllipsePair = (center: Landmark, radiusX: number, radiusY: number): Contour[] =>
    SIDE_SIGNS.map((side) => {
      const foreshortening = 1 - 0.25 * Math.max(0, side * turn);
      return createEllipse(getPoint(center, side), radiusX * foreshortening, radiusY);
    });
  // As the head turns, the leading nostril rises to become the bridge of the nose.
  const getNostril = (side: number): Point => {
    const [x, y] = getPoint(LANDMARKS.nostril, side);
    return [x, y - side * turn * (side * turn > 0 ? 2.2 : 1.3)];
  };

  const face = createClosedCurve([
    createCorner(getPoint(LANDMARKS.parting)),
    ...traceCurve(CURVES.face, 1),
    getPoint(LANDMARKS.chin),
    ...traceCurve(CURVES.face, -1).reverse(),
  ]);
  const bun = createTransform(getPoint(LANDMARKS.bun));
  const nose = createParabola([getNostril(-1), getPoint(LANDMARKS.noseTip), getNostril(1)]);
  const mouth = createParabola([
    getPoint(LANDMARKS.mouthCorner, -1),
    getPoint(LANDMARKS.lip),
    getPoint(LANDMARKS.mouthCorner),
  ]);
  return [
    createOutlinedShape([createEllipse(bun([0, 0]), 6.6, 6)], 'hair'),
    createOutlinedShape([createEllipse(getPoint(LANDMARKS.skull), 12.8, 12.6)], 'hair'),
    createOutlinedShape(createEllipsePair(LANDMARKS.ear, 1.9, 2.7), 'skin'),
    createOutlinedShape([face], 'skin'),
    createFill(createEllipsePair(LANDMARKS.cheek, 2.1, 1.5), 'blush'),
    createLines(
      [createParabola(BUN_STRAND.map(bun)), ...createCurvePair(CURVES.strand)],
      'hairShine',
    ),
    createLines(createCurvePair(CURVES.brow), 'hair'),
    createLines(createCurvePair(hasClosedEyes ? CURVES.closedEye : CURVES.eyelash)),
    ...(hasClosedEyes ? [] : [createFill(createEllipsePair(LANDMARKS.eye, 1.15, 1.25), 'outline')]),
    createLines([nose, mouth], 'lips'),
  ];
}

// prettier-ignore
const BACK_HAIR: readonly Anchor[] = [
  [0, -16.2], [9.2, -12.6], [12.6, -3], [9.6, 6.4], [4, 10.6], [0, 11], [-4, 10.6], [-9.6, 6.4],
  [-12.6, -3], [-9.2, -12.6],
];

/** Returns the head seen from behind, centered on the origin. */
export function buildBackHead(): ArtShape[] {
  const bun = createTransform([0, -15.6]);
  const strands = [-8, -3, 3, 8].map((x) =>
    createParabola([
      [x * 0.85, 7 - Math.abs(x) / 2],
      [x, -1.5],
      [x * 0.7, -7],
    ]),
  );
  return [
    createOutlinedShape(
      SIDE_SIGNS.map((side) => createEllipse([side * 11.4, 3.4], 2.1, 3)),
      'skin',
    ),
    createOutlinedShape([createClosedCurve(BACK_HAIR)], 'hair'),
    createLines(strands, 'hairShine'),
    createOutlinedShape([createEllipse(bun([0, 0]), 6.8, 6.4)], 'hair'),
    createLines([createParabola(BUN_STRAND.map(bun))], 'hairShine'),
  ];
}
