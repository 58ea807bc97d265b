import { useEffect } from 'react';
import { AppState, type AppStateStatus, Platform } from 'react-native';
import { useServices } from '../context/ServicesContext';
import { pauseSession, tickClock } from '../state/playerControls';
import { getNextTickMs, isCountingDown } from '../utils/player';
import { useAppStore } from './useStore';

/** Ticks the player at each visible change, and pauses it when the app is interrupted. */
export function usePlayerClock(): void {
  const store = useAppStore();
  const { clock } = useServices();

  useEffect(() => {
    let timeoutId: ReturnType<typeof setTimeout> | undefined;
    function scheduleTick(): void {
      clearTimeout(timeoutId);
      const { player } = store.getState();
      if (!player || !isCountingDown(player)) return;
      const delayMs = Math.max(1, getNextTickMs(player) - clock.getMonotonicMs());
      timeoutId = setTimeout(() => void store.dispatch(tickClock()), delayMs);
    }
    scheduleTick();
    const unsubscribe = store.subscribe(scheduleTick);
    return () => {
      unsubscribe();
      clearTimeout(timeoutId);
    };
  }, [store, clock]);

  useEffect(() => {
    const handleInterruption = (): void => void store.dispatch(pauseSession());
    function handleAppState(appState: AppStateStatus): void {
      if (appState === 'background' || appState === 'inactive') handleInterruption();
    }
    // The app can leave the foreground between Start and this mount.
    handleAppState(AppState.currentState);
    const subscriptions = [AppState.addEventListener('change', handleAppState)];
    // Android has no `inactive` state; its notification shade emits `blur` instead.
    if (Platform.OS === 'android') {
      subscriptions.push(AppState.addEventListener('blur', handleInterruption));
    }
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, [store]);
}
