import { randomUUID } from 'node:crypto';

import { getAuth } from 'firebase-admin/auth';
import type { Transaction } from 'firebase-admin/firestore';

import { type CallableResponses, REQUEST_SCHEMAS, type UserResponse } from '../../../src/domain/api';
import type { User } from '../../../src/domain/household';
import { listMembers, listPets, mergeDocuments } from '../../../src/domain/householdData';
import { getCallerAddress } from '../callerAddress';
import { buildQuery, fetchDocuments } from '../database/queries';
import { isMemberOfInviteHousehold, lockInvite, redeemInvite } from '../households/invites';
import { fetchPlanUsageDocuments, lockHousehold } from '../households/lockHousehold';
import { moveToOwnHousehold } from '../households/memberships';
import { createUserResponse, readUser } from '../households/users';
import { consumeRateLimits } from '../rateLimits';
import { createRefusal, type IncomingRequest, validateRequest } from '../request';
import { consumeSignInCode } from '../signIn/signInCodes';

function createUser(email: string, householdId: string): User {
  return {
    id: randomUUID(),
    version: 0,
    email,
    displayName: '',
    createdAt: Date.now(),
    householdId,
    ownedHouseholdId: null,
    removedAt: null,
  };
}

/** The transaction holds the address's only sign-in code, so no other one can create a user for `email` meanwhile. */
async function findUser(transaction: Transaction, email: string): Promise<User | null> {
  const [user] = await fetchDocuments(buildQuery('byEmail', 'users', { email }));
  return user ? readUser(transaction, user.id) : null;
}

async function signIn(transaction: Transaction, email: string, timeZone: string): Promise<UserResponse> {
  const user = await findUser(transaction, email);
  if (!user) return moveToOwnHousehold(transaction, createUser(email, ''), null, timeZone);
  return createUserResponse(user, await lockHousehold(transaction, user.householdId));
}

/** Joining stops the reminders of the current household, and only `joinHousehold` is preceded by that warning. */
async function assertHouseholdIsUnused(transaction: Transaction, user: User): Promise<void> {
  const { id, data } = await lockHousehold(transaction, user.householdId);
  const petCount = listPets(mergeDocuments(data, await fetchPlanUsageDocuments(id))).length;
  const memberCount = listMembers(data).length;
  if (petCount > 0 || memberCount > 1) {
    throw createRefusal('joinNeedsConfirmation', `Household ${id} has ${petCount} pets and ${memberCount} members`);
  }
}

async function signInWithInvite(transaction: Transaction, email: string, inviteCode: string): Promise<UserResponse> {
  const user = await findUser(transaction, email);
  const invite = await lockInvite(transaction, inviteCode);
  // A member who opens the invite link again, as on a second phone, only signs in.
  if (user && isMemberOfInviteHousehold(invite, user.id)) {
    return createUserResponse(user, await lockHousehold(transaction, user.householdId));
  }
  if (user) await assertHouseholdIsUnused(transaction, user);
  return redeemInvite(transaction, invite, user ?? createUser(email, invite.household.id));
}

/** Firebase Auth creates its own record when the phone first presents the token. That record has no address. */
export async function verifyCode(request: IncomingRequest): Promise<CallableResponses['verifyCode']> {
  const { email, code, inviteCode, timeZone } = validateRequest(REQUEST_SCHEMAS.verifyCode, request);
  const callerAddress = getCallerAddress(request);
  await consumeRateLimits({ verificationsPerCaller: callerAddress }, Date.now());

  const response = await consumeSignInCode(email, code, async (transaction) => {
    if (inviteCode === null) return signIn(transaction, email, timeZone);
    await consumeRateLimits({ inviteGuessesPerCaller: callerAddress, inviteGuessesPerEmail: email }, Date.now());
    return signInWithInvite(transaction, email, inviteCode);
  });
  return { ...response, customToken: await getAuth().createCustomToken(response.user.id) };
}
