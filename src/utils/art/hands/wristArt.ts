import { EXTENSOR_STRETCH, FLEXOR_STRETCH, SIDE_BEND_HANDS } from '../../../data/poses/wrists';
import type { ArtDefinition, ArtShape } from '../../../types/art';
import type { AssistedStretch } from '../../../types/handPose';
import { createArrow } from '../arrows';
import { buildFingerGlidesBackground, buildFingerGlidesFrame } from './fingerGlides';
import { buildForearmTurnsBackground, buildForearmTurnsFrame } from './forearmTurns';
import { createHand } from './hand';
import { createForearmMark, createWristMark } from './handMarks';
import { getHandPose } from './handSpace';
import { buildPrayerStretchBackground, buildPrayerStretchFrame } from './prayerStretch';

function createAssistedStretchArt(stretch: AssistedStretch): ArtDefinition {
  return {
    motion: { kind: 'hold', travelMs: 2000 },
    stillProgress: 1,
    sampleCount: 4,
    buildFrame: (progress) => {
      const pose = getHandPose(stretch.stretchedHand, progress);
      return [
        ...createHand(pose),
        createForearmMark(pose, stretch.markEdge, progress),
        ...createHand(getHandPose(stretch.assistingHand, progress)),
        createArrow(stretch.arrow),
      ];
    },
  };
}

function buildSideBendsFrame(progress: number): ArtShape[] {
  const hands = SIDE_BEND_HANDS.flatMap((motion) => {
    const pose = getHandPose(motion, progress);
    return [...createHand(pose), createWristMark(pose)];
  });
  return [
    ...hands,
    createArrow({ from: [77, 42], to: [163, 42], sweep: 52, isDoubleHeaded: true }),
  ];
}

export const WRIST_ART: Record<string, ArtDefinition> = {
  'wrist-flexor-stretch': createAssistedStretchArt(FLEXOR_STRETCH),
  'wrist-extensor-stretch': createAssistedStretchArt(EXTENSOR_STRETCH),
  'prayer-stretch': {
    motion: { kind: 'hold', travelMs: 2200 },
    stillProgress: 1,
    sampleCount: 4,
    buildBackground: buildPrayerStretchBackground,
    buildFrame: buildPrayerStretchFrame,
  },
  'finger-glides': {
    motion: { kind: 'alternate', travelMs: 1400, holdMs: 700 },
    stillProgress: 0.5,
    sampleCount: 13,
    buildBackground: buildFingerGlidesBackground,
    buildFrame: buildFingerGlidesFrame,
  },
  'wrist-side-bends': {
    motion: { kind: 'repeat', travelMs: 1500, holdMs: 400, restMs: 400 },
    stillProgress: 0,
    sampleCount: 5,
    buildFrame: buildSideBendsFrame,
  },
  'forearm-turns': {
    motion: { kind: 'repeat', travelMs: 1500, holdMs: 700, restMs: 700 },
    stillProgress: 0,
    sampleCount: 17,
    buildBackground: buildForearmTurnsBackground,
    buildFrame: buildForearmTurnsFrame,
  },
};
