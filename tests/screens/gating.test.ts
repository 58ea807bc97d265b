import { screen } from '@testing-library/react-native';
import { buildEntitlement } from '../../dev/sampleData';
import { MS_PER_DAY } from '../../src/utils/localDay';
import {
  advanceTime,
  pressAndSettle,
  pressControl,
  pressHardwareBack,
  relaunchApp,
  suspendApp,
} from '../support/renderApp';
import {
  getButton,
  getDisplayedStreak,
  getHeading,
  getTimer,
  HOME_HEADING,
  PAYWALL_HEADING,
} from '../support/screenQueries';
import {
  buildDailySessions,
  launchWithEntitlement,
  openHome,
  openPaywall,
  openRoutineDetail,
  reportOwnedPlan,
  runShortSession,
} from '../support/userFlows';

describe('closing the Paywall', () => {
  beforeEach(async () => {
    await openPaywall();
    await pressAndSettle('Close');
  });

  test('opens Settings with no tab mounted', () => {
    expect(getHeading('Settings')).toBeOnTheScreen();
    expect(screen.queryAllByRole('tab', { includeHiddenElements: true }).length).toBe(0);
  });

  test('"See plans" returns to the Paywall', async () => {
    await pressAndSettle('See plans');

    expect(getHeading(PAYWALL_HEADING)).toBeOnTheScreen();
  });
});

describe('the cached entitlement', () => {
  test('opens Home at once and keeps it open while the store does not answer', async () => {
    await launchWithEntitlement(buildEntitlement(6), 'unresponsive');
    expect(getHeading(HOME_HEADING)).toBeOnTheScreen();

    await advanceTime(30_000);
    expect(getHeading(HOME_HEADING)).toBeOnTheScreen();
  });

  test('after 8 days shows "Checking your purchase" for 5 s before the Paywall', async () => {
    await launchWithEntitlement(buildEntitlement(8), 'unresponsive');
    await advanceTime(4000);
    expect(getHeading('Checking your purchase')).toBeOnTheScreen();

    await advanceTime(1000);
    expect(getHeading(PAYWALL_HEADING)).toBeOnTheScreen();
  });

  test('expires on a return to the foreground after 8 days offline', async () => {
    await launchWithEntitlement(buildEntitlement(0), 'offline');
    jest.setSystemTime(Date.now() + 8 * MS_PER_DAY);
    await suspendApp();

    expect(getHeading('Connect to load plans')).toBeOnTheScreen();
  });

  test('that expired offline is renewed by Retry once the store is reachable', async () => {
    const { billing } = await launchWithEntitlement(buildEntitlement(8), 'offline');
    billing.mode = 'succeed';
    await pressAndSettle('Retry');

    expect(getHeading(HOME_HEADING)).toBeOnTheScreen();
  });

  test('of a new purchase opens Home after an offline relaunch', async () => {
    const device = await openPaywall();
    await pressAndSettle(/^Buy/);
    device.billing.mode = 'offline';
    await relaunchApp(device);

    expect(getHeading(HOME_HEADING)).toBeOnTheScreen();
  });
});

async function expireInBackground({ billing }) {
  billing.ownedPlan = null;
  await suspendApp();
}

describe.each([
  ['an expiry', expireInBackground],
  ['a refund', (device) => reportOwnedPlan(device, null)],
])('%s', (_cause, endAccess) => {
  test('shows a Paywall that back cannot leave', async () => {
    await endAccess(await openRoutineDetail());
    await pressHardwareBack();

    expect(getHeading(PAYWALL_HEADING)).toBeOnTheScreen();
  });

  test('keeps the routines and the streak for the next purchase', async () => {
    await endAccess(await openHome({ sessions: buildDailySessions(0, -1) }));
    await pressAndSettle(/^Buy/);

    expect(getButton('Start Short')).toBeOnTheScreen();
    expect(getDisplayedStreak().current).toBe(2);
  });

  test('during a session pauses it, and it resumes after a relaunch and a purchase', async () => {
    const device = await runShortSession(5000);
    await endAccess(device);
    await advanceTime(10_000);
    expect(getHeading(PAYWALL_HEADING)).toBeOnTheScreen();
    expect(device.dialogs.requestConfirmation).not.toHaveBeenCalled();

    await relaunchApp(device);
    await pressAndSettle(/^Buy/);
    await pressControl('Resume');
    expect(getTimer()).toHaveTextContent('0:08');
  });
});
