import { screen } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import * as Notifications from 'expo-notifications';
import { useEffect } from 'react';
import { buildEntitlement } from '../../dev/sampleData';
import { MOVES } from '../../src/data/catalog';
import { createNotificationReminders } from '../../src/services/notificationReminders';
import { ROUTINES_RECORD } from '../../src/services/storage/recordTypes';
import { MS_PER_DAY } from '../../src/utils/localDay';
import { dragLastRowToTop } from '../support/gestures';
import {
  advanceTime,
  launchApp,
  pressAndSettle,
  pressControl,
  relaunchApp,
  SETTLE_MS,
  suspendApp,
} from '../support/renderApp';
import {
  EMPTY_HISTORY_HEADING,
  getAlert,
  getButton,
  getCurrentMoveName,
  getDisplayedStreak,
  getHeading,
  getTimer,
  listRoutineSteps,
  PAYWALL_HEADING,
  queryButton,
} from '../support/screenQueries';
import { createTestDevice } from '../support/testDevice';
import {
  addMoves,
  buildDailySessions,
  completeOnboarding,
  enterText,
  launchWithEntitlement,
  openEmptyBuilder,
  openHome,
  openOnboarding,
  openTab,
  runShortSession,
  SHORT_ROUTINE,
  SHORT_SESSION_MS,
} from '../support/userFlows';

jest.mock('expo-keep-awake');
jest.mock('expo-notifications', () => {
  const getPermissions = async () => ({ status: 'granted', granted: true });
  return {
    AndroidImportance: { NONE: 2, HIGH: 6 },
    SchedulableTriggerInputTypes: { DAILY: 'daily' },
    addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
    getAllScheduledNotificationsAsync: async () => [],
    getLastNotificationResponse: () => null,
    getNotificationChannelAsync: async () => null,
    getPermissionsAsync: getPermissions,
    requestPermissionsAsync: getPermissions,
    scheduleNotificationAsync: jest.fn(async ({ identifier }) => identifier),
    setNotificationChannelAsync: jest.fn(),
    setNotificationHandler: jest.fn(),
  };
});

test('1: onboarding leads to the Paywall, and History is empty once access is granted', async () => {
  await openOnboarding();
  await completeOnboarding();
  expect(getHeading(PAYWALL_HEADING)).toBeOnTheScreen();

  await pressAndSettle(/^Buy/);
  await pressAndSettle('History', 'tab');
  expect(getHeading(EMPTY_HISTORY_HEADING)).toBeOnTheScreen();
});

test('2: the desk routine advances through 7 moves of 20–60 s, and History lists it', async () => {
  await launchApp();
  await pressAndSettle('Desk break');
  await pressControl('Start');

  for (let moveNumber = 1; moveNumber <= 7; moveNumber += 1) {
    await advanceTime(3000);
    const seconds = parseInt(getTimer().props.accessibilityLabel, 10);
    expect(getHeading(`Move ${moveNumber} of 7`)).toBeOnTheScreen();
    expect(seconds).toBeGreaterThanOrEqual(20);
    expect(seconds).toBeLessThanOrEqual(60);
    await advanceTime(seconds * 1000);
  }
  expect(screen.getByLabelText('Completed: 7/7')).toBeOnTheScreen();

  await pressAndSettle('Done');
  await pressAndSettle('History', 'tab');
  expect(screen.getByLabelText(/^Desk break, .*7 of 7 moves$/)).toBeOnTheScreen();
});

test('3: after 2 minutes in the background, move 3 is paused with 25 s left', async () => {
  await launchApp();
  await pressControl('Start Morning');
  await pressAndSettle(/^Skip/);
  await pressControl('Skip');
  await advanceTime(5000);
  expect(getTimer()).toHaveTextContent('0:25');

  await suspendApp(120_000);
  await advanceTime(5000);

  expect(screen.getByText('Paused')).toBeOnTheScreen();
  expect(getHeading('Move 3 of 7')).toBeOnTheScreen();
  expect(getTimer()).toHaveTextContent('0:25');
});

test('4: keep-awake is held while the Player is open and released after', async () => {
  const lockEvents = [];
  jest.mocked(useKeepAwake).mockImplementation(function useRecordedLock() {
    useEffect(() => {
      lockEvents.push('activate');
      return () => void lockEvents.push('deactivate');
    }, []);
  });
  await openHome();
  expect(lockEvents).toEqual([]);

  await pressControl('Start Short');
  await advanceTime(SHORT_SESSION_MS - 1000);
  expect(lockEvents).toEqual(['activate']);

  await advanceTime(1000 + SETTLE_MS);
  expect(lockEvents).toEqual(['activate', 'deactivate']);
});

