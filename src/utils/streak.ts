import type { Session, Streak } from '../types/session';
import { getDayNumber, getDayOfMonth, getMonth } from './localDay';

type StreakSession = Pick<Session, 'localDay' | 'completed'>;

export function collectCompletedDays(sessions: readonly StreakSession[]): Set<string> {
  const completedDays = new Set<string>();
  for (const session of sessions) {
    if (session.completed) completedDays.add(session.localDay);
  }
  return completedDays;
}

/**
 * Derives the streak on `today` (YYYY-MM-DD) from `sessions` in any order. Tomorrow counts toward
 * `current`, because westward travel can move today behind a logged day; later days do not.
 */
export function calculateStreak(sessions: readonly StreakSession[], today: string): Streak {
  const days = sessions.filter(({ completed }) => completed).map(({ localDay }) => localDay);
  const todayNumber = getDayNumber(today);
  const streak: Streak = { current: 0, best: 0, lastCountedDay: null };
  let runLength = 0;
  let previousDayNumber = -Infinity;
  let month = '';
  let monthStartNumber = 0;

  for (const day of days.sort()) {
    // Parsing a date is the slow part, so it happens once per month.
    if (getMonth(day) !== month) {
      month = getMonth(day);
      monthStartNumber = getDayNumber(`${month}-01`);
    }
    const dayNumber = monthStartNumber + getDayOfMonth(day) - 1;
    if (dayNumber === previousDayNumber) continue;
    runLength = dayNumber === previousDayNumber + 1 ? runLength + 1 : 1;
    previousDayNumber = dayNumber;
    if (runLength > streak.best) streak.best = runLength;
    if (dayNumber > todayNumber + 1) continue;
    streak.lastCountedDay = day;
    if (dayNumber >= todayNumber - 1) streak.current = Math.max(streak.current, runLength);
  }
  return streak;
}

/** Adjusts a streak that was cached on an earlier day: a missed day resets `current`. */
export function expireStreak(streak: Streak, today: string): Streak {
  const isUnbroken =
    streak.lastCountedDay !== null &&
    getDayNumber(streak.lastCountedDay) >= getDayNumber(today) - 1;
  return isUnbroken ? streak : { ...streak, current: 0 };
}
