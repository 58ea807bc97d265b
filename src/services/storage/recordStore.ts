import { nanoid } from '@reduxjs/toolkit';
import * as v from 'valibot';
import { ignoreFailure } from '../../utils/ignoreFailure';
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
  /** A null `value` removes the key. An unreadable stored value is first copied to another key. */
  writeRecord<Value>(recordType: RecordType<Value>, value: Value | null): Promise<void>;
  listKeys(prefix: string): Promise<string[]>;
  /** Removes the record without keeping a copy. After a rejection the record is still stored. */
  eraseRecord<Value>(recordType: RecordType<Value>): Promise<void>;
  /** Removes `keys` without keeping a copy. After a rejection any of them may be gone. */
  eraseKeys(keys: string[]): Promise<void>;
  /** Whether any value read since launch failed validation. */
  hasUnreadableData(): boolean;
}

interface CacheEntry<Value> {
  value: Value;
  isStored: boolean;
  /** The stored text, when any part of it failed validation and it has no copy yet. */
  unreadableText: string | null;
}

export function serializeRecord(data: unknown): string {
  return JSON.stringify({ version: FORMAT_VERSION, data });
}

export function createRecordStore(storage: KeyValueStorage): RecordStore {
  // Holds only values that storage confirmed. On iOS a rejected write stays in AsyncStorage's own
  // memory cache, so reading the key again would return data that is not on disk.
  const cache = new Map<string, CacheEntry<unknown>>();
  let hasUnreadableData = false;

  async function loadEntry<Value>(recordType: RecordType<Value>): Promise<CacheEntry<Value>> {
    const cachedEntry = cache.get(recordType.key);
    if (cachedEntry) return cachedEntry as CacheEntry<Value>;

    const text = await storage.getItem(recordType.key);
    const envelope = v.safeParse(EnvelopeSchema, text);
    const { value, isIntact } = recordType.parseData(
      envelope.success ? envelope.output.data : undefined,
    );
    const entry = { value, isStored: text !== null, unreadableText: isIntact ? null : text };
    if (entry.unreadableText !== null) hasUnreadableData = true;
    cache.set(recordType.key, entry);
    return entry;
  }

  function persistValue(key: string, value: unknown): Promise<void> {
    return value === null ? storage.removeItem(key) : storage.setItem(key, serializeRecord(value));
  }

  async function replaceValue<Value>(
    recordType: RecordType<Value>,
    value: Value | null,
  ): Promise<void> {
    const { key } = recordType;
    const previous = await loadEntry(recordType);
    try {
      await persistValue(key, value);
    } catch (error) {
      // On iOS the next write to any key would flush the rejected value from the memory cache to
      // disk. Writing the previous value resets that cache, even when this write is rejected too.
      await ignoreFailure(() => persistValue(key, previous.isStored ? previous.value : null));
      throw error;
    }
    cache.set(key, {
      value: value ?? recordType.parseData(undefined).value,
      isStored: value !== null,
      unreadableText: null,
    });
  }

  return {
    readRecord: async (recordType) => (await loadEntry(recordType)).value,

    async writeRecord(recordType, value) {
      const entry = await loadEntry(recordType);
      if (entry.unreadableText !== null) {
        const backupKey = `${recordType.key.replace(KEY_PREFIX, UNREADABLE_KEY_PREFIX)}/${nanoid()}`;
        await storage.setItem(backupKey, entry.unreadableText);
        entry.unreadableText = null;
      }
      await replaceValue(recordType, value);
    },

    listKeys: async (prefix) =>
      (await storage.getAllKeys()).filter((key) => key.startsWith(prefix)),

    eraseRecord: (recordType) => replaceValue(recordType, null),

    async eraseKeys(keys) {
      keys.forEach((key) => cache.delete(key));
      if (keys.length > 0) await storage.multiRemove(keys);
    },

    hasUnreadableData: () => hasUnreadableData,
  };
}
