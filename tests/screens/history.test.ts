import { screen, within } from '@testing-library/react-native';
import { failMatchingCalls } from '../../dev/interceptStorage';
import { buildSampleHistory, buildSampleRoutines, buildSampleSession } from '../../dev/sampleData';
import { getSessionsRecord } from '../../src/services/storage/recordTypes';
import { scrollThroughList } from '../support/gestures';
import {
  advanceTime,
  launchApp,
  pressAndSettle,
  setCalendarSettings,
  SETTLE_MS,
  TODAY,
} from '../support/renderApp';
import {
  getAlert,
  getButton,
  getCurrentMoveName,
  getDisplayedStreak,
  getHeading,
  listLabels,
  SESSION_ROW_LABEL,
} from '../support/screenQueries';
import { createTestDevice, failStorageWrites } from '../support/testDevice';
import { buildDailySessions, deleteSessionRow, openHome, openTab } from '../support/userFlows';

const AFTERNOON_SESSION = {
  ...buildSampleSession(TODAY),
  endedAt: new Date(`${TODAY}T13:10:00`).toISOString(),
};
const UNCOUNTED_FIELDS = { completed: false, completedSteps: 2, activeSeconds: 84 };

const openHistory = (sessions) => openTab('History', { sessions });
const getRowCount = () => listLabels(SESSION_ROW_LABEL).length;

describe('list', () => {
  test('the empty state starts the desk routine', async () => {
    await openHistory([]);
    await pressAndSettle('Start Desk break');

    expect(getHeading('Move 1 of 7')).toBeOnTheScreen();
    expect(getCurrentMoveName()).toBe('Shoulder rolls');
  });

  test('sessions are grouped by day, newest first', async () => {
    await openHistory([...buildDailySessions(-13, -1, -3), ...buildSampleHistory(3, TODAY)]);
    const texts = screen.getAllByText(/^(\w+day(, .*)?|Morning|Desk break|Evening)$/);

    expect(texts.map((element) => element.props.children)).toEqual(
      [
        ['Today', 'Evening', 'Desk break', 'Morning'],
        ['Yesterday', 'Desk break'],
        ['Saturday, January 9', 'Desk break'],
        ['Wednesday, December 30, 2026', 'Desk break'],
      ].flat(),
    );
  });

  test('a row shows the name, time, duration and completed/total', async () => {
    await openHistory([AFTERNOON_SESSION]);

    expect(screen.getByLabelText(SESSION_ROW_LABEL)).toHaveTextContent(
      /^Desk break.*1:10\sPM · 4 min.*7\/7$/,
    );
  });

  test('a session that did not count is marked', async () => {
    await openHistory([{ ...AFTERNOON_SESSION, ...UNCOUNTED_FIELDS }]);

    expect(screen.getByLabelText(/2 of 7 moves, not counted$/)).toHaveTextContent(/Not counted/);
  });

  test('the tiles show the streak, the session count and the minutes', async () => {
    await openHistory(buildDailySessions(0, -1, -40));

    expect(listLabels(/^[\w ]+: \d+$/)).toEqual(['Day streak: 2', 'Sessions: 3', 'Minutes: 12']);
  });

  test('a failed read of an older month shows an error whose Retry loads it', async () => {
    const device = createTestDevice({ sessions: buildDailySessions(0, -20) });
    const olderKey = getSessionsRecord('2026-12').key;
    device.interceptStorageCall = failMatchingCalls(({ key }) => key === olderKey);
    await launchApp(device);
    await pressAndSettle('History', 'tab');
    expect(screen.getByText("Couldn't load older sessions")).toBeOnTheScreen();

    device.interceptStorageCall = null;
    await pressAndSettle('Retry');
    expect(getRowCount()).toBe(2);
  });
});

describe('calendar', () => {
  test('marks only the days with a completed session', async () => {
    const [uncountedSession, ...sessions] = buildDailySessions(-1, 0, -3);
    await openHistory([{ ...uncountedSession, ...UNCOUNTED_FIELDS }, ...sessions]);

    expect(listLabels(/, completed$/)).toEqual([
      'Saturday, January 9, completed',
      'Tuesday, January 12, completed',
    ]);
  });

  test('pages between the current month and the month of the oldest session', async () => {
    await openHistory(buildDailySessions(0, -13));
    await pressAndSettle('Previous month');
    expect(listLabels(/, completed$/)).toEqual(['Wednesday, December 30, completed']);
    expect(getButton('Previous month')).toBeDisabled();

    await pressAndSettle('Next month');
    expect(getHeading('January 2027')).toBeOnTheScreen();
    expect(getButton('Next month')).toBeDisabled();
  });

  test('left on an earlier month does not hide the last session when Home opens it', async () => {
    await openHistory(buildDailySessions(0, -13));
    await pressAndSettle('Previous month');
    await pressAndSettle('Home', 'tab');
    await pressAndSettle(/^Last session/);

    expect(getHeading('Today')).toBeOnTheScreen();
  });
});

