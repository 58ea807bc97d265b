import { Linking, Platform } from 'react-native';
import {
  hasExactAlarmSetting,
  openExactAlarmSettings,
  openSubscriptionSettings,
} from '../../../src/services/systemLinks';

afterEach(() => {
  jest.restoreAllMocks();
});

it("opens the platform's subscription page", async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);

  await openSubscriptionSettings('weekly');

  expect(openURL).toHaveBeenCalledWith(
    Platform.select({
      ios: 'https://apps.apple.com/account/subscriptions',
      android:
        'https://play.google.com/store/account/subscriptions?sku=app.uncrick.mobile.weekly&package=app.uncrick.mobile',
    }),
  );
});

it('rejects when no app can open the subscription page', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No activity found'));

  await expect(openSubscriptionSettings('yearly')).rejects.toThrow('No activity found');
});

it('opens the exact alarm setting through its intent', async () => {
  const sendIntent = jest.spyOn(Linking, 'sendIntent').mockResolvedValue();

  await openExactAlarmSettings();

  expect(sendIntent).toHaveBeenCalledWith('android.settings.REQUEST_SCHEDULE_EXACT_ALARM');
});

it.each([
  ['android', 30, false],
  ['android', 31, true],
  ['ios', '31.0', false],
] as const)('hasExactAlarmSetting on %s %s is %s', (os, version, expected) => {
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);

  expect(hasExactAlarmSetting()).toBe(expected);
});
