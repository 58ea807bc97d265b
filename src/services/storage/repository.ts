import pLimit from 'p-limit';
import type { Entitlement } from '../../types/entitlement';
import type { PlayerState } from '../../types/player';
import type { CustomRoutine } from '../../types/routine';
import type { Session, SessionsByMonth, Streak } from '../../types/session';
import type { Settings } from '../../types/settings';
import { getMonth } from '../../utils/localDay';
import { createRecordStore, type KeyValueStorage, type RecordStore } from './recordStore';
import {
  ENTITLEMENT_RECORD,
  KEY_PREFIX,
  type RecordType,
  ROUTINES_RECORD,
  SETTINGS_RECORD,
  SNAPSHOT_RECORD,
  STREAK_RECORD,
} from './recordTypes';
import {
  cacheStreak,
  listMonths,
  readAllMonths,
  readCachedStreak,
  readMonths,
  updateMonth,
} from './sessionRecords';

export interface LaunchData {
  settings: Settings;
  entitlement: Entitlement | null;
  routines: CustomRoutine[];
  snapshot: PlayerState | null;
  cachedStreak: Streak | null;
  /** The newest month, or every month when `cachedStreak` is null. */
  sessionsByMonth: SessionsByMonth;
  isHistoryComplete: boolean;
}

/** All stored data. Calls run one at a time, in order, and reject when storage fails. */
export interface Repository {
  loadLaunchData(today: string): Promise<LaunchData>;
  loadHistory(today: string): Promise<SessionsByMonth>;
  /** Idempotent by `session.id`. */
  saveSession(session: Session, today: string): Promise<SessionsByMonth>;
  deleteSession(session: Session, today: string): Promise<SessionsByMonth>;
  loadRoutines(): Promise<CustomRoutine[]>;
  /** Idempotent by `routine.id`. The saved routine moves to the front of the list. */
  saveRoutine(routine: CustomRoutine): Promise<CustomRoutine[]>;
  deleteRoutine(routineId: string): Promise<CustomRoutine[]>;
  updateSettings(changes: Partial<Settings>): Promise<Settings>;
  saveEntitlement(entitlement: Entitlement): Promise<void>;
  saveSnapshot(snapshot: PlayerState): Promise<void>;
  removeSnapshot(): Promise<void>;
  /** Removes everything except the entitlement. */
  eraseUserData(): Promise<void>;
  hasUnreadableData(): boolean;
}

function excludeId<Item extends { id: string }>(items: Item[], id: string): Item[] {
  return items.filter((item) => item.id !== id);
}

async function readLaunchData(store: RecordStore, today: string): Promise<LaunchData> {
  const [settings, entitlement, routines, snapshot, cachedStreak, months] = await Promise.all([
    store.readRecord(SETTINGS_RECORD),
    store.readRecord(ENTITLEMENT_RECORD),
    store.readRecord(ROUTINES_RECORD),
    store.readRecord(SNAPSHOT_RECORD),
    readCachedStreak(store, today),
    listMonths(store),
  ]);
  const launchMonths = cachedStreak ? months.slice(0, 1) : months;
  return {
    settings,
    entitlement,
    routines,
    snapshot,
    cachedStreak,
    sessionsByMonth: await readMonths(store, launchMonths),
    isHistoryComplete: launchMonths.length === months.length,
  };
}

async function removeSession(
  store: RecordStore,
  { id, localDay }: Session,
  today: string,
): Promise<SessionsByMonth> {
  // A final snapshot that could not be removed would log the session again at the next launch.
  const snapshot = await store.readRecord(SNAPSHOT_RECORD);
  if (snapshot?.sessionId === id) await store.writeRecord(SNAPSHOT_RECORD, null);
  return updateMonth(store, getMonth(localDay), today, (sessions) => excludeId(sessions, id));
}

async function eraseUserKeys(store: RecordStore): Promise<void> {
  // The streak goes first, so that an interrupted erase leaves no cache of removed sessions.
  await store.eraseKeys([STREAK_RECORD.key]);
  const keys = await store.listKeys(KEY_PREFIX);
  await store.eraseKeys(
    keys.filter((key) => key !== ENTITLEMENT_RECORD.key && key !== SETTINGS_RECORD.key),
  );
  // The settings go last, so that onboarding never follows an incomplete erase. On iOS this write
  // also flushes the removals of an earlier, rejected attempt, whose keys are no longer listed.
  await store.eraseRecord(SETTINGS_RECORD);
}

export function createRepository(storage: KeyValueStorage): Repository {
  const store = createRecordStore(storage);
  const enqueueTask = pLimit(1);

  function updateRecord<Value>(
    recordType: RecordType<Value>,
    updateValue: (value: Value) => Value,
  ): Promise<Value> {
    return enqueueTask(async () => {
      const value = updateValue(await store.readRecord(recordType));
      await store.writeRecord(recordType, value);
      return value;
    });
  }

  return {
    loadLaunchData: (today) => enqueueTask(() => readLaunchData(store, today)),
    loadHistory: (today) =>
      enqueueTask(async () => {
        const allMonths = await readAllMonths(store);
        await cacheStreak(store, allMonths, today);
        return allMonths;
      }),
    saveSession: (session, today) =>
      enqueueTask(() =>
        updateMonth(store, getMonth(session.localDay), today, (sessions) => [
          session,
          ...excludeId(sessions, session.id),
        ]),
      ),
    deleteSession: (session, today) => enqueueTask(() => removeSession(store, session, today)),
    loadRoutines: () => enqueueTask(() => store.readRecord(ROUTINES_RECORD)),
    saveRoutine: (routine) =>
      updateRecord(ROUTINES_RECORD, (routines) => [routine, ...excludeId(routines, routine.id)]),
    deleteRoutine: (routineId) =>
      updateRecord(ROUTINES_RECORD, (routines) => excludeId(routines, routineId)),
    updateSettings: (changes) =>
      updateRecord(SETTINGS_RECORD, (settings) => ({ ...settings, ...changes })),
    saveEntitlement: (entitlement) =>
      enqueueTask(() => store.writeRecord(ENTITLEMENT_RECORD, entitlement)),
    saveSnapshot: (snapshot) => enqueueTask(() => store.writeRecord(SNAPSHOT_RECORD, snapshot)),
    removeSnapshot: () => enqueueTask(() => store.writeRecord(SNAPSHOT_RECORD, null)),
    eraseUserData: () => enqueueTask(() => eraseUserKeys(store)),
    hasUnreadableData: () => store.hasUnreadableData(),
  };
}
