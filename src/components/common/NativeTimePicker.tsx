import DateTimePicker, {
  DateTimePickerAndroid,
  type DateTimePickerChangeEvent,
} from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { COLORS_BY_SCHEME } from '../../constants/colors';
import type { TimePickerProps } from '../../services/timePicker';
import { TimeButton } from './TimeButton';

/** The date is arbitrary, except that the iOS picker ignores a timestamp of 0. */
function parseUtcTime(time: string): Date {
  return new Date(`2000-01-01T${time}:00Z`);
}

function formatUtcTime(date: Date): string {
  return [date.getUTCHours(), date.getUTCMinutes()]
    .map((value) => String(value).padStart(2, '0'))
    .join(':');
}

/** The system time picker. Both platforms apply the phone's 12/24-hour setting by default. */
export function NativeTimePicker({
  time,
  formattedTime,
  accessibilityLabel,
  colorScheme,
  onTimeChange,
}: TimePickerProps): ReactElement {
  const pickerProps = {
    mode: 'time',
    // Hermes keeps the time zone that it had at launch while the picker uses the current one.
    // With both sides in UTC, the hour survives a zone change and daylight saving transitions.
    timeZoneName: 'UTC',
    value: parseUtcTime(time),
    onValueChange: (_event: DateTimePickerChangeEvent, date: Date) =>
      onTimeChange(formatUtcTime(date)),
  } as const;

  if (Platform.OS === 'android') {
    return (
      <TimeButton
        formattedTime={formattedTime}
        accessibilityLabel={accessibilityLabel}
        onPress={() => DateTimePickerAndroid.open(pickerProps)}
      />
    );
  }
  return (
    <DateTimePicker
      {...pickerProps}
      display="compact"
      themeVariant={colorScheme}
      accentColor={COLORS_BY_SCHEME[colorScheme].primary}
      accessibilityLabel={accessibilityLabel}
    />
  );
}
