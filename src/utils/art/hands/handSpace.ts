import type { Point } from '../../../types/art';
import type { HandMotion, HandPoint, HandPose, HandShape } from '../../../types/handPose';
import { interpolateNumber, interpolatePoint, movePoint, toRadians } from '../vector';

const HAND_SPACE_LENGTH = 100;

type Triple = readonly [number, number, number];

/** Returns the view box units per hand space unit. */
export function getHandScale(pose: HandPose): number {
  return pose.length / HAND_SPACE_LENGTH;
}

/** Returns 1 for a right hand and -1 for a left hand, which is its reflection. */
export function getSideSign(pose: HandPose): number {
  return pose.side === 'right' ? 1 : -1;
}

/** Projects `point` to the view box, with the distal axis along the screen direction `angle`. */
export function projectPoint(pose: HandPose, point: HandPoint, angle = pose.handAngle): Point {
  const [radial, distal, palmar] = point;
  const roll = toRadians(pose.roll);
  const lateral = radial * Math.cos(roll) + palmar * Math.sin(roll);
  const scale = getHandScale(pose);
  const axisPoint = movePoint(pose.wrist, angle, distal * scale);
  return movePoint(axisPoint, angle + 90, lateral * getSideSign(pose) * scale);
}

/** Returns how far `point` lies toward the viewer from the wrist, in hand space units. */
export function getDepth(pose: HandPose, [radial, , palmar]: HandPoint): number {
  const roll = toRadians(pose.roll);
  return palmar * Math.cos(roll) - radial * Math.sin(roll);
}

export function moveHandPoint(
  origin: HandPoint,
  direction: HandPoint,
  distance: number,
): HandPoint {
  return [
    origin[0] + direction[0] * distance,
    origin[1] + direction[1] * distance,
    origin[2] + direction[2] * distance,
  ];
}

export function interpolateTriple(from: Triple, to: Triple, ratio: number): Triple {
  return [
    interpolateNumber(from[0], to[0], ratio),
    interpolateNumber(from[1], to[1], ratio),
    interpolateNumber(from[2], to[2], ratio),
  ];
}

export function interpolateHandShape(from: HandShape, to: HandShape, ratio: number): HandShape {
  return {
    flexion: interpolateTriple(from.flexion, to.flexion, ratio),
    spread: interpolateNumber(from.spread, to.spread, ratio),
    thumb: [
      interpolateTriple(from.thumb[0], to.thumb[0], ratio),
      interpolateTriple(from.thumb[1], to.thumb[1], ratio),
      interpolateTriple(from.thumb[2], to.thumb[2], ratio),
    ],
  };
}

export function getHandPose(motion: HandMotion, progress: number): HandPose {
  const { start } = motion;
  const end = { ...start, ...motion.end };
  return {
    ...start,
    wrist: interpolatePoint(start.wrist, end.wrist, progress),
    forearmAngle: interpolateNumber(start.forearmAngle, end.forearmAngle, progress),
    handAngle: interpolateNumber(start.handAngle, end.handAngle, progress),
    roll: interpolateNumber(start.roll, end.roll, progress),
    shape: interpolateHandShape(start.shape, end.shape, progress),
  };
}
