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
  props: [['chairSide']],
  figure: { ...SEATED_SIDE, farLeg: undefined },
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
    arrow: { from: [200, 112], to: [158, 112] },
  },
  'side-neck-stretch': {
    ...FRONT_CROP,
    motion: HOLD,
    hasClosedEyes: true,
    keyframes: [{}, { neckTilt: -16, headTilt: -19 }],
    areas: [['right', 'neck']],
    arrow: { from: [48, 72], to: [42, 126], sweep: -55 },
  },
  'neck-rotation': {
    ...FRONT_CROP,
    motion: HOLD,
    keyframes: [{}, { headTurn: -1 }],
    areas: [['right', 'neck']],
    arrow: { from: [78, 108], to: [34, 88], sweep: 60 },
  },
  'chin-to-chest': {
    ...SIDE_CROP,
    motion: HOLD,
    hasClosedEyes: true,
    keyframes: [{}, { spineTilts: [0, 0, 5], neckTilt: 28, headTilt: 16 }],
    areas: ['nape'],
    arrow: { from: [205, 84], to: [190, 146], sweep: 65 },
  },
  'diagonal-neck-stretch': {
    ...FRONT_CROP,
    motion: { kind: 'hold', travelMs: 3000 },
    hasClosedEyes: true,
    keyframes: [
      {},
      { headTurn: -0.75 },
      { headTurn: -0.8, headNod: 0.75, neckTilt: -16, headTilt: -12 },
    ],
    areas: [
      ['right', 'neck'],
      ['right', 'trapezius'],
    ],
    arrow: { from: [56, 116], to: [34, 156] },
  },
  'half-neck-roll': {
    ...FRONT_CROP,
    motion: { kind: 'repeat', travelMs: 4000, holdMs: 500, restMs: 500 },
    stillProgress: 0.5,
    hasClosedEyes: true,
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
    arrow: { from: [44, 112], to: [196, 112], sweep: -150, isDoubleHeaded: true },
  },
};
