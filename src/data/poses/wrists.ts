import type { Anchor } from '../../types/art';
import type { AssistedStretch, HandMotion, HandPose, HandShape } from '../../types/handPose';

// prettier-ignore
export const HAND_SHAPES = {
  open: { flexion: [0, 0, 0], spread: 9, thumb: [[22, 27, 5], [32, 42, 6], [41, 50, 6]] },
  flat: { flexion: [0, 0, 0], spread: 0, thumb: [[21, 28, 5], [29.5, 44, 6], [36, 55, 6]] },
  relaxed: { flexion: [4, 10, 6], spread: 7, thumb: [[23, 27, 2], [35, 42, 1], [45, 51, 0]] },
  fist: { flexion: [74, 100, 92], spread: 1, thumb: [[20, 25, 10], [11, 36, 24], [-1, 39, 28]] },
  hook: { flexion: [0, 125, 55], spread: 1, thumb: [[22, 27, 5], [30, 42, 6], [36, 52, 6]] },
  palmUp: { flexion: [0, 0, 0], spread: 1, thumb: [[21, 22, 7], [32, 33, 11], [41, 39, 12]] },
  pulledBack: { flexion: [-14, -6, -4], spread: 1, thumb: [[21, 20, 7], [32, 29, 12], [41, 34, 14]] },
  wrapping: { flexion: [14, 26, 10], spread: 0, thumb: [[21, 27, 2], [31, 42, 2], [38, 53, 2]] },
  hanging: { flexion: [10, 8, 4], spread: 1, thumb: [[8, 25, 18], [2, 37, 27], [-2, 46, 32]] },
  pressing: { flexion: [26, 14, 6], spread: 0, thumb: [[21, 28, 1], [30, 45, 1], [36, 57, 1]] },
  cupped: { flexion: [16, 10, 6], spread: 0, thumb: [[21, 27, 2], [30, 43, 3], [34, 56, 4]] },
} satisfies Record<string, HandShape>;

// prettier-ignore
export const FLEXOR_STRETCH: AssistedStretch = {
  stretchedHand: {
    start: {
      side: 'left', wrist: [130, 62], length: 138, forearmAngle: 0, handAngle: 66, roll: 42,
      shape: HAND_SHAPES.palmUp,
    },
    end: { handAngle: 82, shape: HAND_SHAPES.pulledBack },
  },
  assistingHand: {
    start: {
      side: 'right', wrist: [102, 182], length: 114, forearmLength: 160, forearmAngle: -14,
      handAngle: -26, roll: 190, shape: HAND_SHAPES.wrapping,
    },
    end: { wrist: [69, 174], forearmAngle: -26, handAngle: -12 },
  },
  markEdge: -1,
  arrow: { from: [90, 120], to: [46, 116], sweep: 24 },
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
  arrow: { from: [94, 184], to: [51, 167], sweep: 44 },
};

/**
 * The screen-left of two joined hands, seen from the little finger. It is in view box units from
 * the point between the wrists.
 */
// prettier-ignore
export const PRAYER_HAND = {
  outline: [
    [-19, -17], [-18.6, -36], [-15, -55], [-10, -71], [-4.6, -78], [0, -74, 0], [0, -10, 0],
    [-3.4, 1], [-14, 8],
  ],
  ringFinger: [[-13.2, -39], [-10.4, -55], [-4.6, -68], [0, -65.4]],
  littleFinger: [[-7.4, -35], [-6.8, -47], [-3.8, -55], [0, -52.6]],
  indexFinger: [[-18, -34], [-18.6, -52], [-15.8, -67], [-12.4, -72], [-7, -68]],
  thumb: [[-18, -16], [-23.4, -29], [-25, -42], [-21.6, -46.6], [-16, -40]],
} satisfies Record<string, Anchor[]>;

/** The screen-left hand. */
// prettier-ignore
export const PALMING_HAND: HandMotion = {
  start: {
    side: 'right', wrist: [64, 230], length: 100, forearmAngle: -76, handAngle: -80, roll: 160,
    shape: HAND_SHAPES.cupped,
  },
  end: { wrist: [80.5, 154], forearmAngle: -70, handAngle: -76 },
};

// prettier-ignore
export const GLIDE_HAND: HandPose = {
  side: 'left', wrist: [96, 178], length: 134, forearmAngle: -90, handAngle: -90, roll: 0,
  shape: HAND_SHAPES.open,
};

export const GLIDE_INSETS = [
  { center: [186, 84], wrist: [187, 108], length: 76, shape: HAND_SHAPES.fist },
  { center: [186, 158], wrist: [189, 186], length: 68, shape: HAND_SHAPES.hook },
] as const;

// prettier-ignore
export const SIDE_BEND_HANDS: readonly HandMotion[] = [
  {
    start: {
      side: 'right', wrist: [76, 170], length: 110, forearmAngle: -88, handAngle: -116, roll: 0,
      shape: HAND_SHAPES.flat,
    },
    end: { handAngle: -70 },
  },
  {
    start: {
      side: 'left', wrist: [164, 170], length: 110, forearmAngle: -92, handAngle: -110, roll: 0,
      shape: HAND_SHAPES.flat,
    },
    end: { handAngle: -64 },
  },
];

// prettier-ignore
export const TURNING_HAND: HandMotion = {
  start: {
    side: 'right', wrist: [132, 134], length: 96, forearmLength: 96, forearmAngle: -8,
    handAngle: -6, roll: -46, shape: HAND_SHAPES.relaxed,
  },
  end: { roll: -228 },
};
