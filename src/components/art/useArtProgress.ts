import { useEffect, useLayoutEffect, useRef } from 'react';
import {
  cancelAnimation,
  type DerivedValue,
  Easing,
  ReduceMotion,
  useDerivedValue,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';
import type { ArtAnimation } from '../../utils/art/artCache';
import { getProgress } from '../../utils/art/timeline';

/** react-native-svg repaints the whole picture on each change, so slow motion gets 30 frames a second. */
const FRAME_MS = 1000 / 30;

/** Returns the progress of `animation`, which advances on the UI thread while `isPlaying`. */
export function useArtProgress(
  { timeline, stillMs }: ArtAnimation,
  isPlaying: boolean,
  isMirrored: boolean,
): DerivedValue<number> {
  const elapsedMs = useSharedValue(isPlaying ? timeline.entryMs : stillMs);
  const hasPlayed = useRef(false);

  useLayoutEffect(() => {
    if (hasPlayed.current) elapsedMs.set(timeline.entryMs);
  }, [elapsedMs, isMirrored, timeline]);

  // isMirrored is a dependency because the reset above cancels the running animation.
  useEffect(() => {
    if (!isPlaying) return undefined;
    hasPlayed.current = true;
    scheduleOnUI(() => {
      'worklet';
      // Reanimated reads the system's reduced motion setting only at launch; the caller follows it live.
      const reduceMotion = ReduceMotion.Never;
      const startMs = elapsedMs.get();
      const duration = timeline.isLooping ? timeline.durationMs : timeline.durationMs - startMs;
      const timing = withTiming(startMs + duration, {
        duration,
        easing: Easing.linear,
        reduceMotion,
      });
      elapsedMs.set(
        timeline.isLooping ? withRepeat(timing, -1, false, undefined, reduceMotion) : timing,
      );
    });
    return () => cancelAnimation(elapsedMs);
  }, [elapsedMs, isMirrored, isPlaying, timeline]);

  return useDerivedValue(() =>
    getProgress(timeline, Math.round(elapsedMs.get() / FRAME_MS) * FRAME_MS),
  );
}
