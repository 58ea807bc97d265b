import type { Anchor, ArtShape, Contour, Point } from '../../../types/art';
import type { HandPoint, HandPose } from '../../../types/handPose';
import { createCorner } from '../anchors';
import { createCapsule, createClosedCurve, createOpenCurve, createParabola } from '../contours';
import { createLines, STROKE_WIDTH } from '../shapes';
import { clampNumber, interpolateNumber, interpolatePoint, movePoint, toRadians } from '../vector';
import { getDepth, getHandScale, interpolateTriple, projectPoint } from './handSpace';

const FOREARM_LENGTH = 120;
const ELBOW_RADIUS = 16;
const KNUCKLE_DISTAL = 47;
const INDEX_EDGE: HandPoint = [21, 48, 0];

/**
 * Elliptical cross-sections from the lower forearm to the knuckles, in hand space units. `bendRatio` is the
 * share of the wrist's bend that a section follows.
 */
const ARM_SECTIONS = [
  { distal: -26, halfWidth: 13.8, halfThickness: 12, palmar: 0, bendRatio: 0 },
  { distal: -1, halfWidth: 13.6, halfThickness: 12.5, palmar: 0, bendRatio: 0.5 },
  { distal: 21, halfWidth: 19.6, halfThickness: 11, palmar: 1.5, bendRatio: 1 },
  { distal: KNUCKLE_DISTAL, halfWidth: 20.5, halfThickness: 6.5, palmar: 0, bendRatio: 1 },
  { distal: 54, halfWidth: 11, halfThickness: 3, palmar: 0, bendRatio: 1 },
] as const;

/** The wrist section moves this far into a full fold, which rounds the inside of the bend. */
const WRIST_INSET = 6;

// prettier-ignore
const PALM_CREASES: readonly (readonly HandPoint[])[] = [
  [[-15, 37, 3], [-2, 39, 3], [9, 45, 3]],
  [[14, 37, 3], [3.5, 27, 3], [1, 12, 4]],
];

// prettier-ignore
const TENDON_LINES: readonly (readonly HandPoint[])[] = [
  [[9, 32, -3], [11.5, 42, -3]],
  [[1, 32, -3], [1.5, 43, -3]],
  [[-7, 31, -3], [-8.5, 40, -3]],
];

export function getElbow(pose: HandPose): { center: Point; radius: number } {
  const scale = getHandScale(pose);
  const length = (pose.forearmLength ?? FOREARM_LENGTH) * scale;
  return {
    center: movePoint(pose.wrist, pose.forearmAngle, -length),
    radius: ELBOW_RADIUS * scale,
  };
}

/** Returns the outline of the forearm and palm, open at the elbow. */
export function createArmContour(pose: HandPose): Contour {
  const roll = toRadians(pose.roll);
  const inset = WRIST_INSET * Math.sin(toRadians(pose.handAngle - pose.forearmAngle) / 2);
  const getEdge = (sign: number): Anchor[] =>
    ARM_SECTIONS.map(({ distal, halfWidth, halfThickness, palmar, bendRatio }) => {
      const angle = interpolateNumber(pose.forearmAngle, pose.handAngle, bendRatio);
      const center = projectPoint(pose, [0, distal, palmar], angle);
      const radius = Math.hypot(halfWidth * Math.cos(roll), halfThickness * Math.sin(roll));
      const offset = (sign * radius + inset * Math.sin(bendRatio * Math.PI)) * getHandScale(pose);
      return [...movePoint(center, angle + 90, offset), distal < KNUCKLE_DISTAL ? 1 : 0];
    });
  const elbow = getElbow(pose);
  const getFullEdge = (sign: number): Anchor[] => {
    const normal = pose.forearmAngle + sign * 90;
    const muscle = interpolatePoint(elbow.center, pose.wrist, 0.3);
    return [
      movePoint(elbow.center, normal, elbow.radius),
      movePoint(muscle, normal, elbow.radius * 1.06),
      ...getEdge(sign),
    ];
  };
  return createOpenCurve([...getFullEdge(-1), ...getFullEdge(1).reverse()]);
}

/** Returns the skin that joins the thumb to the wrist and to the index finger. */
export function createThumbBase(pose: HandPose): Contour[] {
  const [knuckle, joint] = pose.shape.thumb;
  const scale = getHandScale(pose);
  const projectHandPoint = (point: HandPoint): Point => projectPoint(pose, point);
  const hollow = interpolateTriple(interpolateTriple(INDEX_EDGE, joint, 0.36), knuckle, 0.3);
  return [
    createCapsule(projectHandPoint([3, 8, 0]), projectHandPoint(knuckle), 10.5 * scale, 7 * scale),
    createClosedCurve([
      createCorner(projectHandPoint(joint)),
      projectHandPoint(hollow),
      createCorner(projectHandPoint(INDEX_EDGE)),
      createCorner(projectHandPoint([12, 26, 2])),
      createCorner(projectHandPoint(knuckle)),
    ]),
  ];
}

/** Returns the palm creases and the tendon lines, each visible when its side faces the viewer. */
export function createSkinLines(pose: HandPose): ArtShape[] {
  const palmFacing = getDepth(pose, [0, 0, 1]);
  const createSide = (lines: typeof PALM_CREASES, facing: number): ArtShape => {
    const contours = lines.map((line) =>
      createParabola(line.map((point) => projectPoint(pose, point))),
    );
    const opacity = clampNumber(facing * 7 - 3.2, 0, 1);
    return { ...createLines(contours, 'skinShade', STROKE_WIDTH.outline), opacity };
  };
  return [createSide(PALM_CREASES, palmFacing), createSide(TENDON_LINES, -palmFacing)];
}
