import { screen } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';
import { failMatchingCalls } from '../../dev/interceptStorage';
import { buildEntitlement } from '../../dev/sampleData';
import { COLORS_BY_SCHEME } from '../../src/constants/colors';
import { getBuiltInRoutine, getMove } from '../../src/data/catalog';
import { ROUTINES_RECORD } from '../../src/services/storage/recordTypes';
import {
  advanceTime,
  launchApp,
  pressAndSettle,
  SETTLE_MS,
  suspendApp,
  TODAY,
} from '../support/renderApp';
import {
  getAlert,
  getButton,
  getDisplayedStreak,
  getHeading,
  HOME_HEADING,
  listLabels,
  listRoutineSteps,
} from '../support/screenQueries';
import { createTestDevice } from '../support/testDevice';
import {
  buildDailySessions,
  openHome,
  openRoutineDetail,
  runShortSession,
  SHORT_SESSION_MS,
} from '../support/userFlows';

jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));

function delayCall() {
  return new Promise<void>((resolve) => setTimeout(resolve, 500));
}

/** Launches with slow storage and a slow store. Returns the native views of each commit as JSON. */
async function recordLaunchFrames(userData) {
  const device = createTestDevice(userData);
  const { getEntitlement } = device.billing;
  device.billing.getEntitlement = () => delayCall().then(getEntitlement);
  device.interceptStorageCall = delayCall;

  const recordFrame = jest.fn();
  const serializeFrame = () =>
    JSON.stringify(screen.toJSON(), (key, value) => (key === '_owner' ? undefined : value));
  await launchApp(device, recordFrame);
  const frames = [serializeFrame()];
  recordFrame.mockImplementation(() => frames.push(serializeFrame()));
  await advanceTime(5000);
  return frames;
}

const countFramesWith = (frames, text) => frames.filter((frame) => frame.includes(text)).length;

describe('launch', () => {
  test('the splash screen stays until the stored data is read', async () => {
    const device = createTestDevice();
    device.interceptStorageCall = delayCall;
    await launchApp(device);
    expect(SplashScreen.hide).not.toHaveBeenCalled();

    await advanceTime(5000);
    expect(SplashScreen.hide).toHaveBeenCalledTimes(1);
  });

  test.each([0, 8])(
    'no commit shows the Paywall to a subscriber last checked %i days ago',
    async (ageInDays) => {
      const frames = await recordLaunchFrames({ entitlement: buildEntitlement(ageInDays) });

      expect(countFramesWith(frames, 'Good afternoon')).toBeGreaterThan(0);
      expect(countFramesWith(frames, 'Restore')).toBe(0);
    },
  );

  test('no commit has the light background when the stored appearance is dark', async () => {
    const frames = await recordLaunchFrames({ settings: { appearance: 'dark' } });

    expect(countFramesWith(frames, COLORS_BY_SCHEME.dark.background)).toBeGreaterThan(0);
    expect(countFramesWith(frames, COLORS_BY_SCHEME.light.background)).toBe(0);
  });

  test('a failed read shows an error whose Retry opens the stored data', async () => {
    const device = createTestDevice({ sessions: buildDailySessions(0) });
    device.interceptStorageCall = failMatchingCalls(({ isWrite }) => !isWrite);
    await launchApp(device);
    await pressAndSettle('Retry');
    expect(getHeading("Couldn't open your data")).toBeOnTheScreen();

    device.interceptStorageCall = null;
    await pressAndSettle('Retry');
    expect(getDisplayedStreak().current).toBe(1);
  });

  test('an unreadable value is reported, and the valid data is shown', async () => {
    const device = createTestDevice({ sessions: buildDailySessions(0) });
    device.storedValues.set(ROUTINES_RECORD.key, '{"version":1,"da');
    await launchApp(device);
    await advanceTime(SETTLE_MS);

    expect(getAlert(/^Some saved data couldn't be read/)).toBeOnTheScreen();
    expect(getDisplayedStreak().current).toBe(1);
  });

  test('a render error shows an error whose Retry opens Home', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation();
    const device = createTestDevice();
    const formatDay = jest.spyOn(device.clock, 'formatDay').mockImplementation(() => {
      throw new Error('Simulated render failure');
    });
    await launchApp(device);
    consoleError.mockRestore();
    expect(getHeading('Something went wrong')).toBeOnTheScreen();

    formatDay.mockRestore();
    await pressAndSettle('Retry');
    expect(getHeading(HOME_HEADING)).toBeOnTheScreen();
  });
});

describe('routines', () => {
  test('three cards show a name, a total duration and 7 moves', async () => {
    await launchApp();

    expect(listLabels(/7 moves$/)).toEqual([
      'Desk break, 4 min · 7 moves',
      'Morning, 5 min · 7 moves',
      'Evening, 6 min · 7 moves',
    ]);
  });

  test('a card opens Routine Detail with the ordered moves and the total time', async () => {
    await launchApp();
    await pressAndSettle('Morning');

    expect(screen.getByText('5 min · 7 moves')).toBeOnTheScreen();
    expect(listRoutineSteps()).toEqual(
      getBuiltInRoutine('morning').steps.map(
        ({ moveId, seconds }) => `${getMove(moveId).name}, ${seconds} seconds`,
      ),
    );
  });

  test('a built-in routine offers no Edit, Duplicate or Delete', async () => {
    await launchApp();
    await pressAndSettle('Morning');

    expect(getButton('Start')).toBeOnTheScreen();
    expect(listLabels(/^(Edit|Duplicate|Delete)$/)).toEqual([]);
  });

  test('a row of Routine Detail opens Move Detail', async () => {
    await openRoutineDetail();
    await pressAndSettle('Distance gaze');

    expect(getHeading('Distance gaze')).toBeOnTheScreen();
  });
});

describe('a new day', () => {
  const setTimeBeforeMidnight = () => jest.setSystemTime(new Date(`${TODAY}T23:59:50`));

  test('midnight resets a streak whose last day was yesterday', async () => {
    setTimeBeforeMidnight();
    await openHome({ sessions: buildDailySessions(-1) });
    await advanceTime(9000);
    expect(getDisplayedStreak().current).toBe(1);

    await advanceTime(1000);
    expect(getDisplayedStreak()).toEqual({ current: 0, best: 1 });
  });

  test('a session that crosses midnight counts for the day on which it finishes', async () => {
    setTimeBeforeMidnight();
    await runShortSession(SHORT_SESSION_MS, { sessions: buildDailySessions(0) });

    expect(screen.getByText('+1')).toBeOnTheScreen();
    expect(getDisplayedStreak().current).toBe(2);
  });

  test('returning to the foreground updates the date', async () => {
    await openHome({ sessions: buildDailySessions(0) });
    jest.setSystemTime(new Date('2027-01-13T08:00:00'));
    await suspendApp();

    expect(screen.getByText('Wednesday, January 13')).toBeOnTheScreen();
    expect(getButton(/^Last session: Desk break, Yesterday/)).toBeOnTheScreen();
  });
});
