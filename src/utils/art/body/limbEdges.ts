import type { Anchor, Point } from '../../../types/art';
import {
  getAngle,
  getDistance,
  interpolateNumber,
  movePoint,
  normalizeAngle,
  toRadians,
} from '../vector';

/** An edge of a limb that hangs down from a figure facing screen-right. */
export type Edge = 'front' | 'back';

export interface BoneProfile {
  /** Distance of each edge from the joint at the bone's start. The first bone has no joint. */
  jointRadii?: readonly [front: number, back: number];
  /** Distance of each edge from the bone, at a fraction of the bone's length. */
  widths: readonly (readonly [ratio: number, front: number, back: number])[];
}

/** A crease starts at most this many joint radii along the bone; a tighter bend folds flat. */
const MAX_CREASE_RATIO = 1.3;
const JOINT_ROUNDING = 1.5;
/** A bend of at least this many degrees makes a sharp crease. */
const SHARP_CREASE_BEND = 50;

interface JointEdge {
  anchors: Anchor[];
  /** Distance along either bone that the crease takes up. */
  creaseLength: number;
  /** Largest width per unit of distance from the joint at which the two bones do not overlap. */
  maxSlope: number;
}

const NO_JOINT: JointEdge = { anchors: [], creaseLength: 0, maxSlope: Number.MAX_VALUE };

function traceJoint(
  center: Point,
  fromAngle: number,
  toAngle: number,
  radius: number,
  sign: number,
): JointEdge {
  const bend = normalizeAngle(toAngle - fromAngle);
  const normal = fromAngle + sign * 90;
  if (bend * sign <= 0) {
    const anchors = [
      movePoint(movePoint(center, normal, radius), fromAngle, -JOINT_ROUNDING),
      movePoint(center, normal + bend / 2, radius),
      movePoint(movePoint(center, normal + bend, radius), toAngle, JOINT_ROUNDING),
    ];
    return { ...NO_JOINT, anchors };
  }
  const halfBend = toRadians(Math.abs(bend) / 2);
  const creaseLength = radius * Math.min(Math.tan(halfBend), MAX_CREASE_RATIO);
  const crease = movePoint(center, normal + bend / 2, creaseLength / Math.sin(halfBend));
  const rounding = JOINT_ROUNDING * Math.max(0, 1 - Math.abs(bend) / SHARP_CREASE_BEND);
  return {
    anchors: [
      movePoint(crease, fromAngle, -rounding),
      crease,
      movePoint(crease, toAngle, rounding),
    ],
    creaseLength,
    maxSlope: 1 / Math.tan(halfBend),
  };
}

/**
 * Returns the anchors of one edge of the bones that join `points`, from the first point to the last.
 * The edge rounds the outside of each bend and creases on the inside.
 */
export function traceEdge(
  points: readonly Point[],
  profiles: readonly BoneProfile[],
  edge: Edge,
): Anchor[] {
  const sign = edge === 'front' ? -1 : 1;
  const bones = profiles.map((profile, index) => {
    const [start = [0, 0] as const, end = start] = points.slice(index);
    return { profile, start, angle: getAngle(start, end), length: getDistance(start, end) };
  });
  const joints = bones.map(({ profile, start, angle }, index) => {
    const previous = bones[index - 1];
    const radius = profile.jointRadii?.[edge === 'front' ? 0 : 1];
    return previous && radius ? traceJoint(start, previous.angle, angle, radius, sign) : NO_JOINT;
  });
  return bones.flatMap(({ profile, start, angle, length }, index) => {
    const [startJoint = NO_JOINT, endJoint = NO_JOINT] = joints.slice(index);
    const anchors = profile.widths.map(([ratio, front, back]) => {
      const distance = interpolateNumber(
        startJoint.creaseLength,
        length - endJoint.creaseLength,
        ratio,
      );
      const width = Math.min(
        edge === 'front' ? front : back,
        Math.abs(distance) * startJoint.maxSlope,
        Math.abs(length - distance) * endJoint.maxSlope,
      );
      return movePoint(movePoint(start, angle, distance), angle + sign * 90, width);
    });
    return [...startJoint.anchors, ...anchors];
  });
}
