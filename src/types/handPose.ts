import type { ArtArrow, Point } from './art';

/**
 * A point in hand space, where the wrist is the origin and the hand is 100 long. `radial` grows
 * toward the thumb, `distal` toward the fingertips and `palmar` out of the palm.
 */
export type HandPoint = readonly [radial: number, distal: number, palmar: number];

export interface HandShape {
  /** Flexion of the four fingers at each joint, in degrees. */
  flexion: readonly [knuckle: number, middleJoint: number, endJoint: number];
  /** Angle between adjacent fingers, in degrees. */
  spread: number;
  thumb: readonly [knuckle: HandPoint, joint: HandPoint, tip: HandPoint];
}

export interface HandPose {
  /** The character's own side. She is the user's mirror image. */
  side: 'left' | 'right';
  wrist: Point;
  /** Length from the wrist to the middle fingertip, in view box units. */
  length: number;
  /** In hand space units. The default reaches past the edge of a close-up. */
  forearmLength?: number;
  /** Screen direction from the elbow to the wrist. */
  forearmAngle: number;
  /** Screen direction from the wrist to the knuckles. */
  handAngle: number;
  /**
   * Turn about the forearm. The viewer sees the palm at 0, the little finger at 90 and the thumb
   * at -90.
   */
  roll: number;
  shape: HandShape;
  /** Draws the thumb in shade, behind the palm. */
  isThumbBehind?: boolean;
}

/** A hand's pose at progress 0, and the fields that differ at progress 1. */
export interface HandMotion {
  start: HandPose;
  end: Partial<HandPose>;
}

/** A stretch in which one hand bends the other. */
export interface AssistedStretch {
  stretchedHand: HandMotion;
  assistingHand: HandMotion;
  /** 1 marks the underside of the stretched forearm, and -1 its top. */
  markEdge: 1 | -1;
  arrow: ArtArrow;
}
