import { screen } from '@testing-library/react-native';
import { getMove } from '../../src/data/catalog';
import { performSystemBack, SYSTEM_BACK_NAME } from '../support/gestures';
import {
  advanceTime,
  emitAppStateEvent,
  IS_IOS,
  launchApp,
  pressAndSettle,
  pressControl,
  relaunchApp,
  TODAY,
} from '../support/renderApp';
import {
  getButton,
  getCurrentMoveName,
  getDisplayedStreak,
  getHeading,
  getPlayerArt,
  getTimer,
  listConfirmationTitles,
  queryButton,
} from '../support/screenQueries';
import { openHome, openRoutineDetail, runShortSession } from '../support/userFlows';

describe('timer', () => {
  test('one tap on Start opens a 3 s Get ready view of the first move', async () => {
    await runShortSession(0);

    expect(screen.getByText('Get ready')).toBeOnTheScreen();
    expect(getCurrentMoveName()).toBe('Chin tuck');
    expect(getTimer()).toHaveTextContent('3');
  });

  test('a floor move gets 10 s to get ready, which "Start now" cuts short', async () => {
    await launchApp();
    await pressControl('Start Evening');
    expect(getTimer()).toHaveTextContent('10');

    await pressControl('Start now');
    expect(getTimer()).toHaveTextContent('0:40');
  });

  test('a running move shows its art, name, cue, position and the next move', async () => {
    await runShortSession(5000);

    expect(getPlayerArt('chin-tuck')).toBeOnTheScreen();
    expect(getCurrentMoveName()).toBe('Chin tuck');
    expect(screen.getByText(getMove('chin-tuck').cue)).toBeOnTheScreen();
    expect(getHeading('Move 1 of 3')).toBeOnTheScreen();
    expect(screen.getByText('Next: Side neck stretch')).toBeOnTheScreen();
  });

  test('a 3 s Next up countdown leads to the following move', async () => {
    await runShortSession(13_000);
    expect(screen.getByText('Next up')).toBeOnTheScreen();
    expect(getCurrentMoveName()).toBe('Side neck stretch');

    await advanceTime(3000);
    expect(getTimer()).toHaveTextContent('0:20');
  });

  test('setting the wall clock back 1 hour does not change the remaining time', async () => {
    await runShortSession(5000);
    jest.setSystemTime(Date.now() - 3_600_000);
    await advanceTime(1000);

    expect(getTimer()).toHaveTextContent('0:07');
  });
});

describe('pause', () => {
  test.each([
    ['Get ready', 1000, '1'],
    ['a move', 5000, '0:07'],
    ['Next up', 14_000, '1'],
  ])('%s resumes with the time that it had left', async (_phase, elapsedMs, expectedText) => {
    await runShortSession(elapsedMs);
    await pressControl('Pause');
    await advanceTime(10_000);
    await pressControl('Resume');
    await advanceTime(1000);

    expect(getTimer()).toHaveTextContent(expectedText);
  });

  test.each([
    ['the background', () => emitAppStateEvent('change', 'background')],
    IS_IOS
      ? ['the inactive state', () => emitAppStateEvent('change', 'inactive')]
      : ['a blur event', () => emitAppStateEvent('blur')],
  ])('%s pauses, and returning does not resume', async (_cause, interruptApp) => {
    await runShortSession(5000);
    await interruptApp();
    await advanceTime(2000);
    await emitAppStateEvent('change', 'active');
    await advanceTime(2000);

    expect(getButton('Resume')).toBeOnTheScreen();
    expect(getTimer()).toHaveTextContent('0:08');
  });

  test('a Player that opens after the app left the foreground is paused', async () => {
    await openHome();
    await emitAppStateEvent('change', 'background');
    await pressAndSettle('Start Short');

    expect(getButton('Resume')).toBeOnTheScreen();
  });

  test('opening Move Detail pauses the session', async () => {
    await runShortSession(5000);
    await pressAndSettle('Chin tuck, show instructions');
    expect(getHeading('Chin tuck')).toBeOnTheScreen();

    await pressAndSettle('Back');
    expect(getButton('Resume')).toBeOnTheScreen();
    expect(getTimer()).toHaveTextContent('0:08');
  });
});

