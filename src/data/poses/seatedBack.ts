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
    arrow: { from: [168, 94], to: [212, 94] },
  },
  'overhead-reach': {
    view: 'front',
    motion: HOLD,
    camera: { center: [0, -88], scale: 1.12 },
    props: [['floor'], ['chairFront']],
    figure: {
      ...UPPER_BODY_FRONT,
      hip: [0, -60],
      leftLeg: { joint: [21, -43], target: [18, -3], tipAngle: 0 },
    },
    sampleCount: 7,
    keyframes: [
      { leftArm: { angles: [24, -84] } },
      { shoulderOffset: [0, -3], spineScale: 1.03, leftArm: { angles: [-70, -94] } },
    ],
    areas: [
      ['left', 'flank'],
      ['right', 'flank'],
    ],
    arrow: { from: [190, 100], to: [190, 54] },
  },
  'seated-twist': {
    view: 'front',
    motion: HOLD,
    camera: { center: [0, -88], scale: 1.76 },
    props: [['chairSide', -12]],
    figure: SEATED_THREE_QUARTER,
    sampleCount: 7,
    keyframes: [
      {
        chestTurn: 45,
        headTurn: 1,
        leftArm: { joint: [22, -70], target: [24, -48], tipAngle: 90, isHandFlipped: true },
        rightArm: { joint: [18, -72], target: [34, -62], tipAngle: 25, hand: 'grip' },
      },
      {
        leftArm: { joint: [35, -77], target: [38, -54], tipAngle: 87, isHandFlipped: true },
        rightArm: { joint: [13, -70], target: [7, -51], tipAngle: 110, hand: 'grip' },
      },
      {
        chestTurn: -32,
        headTurn: -1,
        leftArm: { joint: [40, -92], target: [43, -68], tipAngle: 92, isHandFlipped: true },
        rightArm: { joint: [-1, -75], target: [-23, -76], tipAngle: 184, hand: 'grip' },
      },
    ],
    areas: [['right', 'waist']],
    arrow: { from: [156, 86], to: [162, 122], sweep: 190, arcScale: 2.1 },
  },
  'seated-cat-cow': {
    view: 'side',
    motion: { kind: 'repeat', travelMs: 3000, holdMs: 700, restMs: 700 },
    hasClosedEyes: true,
    camera: { center: [18, -69], scale: 1.3 },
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
    arrow: { from: [138, 106], to: [164, 74], sweep: -40 },
    secondHalf: { areas: ['spine'], arrow: { from: [56, 82], to: [88, 46], sweep: 60 } },
  },
};
