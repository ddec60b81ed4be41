import { uniq } from 'es-toolkit/array/uniq';
import { getFirestore, Timestamp, type Transaction } from 'firebase-admin/firestore';

import type { ChangeResult, ChangesResponse, SilentPush } from '../../../src/domain/api';
import { applyChange } from '../../../src/domain/changes/applyChange';
import type { Change } from '../../../src/domain/changes/change';
import { type ChangeOutcome, refuseChange } from '../../../src/domain/changes/outcome';
import { type DocumentSet, mergeDocuments } from '../../../src/domain/householdData';
import { DAY_MS } from '../../../src/domain/time';
import { getReference, type ProcessedChange } from '../database/collections';
import {
  collectDocuments,
  combineDocuments,
  filterByHousehold,
  listDocuments,
  stampDocuments,
  writeRevision,
} from '../database/documentSets';
import { updateLatestLogs } from './latestLogs';
import { type ChangeBatch, getMarkerId, listAddressedPaths, loadChangeData } from './loadChangeData';
import { createSilentPush } from './silentPush';

/** How long a phone can stay offline between a lost response and its retry. */
const MARKER_LIFETIME_MS = 400 * DAY_MS;

export interface CommittedChanges extends ChangesResponse {
  pushes: SilentPush[];
}

function createResult({ changeId }: Change, outcome: ChangeOutcome): ChangeResult {
  switch (outcome.status) {
    case 'applied':
      return { changeId, status: 'applied' };
    case 'conflict':
      return { changeId, status: 'conflict', storedLog: outcome.storedLog };
    case 'refused':
      return { changeId, status: 'refused', reason: outcome.reason };
  }
}

/** A conflict also returns `storedLog` as a document, which the loser's phone may not have yet. */
function getStoredLogDocuments(outcome: ChangeOutcome): DocumentSet {
  if (outcome.status !== 'conflict') return {};
  const { storedLog } = outcome;
  return storedLog.kind === 'log' ? { doseLogs: [storedLog] } : { doseConflicts: [storedLog] };
}

async function fetchCurrentDocuments(householdId: string, markers: ProcessedChange[]): Promise<DocumentSet> {
  const references = uniq(markers.flatMap(({ documentPaths }) => documentPaths)).map((path) =>
    getFirestore().doc(path),
  );
  if (references.length === 0) return {};
  return filterByHousehold(collectDocuments(await getFirestore().getAll(...references)), householdId);
}

/**
 * Applies the changes in order, each under its own revision, and writes their documents and markers in `transaction`.
 * A change that already has a marker is answered from it and has no effect.
 */
export async function commitChanges(transaction: Transaction, batch: ChangeBatch): Promise<CommittedChanges> {
  const { householdId, userId, changes } = batch;
  const stored = await loadChangeData(transaction, batch);
  const nowMs = Date.now();
  const purgeAt = Timestamp.fromMillis(nowMs + MARKER_LIFETIME_MS);

  let { data, revision, latestLogs } = stored;
  let writes: DocumentSet = {};
  let documents = await fetchCurrentDocuments(householdId, stored.markers);
  const results = stored.markers.map(({ result }) => result);
  const pushes: SilentPush[] = [];

  for (const change of changes) {
    if (results.some(({ changeId }) => changeId === change.changeId)) continue;
    const isForeign = listAddressedPaths(change).some((path) => stored.foreignPaths.includes(path));
    const outcome = isForeign ? refuseChange('invalidRequest') : applyChange(data, change, userId, nowMs);
    const changeWrites = outcome.status === 'refused' ? {} : stampDocuments(outcome.writes, revision + 1, nowMs);
    if (listDocuments(changeWrites).length > 0) {
      revision += 1;
      data = mergeDocuments(data, changeWrites);
      writes = combineDocuments(writes, changeWrites);
      latestLogs =
        change.type === 'deletePet' ? [] : (changeWrites.doseLogs ?? []).reduce(updateLatestLogs, latestLogs);
      const push = createSilentPush(data, change, changeWrites, revision);
      if (push) pushes.push(push);
    }

    const result = createResult(change, outcome);
    const changeDocuments = combineDocuments(getStoredLogDocuments(outcome), changeWrites);
    const documentPaths = listDocuments(changeDocuments).map(({ path }) => path);
    const markerReference = getReference('processedChanges', getMarkerId(householdId, change.changeId));
    transaction.create(markerReference, { householdId, result, documentPaths, purgeAt });
    results.push(result);
    documents = combineDocuments(documents, changeDocuments);
  }

  if (revision > stored.revision) writeRevision(transaction, householdId, revision, writes, latestLogs);
  return { results, documents, pushes };
}
