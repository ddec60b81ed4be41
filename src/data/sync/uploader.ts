import type { ChangeResult } from '../../domain/api';
import type { Change } from '../../domain/changes/change';
import type { HouseholdData } from '../../domain/householdData';
import type { Backend } from '../backend/backend';
import { callBackend, type CallResult } from '../backend/callBackend';
import type { Clock } from '../dependencies';
import { Backoff } from './backoff';
import { selectBatch, selectIsolatedChange } from './batching';
import type { ChangeQueue } from './changeQueue';
import { createNotice } from './notices';
import type { ServerCopy } from './serverCopy';

export interface UploaderOptions {
  backend: Backend;
  clock: Clock;
  queue: ChangeQueue;
  serverCopy: ServerCopy;
  getView(): HouseholdData;
  onReachabilityChange(isReachable: boolean): void;
}

/** Returns the final answers. A refusal of a whole batch, unless it is about the user, may concern just one change. */
function listFinalResults(changes: Change[], callResult: CallResult): ChangeResult[] {
  if (callResult.isSuccess) {
    return callResult.response.results.filter(
      (result) => result.status !== 'refused' || result.reason !== 'rateLimited',
    );
  }
  const { reason } = callResult;
  if (reason === 'unreachable' || reason === 'rateLimited') return [];
  if (changes.length > 1 && reason !== 'notMember') return [];
  return changes.map(({ changeId }) => ({ changeId, status: 'refused', reason }));
}

/** Sends the queue in order, with one request in flight, and retries until the server answers each change. */
export class Uploader {
  private readonly backoff = new Backoff(() => void this.flush());
  private activeFlush: Promise<void> | null = null;
  private hasNewRequest = false;
  private abandonCall: (() => void) | null = null;
  private isEnabled = false;

  constructor(private readonly options: UploaderOptions) {}

  setEnabled(isEnabled: boolean): void {
    this.isEnabled = isEnabled;
    void this.retryNow();
  }

  /** Sends now, keeping the backoff. Resolves when the queue is empty or an attempt has failed. */
  flush(): Promise<void> {
    this.hasNewRequest = true;
    this.activeFlush ??= Promise.resolve().then(() => this.sendUntilIdle());
    return this.activeFlush;
  }

  retryNow(): Promise<void> {
    this.backoff.reset();
    return this.flush();
  }

  /** A request that left on the previous connection would only time out. Its retry is idempotent. */
  abandonRequest(): void {
    this.abandonCall?.();
  }

  private async sendUntilIdle(): Promise<void> {
    let isDrained = true;
    while (this.hasNewRequest) {
      this.hasNewRequest = false;
      isDrained = await this.sendQueue();
    }
    this.activeFlush = null;
    if (isDrained || !this.isEnabled) this.backoff.reset();
    else this.backoff.schedule();
  }

  private async sendQueue(): Promise<boolean> {
    const { queue } = this.options;
    while (queue.storedChanges.length > 0) {
      if (await this.send(selectBatch(queue.storedChanges))) continue;
      // After a network return the batch is tried again first, because the stock depends on the order of changes.
      if (this.hasNewRequest) return false;
      const isolatedChange = selectIsolatedChange(queue.storedChanges);
      if (!isolatedChange || !(await this.send([isolatedChange]))) return false;
    }
    return true;
  }

  /** Resolves to true when at least one change has left the queue. */
  private async send(changes: Change[]): Promise<boolean> {
    const { queue, serverCopy, clock, getView, onReachabilityChange } = this.options;
    if (!this.isEnabled) return false;
    const callResult = await this.call(changes);
    if (!callResult) return false;
    onReachabilityChange(callResult.isSuccess || callResult.reason !== 'unreachable');

    const results = listFinalResults(changes, callResult);
    const answers = changes.flatMap((change) => {
      const result = results.find(({ changeId }) => changeId === change.changeId);
      return result ? [{ change, notice: createNotice(change, result, getView(), clock.getNowMs()) }] : [];
    });
    const answeredIds = answers.map(({ change }) => change.changeId);
    const failedChange = changes.find(({ changeId }) => !answeredIds.includes(changeId));
    const notices = answers.flatMap(({ notice }) => notice ?? []);
    try {
      if (callResult.isSuccess) await serverCopy.receive(callResult.response.documents);
      await queue.settle(answeredIds, notices, failedChange?.changeId ?? null);
    } catch {
      // The changes stay queued, and the server answers the retry in the same way.
      return false;
    }
    return answers.length > 0;
  }

  /** Resolves to null when the request is abandoned. */
  private call(changes: Change[]): Promise<CallResult | null> {
    const { backend, serverCopy } = this.options;
    const householdId = serverCopy.data.household.id;
    const [firstChange] = changes;
    const request =
      changes.length === 1 && firstChange?.type === 'logDose'
        ? callBackend(backend, 'logDose', { ...firstChange, householdId })
        : callBackend(backend, 'applyChanges', { householdId, changes });
    const abandonment = new Promise<null>((resolve) => (this.abandonCall = () => resolve(null)));
    return Promise.race([request, abandonment]);
  }
}
