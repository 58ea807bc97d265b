import { interpolateNumber } from '../vector';

function isRecord(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

/** Interpolates every number that `from` and `to` share. Any other value comes from `from`. */
function interpolateValue(from: unknown, to: unknown, ratio: number): unknown {
  if (typeof from === 'number' && typeof to === 'number') return interpolateNumber(from, to, ratio);
  if (from === to) return from;
  if (Array.isArray(from) && Array.isArray(to)) {
    return from.map((item, index) => interpolateValue(item, to[index], ratio));
  }
  if (isRecord(from) && isRecord(to)) {
    return Object.fromEntries(
      Object.keys(from).map((key) => [key, interpolateValue(from[key], to[key], ratio)]),
    );
  }
  return from;
}

/** Returns `figure` at `progress`, given overrides that are evenly spaced from progress 0 to 1. */
export function interpolateFigure<Figure>(
  figure: Figure,
  keyframes: readonly Partial<Figure>[],
  progress: number,
): Figure {
  const position = progress * (keyframes.length - 1);
  const from = { ...figure, ...keyframes[Math.floor(position)] };
  const to = { ...figure, ...keyframes[Math.ceil(position)] };
  return interpolateValue(from, to, position % 1) as Figure;
}
