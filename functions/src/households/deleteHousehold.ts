import { without } from 'es-toolkit/array/without';
import type { Transaction } from 'firebase-admin/firestore';

import { getReference } from '../database/collections';
import { buildQuery, QUERY_DEFINITIONS } from '../database/queries';
import { deleteChunk } from '../database/transactions';
import type { LockedHousehold } from './lockHousehold';

const CONTENT_COLLECTIONS = without(QUERY_DEFINITIONS.byHousehold.collections, 'memberships');

/**
 * Deletes the next chunk of a household's data. The household and its memberships go last, so that the owner can still
 * run an interrupted deletion again. It writes, so it must follow the transaction's reads.
 */
export async function deleteHouseholdChunk(
  transaction: Transaction,
  { id: householdId, data }: LockedHousehold,
): Promise<'incomplete' | 'complete'> {
  const queries = CONTENT_COLLECTIONS.map((collection) => buildQuery('byHousehold', collection, { householdId }));
  if ((await deleteChunk(transaction, queries)) > 0) return 'incomplete';

  for (const membershipId of Object.keys(data.memberships)) {
    transaction.delete(getReference('memberships', membershipId));
  }
  for (const collection of ['entitlements', 'revisions', 'households'] as const) {
    transaction.delete(getReference(collection, householdId));
  }
  return 'complete';
}
