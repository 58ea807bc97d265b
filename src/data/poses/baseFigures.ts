import type { ArtMotion } from '../../types/art';
import type { FrontFigure, SideFigure } from '../../types/pose';

export const HOLD: ArtMotion = { kind: 'hold', travelMs: 2400 };

export const SEATED_SIDE: SideFigure = {
  hip: [0, -52],
  spineTilts: [0, 0, 0],
  neckTilt: 8,
  headTilt: -8,
  shoulderShift: [0, 0],
  nearArm: { target: [24, -11.4], space: 'nearThigh', hand: 'flat', tipAngle: 8 },
  nearLeg: { target: [43, -8], tipAngle: 0 },
  farLeg: { target: [51, -9], tipAngle: 0 },
};

export const STANDING_SIDE: SideFigure = {
  ...SEATED_SIDE,
  hip: [0, -95.8],
  nearArm: { angles: [92, 82] },
  nearLeg: { target: [-2, -8], tipAngle: 0 },
  farLeg: { target: [5, -8.4], tipAngle: 0 },
};

/** For crops above the hips. */
export const UPPER_BODY_SIDE: SideFigure = {
  ...SEATED_SIDE,
  nearArm: { angles: [86, 62] },
  farLeg: undefined,
};

/** For crops above the hips. */
export const UPPER_BODY_FRONT: FrontFigure = {
  hip: [0, -54],
  spineTilts: [0, 0, 0],
  spineScale: 1,
  chestTurn: 0,
  neckTilt: 0,
  headTilt: 0,
  headTurn: 0,
  headNod: 0,
  shoulderOffset: [0, 0],
  leftArm: { angles: [80, 100] },
};

export const STANDING_FRONT: FrontFigure = {
  ...UPPER_BODY_FRONT,
  hip: [0, -96],
  leftLeg: { target: [13, -7], tipAngle: 0 },
};
