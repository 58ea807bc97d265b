import type { Session, SessionsByMonth } from '../../types/session';
import { flattenMonths, sortNewestFirst } from '../../utils/session';
import { calculateStreak } from '../../utils/streak';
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

export async function cacheStreak(
  store: RecordStore,
  allMonths: SessionsByMonth,
  today: string,
): Promise<void> {
  try {
    await store.writeRecord(STREAK_RECORD, calculateStreak(flattenMonths(allMonths), today));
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
  await store.writeRecord(getSessionsRecord(month), sessions);
  await cacheStreak(store, allMonths, today);
  return allMonths;
}
