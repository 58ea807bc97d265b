import { screen } from '@testing-library/react-native';
import { pressAndSettle, pressHardwareBack } from '../support/renderApp';
import {
  getAlert,
  getButton,
  getDisplayedStreak,
  getHeading,
  HOME_HEADING,
  listConfirmationTitles,
  listLabels,
  queryButton,
} from '../support/screenQueries';
import { failStorageWrites } from '../support/testDevice';
import {
  buildDailySessions,
  finishSingleMoveSession,
  openRoutineDetail,
  runShortSession,
  SINGLE_MOVE_ROUTINE,
} from '../support/userFlows';

describe('Session Complete', () => {
  test('shows the active duration and the completed and skipped moves', async () => {
    await runShortSession(41_000);
    await pressAndSettle('Skip');

    expect(getHeading('Session complete')).toBeOnTheScreen();
    expect(listLabels(/^(Duration|Completed|Skipped): /)).toEqual([
      'Duration: 0:32',
      'Completed: 2/3',
      'Skipped: 1',
    ]);
  });

  test('a second session of the day shows no +1', async () => {
    await openRoutineDetail(SINGLE_MOVE_ROUTINE, { sessions: buildDailySessions(0) });
    await finishSingleMoveSession();

    expect(getHeading('Session complete')).toBeOnTheScreen();
    expect(screen.queryByText('+1')).not.toBeOnTheScreen();
    expect(getDisplayedStreak().current).toBe(1);
  });

  test('with fewer than half of the moves completed, it says why the streak did not grow', async () => {
    const device = await runShortSession(13_000);
    await pressAndSettle(/^Skip/);
    await pressAndSettle('Skip');

    expect(screen.getByText(/doesn't add to your streak.*at least 2 moves/)).toBeOnTheScreen();
    expect(getDisplayedStreak().current).toBe(0);
    expect(device.readStoredSessions()).toMatchObject([{ completedSteps: 1, completed: false }]);
  });

  test('Done returns to Home, which shows the new streak and the last session', async () => {
    await openRoutineDetail(SINGLE_MOVE_ROUTINE);
    await finishSingleMoveSession();
    await pressAndSettle('Done');

    expect(getDisplayedStreak()).toEqual({ current: 1, best: 1 });
    expect(getButton(/^Last session: Single, Today, 10 s, 1 of 1/)).toBeOnTheScreen();
  });
});

describe('a failed save', () => {
  let device;

  beforeEach(async () => {
    device = await openRoutineDetail(SINGLE_MOVE_ROUTINE);
    failStorageWrites(device);
    await finishSingleMoveSession();
  });

  test('shows a toast and keeps the summary, without claiming a longer streak', () => {
    expect(getAlert(/^Couldn't save your session/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Completed: 1/1')).toBeOnTheScreen();
    expect(screen.queryByText('+1')).not.toBeOnTheScreen();
  });

  test('logs exactly one session after a failed and a successful Retry', async () => {
    await pressAndSettle('Retry');
    device.interceptStorageCall = null;
    await pressAndSettle('Retry');

    expect(screen.getByText('+1')).toBeOnTheScreen();
    expect(device.readStoredSessions()).toHaveLength(1);
  });

  test('can still be retried from Home after leaving the summary', async () => {
    await pressHardwareBack();
    await pressAndSettle('Back');
    device.interceptStorageCall = null;
    await pressAndSettle('Review session');
    await pressAndSettle('Retry');

    expect(device.readStoredSessions()).toHaveLength(1);
  });

  test('can be discarded after a confirmation', async () => {
    await pressAndSettle('Discard session');

    expect(listConfirmationTitles(device.dialogs)).toEqual(['Discard this session?']);
    expect(getHeading(HOME_HEADING)).toBeOnTheScreen();
    expect(queryButton('Review session')).not.toBeOnTheScreen();
  });
});
