import type { FrontPose, Pose, SidePose } from '../../types/pose';
import { HOLD, SEATED_SIDE, UPPER_BODY_FRONT } from './baseFigures';

const FRONT_CROP = {
  view: 'front',
  camera: { center: [0, -115], scale: 2.6 },
  props: [],
  figure: UPPER_BODY_FRONT,
} satisfies Partial<FrontPose>;

const SIDE_CROP = {
  view: 'side',
  camera: { center: [3, -114], scale: 2.8 },
  props: [],
  figure: { ...SEATED_SIDE, nearArm: { angles: [88, 80] }, farLeg: undefined },
} satisfies Partial<SidePose>;

export const NECK_POSES: Record<string, Pose> = {
  'chin-tuck': {
    ...SIDE_CROP,
    motion: { kind: 'repeat', travelMs: 1200, holdMs: 2000, restMs: 700 },
    keyframes: [
      { neckTilt: 30, headTilt: -32 },
      { neckTilt: -6, headTilt: 11 },
    ],
    areas: ['nape'],
    arrow: { from: [208, 130], to: [164, 130] },
  },
  'side-neck-stretch': {
    ...FRONT_CROP,
    motion: HOLD,
    hasClosedEyes: true,
    keyframes: [{}, { neckTilt: -16, headTilt: -19 }],
    areas: [['right', 'neck']],
    arrow: { from: [172, 62], to: [118, 28], sweep: -55 },
  },
  'neck-rotation': {
    ...FRONT_CROP,
    motion: HOLD,
    keyframes: [{}, { headTurn: -1 }],
    areas: [['right', 'neck']],
    arrow: { from: [76, 96], to: [28, 94], sweep: 40 },
  },
  'chin-to-chest': {
    ...SIDE_CROP,
    motion: HOLD,
    hasClosedEyes: true,
    camera: { center: [9, -112], scale: 2.7 },
    keyframes: [{}, { spineTilts: [0, 0, 3], neckTilt: 30, headTilt: 18 }],
    areas: ['nape'],
    arrow: { from: [200, 96], to: [172, 160], sweep: 65 },
  },
  'diagonal-neck-stretch': {
    ...FRONT_CROP,
    motion: { kind: 'hold', travelMs: 3000 },
    hasClosedEyes: true,
    keyframes: [
      {},
      { headTurn: -0.8 },
      { headTurn: -0.9, headNod: 0.9, neckTilt: -22, headTilt: -12 },
    ],
    areas: [['right', 'neck']],
    arrow: { from: [46, 108], to: [42, 158], sweep: -30 },
  },
  'half-neck-roll': {
    ...FRONT_CROP,
    motion: { kind: 'repeat', travelMs: 4000, holdMs: 500, restMs: 500 },
    stillProgress: 0.5,
    hasClosedEyes: true,
    sampleCount: 9,
    keyframes: [
      { neckTilt: -16, headTilt: -18 },
      { neckTilt: -11, headTilt: -10, headNod: 0.75, headTurn: -0.2 },
      { headNod: 1 },
      { neckTilt: 11, headTilt: 10, headNod: 0.75, headTurn: 0.2 },
      { neckTilt: 16, headTilt: 18 },
    ],
    areas: [
      ['left', 'trapezius'],
      ['right', 'trapezius'],
    ],
    arrow: { from: [82, 132], to: [32, 90], sweep: 60, isPaired: true },
  },
};
