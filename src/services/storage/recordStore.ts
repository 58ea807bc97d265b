import { nanoid } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { KEY_PREFIX, type RecordType } from './recordTypes';

const FORMAT_VERSION = 1;
const UNREADABLE_KEY_PREFIX = `${KEY_PREFIX}unreadable/`;

const EnvelopeSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ version: v.literal(FORMAT_VERSION), data: v.unknown() }),
);

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

/** Versioned, validated values on top of a key-value storage. Callers serialize their calls. */
export interface RecordStore {
  readRecord<Value>(recordType: RecordType<Value>): Promise<Value>;
  /** A null `value` removes the key. */
  writeRecord<Value>(recordType: RecordType<Value>, value: Value): Promise<void>;
  listKeys(prefix: string): Promise<string[]>;
  /** Removes `keys` without keeping a copy of unreadable values. */
  eraseKeys(keys: string[]): Promise<void>;
  hasUnreadableData(): boolean;
}

interface CacheEntry<Value> {
  value: Value;
  /** The stored text, when any part of it failed validation. */
  unreadableText: string | null;
}

export function serializeRecord(data: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, data });
}

export function createRecordStore(storage: KeyValueStorage): RecordStore {
  // Holds only values that storage confirmed. On iOS a rejected write stays in AsyncStorage's own
  // memory cache, so reading the key again would return data that is not on disk.
  const cache = new Map<string, CacheEntry<unknown>>();

  async function loadEntry<Value>(recordType: RecordType<Value>): Promise<CacheEntry<Value>> {
    const cachedEntry = cache.get(recordType.key);
    if (cachedEntry) return cachedEntry as CacheEntry<Value>;

    const text = await storage.getItem(recordType.key);
    const envelope = v.safeParse(EnvelopeSchema, text);
    const { value, isIntact } = recordType.parseData(
      envelope.success ? envelope.output.data : undefined,
    );
    const entry = { value, unreadableText: isIntact ? null : text };
    cache.set(recordType.key, entry);
    return entry;
  }

  return {
    readRecord: async (recordType) => (await loadEntry(recordType)).value,

    async writeRecord(recordType, value) {
      const { key } = recordType;
      const entry = await loadEntry(recordType);
      if (entry.unreadableText !== null) {
        const backupKey = `${key.replace(KEY_PREFIX, UNREADABLE_KEY_PREFIX)}/${nanoid()}`;
        await storage.setItem(backupKey, entry.unreadableText);
        entry.unreadableText = null;
      }
      if (value === null) await storage.removeItem(key);
      else await storage.setItem(key, serializeRecord(value));
      entry.value = value;
    },

    listKeys: async (prefix) =>
      (await storage.getAllKeys()).filter((key) => key.startsWith(prefix)),

    async eraseKeys(keys) {
      if (keys.length === 0) return;
      await storage.multiRemove(keys);
      keys.forEach((key) => cache.delete(key));
    },

    hasUnreadableData: () => [...cache.values()].some((entry) => entry.unreadableText !== null),
  };
}
