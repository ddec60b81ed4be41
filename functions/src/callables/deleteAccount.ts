import { getAuth } from 'firebase-admin/auth';
import type { Transaction } from 'firebase-admin/firestore';

import { type CallableResponses, REQUEST_SCHEMAS } from '../../../src/domain/api';
import { listMembers } from '../../../src/domain/householdData';
import { getReference, readDocument } from '../database/collections';
import { buildQuery, fetchDocuments } from '../database/queries';
import { repeatTransaction } from '../database/transactions';
import { anonymizeMemberChunk } from '../households/anonymizeMember';
import { deleteHouseholdChunk } from '../households/deleteHousehold';
import { lockHousehold } from '../households/lockHousehold';
import { authenticateRequest, type IncomingRequest, validateRequest } from '../request';

/**
 * Runs the next step of the deletion. Former and kept households come first. The current one, the devices and the user
 * document go together in the last step, so that after an interruption the user can still open the app and retry.
 */
async function deleteUserChunk(transaction: Transaction, userId: string): Promise<'incomplete' | 'complete'> {
  const user = await readDocument(transaction, 'users', userId);
  if (!user) return 'complete';
  const memberships = await fetchDocuments(buildQuery('byUser', 'memberships', { userId }));
  const otherMembership = memberships.find(({ householdId }) => householdId !== user.householdId);

  const userReference = getReference('users', userId);
  const devices = await transaction.get(userReference.collection('devices').select());
  const household = await lockHousehold(transaction, otherMembership?.householdId ?? user.householdId);
  const hasOtherMembers = listMembers(household.data).some((member) => member.userId !== userId);
  const status = hasOtherMembers
    ? await anonymizeMemberChunk(transaction, household, userId)
    : await deleteHouseholdChunk(transaction, household);
  if (status === 'incomplete' || otherMembership) return 'incomplete';

  for (const { ref } of devices.docs) transaction.delete(ref);
  transaction.delete(userReference);
  return 'complete';
}

export async function deleteAccount(request: IncomingRequest): Promise<CallableResponses['deleteAccount']> {
  const userId = authenticateRequest(request);
  validateRequest(REQUEST_SCHEMAS.deleteAccount, request);

  await repeatTransaction((transaction) => deleteUserChunk(transaction, userId));
  // Unlike `deleteUser`, it succeeds for a user who is already deleted.
  const { errors } = await getAuth().deleteUsers([userId]);
  if (errors[0]) throw errors[0].error;
  return {};
}
