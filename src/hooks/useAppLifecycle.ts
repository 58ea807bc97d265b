import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../context/ServicesContext';
import { applyEntitlementStatus, refreshEntitlement } from '../state/slices/access';
import { clockRead } from '../state/slices/calendar';
import { loadHistory } from '../state/slices/history';
import { syncReminder } from '../state/slices/reminder';
import { closeSession } from '../state/slices/sessionSave';
import { useAppDispatch } from './useStore';

const SECONDS_PER_HOUR = 3600;

/** Calls `listener` now and on each return to the foreground. Returns the unsubscribe function. */
function runOnForeground(listener: () => void): () => void {
  listener();
  const subscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') listener();
  });
  return () => subscription.remove();
}

/** Updates the day and hour in the store at the start of each local hour, midnight included. */
function useCalendarUpdates(): void {
  const dispatch = useAppDispatch();
  const { clock } = useServices();

  useEffect(() => {
    let timeoutId: ReturnType<typeof setTimeout> | undefined;
    function updateCalendar(): void {
      const instant = clock.getInstant();
      const secondsLeft = SECONDS_PER_HOUR - (instant.secondsSinceMidnight % SECONDS_PER_HOUR);
      dispatch(clockRead(instant));
      clearTimeout(timeoutId);
      timeoutId = setTimeout(updateCalendar, secondsLeft * 1000);
    }
    const unsubscribe = runOnForeground(updateCalendar);
    return () => {
      unsubscribe();
      clearTimeout(timeoutId);
    };
  }, [dispatch, clock]);
}

/** Runs the work that follows the first screen, and the work of each return to the foreground. */
export function useAppLifecycle(): void {
  const dispatch = useAppDispatch();
  const { billing } = useServices();
  useCalendarUpdates();

  useEffect(() => {
    const timeoutId = setTimeout(() => {
      void dispatch(closeSession());
      void dispatch(loadHistory());
    });
    return () => clearTimeout(timeoutId);
  }, [dispatch]);

  useEffect(
    () => billing.addEntitlementListener((status) => void dispatch(applyEntitlementStatus(status))),
    [dispatch, billing],
  );

  useEffect(
    () =>
      runOnForeground(() => {
        void dispatch(refreshEntitlement());
        void dispatch(syncReminder());
      }),
    [dispatch],
  );
}
