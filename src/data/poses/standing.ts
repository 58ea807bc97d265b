import type { ArmPose, Pose } from '../../types/pose';
import { HOLD, STANDING_FRONT, STANDING_SIDE } from './baseFigures';

const ARM_OVERHEAD: ArmPose = { angles: [-106, -150], tipBend: -10 };
const ARM_AT_SIDE: ArmPose = { angles: [78, 86], tipBend: 0 };
const ARM_DOWN_THIGH: ArmPose = { angles: [90, 112], tipBend: 0 };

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
    sampleCount: 13,
    keyframes: [
      { hip: [0, -52], nearArm: { angles: [70, 20] } },
      { hip: [0, -52], spineTilts: [28, 30, 26], headTilt: -20, nearArm: { angles: [35, 10] } },
      { hip: [7, -66], spineTilts: [42, 40, 32], headTilt: -24, nearArm: { angles: [14, 4] } },
      { hip: [19, -85], spineTilts: [26, 24, 18], headTilt: -18, nearArm: { angles: [35, 22] } },
      { hip: [35, -95.8], nearArm: { angles: [86, 76] } },
    ],
    areas: ['quadriceps'],
    arrow: { from: [184, 100], to: [192, 54], sweep: -30 },
  },
  'standing-side-bend': {
    view: 'front',
    motion: { kind: 'alternate', travelMs: 2000, holdMs: 1200 },
    camera: { center: [0, -103], scale: 1 },
    props: [['floor']],
    figure: { ...STANDING_FRONT, leftArm: ARM_AT_SIDE, rightArm: ARM_AT_SIDE },
    sampleCount: 17,
    keyframes: [
      {
        hip: [6, -95.2],
        spineTilts: [-3, -19, -38],
        neckTilt: -4,
        leftArm: ARM_DOWN_THIGH,
        rightArm: ARM_OVERHEAD,
      },
      {},
      {
        hip: [-6, -95.2],
        spineTilts: [3, 19, 38],
        neckTilt: 4,
        leftArm: ARM_OVERHEAD,
        rightArm: ARM_DOWN_THIGH,
      },
    ],
    areas: [['right', 'flank']],
    arrow: { from: [60, 56], to: [46, 104], sweep: -50 },
    secondHalf: {
      areas: [['left', 'flank']],
      arrow: { from: [180, 56], to: [194, 104], sweep: 50 },
    },
  },
  'standing-back-extension': {
    view: 'side',
    motion: HOLD,
    camera: { center: [-4, -95], scale: 1.1 },
    props: [['floor']],
    figure: {
      ...STANDING_SIDE,
      nearArm: { target: [-13, -17], space: 'pelvis', tipAngle: 76, lengthScales: [0.92, 0.88] },
    },
    keyframes: [{}, { hip: [6, -95], spineTilts: [3, -12, -27], neckTilt: 10, headTilt: -4 }],
    areas: ['abdomen'],
    arrow: { from: [74, 42], to: [52, 84], sweep: -50 },
  },
  'desk-back-stretch': {
    view: 'side',
    motion: HOLD,
    hasClosedEyes: true,
    camera: { center: [52, -68], scale: 1.22 },
    props: [['floor'], ['desk', 96]],
    figure: {
      ...STANDING_SIDE,
      isHeadInFront: true,
      nearArm: { target: [103, -87], hand: 'flat', tipAngle: 0 },
      nearLeg: { target: [6, -8], tipAngle: 0 },
      farLeg: { target: [14, -8.4], tipAngle: 0 },
    },
    keyframes: [
      { hip: [10, -95], spineTilts: [70, 70, 68], neckTilt: 0, shoulderShift: [-30, 0] },
      {
        hip: [0, -94],
        spineTilts: [86, 88, 82],
        neckTilt: -12,
        headTilt: -4,
        shoulderShift: [-30, 4],
      },
    ],
    areas: ['spine', 'hamstring'],
    arrow: { from: [98, 18], to: [98, 48] },
  },
  'standing-hip-flexor-stretch': {
    view: 'side',
    motion: HOLD,
    camera: { center: [8, -84], scale: 1.07 },
    props: [['floor'], ['desk', 50]],
    figure: {
      ...STANDING_SIDE,
      nearArm: {
        target: [-9, -17],
        space: 'pelvis',
        hand: 'grip',
        tipAngle: 45,
        lengthScales: [0.9, 0.85],
      },
      farArm: { target: [53, -87], hand: 'flat', tipAngle: 0 },
      farLeg: { target: [39, -8.4], tipAngle: 0 },
    },
    keyframes: [
      { hip: [3, -85], nearLeg: { target: [-47, -13], tipAngle: 30, toeBend: 30 } },
      {
        hip: [11, -79],
        spineTilts: [-4, 0, 0],
        nearLeg: { target: [-43, -14], tipAngle: 48, toeBend: 48 },
      },
    ],
    areas: ['hipFlexor'],
    arrow: { from: [44, 122], to: [86, 122] },
  },
  'standing-calf-stretch': {
    view: 'side',
    motion: HOLD,
    camera: { center: [17, -86], scale: 1.07 },
    props: [['floor'], ['wallSide', 82]],
    figure: {
      ...STANDING_SIDE,
      nearArm: { target: [79, -122], hand: 'edgeOn', tipAngle: -90 },
      farArm: { target: [79, -130], hand: 'edgeOn', tipAngle: -90 },
      nearLeg: { target: [-26, -8], tipAngle: 0 },
      farLeg: { target: [40, -8.4], tipAngle: 0 },
    },
    keyframes: [
      { hip: [10, -88.3], spineTilts: [17, 17, 15], headTilt: -16 },
      { hip: [18, -84.3], spineTilts: [24, 22, 18], headTilt: -18 },
    ],
    areas: ['calf'],
    arrow: { from: [52, 98], to: [94, 98] },
  },
  'standing-quad-stretch': {
    view: 'side',
    motion: HOLD,
    camera: { center: [2, -96], scale: 1.08 },
    props: [['floor'], ['wallSide', 54]],
    figure: {
      ...STANDING_SIDE,
      spineTilts: [4, 2, 0],
      shoulderShift: [130, 2],
      nearArm: { target: [46, 7], space: 'nearShin', hand: 'grip', lengthScales: [0.92, 0.92] },
      farArm: { target: [50.6, -134], hand: 'edgeOn', tipAngle: -90 },
      farLeg: { target: [2, -8], tipAngle: 0 },
    },
    keyframes: [
      { nearLeg: { angles: [88, 226], tipBend: 40 } },
      { nearLeg: { angles: [100, 242], tipBend: 44 } },
    ],
    areas: ['quadriceps'],
    arrow: { from: [92, 178], to: [62, 146], sweep: 45 },
  },
};
