import { type DocumentsResponse, REQUEST_SCHEMAS } from '../../../src/domain/api';
import { runTransaction } from '../database/transactions';
import { lockHouseholdAsOwner } from '../households/lockHousehold';
import { endMembership, getManagedMember, lockKeptHousehold, moveToOwnHousehold } from '../households/memberships';
import { readUser } from '../households/users';
import { authenticateRequest, type IncomingRequest, validateRequest } from '../request';

/** The removed member's phones learn of it from their user document, which they can still read. */
export async function removeMember(request: IncomingRequest): Promise<DocumentsResponse> {
  const ownerId = authenticateRequest(request);
  const { householdId, userId } = validateRequest(REQUEST_SCHEMAS.removeMember, request);

  return runTransaction(async (transaction) => {
    const household = await lockHouseholdAsOwner(transaction, householdId, ownerId);
    const user = await readUser(transaction, getManagedMember(household, userId).userId);
    const keptHousehold = await lockKeptHousehold(transaction, user);

    const { timeZone } = household.data.household;
    moveToOwnHousehold(transaction, { ...user, removedAt: Date.now() }, keptHousehold, timeZone);
    return { documents: endMembership(household, userId) };
  });
}
