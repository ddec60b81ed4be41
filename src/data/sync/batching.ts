import { minBy } from 'es-toolkit/array/minBy';
import { takeWhile } from 'es-toolkit/array/takeWhile';

import type { Change } from '../../domain/changes/change';
import { isDoseChange } from '../../domain/changes/doseChanges';
import { getDoseKey } from '../../domain/doses/doseEntry';
import { LIMITS } from '../../domain/fields';
import type { PendingChange } from '../appState';

/** Holds two photos, so that a request finishes within its timeout on a slow connection. */
const MAX_BATCH_LENGTH = 200_000;
const STALLED_ATTEMPT_COUNT = 3;

export function selectBatch(changes: PendingChange[]): Change[] {
  let batchLength = 0;
  const payloads = changes.slice(0, LIMITS.changesPerBatch).map(({ payload }) => payload);
  return takeWhile(payloads, (payload) => (batchLength += JSON.stringify(payload).length) <= MAX_BATCH_LENGTH);
}

/**
 * Returns the dose changes that follow neither another change of the same dose, nor their medication's creation or stock
 * count. A count that arrived after a log would erase that log's deduction.
 */
function listIndependentDoseChanges(changes: PendingChange[]): PendingChange[] {
  const blockingKeys = new Set<string>();
  return changes.filter(({ payload }) => {
    const isStockCount = payload.type === 'updateMedication' && payload.fields.stockCount !== undefined;
    if (payload.type === 'createMedication' || isStockCount) blockingKeys.add(payload.medicationId);
    if (!isDoseChange(payload)) return false;
    const isBlocked = blockingKeys.has(payload.medicationId) || blockingKeys.has(getDoseKey(payload));
    blockingKeys.add(getDoseKey(payload));
    return !isBlocked;
  });
}

/**
 * Once the first change keeps failing, returns a change to send alone: the least attempted of the independent dose
 * changes and, if it failed only as part of a batch, the first change. Each of them therefore gets a turn.
 */
export function selectIsolatedChange(changes: PendingChange[]): Change | null {
  const [firstChange] = changes;
  if (!firstChange || firstChange.attempts < STALLED_ATTEMPT_COUNT || changes.length === 1) return null;
  return minBy([...listIndependentDoseChanges(changes), firstChange], ({ attempts }) => attempts)?.payload ?? null;
}
