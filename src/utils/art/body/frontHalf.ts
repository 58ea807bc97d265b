import type { Anchor, ArtShape, Point } from '../../../types/art';
import type { ArmPose, FrontFigure, HalfArea, LegPose } from '../../../types/pose';
import { createCorner } from '../anchors';
import { createOpenCurve, createParabola } from '../contours';
import { createLines, createOutlinedShape } from '../shapes';
import { clampNumber, interpolatePoint, movePoint, normalizeAngle, toRadians } from '../vector';
import { buildArm, buildForearm, getShoulderMark, traceCuff } from './arms';
import { buildMarks, type FigureStyle } from './figureStyle';
import { buildFoot, traceTrouserLeg } from './legs';
import type { BoneProfile } from './limbEdges';
import { ARM_LENGTHS, LEG_LENGTHS, type Limb, solveLimb, solveSpine, type Spine } from './skeleton';

/** In a front view the outer edge of a leg is its `front` edge. */
// prettier-ignore
const LEG_PROFILES: readonly BoneProfile[] = [
  { widths: [[0.3, 6.4, 6]] },
  { jointRadii: [9.4, 8.4], widths: [[0.22, 9.7, 8.6], [0.7, 7.6, 7]] },
  { jointRadii: [6.6, 5.9], widths: [[0.3, 6.2, 5.7], [0.62, 4.6, 4.4], [0.86, 3.7, 3.7]] },
];
/** Anchors of a leg's inner edge that lie inside the pelvis: one at the waist and three at the hip. */
const HIDDEN_ANCHOR_COUNT = 4;
const SHOULDER_RADIUS = 5.4;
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
  /** From the neckline to where the sleeve takes over the outline. */
  shoulderEdge: Anchor[];
  /** Lies under the sleeve, between `shoulderEdge` and `sideEdge`. */
  shoulder: Anchor;
  sideEdge: Anchor[];
  pelvisEdge: Anchor[];
  leg: ArtShape[];
  torsoDetails: ArtShape[];
  arm: ArtShape[];
  hookedForearm: ArtShape[];
}

/** Returns the upper arm's angle to the chest: -90 overhead, 90 hanging down, 180 across the body. */
function getArmAngle(arm: Limb, chestTilt: number): number {
  return normalizeAngle(arm.upperAngle - chestTilt - 45) + 45;
}

/** The sleeve starts on the slope of the shoulder and ends at the armpit, and is open between. */
function buildSleeve(arm: Limb, slope: Point, armpit: Point, chestTilt: number): ArtShape {
  const armAngle = getArmAngle(arm, chestTilt);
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
  // A lowered arm covers the armpit, so its sleeve ends on its own edge instead.
  const overlapRatio = clampNumber((armAngle - 45) / 20, 0, 1);
  const contour = createOpenCurve([
    slope,
    ...cap,
    ...traceCuff(arm),
    arm.upper([10, 4.9]),
    interpolatePoint(armpit, arm.upper([6.5, 4.4]), overlapRatio),
  ]);
  return createOutlinedShape([contour], 'shirt');
}

function buildLeg(spine: Spine, pose: LegPose, style: FigureStyle<HalfArea>): ArtShape[] {
  const leg = solveLimb(spine.pelvis([8.2, 0]), pose, LEG_LENGTHS, 1);
  const outline = traceTrouserLeg(spine.waist([5.4, 0]), leg, LEG_PROFILES);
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
      outerHip: [5.4, upper([-1, -3.6]), upper([6, -4]), upper([14, -3.6]), upper([23, -3])],
      innerThigh: [5, upper([6, 1]), upper([15, -0.6]), upper([25, -1.4]), upper([36, -1.4])],
    }),
  ];
}

export function buildFigureHalf(pose: HalfPose, style: FigureStyle<HalfArea>): FigureHalf {
  const { figure } = pose;
  const spine = solveSpine(figure, figure.spineScale);
  const { pelvis, hem, waist, ribs, bust, chest, collar, neck, head } = spine;
  const widthScale = Math.cos(toRadians(figure.chestTurn));
  const [offsetX, offsetY] = figure.shoulderOffset;
  const shoulderX = 14.4 * widthScale + offsetX;
  const shoulder = chest([shoulderX, offsetY + 1.2]);
  const arm = solveLimb(shoulder, pose.arm, ARM_LENGTHS, 1);

  const neckline = collar([7, -0.4 + offsetY * 0.25]);
  const slope = interpolatePoint(neckline, chest([shoulderX, offsetY - 3.2]), 0.35);
  // An arm across the chest uncovers the side of the torso up to the shoulder.
  const armpitLift = clampNumber((getArmAngle(arm, figure.spineTilts[2]) - 100) / 8, 0, 5);
  const armpit = bust([7.6 + 5 * widthScale + offsetX / 2, offsetY / 2 - armpitLift]);
  const bladeX = 7.5 + offsetX * 1.3;
  const blade = createParabola([
    chest([bladeX + 1, -1]),
    chest([bladeX - 0.6, 6]),
    bust([bladeX + 3, 4]),
  ]);

  return {
    neckEdge: [head([5.2, 6]), neck([4.6, 0.5]), collar([7.2, -0.2]), createCorner(collar([7, 9]))],
    shoulderEdge: [createCorner(neckline), createCorner(slope)],
    shoulder: createCorner(chest([shoulderX + 1, offsetY - 2])),
    sideEdge: [
      createCorner(armpit),
      bust([8 + 5 * widthScale, 4.5]),
      waist([12, -2]),
      createCorner(hem([16, 1])),
    ],
    pelvisEdge: [hem([14, -1]), pelvis([14, 4]), pelvis([6, 9.4])],
    leg: pose.leg ? buildLeg(spine, pose.leg, style) : [],
    torsoDetails: [
      ...(pose.isBackView ? [createLines([blade], 'shirtShade')] : []),
      ...buildMarks(style, {
        shoulderBlade: [3.4, chest([4.4, -2]), chest([3.4, 3]), bust([3.4, 0]), bust([4.8, 5])],
        flank: [4.6, bust([9, -4]), bust([8.2, 4]), ribs([7, 6]), hem([9.4, -3])],
        waist: [5, bust([8, 3]), ribs([4.4, 3]), waist([-2, 1]), hem([-10, -2])],
      }),
    ],
    arm: [
      ...buildArm(arm, pose.arm),
      buildSleeve(arm, slope, armpit, figure.spineTilts[2]),
      ...buildMarks(style, {
        neck: [3.8, neck([1, 1.4]), collar([6.4, 3]), chest([15, offsetY - 0.6])],
        trapezius: [
          3.8,
          collar([7.4, 3.4 + offsetY / 4]),
          chest([12.6, offsetY * 0.7 - 1.8]),
          chest([17.6, offsetY + 1.4]),
        ],
        shoulder: getShoulderMark(arm),
      }),
    ],
    hookedForearm: pose.arm.isHooked ? buildForearm(arm, pose.arm) : [],
  };
}
