import type { Backend, BackendQuery, Snapshot } from '../backend/backend';
import type { Unsubscribe } from '../dependencies';
import { isFulfilled } from '../promises';
import { Backoff } from './backoff';

/** Each snapshot repeats the whole result, so a cursor query starts again from its new cursor above this size. */
const MAX_RESULT_SIZE = 100;

export interface DocumentSource {
  getQuery(): BackendQuery;
  /** Receives the query's whole result as the server confirmed it, and rejects if it cannot be stored. */
  receive(documents: unknown[]): Promise<void>;
  hasCursor: boolean;
}

/** A listener that subscribes again, with backoff, after a listener error or a storage error. */
export class Subscription {
  private readonly backoff = new Backoff(() => this.subscribe());
  private unsubscribe: Unsubscribe | null = null;

  constructor(
    private readonly backend: Backend,
    private readonly source: DocumentSource,
    private readonly onSnapshot?: (isFromCache: boolean) => void,
  ) {
    this.subscribe();
  }

  retryNow(): void {
    if (!this.backoff.isWaiting) return;
    this.backoff.reset();
    this.subscribe();
  }

  stop(): void {
    this.backoff.reset();
    this.endListener();
  }

  private endListener(): void {
    this.unsubscribe?.();
    this.unsubscribe = null;
  }

  private subscribe(): void {
    this.endListener();
    const handleError = (): void => {
      if (this.unsubscribe !== unsubscribe) return;
      this.endListener();
      this.backoff.schedule();
    };
    const handleSnapshot = async ({ documents, isFromCache }: Snapshot): Promise<void> => {
      this.onSnapshot?.(isFromCache);
      if (isFromCache) return;
      if (!(await isFulfilled(this.source.receive(documents)))) return handleError();
      if (this.unsubscribe !== unsubscribe) return;
      this.backoff.reset();
      if (this.source.hasCursor && documents.length > MAX_RESULT_SIZE) this.subscribe();
    };
    const unsubscribe = this.backend.listen(
      this.source.getQuery(),
      (snapshot) => void handleSnapshot(snapshot),
      handleError,
    );
    this.unsubscribe = unsubscribe;
  }
}
