import { getCalendars, getLocales } from 'expo-localization';
import type { Instant } from '../types/time';
import { getDayNumber, MS_PER_DAY } from '../utils/localDay';

const DAY_FORMATS = {
  weekdayAndDate: { weekday: 'long', month: 'long', day: 'numeric' },
  fullDate: { weekday: 'long', month: 'long', day: 'numeric', year: 'numeric' },
  monthAndYear: { month: 'long', year: 'numeric' },
  weekdayInitial: { weekday: 'narrow' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

/** Time and its formatting, in the phone's current time zone, locale and 12/24-hour setting. */
export interface Clock {
  getMonotonicMs(): number;
  getInstant(): Instant;
  getTimeZone(): string | null;
  /** 0 is Sunday. */
  getFirstWeekday(): number;
  formatDay(day: string, format: keyof typeof DAY_FORMATS): string;
  /** Formats the local time of an ISO 8601 timestamp. */
  formatTimestamp(timestamp: string): string;
  /** Formats an HH:mm time. */
  formatTimeOfDay(time: string): string;
}

function getMonotonicMs(): number {
  return Math.round(performance.now());
}

/**
 * Returns 0–23. Hermes does not guarantee `hourCycle: 'h23'`: iOS can apply the phone's 12-hour
 * setting to the pattern, and Android requests the hours 1–24 from ICU.
 */
function normalizeHour(hour: number, localText: string): number {
  if (localText.includes('PM')) return (hour % 12) + 12;
  return hour % (localText.includes('AM') ? 12 : 24);
}

// Hermes caches the time zone of Date for the life of the process. A new Intl formatter reads the
// current zone, so formatters without a `timeZone` option are never reused.
function getInstant(): Instant {
  const date = new Date();
  const localText = new Intl.DateTimeFormat('en-US', {
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    hour: '2-digit',
    minute: '2-digit',
    second: '2-digit',
    hourCycle: 'h23',
  }).format(date);
  const [month, day, year, hour, minute, second] = localText.split(/\D+/);
  return {
    monotonicMs: getMonotonicMs(),
    timestamp: date.toISOString(),
    localDay: `${year}-${month}-${day}`,
    secondsSinceMidnight:
      normalizeHour(Number(hour), localText) * 3600 + Number(minute) * 60 + Number(second),
  };
}

/** Returns undefined when the phone reports no setting, so that the locale decides. */
function getHourCycle(): 'h12' | 'h23' | undefined {
  const { uses24hourClock } = getCalendars()[0];
  if (uses24hourClock === null) return undefined;
  return uses24hourClock ? 'h23' : 'h12';
}

function formatTime(timestamp: string, timeZone?: 'UTC'): string {
  return new Intl.DateTimeFormat(getLocales()[0].languageTag, {
    hour: 'numeric',
    minute: '2-digit',
    hourCycle: getHourCycle(),
    timeZone,
  }).format(new Date(timestamp));
}

/**
 * The month grid is Gregorian in every locale. On iOS, Hermes passes the `calendar` option to
 * Foundation, which does not know the name "gregory", so the language tag repeats it.
 */
function getGregorianLocale(): string {
  const { languageTag } = getLocales()[0];
  // A second "-u-" is invalid. Android's regional preferences add one.
  return languageTag.includes('-u-') ? languageTag : `${languageTag}-u-ca-gregory`;
}

/** A calendar formats about 40 days per render, and constructing a formatter is the slow part. */
const dayFormatterCache = new Map<string, Intl.DateTimeFormat>();

function formatDay(day: string, format: keyof typeof DAY_FORMATS): string {
  const locale = getGregorianLocale();
  const cacheKey = `${locale} ${format}`;
  const formatter =
    dayFormatterCache.get(cacheKey) ??
    new Intl.DateTimeFormat(locale, {
      ...DAY_FORMATS[format],
      calendar: 'gregory',
      timeZone: 'UTC',
    });
  dayFormatterCache.set(cacheKey, formatter);
  return formatter.format(getDayNumber(day) * MS_PER_DAY);
}

export const deviceClock: Clock = {
  getMonotonicMs,
  getInstant,
  getTimeZone: () => getCalendars()[0].timeZone,
  // expo-localization numbers Sunday as 1.
  getFirstWeekday: () => (getCalendars()[0].firstWeekday ?? 1) - 1,
  formatDay,
  formatTimestamp: (timestamp) => formatTime(timestamp),
  formatTimeOfDay: (time) => formatTime(`2000-01-01T${time}:00Z`, 'UTC'),
};
