import { AccessibilityInfo, TextInput } from 'react-native';
import { createFakeBilling } from '../../dev/fakeBilling';
import { createFakeReminders } from '../../dev/fakeReminders';
import {
  failMatchingCalls,
  interceptStorage,
  type StorageInterceptor,
} from '../../dev/interceptStorage';
import { buildStorageEntries, type UserData } from '../../dev/sampleData';
import { deviceClock } from '../../src/services/clock';
import { SESSIONS_KEY_PREFIX } from '../../src/services/storage/recordTypes';
import type { TimePickerProps } from '../../src/services/timePicker';
import type { Session } from '../../src/types/session';
import { createMemoryStorage } from './memoryStorage';

function TestTimePicker({ time, accessibilityLabel, colorScheme, onTimeChange }: TimePickerProps) {
  return (
    <TextInput
      accessibilityLabel={accessibilityLabel}
      value={time}
      onChangeText={onTimeChange}
      style={{ color: colorScheme === 'dark' ? 'white' : 'black' }}
    />
  );
}

/**
 * The fakes and stored values of one phone, which outlive a launch of the app. By default the user
 * is onboarded and entitled; a null `userData` is a fresh install.
 */
export function createTestDevice(userData: UserData | null = {}) {
  const today = deviceClock.getInstant().localDay;
  const storedValues = new Map(userData ? buildStorageEntries(userData, today) : []);
  const billing = createFakeBilling();
  const ownedPlan = userData ? (userData.entitlement?.plan ?? 'yearly') : 'none';
  billing.ownedPlan = ownedPlan === 'none' ? null : ownedPlan;

  const device = {
    billing,
    reminders: createFakeReminders(),
    storage: interceptStorage(createMemoryStorage(storedValues), (call) =>
      device.interceptStorageCall?.(call),
    ),
    clock: { ...deviceClock },
    playerFeedback: {
      configureAudio: jest.fn().mockResolvedValue(undefined),
      playSound: jest.fn().mockResolvedValue(undefined),
      playHaptic: jest.fn().mockResolvedValue(undefined),
      speakText: jest.fn().mockResolvedValue(undefined),
      stopSpeech: jest.fn().mockResolvedValue(undefined),
    },
    dialogs: { requestConfirmation: jest.fn().mockResolvedValue(true) },
    // The Player announces directly, so one mock records every announcement in order.
    announceText: (text: string) => AccessibilityInfo.announceForAccessibility(text),
    setNativeAppearance: jest.fn(),
    TimePicker: TestTimePicker,

    storedValues,
    interceptStorageCall: null as StorageInterceptor | null,
    readStoredData: (key: string) => JSON.parse(storedValues.get(key) ?? '{}').data,
    readStoredSessions: (): Session[] =>
      [...storedValues.keys()]
        .filter((key) => key.startsWith(SESSIONS_KEY_PREFIX))
        .flatMap((key) => device.readStoredData(key)),
  };
  return device;
}

export type TestDevice = ReturnType<typeof createTestDevice>;

export function failStorageWrites(device: TestDevice) {
  device.interceptStorageCall = failMatchingCalls(({ isWrite }) => isWrite);
}
