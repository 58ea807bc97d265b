import type { ArmPose, LegPose, Pose, SidePose } from '../../types/pose';
import { HOLD, SEATED_SIDE, UPPER_BODY_FRONT } from './baseFigures';

const HAND_ON_SEAT: ArmPose = { target: [3, -45], hand: 'grip', tipAngle: 85 };
const NEAR_LEG_DOWN: LegPose = { angles: [1, 92], tipBend: -2 };
const FAR_LEG_DOWN: LegPose = { angles: [0, 82], tipBend: 8 };

const CHAIR_SCENE = {
  view: 'side',
  camera: { center: [22, -72], scale: 1.3 },
  props: [['floor'], ['chairSide']],
  figure: { ...SEATED_SIDE, nearArm: HAND_ON_SEAT, nearLeg: NEAR_LEG_DOWN, farLeg: FAR_LEG_DOWN },
} satisfies Partial<SidePose>;

export const SEATED_LEG_POSES: Record<string, Pose> = {
  'seated-march': {
    ...CHAIR_SCENE,
    motion: { kind: 'alternate', travelMs: 750, holdMs: 150 },
    keyframes: [
      { nearLeg: { angles: [-32, 88], tipBend: 12 } },
      {},
      { farLeg: { angles: [-32, 84], tipBend: 12 } },
    ],
    areas: ['quadriceps'],
    secondHalf: { areas: ['farQuadriceps'] },
    arrow: { from: [176, 142], to: [176, 98] },
  },
  'seated-figure-four': {
    view: 'front',
    motion: HOLD,
    camera: { center: [-4, -74], scale: 1.3 },
    props: [['floor'], ['chairFront']],
    figure: {
      ...UPPER_BODY_FRONT,
      hip: [0, -60],
      rightLeg: { joint: [11, -36], target: [10, -1], tipAngle: 0, isFar: true },
    },
    keyframes: [
      {
        spineScale: 0.96,
        leftLeg: { joint: [37, -57], target: [-19, -49], toeDirection: 'outward', tipBend: 45 },
        leftArm: { joint: [29, -85], target: [36, -69], tipAngle: 70, isHandFlipped: true },
        rightArm: { joint: [24, -78], target: [9, -63], tipAngle: 125, isHandFlipped: true },
      },
      {
        spineScale: 0.88,
        headNod: 0.35,
        leftLeg: { joint: [39, -46], target: [-19, -48], toeDirection: 'outward', tipBend: 52 },
        leftArm: { joint: [33, -79], target: [38, -60], tipAngle: 85, isHandFlipped: true },
        rightArm: { joint: [26, -75], target: [9, -61], tipAngle: 125, isHandFlipped: true },
      },
    ],
    areas: [['left', 'outerHip']],
    arrow: { from: [44, 124], to: [46, 168], sweep: -40 },
  },
  'ankle-point-and-flex': {
    ...CHAIR_SCENE,
    motion: { kind: 'repeat', travelMs: 1100, holdMs: 500, restMs: 500 },
    camera: { center: [68, -38], scale: 2.2 },
    stillProgress: 0,
    sampleCount: 7,
    keyframes: [
      { nearLeg: { angles: [-2, 24], tipBend: -20 } },
      { nearLeg: { angles: [-2, 24], tipBend: 58 } },
    ],
    areas: ['calf'],
    arrow: { from: [178, 62], to: [216, 118], sweep: 70, isDoubleHeaded: true },
  },
  'seated-leg-extension': {
    ...CHAIR_SCENE,
    motion: { kind: 'alternate', travelMs: 1400, holdMs: 1000 },
    camera: { center: [32, -70], scale: 1.22 },
    sampleCount: 11,
    keyframes: [
      { nearLeg: { angles: [-1, 4], tipBend: 6 } },
      {},
      { farLeg: { angles: [-3, 2], tipBend: 6 } },
    ],
    areas: ['quadriceps'],
    secondHalf: { areas: [] },
    arrow: { from: [200, 184], to: [222, 138], sweep: -30 },
  },
  'seated-hamstring-stretch': {
    view: 'side',
    motion: HOLD,
    camera: { center: [26, -64], scale: 1.2 },
    props: [['floor'], ['chairSide', -9]],
    figure: {
      ...SEATED_SIDE,
      hip: [0, -52],
      nearLeg: { target: [77, -8.5], tipAngle: -66 },
      farLeg: { target: [42, -8.5], tipAngle: 0 },
      nearArm: {
        target: [30, -8],
        space: 'nearThigh',
        tipAngle: 42,
        lengthScales: [0.94, 0.94],
      },
    },
    keyframes: [{ spineTilts: [6, 6, 6] }, { spineTilts: [28, 32, 30], neckTilt: 4 }],
    areas: ['hamstring'],
    arrow: { from: [174, 66], to: [192, 110], sweep: 45 },
  },
};
