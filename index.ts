import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './App';
import { storeBillingModule } from './modules/store-billing';
import { NativeTimePicker } from './src/components/common/NativeTimePicker';
import type { AppServices } from './src/services/appServices';
import { deviceClock } from './src/services/clock';
import { createDevicePlayerFeedback } from './src/services/devicePlayerFeedback';
import { nativeDialogs } from './src/services/dialogs';
import { setNativeAppearance } from './src/services/nativeAppearance';
import { createNotificationReminders } from './src/services/notificationReminders';
import { announceText } from './src/services/screenReader';
import { createStoreBilling } from './src/services/storeBilling';

const services: AppServices = {
  billing: createStoreBilling(storeBillingModule),
  reminders: createNotificationReminders(),
  storage: AsyncStorage,
  clock: deviceClock,
  playerFeedback: createDevicePlayerFeedback(),
  dialogs: nativeDialogs,
  announceText,
  setNativeAppearance,
  TimePicker: NativeTimePicker,
};

registerRootComponent(() => createElement(App, { services }));
