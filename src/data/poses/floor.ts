import type { Pose, SideFigure, SidePose } from '../../types/pose';
import { HOLD, UPPER_BODY_FRONT } from './baseFigures';

const MAT_SCENE = {
  view: 'side',
  isBarefoot: true,
  hasClosedEyes: true,
} satisfies Partial<SidePose>;

const SUPINE: SideFigure = {
  hip: [0, -12],
  spineTilts: [-90, -92, -90],
  neckTilt: 8,
  headTilt: 4,
  shoulderShift: [180, 2],
  nearArm: { joint: [-16, -2], target: [11, -1], hand: 'flat', tipAngle: 0 },
  nearLeg: { target: [36, -7], tipAngle: 0 },
  farLeg: { target: [40, -10], tipAngle: 0 },
};

const PALM_ON_FLOOR = { hand: 'flat', tipAngle: 0 } as const;

const KNEELING: SideFigure = {
  hip: [0, -51],
  spineTilts: [80, 80, 80],
  neckTilt: 0,
  headTilt: 0,
  nearArm: { ...PALM_ON_FLOOR, target: [65, -2] },
  nearLeg: { joint: [0, -6], target: [-43, -4.5], tipAngle: 166 },
};

export const FLOOR_POSES: Record<string, Pose> = {
  butterfly: {
    view: 'front',
    motion: HOLD,
    isBarefoot: true,
    hasClosedEyes: true,
    camera: { center: [0, -46], scale: 1.64 },
    props: [['matFront']],
    figure: {
      ...UPPER_BODY_FRONT,
      hip: [0, -14],
      spineScale: 0.95,
      leftArm: { joint: [23, -30], target: [14, -10], hand: 'grip', isHandFlipped: true },
    },
    keyframes: [
      {
        leftLeg: {
          joint: [40, -35],
          target: [7.6, -3],
          toeDirection: 'outward',
          tipAngle: 89,
          footScale: 0.75,
        },
      },
      {
        leftLeg: {
          joint: [47, -19],
          target: [7.6, -3],
          toeDirection: 'outward',
          tipAngle: 90,
          footScale: 0.75,
        },
      },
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
    camera: { center: [17, -39], scale: 1.29 },
    props: [['matSide', 14]],
    figure: { ...KNEELING, farLeg: { joint: [6, -8], target: [-37, -7], tipAngle: 166 } },
    keyframes: [
      {
        spineTilts: [28, 80, 120],
        neckTilt: -2,
        headTilt: -4,
        nearArm: { ...PALM_ON_FLOOR, joint: [39.6, -32], target: [41, -2] },
        farArm: { ...PALM_ON_FLOOR, joint: [43, -33], target: [48, -4] },
      },
      {
        spineTilts: [110, 73, 45],
        neckTilt: -4,
        headTilt: -14,
        nearArm: { ...PALM_ON_FLOOR, joint: [40.6, -28], target: [41, -2] },
        farArm: { ...PALM_ON_FLOOR, joint: [44, -29], target: [48, -4] },
      },
    ],
    areas: ['spine'],
    arrow: { from: [118, 60], to: [118, 26] },
    secondHalf: { areas: ['spine'], arrow: { from: [118, 40], to: [118, 74] } },
  },
  'childs-pose': {
    ...MAT_SCENE,
    motion: { kind: 'hold', travelMs: 3000 },
    camera: { center: [10, -29], scale: 1.42 },
    props: [['matSide', 10]],
    figure: { ...KNEELING, farArm: { ...PALM_ON_FLOOR, target: [66, -9] }, isHeadInFront: true },
    keyframes: [
      { hip: [-15, -48], spineTilts: [92, 98, 102], neckTilt: -10, shoulderShift: [-40, 4] },
      { hip: [-28, -41], spineTilts: [86, 102, 110], neckTilt: -16, shoulderShift: [-40, 4] },
      {
        hip: [-38, -27],
        spineTilts: [72, 100, 116],
        neckTilt: -22,
        headTilt: 4,
        shoulderShift: [-40, 4],
      },
    ],
    areas: ['lowerBack'],
    arrow: { from: [112, 56], to: [58, 60], sweep: -50 },
  },
  'pelvic-tilt': {
    ...MAT_SCENE,
    motion: { kind: 'repeat', travelMs: 1400, holdMs: 2000, restMs: 900 },
    camera: { center: [-20, -23], scale: 1.42 },
    props: [['matSide', -20]],
    figure: {
      ...SUPINE,
      shoulderShift: [0, 0],
      nearArm: { joint: [-27, -12], target: [-15, -23], hand: 'flat', tipAngle: -6 },
    },
    keyframes: [
      { hip: [0, -11.5], spineTilts: [-64, -98, -108], neckTilt: 30 },
      { hip: [0, -13], spineTilts: [-104, -90, -86], neckTilt: 6 },
    ],
    areas: ['lowerBack'],
    arrow: { from: [114, 66], to: [114, 106] },
  },
  'glute-bridge': {
    ...MAT_SCENE,
    motion: { kind: 'repeat', travelMs: 1800, holdMs: 1200, restMs: 700 },
    camera: { center: [-17, -27], scale: 1.34 },
    props: [['matSide', -15]],
    figure: {
      ...SUPINE,
      nearLeg: { target: [42, -7], tipAngle: 0 },
      farLeg: { target: [46, -10], tipAngle: 0 },
    },
    keyframes: [{}, { hip: [-5, -35], spineTilts: [-116, -122, -120], neckTilt: 46, headTilt: -2 }],
    areas: ['glute'],
    arrow: { from: [126, 84], to: [126, 46] },
  },
  'knee-to-chest': {
    ...MAT_SCENE,
    motion: HOLD,
    camera: { center: [-16, -26], scale: 1.34 },
    props: [['matSide', -13]],
    figure: {
      ...SUPINE,
      shoulderShift: [0, 1],
      nearArm: { target: [8, 8], space: 'nearShin', hand: 'grip', lengthScales: [0.85, 0.85] },
      farArm: { target: [2, 9], space: 'nearShin', hand: 'grip', lengthScales: [0.85, 0.85] },
      farLeg: { target: [48, -8], tipAngle: 0 },
    },
    keyframes: [
      { nearLeg: { angles: [-108, -4], tipBend: 25 } },
      { nearLeg: { angles: [-134, -18], tipBend: 30 } },
    ],
    areas: ['glute'],
    arrow: { from: [116, 54], to: [70, 72], sweep: -45 },
  },
  'lying-figure-four': {
    ...MAT_SCENE,
    motion: HOLD,
    camera: { center: [-25, -31], scale: 1.42 },
    props: [['matSide', -25]],
    figure: {
      ...SUPINE,
      shoulderShift: [0, 1],
      nearArm: {
        target: [21, -3],
        space: 'farThigh',
        hand: 'grip',
        tipAngle: -24,
        lengthScales: [0.8, 0.8],
      },
    },
    keyframes: [
      {
        farLeg: { angles: [-103, -4], lengthScales: [1.2, 0.92], tipBend: 5 },
        nearLeg: { joint: [28, -46], target: [-21, -49], isTurnedOut: true, tipBend: -28 },
      },
      {
        farLeg: { angles: [-114, -18], lengthScales: [1.2, 0.92], tipBend: 5 },
        nearLeg: { joint: [22, -48], target: [-29, -46], isTurnedOut: true, tipBend: -28 },
      },
    ],
    areas: ['glute'],
    arrow: { from: [108, 42], to: [62, 70], sweep: -45 },
  },
  'lying-twist': {
    view: 'front',
    motion: { kind: 'hold', travelMs: 3000 },
    isBarefoot: true,
    hasClosedEyes: true,
    camera: { center: [0, -16], scale: 1.22 },
    props: [['matAbove']],
    figure: { ...UPPER_BODY_FRONT, hip: [0, 0], leftArm: { angles: [12, 8] } },
    keyframes: [
      {
        leftLeg: {
          joint: [28, 12],
          target: [12, 46],
          toeDirection: 'outward',
          tipBend: 50,
          isFar: true,
        },
        rightLeg: { joint: [-16, 17], target: [0, 50], toeDirection: 'inward', tipBend: -50 },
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
    arrow: { from: [70, 116], to: [30, 138], sweep: -70 },
  },
};
