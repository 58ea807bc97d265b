import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import {
  buildEntitlement,
  buildSampleRoutine,
  buildSampleSession,
  type UserData,
} from '../../dev/sampleData';
import { shiftDay } from '../../src/utils/localDay';
import {
  advanceTime,
  launchApp,
  pressAndSettle,
  pressControl,
  SETTLE_MS,
  TODAY,
} from './renderApp';
import { SESSION_ROW_LABEL } from './screenQueries';
import { createTestDevice } from './testDevice';

/**
 * Seconds after Start: Get ready 0–3, move 1 3–13, Next up 13–16, move 2 16–36 with its side switch
 * at 26, Next up 36–39, move 3 39–49.
 */
export const SHORT_ROUTINE = {
  ...buildSampleRoutine('Short'),
  steps: [
    { moveId: 'chin-tuck', seconds: 10 },
    { moveId: 'side-neck-stretch', seconds: 20 },
    { moveId: 'distance-gaze', seconds: 10 },
  ],
};
export const SHORT_SESSION_MS = 49_000;

export const SINGLE_MOVE_ROUTINE = {
  ...SHORT_ROUTINE,
  name: 'Single',
  steps: SHORT_ROUTINE.steps.slice(0, 1),
};

/** Builds one completed desk session for each offset from today. */
export function buildDailySessions(...dayOffsets: number[]) {
  return dayOffsets.map((dayOffset) => buildSampleSession(shiftDay(TODAY, dayOffset)));
}

/** Launches on Home, with SHORT_ROUTINE stored unless `userData` has other routines. */
export function openHome(userData: UserData = {}) {
  return launchApp(createTestDevice({ routines: [SHORT_ROUTINE], ...userData }));
}

export async function openTab(name: string, userData: UserData = {}) {
  const device = await openHome(userData);
  await pressAndSettle(name, 'tab');
  return device;
}

export function openOnboarding() {
  return launchApp(createTestDevice(null));
}

export function launchWithEntitlement(entitlement, billingMode) {
  const device = createTestDevice({ entitlement });
  device.billing.mode = billingMode;
  return launchApp(device);
}

export function openPaywall(billingMode = 'succeed') {
  return launchWithEntitlement(buildEntitlement(0, 'none'), billingMode);
}

export async function openRoutineDetail(routine = SHORT_ROUTINE, userData: UserData = {}) {
  const device = await openHome({ ...userData, routines: [routine] });
  await pressAndSettle(routine.name);
  return device;
}

export async function openEmptyBuilder() {
  const device = await launchApp();
  await pressAndSettle('Build your first routine');
  return device;
}

export async function openRoutineInBuilder(routine = SHORT_ROUTINE) {
  const device = await openRoutineDetail(routine);
  await pressAndSettle('Edit');
  return device;
}

/** Starts SHORT_ROUTINE and lets `elapsedMs` pass. */
export async function runShortSession(elapsedMs: number, userData: UserData = {}) {
  const device = await openHome(userData);
  await pressControl('Start Short');
  await advanceTime(elapsedMs);
  return device;
}

/** Runs SINGLE_MOVE_ROUTINE from its Routine Detail to the summary. */
export async function finishSingleMoveSession() {
  await pressControl('Start');
  await advanceTime(13_000 + SETTLE_MS);
}

export function enterText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  fireEvent(screen.getByLabelText(label), 'blur');
  return advanceTime(0);
}

export async function addMoves(...moveNames: string[]) {
  await pressAndSettle('Add moves');
  for (const moveName of moveNames) await pressAndSettle(`Add ${moveName}`);
  await pressAndSettle(/^Done/);
}

export function swipeToOnboardingPage(pageIndex: number) {
  const contentOffset = { x: pageIndex * Dimensions.get('window').width, y: 0 };
  fireEvent.scroll(screen.getByTestId('onboarding-pager'), { nativeEvent: { contentOffset } });
}

export async function advanceToReminderStep() {
  swipeToOnboardingPage(2);
  await pressAndSettle('Next');
}

export async function completeOnboarding() {
  await advanceToReminderStep();
  await pressAndSettle('Continue');
}

export async function deleteSessionRow(rowIndex: number) {
  const row = screen.getAllByLabelText(SESSION_ROW_LABEL)[rowIndex];
  const { name } = row.props.accessibilityActions.find(({ label }) => label === 'Delete');
  fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: name } });
  await advanceTime(0);
  await advanceTime(SETTLE_MS);
}

/** The store reports an approval, or a refund when `plan` is null. */
export async function reportOwnedPlan({ billing }, plan) {
  await act(async () => billing.emitOwnedPlan(plan));
  await advanceTime(0);
}
