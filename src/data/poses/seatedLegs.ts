import type { ArmPose, LegPose, Pose, SidePose } from '../../types/pose';
import { HOLD, SEATED_FRONT, SEATED_SIDE } from './baseFigures';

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
    camera: { center: [-2, -73], scale: 1.38 },
    props: [['floor'], ['chairFront']],
    figure: { ...SEATED_FRONT, rightLeg: { joint: [12, -43], target: [10, -5], tipAngle: 0 } },
    keyframes: [
      {
        leftLeg: { joint: [33, -62], target: [-14, -55], toeDirection: 'inward', tipAngle: 235 },
        leftArm: { joint: [29, -80], target: [31, -70], tipAngle: 80 },
        rightArm: { joint: [25, -74], target: [12, -63], tipAngle: 130 },
      },
      {
        spineScale: 0.9,
        headNod: 0.3,
        leftLeg: { joint: [35, -50], target: [-14, -54], toeDirection: 'inward', tipAngle: 235 },
        leftArm: { joint: [29, -72], target: [33, -58], tipAngle: 80 },
        rightArm: { joint: [27, -70], target: [12, -62], tipAngle: 130 },
      },
    ],
    areas: [['left', 'outerHip']],
    arrow: { from: [48, 128], to: [48, 170], sweep: -40 },
  },
  'ankle-point-and-flex': {
    ...CHAIR_SCENE,
    motion: { kind: 'repeat', travelMs: 1100, holdMs: 500, restMs: 500 },
    camera: { center: [66, -42], scale: 2.3 },
    keyframes: [
      { nearLeg: { angles: [-2, 28], tipBend: -18 } },
      { nearLeg: { angles: [-2, 28], tipBend: 52 } },
    ],
    areas: ['calf'],
    arrow: { from: [184, 84], to: [222, 130], sweep: 60, isDoubleHeaded: true },
  },
  'seated-leg-extension': {
    ...CHAIR_SCENE,
    motion: { kind: 'alternate', travelMs: 1400, holdMs: 1000 },
    camera: { center: [26, -72], scale: 1.27 },
    keyframes: [
      { nearLeg: { angles: [-1, 4], tipBend: 6 } },
      {},
      { farLeg: { angles: [-3, 2], tipBend: 6 } },
    ],
    areas: ['quadriceps'],
    secondHalf: { areas: ['farQuadriceps'] },
    arrow: { from: [176, 198], to: [204, 166], sweep: -40 },
  },
  'seated-hamstring-stretch': {
    view: 'side',
    motion: HOLD,
    camera: { center: [24, -62], scale: 1.22 },
    props: [['floor'], ['chairSide', -16]],
    figure: {
      ...SEATED_SIDE,
      nearLeg: { target: [77, -9.5], tipAngle: -62 },
      farLeg: { target: [42, -8.5], tipAngle: 0 },
      nearArm: { target: [32, -10.5], space: 'farThigh', hand: 'flat', tipAngle: 10 },
    },
    keyframes: [{}, { spineTilts: [28, 32, 30], neckTilt: 4 }],
    areas: ['hamstring'],
    arrow: { from: [166, 62], to: [186, 106], sweep: 45 },
  },
};
