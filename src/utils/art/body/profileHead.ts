import type { Anchor, ArtShape } from '../../../types/art';
import { createClosedCurve, createEllipse, createOpenCurve, createParabola } from '../contours';
import { createFill, createLines, createOutlinedShape } from '../shapes';

// prettier-ignore
const OUTLINES = {
  face: [
    [-4, -8], [8, -11], [11.2, -4], [11.3, 0.8], [13, 4.2], [12.9, 5.8], [11.6, 6.6, 0.3],
    [11.3, 9.2], [10.2, 12.8], [7.2, 14.3], [2.8, 12.7], [0, 10.2],
  ],
  hair: [
    [11.4, -6.6, 0.2], [6.4, -5.6], [2.2, -1.8], [0, 2.8, 0], [-3.4, 5], [-6.4, 8.6, 0.4], [-11.2, 3.6],
    [-12.8, -4.4], [-9, -12.8], [0, -16], [8.8, -13],
  ],
  ear: [[0.2, 2.2], [-1.6, 1], [-3.3, 2.6], [-2.5, 5.5], [-0.3, 6.5]],
  upperStrand: [[7, -10], [2, -12.6], [-3.6, -13]],
  middleStrand: [[0.6, -4.8], [-3, -7], [-5.6, -10.6]],
  lowerStrand: [[-7, 3], [-9.2, -2], [-9, -7.4]],
  bunStrand: [[-12.8, -16], [-11.6, -19.2], [-8.4, -20.4]],
  closedEye: [[5.4, 1.4], [7.1, 2.6], [9, 2]],
  eyelash: [[6, 1.1], [7, 1], [8.2, 0.9]],
  brow: [[5.8, -1.8], [7.6, -2.4], [9.3, -2.1]],
  mouth: [[7.5, 8.5], [8.7, 9.4], [10.1, 9.6]],
} satisfies Record<string, Anchor[]>;

/** Returns the head in profile, centered on the origin and facing +x. */
export function buildProfileHead(hasClosedEyes: boolean): ArtShape[] {
  return [
    createOutlinedShape([createEllipse([-9, -16.6], 6.2)], 'hair'),
    createOutlinedShape([createOpenCurve(OUTLINES.face)], 'skin'),
    createFill([createEllipse([5.6, 6.2], 2.4, 1.8)], 'blush'),
    createOutlinedShape([createClosedCurve(OUTLINES.hair)], 'hair'),
    createLines(
      [OUTLINES.upperStrand, OUTLINES.middleStrand, OUTLINES.lowerStrand, OUTLINES.bunStrand].map(
        createParabola,
      ),
      'hairShine',
    ),
    createLines([createParabola(OUTLINES.brow)], 'hair'),
    createOutlinedShape([createOpenCurve(OUTLINES.ear)], 'skin'),
    createLines([createParabola(hasClosedEyes ? OUTLINES.closedEye : OUTLINES.eyelash)]),
    ...(hasClosedEyes ? [] : [createFill([createEllipse([7.8, 1.7], 1, 1.25)], 'outline')]),
    createLines([createParabola(OUTLINES.mouth)], 'lips'),
  ];
}
