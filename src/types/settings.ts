import * as v from 'valibot';

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export type Appearance = (typeof APPEARANCES)[number];

export const SettingsSchema = v.object({
  onboardingDone: v.boolean(),
  reminderOn: v.boolean(),
  reminderTime: v.pipe(v.string(), v.isoTime()),
  /** Null until the current reminder settings have been scheduled. */
  notificationId: v.nullable(v.string()),
  /** The time zone in which `notificationId` was scheduled. */
  reminderTimeZone: v.nullable(v.string()),
  appearance: v.picklist(APPEARANCES),
  soundOn: v.boolean(),
  hapticsOn: v.boolean(),
  voiceOn: v.boolean(),
  playsInSilentMode: v.boolean(),
});
export type Settings = v.InferOutput<typeof SettingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  onboardingDone: false,
  reminderOn: false,
  reminderTime: '10:00',
  notificationId: null,
  reminderTimeZone: null,
  appearance: 'system',
  soundOn: true,
  hapticsOn: true,
  voiceOn: false,
  playsInSilentMode: false,
};
