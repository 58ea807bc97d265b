import type { Point } from '../../../types/art';
import type { LimbPose, SideFigure } from '../../../types/pose';
import {
  clampNumber,
  createTransform,
  getAngle,
  getDistance,
  interpolateNumber,
  movePoint,
  type Transform,
} from '../vector';

type BoneLengths = readonly [upper: number, lower: number];

export const ARM_LENGTHS: BoneLengths = [31, 27];
export const LEG_LENGTHS: BoneLengths = [45, 43];
const SPINE_SEGMENT_LENGTH = 9;
const NECK_LENGTH = 12;
/** Distance from the top of the neck to the center of the head. */
const HEAD_OFFSET = 8;
const HEAD_SCALE = 1.06;

/** Local coordinate systems up the spine. In each, -y points toward the head. */
export interface Spine {
  pelvis: Transform;
  hem: Transform;
  waist: Transform;
  ribs: Transform;
  bust: Transform;
  chest: Transform;
  collar: Transform;
  neck: Transform;
  head: Transform;
}

export interface Limb {
  root: Point;
  joint: Point;
  end: Point;
  upperAngle: number;
  lowerAngle: number;
  /** Local coordinate systems of the two bones. In each, +x runs along the bone. */
  upper: Transform;
  lower: Transform;
}

type SpinePose = Pick<SideFigure, 'hip' | 'spineTilts' | 'neckTilt' | 'headTilt'>;

export function solveSpine(pose: SpinePose, lengthScale = 1): Spine {
  const [pelvisTilt, waistTilt, chestTilt] = pose.spineTilts;
  let origin = pose.hip;
  let tilt = pelvisTilt;
  const addSegment = (endTilt: number): Transform => {
    origin = movePoint(origin, (tilt + endTilt) / 2 - 90, SPINE_SEGMENT_LENGTH * lengthScale);
    tilt = endTilt;
    return createTransform(origin, tilt);
  };
  const torso = {
    pelvis: createTransform(origin, tilt),
    hem: addSegment(interpolateNumber(pelvisTilt, waistTilt, 1 / 3)),
    waist: addSegment(interpolateNumber(pelvisTilt, waistTilt, 2 / 3)),
    ribs: addSegment(waistTilt),
    bust: addSegment(interpolateNumber(waistTilt, chestTilt, 1 / 3)),
    chest: addSegment(interpolateNumber(waistTilt, chestTilt, 2 / 3)),
    collar: addSegment(chestTilt),
  };
  const neckTilt = chestTilt + pose.neckTilt;
  const headTilt = neckTilt + pose.headTilt;
  const neckTop = movePoint(origin, neckTilt - 90, NECK_LENGTH);
  return {
    ...torso,
    neck: createTransform(movePoint(origin, neckTilt - 90, NECK_LENGTH / 2), neckTilt),
    head: createTransform(movePoint(neckTop, headTilt - 90, HEAD_OFFSET), headTilt, HEAD_SCALE),
  };
}

/** Two-bone inverse kinematics. A `target` out of reach straightens the limb toward it. */
function solveAngles(
  root: Point,
  target: Point,
  [upper, lower]: BoneLengths,
  bendSign: number,
): [number, number] {
  const distance = getDistance(root, target);
  const cosine = (upper ** 2 + distance ** 2 - lower ** 2) / (2 * upper * distance);
  const deviation = (Math.acos(clampNumber(cosine, -1, 1)) * 180) / Math.PI;
  const upperAngle = getAngle(root, target) - bendSign * deviation;
  return [upperAngle, getAngle(movePoint(root, upperAngle, upper), target)];
}

function createLimb(root: Point, joint: Point, end: Point): Limb {
  const upperAngle = getAngle(root, joint);
  const lowerAngle = getAngle(joint, end);
  const upper = createTransform(root, upperAngle);
  const lower = createTransform(joint, lowerAngle);
  return { root, joint, end, upperAngle, lowerAngle, upper, lower };
}

/** Positions a limb. `bendSign` is 1 if its joint flexes clockwise and -1 otherwise. */
export function solveLimb(
  root: Point,
  pose: LimbPose,
  fullLengths: BoneLengths,
  bendSign: 1 | -1,
): Limb {
  if ('target' in pose && pose.joint) return createLimb(root, pose.joint, pose.target);
  const [upperScale, lowerScale] = pose.lengthScales ?? [1, 1];
  const lengths: BoneLengths = [fullLengths[0] * upperScale, fullLengths[1] * lowerScale];
  const angles = 'angles' in pose ? pose.angles : solveAngles(root, pose.target, lengths, bendSign);
  const joint = movePoint(root, angles[0], lengths[0]);
  return createLimb(root, joint, movePoint(joint, angles[1], lengths[1]));
}
