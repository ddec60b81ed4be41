import type { KeyValueStorage } from '../../src/data/dependencies';

const MAX_VALUE_BYTES = 2 * 1024 * 1024;
/** The `sizeMb` of the `withAsyncStorageSize` plugin in app.json. */
const MAX_TOTAL_BYTES = 64 * 1024 * 1024;

export interface StorageOperation {
  type: 'read' | 'write';
  key: string;
}

export interface MemoryStorage extends KeyValueStorage {
  values: Map<string, string>;
  /** An operation for which this returns true rejects and changes nothing. */
  shouldFail: (operation: StorageOperation) => boolean;
  getTotalBytes(): number;
  getLargestValueBytes(): number;
}

/** Has Android's limits: a value over 2 MB is written but cannot be read back, and a full database refuses writes. */
export function createMemoryStorage(values = new Map<string, string>()): MemoryStorage {
  const countBytes = (value: string): number => Buffer.byteLength(value);
  const listValueBytes = (): number[] => [...values.values()].map(countBytes);
  /** A UTF-16 code unit takes at most 3 bytes, so most checks need no byte count. */
  const getMaxTotalBytes = (): number => [...values.values()].reduce((total, value) => total + 3 * value.length, 0);

  function checkOperation(operation: StorageOperation): void {
    if (storage.shouldFail(operation)) throw new Error(`injected ${operation.type} failure for key ${operation.key}`);
  }

  const storage: MemoryStorage = {
    values,
    shouldFail: () => false,
    getTotalBytes: () => listValueBytes().reduce((total, byteCount) => total + byteCount, 0),
    getLargestValueBytes: () => Math.max(0, ...listValueBytes()),
    async getItem(key) {
      checkOperation({ type: 'read', key });
      const value = values.get(key) ?? null;
      if (value !== null && countBytes(value) > MAX_VALUE_BYTES) {
        throw new Error(`the value of key ${key} exceeds MAX_VALUE_BYTES ${MAX_VALUE_BYTES}`);
      }
      return value;
    },
    async setItem(key, value) {
      checkOperation({ type: 'write', key });
      const freeBytes = MAX_TOTAL_BYTES - countBytes(value) + countBytes(values.get(key) ?? '');
      if (getMaxTotalBytes() > freeBytes && storage.getTotalBytes() > freeBytes) {
        throw new Error(`writing key ${key} would exceed MAX_TOTAL_BYTES ${MAX_TOTAL_BYTES}`);
      }
      values.set(key, value);
    },
    async removeItem(key) {
      checkOperation({ type: 'write', key });
      values.delete(key);
    },
    getAllKeys: async () => [...values.keys()],
  };
  return storage;
}
