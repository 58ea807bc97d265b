import { useEffect } from 'react';
import {
  Easing,
  ReduceMotion,
  type SharedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useAccessibilitySettings } from '../context/AccessibilityContext';
import type { PlayerState } from '../types/player';
import { getPhaseDurationMs, isCountingDown } from '../utils/player';

/**
 * The share of the phase that is left, from 1 to 0. It runs on the UI thread between ticks, and
 * steps once per tick under reduced motion.
 */
export function useRemainingFraction(player: PlayerState): SharedValue<number> {
  const { isReducedMotion } = useAccessibilitySettings();
  const fraction = useSharedValue(player.remainingMs / getPhaseDurationMs(player));

  useEffect(() => {
    fraction.set(player.remainingMs / getPhaseDurationMs(player));
    if (isCountingDown(player) && !isReducedMotion) {
      fraction.set(
        withTiming(0, {
          duration: player.remainingMs,
          easing: Easing.linear,
          // Reanimated reads the system setting only at launch; isReducedMotion is current.
          reduceMotion: ReduceMotion.Never,
        }),
      );
    }
  }, [fraction, player, isReducedMotion]);

  return fraction;
}
