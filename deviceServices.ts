import AsyncStorage from '@react-native-async-storage/async-storage';
import { NativeTimePicker } from './src/components/common/NativeTimePicker';
import type { AppServices } from './src/services/appServices';
import { deviceClock } from './src/services/clock';
import { createDevicePlayerFeedback } from './src/services/devicePlayerFeedback';
import { nativeDialogs } from './src/services/dialogs';
import { setNativeAppearance } from './src/services/nativeAppearance';
import { announceText } from './src/services/screenReader';

/** The device implementations that both entry points start from. */
export function createDeviceServices(): Omit<AppServices, 'billing' | 'reminders'> {
  return {
    storage: AsyncStorage,
    clock: deviceClock,
    playerFeedback: createDevicePlayerFeedback(),
    dialogs: nativeDialogs,
    announceText,
    setNativeAppearance,
    TimePicker: NativeTimePicker,
  };
}
