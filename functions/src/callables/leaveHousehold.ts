import { REQUEST_SCHEMAS, type UserResponse } from '../../../src/domain/api';
import { repeatTransaction } from '../database/transactions';
import { deleteHouseholdChunk } from '../households/deleteHousehold';
import { authorizeMember, createNotMemberRefusal, lockHousehold } from '../households/lockHousehold';
import { assertOwnerIsAlone, endMembership, lockKeptHousehold, moveToOwnHousehold } from '../households/memberships';
import { readUser } from '../households/users';
import { authenticateRequest, type IncomingRequest, validateRequest } from '../request';

/** An owner can leave only when alone. Nobody could open that household again, so it is deleted. */
export async function leaveHousehold(request: IncomingRequest): Promise<UserResponse> {
  const userId = authenticateRequest(request);
  const { householdId } = validateRequest(REQUEST_SCHEMAS.leaveHousehold, request);

  return repeatTransaction<UserResponse>(async (transaction) => {
    const user = await readUser(transaction, userId);
    if (user.householdId !== householdId) throw createNotMemberRefusal(householdId);
    const household = await lockHousehold(transaction, householdId);
    const keptHousehold = await lockKeptHousehold(transaction, user);

    if (authorizeMember(household.data, userId).role === 'owner') {
      assertOwnerIsAlone(household);
      if ((await deleteHouseholdChunk(transaction, household)) === 'incomplete') return 'incomplete';
    } else {
      endMembership(household, userId);
    }
    const { timeZone } = household.data.household;
    return moveToOwnHousehold(transaction, { ...user, removedAt: null }, keptHousehold, timeZone);
  });
}
