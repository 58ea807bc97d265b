import * as v from 'valibot';

export const TimestampSchema = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.check((timestamp) => !Number.isNaN(Date.parse(timestamp))),
);

export const LocalDaySchema = v.pipe(v.string(), v.isoDate());

/** One reading of all clocks. Durations use `monotonicMs` only. */
export interface Instant {
  monotonicMs: number;
  /** ISO 8601 wall-clock time. */
  timestamp: string;
  /** YYYY-MM-DD in the phone's current time zone. */
  localDay: string;
  secondsSinceMidnight: number;
}
