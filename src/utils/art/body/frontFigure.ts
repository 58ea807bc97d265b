import type { Anchor, ArtShape } from '../../../types/art';
import type { FrontArea, FrontFigure, HalfArea } from '../../../types/pose';
import { reverseAnchors, transformAnchors } from '../anchors';
import {
  createClosedCurve,
  createEllipse,
  createOpenCurve,
  createParabola,
  transformContour,
} from '../contours';
import {
  createFill,
  createLines,
  createOutlinedShape,
  STROKE_WIDTH,
  transformShapes,
} from '../shapes';
import { mirrorPoint, toRadians } from '../vector';
import type { FigureStyle } from './figureStyle';
import { buildFigureHalf, type FigureHalf } from './frontHalf';
import { buildBackHead, buildFrontHead } from './frontHead';
import { solveSpine } from './skeleton';

/** Above 1, so that the neckline is a round scoop and not a V. */
const NECKLINE_SMOOTHNESS = 1.7;

function mirrorTorso(figure: FrontFigure): FrontFigure {
  const [pelvisTilt, waistTilt, chestTilt] = figure.spineTilts;
  return {
    ...figure,
    hip: mirrorPoint(figure.hip),
    spineTilts: [-pelvisTilt, -waistTilt, -chestTilt],
    neckTilt: -figure.neckTilt,
    headTilt: -figure.headTilt,
  };
}

function getHalfStyle(style: FigureStyle<FrontArea>, side: FrontArea[0]): FigureStyle<HalfArea> {
  const marks = style.marks
    .filter(({ area }) => area[0] === side)
    .map(({ area, opacity }) => ({ area: area[1], opacity }));
  return { ...style, marks };
}

/** Mirrors an edge of the left half and reverses it, so that it continues a clockwise contour. */
function traceLeftEdge(edge: readonly Anchor[]): Anchor[] {
  return reverseAnchors(transformAnchors(edge, mirrorPoint));
}

/** The shirt has no outline across the shoulders, where the sleeves continue it. */
function buildShirt(
  left: FigureHalf,
  right: FigureHalf,
  neckline: Anchor,
  hemline: Anchor,
): ArtShape[] {
  const top = [...traceLeftEdge(left.shoulderEdge), neckline, ...right.shoulderEdge];
  const body = [...right.sideEdge, hemline, ...traceLeftEdge(left.sideEdge)];
  const fill = createClosedCurve([
    ...top,
    right.shoulder,
    ...body,
    ...traceLeftEdge([left.shoulder]),
  ]);
  return [
    createFill([fill], 'shirt'),
    createLines([top, body].map(createOpenCurve), 'outline', STROKE_WIDTH.outline),
  ];
}

/** Returns the shapes of `figure` in scene units, back to front. */
export function buildFrontFigure(
  figure: FrontFigure,
  style: FigureStyle<FrontArea>,
  isBackView: boolean,
): ArtShape[] {
  const { leftArm, leftLeg, rightArm = leftArm, rightLeg = leftLeg } = figure;
  // The left half is built as the right half of the mirrored figure, then mirrored back.
  const left = buildFigureHalf(
    { figure: mirrorTorso(figure), arm: leftArm, leg: leftLeg, isBackView },
    getHalfStyle(style, 'left'),
  );
  const right = buildFigureHalf(
    { figure, arm: rightArm, leg: rightLeg, isBackView },
    getHalfStyle(style, 'right'),
  );

  const spine = solveSpine(figure, figure.spineScale);
  const necklineX = 5 * Math.sin(toRadians(figure.chestTurn));
  const necklineY = isBackView ? 1.2 : 5;
  const neckline = spine.collar([necklineX, necklineY]);
  const collarSeam = createOpenCurve(
    transformAnchors(
      [
        [-8.6, 1],
        [necklineX, necklineY + 1.9, NECKLINE_SMOOTHNESS],
        [8.6, 1],
      ],
      spine.collar,
    ),
  );
  const fold = createParabola([
    spine.waist([10, 4.2]),
    spine.waist([5, 6.4]),
    spine.waist([-1, 7.2]),
  ]);
  const pelvis = createClosedCurve([...right.pelvisEdge, ...traceLeftEdge(left.pelvisEdge)]);
  const neck = createClosedCurve([...right.neckEdge, ...traceLeftEdge(left.neckEdge)]);
  const chinShadow = transformContour(createEllipse([0, -0.4], 4.3, 4.6), spine.neck);
  const legs = [right.leg, transformShapes(left.leg, mirrorPoint)];
  const arms = [transformShapes(left.arm, mirrorPoint), right.arm];
  const head = isBackView
    ? buildBackHead()
    : buildFrontHead(figure.headTurn, figure.headNod, style.hasClosedEyes);

  return [
    createOutlinedShape([pelvis], 'trousers'),
    ...(leftLeg?.isFar ? legs.reverse() : legs).flat(),
    createOutlinedShape([neck], 'skin'),
    ...(isBackView ? [] : [createFill([chinShadow], 'skinShade')]),
    ...buildShirt(left, right, [...neckline, NECKLINE_SMOOTHNESS], spine.hem([0, 3])),
    createLines([collarSeam, fold], 'shirtShade'),
    ...transformShapes(left.torsoDetails, mirrorPoint),
    ...right.torsoDetails,
    ...(rightArm.isHooked ? arms.reverse() : arms).flat(),
    ...right.hookedForearm,
    ...transformShapes(head, spine.head),
  ];
}
