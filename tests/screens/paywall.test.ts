import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { SLOW_RESPONSE_MS } from '../../dev/fakeBilling';
import { advanceTime, IS_IOS, pressAndSettle, pressControl, SETTLE_MS } from '../support/renderApp';
import {
  getAlert,
  getButton,
  getHeading,
  HOME_HEADING,
  listLabels,
  PAYWALL_HEADING,
} from '../support/screenQueries';
import { openPaywall, reportOwnedPlan } from '../support/userFlows';

const FAILURE_MESSAGE = /^The purchase didn't go through/;
const PLAN_LABEL = /^(Weekly|Yearly|Lifetime), /;

describe('plans', () => {
  test('while they load, there is no price and nothing to buy', async () => {
    await openPaywall('unresponsive');

    expect(getButton('Loading plans')).toBeBusy();
    expect(listLabels(/\$|^Buy/)).toEqual([]);
  });

  test('a store that never answers leads to "Connect to load plans"', async () => {
    await openPaywall('unresponsive');
    await advanceTime(20_000);

    expect(getHeading('Connect to load plans')).toBeOnTheScreen();
  });

  test("offline, Retry loads the three plans with the store's prices", async () => {
    const { billing } = await openPaywall('offline');
    expect(getHeading('Connect to load plans')).toBeOnTheScreen();

    billing.getPlans = async () => [
      { plan: 'weekly', price: '1,49 €' },
      { plan: 'yearly', price: '19,99 €' },
      { plan: 'lifetime', price: '39,99 €' },
    ];
    await pressAndSettle('Retry');
    expect(listLabels(PLAN_LABEL)).toEqual([
      'Weekly, 1,49 €, Renews every week',
      'Yearly, 19,99 €, Renews every year',
      'Lifetime, 39,99 €, Pay once',
    ]);
  });

  test('the yearly plan is preselected, and its renewal is disclosed', async () => {
    await openPaywall();
    const storeName = IS_IOS ? 'App Store' : 'Google Play';

    expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName(/^Yearly/);
    expect(
      screen.getByText(new RegExp(`renew automatically.*cancel.*${storeName}`)),
    ).toBeOnTheScreen();
  });
});

describe('buying', () => {
  test.each([
    ['Weekly', 'Buy for $2.99 a week'],
    ['Yearly', 'Buy for $24.99 a year'],
    ['Lifetime', 'Buy for $49.99 once'],
  ])('%s is bought with "%s" and leads to Home', async (title, buyLabel) => {
    const { billing } = await openPaywall();
    await pressAndSettle(title, 'radio');
    await pressAndSettle(buyLabel);

    expect(billing.ownedPlan).toBe(title.toLowerCase());
    expect(getHeading(HOME_HEADING)).toBeOnTheScreen();
  });

  test.each([
    ['fail', FAILURE_MESSAGE],
    ['offline', FAILURE_MESSAGE],
    ['refuse', /^Purchase canceled/],
    ['pending', /^Your purchase is pending/],
  ])('the store mode "%s" shows its toast and keeps the Paywall', async (mode, message) => {
    const { billing } = await openPaywall();
    billing.mode = mode;
    await pressAndSettle(/^Buy/);

    expect(getAlert(message)).toBeOnTheScreen();
    expect(getHeading(PAYWALL_HEADING)).toBeOnTheScreen();
  });

  test('works with text scaled to 200%', async () => {
    Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 2 } });
    await openPaywall();
    await pressAndSettle(/^Buy/);

    expect(getHeading(HOME_HEADING)).toBeOnTheScreen();
  });

  test('a pending purchase is noted until its approval unlocks the app', async () => {
    const device = await openPaywall('pending');
    await pressAndSettle(/^Buy/);
    expect(screen.getByText(/^Waiting for approval/)).toBeOnTheScreen();

    await reportOwnedPlan(device, 'yearly');
    expect(getHeading(HOME_HEADING)).toBeOnTheScreen();
  });

  describe('from a slow store', () => {
    beforeEach(async () => {
      await openPaywall('slow');
      await pressControl(/^Buy/);
    });

    test('Buy is busy, and Buy and Restore are disabled', async () => {
      await advanceTime(19_000);

      expect(getButton(/^Buy/)).toBeBusy();
      expect(getButton(/^Buy/)).toBeDisabled();
      expect(getButton('Restore')).toBeDisabled();
    });

    test('the 20 s timeout shows the failure toast and enables Buy', async () => {
      await advanceTime(20_000 + SETTLE_MS);

      expect(getAlert(FAILURE_MESSAGE)).toBeOnTheScreen();
      expect(getButton(/^Buy/)).toBeEnabled();
    });

    test('a success after the timeout still unlocks', async () => {
      await advanceTime(SLOW_RESPONSE_MS);

      expect(getHeading(HOME_HEADING)).toBeOnTheScreen();
    });
  });
});

describe('Restore', () => {
  test('leads to Home when the store account owns a plan', async () => {
    const { billing } = await openPaywall();
    billing.ownedPlan = 'lifetime';
    await pressAndSettle('Restore');

    expect(getHeading(HOME_HEADING)).toBeOnTheScreen();
  });

  test('is busy until the store answers', async () => {
    await openPaywall('slow');
    await pressAndSettle('Restore');

    expect(getButton('Restore')).toBeBusy();
  });

  test.each([
    ['nothing to restore', 'succeed', /^No purchase to restore/],
    ['an unreachable store', 'offline', /^Couldn't restore purchases/],
  ])('reports %s and keeps the Paywall', async (_result, mode, message) => {
    await openPaywall(mode);
    await pressAndSettle('Restore');

    expect(getAlert(message)).toBeOnTheScreen();
    expect(getHeading(PAYWALL_HEADING)).toBeOnTheScreen();
  });
});

describe.each([
  ['Terms', 'Terms of use'],
  ['Privacy', 'Privacy statement'],
])('%s, offline and without a plan', (linkLabel, title) => {
  beforeEach(() => openPaywall('offline'));

  test('opens from the Paywall', async () => {
    await pressAndSettle(linkLabel);

    expect(getHeading(title)).toBeOnTheScreen();
  });

  test('opens from Settings', async () => {
    await pressAndSettle('Close');
    await pressAndSettle(title);

    expect(getHeading(title)).toBeOnTheScreen();
  });
});
