import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createNotificationReminders } from '../../../src/services/notificationReminders';
import type { Reminders } from '../../../src/services/reminders';

// The library throws on import without its native side, so the mock also supplies its enums.
jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, HIGH: 6 },
  IosAuthorizationStatus: { PROVISIONAL: 3 },
  SchedulableTriggerInputTypes: { DAILY: 'daily' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = jest.mocked(Notifications);
const REMINDER_ID = 'daily-stretch-reminder';
const GRANTED = { status: 'granted', granted: true, canAskAgain: true };

function mockPermissions(fields: object): void {
  const permissions = fields as Notifications.NotificationPermissionsStatus;
  library.getPermissionsAsync.mockResolvedValue(permissions);
  library.requestPermissionsAsync.mockResolvedValue(permissions);
}

function createRequest(identifier: string): Notifications.NotificationRequest {
  return { identifier } as Notifications.NotificationRequest;
}

let reminders: Reminders;

beforeEach(() => {
  jest.resetAllMocks();
  mockPermissions(GRANTED);
  reminders = createNotificationReminders();
});

afterEach(() => {
  jest.restoreAllMocks();
});

describe('scheduling', () => {
  it.each([
    ['00:00', 0, 0],
    ['09:05', 9, 5],
    ['23:59', 23, 59],
  ])('schedules %s as one daily notification', async (time, hour, minute) => {
    await reminders.schedule(time);

    expect(library.scheduleNotificationAsync).toHaveBeenCalledTimes(1);
    expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: REMINDER_ID,
      content: { title: 'Uncrick', body: 'Time for a 4-minute stretch break', sound: true },
      trigger: { type: 'daily', hour, minute, channelId: 'daily-reminder' },
    });
  });

  it("returns the library's notification id", async () => {
    library.scheduleNotificationAsync.mockResolvedValue('library-id');

    await expect(reminders.schedule('10:00')).resolves.toBe('library-id');
  });

  it('cancels by id', async () => {
    await reminders.cancel(REMINDER_ID);

    expect(library.cancelScheduledNotificationAsync).toHaveBeenCalledWith(REMINDER_ID);
  });

  it.each([
    [REMINDER_ID, true],
    ['other-id', false],
  ])('with only %s scheduled, isReminderScheduled is %s', async (identifier, expected) => {
    library.getAllScheduledNotificationsAsync.mockResolvedValue([createRequest(identifier)]);

    await expect(reminders.isReminderScheduled(REMINDER_ID)).resolves.toBe(expected);
  });

  it('presents the reminder while the app is in the foreground', async () => {
    const handler = library.setNotificationHandler.mock.lastCall?.[0];

    const behavior = await handler?.handleNotification({
      date: 0,
      request: createRequest(REMINDER_ID),
    });

    expect(behavior).toEqual({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    });
  });
});

describe('permission', () => {
  const NOT_ASKED = { status: 'undetermined', granted: false, canAskAgain: true };
  const REFUSED = { status: 'denied', granted: false, canAskAgain: false };
  const { PROVISIONAL } = Notifications.IosAuthorizationStatus;

  it.each([
    ['an accepted prompt', 'granted', GRANTED],
    ['iOS provisional permission', 'granted', { ...NOT_ASKED, ios: { status: PROVISIONAL } }],
    ['iOS before the prompt', 'undetermined', NOT_ASKED],
    ['Android 13 before the prompt', 'undetermined', { ...NOT_ASKED, status: 'denied' }],
    ['a final refusal', 'denied', REFUSED],
    ['Android with permission but notifications off', 'denied', { ...GRANTED, status: 'denied' }],
  ])('maps %s to %s', async (_description, expectedStatus, permissions) => {
    mockPermissions(permissions);

    await expect(reminders.getPermissionStatus()).resolves.toBe(expectedStatus);
  });

  it('requests alerts and sound, but no badge', async () => {
    await reminders.requestPermission();

    expect(library.requestPermissionsAsync).toHaveBeenCalledWith({
      ios: { allowAlert: true, allowSound: true },
    });
  });

  it("returns the user's refusal of the prompt", async () => {
    mockPermissions(REFUSED);

    await expect(reminders.requestPermission()).resolves.toBe('denied');
  });
});

describe('the Android channel', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  it('is created with high importance when scheduling', async () => {
    await reminders.schedule('10:00');

    expect(library.setNotificationChannelAsync).toHaveBeenCalledWith('daily-reminder', {
      name: 'Daily reminder',
      importance: Notifications.AndroidImportance.HIGH,
    });
  });

  it('is created before the permission prompt', async () => {
    const request = reminders.requestPermission();

    expect(library.setNotificationChannelAsync).toHaveBeenCalled();
    expect(library.requestPermissionsAsync).not.toHaveBeenCalled();
    await request;
  });

  it('counts as denied permission when the user blocks it', async () => {
    library.getNotificationChannelAsync.mockResolvedValue({
      importance: Notifications.AndroidImportance.NONE,
    } as Notifications.NotificationChannel);

    await expect(reminders.getPermissionStatus()).resolves.toBe('denied');
  });

  it('is not created on iOS', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');

    await reminders.schedule('10:00');

    expect(library.setNotificationChannelAsync).not.toHaveBeenCalled();
  });
});

describe('addResponseListener', () => {
  const libraryListeners = new Set<(response: Notifications.NotificationResponse) => void>();
  const listener = jest.fn();

  /** Retains the response and then emits it, as the library's native emitter does. */
  function tapNotification(identifier = REMINDER_ID): void {
    const response = {
      actionIdentifier: 'expo.modules.notifications.actions.DEFAULT',
      notification: { date: 0, request: createRequest(identifier) },
    };
    library.getLastNotificationResponse.mockReturnValue(response);
    libraryListeners.forEach((libraryListener) => libraryListener(response));
  }

  beforeEach(() => {
    libraryListeners.clear();
    library.getLastNotificationResponse.mockReturnValue(null);
    library.clearLastNotificationResponse.mockImplementation(() => {
      library.getLastNotificationResponse.mockReturnValue(null);
    });
    library.addNotificationResponseReceivedListener.mockImplementation((libraryListener) => {
      libraryListeners.add(libraryListener);
      return { remove: () => libraryListeners.delete(libraryListener) };
    });
  });

  it('reports nothing after an ordinary launch', () => {
    reminders.addResponseListener(listener);

    expect(listener).not.toHaveBeenCalled();
  });

  it('reports the tap that launched the app', () => {
    tapNotification();

    reminders.addResponseListener(listener);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('reports every later tap, although the identifier repeats', () => {
    reminders.addResponseListener(listener);

    tapNotification();
    tapNotification();

    expect(listener).toHaveBeenCalledTimes(2);
  });

  it('does not report a handled tap to a later listener', () => {
    const unsubscribe = reminders.addResponseListener(jest.fn());
    tapNotification();
    unsubscribe();

    reminders.addResponseListener(listener);

    expect(listener).not.toHaveBeenCalled();
  });

  it('ignores a response to another notification', () => {
    reminders.addResponseListener(listener);

    tapNotification('other-id');

    expect(listener).not.toHaveBeenCalled();
  });

  it('reports nothing after unsubscribe', () => {
    const unsubscribe = reminders.addResponseListener(listener);
    unsubscribe();

    tapNotification();

    expect(listener).not.toHaveBeenCalled();
  });
});
