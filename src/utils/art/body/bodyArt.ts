import { FLOOR_POSES } from '../../../data/poses/floor';
import { NECK_POSES } from '../../../data/poses/neck';
import { SEATED_BACK_POSES } from '../../../data/poses/seatedBack';
import { SEATED_LEG_POSES } from '../../../data/poses/seatedLegs';
import { SHOULDER_POSES } from '../../../data/poses/shoulders';
import { STANDING_POSES } from '../../../data/poses/standing';
import type { ArtDefinition, ArtShape } from '../../../types/art';
import type { Pose } from '../../../types/pose';
import { createArrow } from '../arrows';
import { ART_SIZE, transformShapes } from '../shapes';
import { clampNumber, type Transform } from '../vector';
import type { FigureStyle } from './figureStyle';
import { buildFrontFigure } from './frontFigure';
import { interpolateFigure } from './keyframes';
import { buildProp } from './props';
import { buildSideFigure } from './sideFigure';

const DEFAULT_SAMPLE_COUNT = 5;

function getStillProgress(pose: Pose): number {
  return pose.stillProgress ?? (pose.motion.kind === 'alternate' ? 0 : 1);
}

/** Returns the opacity of the first half's cues, which fade out as `progress` nears 0.5. */
function getFirstHalfOpacity(progress: number): number {
  return clampNumber((0.5 - progress) * 4, 0, 1);
}

/** A mark fades in as the figure reaches a still frame at progress 1. Otherwise it is constant. */
function getMarkOpacity(pose: Pose, progress: number): number {
  if (pose.secondHalf) return getFirstHalfOpacity(progress);
  return getStillProgress(pose) === 1 ? 1 - (1 - progress) ** 2 : 1;
}

function buildFigure(pose: Pose, progress: number): ArtShape[] {
  const createStyle = <Area>(
    areas: readonly Area[],
    secondHalfAreas: readonly Area[] = [],
  ): FigureStyle<Area> => ({
    isBarefoot: pose.isBarefoot ?? false,
    hasClosedEyes: pose.hasClosedEyes ?? false,
    marks: [
      ...areas.map((area) => ({ area, opacity: getMarkOpacity(pose, progress) })),
      ...secondHalfAreas.map((area) => ({ area, opacity: getFirstHalfOpacity(1 - progress) })),
    ],
  });
  if (pose.view === 'side') {
    const figure = interpolateFigure(pose.figure, pose.keyframes, progress);
    return buildSideFigure(figure, createStyle(pose.areas, pose.secondHalf?.areas));
  }
  const figure = interpolateFigure(pose.figure, pose.keyframes, progress);
  const style = createStyle(pose.areas, pose.secondHalf?.areas);
  return buildFrontFigure(figure, style, pose.view === 'back');
}

function buildArrows({ arrow, secondHalf }: Pose, progress: number): ArtShape[] {
  if (!secondHalf?.arrow) return [createArrow(arrow)];
  return [
    { ...createArrow(arrow), opacity: getFirstHalfOpacity(progress) },
    { ...createArrow(secondHalf.arrow), opacity: getFirstHalfOpacity(1 - progress) },
  ];
}

function createPoseArt(pose: Pose): ArtDefinition {
  const { center, scale } = pose.camera;
  const camera: Transform = (point) => [
    ART_SIZE / 2 + (point[0] - center[0]) * scale,
    ART_SIZE / 2 + (point[1] - center[1]) * scale,
  ];
  return {
    motion: pose.motion,
    stillProgress: getStillProgress(pose),
    sampleCount: pose.sampleCount ?? DEFAULT_SAMPLE_COUNT,
    buildBackground: () =>
      pose.props.flatMap(([kind, x]) => transformShapes(buildProp(kind, x), camera)),
    buildFrame: (progress) => [
      ...transformShapes(buildFigure(pose, progress), camera),
      ...buildArrows(pose, progress),
    ],
  };
}

const POSES: Record<string, Pose> = {
  ...NECK_POSES,
  ...SHOULDER_POSES,
  ...SEATED_BACK_POSES,
  ...SEATED_LEG_POSES,
  ...STANDING_POSES,
  ...FLOOR_POSES,
};

export const BODY_ART: Record<string, ArtDefinition> = Object.fromEntries(
  Object.entries(POSES).map(([artAsset, pose]) => [artAsset, createPoseArt(pose)]),
);
