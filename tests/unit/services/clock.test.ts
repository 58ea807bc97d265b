import { getCalendars, getLocales } from 'expo-localization';
import { deviceClock } from '../../../src/services/clock';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn(), getLocales: jest.fn() }));

const { DateTimeFormat } = Intl;
const NOW = '2027-01-01T03:05:09.000Z';

/** Like on Hermes, `timeZone` reaches new Intl formatters and does not reach Date. */
function configurePhone({
  languageTag = 'en-US',
  timeZone = 'America/Los_Angeles',
  uses24hourClock = false,
  firstWeekday = 1,
}) {
  jest.mocked(getLocales).mockReturnValue([{ languageTag }]);
  jest.mocked(getCalendars).mockReturnValue([{ timeZone, uses24hourClock, firstWeekday }]);
  jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation(
      (locale, options) =>
        new DateTimeFormat(locale, { ...options, timeZone: options.timeZone ?? timeZone }),
    );
}

/** ICU versions differ in the space before AM and PM. */
function normalizeSpaces(text) {
  return text.replace(/\s/g, ' ');
}

beforeEach(() => jest.useFakeTimers({ now: new Date(NOW) }));
afterEach(() => jest.restoreAllMocks());

describe('getInstant', () => {
  test.each([
    ['UTC', '2027-01-01', 3 * 3600 + 309],
    ['America/Sao_Paulo', '2027-01-01', 309],
    ['America/Los_Angeles', '2026-12-31', 19 * 3600 + 309],
    ['Asia/Kathmandu', '2027-01-01', 8.75 * 3600 + 309],
  ])('in %s the day is %s', (timeZone, localDay, secondsSinceMidnight) => {
    configurePhone({ timeZone });
    expect(deviceClock.getInstant()).toMatchObject({
      timestamp: NOW,
      localDay,
      secondsSinceMidnight,
    });
  });

  test('follows a time zone change while the app runs', () => {
    configurePhone({ timeZone: 'America/Los_Angeles' });
    deviceClock.getInstant();
    configurePhone({ timeZone: 'Asia/Tokyo' });
    expect(deviceClock.getInstant().localDay).toBe('2027-01-01');
  });

  test.each(['th-TH', 'fa-IR', 'ar-EG', 'de-DE'])(
    'gives a Gregorian ISO day in locale %s',
    (languageTag) => {
      configurePhone({ languageTag });
      expect(deviceClock.getInstant().localDay).toBe('2026-12-31');
    },
  );

  test.each([
    ['24:00:00', 0],
    ['12:00:00\u202FAM', 0],
    ['09:00:00 AM', 9],
    ['12:00:00 PM', 12],
    ['11:00:00\u202FPM', 23],
  ])('reads "%s" from a formatter that ignores hourCycle as hour %i', (timeText, expectedHour) => {
    jest.spyOn(Intl, 'DateTimeFormat').mockReturnValue({ format: () => `01/12/2027, ${timeText}` });
    expect(deviceClock.getInstant()).toMatchObject({
      localDay: '2027-01-12',
      secondsSinceMidnight: expectedHour * 3600,
    });
  });

  test('monotonicMs ignores a change of the wall clock', () => {
    const startMs = deviceClock.getMonotonicMs();
    jest.advanceTimersByTime(1500);
    jest.setSystemTime(Date.now() - 3_600_000);
    expect(deviceClock.getInstant().monotonicMs - startMs).toBe(1500);
  });
});

test('getTimeZone reports the zone of the phone', () => {
  configurePhone({ timeZone: 'Asia/Tokyo' });
  expect(deviceClock.getTimeZone()).toBe('Asia/Tokyo');
});

test.each([
  ['Sunday', 1, 0],
  ['Monday', 2, 1],
  ['Saturday', 7, 6],
  ['unknown', null, 0],
])('getFirstWeekday maps %s from %s to %i', (_weekday, firstWeekday, expectedWeekday) => {
  configurePhone({ firstWeekday });
  expect(deviceClock.getFirstWeekday()).toBe(expectedWeekday);
});

test.each([
  ['00:30', 'en-US', false, '12:30 AM'],
  ['00:30', 'en-US', true, '00:30'],
  ['12:00', 'en-GB', false, '12:00 pm'],
  ['21:05', 'en-US', true, '21:05'],
  ['21:05', 'fi-FI', true, '21.05'],
  ['21:05', 'de-DE', null, '21:05'],
])(
  'formatTimeOfDay(%s) in %s with uses24hourClock %s is %s',
  (time, languageTag, uses24hourClock, expectedText) => {
    configurePhone({ languageTag, uses24hourClock });
    expect(normalizeSpaces(deviceClock.formatTimeOfDay(time))).toBe(expectedText);
  },
);

test.each([
  ['America/Los_Angeles', false, '7:05 PM'],
  ['Pacific/Auckland', true, '16:05'],
])(
  'formatTimestamp in %s with uses24hourClock %s is %s',
  (timeZone, uses24hourClock, expectedText) => {
    configurePhone({ timeZone, uses24hourClock });
    expect(normalizeSpaces(deviceClock.formatTimestamp(NOW))).toBe(expectedText);
  },
);

describe('formatDay', () => {
  test.each([
    ['weekdayAndDate', 'en-US', 'Friday, January 1'],
    ['weekdayAndDate', 'de-DE', 'Freitag, 1. Januar'],
    ['fullDate', 'en-US', 'Friday, January 1, 2027'],
    ['weekdayInitial', 'fr-FR', 'V'],
    ['monthAndYear', 'th-TH', 'มกราคม 2027'],
    ['monthAndYear', 'en-US-u-fw-mon-mu-celsius', 'January 2027'],
    ['monthAndYear', 'en-US-u-ca-buddhist', 'January 2027'],
  ])('%s in %s is %s', (format, languageTag, expectedText) => {
    configurePhone({ languageTag });
    expect(deviceClock.formatDay('2027-01-01', format)).toBe(expectedText);
  });

  test('requests the Gregorian calendar in the language tag too', () => {
    configurePhone({ languageTag: 'fa-IR' });
    deviceClock.formatDay('2027-01-01', 'monthAndYear');
    expect(Intl.DateTimeFormat).toHaveBeenCalledWith('fa-IR-u-ca-gregory', {
      month: 'long',
      year: 'numeric',
      calendar: 'gregory',
      timeZone: 'UTC',
    });
  });
});
