import { unionBy } from 'es-toolkit/array/unionBy';

import type { Change } from '../../domain/changes/change';
import { isDoseChange } from '../../domain/changes/doseChanges';
import type { Month } from '../../domain/time';
import type { Notice } from '../appState';
import type { KeyValueStorage } from '../dependencies';
import { isFulfilled } from '../promises';
import { QUEUE_KEY } from '../storage/keys';
import { StoredRecord } from '../storage/records';
import { getChangeEntity } from './changeKinds';
import { type QueuedChange, type QueueRecord, queueRecordSchema } from './queueRecord';

/** Android writes a value over 2 MB but cannot read it back. Photos stop earlier, which leaves room for dose logs. */
const MAX_RECORD_LENGTH = { doseChange: 1_500_000, otherChange: 1_000_000 };

/** The changes that the server has not answered yet, in order, and the notices about those that it has. */
export class ChangeQueue {
  /** Includes the changes whose write is still in progress. */
  changes: QueuedChange[] = [];
  private readonly record: StoredRecord<QueueRecord>;
  private readonly activeWrites = new Map<QueuedChange, Promise<boolean>>();

  constructor(
    storage: KeyValueStorage,
    private readonly onChange: () => void = () => undefined,
  ) {
    this.record = new StoredRecord<QueueRecord>(storage, QUEUE_KEY, { changes: [], notices: [] });
  }

  /** Only these may be sent. */
  get storedChanges(): QueuedChange[] {
    return this.record.value.changes;
  }

  get notices(): Notice[] {
    return this.record.value.notices;
  }

  /** Rejects when the stored queue is damaged: it can hold the only record of a dose, so it is never replaced. */
  async open(): Promise<void> {
    const status = await this.record.load(queueRecordSchema);
    if (status === 'damaged') throw new Error(`the value of key ${QUEUE_KEY} failed its schema`);
    this.changes = this.storedChanges;
  }

  /** Adds to `changes` before it returns. Resolves to false, with the changes removed again, if the write fails. */
  async append(payloads: Change[], months: Month[]): Promise<boolean> {
    const firstId = (this.changes.at(-1)?.id ?? 0) + 1;
    const newChanges = payloads.map((payload, index) => ({
      id: firstId + index,
      entity: getChangeEntity(payload),
      payload,
      createdAt: payload.createdAt,
      attempts: 0,
      months,
    }));
    const maxLength = MAX_RECORD_LENGTH[payloads.every(isDoseChange) ? 'doseChange' : 'otherChange'];
    const write = isFulfilled(
      this.record.update((record) => {
        const nextRecord = { ...record, changes: [...record.changes, ...newChanges] };
        if (JSON.stringify(nextRecord).length > maxLength) throw new Error(`queue exceeds maxLength ${maxLength}`);
        return nextRecord;
      }),
    );
    for (const change of newChanges) this.activeWrites.set(change, write);
    this.publishChanges();

    const isStored = await write;
    for (const change of newChanges) this.activeWrites.delete(change);
    this.publishChanges();
    return isStored;
  }

  /** Resolves to false if the change's write is in progress and then fails. */
  async waitUntilStored(changeId: string): Promise<boolean> {
    const [, write] = [...this.activeWrites].find(([{ payload }]) => payload.changeId === changeId) ?? [];
    return write ?? true;
  }

  /** Removes the answered changes, adds their notices and counts an attempt of `failedChangeId`, in one write. */
  settle(answeredChangeIds: string[], notices: Notice[], failedChangeId: string | null): Promise<void> {
    return this.update((record) => ({
      changes: record.changes
        .filter(({ payload }) => !answeredChangeIds.includes(payload.changeId))
        .map((change) =>
          change.payload.changeId === failedChangeId ? { ...change, attempts: change.attempts + 1 } : change,
        ),
      notices: unionBy(record.notices, notices, ({ id }) => id),
    }));
  }

  /** Replaces a notice with the same id. */
  addNotice(notice: Notice): Promise<void> {
    return this.update((record) => ({ ...record, notices: unionBy([notice], record.notices, ({ id }) => id) }));
  }

  dismissNotice(noticeId: string): Promise<void> {
    return this.update((record) => ({ ...record, notices: record.notices.filter(({ id }) => id !== noticeId) }));
  }

  private async update(getNextRecord: (record: QueueRecord) => QueueRecord): Promise<void> {
    await this.record.update(getNextRecord);
    this.publishChanges();
  }

  private publishChanges(): void {
    const changes = unionBy(this.storedChanges, [...this.activeWrites.keys()], ({ payload }) => payload.changeId);
    const isUnchanged =
      changes.length === this.changes.length && changes.every((change, index) => change === this.changes[index]);
    if (!isUnchanged) this.changes = changes;
    this.onChange();
  }
}
