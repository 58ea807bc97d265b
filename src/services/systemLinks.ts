import { Linking, Platform } from 'react-native';
import { ANDROID_PACKAGE, PRODUCT_IDS } from '../constants/store';
import type { PurchasablePlan } from '../types/entitlement';

const ANDROID_12_API_LEVEL = 31;

/** Opens the store page on which the user changes or cancels `plan`. */
export async function openSubscriptionSettings(plan: PurchasablePlan): Promise<void> {
  await Linking.openURL(
    Platform.OS === 'android'
      ? `https://play.google.com/store/account/subscriptions?sku=${PRODUCT_IDS[plan]}&package=${ANDROID_PACKAGE}`
      : 'https://apps.apple.com/account/subscriptions',
  );
}

/** Opens the app's page in system settings, where notifications can be allowed. */
export async function openAppSettings(): Promise<void> {
  await Linking.openSettings();
}

/** From Android 12, the reminder can be an hour late unless "Alarms & reminders" is allowed. */
export function hasExactAlarmSetting(): boolean {
  return Platform.OS === 'android' && Platform.Version >= ANDROID_12_API_LEVEL;
}

/** Opens Android's "Alarms & reminders" list of apps. Requires `hasExactAlarmSetting()`. */
export function openExactAlarmSettings(): Promise<void> {
  return Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM');
}