test('5: two days after a streak of 2, the current streak is 0 and the best is 2', async () => {
  const device = await openHome({ sessions: buildDailySessions(0, -1) });
  expect(getDisplayedStreak()).toEqual({ current: 2, best: 2 });

  jest.setSystemTime(Date.now() + 2 * MS_PER_DAY);
  await relaunchApp(device);

  expect(getDisplayedStreak()).toEqual({ current: 0, best: 2 });
});

test('6: the first session after a streak of 3 shows +1 and a streak of 4', async () => {
  await runShortSession(SHORT_SESSION_MS, { sessions: buildDailySessions(-1, -2, -3) });

  expect(screen.getByText('+1')).toBeOnTheScreen();
  expect(getDisplayedStreak()).toEqual({ current: 4, best: 4 });
});

test('7: "Run these" with the wrists chip plays only the moves tagged wrists', async () => {
  const wristMoves = MOVES.filter((move) => move.bodyParts.includes('wrists'));
  await openTab('Library');
  await pressAndSettle('Wrists', 'checkbox');
  await pressAndSettle('Run these');

  const playedNames = [];
  while (queryButton(/^Skip/)) {
    playedNames.push(getCurrentMoveName());
    await pressAndSettle(/^Skip/);
  }

  expect(playedNames).toEqual(wristMoves.map((move) => move.name));
});

test('8: the Builder caps 200 s at 180, saves the dragged order and lists "Lunch"', async () => {
  const device = await openEmptyBuilder();
  await addMoves('Side neck stretch', 'Overhead reach', 'Distance gaze');
  await enterText('Seconds for Overhead reach', '200');
  await dragLastRowToTop();
  await enterText('Routine name', 'Lunch');
  await pressAndSettle('Save');

  await relaunchApp(device);
  await pressAndSettle('Lunch');

  expect(listRoutineSteps()).toEqual([
    'Distance gaze, 30 seconds',
    'Side neck stretch, 40 seconds',
    'Overhead reach, 180 seconds',
  ]);
});

test('9: saving with an empty name shows an error and saves nothing', async () => {
  const device = await openEmptyBuilder();
  await addMoves('Overhead reach');
  await pressAndSettle('Save');

  expect(getAlert('Give your routine a name.')).toBeOnTheScreen();
  expect(device.readStoredData(ROUTINES_RECORD.key)).toEqual([]);
});

test('10: a reminder for 1 minute from now is scheduled offline as a local notification', async () => {
  const device = { ...createTestDevice(), reminders: createNotificationReminders() };
  device.billing.mode = 'offline';
  await launchApp(device);
  await pressAndSettle('Settings', 'tab');
  await enterText('Reminder time', '14:01');
  await pressAndSettle('Daily reminder', 'switch');

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(1);
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'daily-stretch-reminder',
    content: { title: 'Uncrick', body: 'Time for a 4-minute stretch break', sound: true },
    trigger: { type: 'daily', hour: 14, minute: 1, channelId: 'daily-reminder' },
  });
});

test('11a: offline, an entitlement checked 2 days ago gives full access', async () => {
  await launchWithEntitlement(buildEntitlement(2), 'offline');
  await pressAndSettle('Start Desk break');
  await advanceTime(10_000);

  expect(getHeading('Move 1 of 7')).toBeOnTheScreen();
});

test('11b: offline, an entitlement checked 8 days ago shows "Connect to load plans"', async () => {
  await launchWithEntitlement(buildEntitlement(8), 'offline');

  expect(getHeading(PAYWALL_HEADING)).toBeOnTheScreen();
  expect(getHeading('Connect to load plans')).toBeOnTheScreen();
});

test('12: Erase all data empties My routines and History and resets the streak', async () => {
  await openTab('Settings', { routines: [SHORT_ROUTINE], sessions: buildDailySessions(0, -1) });
  await pressAndSettle('Erase all data');
  await completeOnboarding();

  expect(getButton('Build your first routine')).toBeOnTheScreen();
  expect(getDisplayedStreak()).toEqual({ current: 0, best: 0 });
  await pressAndSettle('History', 'tab');
  expect(getHeading(EMPTY_HISTORY_HEADING)).toBeOnTheScreen();
});