describe('Skip and Previous', () => {
  test.each([
    ['Skip', 'move 1', 'Side neck stretch', 5000, '0:20'],
    ['Skip Side neck stretch', 'Next up', 'Distance gaze', 14_000, '0:10'],
    ['Previous', 'move 1', 'Chin tuck', 5000, '0:10'],
    ['Previous', 'Next up', 'Chin tuck', 14_000, '0:10'],
    ['Previous', 'move 2', 'Chin tuck', 18_000, '0:10'],
  ])('"%s" during %s starts %s in full', async (control, _phase, name, elapsedMs, timerText) => {
    await runShortSession(elapsedMs);
    await pressControl(control);

    expect(getCurrentMoveName()).toBe(name);
    expect(getTimer()).toHaveTextContent(timerText);
  });

  test.each([
    ['Skip', '0:20'],
    ['Previous', '0:10'],
  ])('a paused session stays paused after %s', async (control, timerText) => {
    await runShortSession(5000);
    await pressControl('Pause');
    await pressAndSettle(control);

    expect(getButton('Resume')).toBeOnTheScreen();
    expect(getTimer()).toHaveTextContent(timerText);
  });
});

describe('ending early', () => {
  test.each([
    ['End', () => pressAndSettle('End')],
    [SYSTEM_BACK_NAME, performSystemBack],
  ])('%s pauses and asks for confirmation', async (_control, requestEnd) => {
    const { dialogs } = await runShortSession(5000);
    dialogs.requestConfirmation.mockResolvedValue(false);
    await requestEnd();

    expect(listConfirmationTitles(dialogs)).toEqual(['End this session?']);
    expect(screen.getByText('Paused')).toBeOnTheScreen();
  });

  test('29 active seconds return to the previous screen and log nothing', async () => {
    const device = await openRoutineDetail();
    await pressControl('Start');
    await advanceTime(35_000);
    await pressAndSettle('End');

    expect(getHeading('Short')).toBeOnTheScreen();
    expect(device.readStoredSessions()).toEqual([]);
  });

  test('30 active seconds are logged and summarized, but add nothing to the streak', async () => {
    const device = await runShortSession(36_000);
    await pressAndSettle('End');

    expect(getHeading('Session ended')).toBeOnTheScreen();
    expect(getDisplayedStreak().current).toBe(0);
    expect(device.readStoredSessions()).toMatchObject([{ activeSeconds: 30, completed: false }]);
  });
});

describe('after process death', () => {
  test('Resume on Home continues the same move with the same time left', async () => {
    const device = await runShortSession(20_000);
    await emitAppStateEvent('change', 'background');
    await relaunchApp(device);
    await advanceTime(10_000);
    await pressControl('Resume');
    await advanceTime(1000);

    expect(getHeading('Move 2 of 3')).toBeOnTheScreen();
    expect(getTimer()).toHaveTextContent('0:15');
  });

  test('a session that was never paused resumes from its last move boundary', async () => {
    await relaunchApp(await runShortSession(20_000));
    await pressControl('Resume');

    expect(getHeading('Move 2 of 3')).toBeOnTheScreen();
    expect(getTimer()).toHaveTextContent('0:20');
  });

  test.each(['End', 'Start Morning'])(
    '"%s" logs the session on the day that it was last active',
    async (control) => {
      const device = await runShortSession(36_000);
      jest.setSystemTime(new Date('2027-01-14T14:00:00'));
      await relaunchApp(device);
      await pressAndSettle(control);

      expect(device.readStoredSessions()).toMatchObject([{ localDay: TODAY, completed: false }]);
    },
  );

  test('End discards a session below 30 s, which is not offered again', async () => {
    const device = await runShortSession(14_000);
    await relaunchApp(device);
    await pressAndSettle('End');
    await relaunchApp(device);

    expect(queryButton('Resume')).not.toBeOnTheScreen();
    expect(device.readStoredSessions()).toEqual([]);
  });

  test('the session keeps its steps after its routine is deleted', async () => {
    await relaunchApp(await runShortSession(14_000));
    await pressAndSettle('Short');
    await pressAndSettle('Delete');
    await pressControl('Resume');

    expect(getCurrentMoveName()).toBe('Side neck stretch');
  });
});
