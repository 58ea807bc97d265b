import type { Anchor, Point } from '../../types/art';

// Angles are in degrees. 0 points along +x, and positive angles turn clockwise on the screen.

/** Signs of x for the screen-left and the screen-right half of a symmetric shape. */
export const SIDE_SIGNS = [-1, 1] as const;

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function clampNumber(value: number, minimum: number, maximum: number): number {
  return Math.min(maximum, Math.max(minimum, value));
}

export function interpolateNumber(from: number, to: number, ratio: number): number {
  return from + (to - from) * ratio;
}

export function interpolatePoint(from: Anchor, to: Anchor, ratio: number): Point {
  return [from[0] + (to[0] - from[0]) * ratio, from[1] + (to[1] - from[1]) * ratio];
}

export function getDistance(from: Anchor, to: Anchor): number {
  return Math.hypot(to[0] - from[0], to[1] - from[1]);
}

export function getAngle(from: Anchor, to: Anchor): number {
  return (Math.atan2(to[1] - from[1], to[0] - from[0]) * 180) / Math.PI;
}

/** Returns the point at `distance` from `origin` in the direction `angle`. */
export function movePoint(origin: Anchor, angle: number, distance: number): Point {
  const radians = toRadians(angle);
  return [origin[0] + Math.cos(radians) * distance, origin[1] + Math.sin(radians) * distance];
}

export function mirrorPoint(point: Anchor): Point {
  return [-point[0], point[1]];
}

export type Transform = (point: Anchor) => Point;

/** Returns a transform that scales a local point, rotates it by `angle` and moves it to `origin`. */
export function createTransform(origin: Point, angle = 0, scaleX = 1, scaleY = scaleX): Transform {
  const cosine = Math.cos(toRadians(angle));
  const sine = Math.sin(toRadians(angle));
  return (point) => {
    const x = point[0] * scaleX;
    const y = point[1] * scaleY;
    return [origin[0] + x * cosine - y * sine, origin[1] + x * sine + y * cosine];
  };
}

/** Returns the equivalent of `angle` from -180 to 180. */
export function normalizeAngle(angle: number): number {
  return angle - 360 * Math.round(angle / 360);
}
