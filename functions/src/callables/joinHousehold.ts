import { REQUEST_SCHEMAS, type UserResponse } from '../../../src/domain/api';
import { getCallerAddress } from '../callerAddress';
import { runTransaction } from '../database/transactions';
import { isMemberOfInviteHousehold, lockInvite, redeemInvite } from '../households/invites';
import { createUserResponse, readUser } from '../households/users';
import { consumeRateLimits } from '../rateLimits';
import { authenticateRequest, createRefusal, type IncomingRequest, validateRequest } from '../request';

export async function joinHousehold(request: IncomingRequest): Promise<UserResponse> {
  const userId = authenticateRequest(request);
  const { inviteCode } = validateRequest(REQUEST_SCHEMAS.joinHousehold, request);
  const { email } = await runTransaction((transaction) => readUser(transaction, userId));
  await consumeRateLimits(
    { inviteGuessesPerCaller: getCallerAddress(request), inviteGuessesPerEmail: email },
    Date.now(),
  );

  return runTransaction(async (transaction) => {
    const user = await readUser(transaction, userId);
    const lockedInvite = await lockInvite(transaction, inviteCode);
    if (!isMemberOfInviteHousehold(lockedInvite, userId)) return redeemInvite(transaction, lockedInvite, user);

    const { invite, household } = lockedInvite;
    const isRetry = invite.usedBy === userId && user.householdId === household.id;
    if (!isRetry) throw createRefusal('alreadyMember', `The caller is already a member of household ${household.id}`);
    return createUserResponse(user, household);
  });
}
