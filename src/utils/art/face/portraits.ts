import { FRONT_PORTRAIT, PROFILE_PORTRAIT } from '../../../data/poses/eyes';
import type { Anchor, ArtShape } from '../../../types/art';
import { createClosedCurve, createEllipse, createOpenCurve, createParabola } from '../contours';
import { createFill, createLines, createOutlinedShape, STROKE_WIDTH } from '../shapes';
import { SIDE_SIGNS } from '../vector';
import { createEyelidMark } from './frontEyes';
import { createCurvePair, createSymmetricCurve } from './symmetry';

// Every function returns shapes in head space.

/** Returns the neck and the shirt whose screen-right half is `shirtHalf`. */
export function createFrontPortraitTorso(
  shirtHalf: readonly Anchor[] = FRONT_PORTRAIT.shirt,
): ArtShape[] {
  const { neck, neckShade, collar } = FRONT_PORTRAIT;
  const shirt = createSymmetricCurve(shirtHalf);
  return [
    createOutlinedShape([createSymmetricCurve(neck)], 'skin'),
    createFill([createSymmetricCurve(neckShade)], 'skinShade'),
    createFill([shirt], 'shirt'),
    createFill([createSymmetricCurve(collar)], 'shirtShade'),
    createLines([shirt], 'outline', STROKE_WIDTH.outline),
  ];
}

/** Returns the head without its eyes. */
export function createFrontPortraitHead(): ArtShape[] {
  const { face, ear, earFold, upperStrand, lowerStrand, bunStrand, brow, nose, mouth } =
    FRONT_PORTRAIT;
  return [
    createOutlinedShape([createEllipse([0, -19], 6.6, 6)], 'hair'),
    createOutlinedShape([createEllipse([0, -3.6], 12.8, 12.6)], 'hair'),
    createLines(
      [upperStrand, lowerStrand, bunStrand].flatMap((strand) =>
        createCurvePair(strand, createParabola),
      ),
      'hairShine',
    ),
    createOutlinedShape(createCurvePair(ear), 'skin'),
    createOutlinedShape([createSymmetricCurve(face)], 'skin'),
    createLines(createCurvePair(earFold, createParabola), 'skinShade', STROKE_WIDTH.outline),
    createFill(
      SIDE_SIGNS.map((side) => createEllipse([side * 6.4, 7], 2.1, 1.4)),
      'blush',
    ),
    createFill(createCurvePair(brow, createClosedCurve), 'hair'),
    createLines([createParabola(nose)], 'lips', STROKE_WIDTH.outline),
    createFill([createSymmetricCurve(mouth)], 'lips'),
  ];
}

/** Returns the head and neck, facing screen-right. */
export function createProfilePortraitHead(): ArtShape[] {
  const { skin, jawShade, hair, ear, earFold, brow, eyelid, eye, lashes, mouth } = PROFILE_PORTRAIT;
  const { upperStrand, middleStrand, lowerStrand, bunStrand } = PROFILE_PORTRAIT;
  return [
    createFill([createClosedCurve(skin)], 'skin'),
    createFill([createClosedCurve(jawShade)], 'skinShade'),
    createFill([createEllipse([5.6, 6.8], 2.3, 1.6)], 'blush'),
    createFill([createClosedCurve(mouth)], 'lips'),
    createEyelidMark([createClosedCurve(eyelid)]),
    createLines([createClosedCurve(skin)], 'outline', STROKE_WIDTH.outline),
    createOutlinedShape([createEllipse([-13.6, -13], 6.4)], 'hair'),
    createOutlinedShape([createClosedCurve(hair)], 'hair'),
    createLines(
      [upperStrand, middleStrand, lowerStrand, bunStrand].map(createParabola),
      'hairShine',
    ),
    createOutlinedShape([createOpenCurve(ear)], 'skin'),
    createLines([createParabola(earFold)], 'skinShade', STROKE_WIDTH.outline),
    createFill([createClosedCurve(brow)], 'hair'),
    createFill([createClosedCurve(eye)], 'eyeWhite'),
    createFill([createEllipse([8.45, 1.65], 0.92, 1.3)], 'iris'),
    createFill([createEllipse([8.75, 1.6], 0.55, 0.85)], 'outline'),
    createLines([createOpenCurve(lashes)], 'outline', STROKE_WIDTH.outline),
  ];
}

/** Returns the shirt without its near sleeve, facing screen-right. */
export function createProfilePortraitTorso(): ArtShape[] {
  const { shirt, collar } = PROFILE_PORTRAIT;
  return [
    createFill([createClosedCurve(shirt)], 'shirt'),
    createFill([createClosedCurve(collar)], 'shirtShade'),
    createLines([createClosedCurve(shirt)], 'outline', STROKE_WIDTH.outline),
  ];
}

export function createProfilePortraitSleeve(): ArtShape {
  return createOutlinedShape([createOpenCurve(PROFILE_PORTRAIT.sleeve)], 'shirt');
}
