import type { ColorScheme } from '../constants/colors';

/** A compact control that shows a time of day and opens the system picker when pressed. */
export interface TimePickerProps {
  /** HH:mm, 24-hour. */
  time: string;
  /** `time` formatted for the phone's locale. */
  formattedTime: string;
  accessibilityLabel: string;
  colorScheme: ColorScheme;
  onTimeChange: (time: string) => void;
}
