import type { ArtShape, Point } from '../../../types/art';
import type { ArmPose, LegPose, SideArea, SideFigure, TargetSpace } from '../../../types/pose';
import { createClosedCurve, createOpenCurve } from '../contours';
import { createLines, createOutlinedShape, transformShapes } from '../shapes';
import { getAngle, interpolatePoint, movePoint, normalizeAngle, type Transform } from '../vector';
import { createCorner } from './anchors';
import { buildArm, traceCuff } from './arms';
import { buildMarks, type FigureStyle } from './figureStyle';
import { buildFoot, traceTrouserLeg } from './legs';
import type { BoneProfile } from './limbEdges';
import { buildProfileHead } from './profileHead';
import { ARM_LENGTHS, LEG_LENGTHS, type Limb, solveLimb, solveSpine, type Spine } from './skeleton';

// prettier-ignore
const LEG_PROFILES: readonly BoneProfile[] = [
  { widths: [[0.1, 7.5, 7.8]] },
  { jointRadii: [9.6, 12.2], widths: [[0.33, 9.4, 9.4], [0.75, 7.2, 6.9]] },
  { jointRadii: [5.9, 5.4], widths: [[0.3, 4.9, 6.8], [0.62, 4.1, 4.9], [0.86, 3.6, 3.7]] },
];

function buildNeck({ collar, neck, head }: Spine): ArtShape {
  const contour = createOpenCurve([
    collar([-6.2, 2]),
    neck([-4.9, 0]),
    head([-6.4, 4]),
    head([3, 5]),
    neck([4.3, 0]),
    collar([5.2, 5]),
  ]);
  return createOutlinedShape([contour], 'skin');
}

function buildShirt({ hem, waist, ribs, bust, chest, collar }: Spine): ArtShape[] {
  const contour = createClosedCurve([
    createCorner(hem([-12.2, 0])),
    waist([-9.6, 0]),
    ribs([-9.4, 0]),
    bust([-10.4, 0]),
    chest([-10.2, 0]),
    createCorner(collar([-6.2, -1.2])),
    collar([-0.6, 1.6]),
    createCorner(collar([5.4, 2.6])),
    chest([9.6, 0.5]),
    bust([13, 0]),
    ribs([10.6, 0]),
    waist([9.8, 0]),
    createCorner(hem([10.8, 0])),
    hem([0, 1.4]),
  ]);
  const fold = createOpenCurve([waist([6.5, 2]), waist([2.5, 4.2]), waist([-2.5, 4.8])]);
  return [createOutlinedShape([contour], 'shirt'), createLines([fold], 'shirtShade')];
}

/** The sleeve is open at the top of the shoulder, where it blends into the shirt. */
function buildSleevedArm(arm: Limb, pose: ArmPose, isFar: boolean): ArtShape[] {
  const sleeve = createOpenCurve([
    arm.upper([-1.5, -5]),
    arm.upper([5, -6]),
    ...traceCuff(arm),
    arm.upper([5, 6]),
    arm.upper([-1.5, 5]),
  ]);
  return [
    buildArm(arm, pose, isFar),
    createOutlinedShape([sleeve], isFar ? 'shirtShade' : 'shirt'),
  ];
}

function buildBodyMarks(spine: Spine, leg: Limb, style: FigureStyle<SideArea>): ArtShape[] {
  const { pelvis, hem, waist, ribs, bust, chest, collar, neck, head } = spine;
  const { root, upper, lower, upperAngle } = leg;
  const backAngle = getAngle(root, pelvis([-1, 0]));
  const gluteAngle = backAngle + normalizeAngle(upperAngle + 90 - backAngle) / 2;
  const gluteCenter = movePoint(movePoint(root, gluteAngle, 6.4), upperAngle, 1.5);
  return buildMarks(style, {
    nape: [head([-3.6, 7]), neck([-2, 1]), chest([-6.6, -2]), 3],
    chest: [collar([3, 5]), chest([6.4, 2]), bust([8.6, 4]), 4.4],
    upperBack: [
      collar([-4.6, 2]),
      interpolatePoint(chest([-6.6, 0]), bust([-6.6, 0]), 0.6),
      ribs([-5.6, 3]),
      4.6,
    ],
    lowerBack: [bust([-6, 4]), waist([-4.8, -2]), hem([-7.4, 1]), 5.4],
    spine: [chest([-6.6, -2]), ribs([-5, 0]), hem([-8, 0]), 5],
    glute: [pelvis([-6.8, -6]), gluteCenter, upper([16, 5]), 6.4],
    hipFlexor: [hem([5.4, 1]), upper([3, -4.4]), upper([21, -4.6]), 6],
    quadriceps: [upper([9, -4]), upper([24, -3]), upper([40, -2]), 6.4],
    hamstring: [upper([7, 5.4]), upper([24, 3.4]), upper([42, 1.8]), 6],
    calf: [lower([2, 1]), lower([15, 1.6]), lower([33, 0.6]), 5.4],
  });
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
    ...buildFoot(leg, pose, { facing: 1, isBarefoot: style.isBarefoot, isFar }),
    createOutlinedShape(
      [createOpenCurve(traceTrouserLeg(spine.waist([0, 0]), leg, LEG_PROFILES))],
      isFar ? 'trousersShade' : 'trousers',
    ),
  ];

  const nearArm = solveArm(figure.nearArm);
  return [
    ...(figure.farArm ? buildSleevedArm(solveArm(figure.farArm), figure.farArm, true) : []),
    ...(figure.farLeg ? buildLeg(farLeg, figure.farLeg, true) : []),
    ...buildMarks(style, {
      farQuadriceps: [farLeg.upper([9, -4]), farLeg.upper([24, -3]), farLeg.upper([40, -2]), 6.4],
    }),
    ...buildLeg(nearLeg, figure.nearLeg, false),
    buildNeck(spine),
    ...buildShirt(spine),
    ...buildBodyMarks(spine, nearLeg, style),
    ...transformShapes(buildProfileHead(style.hasClosedEyes), spine.head),
    ...buildSleevedArm(nearArm, figure.nearArm, false),
    ...buildMarks(style, {
      shoulder: [nearArm.upper([-5, 0]), nearArm.upper([2, 0]), nearArm.upper([11, 0]), 6.4],
    }),
  ];
}
