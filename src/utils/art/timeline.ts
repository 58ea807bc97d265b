import type { ArtMotion } from '../../types/art';

/** A hold that starts from its still frame first leaves the pose over this duration. */
const HOLD_RELEASE_MS = 600;

interface Phase {
  from: number;
  to: number;
  durationMs: number;
}

/** Maps elapsed time to progress. Plain data, so that a worklet can capture it. */
export interface Timeline {
  phases: Phase[];
  durationMs: number;
  isEased: boolean;
  isLooping: boolean;
  /** Elapsed time at which the move begins from its starting position. */
  entryMs: number;
}

function createPhases(motion: ArtMotion): Phase[] {
  const createTravel = (from: number, to: number): Phase => ({
    from,
    to,
    durationMs: motion.travelMs,
  });
  switch (motion.kind) {
    case 'hold':
      return [{ from: 1, to: 0, durationMs: HOLD_RELEASE_MS }, createTravel(0, 1)];
    case 'repeat':
      return [
        createTravel(0, 1),
        { from: 1, to: 1, durationMs: motion.holdMs },
        createTravel(1, 0),
        { from: 0, to: 0, durationMs: motion.restMs },
      ];
    case 'alternate':
      return [0, 1].flatMap((end) => [
        createTravel(0.5, end),
        { from: end, to: end, durationMs: motion.holdMs },
        createTravel(end, 0.5),
      ]);
    case 'cycle':
      return [createTravel(0, 1)];
  }
}

export function createTimeline(motion: ArtMotion): Timeline {
  const phases = createPhases(motion);
  return {
    phases,
    durationMs: phases.reduce((sum, phase) => sum + phase.durationMs, 0),
    isEased: motion.kind !== 'cycle',
    isLooping: motion.kind !== 'hold',
    entryMs: motion.kind === 'hold' ? HOLD_RELEASE_MS : 0,
  };
}

export function getProgress(timeline: Timeline, elapsedMs: number): number {
  'worklet';
  let remainingMs = timeline.isLooping ? elapsedMs % timeline.durationMs : elapsedMs;
  for (const phase of timeline.phases) {
    if (remainingMs < phase.durationMs) {
      const ratio = remainingMs / phase.durationMs;
      const easedRatio = timeline.isEased ? (1 - Math.cos(ratio * Math.PI)) / 2 : ratio;
      return phase.from + (phase.to - phase.from) * easedRatio;
    }
    remainingMs -= phase.durationMs;
  }
  return 1;
}

/** Returns the earliest elapsed time at which `timeline` reaches `progress`. */
export function findElapsedMs(timeline: Timeline, progress: number): number {
  let phaseStartMs = 0;
  for (const { from, to, durationMs } of timeline.phases) {
    const easedRatio = (progress - from) / (to - from);
    if (easedRatio >= 0 && easedRatio <= 1) {
      const ratio = timeline.isEased ? Math.acos(1 - 2 * easedRatio) / Math.PI : easedRatio;
      return phaseStartMs + ratio * durationMs;
    }
    phaseStartMs += durationMs;
  }
  throw new RangeError(`progress must be from 0 to 1, but is ${progress}.`);
}
