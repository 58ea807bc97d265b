import type { FrontFigure, Pose } from '../../types/pose';
import {
  HOLD,
  SEATED_SIDE,
  STANDING_FRONT,
  UPPER_BODY_FRONT,
  UPPER_BODY_SIDE,
} from './baseFigures';

const TORSO_WITH_HIPS: FrontFigure = { ...UPPER_BODY_FRONT, leftLeg: { angles: [86, 90] } };

export const SHOULDER_POSES: Record<string, Pose> = {
  'shoulder-rolls': {
    view: 'side',
    motion: { kind: 'cycle', travelMs: 3200 },
    stillProgress: 1 / 3,
    camera: { center: [-9, -114], scale: 2.7 },
    props: [],
    figure: UPPER_BODY_SIDE,
    hasClosedEyes: true,
    sampleCount: 13,
    keyframes: [
      { shoulderShift: [0, 3.8], spineTilts: [0, 1, 4] },
      { shoulderShift: [-90, 4.2] },
      { shoulderShift: [-180, 3.4], spineTilts: [0, -1, -4] },
      { shoulderShift: [-270, 3.4] },
      { shoulderShift: [-360, 3.8], spineTilts: [0, 1, 4] },
    ],
    areas: ['shoulder'],
    arrow: { from: [96, 146], to: [76, 175], sweep: -285 },
  },
  'shoulder-shrugs': {
    view: 'front',
    motion: { kind: 'repeat', travelMs: 900, holdMs: 3000, restMs: 1200 },
    camera: { center: [0, -116], scale: 2.75 },
    props: [],
    figure: UPPER_BODY_FRONT,
    keyframes: [
      { shoulderOffset: [0, 0.8] },
      { shoulderOffset: [-0.2, -7.4], leftArm: { angles: [82, 100] } },
    ],
    areas: [
      ['left', 'trapezius'],
      ['right', 'trapezius'],
    ],
    arrow: { from: [40, 152], to: [40, 106], isPaired: true },
  },
  'cross-body-arm-stretch': {
    view: 'front',
    motion: HOLD,
    camera: { center: [14, -108], scale: 2.05 },
    props: [],
    figure: { ...TORSO_WITH_HIPS, chestTurn: 16 },
    keyframes: [
      {
        leftArm: { angles: [146, 156], lengthScales: [1.05, 0.9], isHandFlipped: true },
        rightArm: {
          joint: [21, -69],
          target: [6, -73],
          tipAngle: 225,
          isHooked: true,
          isHandFlipped: true,
        },
      },
      {
        leftArm: { angles: [167, 174], lengthScales: [1.15, 0.9], isHandFlipped: true },
        rightArm: {
          joint: [22, -66],
          target: [12, -83],
          tipAngle: 248,
          isHooked: true,
          isHandFlipped: true,
        },
      },
    ],
    areas: [['left', 'shoulder']],
    arrow: { from: [156, 118], to: [204, 118] },
  },
  'shoulder-blade-squeeze': {
    view: 'back',
    motion: { kind: 'repeat', travelMs: 1200, holdMs: 2000, restMs: 800 },
    camera: { center: [0, -106], scale: 2.1 },
    props: [],
    figure: TORSO_WITH_HIPS,
    keyframes: [
      {
        shoulderOffset: [1.2, 0],
        leftArm: { angles: [62, -52], lengthScales: [1, 0.5], hand: 'grip' },
      },
      {
        shoulderOffset: [-1.4, 0.5],
        leftArm: { angles: [76, -38], lengthScales: [0.95, 0.7], hand: 'grip' },
      },
    ],
    areas: [
      ['left', 'shoulderBlade'],
      ['right', 'shoulderBlade'],
    ],
    arrow: { from: [32, 124], to: [66, 124], isPaired: true },
  },
  'chest-opener': {
    view: 'side',
    motion: HOLD,
    hasClosedEyes: true,
    camera: { center: [12, -67], scale: 1.27 },
    props: [['floor'], ['stool', -2]],
    figure: SEATED_SIDE,
    keyframes: [
      { shoulderShift: [180, 0], nearArm: { angles: [92, 84] }, farArm: { angles: [92, 84] } },
      {
        spineTilts: [10, 2, -14],
        neckTilt: 8,
        headTilt: -8,
        shoulderShift: [180, 2],
        nearArm: { angles: [128, 126] },
        farArm: { angles: [139, 134] },
      },
    ],
    areas: ['chest'],
    arrow: { from: [136, 100], to: [162, 64], sweep: -40 },
  },
  'wall-slides': {
    view: 'front',
    motion: { kind: 'repeat', travelMs: 2200, holdMs: 400, restMs: 500 },
    stillProgress: 0,
    camera: { center: [0, -148], scale: 1.42 },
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
    arrow: { from: [30, 136], to: [30, 90], isPaired: true },
  },
};
