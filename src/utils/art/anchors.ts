import type { Anchor } from '../../types/art';
import type { Transform } from './vector';

export function createCorner(point: Anchor): Anchor {
  return [point[0], point[1], 0];
}

export function endWithCorner(anchors: readonly Anchor[]): Anchor[] {
  return [...anchors.slice(0, -1), ...anchors.slice(-1).map(createCorner)];
}

/** Applies `transform` to `anchors` and keeps their smoothness. */
export function transformAnchors(anchors: readonly Anchor[], transform: Transform): Anchor[] {
  return anchors.map((anchor) => {
    const point = transform(anchor);
    return [point[0], point[1], anchor[2]];
  });
}

export function reverseAnchors(anchors: readonly Anchor[]): Anchor[] {
  return [...anchors].reverse();
}
