import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { REMINDER_NOTIFICATION_ID, type PermissionStatus, type Reminders } from './reminders';

const CHANNEL_ID = 'daily-reminder';

/** `Reminders` on local notifications. It never requests a push token. */
export function createNotificationReminders(): Reminders {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      // Android shows no banner for a silent notification.
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    requestPermission,
    getPermissionStatus,
    schedule: scheduleReminder,
    cancel: Notifications.cancelScheduledNotificationAsync,
    isReminderScheduled,
    addResponseListener,
  };
}

async function createChannel(): Promise<void> {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: 'Daily reminder',
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
}

/** Android users can turn off one channel while the app keeps its permission. */
async function isChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== 'android') {
    return false;
  }
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

async function resolvePermissionStatus({
  status,
  granted,
  canAskAgain,
  ios,
}: Notifications.NotificationPermissionsStatus): Promise<PermissionStatus> {
  if (status === 'granted' || ios?.status === Notifications.IosAuthorizationStatus.PROVISIONAL) {
    return (await isChannelBlocked()) ? 'denied' : 'granted';
  }
  // Android 13+ reports `denied` before the first prompt. It also reports `denied` with
  // `granted: true` when notifications are off for another reason, which no prompt can change.
  return canAskAgain && !granted ? 'undetermined' : 'denied';
}

async function getPermissionStatus(): Promise<PermissionStatus> {
  return resolvePermissionStatus(await Notifications.getPermissionsAsync());
}

async function requestPermission(): Promise<PermissionStatus> {
  // Android 13+ shows the prompt only after a channel exists.
  await createChannel();
  return resolvePermissionStatus(
    await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }),
  );
}

async function scheduleReminder(time: string): Promise<string> {
  const [hour, minute] = time.split(':');
  await createChannel();
  return Notifications.scheduleNotificationAsync({
    identifier: REMINDER_NOTIFICATION_ID,
    content: { title: 'Uncrick', body: 'Time for a 4-minute stretch break', sound: true },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DAILY,
      hour: Number(hour),
      minute: Number(minute),
      channelId: CHANNEL_ID,
    },
  });
}

/**
 * Reads the library's record of the schedule. On Android, a force stop or a revoked exact alarm
 * permission deletes the alarm but not this record; only scheduling again restores the alarm.
 */
async function isReminderScheduled(notificationId: string): Promise<boolean> {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  return requests.some((request) => request.identifier === notificationId);
}

function addResponseListener(listener: () => void): () => void {
  function handleResponse(response: Notifications.NotificationResponse | null): void {
    if (response?.notification.request.identifier === REMINDER_NOTIFICATION_ID) {
      // The library retains the last response, which a later listener would report again.
      Notifications.clearLastNotificationResponse();
      listener();
    }
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  handleResponse(Notifications.getLastNotificationResponse());
  return () => subscription.remove();
}
