import { failMatchingCalls } from '../../dev/interceptStorage';
import { buildEntitlement, buildSampleRoutines } from '../../dev/sampleData';
import { launchApp, pressAndSettle, relaunchApp } from './renderApp';
import { createTestDevice, failStorageWrites } from './testDevice';
import {
  advanceToReminderStep,
  buildDailySessions,
  deleteSessionRow,
  finishSingleMoveSession,
  launchWithEntitlement,
  openEmptyBuilder,
  openHome,
  openOnboarding,
  openPaywall,
  openRoutineDetail,
  openRoutineInBuilder,
  openTab,
  runShortSession,
  SINGLE_MOVE_ROUTINE,
} from './userFlows';

/** Waits for `openedScreen`, then presses the named buttons in order. */
async function pressAfter(openedScreen: Promise<unknown>, ...buttonNames) {
  await openedScreen;
  for (const name of buttonNames) await pressAndSettle(name);
}

/** Opens each screen, in each state that has controls or colors of its own. */
export const SCREEN_STATES = {
  Onboarding: openOnboarding,
  'the reminder step with denied permission': async () => {
    (await openOnboarding()).reminders.promptResult = 'denied';
    await advanceToReminderStep();
    await pressAndSettle('Daily reminder', 'switch');
  },
  'the purchase check': () => launchWithEntitlement(buildEntitlement(8), 'unresponsive'),
  'the error screen': async () => {
    const device = createTestDevice();
    device.interceptStorageCall = failMatchingCalls(() => true);
    await launchApp(device);
  },
  'Paywall while loading': () => openPaywall('unresponsive'),
  'Paywall while offline': () => openPaywall('offline'),
  'Paywall with a pending purchase': () => pressAfter(openPaywall('pending'), /^Buy/),
  'a document': () => pressAfter(openPaywall(), 'Terms'),
  'Settings without a plan': () => pressAfter(openPaywall(), 'Close'),
  Settings: () => openTab('Settings'),
  'Home without data': launchApp,
  'Home with data and an interrupted session': async () =>
    relaunchApp(await runShortSession(3000, { sessions: buildDailySessions(0) })),
  'My routines': () => pressAfter(openHome({ routines: buildSampleRoutines(5) }), /^See all/),
  'Routine Detail': openRoutineDetail,
  'Move Detail': () => pressAfter(openRoutineDetail(), 'Side neck stretch'),
  'Player before a floor move': () => pressAfter(launchApp(), 'Start Evening'),
  'Player during a move': () => runShortSession(3000),
  'Player during Next up': () => runShortSession(13_000),
  'Player at a side switch': () => runShortSession(26_000),
  'Player while paused': () => pressAfter(runShortSession(3000), 'Pause'),
  'Session Complete': async () => {
    await openRoutineDetail(SINGLE_MOVE_ROUTINE);
    await finishSingleMoveSession();
  },
  'Session Complete after a failed save': async () => {
    failStorageWrites(await openRoutineDetail(SINGLE_MOVE_ROUTINE));
    await finishSingleMoveSession();
  },
  Library: () => openTab('Library'),
  'Library with no match': async () => {
    await pressAfter(launchApp(), 'Focus on wrists');
    await pressAndSettle('Floor', 'checkbox');
  },
  Builder: openRoutineInBuilder,
  'Builder with errors': () => pressAfter(openEmptyBuilder(), 'Save'),
  'the move picker': () => pressAfter(openEmptyBuilder(), 'Add moves', 'Add Overhead reach'),
  'History without sessions': () => openTab('History'),
  'History with sessions and Undo': async () => {
    const [session, ...sessions] = buildDailySessions(0, -1, -2);
    await openTab('History', { sessions: [{ ...session, completed: false }, ...sessions] });
    await deleteSessionRow(2);
  },
};
