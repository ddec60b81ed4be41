import { without } from 'es-toolkit/array/without';

import type { Change } from '../../../src/domain/changes/change';
import type { DoseAddress, DoseEntry } from '../../../src/domain/doses/doseEntry';
import { isLive } from '../../../src/domain/fields';
import type { LatestLogs } from '../database/collections';
import { buildQuery, fetchDocuments } from '../database/queries';

/** These bound the size of the revision document. A medication that exceeds either has its doses queried. */
const MAX_MEDICATION_COUNT = 500;
const MAX_LOG_COUNT = 12;

export function findLatestLogs(cache: LatestLogs[], medicationId: string): LatestLogs | undefined {
  return cache.find((latestLogs) => latestLogs.medicationId === medicationId);
}

/** True when `change` logs a dose that `cache` shows to have no entry, so that none needs to be queried. */
export function isFirstLog(cache: LatestLogs[], change: Change): boolean {
  if (change.type !== 'logDose') return false;
  const latestLogs = findLatestLogs(cache, change.medicationId);
  if (!latestLogs || change.date < latestLogs.date) return false;
  return change.date > latestLogs.date || !latestLogs.doseTimeIds.includes(change.doseTimeId);
}

function applyLog(latestLogs: LatestLogs, log: DoseEntry): LatestLogs {
  if (log.date < latestLogs.date) return latestLogs;
  const otherIds = log.date === latestLogs.date ? without(latestLogs.doseTimeIds, log.doseTimeId) : [];
  return { ...latestLogs, date: log.date, doseTimeIds: isLive(log) ? [...otherIds, log.doseTimeId] : otherIds };
}

/** Returns `cache` after the write of `log`, a document of `doseLogs`. A dose has entries only while its log is live. */
export function updateLatestLogs(cache: LatestLogs[], log: DoseEntry): LatestLogs[] {
  const previousLogs = findLatestLogs(cache, log.medicationId);
  if (!previousLogs) return cache;
  return [...without(cache, previousLogs), applyLog(previousLogs, log)]
    .filter(({ doseTimeIds }) => doseTimeIds.length <= MAX_LOG_COUNT)
    .slice(-MAX_MEDICATION_COUNT);
}

/** Reads a medication's logs from `date` on. Resolves to null when there are too many to find the latest. */
export async function fetchLatestLogs(
  householdId: string,
  { medicationId, date }: DoseAddress,
): Promise<LatestLogs | null> {
  const query = buildQuery('fromDoseDate', 'doseLogs', { householdId, medicationId, date });
  const logs = await fetchDocuments(query.limit(MAX_LOG_COUNT + 1));
  if (logs.length > MAX_LOG_COUNT) return null;
  return logs.filter(isLive).reduce(applyLog, { medicationId, date, doseTimeIds: [] });
}
