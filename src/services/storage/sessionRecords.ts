import type { Session, SessionsByMonth, Streak } from '../../types/session';
import { calculateHistoryStreak } from '../../utils/historyStreak';
import { flattenMonths, sortNewestFirst } from '../../utils/session';
import type { RecordStore } from './recordStore';
import { getSessionsRecord, SESSIONS_KEY_PREFIX, STREAK_RECORD } from './recordTypes';

/** Lists the stored months, newest first. */
export async function listMonths(store: RecordStore): Promise<string[]> {
  const keys = await store.listKeys(SESSIONS_KEY_PREFIX);
  return keys
    .map((key) => key.slice(SESSIONS_KEY_PREFIX.length))
    .sort()
    .reverse();
}

/** Reads one month at a time, so that validating a long history never blocks a frame. */
export async function readMonths(store: RecordStore, months: string[]): Promise<SessionsByMonth> {
  const sessionsByMonth: SessionsByMonth = {};
  for (const month of months) {
    sessionsByMonth[month] = await store.readRecord(getSessionsRecord(month));
  }
  return sessionsByMonth;
}

export async function readAllMonths(store: RecordStore): Promise<SessionsByMonth> {
  return readMonths(store, await listMonths(store));
}

/** Returns null when there is no cache, or when the date has moved back behind the cached run. */
export async function readCachedStreak(store: RecordStore, today: string): Promise<Streak | null> {
  const streak = await store.readRecord(STREAK_RECORD);
  return streak?.lastCountedDay && streak.lastCountedDay > today ? null : streak;
}

export async function cacheStreak(
  store: RecordStore,
  allMonths: SessionsByMonth,
  today: string,
): Promise<void> {
  const [newestSession] = flattenMonths(allMonths);
  // A session after `today` changes the streak when its day comes, which a cache would miss.
  const hasLaterSession = (newestSession?.localDay ?? today) > today;
  try {
    await store.writeRecord(
      STREAK_RECORD,
      hasLaterSession ? null : calculateHistoryStreak(allMonths, today),
    );
  } catch {
    // Nothing is lost: the next launch recomputes the streak from the sessions.
  }
}

/**
 * Rewrites one month and returns the whole history. The cached streak is removed first and restored
 * last, so an interruption never leaves a cache that disagrees with the sessions.
 */
export async function updateMonth(
  store: RecordStore,
  month: string,
  today: string,
  updateSessions: (sessions: Session[]) => Session[],
): Promise<SessionsByMonth> {
  const allMonths = await readAllMonths(store);
  const sessions = sortNewestFirst(updateSessions(allMonths[month] ?? []));
  allMonths[month] = sessions;
  await store.writeRecord(STREAK_RECORD, null);
  await store.writeRecord(getSessionsRecord(month), sessions.length > 0 ? sessions : null);
  await cacheStreak(store, allMonths, today);
  return allMonths;
}
