import type { KeyValueStorage } from '../dependencies';
import { HOUSEHOLD_ROOT_PREFIX, SYNC_STATE_KEY } from './keys';

/** The keys of one household. Once closed it rejects every write, so a late response cannot restore erased data. */
export class HouseholdStorage implements KeyValueStorage {
  private readonly activeWrites = new Set<Promise<void>>();
  private isClosed = false;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly prefix: string,
  ) {}

  getItem(key: string): Promise<string | null> {
    return this.storage.getItem(this.prefix + key);
  }

  setItem(key: string, value: string): Promise<void> {
    return this.runWrite(() => this.storage.setItem(this.prefix + key, value));
  }

  removeItem(key: string): Promise<void> {
    return this.runWrite(() => this.storage.removeItem(this.prefix + key));
  }

  async getAllKeys(): Promise<string[]> {
    const keys = await this.storage.getAllKeys();
    return keys.filter((key) => key.startsWith(this.prefix)).map((key) => key.slice(this.prefix.length));
  }

  /** Resolves when the writes that have started are done. */
  async close(): Promise<void> {
    this.isClosed = true;
    await Promise.allSettled([...this.activeWrites]);
  }

  private async runWrite(write: () => Promise<void>): Promise<void> {
    if (this.isClosed) throw new Error(`storage with prefix ${this.prefix} is closed`);
    const activeWrite = write();
    this.activeWrites.add(activeWrite);
    await activeWrite.finally(() => this.activeWrites.delete(activeWrite));
  }
}

/** Removes the cursors first, so that a household whose erasure was interrupted is never taken as complete. */
export async function eraseHouseholds(storage: KeyValueStorage, keptPrefix: string | null): Promise<void> {
  const keys = (await storage.getAllKeys()).filter(
    (key) => key.startsWith(HOUSEHOLD_ROOT_PREFIX) && (keptPrefix === null || !key.startsWith(keptPrefix)),
  );
  const syncStateKeys = keys.filter((key) => key.endsWith(`/${SYNC_STATE_KEY}`));
  for (const key of new Set([...syncStateKeys, ...keys])) await storage.removeItem(key);
}
