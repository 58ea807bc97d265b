import type { ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { COLORS_BY_SCHEME } from '../src/constants/colors';
import { FONT_FAMILY } from '../src/constants/typography';
import type { AppServices } from '../src/services/appServices';
import type { TimePickerProps } from '../src/services/timePicker';

function BrowserTimePicker({
  time,
  accessibilityLabel,
  colorScheme,
  onTimeChange,
}: TimePickerProps): ReactNode {
  const colors = COLORS_BY_SCHEME[colorScheme];
  return (
    <input
      type="time"
      aria-label={accessibilityLabel}
      defaultValue={time}
      onChange={({ target }) => target.value && onTimeChange(target.value)}
      style={{
        padding: '7px 10px',
        border: 0,
        borderRadius: 10,
        font: `16px ${FONT_FAMILY.semiBold}`,
        color: colors.primary,
        background: colors.tintGreen,
        colorScheme,
      }}
    />
  );
}

/** react-native-web paints the thumb of a checked Switch teal; phones use `thumbColor`. */
export function BrowserStyles(): ReactNode {
  const { switchThumb } = COLORS_BY_SCHEME.light;
  return (
    <style>{`div:has(+ input[role='switch']) { background: ${switchThumb} !important }`}</style>
  );
}

/** Replaces the native controls that do nothing in a browser. */
export const BROWSER_STAND_INS = {
  dialogs: {
    requestConfirmation: async ({ title, message }) => window.confirm(`${title}\n\n${message}`),
  },
  announceText: AccessibilityInfo.announceForAccessibility,
  setNativeAppearance: (appearance) => {
    document.documentElement.style.colorScheme =
      appearance === 'system' ? 'light dark' : appearance;
  },
  TimePicker: BrowserTimePicker,
} satisfies Partial<AppServices>;
