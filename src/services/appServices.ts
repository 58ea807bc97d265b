import type { ComponentType } from 'react';
import type { Appearance } from '../types/settings';
import type { Billing } from './billing';
import type { Clock } from './clock';
import type { Dialogs } from './dialogs';
import type { PlayerFeedback } from './playerFeedback';
import type { Reminders } from './reminders';
import type { KeyValueStorage } from './storage/recordStore';
import type { TimePickerProps } from './timePicker';

/** Everything that an entry point hands to the app. */
export interface AppServices {
  billing: Billing;
  reminders: Reminders;
  storage: KeyValueStorage;
  clock: Clock;
  playerFeedback: PlayerFeedback;
  dialogs: Dialogs;
  announceText: (text: string) => void;
  setNativeAppearance: (appearance: Appearance) => void;
  TimePicker: ComponentType<TimePickerProps>;
}
