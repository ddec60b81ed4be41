import { Mutex, Semaphore } from 'async-mutex';

import type { Backend } from '../../src/data/backend/backend';
import type { Unsubscribe } from '../../src/data/dependencies';

const EXCLUSIVE_WEIGHT = 1000;

/**
 * The Firestore emulator can omit a commit from a query that is being added at that moment. Adding a query holds this
 * lock shared, so a commit that holds it exclusively never overlaps one.
 */
export class QueryLock extends Semaphore {
  constructor() {
    super(EXCLUSIVE_WEIGHT);
  }

  runWithoutNewQueries<Result>(operation: () => Promise<Result>): Promise<Result> {
    return this.runExclusive(operation, EXCLUSIVE_WEIGHT);
  }
}

interface Listener {
  parameters: Parameters<Backend['listen']>;
  detach: Unsubscribe | null;
}

/** The listeners of one backend, attached in a way that avoids the emulator's faults. */
export class EmulatorListeners {
  private readonly listeners = new Set<Listener>();
  private readonly streamMutex = new Mutex();
  private isDetached = false;

  constructor(
    private readonly backend: Backend,
    private readonly queryLock: QueryLock,
    private readonly isOnline: () => boolean,
  ) {}

  listen(...parameters: Listener['parameters']): Unsubscribe {
    const listener: Listener = { parameters, detach: this.isDetached ? null : this.attach(parameters) };
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
      listener.detach?.();
    };
  }

  /** The emulator keeps the queries of a closed gRPC stream, and later fails commits that try to notify them. */
  runDetached(closeStream: () => Promise<void>): Promise<void> {
    return this.streamMutex.runExclusive(async () => {
      this.isDetached = true;
      for (const listener of this.listeners) listener.detach?.();
      await closeStream().finally(() => {
        this.isDetached = false;
        for (const listener of this.listeners) listener.detach = this.attach(listener.parameters);
      });
    });
  }

  async waitUntilAttached(): Promise<void> {
    await this.streamMutex.waitForUnlock();
    await this.queryLock.runWithoutNewQueries(async () => undefined);
  }

  /** Holds `queryLock` until the server has answered the query. */
  private attach([query, onSnapshot, onError]: Listener['parameters']): Unsubscribe {
    let isActive = true;
    let cleanups: (() => void)[] = [];
    void this.queryLock.acquire().then(([, release]) => {
      if (!isActive) return release();
      const unsubscribe = this.backend.listen(
        query,
        (snapshot) => {
          if (!snapshot.isFromCache || !this.isOnline()) release();
          onSnapshot(snapshot);
        },
        () => {
          release();
          onError();
        },
      );
      cleanups = [unsubscribe, release];
    });
    return () => {
      isActive = false;
      cleanups.splice(0).forEach((cleanup) => cleanup());
    };
  }
}
