import type { Anchor, ArtShape, Contour, Point } from '../../../types/art';
import { createCorner, transformAnchors } from '../anchors';
import { createClosedCurve, createOpenCurve } from '../contours';
import { createMark } from '../marks';
import { createFill, createLines } from '../shapes';
import { clampNumber, interpolateNumber, movePoint, type Transform } from '../vector';

export interface EyePose {
  /** 0 is open and 1 is closed. */
  closure: number;
  /** -1 looks screen-left and 1 screen-right. */
  gaze: number;
}

export const OPEN_EYES: EyePose = { closure: 0, gaze: 0 };
export const CLOSED_EYES: EyePose = { closure: 1, gaze: 0 };

// Lengths are in head space.
const EYE_CENTERS_X: readonly number[] = [-4.7, 4.7];
const EYE_Y = 1.9;
const EYE_HALF_WIDTH = 2.45;
const CREASE_HEIGHT = -2.8;
const UPPER_LID_HEIGHT = -1.6;
const LOWER_LID_HEIGHT = 1.25;
const LASH_THICKNESS = 0.34;
const IRIS_RADIUS = 1.36;
const GAZE_RANGE = 1.05;
const DISC_ANCHOR_COUNT = 12;
const EYELID_MARK_OPACITY = 0.5;

/** Returns the transform from eye space, where +x points to the outer corner, to head space. */
function createEyeTransform(eyeX: number): Transform {
  return ([x, y]) => [eyeX < 0 ? eyeX - x : eyeX + x, y];
}

function getLidHeight(closure: number): number {
  return interpolateNumber(UPPER_LID_HEIGHT, LOWER_LID_HEIGHT, closure);
}

/**
 * Returns the eye space point of a lid at `offset`: -1 is the inner corner and 1 the outer.
 */
function getLidPoint(height: number, offset: number): Point {
  return [offset * EYE_HALF_WIDTH, EYE_Y + height * Math.max(0, 1 - Math.abs(offset) ** 2.4)];
}

/** Returns the area between two lids, for each eye in `centersX`. */
function createLidArea(
  topHeight: number,
  bottomHeight: number,
  centersX: readonly number[],
): Contour[] {
  const anchors: Anchor[] = [
    createCorner(getLidPoint(0, -1)),
    ...[-0.6, 0, 0.6].map((offset) => getLidPoint(topHeight, offset)),
    createCorner(getLidPoint(0, 1)),
    ...[0.6, 0, -0.6].map((offset) => getLidPoint(bottomHeight, offset)),
  ];
  return centersX.map((eyeX) =>
    createClosedCurve(transformAnchors(anchors, createEyeTransform(eyeX))),
  );
}

/** Returns a disc at `offset` from the center of each eye, cut off where the lids cover it. */
function createDiscs(
  offset: Point,
  radius: number,
  lidHeight: number,
  centersX: readonly number[],
): Contour[] {
  return centersX.map((eyeX) => {
    const center: Point = [eyeX + offset[0], EYE_Y + offset[1]];
    const anchors = Array.from({ length: DISC_ANCHOR_COUNT }, (_, index): Point => {
      const [x, y] = movePoint(center, (360 * index) / DISC_ANCHOR_COUNT, radius);
      const lidOffset = (x - eyeX) / EYE_HALF_WIDTH;
      const [, top] = getLidPoint(lidHeight, lidOffset);
      const [, bottom] = getLidPoint(LOWER_LID_HEIGHT, lidOffset);
      return [x, clampNumber(y, top, bottom)];
    });
    return createClosedCurve(anchors);
  });
}

/**
 * Returns the mark of the worked area. It tints only the lids, as a full ring looks like a sore
 * eye.
 */
export function createEyelidMark(contours: readonly Contour[]): ArtShape {
  return createMark(contours, EYELID_MARK_OPACITY);
}

export function createFrontEyelidMark({ closure }: EyePose): ArtShape {
  const creaseHeight = interpolateNumber(CREASE_HEIGHT, UPPER_LID_HEIGHT, closure);
  return createEyelidMark(createLidArea(creaseHeight, getLidHeight(closure), EYE_CENTERS_X));
}

/** Returns an eye at each of `centersX`, by default the two eyes of the face. */
export function createFrontEyes({ closure, gaze }: EyePose, centersX = EYE_CENTERS_X): ArtShape[] {
  const lidHeight = getLidHeight(closure);
  const iris: Point = [gaze * GAZE_RANGE, interpolateNumber(-0.25, 0.5, closure)];
  const lashRoot = getLidPoint(lidHeight, 0.9);
  const lashTip = movePoint(lashRoot, interpolateNumber(-30, 25, closure), 0.8);
  const lashes = centersX.map((eyeX) =>
    createOpenCurve([lashRoot, lashTip].map(createEyeTransform(eyeX))),
  );
  return [
    createFill(createLidArea(lidHeight, LOWER_LID_HEIGHT, centersX), 'eyeWhite'),
    createFill(createDiscs(iris, IRIS_RADIUS, lidHeight, centersX), 'iris'),
    createFill(createDiscs(iris, IRIS_RADIUS * 0.62, lidHeight, centersX), 'outline'),
    createFill(createDiscs(movePoint(iris, -45, 0.65), 0.32, lidHeight, centersX), 'eyeWhite'),
    {
      ...createLines([
        ...createLidArea(lidHeight - LASH_THICKNESS, lidHeight, centersX),
        ...lashes,
      ]),
      fill: 'outline',
    },
  ];
}
