import type { ArtArrow, ArtMotion, Point } from './art';

// Poses use scene units: the floor is y = 0, y grows downward and the standing figure is about 200
// tall. Angles are in degrees: 0 points along +x and 90 points down. Tilts are clockwise from upright.

/** Origin and axes of a hand's target. A leg bone's x axis runs along it, away from the hip. */
export type TargetSpace = 'pelvis' | 'chest' | 'nearThigh' | 'nearShin' | 'farThigh';

export type LimbPose = (
  | /** Directions of the two bones. */ { angles: readonly [upper: number, lower: number] }
    /** Position of the wrist or ankle. Without `joint`, inverse kinematics places the elbow or knee. */
  | { target: Point; joint?: Point; space?: TargetSpace }
) & {
  /** Foreshortening of the two bones. */
  lengthScales?: readonly [upper: number, lower: number];
  /** Direction of the fingers or toes. */
  tipAngle?: number;
  /** Without `tipAngle`: clockwise rotation of the hand or foot from its neutral direction. */
  tipBend?: number;
};

/** `flat` rests on a surface with its thumb toward the viewer; `edgeOn` hides the thumb. */
export type HandGesture = 'open' | 'flat' | 'edgeOn' | 'grip';

export type ArmPose = LimbPose & {
  hand?: HandGesture;
  /** Moves the thumb to the hand's clockwise side. */
  isHandFlipped?: boolean;
  /** For the right arm of a front view: passes under the left arm and holds it from the front. */
  isHooked?: boolean;
};

export type LegPose = LimbPose & {
  /** Upward bend of the toes, for a lifted heel. */
  toeBend?: number;
  /** Foreshortening of the foot. */
  footScale?: number;
  /** In a side view, puts the toes on the shin's other side, for a leg turned out at the hip. */
  isTurnedOut?: boolean;
  /** In a front view, draws the foot in profile with its toes away from or toward the midline. */
  toeDirection?: 'outward' | 'inward';
  /** In a front view, draws the leg behind the other one and a shade darker. */
  isFar?: boolean;
};

interface BaseFigure {
  hip: Point;
  spineTilts: readonly [pelvis: number, waist: number, chest: number];
  /** Relative to the chest. */
  neckTilt: number;
  /** Relative to the neck. */
  headTilt: number;
}

/** The figure in profile, facing screen-right. A crop may omit the limbs that it does not show. */
export interface SideFigure extends BaseFigure {
  /** Displacement of the shoulders relative to the chest. Polar, so that it interpolates in a circle. */
  shoulderShift?: readonly [angle: number, distance: number];
  nearArm: ArmPose;
  farArm?: ArmPose;
  nearLeg: LegPose;
  farLeg?: LegPose;
  /** Draws the head over the near arm, which would otherwise hide the face. */
  isHeadInFront?: boolean;
}

/** The figure from the front or back. A left limb is written mirrored: +x is away from the midline. */
export interface FrontFigure extends BaseFigure {
  /** From -1, three-quarter view toward screen-left, to 1. */
  headTurn: number;
  /** From 0, level, to 1, chin on the chest. */
  headNod: number;
  /** Rotation of the chest about the spine, in degrees toward screen-right. */
  chestTurn: number;
  /** Foreshortening of the spine in a forward lean. */
  spineScale: number;
  /** Displacement of both shoulders; +x is away from the midline. */
  shoulderOffset: Point;
  leftArm: ArmPose;
  /** Defaults to the mirror image of `leftArm`. */
  rightArm?: ArmPose;
  leftLeg?: LegPose;
  /** Defaults to the mirror image of `leftLeg`. */
  rightLeg?: LegPose;
}

export type SideArea =
  | 'nape'
  | 'shoulder'
  | 'chest'
  | 'abdomen'
  | 'upperBack'
  | 'lowerBack'
  | 'spine'
  | 'glute'
  | 'hipFlexor'
  | 'quadriceps'
  | 'farQuadriceps'
  | 'hamstring'
  | 'calf';

export type HalfArea =
  | 'neck'
  | 'trapezius'
  | 'shoulder'
  | 'shoulderBlade'
  | 'flank'
  | 'waist'
  | 'outerHip'
  | 'innerThigh';
export type FrontArea = readonly [side: 'left' | 'right', area: HalfArea];

export type PropKind =
  | 'floor'
  | 'chairSide'
  | 'chairFront'
  | 'stool'
  | 'desk'
  | 'wallSide'
  | 'wallBehind'
  | 'matSide'
  | 'matFront'
  | 'matAbove';

interface ViewPose<View, Figure, Area> {
  view: View;
  motion: ArtMotion;
  /** Defaults to 0 for an alternating motion and to 1 otherwise. */
  stillProgress?: number;
  /** Frames sampled for the animation, 5 by default. A limb should turn at most 30° between two. */
  sampleCount?: number;
  /** `center` is the scene point in the middle of the view box. */
  camera: { center: Point; scale: number };
  props: readonly (readonly [kind: PropKind, x?: number])[];
  figure: Figure;
  /** Overrides of `figure`, evenly spaced from progress 0 to 1. */
  keyframes: readonly Partial<Figure>[];
  areas: readonly Area[];
  arrow: ArtArrow;
  /** Replaces `areas`, and `arrow` if it has one, above progress 0.5. */
  secondHalf?: { areas: readonly Area[]; arrow?: ArtArrow };
  isBarefoot?: boolean;
  hasClosedEyes?: boolean;
}

export type SidePose = ViewPose<'side', SideFigure, SideArea>;
export type FrontPose = ViewPose<'front' | 'back', FrontFigure, FrontArea>;
export type Pose = SidePose | FrontPose;
