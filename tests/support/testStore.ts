import { startSession, tickClock } from '../../src/state/playerControls';
import { refreshEntitlement } from '../../src/state/slices/access';
import { loadHistory } from '../../src/state/slices/history';
import { loadLaunchData } from '../../src/state/slices/launch';
import { syncReminder } from '../../src/state/slices/reminder';
import { closeSession } from '../../src/state/slices/sessionSave';
import { createAppStore } from '../../src/state/store';
import type { SessionPlan } from '../../src/types/player';
import { createTestDevice } from './testDevice';

/** Every test that imports this module starts at 14:00 local time on this day, with fake timers. */
export const TODAY = '2027-03-02';

/** The length of "Get ready" and of "Next up". */
export const PREVIEW_MS = 3000;

export function setLocalTime(day: string, time = '14:00:00') {
  jest.setSystemTime(new Date(`${day}T${time}`));
}

beforeEach(() => {
  jest.useFakeTimers();
  setLocalTime(TODAY);
});

afterEach(() => jest.clearAllTimers());

/** Builds one step of `moveId` for each of `stepSeconds`. The default move has no sides. */
export function buildPlan(stepSeconds = [20, 30, 40], moveId = 'chin-tuck'): SessionPlan {
  const steps = stepSeconds.map((seconds) => ({ moveId, seconds }));
  return { source: 'custom', routineId: 'lunch', routineName: 'Lunch', steps };
}

/** The real store on `device`, without screens and before anything is read. */
export function createTestStore(device = createTestDevice()) {
  const store = createAppStore({ services: device });
  const app = {
    ...store,
    device,
    getPlayer: () => store.getState().player,
    getToast: () => store.getState().toast.latestMessage,

    /** Lets `durationMs` pass with a tick every second, as the open Player does. */
    async runClock(durationMs: number) {
      for (let remainingMs = durationMs; remainingMs > 0; remainingMs -= 1000) {
        jest.advanceTimersByTime(Math.min(1000, remainingMs));
        await store.dispatch(tickClock());
      }
    },

    /** Starts `plan` and runs it until `elapsedMs` after the start of its first move. */
    async playPlan(plan: SessionPlan, elapsedMs: number) {
      await store.dispatch(startSession(plan));
      await app.runClock(PREVIEW_MS + elapsedMs);
    },
  };
  return app;
}

/** Runs the thunks of a launch. `firstScreenState` is the state before older months load. */
export async function launchStore(device = createTestDevice()) {
  const app = createTestStore(device);
  await app.dispatch(loadLaunchData());
  const firstScreenState = app.getState();
  await Promise.all(
    [refreshEntitlement(), syncReminder(), closeSession(), loadHistory()].map((thunk) =>
      app.dispatch(thunk),
    ),
  );
  return { ...app, firstScreenState };
}

/** Launches a store whose session is `elapsedMs` past the start of its first move. */
export async function launchPlayer(elapsedMs: number, plan = buildPlan()) {
  const app = await launchStore();
  await app.playPlan(plan, elapsedMs);
  return app;
}
