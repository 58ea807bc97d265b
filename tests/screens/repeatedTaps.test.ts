import { act, fireEvent } from '@testing-library/react-native';
import { ROUTINES_RECORD } from '../../src/services/storage/recordTypes';
import { advanceTime, pressAndSettle, pressControl, SETTLE_MS } from '../support/renderApp';
import {
  getButton,
  getHeading,
  getSwitch,
  HOME_HEADING,
  listDraftSteps,
} from '../support/screenQueries';
import {
  enterText,
  openEmptyBuilder,
  openHome,
  openOnboarding,
  openPaywall,
  openRoutineDetail,
  openRoutineInBuilder,
  openTab,
  runShortSession,
  SHORT_ROUTINE,
  swipeToOnboardingPage,
} from '../support/userFlows';

const TAP_INTERVAL_MS = 100;

/** Both taps arrive before React renders, as they do while the JavaScript thread is busy. */
async function tapTwiceAtOnce(name) {
  const button = getButton(name);
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await advanceTime(SETTLE_MS);
}

/** The second tap lands on `secondName`, the control that is then in the same position. */
async function tapTwiceQuickly(name, { secondName = name, role = 'button' } = {}) {
  await pressControl(name, role);
  await advanceTime(TAP_INTERVAL_MS);
  await pressAndSettle(secondName, role);
}

test('Start opens one Player', async () => {
  await openHome();
  await tapTwiceAtOnce('Start Short');
  await pressAndSettle('End');

  expect(getHeading(HOME_HEADING)).toBeOnTheScreen();
});

test('Skip advances one move', async () => {
  await runShortSession(3000);
  await tapTwiceQuickly('Skip');

  expect(getHeading('Move 2 of 3')).toBeOnTheScreen();
});

test('Pause does not resume', async () => {
  await runShortSession(3000);
  await tapTwiceQuickly('Pause', { secondName: 'Resume' });

  expect(getButton('Resume')).toBeOnTheScreen();
});

test.each([
  ['End', () => runShortSession(0)],
  ['Delete', openRoutineDetail],
  ['Erase all data', () => openTab('Settings')],
])('%s opens one confirmation', async (name, openScreen) => {
  const { dialogs } = await openScreen();
  dialogs.requestConfirmation.mockReturnValue(new Promise(() => undefined));
  await pressAndSettle(name);
  await pressAndSettle(name);

  expect(dialogs.requestConfirmation).toHaveBeenCalledTimes(1);
});

test('Back leaves one screen', async () => {
  await openRoutineDetail();
  await pressAndSettle('Chin tuck');
  await tapTwiceAtOnce('Back');

  expect(getHeading('Short')).toBeOnTheScreen();
});

test('Duplicate makes one copy', async () => {
  const device = await openRoutineDetail();
  await tapTwiceQuickly('Duplicate');

  expect(device.readStoredData(ROUTINES_RECORD.key)).toHaveLength(2);
});

test('Save writes once', async () => {
  const device = await openRoutineInBuilder();
  const setItem = jest.spyOn(device.storage, 'setItem');
  await enterText('Routine name', 'Lunch');
  await tapTwiceAtOnce('Save');

  expect(setItem).toHaveBeenCalledTimes(1);
});

test('a card of the picker adds one move', async () => {
  await openEmptyBuilder();
  await pressAndSettle('Add moves');
  await tapTwiceQuickly('Add Overhead reach');

  expect(getButton('Done · 1 move')).toBeOnTheScreen();
});

test('Remove takes out one row', async () => {
  await openRoutineInBuilder();
  await tapTwiceQuickly('Remove Chin tuck', { secondName: 'Remove Side neck stretch' });

  expect(listDraftSteps()).toEqual(['1. Side neck stretch', '2. Distance gaze']);
});

test.each([
  [/^Buy/, 'purchase'],
  ['Restore', 'restore'],
])('%s calls billing.%s once', async (name, method) => {
  const { billing } = await openPaywall('refuse');
  const storeCall = jest.spyOn(billing, method);
  await tapTwiceAtOnce(name);

  expect(storeCall).toHaveBeenCalledTimes(1);
});

test('a switch toggles once', async () => {
  const { reminders } = await openTab('Settings');
  await tapTwiceQuickly('Daily reminder', { role: 'switch' });

  expect(reminders.callLog).toEqual(['schedule 10:00']);
});

test('Next on the last onboarding card does not skip the reminder step', async () => {
  await openOnboarding();
  swipeToOnboardingPage(2);
  await tapTwiceQuickly('Next', { secondName: 'Continue' });

  expect(getSwitch('Daily reminder')).toBeOnTheScreen();
});

test('Save does not start the saved routine', async () => {
  await openRoutineInBuilder();
  await tapTwiceQuickly('Save', { secondName: 'Start' });

  expect(getHeading('Short')).toBeOnTheScreen();
});

test('Done in the picker does not save the routine', async () => {
  const device = await openRoutineInBuilder();
  await pressAndSettle('Add moves');
  await pressAndSettle('Add Overhead reach');
  await tapTwiceQuickly(/^Done/, { secondName: 'Save' });

  expect(device.readStoredData(ROUTINES_RECORD.key)).toEqual([SHORT_ROUTINE]);
});
