import {
  type PermissionStatus,
  REMINDER_NOTIFICATION_ID,
  type Reminders,
} from '../src/services/reminders';

export interface FakeReminders extends Reminders {
  permissionStatus: PermissionStatus;
  /** The user's answer to the permission prompt. */
  promptResult: PermissionStatus;
  /** HH:mm of the scheduled reminder, if any. */
  scheduledTime: string | null;
  /** Entries are "schedule HH:mm" and "cancel". */
  callLog: string[];
  emitTap(): void;
}

export function createFakeReminders(): FakeReminders {
  const listeners = new Set<() => void>();
  let hasUnreportedTap = false;

  const reminders: FakeReminders = {
    permissionStatus: 'undetermined',
    promptResult: 'granted',
    scheduledTime: null,
    callLog: [],
    getPermissionStatus: async () => reminders.permissionStatus,
    async requestPermission() {
      if (reminders.permissionStatus === 'undetermined')
        reminders.permissionStatus = reminders.promptResult;
      return reminders.permissionStatus;
    },
    async schedule(time) {
      reminders.callLog.push(`schedule ${time}`);
      reminders.scheduledTime = time;
      return REMINDER_NOTIFICATION_ID;
    },
    async cancel(notificationId) {
      reminders.callLog.push('cancel');
      if (notificationId === REMINDER_NOTIFICATION_ID) reminders.scheduledTime = null;
    },
    isReminderScheduled: async (notificationId) =>
      notificationId === REMINDER_NOTIFICATION_ID && reminders.scheduledTime !== null,
    addResponseListener(listener) {
      listeners.add(listener);
      if (hasUnreportedTap) reminders.emitTap();
      return () => listeners.delete(listener);
    },
    emitTap() {
      hasUnreportedTap = listeners.size === 0;
      listeners.forEach((listener) => listener());
    },
  };
  return reminders;
}
