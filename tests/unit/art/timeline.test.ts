import type { ArtMotion } from '../../../src/types/art';
import { createTimeline, findElapsedMs, getProgress } from '../../../src/utils/art/timeline';

function sampleProgress(motion: ArtMotion, offsetsMs: number[]): number[] {
  const timeline = createTimeline(motion);
  return offsetsMs.map((offsetMs) =>
    Number(getProgress(timeline, timeline.entryMs + offsetMs).toFixed(2)),
  );
}

test('a hold eases into the pose and stays', () => {
  const motion: ArtMotion = { kind: 'hold', travelMs: 1000 };
  expect(sampleProgress(motion, [0, 250, 500, 1000, 60_000])).toEqual([0, 0.15, 0.5, 1, 1]);
});

test('a repetition holds, returns, rests and starts again', () => {
  const motion: ArtMotion = { kind: 'repeat', travelMs: 1000, holdMs: 500, restMs: 500 };
  expect(sampleProgress(motion, [0, 1000, 1500, 2500, 2900, 4000])).toEqual([0, 1, 1, 0, 0, 1]);
});

test('an alternating motion passes through neutral between the two sides', () => {
  const motion: ArtMotion = { kind: 'alternate', travelMs: 1000, holdMs: 0 };
  expect(sampleProgress(motion, [0, 1000, 2000, 3000, 4000])).toEqual([0.5, 0, 0.5, 1, 0.5]);
});

test('a cycle wraps at constant speed', () => {
  const motion: ArtMotion = { kind: 'cycle', travelMs: 1000 };
  expect(sampleProgress(motion, [0, 250, 900, 1250])).toEqual([0, 0.25, 0.9, 0.25]);
});

test('findElapsedMs returns the first time that shows a progress', () => {
  const timeline = createTimeline({ kind: 'repeat', travelMs: 1000, holdMs: 500, restMs: 500 });
  expect(findElapsedMs(timeline, 1)).toBe(1000);
});
