import type { Transaction } from 'firebase-admin/firestore';

import type { UserResponse } from '../../../src/domain/api';
import { isLive } from '../../../src/domain/fields';
import { type Invite, isInviteOpen, type User } from '../../../src/domain/household';
import { findMember, listMembers } from '../../../src/domain/householdData';
import { getPlan } from '../../../src/domain/plans';
import { readDocument } from '../database/collections';
import { buildQuery, fetchDocuments } from '../database/queries';
import { createRefusal } from '../request';
import { authorizeMember, type LockedHousehold, lockHousehold } from './lockHousehold';
import { assertOwnerIsAlone, createMembership, endMembership } from './memberships';
import { createUserResponse, writeUser } from './users';

export interface LockedInvite {
  invite: Invite;
  household: LockedHousehold;
}

export function fetchInvites(householdId: string): Promise<Invite[]> {
  return fetchDocuments(buildQuery('byHousehold', 'invites', { householdId }));
}

export async function lockInvite(transaction: Transaction, code: string): Promise<LockedInvite> {
  const invite = await readDocument(transaction, 'invites', code);
  if (!invite || !isLive(invite)) throw createRefusal('inviteUnknown', 'inviteCode is unknown or revoked');
  return { invite, household: await lockHousehold(transaction, invite.householdId) };
}

function assertRedeemable({ invite, household }: LockedInvite, nowMs: number): void {
  if (invite.usedBy !== null) throw createRefusal('inviteUsed', 'inviteCode is already used');
  if (!isInviteOpen(invite, nowMs)) throw createRefusal('inviteExpired', `inviteCode expired at ${invite.expiresAt}`);
  const { maxMembers } = getPlan(household.data.household, nowMs);
  if (listMembers(household.data).length >= maxMembers) {
    throw createRefusal('householdFull', `The household's plan allows ${maxMembers} members`);
  }
}

/** A member's membership ends. An owner's household is kept, with its invites revoked. Returns `ownedHouseholdId`. */
async function departCurrentHousehold(transaction: Transaction, user: User, nowMs: number): Promise<string | null> {
  const household = await lockHousehold(transaction, user.householdId);
  if (authorizeMember(household.data, user.id).role === 'member') {
    endMembership(household, user.id);
    return user.ownedHouseholdId;
  }
  assertOwnerIsAlone(household);
  const openInvites = (await fetchInvites(household.id)).filter((invite) => isInviteOpen(invite, nowMs));
  household.writeDocuments({ invites: openInvites.map((invite) => ({ ...invite, deletedAt: nowMs })) });
  return household.id;
}

export function isMemberOfInviteHousehold({ household }: LockedInvite, userId: string): boolean {
  return findMember(household.data, userId) !== null;
}

/** Makes `user` a member of the invite's household. A new user's `householdId` is already that household's. */
export async function redeemInvite(
  transaction: Transaction,
  lockedInvite: LockedInvite,
  user: User,
): Promise<UserResponse> {
  const { invite, household } = lockedInvite;
  const nowMs = Date.now();
  assertRedeemable(lockedInvite, nowMs);
  const isNewUser = user.householdId === household.id;
  const ownedHouseholdId = isNewUser ? null : await departCurrentHousehold(transaction, user, nowMs);

  household.writeDocuments({
    memberships: [createMembership(household.id, user, 'member')],
    invites: [{ ...invite, usedBy: user.id }],
  });
  const member = writeUser(transaction, { ...user, householdId: household.id, ownedHouseholdId, removedAt: null });
  return createUserResponse(member, household);
}
