import { act, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { buildEntitlement } from '../../dev/sampleData';
import {
  advanceTime,
  IS_IOS,
  launchApp,
  pressAndSettle,
  SETTLE_MS,
  suspendApp,
} from '../support/renderApp';
import {
  getAlert,
  getButton,
  getHeading,
  getSwitch,
  HOME_HEADING,
  PAYWALL_HEADING,
  queryButton,
} from '../support/screenQueries';
import { createTestDevice } from '../support/testDevice';
import {
  enterText,
  openEmptyBuilder,
  openPaywall,
  openRoutineDetail,
  openTab,
  runShortSession,
} from '../support/userFlows';

async function enableReminder() {
  const device = await openTab('Settings');
  await pressAndSettle('Daily reminder', 'switch');
  return device;
}

async function tapReminder({ reminders }) {
  await act(async () => reminders.emitTap());
  await advanceTime(SETTLE_MS);
}

describe('the reminder in Settings', () => {
  test('changing the time cancels and reschedules it', async () => {
    const { reminders } = await enableReminder();
    await enterText('Reminder time', '15:30');

    expect(reminders.callLog).toEqual(['schedule 10:00', 'cancel', 'schedule 15:30']);
  });

  test('turning it off cancels it', async () => {
    const { reminders } = await enableReminder();
    await pressAndSettle('Daily reminder', 'switch');

    expect(getSwitch('Daily reminder')).not.toBeChecked();
    expect(reminders.scheduledTime).toBeNull();
  });

  test('revoked permission shows it as off, with a link to system settings', async () => {
    const { reminders } = await enableReminder();
    reminders.permissionStatus = 'denied';
    await suspendApp();
    await pressAndSettle('Open system settings');

    expect(getSwitch('Daily reminder')).not.toBeChecked();
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  test('returning to the foreground reschedules it only after a time zone change', async () => {
    const { reminders, clock } = await enableReminder();
    await suspendApp();
    expect(reminders.callLog).toEqual(['schedule 10:00']);

    clock.getTimeZone = () => 'Asia/Tokyo';
    await suspendApp();
    expect(reminders.callLog).toEqual(['schedule 10:00', 'cancel', 'schedule 10:00']);
  });

  test('a failed schedule shows a toast', async () => {
    const { reminders } = await openTab('Settings');
    reminders.schedule = () => Promise.reject(new Error('Simulated schedule failure'));
    await pressAndSettle('Daily reminder', 'switch');

    expect(getAlert(/^Couldn't update the reminder/)).toBeOnTheScreen();
  });

  test('allowing notifications again in system settings removes the link', async () => {
    const { reminders } = await enableReminder();
    for (const permissionStatus of ['denied', 'granted']) {
      reminders.permissionStatus = permissionStatus;
      await suspendApp();
    }

    expect(getSwitch('Daily reminder')).toBeChecked();
    expect(queryButton('Open system settings')).not.toBeOnTheScreen();
  });

  if (!IS_IOS) {
    test("returning from Android 12's exact-alarm setting reschedules it", async () => {
      jest.spyOn(Platform, 'Version', 'get').mockReturnValue(31);
      const { reminders } = await enableReminder();
      await pressAndSettle('Get it right on time');
      await suspendApp();

      expect(Linking.sendIntent).toHaveBeenCalledTimes(1);
      expect(reminders.callLog).toEqual(['schedule 10:00', 'cancel', 'schedule 10:00']);
    });
  }
});

describe('tapping the reminder', () => {
  test("replaces another routine's detail with the desk routine's", async () => {
    await tapReminder(await openRoutineDetail());

    expect(getHeading('Desk break')).toBeOnTheScreen();
  });

  test.each([0, 8])(
    'opens the desk routine from a cold start, with an entitlement checked %i days ago',
    async (ageInDays) => {
      const device = createTestDevice({ entitlement: buildEntitlement(ageInDays) });
      device.reminders.emitTap();
      await launchApp(device);
      await advanceTime(SETTLE_MS);
      expect(getHeading('Desk break')).toBeOnTheScreen();

      await pressAndSettle('Back');
      expect(getHeading(HOME_HEADING)).toBeOnTheScreen();
    },
  );

  test('keeps the Paywall without an entitlement', async () => {
    await tapReminder(await openPaywall());

    expect(getHeading(PAYWALL_HEADING)).toBeOnTheScreen();
  });

  test('does not interrupt a session', async () => {
    await tapReminder(await runShortSession(5000));

    expect(getButton('Pause')).toBeOnTheScreen();
  });

  test('does not close Move Detail above a paused session', async () => {
    const device = await runShortSession(0);
    await pressAndSettle('Chin tuck, show instructions');
    await tapReminder(device);

    expect(getHeading('Chin tuck')).toBeOnTheScreen();
  });

  test('does not interrupt an unsaved draft', async () => {
    const device = await openEmptyBuilder();
    await enterText('Routine name', 'Lunch');
    await tapReminder(device);

    expect(screen.getByLabelText('Routine name')).toHaveDisplayValue('Lunch');
    expect(device.dialogs.requestConfirmation).not.toHaveBeenCalled();
  });
});
