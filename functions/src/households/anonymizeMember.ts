import type { Transaction } from 'firebase-admin/firestore';

import { getMembershipId } from '../../../src/domain/household';
import { listMembers } from '../../../src/domain/householdData';
import { getReference } from '../database/collections';
import { listDocuments } from '../database/documentSets';
import { buildQuery, fetchDocuments } from '../database/queries';
import { CHUNK_SIZE } from '../database/transactions';
import { fetchInvites } from './invites';
import type { LockedHousehold } from './lockHousehold';
import { readUser, writeUser } from './users';

/** Replaces a deleted account's id in an invite, where null would mean unused. */
const DELETED_USER_ID = 'deleted';

/** Removes `userId` from the next chunk of documents, and returns the number of changed documents. */
async function anonymizeChunk(transaction: Transaction, household: LockedHousehold, userId: string): Promise<number> {
  const { id: householdId } = household;
  const authorFilter = { householdId, byUserId: userId };
  const markerFilter = { householdId, 'result.storedLog.byUserId': userId };
  const [doseLogs, doseConflicts, metrics, invites, markers] = await Promise.all([
    fetchDocuments(buildQuery('byAuthor', 'doseLogs', authorFilter).limit(CHUNK_SIZE)),
    fetchDocuments(buildQuery('byAuthor', 'doseConflicts', authorFilter).limit(CHUNK_SIZE)),
    fetchDocuments(buildQuery('byAuthor', 'metrics', authorFilter).limit(CHUNK_SIZE)),
    fetchInvites(householdId),
    buildQuery('byStoredLogAuthor', 'processedChanges', markerFilter).limit(CHUNK_SIZE).get(),
  ]);

  const documents = {
    doseLogs: doseLogs.map((entry) => ({ ...entry, byUserId: null, deviceId: null })),
    doseConflicts: doseConflicts.map((entry) => ({ ...entry, byUserId: null, deviceId: null })),
    metrics: metrics.map((metric) => ({ ...metric, byUserId: null })),
    invites: invites
      .filter(({ createdBy, usedBy }) => createdBy === userId || usedBy === userId)
      .map((invite) =>
        invite.createdBy === userId
          ? { ...invite, createdBy: DELETED_USER_ID, deletedAt: Date.now() }
          : { ...invite, usedBy: DELETED_USER_ID },
      ),
  };
  const changedCount = listDocuments(documents).length + markers.size;
  if (changedCount > 0) household.writeDocuments(documents);
  for (const { ref } of markers.docs) {
    transaction.update(ref, 'result.storedLog.byUserId', null, 'result.storedLog.deviceId', null);
  }
  return changedCount;
}

/** Makes the earliest-joined other member the owner. */
async function transferOwnership(transaction: Transaction, household: LockedHousehold): Promise<void> {
  const successor = listMembers(household.data).find(({ role }) => role !== 'owner');
  if (!successor) throw new Error(`Household ${household.id} must have a member other than its owner`);
  const user = await readUser(transaction, successor.userId);
  writeUser(transaction, { ...user, ownedHouseholdId: user.ownedHouseholdId ?? household.id });
  household.writeDocuments({
    households: [{ ...household.data.household, ownerId: successor.userId }],
    memberships: [{ ...successor, role: 'owner', canEdit: true }],
  });
}

/**
 * Runs the next step of erasing `userId` from a household that other people keep. The membership goes last, so that an
 * interrupted run can find the household again.
 */
export async function anonymizeMemberChunk(
  transaction: Transaction,
  household: LockedHousehold,
  userId: string,
): Promise<'incomplete' | 'complete'> {
  if ((await anonymizeChunk(transaction, household, userId)) > 0) return 'incomplete';

  if (household.data.household.ownerId === userId) await transferOwnership(transaction, household);
  // A new revision aborts any transaction that has counted this member.
  else household.writeDocuments({});
  transaction.delete(getReference('memberships', getMembershipId(household.id, userId)));
  return 'complete';
}
