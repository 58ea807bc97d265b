import type { Anchor, ArtShape, Point } from '../../../types/art';
import type { ArmPose, FrontFigure, HalfArea, LegPose } from '../../../types/pose';
import { createOpenCurve } from '../contours';
import { createLines, createOutlinedShape } from '../shapes';
import { clampNumber, interpolatePoint, movePoint, normalizeAngle, toRadians } from '../vector';
import { createCorner } from './anchors';
import { buildArm, traceCuff } from './arms';
import { buildMarks, type FigureStyle } from './figureStyle';
import { buildFoot, traceTrouserLeg } from './legs';
import type { BoneProfile } from './limbEdges';
import { ARM_LENGTHS, LEG_LENGTHS, type Limb, solveLimb, solveSpine, type Spine } from './skeleton';

/** In a front view the outer edge of a leg is its `front` edge. */
// prettier-ignore
const LEG_PROFILES: readonly BoneProfile[] = [
  { widths: [[0.3, 6.4, 6]] },
  { jointRadii: [9.6, 8.4], widths: [[0.22, 9.6, 8.6], [0.7, 7.6, 7]] },
  { jointRadii: [6.2, 5.8], widths: [[0.3, 6.2, 5.7], [0.62, 4.6, 4.4], [0.86, 3.7, 3.7]] },
];
/** Anchors of a leg's inner edge that lie inside the pelvis: one at the waist and three at the hip. */
const HIDDEN_ANCHOR_COUNT = 4;
const SHOULDER_RADIUS = 5.9;
/** Direction from the shoulder joint to where the slope of the shoulder meets its round cap. */
const SHOULDER_CAP_ANGLE = -72;
const TOE_FACINGS = { outward: 1, inward: -1 } as const;

export interface HalfPose {
  figure: FrontFigure;
  arm: ArmPose;
  leg?: LegPose;
  isBackView: boolean;
}

/** The screen-right half of a figure. Each edge runs from top to bottom. */
export interface FigureHalf {
  neckEdge: Anchor[];
  shirtEdge: Anchor[];
  pelvisEdge: Anchor[];
  leg: ArtShape[];
  torsoDetails: ArtShape[];
  arm: ArtShape[];
  shoulderMarks: ArtShape[];
}

/** The sleeve starts on the slope of the shoulder and ends at the armpit, and is open between. */
function buildSleeve(arm: Limb, slope: Point, armpit: Point, chestTilt: number): ArtShape {
  // From -90 overhead, through 90 hanging down, to 180 across the chest.
  const armAngle = normalizeAngle(arm.upperAngle - chestTilt - 45) + 45;
  const outerAngle = armAngle - 90;
  const capSweep = Math.max(0, outerAngle - SHOULDER_CAP_ANGLE);
  const creaseLength = clampNumber((SHOULDER_CAP_ANGLE - outerAngle) / 16, 0, 6);
  const cap = [1, 0.55, 0.1].map((ratio, index) =>
    movePoint(
      movePoint(arm.root, chestTilt + outerAngle - capSweep * ratio, SHOULDER_RADIUS),
      arm.upperAngle,
      creaseLength + index * 0.6,
    ),
  );
  const crossRatio = clampNumber((armAngle - 90) / 30, 0, 1);
  const contour = createOpenCurve([
    slope,
    ...cap,
    ...traceCuff(arm),
    arm.upper([11, 5.7]),
    interpolatePoint(armpit, arm.upper([5, 5.6]), crossRatio),
  ]);
  return createOutlinedShape([contour], 'shirt');
}

function buildLeg(spine: Spine, pose: LegPose, style: FigureStyle<HalfArea>): ArtShape[] {
  const leg = solveLimb(spine.pelvis([8.2, 0]), pose, LEG_LENGTHS, 1);
  const outline = traceTrouserLeg(spine.waist([7, 0]), leg, LEG_PROFILES);
  const facing = pose.toeDirection ? TOE_FACINGS[pose.toeDirection] : 0;
  const { isFar = false } = pose;
  const { upper } = leg;
  return [
    ...buildFoot(leg, pose, { facing, isBarefoot: style.isBarefoot, isFar }),
    createOutlinedShape(
      [createOpenCurve(outline.slice(0, -HIDDEN_ANCHOR_COUNT))],
      isFar ? 'trousersShade' : 'trousers',
    ),
    ...buildMarks(style, {
      outerHip: [upper([1, -3.6]), upper([11, -4]), upper([24, -3.4]), 5.4],
      innerThigh: [upper([3, 2]), upper([16, 0]), upper([31, -1]), 5.4],
    }),
  ];
}

export function buildFigureHalf(pose: HalfPose, style: FigureStyle<HalfArea>): FigureHalf {
  const { figure } = pose;
  const spine = solveSpine(figure, figure.spineScale);
  const { pelvis, hem, waist, ribs, bust, chest, collar, neck, head } = spine;
  const widthScale = Math.cos(toRadians(figure.chestTurn));
  const [offsetX, offsetY] = figure.shoulderOffset;
  const shoulder = chest([16 * widthScale + offsetX, offsetY]);
  const arm = solveLimb(shoulder, pose.arm, ARM_LENGTHS, 1);

  const neckline = collar([7, -0.6 + offsetY * 0.2]);
  const slope = interpolatePoint(neckline, chest([16 * widthScale, offsetY - 5.9]), 0.3);
  const armpit = bust([8 + 6 * widthScale + offsetX / 2, offsetY / 2]);
  const bladeX = 7.5 + offsetX * 1.3;
  const fold = pose.isBackView
    ? [chest([bladeX + 1, -1]), chest([bladeX - 0.6, 6]), bust([bladeX + 3, 4])]
    : [bust([11.4 * widthScale, 2.6]), bust([8.6 * widthScale, 4.8]), bust([5 * widthScale, 5])];

  return {
    neckEdge: [head([5.2, 6]), neck([4.7, 0.5]), collar([7.4, -0.2]), createCorner(collar([7, 9]))],
    shirtEdge: [
      createCorner(neckline),
      createCorner(slope),
      createCorner(shoulder),
      createCorner(armpit),
      ribs([8 + 5.4 * widthScale, 0]),
      waist([13.4, -1]),
      createCorner(hem([16.6, 1])),
    ],
    pelvisEdge: [hem([14, -1]), pelvis([14, 4]), pelvis([6, 9.4])],
    leg: pose.leg ? buildLeg(spine, pose.leg, style) : [],
    torsoDetails: [
      createLines([createOpenCurve(fold)], 'shirtShade'),
      ...buildMarks(style, {
        shoulderBlade: [chest([2.4, -3]), chest([1.9, 5]), bust([2.4, 6]), 2.8],
        flank: [bust([10, -3]), ribs([9, 3]), hem([11.6, -1]), 5],
        waist: [bust([9, 4]), waist([3, -4]), hem([-9, -2]), 5.6],
      }),
    ],
    arm: [buildArm(arm, pose.arm), buildSleeve(arm, slope, armpit, figure.spineTilts[2])],
    shoulderMarks: buildMarks(style, {
      neck: [head([3, 10]), collar([3.6, -0.6]), chest([16, offsetY - 3]), 3.2],
      trapezius: [
        collar([7.6, 2]),
        interpolatePoint(collar([8, 1.6]), shoulder, 0.5),
        chest([19, offsetY - 1]),
        3.8,
      ],
      shoulder: [arm.upper([-3.6, 0]), arm.upper([3, 0]), arm.upper([13, 0]), 6],
    }),
  };
}
