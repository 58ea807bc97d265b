import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { NativeTimePicker } from '../../../src/components/common/NativeTimePicker';
import { COLORS_BY_SCHEME } from '../../../src/constants/colors';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const onTimeChange = jest.fn();

function renderPicker(time: string): void {
  render(
    <NativeTimePicker
      time={time}
      formattedTime="10:00 AM"
      accessibilityLabel="Reminder time"
      colorScheme="dark"
      onTimeChange={onTimeChange}
    />,
  );
}

/** Presents the system picker at `time` and returns the props that the library received. */
function openPicker(time: string) {
  renderPicker(time);
  if (Platform.OS === 'ios') {
    return jest.mocked(DateTimePicker).mock.lastCall?.[0];
  }
  fireEvent.press(screen.getByRole('button', { name: /Reminder time/ }));
  return jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0];
}

beforeEach(() => {
  jest.clearAllMocks();
});

afterEach(() => {
  jest.restoreAllMocks();
});

it('passes the time in UTC and leaves the hour format to the system', () => {
  const iosProps = {
    display: 'compact',
    themeVariant: 'dark',
    accentColor: COLORS_BY_SCHEME.dark.primary,
    accessibilityLabel: 'Reminder time',
  };

  expect(openPicker('10:00')).toEqual({
    mode: 'time',
    timeZoneName: 'UTC',
    value: new Date('2000-01-01T10:00:00Z'),
    onValueChange: expect.any(Function),
    ...Platform.select({ ios: iosProps }),
  });
});

it.each(['00:00', '09:05', '23:59'])('reports the picked time %s', (time) => {
  const date = new Date(`2000-01-01T${time}:00Z`);

  openPicker('10:00')?.onValueChange?.(
    { nativeEvent: { timestamp: date.getTime(), utcOffset: 0 } },
    date,
  );

  expect(onTimeChange.mock.calls).toEqual([[time]]);
});

it("reports the picked time whatever the JavaScript engine's time zone", () => {
  const date = new Date('2000-01-01T09:05:00Z');
  // The local time of an engine that still has UTC+05:30 cached.
  jest.spyOn(date, 'getHours').mockReturnValue(14);
  jest.spyOn(date, 'getMinutes').mockReturnValue(35);

  openPicker('10:00')?.onValueChange?.(
    { nativeEvent: { timestamp: date.getTime(), utcOffset: 0 } },
    date,
  );

  expect(onTimeChange).toHaveBeenCalledWith('09:05');
});

describe('on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    renderPicker('10:00');
  });

  it('shows the formatted time on a labelled button', () => {
    expect(screen.getByRole('button', { name: /Reminder time/ })).toHaveTextContent(/10:00 AM/);
  });

  it('opens no dialog before the button is pressed', () => {
    expect(DateTimePickerAndroid.open).not.toHaveBeenCalled();
    expect(DateTimePicker).not.toHaveBeenCalled();
  });
});
