import { takeWhile } from 'es-toolkit/array/takeWhile';
import { HttpsError } from 'firebase-functions/https';
import { error as logError } from 'firebase-functions/logger';

import type { ChangeResult, ChangesResponse } from '../../../src/domain/api';
import { changeSchema } from '../../../src/domain/changes/change';
import { combineDocuments } from '../database/documentSets';
import { runTransaction } from '../database/transactions';
import type { PushSender } from '../dependencies';
import { commitChanges, type CommittedChanges } from './commitChanges';
import { deletePetDocuments } from './deletePetDocuments';
import type { ChangeBatch } from './loadChangeData';
import { sendSilentPushes } from './silentPush';

interface ChangeRequest {
  householdId: string;
  userId: string;
  /** Not validated yet, apart from `changeId`. */
  changes: { changeId: string }[];
}

/** The cascade also runs for a retry, which finishes one that was interrupted. */
async function commitBatch(batch: ChangeBatch): Promise<CommittedChanges> {
  const committed = await runTransaction((transaction) => commitChanges(transaction, batch));
  for (const change of batch.changes) {
    if (change.type === 'deletePet') await deletePetDocuments(batch.householdId, change.petId);
  }
  return committed;
}

/** Commits one change a transaction, and stops at the first failure, because later changes can depend on that one. */
async function commitUntilFailure(batch: ChangeBatch): Promise<CommittedChanges> {
  const commits: CommittedChanges[] = [];
  try {
    for (const change of batch.changes) commits.push(await commitBatch({ ...batch, changes: [change] }));
  } catch (error) {
    if (commits.length === 0) throw error;
    logError(`The change at index ${commits.length} failed in household ${batch.householdId}`, error);
  }
  return {
    results: commits.flatMap(({ results }) => results),
    documents: combineDocuments(...commits.map(({ documents }) => documents)),
    pushes: commits.flatMap(({ pushes }) => pushes),
  };
}

async function commitWithFallback(batch: ChangeBatch): Promise<CommittedChanges> {
  try {
    return await commitBatch(batch);
  } catch (error) {
    if (error instanceof HttpsError || batch.changes.length <= 1) throw error;
    return commitUntilFailure(batch);
  }
}

/** Validates, commits and announces a member's changes. An invalid change is refused alone. */
export async function processChanges(request: ChangeRequest, pushSender: PushSender): Promise<ChangesResponse> {
  const validChanges = request.changes.map((change) => changeSchema.safeParse(change).data);
  const committed = await commitWithFallback({
    ...request,
    changes: validChanges.filter((change) => change !== undefined),
  });
  await sendSilentPushes(pushSender, request.householdId, committed.pushes);

  const results = request.changes.map(({ changeId }, index): ChangeResult | undefined =>
    validChanges[index]
      ? committed.results.find((result) => result.changeId === changeId)
      : { changeId, status: 'refused', reason: 'invalidRequest' },
  );
  return {
    results: takeWhile(results, Boolean).filter((result) => result !== undefined),
    documents: committed.documents,
  };
}
