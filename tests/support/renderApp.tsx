import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { getCalendars } from 'expo-localization';
import { Profiler, useSyncExternalStore } from 'react';
import {
  AccessibilityInfo,
  AppState,
  BackHandler,
  Dimensions,
  Platform,
  useColorScheme,
} from 'react-native';
import { App } from '../../App';
import { createTestDevice, type TestDevice } from './testDevice';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
// A screen has hundreds of paths, and the library's Path is slow to render.
jest.mock('react-native-svg', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-svg'),
  Path: (props) => jest.requireActual('react').createElement('Path', props),
}));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-US' }],
  getCalendars: jest.fn(),
}));

/** Every test that imports this module starts at 14:00 local time on this day, with fake timers. */
export const TODAY = '2027-01-12';

export const IS_IOS = Platform.OS === 'ios';

/** Longer than a screen transition and the double-tap guard. */
export const SETTLE_MS = 1000;

// React captures a stack trace for each element, and Jest raises this limit to 100 frames.
Error.stackTraceLimit = 10;

const listenersByEvent = new Map<string, Set<(value?: unknown) => unknown>>();

function addListener(eventName, listener) {
  const listeners = listenersByEvent.get(eventName) ?? new Set();
  listenersByEvent.set(eventName, listeners.add(listener));
  return { remove: () => listeners.delete(listener) };
}

let systemColorScheme: 'light' | 'dark';

function subscribeToColorScheme(listener) {
  return addListener('colorScheme', listener).remove;
}

function useSystemColorScheme() {
  return useSyncExternalStore(subscribeToColorScheme, () => systemColorScheme);
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(`${TODAY}T14:00:00`) });
  jest.clearAllMocks();
  listenersByEvent.clear();
  systemColorScheme = 'light';
  setCalendarSettings({ uses24hourClock: false, firstWeekday: 1 });
  jest.mocked(useColorScheme).mockImplementation(useSystemColorScheme);
  jest.spyOn(AppState, 'addEventListener').mockImplementation(addListener);
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation(addListener);
  jest.spyOn(AccessibilityInfo, 'isScreenReaderEnabled').mockResolvedValue(false);
  // Simulating every animation frame is slow. A test of motion calls enableAnimation().
  jest.spyOn(AccessibilityInfo, 'isReduceMotionEnabled').mockResolvedValue(true);
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });
});

afterEach(() => jest.clearAllTimers());

/** `firstWeekday` is 1 for Sunday. */
export function setCalendarSettings({ uses24hourClock, firstWeekday }) {
  jest
    .mocked(getCalendars)
    .mockReturnValue([{ timeZone: 'Europe/Lisbon', uses24hourClock, firstWeekday }]);
}

/** Call before the launch. */
export function enableAnimation() {
  jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValue(false);
}

/** Call before the launch. */
export function enableScreenReader() {
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValue(true);
}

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
  AppState.currentState = 'active';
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

async function emitEvent(eventName: string, value?: string) {
  await act(async () => listenersByEvent.get(eventName)?.forEach((listener) => listener(value)));
  await advanceTime(0);
}

export async function emitAppStateEvent(eventName: 'change' | 'blur', appState?: string) {
  if (appState) AppState.currentState = appState;
  await emitEvent(eventName, appState);
}

/** Sends the app to the background and brings it back after `durationMs`. */
export async function suspendApp(durationMs = 0) {
  await emitAppStateEvent('change', 'background');
  await advanceTime(durationMs);
  await emitAppStateEvent('change', 'active');
}

export async function setSystemColorScheme(colorScheme: 'light' | 'dark') {
  systemColorScheme = colorScheme;
  await emitEvent('colorScheme');
}

export async function pressHardwareBack() {
  const listeners = [...(listenersByEvent.get('hardwareBackPress') ?? [])];
  await act(async () => listeners.reverse().some((listener) => listener()));
  await advanceTime(0);
}
