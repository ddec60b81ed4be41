import { Mutex } from 'async-mutex';
import { memoryEagerGarbageCollector, memoryLocalCache } from 'firebase/firestore';
import { FunctionsError } from 'firebase/functions';

import { isFulfilled } from '../../src/data/promises';
import type { ChangeResult, ChangesResponse } from '../../src/domain/api';
import { createEmulatorBackend, type EmulatorBackend } from '../testing/createEmulatorBackend';
import { QueryLock } from '../testing/emulatorListeners';
import type { RequestFault } from './steps';

type Request = () => Promise<unknown>;

export interface FaultyBackend extends EmulatorBackend {
  /** Each request takes the first one. */
  requestFaults: RequestFault[];
  /** While true, the app's process is gone, so nothing that it sends leaves the phone. */
  hasCrashed: boolean;
}

/** The path between one household's phones and the callables. It records every answer that the server gives. */
export class FaultyNetwork {
  readonly answers: ChangeResult[] = [];
  /** The emulator takes seconds to resolve contended transactions, so the requests arrive one at a time. */
  private readonly serverMutex = new Mutex();
  private readonly queryLock = new QueryLock();
  private readonly lateRequests: Request[] = [];
  private readonly signedOutBackend = createEmulatorBackend();

  get isIdle(): boolean {
    return !this.serverMutex.isLocked();
  }

  createBackend(): FaultyBackend {
    // The SDK outlives a simulated restart. With this collector it then has an empty cache, as a new process does.
    const localCache = memoryLocalCache({ garbageCollector: memoryEagerGarbageCollector() });
    const emulatorBackend = createEmulatorBackend({ localCache }, this.queryLock);
    const backend: FaultyBackend = {
      ...emulatorBackend,
      requestFaults: [],
      hasCrashed: false,
      call: async (name, request) => {
        if (backend.hasCrashed) throw new Error('hasCrashed is true');
        const fault = backend.requestFaults.shift();
        if (fault === 'expiredToken') return this.deliver(() => this.signedOutBackend.call(name, request));
        return this.send(() => emulatorBackend.call(name, request), fault);
      },
    };
    return backend;
  }

  /** Delivers the held requests, newest first. Their responses reach nobody. */
  async deliverLateRequests(maxCount = Infinity): Promise<void> {
    for (const request of this.lateRequests.splice(0, maxCount).reverse()) await isFulfilled(this.deliver(request));
  }

  dispose(): Promise<void> {
    return this.signedOutBackend.dispose();
  }

  private async send(request: Request, fault: Exclude<RequestFault, 'expiredToken'> | undefined): Promise<unknown> {
    switch (fault) {
      case undefined:
        return this.deliver(request);
      case 'lostRequest':
        throw new FunctionsError('internal', 'the request was lost');
      case 'lostResponse':
        await this.deliver(request);
        throw new FunctionsError('internal', 'the response was lost');
      case 'duplicateDelivery':
        await this.deliver(request);
        return this.deliver(request);
      case 'lateDelivery':
        this.lateRequests.push(request);
        throw new FunctionsError('deadline-exceeded', 'the request is delayed');
      case 'lateDuplicate':
        this.lateRequests.push(request);
        return this.deliver(request);
      case 'proxyForbidden':
        throw new FunctionsError('permission-denied', 'a proxy answered with HTTP 403');
    }
  }

  private deliver(request: Request): Promise<unknown> {
    return this.serverMutex.runExclusive(async () => {
      const response = await this.queryLock.runWithoutNewQueries(request);
      this.answers.push(...((response as Partial<ChangesResponse>).results ?? []));
      return response;
    });
  }
}
