import type { Anchor, ArtShape } from '../../../types/art';
import type { FrontArea, FrontFigure, HalfArea } from '../../../types/pose';
import { createClosedCurve } from '../contours';
import { createOutlinedShape, transformShapes } from '../shapes';
import { toRadians, type Transform } from '../vector';
import { reverseAnchors, transformAnchors } from './anchors';
import type { FigureStyle } from './figureStyle';
import { buildFigureHalf } from './frontHalf';
import { buildBackHead, buildFrontHead } from './frontHead';
import { solveSpine } from './skeleton';

const mirrorPoint: Transform = (point) => [-point[0], point[1]];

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

  const { hem, collar, head } = solveSpine(figure, figure.spineScale);
  const neckline = collar([5 * Math.sin(toRadians(figure.chestTurn)), isBackView ? 1.2 : 5]);
  const pelvis = createClosedCurve([...right.pelvisEdge, ...traceLeftEdge(left.pelvisEdge)]);
  const neck = createClosedCurve([...right.neckEdge, ...traceLeftEdge(left.neckEdge)]);
  const shirt = createClosedCurve([
    neckline,
    ...right.shirtEdge,
    hem([0, 3]),
    ...traceLeftEdge(left.shirtEdge),
  ]);
  const legs = [right.leg, transformShapes(left.leg, mirrorPoint)];
  const headShapes = isBackView
    ? buildBackHead()
    : buildFrontHead(figure.headTurn, figure.headNod, style.hasClosedEyes);

  return [
    createOutlinedShape([pelvis], 'trousers'),
    ...(leftLeg?.isFar ? legs.reverse() : legs).flat(),
    createOutlinedShape([neck], 'skin'),
    createOutlinedShape([shirt], 'shirt'),
    ...transformShapes(left.torsoDetails, mirrorPoint),
    ...right.torsoDetails,
    ...transformShapes([...left.arm, ...left.shoulderMarks], mirrorPoint),
    ...right.arm,
    ...right.shoulderMarks,
    ...transformShapes(headShapes, head),
  ];
}
