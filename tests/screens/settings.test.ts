import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import appConfig from '../../app.json';
import { buildEntitlement } from '../../dev/sampleData';
import { COLORS_BY_SCHEME } from '../../src/constants/colors';
import { pressAndSettle, relaunchApp, setSystemColorScheme } from '../support/renderApp';
import {
  getAlert,
  getBackgroundColor,
  getHeading,
  getSwitch,
  listCheckedLabels,
  listConfirmationTitles,
  queryButton,
} from '../support/screenQueries';
import { failStorageWrites } from '../support/testDevice';
import { buildDailySessions, openTab } from '../support/userFlows';

const getScreenBackground = () => getBackgroundColor(getHeading('Settings'));

describe('guidance', () => {
  test('only Sounds and Haptics are on by default', async () => {
    await openTab('Settings');

    expect(listCheckedLabels('switch')).toEqual(['Sounds', 'Haptics']);
  });

  test('turning Voice on also turns on "Play in silent mode"', async () => {
    await openTab('Settings');
    await pressAndSettle('Voice', 'switch');

    expect(getSwitch('Play in silent mode')).toBeChecked();
  });

  test('a change persists across a relaunch', async () => {
    const device = await openTab('Settings');
    await pressAndSettle('Haptics', 'switch');
    await relaunchApp(device);
    await pressAndSettle('Settings', 'tab');

    expect(getSwitch('Haptics')).not.toBeChecked();
  });

  test('a failed write shows a toast and the stored value', async () => {
    failStorageWrites(await openTab('Settings'));
    await pressAndSettle('Sounds', 'switch');

    expect(getAlert(/^Couldn't save your settings/)).toBeOnTheScreen();
    expect(getSwitch('Sounds')).toBeChecked();
  });
});

describe('appearance', () => {
  test('System is the default and follows the phone', async () => {
    await openTab('Settings');
    await setSystemColorScheme('dark');

    expect(listCheckedLabels('radio')).toEqual(['System']);
    expect(getScreenBackground()).toBe(COLORS_BY_SCHEME.dark.background);
  });

  test.each([
    ['Dark', 'light'],
    ['Light', 'dark'],
  ])('%s overrides a %s phone, native controls included', async (label, systemScheme) => {
    const scheme = label.toLowerCase();
    const { setNativeAppearance } = await openTab('Settings');
    await setSystemColorScheme(systemScheme);
    await pressAndSettle(label, 'radio');

    expect(getScreenBackground()).toBe(COLORS_BY_SCHEME[scheme].background);
    expect(setNativeAppearance).toHaveBeenLastCalledWith(scheme);
  });
});

describe('plan', () => {
  test('shows the current plan and what it unlocks', async () => {
    await openTab('Settings', { entitlement: buildEntitlement(0, 'weekly') });

    expect(screen.getByText('Weekly plan')).toBeOnTheScreen();
    expect(
      screen.getByText(/routines, focus sessions, the builder and full history/),
    ).toBeOnTheScreen();
  });

  test('"Manage subscription" opens the store page', async () => {
    await openTab('Settings');
    await pressAndSettle('Manage subscription');

    expect(Linking.openURL).toHaveBeenCalledWith(expect.stringContaining('/account/subscriptions'));
  });

  test('a lifetime plan has no "Manage subscription"', async () => {
    await openTab('Settings', { entitlement: buildEntitlement(0, 'lifetime') });

    expect(screen.getByText('Lifetime plan')).toBeOnTheScreen();
    expect(queryButton('Manage subscription')).not.toBeOnTheScreen();
  });

  test('"Restore purchases" shows the plan that the store account owns', async () => {
    const { billing } = await openTab('Settings');
    billing.ownedPlan = 'lifetime';
    await pressAndSettle('Restore purchases');

    expect(getAlert('Purchase restored')).toBeOnTheScreen();
    expect(screen.getByText('Lifetime plan')).toBeOnTheScreen();
  });
});

describe('about', () => {
  beforeEach(() => openTab('Settings'));

  test('"Stretching safely" opens its document', async () => {
    await pressAndSettle('Stretching safely');

    expect(getHeading('Stop if it hurts')).toBeOnTheScreen();
  });

  test('shows the version', () => {
    expect(screen.getByText(`Uncrick version ${appConfig.expo.version}`)).toBeOnTheScreen();
  });
});

describe('Erase all data', () => {
  let device;

  beforeEach(async () => {
    device = await openTab('Settings', { sessions: buildDailySessions(0) });
  });

  test('erases nothing when the confirmation is declined', async () => {
    const earlierValues = new Map(device.storedValues);
    device.dialogs.requestConfirmation.mockResolvedValue(false);
    await pressAndSettle('Erase all data');

    expect(listConfirmationTitles(device.dialogs)).toEqual(['Erase all data?']);
    expect(device.storedValues).toEqual(earlierValues);
  });

  test('cancels the reminder', async () => {
    await pressAndSettle('Daily reminder', 'switch');
    await pressAndSettle('Erase all data');

    expect(device.reminders.callLog).toEqual(['schedule 10:00', 'cancel']);
  });

  test('shows a toast and stays in Settings when it fails', async () => {
    failStorageWrites(device);
    await pressAndSettle('Erase all data');

    expect(getAlert(/^Couldn't erase your data/)).toBeOnTheScreen();
    expect(getHeading('Settings')).toBeOnTheScreen();
  });
});
