import type { ArmPose, Pose } from '../../types/pose';
import { HOLD, STANDING_FRONT, STANDING_SIDE } from './baseFigures';

const ARM_OVERHEAD: ArmPose = { angles: [-98, -142], tipBend: -10 };
const ARM_AT_SIDE: ArmPose = { angles: [78, 86], tipBend: 0 };
const ARM_DOWN_THIGH: ArmPose = { angles: [88, 108], tipBend: 0 };

export const STANDING_POSES: Record<string, Pose> = {
  'sit-to-stand': {
    view: 'side',
    motion: { kind: 'repeat', travelMs: 2200, holdMs: 600, restMs: 600 },
    stillProgress: 0.5,
    camera: { center: [24, -94], scale: 1.08 },
    props: [['floor'], ['chairSide', -10]],
    figure: {
      ...STANDING_SIDE,
      nearLeg: { target: [34, -8], tipAngle: 0 },
      farLeg: { target: [40, -8.4], tipAngle: 0 },
    },
    keyframes: [
      { hip: [0, -52], nearArm: { angles: [70, 20] } },
      { hip: [0, -52], spineTilts: [28, 30, 26], headTilt: -20, nearArm: { angles: [35, 10] } },
      { hip: [7, -66], spineTilts: [42, 40, 32], headTilt: -24, nearArm: { angles: [14, 4] } },
      { hip: [19, -85], spineTilts: [26, 24, 18], headTilt: -18, nearArm: { angles: [35, 22] } },
      { hip: [35, -95.8], nearArm: { angles: [86, 76] } },
    ],
    areas: ['quadriceps'],
    arrow: { from: [80, 112], to: [104, 62], sweep: 30 },
  },
  'standing-side-bend': {
    view: 'front',
    motion: { kind: 'alternate', travelMs: 2000, holdMs: 1200 },
    camera: { center: [0, -103], scale: 1 },
    props: [['floor']],
    figure: { ...STANDING_FRONT, leftArm: ARM_AT_SIDE, rightArm: ARM_AT_SIDE },
    keyframes: [
      {
        hip: [4, -95.6],
        spineTilts: [-2, -15, -30],
        neckTilt: -4,
        leftArm: ARM_DOWN_THIGH,
        rightArm: ARM_OVERHEAD,
      },
      {},
      {
        hip: [-4, -95.6],
        spineTilts: [2, 15, 30],
        neckTilt: 4,
        leftArm: ARM_OVERHEAD,
        rightArm: ARM_DOWN_THIGH,
      },
    ],
    areas: [['right', 'flank']],
    arrow: { from: [64, 50], to: [46, 98], sweep: -50 },
    secondHalf: {
      areas: [['left', 'flank']],
      arrow: { from: [176, 50], to: [194, 98], sweep: 50 },
    },
  },
  'standing-back-extension': {
    view: 'side',
    motion: HOLD,
    camera: { center: [-4, -95], scale: 1.1 },
    props: [['floor']],
    figure: {
      ...STANDING_SIDE,
      nearArm: { target: [-11, -14], space: 'pelvis', tipAngle: 65, lengthScales: [0.9, 0.85] },
    },
    keyframes: [{}, { hip: [6, -95], spineTilts: [0, -12, -26], neckTilt: 8, headTilt: -6 }],
    areas: ['lowerBack'],
    arrow: { from: [80, 38], to: [54, 80], sweep: -50 },
  },
  'desk-back-stretch': {
    view: 'side',
    motion: HOLD,
    hasClosedEyes: true,
    camera: { center: [48, -62], scale: 1.3 },
    props: [['floor'], ['desk', 96]],
    figure: {
      ...STANDING_SIDE,
      nearArm: { target: [103, -87], hand: 'flat', tipAngle: 0 },
      nearLeg: { target: [6, -8], tipAngle: 0 },
      farLeg: { target: [14, -8.4], tipAngle: 0 },
    },
    keyframes: [
      { hip: [22, -94], spineTilts: [48, 50, 52], shoulderShift: [-60, 0] },
      {
        hip: [0, -94],
        spineTilts: [86, 88, 82],
        neckTilt: -8,
        headTilt: 0,
        shoulderShift: [-30, 4],
      },
    ],
    areas: ['spine', 'hamstring'],
    arrow: { from: [102, 22], to: [102, 54] },
  },
  'standing-hip-flexor-stretch': {
    view: 'side',
    motion: HOLD,
    camera: { center: [2, -88], scale: 1.08 },
    props: [['floor'], ['desk', 44]],
    figure: {
      ...STANDING_SIDE,
      nearArm: { target: [-6, -15], space: 'pelvis', tipAngle: 35, lengthScales: [0.9, 0.85] },
      farArm: { target: [44, -87], hand: 'flat', tipAngle: 0 },
      farLeg: { target: [30, -8.4], tipAngle: 0 },
    },
    keyframes: [
      { hip: [0, -89], nearLeg: { target: [-40, -12], tipAngle: 22, toeBend: 22 } },
      {
        hip: [10, -79],
        spineTilts: [-4, 0, 0],
        nearLeg: { target: [-35, -14], tipAngle: 52, toeBend: 52 },
      },
    ],
    areas: ['hipFlexor'],
    arrow: { from: [56, 136], to: [98, 136] },
  },
  'standing-calf-stretch': {
    view: 'side',
    motion: HOLD,
    camera: { center: [12, -90], scale: 1.05 },
    props: [['floor'], ['wallSide', 72]],
    figure: {
      ...STANDING_SIDE,
      nearArm: { target: [68.6, -130], hand: 'flat', tipAngle: -90 },
      farArm: { target: [68.6, -137], hand: 'flat', tipAngle: -90 },
      nearLeg: { target: [-32, -8], tipAngle: 0 },
      farLeg: { target: [34, -8.4], tipAngle: 0 },
    },
    keyframes: [
      { hip: [2, -89.2], spineTilts: [14, 14, 12], headTilt: -16 },
      { hip: [12, -84.3], spineTilts: [24, 22, 18], headTilt: -18 },
    ],
    areas: ['calf'],
    arrow: { from: [58, 100], to: [100, 100] },
  },
  'standing-quad-stretch': {
    view: 'side',
    motion: HOLD,
    camera: { center: [2, -95], scale: 1.1 },
    props: [['floor'], ['wallSide', 54]],
    figure: {
      ...STANDING_SIDE,
      spineTilts: [4, 2, 0],
      shoulderShift: [130, 2],
      nearArm: { target: [43, 0], space: 'nearShin', hand: 'grip' },
      farArm: { target: [50.6, -134], hand: 'flat', tipAngle: -90 },
      farLeg: { target: [2, -8], tipAngle: 0 },
    },
    keyframes: [
      { nearLeg: { angles: [78, 222], tipBend: 40 } },
      { nearLeg: { angles: [96, 240], tipBend: 55 } },
    ],
    areas: ['quadriceps'],
    arrow: { from: [76, 166], to: [58, 122], sweep: 60 },
  },
};