describe('on a phone with a 24-hour clock and weeks from Monday', () => {
  beforeEach(async () => {
    setCalendarSettings({ uses24hourClock: true, firstWeekday: 2 });
    await openHistory([AFTERNOON_SESSION]);
  });

  test('times have 24 hours', () => {
    expect(screen.getByText('13:10 · 4 min')).toBeOnTheScreen();
  });

  test('the calendar starts on Monday', () => {
    const initials = within(screen.getByTestId('session-list')).getAllByText(/^[A-Z]$/, {
      includeHiddenElements: true,
    });

    expect(initials.map((element) => element.props.children).join('')).toBe('MTWTFSS');
  });
});

describe('deleting a session', () => {
  let device;

  beforeEach(async () => {
    device = await openHistory(buildDailySessions(0, -1, -2));
  });

  test('the accessibility action removes its row and its record', async () => {
    await deleteSessionRow(1);

    expect(screen.queryByText('Yesterday')).not.toBeOnTheScreen();
    expect(device.readStoredSessions()).toEqual(buildDailySessions(0, -2));
  });

  test('recomputes the current and the best streak', async () => {
    await deleteSessionRow(1);
    await pressAndSettle('Home', 'tab');

    expect(getDisplayedStreak()).toEqual({ current: 1, best: 1 });
  });

  test('Undo restores the row, the record and the streak', async () => {
    await deleteSessionRow(1);
    await pressAndSettle('Undo');

    expect(getHeading('Yesterday')).toBeOnTheScreen();
    expect(device.readStoredSessions()).toEqual(buildDailySessions(0, -1, -2));
    expect(screen.getByLabelText('Day streak: 3')).toBeOnTheScreen();
  });

  test('a failed write shows a toast and keeps the row', async () => {
    failStorageWrites(device);
    await deleteSessionRow(1);

    expect(getAlert(/^Couldn't delete the session/)).toBeOnTheScreen();
    expect(getRowCount()).toBe(3);
  });

  test('a failed Undo can be repeated', async () => {
    await deleteSessionRow(1);
    failStorageWrites(device);
    await pressAndSettle('Undo');
    await advanceTime(SETTLE_MS);
    expect(getAlert(/^Couldn't restore the session/)).toBeOnTheScreen();

    device.interceptStorageCall = null;
    await pressAndSettle('Undo');
    expect(getRowCount()).toBe(3);
  });
});

describe('with 10,000 sessions and 200 routines', () => {
  const MAX_MOUNTED_ROWS = 60;
  const ROUTINE_ROW_LABEL = /^Start Routine \d+$/;
  const sessions = buildSampleHistory(10_000, TODAY);
  const routines = buildSampleRoutines(200);

  beforeEach(() => openHome({ sessions, routines }));

  test('Home mounts a few routines, and scrolling "See all" reaches each one', async () => {
    expect(listLabels(ROUTINE_ROW_LABEL).length).toBeLessThan(10);

    await pressAndSettle('See all 200 routines');
    const { labels, maxMountedCount } = await scrollThroughList(ROUTINE_ROW_LABEL);
    expect(labels).toEqual(routines.map(({ name }) => `Start ${name}`));
    expect(maxMountedCount).toBeLessThan(MAX_MOUNTED_ROWS);
  });

  test('History scrolls to the oldest session with a bounded number of mounted rows', async () => {
    await pressAndSettle('History', 'tab');
    const { maxMountedCount } = await scrollThroughList(SESSION_ROW_LABEL, { startIndex: 9970 });

    expect(screen.getByTestId('session-list').props.data.length).toBe(sessions.length);
    expect(getHeading('Monday, November 27, 2017')).toBeOnTheScreen();
    expect(maxMountedCount).toBeLessThan(MAX_MOUNTED_ROWS);
  });
});
