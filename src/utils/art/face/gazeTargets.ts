import { RAISED_THUMB, WINDOW_VIEW } from '../../../data/poses/eyes';
import type { ArtShape, Point } from '../../../types/art';
import {
  createCapsule,
  createClosedCurve,
  createEllipse,
  createOpenCurve,
  createParabola,
} from '../contours';
import {
  createFill,
  createLines,
  createOutlinedShape,
  STROKE_WIDTH,
  transformShapes,
} from '../shapes';
import { createTransform } from '../vector';

const WINDOW_FRAME_WIDTH = 5;
const WINDOW_BAR_WIDTH = 3;

export function createWindow(topLeft: Point): ArtShape[] {
  const pane = createClosedCurve(WINDOW_VIEW.pane);
  const shapes = [
    createFill([pane], 'shoe'),
    createFill([createEllipse([20, 18], 8)], 'skin'),
    createFill([createCapsule([50, 21], [67, 21], 3.2), createEllipse([57, 17.5], 5)], 'shoeShade'),
    createFill([createClosedCurve(WINDOW_VIEW.mountains)], 'mat'),
    createFill([createClosedCurve(WINDOW_VIEW.farHill)], 'shirt'),
    createFill([createClosedCurve(WINDOW_VIEW.nearHill)], 'shirtShade'),
    createLines(
      [WINDOW_VIEW.mullion, WINDOW_VIEW.transom].map(createOpenCurve),
      'prop',
      WINDOW_BAR_WIDTH,
    ),
    createLines([pane], 'prop', WINDOW_FRAME_WIDTH),
    createFill([createCapsule([-5, 106], [83, 106], 3.5)], 'propShade'),
  ];
  return transformShapes(shapes, createTransform(topLeft));
}

/** Returns a small tree on a hill, with its crown at `center`. */
export function createDistantTree(center: Point): ArtShape[] {
  const hill = createParabola([
    [-22, 31],
    [0, 21],
    [22, 31],
  ]);
  const crown = [
    createEllipse([0, -5], 7.5),
    createEllipse([-5.5, 3], 6.5),
    createEllipse([5.5, 3], 6.5),
  ];
  const shapes = [
    createFill([createCapsule([0, 4], [0, 22], 1.8)], 'propShade'),
    createFill([hill], 'shirt'),
    createFill(crown, 'shirtShade'),
  ];
  return transformShapes(shapes, createTransform(center));
}

export function createRaisedThumb(nailCenter: Point): ArtShape[] {
  const { skin, nail, crease, fingers } = RAISED_THUMB;
  const shapes = [
    createOutlinedShape([createOpenCurve(skin)], 'skin'),
    createFill([createClosedCurve(nail)], 'nail'),
    createLines([createParabola(crease)], 'skinShade', STROKE_WIDTH.outline),
    ...fingers.map(([x, y]) =>
      createOutlinedShape([createCapsule([x - 2, y + 1], [22 - x, y], 5.1)], 'skin'),
    ),
  ];
  return transformShapes(shapes, createTransform([nailCenter[0] + 1, nailCenter[1] - 6]));
}
