import type { Pose } from '../../types/pose';
import { HOLD, SEATED_SIDE, STANDING_FRONT, UPPER_BODY_FRONT } from './baseFigures';

export const SHOULDER_POSES: Record<string, Pose> = {
  'shoulder-rolls': {
    view: 'side',
    motion: { kind: 'cycle', travelMs: 3200 },
    stillProgress: 0.25,
    camera: { center: [-6, -108], scale: 2.4 },
    props: [['chairSide']],
    figure: { ...SEATED_SIDE, nearArm: { angles: [90, 80] }, farLeg: undefined },
    keyframes: [{ shoulderShift: [0, 3.4] }, { shoulderShift: [-360, 3.4] }],
    areas: ['shoulder'],
    arrow: { from: [88, 128], to: [62, 141], sweep: -285 },
  },
  'shoulder-shrugs': {
    view: 'front',
    motion: { kind: 'repeat', travelMs: 900, holdMs: 3000, restMs: 1200 },
    camera: { center: [0, -112], scale: 2.4 },
    props: [],
    figure: UPPER_BODY_FRONT,
    keyframes: [
      { shoulderOffset: [0, 0.5] },
      { shoulderOffset: [-0.5, -7.5], leftArm: { angles: [79, 90] } },
    ],
    areas: [
      ['left', 'trapezius'],
      ['right', 'trapezius'],
    ],
    arrow: { from: [46, 140], to: [46, 96], isPaired: true },
  },
  'cross-body-arm-stretch': {
    view: 'front',
    motion: HOLD,
    camera: { center: [6, -108], scale: 2.1 },
    props: [],
    figure: UPPER_BODY_FRONT,
    keyframes: [
      {
        leftArm: { angles: [135, 150], isHandFlipped: true },
        rightArm: { angles: [86, 190], lengthScales: [0.9, 0.9], tipBend: 0 },
      },
      {
        leftArm: { angles: [168, 176], isHandFlipped: true },
        rightArm: { angles: [92, 232], lengthScales: [0.95, 0.8], tipBend: 15 },
      },
    ],
    areas: [['left', 'shoulder']],
    arrow: { from: [166, 112], to: [212, 112] },
  },
  'shoulder-blade-squeeze': {
    view: 'back',
    motion: { kind: 'repeat', travelMs: 1200, holdMs: 2000, restMs: 800 },
    camera: { center: [0, -108], scale: 2.15 },
    props: [],
    figure: UPPER_BODY_FRONT,
    keyframes: [
      { shoulderOffset: [1, 0], leftArm: { angles: [62, -70], lengthScales: [1, 0.55] } },
      { shoulderOffset: [-1.4, 0.5], leftArm: { angles: [72, -52], lengthScales: [0.95, 0.75] } },
    ],
    areas: [
      ['left', 'shoulderBlade'],
      ['right', 'shoulderBlade'],
    ],
    arrow: { from: [52, 108], to: [90, 108], isPaired: true },
  },
  'chest-opener': {
    view: 'side',
    motion: HOLD,
    hasClosedEyes: true,
    camera: { center: [-6, -94], scale: 1.75 },
    props: [['chairSide', -14]],
    figure: SEATED_SIDE,
    keyframes: [
      { shoulderShift: [180, 0], nearArm: { angles: [92, 84] }, farArm: { angles: [92, 84] } },
      {
        spineTilts: [10, 2, -14],
        neckTilt: 8,
        headTilt: -8,
        shoulderShift: [180, 2],
        nearArm: { angles: [130, 126] },
        farArm: { angles: [143, 140] },
      },
    ],
    areas: ['chest'],
    arrow: { from: [166, 128], to: [196, 90], sweep: -40 },
  },
  'wall-slides': {
    view: 'front',
    motion: { kind: 'repeat', travelMs: 2200, holdMs: 400, restMs: 500 },
    stillProgress: 0,
    camera: { center: [0, -140], scale: 1.35 },
    props: [['wallBehind']],
    figure: STANDING_FRONT,
    keyframes: [
      { leftArm: { angles: [8, -88] } },
      { shoulderOffset: [0, -2], leftArm: { angles: [-52, -76] } },
    ],
    areas: [
      ['left', 'shoulder'],
      ['right', 'shoulder'],
    ],
    arrow: { from: [34, 124], to: [34, 78], isPaired: true },
  },
};
