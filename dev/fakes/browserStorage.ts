import { createStore, del, get, keys, set } from 'idb-keyval';
import type { KeyValueStorage } from '../../src/data/dependencies';

/** Uses one IndexedDB database per simulated phone. `localStorage` is too small for two phones with a year of data. */
export function createBrowserStorage(phoneName: string): KeyValueStorage {
  const store = createStore(`dosetail-${phoneName}`, 'values');
  return {
    getItem: async (key) => (await get<string>(key, store)) ?? null,
    setItem: (key, value) => set(key, value, store),
    removeItem: (key) => del(key, store),
    getAllKeys: () => keys<string>(store),
  };
}
