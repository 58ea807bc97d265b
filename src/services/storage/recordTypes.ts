import * as v from 'valibot';
import { findMove } from '../../data/catalog';
import { EntitlementSchema } from '../../types/entitlement';
import { PlayerStateSchema } from '../../types/player';
import { CustomRoutineSchema } from '../../types/routine';
import { type Session, SessionSchema, StreakSchema } from '../../types/session';
import { DEFAULT_SETTINGS, type Settings, SettingsSchema } from '../../types/settings';
import { getMonth } from '../../utils/localDay';
import { sortNewestFirst } from '../../utils/session';

export const KEY_PREFIX = 'uncrick/';
export const SESSIONS_KEY_PREFIX = `${KEY_PREFIX}sessions/`;

export interface ParsedValue<Value> {
  /** The valid part of the stored data. */
  value: Value;
  isIntact: boolean;
}

export interface RecordType<Value> {
  key: string;
  /** `data` is undefined when nothing usable is stored. */
  parseData(data: unknown): ParsedValue<Value>;
}

function defineOptionalRecord<Value>(
  name: string,
  schema: v.GenericSchema<Value>,
): RecordType<Value | null> {
  return {
    key: KEY_PREFIX + name,
    parseData: (data) =>
      v.is(schema, data) ? { value: data, isIntact: true } : { value: null, isIntact: false },
  };
}

function parseList<Item>(schema: v.GenericSchema<Item>, data: unknown): ParsedValue<Item[]> {
  if (!Array.isArray(data)) return { value: [], isIntact: false };
  const validItems = data.filter((item: unknown) => v.is(schema, item));
  return { value: validItems, isIntact: validItems.length === data.length };
}

/** Replaces each invalid field with its default and keeps the others. */
function parseSettings(data: unknown): ParsedValue<Settings> {
  const storedFields = v.is(v.record(v.string(), v.unknown()), data) ? data : {};
  const validEntries = Object.entries(SettingsSchema.entries)
    .filter(([field, schema]) => v.is(schema, storedFields[field]))
    .map(([field]) => [field, storedFields[field]] as const);
  return {
    value: { ...DEFAULT_SETTINGS, ...Object.fromEntries(validEntries) },
    isIntact: v.is(SettingsSchema, data),
  };
}

const SnapshotSchema = v.pipe(
  PlayerStateSchema,
  v.check(({ steps, index, outcomes }) => index < steps.length && outcomes.length === steps.length),
  v.check(({ steps }) => steps.every((step) => findMove(step.moveId))),
);

export const ENTITLEMENT_RECORD = defineOptionalRecord('entitlement', EntitlementSchema);
export const STREAK_RECORD = defineOptionalRecord('streak', StreakSchema);
export const SNAPSHOT_RECORD = defineOptionalRecord('snapshot', SnapshotSchema);
export const SETTINGS_RECORD = { key: `${KEY_PREFIX}settings`, parseData: parseSettings };
export const ROUTINES_RECORD = {
  key: `${KEY_PREFIX}routines`,
  parseData: (data: unknown) => parseList(CustomRoutineSchema, data),
};

export function getSessionsRecord(month: string): RecordType<Session[]> {
  return {
    key: SESSIONS_KEY_PREFIX + month,
    parseData(data) {
      const schema = v.pipe(
        SessionSchema,
        v.check((session) => getMonth(session.localDay) === month),
      );
      const { value, isIntact } = parseList(schema, data);
      return { value: sortNewestFirst(value), isIntact };
    },
  };
}
