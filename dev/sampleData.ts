import { BUILT_IN_ROUTINES, getBuiltInRoutine, MOVES } from '../src/data/catalog';
import { serializeRecord } from '../src/services/storage/recordStore';
import {
  ENTITLEMENT_RECORD,
  getSessionsRecord,
  ROUTINES_RECORD,
  SETTINGS_RECORD,
  STREAK_RECORD,
} from '../src/services/storage/recordTypes';
import type { Entitlement } from '../src/types/entitlement';
import type { CustomRoutine } from '../src/types/routine';
import type { Session, SessionsByMonth } from '../src/types/session';
import { DEFAULT_SETTINGS, type Settings } from '../src/types/settings';
import { getMonth, MS_PER_DAY, shiftDay } from '../src/utils/localDay';
import { sumSeconds } from '../src/utils/routine';
import { calculateStreak } from '../src/utils/streak';

/** The stored records of a user who has finished onboarding. */
export interface UserData {
  settings?: Partial<Settings>;
  /** Defaults to a yearly plan that was checked just now. */
  entitlement?: Entitlement;
  sessions?: Session[];
  routines?: CustomRoutine[];
}

const END_TIME_BY_ROUTINE = { morning: '07:35', desk: '13:10', evening: '21:40' };

export function buildEntitlement(
  ageInDays: number,
  plan: Entitlement['plan'] = 'yearly',
): Entitlement {
  const checkedAt = new Date(Date.now() - ageInDays * MS_PER_DAY).toISOString();
  return { active: plan !== 'none', plan, checkedAt };
}

export function buildSampleSession(localDay: string, routine = getBuiltInRoutine('desk')): Session {
  const endedAt = `${localDay}T${END_TIME_BY_ROUTINE[routine.id]}:00.000Z`;
  const activeSeconds = sumSeconds(routine.steps);
  return {
    id: `${localDay}-${routine.id}`,
    source: 'builtin',
    routineId: routine.id,
    routineName: routine.name,
    startedAt: new Date(Date.parse(endedAt) - activeSeconds * 1000).toISOString(),
    endedAt,
    localDay,
    plannedSteps: routine.steps.length,
    completedSteps: routine.steps.length,
    skippedSteps: 0,
    activeSeconds,
    completed: true,
  };
}

/** Builds three sessions a day, on consecutive days up to `lastDay`. */
export function buildSampleHistory(sessionCount: number, lastDay: string): Session[] {
  const dayCount = Math.ceil(sessionCount / BUILT_IN_ROUTINES.length);
  return Array.from({ length: dayCount }, (_, index) => shiftDay(lastDay, -index))
    .flatMap((day) => BUILT_IN_ROUTINES.map((routine) => buildSampleSession(day, routine)))
    .slice(0, sessionCount);
}

export function buildSampleRoutine(name: string, stepCount = 3, firstMoveIndex = 0): CustomRoutine {
  const timestamp = new Date().toISOString();
  const moves = MOVES.slice(firstMoveIndex, firstMoveIndex + stepCount);
  return {
    id: `routine-${name}`,
    name,
    steps: moves.map((move) => ({ moveId: move.id, seconds: move.defaultSeconds })),
    createdAt: timestamp,
    updatedAt: timestamp,
  };
}

export function buildSampleRoutines(routineCount: number): CustomRoutine[] {
  return Array.from({ length: routineCount }, (_, index) =>
    buildSampleRoutine(`Routine ${index + 1}`, 3 + (index % 6), index % 40),
  );
}

/** Returns the storage keys and values that hold `userData`. */
export function buildStorageEntries(userData: UserData, today: string): [string, string][] {
  const { settings, entitlement = buildEntitlement(0), sessions = [], routines = [] } = userData;
  const sessionsByKey: SessionsByMonth = {};
  for (const session of sessions) {
    (sessionsByKey[getSessionsRecord(getMonth(session.localDay)).key] ??= []).push(session);
  }
  return Object.entries({
    [SETTINGS_RECORD.key]: { ...DEFAULT_SETTINGS, onboardingDone: true, ...settings },
    [ENTITLEMENT_RECORD.key]: entitlement,
    [ROUTINES_RECORD.key]: routines,
    [STREAK_RECORD.key]: calculateStreak(sessions, today),
    ...sessionsByKey,
  }).map(([key, data]) => [key, serializeRecord(data)]);
}
