import type { ReactNode } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useThemeScheme } from '../../context/ThemeContext';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { hasExactAlarmSetting } from '../../services/systemLinks';
import {
  openNotificationSettings,
  requestExactAlarms,
  selectIsReminderActive,
  setReminderOn,
  setReminderTime,
} from '../../state/slices/reminder';
import { selectSettings } from '../../state/slices/settings';
import { SettingsGroup } from './SettingsGroup';
import { ActionRow, InfoRow, SwitchRow } from './SettingsRows';

export function ReminderGroup({ title }: { title?: string }): ReactNode {
  const dispatch = useAppDispatch();
  const { TimePicker, clock } = useServices();
  const colorScheme = useThemeScheme();
  const { reminderTime } = useAppSelector(selectSettings);
  const isActive = useAppSelector(selectIsReminderActive);
  const isPermissionRefused = useAppSelector((state) => state.reminder.isPermissionRefused);

  return (
    <SettingsGroup title={title}>
      <SwitchRow
        icon="notifications"
        title="Daily reminder"
        isOn={isActive}
        onChange={(isOn) => dispatch(setReminderOn(isOn))}
      />
      {isPermissionRefused && (
        <ActionRow
          icon="notifications-off"
          tone="warning"
          title="Open system settings"
          description="The reminder is off because notifications aren't allowed."
          onPress={() => dispatch(openNotificationSettings())}
        />
      )}
      <InfoRow
        icon="time"
        title="Time"
        trailing={
          <TimePicker
            time={reminderTime}
            formattedTime={clock.formatTimeOfDay(reminderTime)}
            accessibilityLabel="Reminder time"
            colorScheme={colorScheme}
            onTimeChange={(time) => void dispatch(setReminderTime(time))}
          />
        }
      />
      {isActive && hasExactAlarmSetting() && (
        <ActionRow
          icon="alarm"
          title="Get it right on time"
          description="Allow “Alarms & reminders”, or it may arrive up to an hour late."
          onPress={() => dispatch(requestExactAlarms())}
        />
      )}
    </SettingsGroup>
  );
}
