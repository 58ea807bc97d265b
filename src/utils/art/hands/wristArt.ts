import {
  EXTENSOR_STRETCH,
  FLEXOR_STRETCH,
  SIDE_BEND_HANDS,
  type AssistedStretch,
} from '../../../data/poses/wrists';
import type { ArtDefinition, ArtShape } from '../../../types/art';
import { createArc, createEllipse } from '../contours';
import { createArrow } from '../shapes';
import { buildFingerGlidesFrame } from './fingerGlides';
import { buildForearmTurnsFrame } from './forearmTurns';
import { createHand } from './hand';
import { getHandPose } from './handSpace';
import { createForearmMark, createRoundedMark } from './marks';
import { buildPrayerStretchFrame } from './prayerStretch';

function createAssistedStretchArt(stretch: AssistedStretch): ArtDefinition {
  return {
    motion: { kind: 'hold', travelMs: 2000 },
    stillProgress: 1,
    keyframeCount: 4,
    buildFrame: (progress) => {
      const pose = getHandPose(stretch.stretchedHand, progress);
      return [
        ...createHand(pose),
        createForearmMark(pose, stretch.markEdge, progress),
        ...createHand(getHandPose(stretch.assistingHand, progress)),
        createArrow(createArc(...stretch.arrow)),
      ];
    },
  };
}

function buildSideBendsFrame(progress: number): ArtShape[] {
  const hands = SIDE_BEND_HANDS.flatMap((motion) => {
    const pose = getHandPose(motion, progress);
    return [...createHand(pose), createRoundedMark([createEllipse(pose.wrist, 8)])];
  });
  return [...hands, createArrow(createArc([120, 130], 98, -116, -64), true)];
}

export const WRIST_ART: Record<string, ArtDefinition> = {
  'wrist-flexor-stretch': createAssistedStretchArt(FLEXOR_STRETCH),
  'wrist-extensor-stretch': createAssistedStretchArt(EXTENSOR_STRETCH),
  'prayer-stretch': {
    motion: { kind: 'hold', travelMs: 2200 },
    stillProgress: 1,
    keyframeCount: 4,
    buildFrame: buildPrayerStretchFrame,
  },
  'finger-glides': {
    motion: { kind: 'cycle', travelMs: 7000 },
    stillProgress: 0,
    keyframeCount: 41,
    buildFrame: buildFingerGlidesFrame,
  },
  'wrist-side-bends': {
    motion: { kind: 'repeat', travelMs: 1500, holdMs: 400, restMs: 400 },
    stillProgress: 0,
    keyframeCount: 7,
    buildFrame: buildSideBendsFrame,
  },
  'forearm-turns': {
    motion: { kind: 'repeat', travelMs: 1500, holdMs: 700, restMs: 700 },
    stillProgress: 0,
    keyframeCount: 25,
    buildFrame: buildForearmTurnsFrame,
  },
};
