import type { ArtColor } from '../constants/artColors';

/** x and y in the art's square view box. y grows downward. */
export type Point = readonly [x: number, y: number];

/** A point that a smooth contour passes through. A `smoothness` of 0 makes a corner; the default is 1. */
export type Anchor = readonly [x: number, y: number, smoothness?: number];

/** A cubic Bézier spline: the start point, then two control points and an end point per segment. */
export interface Contour {
  points: readonly Point[];
  isClosed: boolean;
}

/** One SVG path, filled with the nonzero rule. An open contour is filled as if it were closed. */
export interface ArtShape {
  contours: readonly Contour[];
  fill?: ArtColor;
  stroke?: ArtColor;
  strokeWidth?: number;
  opacity?: number;
}

/** A direction arrow, in view box units. */
export interface ArtArrow {
  from: Point;
  to: Point;
  /** Clockwise turn from tail to head, in degrees. The default is a straight arrow. */
  sweep?: number;
  /** Scales the arc's distance from its chord, for a rotation seen in perspective. */
  arcScale?: number;
  isDoubleHeaded?: boolean;
  /** Adds the mirror image, for a move that both sides make at once. */
  isPaired?: boolean;
}

/** How the progress of a piece of art changes over time. Every travel but `cycle` is eased. */
export type ArtMotion =
  /** Travels from 0 to 1 once and stays. */
  | { kind: 'hold'; travelMs: number }
  /** Travels from 0 to 1, waits `holdMs`, travels back and waits `restMs`. */
  | { kind: 'repeat'; travelMs: number; holdMs: number; restMs: number }
  /** Travels from the neutral 0.5 to 0 and back, then to 1 and back, and waits `holdMs` at each end. */
  | { kind: 'alternate'; travelMs: number; holdMs: number }
  /** Travels from 0 to 1 at constant speed and wraps, so the frames at 0 and 1 must be equal. */
  | { kind: 'cycle'; travelMs: number };

export interface ArtDefinition {
  motion: ArtMotion;
  /** Progress of the frame that thumbnails and reduced motion show. */
  stillProgress: number;
  /** Number of evenly spaced frames that the animation interpolates between. */
  sampleCount: number;
  /** Returns the shapes that lie behind every frame and never move. */
  buildBackground?: () => ArtShape[];
  /**
   * Returns the shapes at `progress` (0 to 1), back to front. Only coordinates and opacity may
   * depend on `progress`: the number, order and paint of shapes, contours and points are constant.
   */
  buildFrame: (progress: number) => ArtShape[];
}
