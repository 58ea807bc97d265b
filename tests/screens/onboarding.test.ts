import { screen } from '@testing-library/react-native';
import { Dimensions, ScrollView } from 'react-native';
import { SETTINGS_RECORD } from '../../src/services/storage/recordTypes';
import { pressAndSettle, relaunchApp } from '../support/renderApp';
import {
  getAlert,
  getButton,
  getHeading,
  getSwitch,
  PAYWALL_HEADING,
} from '../support/screenQueries';
import { failStorageWrites } from '../support/testDevice';
import {
  advanceToReminderStep,
  completeOnboarding,
  enterText,
  openOnboarding,
  swipeToOnboardingPage,
} from '../support/userFlows';

let device;

beforeEach(async () => {
  device = await openOnboarding();
});

test('three cards explain the timer, the streak and privacy', () => {
  [/timer/, /watch your streak/, /no account/].forEach((topic, pageIndex) => {
    swipeToOnboardingPage(pageIndex);

    expect(screen.getByText(topic)).toBeOnTheScreen();
    expect(screen.getByLabelText(`Page ${pageIndex + 1} of 3`)).toBeOnTheScreen();
  });
});

test('Next scrolls to the following card', async () => {
  await pressAndSettle('Next');

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith(
    expect.objectContaining({ x: Dimensions.get('window').width }),
  );
});

describe('the reminder step', () => {
  beforeEach(advanceToReminderStep);

  test('starts off at 10:00, without a permission prompt', () => {
    expect(getSwitch('Daily reminder')).not.toBeChecked();
    expect(screen.getByLabelText('Reminder time')).toHaveDisplayValue('10:00');
    expect(device.reminders.permissionStatus).toBe('undetermined');
  });

  test('schedules the chosen time when permission is granted', async () => {
    await enterText('Reminder time', '08:15');
    await pressAndSettle('Daily reminder', 'switch');

    expect(getSwitch('Daily reminder')).toBeChecked();
    expect(device.reminders.callLog).toEqual(['schedule 08:15']);
  });

  test('saves the reminder as off, with a note, when permission is denied', async () => {
    device.reminders.promptResult = 'denied';
    await pressAndSettle('Daily reminder', 'switch');

    expect(getSwitch('Daily reminder')).not.toBeChecked();
    expect(screen.getByText(/notifications aren't allowed/)).toBeOnTheScreen();
    expect(device.readStoredData(SETTINGS_RECORD.key).reminderOn).toBe(false);
  });

  test('stays open with a toast when Continue cannot be saved', async () => {
    failStorageWrites(device);
    await pressAndSettle('Continue');

    expect(getAlert(/^Couldn't save your settings/)).toBeOnTheScreen();
    expect(getButton('Continue')).toBeEnabled();
  });
});

test('a relaunch after onboarding opens the Paywall', async () => {
  await completeOnboarding();
  await relaunchApp(device);

  expect(getHeading(PAYWALL_HEADING)).toBeOnTheScreen();
});
