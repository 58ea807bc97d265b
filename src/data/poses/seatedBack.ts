import type { Pose } from '../../types/pose';
import { HOLD, SEATED_FRONT, SEATED_SIDE } from './baseFigures';

export const SEATED_BACK_POSES: Record<string, Pose> = {
  'upper-back-reach': {
    view: 'side',
    motion: HOLD,
    hasClosedEyes: true,
    camera: { center: [28, -88], scale: 1.7 },
    props: [['chairSide', -4]],
    figure: SEATED_SIDE,
    keyframes: [
      {
        nearArm: { target: [36, -90], hand: 'grip', tipAngle: -15 },
        farArm: { target: [37, -93], hand: 'grip', tipAngle: -5 },
      },
      {
        spineTilts: [-12, 2, 32],
        neckTilt: 8,
        headTilt: -4,
        shoulderShift: [0, 3.5],
        nearArm: { target: [66, -90], hand: 'grip', tipAngle: -5 },
        farArm: { target: [67, -95], hand: 'grip', tipAngle: 15 },
      },
    ],
    areas: ['upperBack'],
    arrow: { from: [168, 86], to: [212, 86] },
  },
  'overhead-reach': {
    view: 'front',
    motion: HOLD,
    camera: { center: [0, -88], scale: 1.17 },
    props: [['floor'], ['chairFront']],
    figure: SEATED_FRONT,
    keyframes: [
      { leftArm: { angles: [50, -60] } },
      { shoulderOffset: [0, -3], spineScale: 1.03, leftArm: { angles: [-76, -90] } },
    ],
    areas: [
      ['left', 'flank'],
      ['right', 'flank'],
    ],
    arrow: { from: [172, 88], to: [172, 44] },
  },
  'seated-twist': {
    view: 'front',
    motion: HOLD,
    camera: { center: [10, -74], scale: 1.35 },
    props: [['floor'], ['chairSide', -7]],
    figure: {
      ...SEATED_FRONT,
      hip: [0, -50],
      leftLeg: { joint: [-36, -49], target: [-34, -7], toeDirection: 'inward', tipAngle: 180 },
      rightLeg: {
        joint: [44, -52],
        target: [44, -9],
        toeDirection: 'outward',
        tipAngle: 0,
        isFar: true,
      },
    },
    keyframes: [
      {
        chestTurn: 42,
        headTurn: 1,
        leftArm: { joint: [14, -66], target: [-8, -58], tipAngle: 170 },
        rightArm: { joint: [20, -68], target: [36, -61], tipAngle: 20 },
      },
      {
        chestTurn: -18,
        headTurn: -1,
        leftArm: { joint: [38, -76], target: [28, -68], tipAngle: 130 },
        rightArm: { joint: [19, -72], target: [24, -54], tipAngle: 70 },
      },
    ],
    areas: [['left', 'waist']],
    arrow: { from: [86, 70], to: [46, 62], sweep: 80 },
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
      { spineTilts: [20, 4, -22], neckTilt: 8, headTilt: -10 },
      { spineTilts: [-24, 2, 42], neckTilt: 12, headTilt: 4 },
    ],
    areas: ['spine'],
    arrow: { from: [134, 102], to: [162, 72], sweep: -40 },
    secondHalf: { areas: ['spine'], arrow: { from: [66, 92], to: [100, 52], sweep: 60 } },
  },
};
