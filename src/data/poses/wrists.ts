import type { Point } from '../../types/art';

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
  /** Screen direction from the elbow to the wrist. */
  forearmAngle: number;
  /** Screen direction from the wrist to the knuckles. */
  handAngle: number;
  /** Turn about the forearm. The viewer sees the palm at 0, the little finger at 90 and the thumb at -90. */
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
  arrow: readonly [center: Point, radius: number, startAngle: number, endAngle: number];
}

// prettier-ignore
export const HAND_SHAPES = {
  open: { flexion: [0, 0, 0], spread: 9, thumb: [[22, 27, 5], [31, 41, 6], [39, 49, 6]] },
  flat: { flexion: [0, 0, 0], spread: 0, thumb: [[21, 28, 5], [29, 43, 6], [35, 53, 6]] },
  relaxed: { flexion: [4, 10, 6], spread: 7, thumb: [[22, 27, 3], [32, 41, 3], [41, 49, 2]] },
  fist: { flexion: [74, 100, 92], spread: 1, thumb: [[19, 22, 10], [11, 35, 24], [-1, 39, 28]] },
  hook: { flexion: [0, 125, 55], spread: 1, thumb: [[22, 27, 5], [30, 42, 6], [36, 52, 6]] },
  raised: { flexion: [0, 0, 0], spread: 0, thumb: [[21, 22, 6], [29, 33, 10], [35, 42, 11]] },
  pulledBack: { flexion: [-14, -6, -4], spread: 0, thumb: [[21, 22, 6], [29, 33, 10], [35, 42, 11]] },
  hanging: { flexion: [10, 8, 4], spread: 1, thumb: [[8, 25, 18], [2, 37, 27], [-2, 46, 32]] },
  pressing: { flexion: [26, 14, 6], spread: 0, thumb: [[21, 28, 1], [29, 44, 1], [35, 55, 1]] },
  prayer: { flexion: [0, 0, 0], spread: 0, thumb: [[20, 28, 0], [25, 42, 0], [27, 53, 0]] },
} satisfies Record<string, HandShape>;

// prettier-ignore
export const FLEXOR_STRETCH: AssistedStretch = {
  stretchedHand: {
    start: {
      side: 'right', wrist: [106, 170], length: 128, forearmAngle: 0, handAngle: -74, roll: 52,
      shape: HAND_SHAPES.raised,
    },
    end: { handAngle: -88, shape: HAND_SHAPES.pulledBack },
  },
  assistingHand: {
    start: {
      side: 'left', wrist: [215, 127], length: 116, forearmAngle: -88, handAngle: -141, roll: 152,
      shape: HAND_SHAPES.pressing,
    },
    end: { wrist: [190, 114], forearmAngle: -93, handAngle: -149 },
  },
  markEdge: 1,
  arrow: [[86, 130], 62, -100, -142],
};

// prettier-ignore
export const EXTENSOR_STRETCH: AssistedStretch = {
  stretchedHand: {
    start: {
      side: 'right', wrist: [114, 70], length: 128, forearmAngle: 0, handAngle: 62, roll: 134,
      shape: HAND_SHAPES.hanging, isThumbBehind: true,
    },
    end: { handAngle: 82 },
  },
  assistingHand: {
    start: {
      side: 'left', wrist: [215, 170], length: 116, forearmAngle: -92, handAngle: -138, roll: 152,
      shape: HAND_SHAPES.pressing,
    },
    end: { wrist: [192, 176], forearmAngle: -96, handAngle: -136 },
  },
  markEdge: -1,
  arrow: [[94, 122], 62, 90, 134],
};

export const PRAYER_HAND: HandMotion = {
  start: {
    side: 'right',
    wrist: [110, 165],
    length: 76,
    forearmAngle: -35,
    handAngle: -88,
    roll: 70,
    shape: HAND_SHAPES.prayer,
  },
  end: { wrist: [110, 190], forearmAngle: -4 },
};

export const GLIDE_HAND: HandPose = {
  side: 'left',
  wrist: [96, 178],
  length: 134,
  forearmAngle: -90,
  handAngle: -90,
  roll: 0,
  shape: HAND_SHAPES.open,
};

export const GLIDE_INSETS = [
  { center: [186, 84], wrist: [187, 108], length: 76, shape: HAND_SHAPES.fist },
  { center: [186, 158], wrist: [189, 186], length: 68, shape: HAND_SHAPES.hook },
] as const;

export const SIDE_BEND_HANDS: readonly HandMotion[] = [
  {
    start: {
      side: 'right',
      wrist: [76, 170],
      length: 110,
      forearmAngle: -88,
      handAngle: -118,
      roll: 0,
      shape: HAND_SHAPES.flat,
    },
    end: { handAngle: -70 },
  },
  {
    start: {
      side: 'left',
      wrist: [164, 170],
      length: 110,
      forearmAngle: -92,
      handAngle: -110,
      roll: 0,
      shape: HAND_SHAPES.flat,
    },
    end: { handAngle: -62 },
  },
];

export const TURNING_HAND: HandMotion = {
  start: {
    side: 'right',
    wrist: [138, 138],
    length: 88,
    forearmAngle: -6,
    handAngle: -6,
    roll: -15,
    shape: HAND_SHAPES.relaxed,
  },
  end: { roll: -165 },
};
