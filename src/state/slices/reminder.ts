import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { REMINDER_NOTIFICATION_ID } from '../../services/reminders';
import { openAppSettings, openExactAlarmSettings } from '../../services/systemLinks';
import type { AsyncThunk, RootState } from '../store';
import { storeSettings } from './settings';
import { errorReported } from './toast';

const slice = createSlice({
  name: 'reminder',
  initialState: { isPermissionRefused: false },
  reducers: {
    permissionReceived(state, action: PayloadAction<{ isGranted: boolean }>) {
      state.isPermissionRefused = !action.payload.isGranted;
    },
  },
});

export const reminderReducer = slice.reducer;
const { permissionReceived } = slice.actions;

export function selectIsReminderActive(state: RootState): boolean {
  return state.settings.reminderOn && !state.reminder.isPermissionRefused;
}

/** Makes the scheduled notification match the stored settings. */
function applyReminderSettings(): AsyncThunk {
  return async (dispatch, getState, { reminders, clock }) => {
    const { reminderOn, reminderTime, notificationId, reminderTimeZone } = getState().settings;
    const permissionStatus = await reminders.getPermissionStatus();
    const isGranted = permissionStatus === 'granted';
    if (reminderOn || permissionStatus !== 'undetermined') {
      dispatch(permissionReceived({ isGranted }));
    }

    const scheduledId = notificationId ?? REMINDER_NOTIFICATION_ID;
    const isScheduled = await reminders.isReminderScheduled(scheduledId);
    const timeZone = clock.getTimeZone();
    const isCurrent = reminderOn && notificationId !== null && reminderTimeZone === timeZone;
    if (isScheduled && isCurrent) return;
    if (isScheduled) await reminders.cancel(scheduledId);
    if (!reminderOn || !isGranted) return;

    const newId = await reminders.schedule(reminderTime);
    await dispatch(storeSettings({ notificationId: newId, reminderTimeZone: timeZone }));
  };
}

/**
 * Runs `change`, then updates the schedule. A change stores `notificationId: null` with the new
 * settings, so the next launch completes it if the app stops before the schedule is updated.
 */
export function syncReminder(change?: AsyncThunk): AsyncThunk {
  return (dispatch, _getState, { enqueueReminderTask }) =>
    enqueueReminderTask(async () => {
      try {
        if (change) await dispatch(change);
        await dispatch(applyReminderSettings());
      } catch {
        dispatch(errorReported("Couldn't update the reminder. Try again."));
      }
    });
}

export function setReminderOn(isOn: boolean): AsyncThunk {
  if (!isOn) return syncReminder(storeSettings({ reminderOn: false, notificationId: null }));
  return syncReminder(async (dispatch, _getState, { reminders }) => {
    const isGranted = (await reminders.requestPermission()) === 'granted';
    dispatch(permissionReceived({ isGranted }));
    await dispatch(storeSettings({ reminderOn: isGranted, notificationId: null }));
  });
}

export function setReminderTime(reminderTime: string): AsyncThunk {
  return syncReminder(storeSettings({ reminderTime, notificationId: null }));
}

export function openNotificationSettings(): AsyncThunk {
  return async (dispatch) => {
    await openAppSettings().catch(() => dispatch(errorReported("Couldn't open system settings.")));
  };
}

/** Android applies the setting to new alarms only, so the reminder is rescheduled on return. */
export function requestExactAlarms(): AsyncThunk {
  return async (dispatch, _getState, { enqueueReminderTask }) => {
    try {
      await enqueueReminderTask(() => dispatch(storeSettings({ notificationId: null })));
      await openExactAlarmSettings();
    } catch {
      dispatch(errorReported("Couldn't open the alarm setting. Try again."));
    }
  };
}
