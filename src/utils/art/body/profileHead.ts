import type { Anchor, ArtShape } from '../../../types/art';
import { createClosedCurve, createEllipse, createOpenCurve } from '../contours';
import { createFill, createLines, createOutlinedShape } from '../shapes';

// prettier-ignore
const OUTLINES = {
  face: [
    [-4, -8], [8, -11], [11.2, -4], [11.4, 0.4], [13.9, 4.7], [13.4, 6.1], [11.9, 6.8, 0.3],
    [11.7, 9.4], [10.8, 13.2], [7.8, 14.8], [2.4, 12.8], [-1.4, 9],
  ],
  hair: [
    [10.9, -7.4, 0], [5.6, -5.6], [1.6, -1.2], [0.2, 2.6, 0], [-3.4, 5], [-6.6, 9.4, 0], [-11.6, 4],
    [-13.4, -4.4], [-9.4, -13], [0, -16.2], [8.2, -13.4],
  ],
  ear: [[0.6, 1.6], [-1.6, 0.2], [-3.6, 2.2], [-2.6, 5.6], [0, 6.8]],
  upperStrand: [[5.4, -11], [-1, -12.4], [-6.6, -11]],
  lowerStrand: [[-1, -5.4], [-5.4, -6], [-9, -8]],
  closedEye: [[5.8, 1.4], [7.4, 2.5], [9.2, 1.9]],
  brow: [[5.8, -1.9], [7.6, -2.5], [9.4, -2.1]],
  mouth: [[8.2, 9], [9.5, 9.8], [11, 9.8]],
} satisfies Record<string, Anchor[]>;

/** Returns the head in profile, centered on the origin and facing +x. */
export function buildProfileHead(hasClosedEyes: boolean): ArtShape[] {
  return [
    createOutlinedShape([createEllipse([-13.6, -13], 6.4)], 'hair'),
    createOutlinedShape([createOpenCurve(OUTLINES.face)], 'skin'),
    createFill([createEllipse([5.6, 6.2], 2.4, 1.8)], 'blush'),
    createOutlinedShape([createClosedCurve(OUTLINES.hair)], 'hair'),
    createLines(
      [OUTLINES.upperStrand, OUTLINES.lowerStrand, OUTLINES.brow].map(createOpenCurve),
      'hairShine',
    ),
    createOutlinedShape([createOpenCurve(OUTLINES.ear)], 'skin'),
    hasClosedEyes
      ? createLines([createOpenCurve(OUTLINES.closedEye)])
      : createFill([createEllipse([8, 1.6], 1, 1.35)], 'outline'),
    createLines([createOpenCurve(OUTLINES.mouth)], 'lips'),
  ];
}
