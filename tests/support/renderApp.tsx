import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { AccessibilityInfo, AppState, BackHandler, Dimensions } from 'react-native';
import { App } from '../../App';
import { createTestDevice, type TestDevice } from './testDevice';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-US' }],
  getCalendars: () => [{ timeZone: 'Europe/Lisbon', uses24hourClock: false, firstWeekday: 1 }],
}));

/** Every test that imports this module starts at 14:00 local time on this day, with fake timers. */
export const TODAY = '2027-01-12';

/** Longer than a screen transition and the double-tap guard. */
const SETTLE_MS = 1000;

const listenersByEvent = new Map<string, Set<(value?: unknown) => unknown>>();

function addListener(eventName, listener) {
  const listeners = listenersByEvent.get(eventName) ?? new Set();
  listenersByEvent.set(eventName, listeners.add(listener));
  return { remove: () => listeners.delete(listener) };
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(`${TODAY}T14:00:00`) });
  jest.clearAllMocks();
  listenersByEvent.clear();
  jest.spyOn(AppState, 'addEventListener').mockImplementation(addListener);
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation(addListener);
  jest.spyOn(AccessibilityInfo, 'isScreenReaderEnabled').mockResolvedValue(false);
  // Simulating every animation frame is slow. A test of motion mocks this with false.
  jest.spyOn(AccessibilityInfo, 'isReduceMotionEnabled').mockResolvedValue(true);
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });
});

afterEach(() => jest.clearAllTimers());

/** Advances in steps of one second, so that React renders between the Player's ticks. */
export async function advanceTime(durationMs: number) {
  let remainingMs = durationMs;
  do {
    const stepMs = Math.min(1000, remainingMs);
    await act(() => jest.advanceTimersByTimeAsync(stepMs));
    remainingMs -= stepMs;
  } while (remainingMs > 0);
}

export async function launchApp(device = createTestDevice(), onCommit = () => undefined) {
  render(
    <Profiler id="app" onRender={onCommit}>
      <App services={device} />
    </Profiler>,
  );
  await advanceTime(0);
  await advanceTime(0);
  return device;
}

/** Stops the app without warning and launches it again on the same device. */
export async function relaunchApp(device: TestDevice) {
  screen.unmount();
  await launchApp(device);
}

/** Presses a control. No time passes. */
export async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(0);
}

/** Presses a control and lets one second pass, which also shows any toast. */
export async function pressAndSettle(name: string | RegExp, role = 'button') {
  await pressControl(name, role);
  await advanceTime(SETTLE_MS);
}

export async function emitAppStateEvent(eventName: 'change' | 'blur', appState?: string) {
  await act(async () => listenersByEvent.get(eventName)?.forEach((listener) => listener(appState)));
  await advanceTime(0);
}

export async function pressHardwareBack() {
  const listeners = [...(listenersByEvent.get('hardwareBackPress') ?? [])];
  await act(async () => listeners.reverse().some((listener) => listener()));
  await advanceTime(0);
}
