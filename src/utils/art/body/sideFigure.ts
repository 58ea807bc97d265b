import type { ArtShape, Point } from '../../../types/art';
import type { ArmPose, LegPose, SideArea, SideFigure, TargetSpace } from '../../../types/pose';
import { createCorner } from '../anchors';
import { createClosedCurve, createOpenCurve, createParabola } from '../contours';
import { createFill, createLines, createOutlinedShape, transformShapes } from '../shapes';
import { movePoint, type Transform } from '../vector';
import { buildArm, getShoulderMark, traceCuff } from './arms';
import { buildMarks, type FigureStyle } from './figureStyle';
import { buildFoot, traceTrouserLeg } from './legs';
import type { BoneProfile } from './limbEdges';
import { buildProfileHead } from './profileHead';
import { getBodyMarks, getQuadricepsMark } from './sideMarks';
import { ARM_LENGTHS, LEG_LENGTHS, type Limb, solveLimb, solveSpine, type Spine } from './skeleton';

// prettier-ignore
const LEG_PROFILES: readonly BoneProfile[] = [
  { widths: [[0.35, 9, 8.8]] },
  { jointRadii: [9.6, 13], widths: [[0.15, 9.7, 12.4], [0.38, 9.3, 9.2], [0.76, 7.8, 6.8]] },
  { jointRadii: [6.3, 5.2], widths: [[0.28, 5.4, 6.7], [0.62, 4.1, 4.9], [0.86, 3.6, 3.7]] },
];

function buildNeck({ collar, neck, head }: Spine): ArtShape[] {
  const contour = createOpenCurve([
    collar([-6.2, 2]),
    neck([-4.9, 0]),
    head([-6.4, 4]),
    head([3, 5]),
    neck([4.3, 0]),
    collar([5.2, 5]),
  ]);
  const shadow = createClosedCurve([
    createCorner(head([-1.6, 8])),
    head([0.4, 13]),
    createCorner(neck([4, 3])),
    createCorner(head([3.4, 9])),
  ]);
  return [createOutlinedShape([contour], 'skin'), createFill([shadow], 'skinShade')];
}

function buildShirt({ hem, waist, ribs, bust, chest, collar }: Spine): ArtShape[] {
  const contour = createClosedCurve([
    createCorner(hem([-10.8, 0])),
    waist([-8.8, 0]),
    ribs([-9.1, 0]),
    bust([-10.4, 0]),
    chest([-10.2, 0]),
    createCorner(collar([-6.2, -1.2])),
    collar([-0.6, 1.6]),
    createCorner(collar([5.4, 2.6])),
    chest([9.6, 0.5]),
    bust([12.6, 0]),
    ribs([11, 0]),
    waist([10.2, 0]),
    createCorner(hem([10.8, 0])),
    hem([0, 1.4]),
  ]);
  const collarSeam = createParabola([collar([-6.6, 1]), collar([-0.8, 3.5]), collar([5.8, 4.4])]);
  const fold = createParabola([waist([6.5, 2]), waist([2.5, 4.2]), waist([-2.5, 4.8])]);
  return [createOutlinedShape([contour], 'shirt'), createLines([collarSeam, fold], 'shirtShade')];
}

/** The sleeve is open at the top of the shoulder, where it blends into the shirt. */
function buildSleevedArm(arm: Limb, pose: ArmPose, isFar: boolean): ArtShape[] {
  const sleeve = createOpenCurve([
    arm.upper([-1.5, -4.6]),
    arm.upper([4, -5.7]),
    ...traceCuff(arm),
    arm.upper([4, 5.7]),
    arm.upper([-1.5, 4.6]),
  ]);
  return [
    ...buildArm(arm, pose, isFar),
    createOutlinedShape([sleeve], isFar ? 'shirtShade' : 'shirt'),
  ];
}

/** Returns the shapes of `figure` in scene units, back to front. */
export function buildSideFigure(figure: SideFigure, style: FigureStyle<SideArea>): ArtShape[] {
  const spine = solveSpine(figure);
  const nearLeg = solveLimb(figure.hip, figure.nearLeg, LEG_LENGTHS, 1);
  const farLeg = solveLimb(figure.hip, figure.farLeg ?? figure.nearLeg, LEG_LENGTHS, 1);
  const spaces: Record<TargetSpace, Transform> = {
    pelvis: spine.pelvis,
    chest: spine.chest,
    nearThigh: nearLeg.upper,
    nearShin: nearLeg.lower,
    farThigh: farLeg.upper,
  };
  const shoulder: Point = spine.chest(
    movePoint([-1.2, 0.5], ...(figure.shoulderShift ?? ([0, 0] as const))),
  );

  const solveArm = (pose: ArmPose): Limb => {
    const scenePose =
      'target' in pose && pose.space ? { ...pose, target: spaces[pose.space](pose.target) } : pose;
    return solveLimb(shoulder, scenePose, ARM_LENGTHS, -1);
  };
  const buildLeg = (leg: Limb, pose: LegPose, isFar: boolean): ArtShape[] => [
    ...buildFoot(leg, pose, {
      facing: pose.isTurnedOut ? -1 : 1,
      isBarefoot: style.isBarefoot,
      isFar,
    }),
    createOutlinedShape(
      [createOpenCurve(traceTrouserLeg(spine.waist([0, 0]), leg, LEG_PROFILES))],
      isFar ? 'trousersShade' : 'trousers',
    ),
  ];

  const nearArm = solveArm(figure.nearArm);
  const nearArmShapes = [
    ...buildSleevedArm(nearArm, figure.nearArm, false),
    ...buildMarks(style, { shoulder: getShoulderMark(nearArm) }),
  ];
  const head = transformShapes(buildProfileHead(style.hasClosedEyes), spine.head);
  return [
    ...(figure.farArm ? buildSleevedArm(solveArm(figure.farArm), figure.farArm, true) : []),
    ...(figure.farLeg ? buildLeg(farLeg, figure.farLeg, true) : []),
    ...buildMarks(style, { farQuadriceps: getQuadricepsMark(farLeg) }),
    ...buildLeg(nearLeg, figure.nearLeg, false),
    ...buildNeck(spine),
    ...buildShirt(spine),
    ...buildMarks(style, getBodyMarks(spine, nearLeg)),
    ...(figure.isHeadInFront ? [...nearArmShapes, ...head] : [...head, ...nearArmShapes]),
  ];
}
