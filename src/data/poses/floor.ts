import type { Pose, SideFigure, SidePose } from '../../types/pose';
import { HOLD, UPPER_BODY_FRONT } from './baseFigures';

const MAT_SCENE = {
  view: 'side',
  props: [['floor'], ['matSide']],
  isBarefoot: true,
  hasClosedEyes: true,
} satisfies Partial<SidePose>;

const SUPINE: SideFigure = {
  hip: [0, -12],
  spineTilts: [-90, -92, -90],
  neckTilt: 8,
  headTilt: 4,
  shoulderShift: [180, 2],
  nearArm: { target: [12, -2.6], hand: 'flat', tipAngle: 0 },
  nearLeg: { target: [50, -7.6], tipAngle: 0 },
  farLeg: { target: [57, -8], tipAngle: 0 },
};

const ALL_FOURS: SideFigure = {
  hip: [0, -51],
  spineTilts: [80, 80, 80],
  neckTilt: 0,
  headTilt: 0,
  nearArm: { target: [45, -3], hand: 'flat', tipAngle: 0 },
  farArm: { target: [52, -3.6], hand: 'flat', tipAngle: 0 },
  nearLeg: { joint: [0, -6], target: [-43, -4.5], tipAngle: 166 },
  farLeg: { joint: [6, -6.5], target: [-37, -5.5], tipAngle: 166 },
};

