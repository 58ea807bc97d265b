import type { KeyValueStorage } from '../src/services/storage/recordStore';

export interface StorageCall {
  isWrite: boolean;
  /** Empty for calls that are not about one key. */
  key: string;
}

/** Runs before each call. Throwing fails the call, and a pending promise delays it. */
export type StorageInterceptor = (call: StorageCall) => void | Promise<void>;

export function interceptStorage(
  storage: KeyValueStorage,
  interceptCall: StorageInterceptor,
): KeyValueStorage {
  async function runInterceptor(isWrite: boolean, key = ''): Promise<void> {
    await interceptCall({ isWrite, key });
  }
  return {
    getItem: (key) => runInterceptor(false, key).then(() => storage.getItem(key)),
    getAllKeys: () => runInterceptor(false).then(() => storage.getAllKeys()),
    setItem: (key, value) => runInterceptor(true, key).then(() => storage.setItem(key, value)),
    removeItem: (key) => runInterceptor(true, key).then(() => storage.removeItem(key)),
    multiRemove: (keys) => runInterceptor(true).then(() => storage.multiRemove(keys)),
  };
}

export function failMatchingCalls(isMatch: (call: StorageCall) => boolean): StorageInterceptor {
  return (call) => {
    if (isMatch(call)) throw new Error(`Simulated storage failure for key "${call.key}"`);
  };
}
