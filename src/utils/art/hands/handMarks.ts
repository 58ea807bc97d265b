import type { ArtShape } from '../../../types/art';
import type { HandPose } from '../../../types/handPose';
import { createEllipse, transformContour } from '../contours';
import { createBandMark, createMark } from '../marks';
import { createTransform, interpolateNumber } from '../vector';
import { getHandScale } from './handSpace';

/**
 * Returns the mark of the forearm muscles. `edge` is 1 for the underside of an arm that points
 * right, -1 for its top.
 */
export function createForearmMark(pose: HandPose, edge: number, opacity?: number): ArtShape {
  const scale = getHandScale(pose);
  const forearm = createTransform(pose.wrist, pose.forearmAngle, scale);
  return createBandMark(
    [10 * scale, forearm([-64, edge * 6.5]), forearm([-38, edge * 4.6]), forearm([-10, edge * 3])],
    opacity,
  );
}

/** Returns the mark of the wrist, which follows a third of its bend. */
export function createWristMark(pose: HandPose): ArtShape {
  const scale = getHandScale(pose);
  const wrist = createTransform(
    pose.wrist,
    interpolateNumber(pose.forearmAngle, pose.handAngle, 1 / 3),
    scale,
  );
  return createMark([transformContour(createEllipse([-5, 0], 11.5, 7), wrist)]);
}
