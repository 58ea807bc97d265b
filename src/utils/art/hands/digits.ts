import type { Anchor, Contour, Point } from '../../../types/art';
import type { HandPoint, HandPose, HandShape } from '../../../types/handPose';
import { endWithCorner } from '../anchors';
import { createClosedCurve, createOpenCurve } from '../contours';
import {
  clampNumber,
  getAngle,
  interpolateNumber,
  interpolatePoint,
  movePoint,
  toRadians,
} from '../vector';
import {
  getDepth,
  getHandScale,
  getSideSign,
  interpolateTriple,
  moveHandPoint,
  projectPoint,
} from './handSpace';

export interface Joint {
  position: HandPoint;
  radius: number;
}

/** A finger or thumb in hand space. */
export interface Digit {
  joints: readonly [base: Joint, middle: Joint, end: Joint, tip: Joint];
  /** Unit vector out of the nail. */
  nailNormal: HandPoint;
}

/** Index finger to little finger. */
const FINGERS = [
  { knuckle: [16, 49, 0], length: 41, radius: 5.1, spreadRatio: 1.2 },
  { knuckle: [5.2, 51, 0], length: 45, radius: 5.2, spreadRatio: 0.15 },
  { knuckle: [-5.5, 49.5, 0], length: 42, radius: 5, spreadRatio: -0.85 },
  { knuckle: [-15.8, 45.5, 0], length: 33, radius: 4.5, spreadRatio: -1.9 },
] as const;

/** Fingers taper, so they converge by this angle when they touch. */
const CLOSED_SPREAD = -1.5;
const TIP_ANCHOR_ANGLES = [84, 30];
/** Joints of a finger's root: the middle of the palm, the knuckle and the middle joint. */
const ROOT_JOINT_COUNT = 3;
const THUMB_BASE: HandPoint = [7, 11, 2];
const THUMB_NAIL_NORMAL: HandPoint = [0.3, -0.2, -0.93];

/** Returns the index, middle, ring and little finger. */
export function getFingers({ flexion, spread }: HandShape): Digit[] {
  return FINGERS.map(({ knuckle, length, radius, spreadRatio }) => {
    const yaw = toRadians((spread + CLOSED_SPREAD) * spreadRatio);
    const getDirection = (degrees: number): HandPoint => {
      const pitch = toRadians(degrees);
      return [Math.sin(yaw) * Math.cos(pitch), Math.cos(yaw) * Math.cos(pitch), Math.sin(pitch)];
    };
    const tipPitch = flexion[0] + flexion[1] + flexion[2];
    const middle = moveHandPoint(knuckle, getDirection(flexion[0]), length * 0.47);
    const end = moveHandPoint(middle, getDirection(flexion[0] + flexion[1]), length * 0.3);
    const tip = moveHandPoint(end, getDirection(tipPitch), length * 0.23);
    return {
      joints: [
        { position: knuckle, radius },
        { position: middle, radius: radius * 0.97 },
        { position: end, radius: radius * 0.9 },
        { position: tip, radius: radius * 0.84 },
      ],
      nailNormal: getDirection(tipPitch - 90),
    };
  });
}

export function getThumb({ thumb }: HandShape): Digit {
  return {
    joints: [
      { position: THUMB_BASE, radius: 7 },
      { position: thumb[0], radius: 7 },
      { position: thumb[1], radius: 5.6 },
      { position: thumb[2], radius: 4.6 },
    ],
    nailNormal: THUMB_NAIL_NORMAL,
  };
}

export function interpolateJoint(from: Joint, to: Joint, ratio: number): Joint {
  return {
    position: interpolateTriple(from.position, to.position, ratio),
    radius: interpolateNumber(from.radius, to.radius, ratio),
  };
}

/** Returns the edge of `joints` that lies `sign` times 90° from their direction, base to tip. */
function getEdgeAnchors(
  pose: HandPose,
  joints: readonly Joint[],
  sign: number,
  margin: number,
): Point[] {
  const centers = joints.map((joint) => projectPoint(pose, joint.position));
  return centers.flatMap((center, index) => {
    const next = centers[index + 1];
    const angle = getAngle(centers[index - 1] ?? center, next ?? center);
    const radius = (joints[index]?.radius ?? 0) * getHandScale(pose) + margin;
    const offsets = next ? [90] : TIP_ANCHOR_ANGLES;
    return offsets.map((offset) => movePoint(center, angle + sign * offset, radius));
  });
}

/**
 * Returns the outline of a digit, open at its base and `margin` view box units outside the skin.
 * It runs out along `innerJoints`, on the side where the thumb is at roll 0, and back along `outerJoints`.
 */
export function createDigitContour(
  pose: HandPose,
  innerJoints: readonly Joint[],
  outerJoints = innerJoints,
  margin = 0,
): Contour {
  const sign = getSideSign(pose);
  return createOpenCurve([
    ...getEdgeAnchors(pose, innerJoints, sign, margin),
    ...getEdgeAnchors(pose, outerJoints, -sign, margin).reverse(),
  ]);
}

/** Returns the outline of a finger from the middle of the palm to its middle joint. */
export function createFingerRootContour(pose: HandPose, { joints }: Digit): Contour {
  const [knuckle] = joints;
  const palmJoint: Joint = { ...knuckle, position: [knuckle.position[0] * 0.86, 24, 0] };
  const traceEdge = (sign: number): Anchor[] =>
    endWithCorner(getEdgeAnchors(pose, [palmJoint, ...joints], sign, 0).slice(0, ROOT_JOINT_COUNT));
  return createOpenCurve([...traceEdge(1), ...traceEdge(-1).reverse()]);
}

/** Returns 1 when the nail of `digit` faces the viewer, fading to 0 as it turns away. */
export function getNailOpacity(pose: HandPose, digit: Digit): number {
  return clampNumber(getDepth(pose, digit.nailNormal) * 4 - 0.4, 0, 1);
}

export function createNailContour(pose: HandPose, { joints, nailNormal }: Digit): Contour {
  const [, , end, tip] = joints;
  const projectSurface = ({ position }: Joint): Point =>
    projectPoint(pose, moveHandPoint(position, nailNormal, tip.radius * 0.5));
  const root = interpolatePoint(projectSurface(end), projectSurface(tip), 0.48);
  const edge = interpolatePoint(projectSurface(end), projectSurface(tip), 1.24);
  const angle = getAngle(root, edge);
  const facing = Math.abs(getDepth(pose, nailNormal));
  const halfWidth = tip.radius * getHandScale(pose) * (0.24 + 0.38 * facing);
  const getSide = (ratio: number, offset: number): Point =>
    movePoint(interpolatePoint(root, edge, ratio), angle + offset, halfWidth);
  return createClosedCurve([
    root,
    getSide(0.25, -90),
    getSide(0.75, -90),
    edge,
    getSide(0.75, 90),
    getSide(0.25, 90),
  ]);
}