export const FLOOR_POSES: Record<string, Pose> = {
  butterfly: {
    view: 'front',
    motion: HOLD,
    isBarefoot: true,
    hasClosedEyes: true,
    camera: { center: [0, -48], scale: 1.7 },
    props: [['matFront']],
    figure: {
      ...UPPER_BODY_FRONT,
      hip: [0, -13],
      spineScale: 0.95,
      leftArm: { target: [8, -4], hand: 'grip' },
    },
    keyframes: [
      { leftLeg: { joint: [38, -36], target: [8, -2], toeDirection: 'outward', tipAngle: 85 } },
      { leftLeg: { joint: [48, -14], target: [8, -1], toeDirection: 'outward', tipAngle: 90 } },
    ],
    areas: [
      ['left', 'innerThigh'],
      ['right', 'innerThigh'],
    ],
    arrow: { from: [42, 112], to: [26, 152], sweep: -35, isPaired: true },
  },
  'cat-cow': {
    ...MAT_SCENE,
    motion: { kind: 'repeat', travelMs: 3000, holdMs: 700, restMs: 700 },
    stillProgress: 0,
    camera: { center: [12, -36], scale: 1.38 },
    figure: ALL_FOURS,
    keyframes: [
      { spineTilts: [44, 82, 122], neckTilt: 8, headTilt: 8 },
      { spineTilts: [108, 76, 52], neckTilt: -8, headTilt: -18 },
    ],
    areas: ['spine'],
    arrow: { from: [134, 62], to: [134, 28] },
    secondHalf: { areas: ['spine'], arrow: { from: [130, 36], to: [130, 70] } },
  },
  'childs-pose': {
    ...MAT_SCENE,
    motion: { kind: 'hold', travelMs: 3000 },
    camera: { center: [13, -24], scale: 1.42 },
    figure: {
      ...ALL_FOURS,
      nearArm: { target: [68, -3], hand: 'flat', tipAngle: 0 },
      farArm: undefined,
      farLeg: undefined,
    },
    keyframes: [
      { hip: [-4, -51], spineTilts: [90, 92, 94], shoulderShift: [-40, 0] },
      {
        hip: [-38, -27],
        spineTilts: [72, 100, 116],
        neckTilt: -22,
        headTilt: 4,
        shoulderShift: [-40, 4],
      },
    ],
    areas: ['lowerBack'],
    arrow: { from: [92, 76], to: [42, 86], sweep: -50 },
  },
  'pelvic-tilt': {
    ...MAT_SCENE,
    motion: { kind: 'repeat', travelMs: 1400, holdMs: 2000, restMs: 900 },
    camera: { center: [-10, -24], scale: 1.3 },
    figure: {
      ...SUPINE,
      shoulderShift: [0, 0],
      nearArm: {
        target: [13, -14],
        space: 'pelvis',
        hand: 'flat',
        tipAngle: 0,
        lengthScales: [0.7, 0.7],
      },
    },
    keyframes: [
      { spineTilts: [-66, -98, -106], neckTilt: 28 },
      { hip: [0, -13], spineTilts: [-104, -90, -86], neckTilt: 6 },
    ],
    areas: ['lowerBack'],
    arrow: { from: [108, 68], to: [108, 108] },
  },
  'glute-bridge': {
    ...MAT_SCENE,
    motion: { kind: 'repeat', travelMs: 1800, holdMs: 1200, restMs: 700 },
    camera: { center: [-12, -26], scale: 1.32 },
    figure: {
      ...SUPINE,
      nearLeg: { target: [44, -7.6], tipAngle: 0 },
      farLeg: { target: [50, -8], tipAngle: 0 },
    },
    keyframes: [{}, { hip: [-4, -35], spineTilts: [-116, -118, -112], neckTilt: 30 }],
    areas: ['glute'],
    arrow: { from: [126, 84], to: [126, 46] },
  },
  'knee-to-chest': {
    ...MAT_SCENE,
    motion: HOLD,
    camera: { center: [0, -22], scale: 1.17 },
    figure: {
      ...SUPINE,
      shoulderShift: [0, 1],
      nearArm: { target: [8, 3], space: 'nearShin', hand: 'grip' },
      farArm: { target: [5, -3], space: 'nearShin', hand: 'grip', tipBend: 30 },
      farLeg: { target: [87.7, -6], tipAngle: -62 },
    },
    keyframes: [
      { nearLeg: { angles: [-104, 10], tipBend: 25 } },
      { nearLeg: { angles: [-128, -2], tipBend: 30 } },
    ],
    areas: ['glute'],
    arrow: { from: [126, 62], to: [76, 66], sweep: -45 },
  },
  'lying-figure-four': {
    ...MAT_SCENE,
    motion: HOLD,
    camera: { center: [-22, -32], scale: 1.4 },
    figure: {
      ...SUPINE,
      shoulderShift: [0, 1],
      nearArm: { target: [26, 2], space: 'farThigh', hand: 'grip' },
    },
    keyframes: [
      {
        farLeg: { angles: [-80, 15], tipBend: 20 },
        nearLeg: { joint: [-24, -44], target: [8, -50], tipBend: 0 },
      },
      {
        farLeg: { angles: [-104, -5], tipBend: 20 },
        nearLeg: { joint: [-34, -38], target: [-6, -54], tipBend: 0 },
      },
    ],
    areas: ['glute'],
    arrow: { from: [130, 44], to: [82, 58], sweep: -45 },
  },
  'lying-twist': {
    view: 'front',
    motion: { kind: 'hold', travelMs: 3000 },
    isBarefoot: true,
    hasClosedEyes: true,
    camera: { center: [0, -20], scale: 1.22 },
    props: [['matAbove']],
    figure: { ...UPPER_BODY_FRONT, hip: [0, 0], leftArm: { angles: [12, 8] } },
    keyframes: [
      {
        leftLeg: {
          joint: [14, 22],
          target: [9, 52],
          toeDirection: 'outward',
          tipBend: 50,
          isFar: true,
        },
        rightLeg: { joint: [2, 24], target: [6, 54], toeDirection: 'inward', tipBend: -50 },
      },
      {
        headTurn: 0.7,
        leftLeg: {
          joint: [48, 4],
          target: [24, 40],
          toeDirection: 'outward',
          tipBend: 20,
          isFar: true,
        },
        rightLeg: { joint: [-38, 14], target: [-10, 48], toeDirection: 'inward', tipBend: -20 },
      },
    ],
    areas: [
      ['right', 'waist'],
      ['right', 'outerHip'],
    ],
    arrow: { from: [74, 122], to: [34, 142], sweep: -70 },
  },
};
