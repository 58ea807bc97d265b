import type { FrontFigure, Pose } from '../../types/pose';
import { HOLD, SEATED_SIDE, UPPER_BODY_FRONT } from './baseFigures';

/** Seated with the knees toward screen-right and the chest toward the viewer. */
const SEATED_THREE_QUARTER: FrontFigure = {
  ...UPPER_BODY_FRONT,
  hip: [0, -50],
  leftLeg: { joint: [-31, -48], target: [-29, -6], toeDirection: 'inward', tipAngle: 180 },
  rightLeg: {
    joint: [42, -51],
    target: [42, -9],
    toeDirection: 'outward',
    tipAngle: 0,
    isFar: true,
  },
};

export const SEATED_BACK_POSES: Record<string, Pose> = {
  'upper-back-reach': {
    view: 'side',
    motion: HOLD,
    hasClosedEyes: true,
    camera: { center: [24, -94], scale: 1.65 },
    props: [['chairSide', -4]],
    figure: SEATED_SIDE,
    keyframes: [
      {
        nearArm: { target: [36, -88], hand: 'grip', tipAngle: -15 },
        farArm: { target: [37, -91], hand: 'grip', tipAngle: -5 },
      },
      {
        spineTilts: [-18, 0, 36],
        neckTilt: 0,
        headTilt: -8,
        shoulderShift: [0, 3.5],
        nearArm: { target: [63, -86], hand: 'grip', tipAngle: -5 },
        farArm: { target: [66, -90], hand: 'grip', tipAngle: 15 },
      },
    ],
    areas: ['upperBack'],
    arrow: { from: [166, 104], to: [210, 104] },
  },
  'overhead-reach': {
    view: 'front',
    motion: HOLD,
    camera: { center: [9, -85], scale: 1.15 },
    props: [['floor'], ['chairSide', -7]],
    figure: { ...SEATED_THREE_QUARTER, chestTurn: 15, headTurn: 0.45 },
    sampleCount: 7,
    keyframes: [
      { leftArm: { angles: [30, -70] } },
      { shoulderOffset: [0, -3], spineScale: 1.03, leftArm: { angles: [-74, -90] } },
    ],
    areas: [
      ['left', 'flank'],
      ['right', 'flank'],
    ],
    arrow: { from: [164, 88], to: [164, 42] },
  },
  'seated-twist': {
    view: 'front',
    motion: HOLD,
    camera: { center: [6, -71], scale: 1.32 },
    props: [['floor'], ['chairSide', -7]],
    figure: SEATED_THREE_QUARTER,
    keyframes: [
      {
        chestTurn: 42,
        headTurn: 1,
        leftArm: { joint: [20, -68], target: [16, -50], tipAngle: 95, hand: 'grip' },
        rightArm: { joint: [20, -70], target: [33, -61], tipAngle: 25 },
      },
      {
        chestTurn: -26,
        headTurn: -1,
        leftArm: { joint: [33, -72], target: [24, -49], tipAngle: 100, hand: 'grip' },
        rightArm: { joint: [17, -69], target: [5, -54], tipAngle: 138 },
      },
    ],
    areas: [['right', 'waist']],
    arrow: { from: [82, 62], to: [38, 62], sweep: 60 },
  },
  'seated-cat-cow': {
    view: 'side',
    motion: { kind: 'repeat', travelMs: 3000, holdMs: 700, restMs: 700 },
    hasClosedEyes: true,
    camera: { center: [14, -72], scale: 1.35 },
    props: [['floor'], ['chairSide', -12]],
    figure: {
      ...SEATED_SIDE,
      nearArm: { target: [34, -10], space: 'nearThigh', hand: 'flat', tipAngle: 14 },
    },
    keyframes: [
      { spineTilts: [24, 6, -22], neckTilt: 8, headTilt: -10 },
      { spineTilts: [-32, -2, 46], neckTilt: 8, headTilt: 0 },
    ],
    areas: ['spine'],
    arrow: { from: [136, 108], to: [162, 76], sweep: -40 },
    secondHalf: { areas: ['spine'], arrow: { from: [66, 88], to: [100, 52], sweep: 60 } },
  },
};
