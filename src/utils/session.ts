import { MIN_LOGGED_SECONDS } from '../constants/limits';
import type { PlayerState } from '../types/player';
import type { Session, SessionsByMonth } from '../types/session';

/** Returns how many steps a finished session must complete to count toward the streak. */
export function getRequiredStepCount(plannedSteps: number): number {
  return Math.ceil(plannedSteps / 2);
}

export function shouldLogSession(player: PlayerState): boolean {
  return player.status === 'finished' || player.activeMs >= MIN_LOGGED_SECONDS * 1000;
}

export function buildSession(player: PlayerState): Session {
  const plannedSteps = player.steps.length;
  const completedSteps = player.outcomes.filter((outcome) => outcome === 'completed').length;
  return {
    id: player.sessionId,
    source: player.source,
    routineId: player.routineId,
    routineName: player.routineName,
    startedAt: player.startedAt,
    endedAt: player.lastActiveAt,
    localDay: player.lastActiveDay,
    plannedSteps,
    completedSteps,
    skippedSteps: player.outcomes.filter((outcome) => outcome === 'skipped').length,
    activeSeconds: Math.floor(player.activeMs / 1000),
    completed: player.status === 'finished' && completedSteps >= getRequiredStepCount(plannedSteps),
  };
}

/** Sorts by `localDay` first, so that a day's sessions stay adjacent after a time zone change. */
export function sortNewestFirst(sessions: Session[]): Session[] {
  return [...sessions].sort((first, second) =>
    first.localDay + first.endedAt > second.localDay + second.endedAt ? -1 : 1,
  );
}

/** Lists all sessions, newest first. */
export function flattenMonths(sessionsByMonth: SessionsByMonth): Session[] {
  const months = Object.keys(sessionsByMonth).sort().reverse();
  // concat copies whole arrays, which is many times faster than flatMap on a long history.
  return new Array<Session>().concat(...months.map((month) => sessionsByMonth[month] ?? []));
}
