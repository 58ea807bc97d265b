/** Scheduling under an existing identifier replaces it, so at most one reminder exists. */
export const REMINDER_NOTIFICATION_ID = 'daily-stretch-reminder';

/** `undetermined`: the system can still prompt. `denied`: only system settings can grant it. */
export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

/** The daily local notification. */
export interface Reminders {
  requestPermission(): Promise<PermissionStatus>;
  getPermissionStatus(): Promise<PermissionStatus>;
  /** Schedules the daily notification at `time` (HH:mm), replacing any other, and returns its id. */
  schedule(time: string): Promise<string>;
  cancel(notificationId: string): Promise<void>;
  isReminderScheduled(notificationId: string): Promise<boolean>;
  /** Reports each tap once, including one that launched the app. Returns the unsubscribe function. */
  addResponseListener(listener: () => void): () => void;
}
