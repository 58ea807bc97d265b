import type { FrontPose, Pose, SidePose } from '../../types/pose';
import { HOLD, UPPER_BODY_FRONT, UPPER_BODY_SIDE } from './baseFigures';

const FRONT_CROP = {
  view: 'front',
  camera: { center: [0, -118], scale: 2.95 },
  props: [],
  figure: UPPER_BODY_FRONT,
} satisfies Partial<FrontPose>;

const SIDE_CROP = {
  view: 'side',
  camera: { center: [3, -114], scale: 2.8 },
  props: [],
  figure: UPPER_BODY_SIDE,
} satisfies Partial<SidePose>;

export const NECK_POSES: Record<string, Pose> = {
  'chin-tuck': {
    ...SIDE_CROP,
    motion: { kind: 'repeat', travelMs: 1200, holdMs: 2000, restMs: 700 },
    camera: { center: [5, -117], scale: 2.9 },
    keyframes: [
      { neckTilt: 30, headTilt: -32 },
      { neckTilt: -6, headTilt: 11 },
    ],
    areas: ['nape'],
    arrow: { from: [218, 132], to: [178, 132] },
  },
  'side-neck-stretch': {
    ...FRONT_CROP,
    motion: HOLD,
    hasClosedEyes: true,
    camera: { center: [-2, -118], scale: 2.95 },
    keyframes: [{}, { neckTilt: -16, headTilt: -19 }],
    areas: [['right', 'neck']],
    arrow: { from: [36, 84], to: [48, 152], sweep: -70 },
  },
  'neck-rotation': {
    ...FRONT_CROP,
    motion: HOLD,
    keyframes: [{}, { headTurn: -1 }],
    areas: [['right', 'neck']],
    arrow: { from: [178, 80], to: [168, 116], sweep: 190, arcScale: 2 },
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
    camera: { center: [-6, -118], scale: 2.95 },
    keyframes: [
      {},
      { headTurn: -0.8 },
      { headTurn: -0.9, headNod: 0.9, neckTilt: -22, headTilt: -12 },
    ],
    areas: [['right', 'neck']],
    arrow: { from: [66, 140], to: [34, 172] },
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
    arrow: { from: [70, 144], to: [22, 100], sweep: 55, isPaired: true },
  },
};
