import { REQUEST_SCHEMAS, type UserResponse } from '../../../src/domain/api';
import { isLive } from '../../../src/domain/fields';
import { buildQuery, fetchDocuments } from '../database/queries';
import { runTransaction } from '../database/transactions';
import { authorizeMember, lockHousehold } from '../households/lockHousehold';
import { createUserResponse, readUser, writeUser } from '../households/users';
import { authenticateRequest, type IncomingRequest, validateRequest } from '../request';

/** Copies the name to each current membership, where the other members read it. */
export async function updateProfile(request: IncomingRequest): Promise<UserResponse> {
  const userId = authenticateRequest(request);
  const { displayName } = validateRequest(REQUEST_SCHEMAS.updateProfile, request);

  return runTransaction(async (transaction) => {
    const user = await readUser(transaction, userId);
    const currentHousehold = await lockHousehold(transaction, user.householdId);
    const memberships = await fetchDocuments(buildQuery('byUser', 'memberships', { userId }));
    const keptHouseholds = await Promise.all(
      memberships
        .filter((membership) => isLive(membership) && membership.householdId !== user.householdId)
        .map(({ householdId }) => lockHousehold(transaction, householdId)),
    );

    for (const household of [currentHousehold, ...keptHouseholds]) {
      household.writeDocuments({ memberships: [{ ...authorizeMember(household.data, userId), displayName }] });
    }
    return createUserResponse(writeUser(transaction, { ...user, displayName }), currentHousehold);
  });
}
