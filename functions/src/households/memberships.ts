import { randomUUID } from 'node:crypto';

import type { Transaction } from 'firebase-admin/firestore';

import type { UserResponse } from '../../../src/domain/api';
import { isLive } from '../../../src/domain/fields';
import { getMembershipId, type Household, type Membership, type User } from '../../../src/domain/household';
import { createHouseholdData, type DocumentSet, findMember, listMembers } from '../../../src/domain/householdData';
import { buildQuery, fetchDocuments } from '../database/queries';
import { createRefusal } from '../request';
import { authorizeMember, createLockedHousehold, type LockedHousehold, lockHousehold } from './lockHousehold';
import { createUserResponse, writeUser } from './users';

type Profile = Pick<User, 'id' | 'displayName'>;

export function createMembership(householdId: string, user: Profile, role: Membership['role']): Membership {
  const nowMs = Date.now();
  return {
    id: getMembershipId(householdId, user.id),
    householdId,
    version: 0,
    updatedAt: nowMs,
    deletedAt: null,
    userId: user.id,
    displayName: user.displayName,
    role,
    canEdit: role === 'owner',
    joinedAt: nowMs,
  };
}

/** Writes an empty household on the Free tier. */
function createHousehold(transaction: Transaction, owner: Profile, timeZone: string): LockedHousehold {
  const id = randomUUID();
  const nowMs = Date.now();
  const document: Household = {
    id,
    householdId: id,
    version: 0,
    updatedAt: nowMs,
    deletedAt: null,
    ownerId: owner.id,
    tier: 'free',
    tierExpiresAt: null,
    createdAt: nowMs,
    timeZone,
    isTimeZonePinned: false,
  };
  const household = createLockedHousehold(transaction, createHouseholdData(document), 0);
  household.writeDocuments({ households: [document], memberships: [createMembership(id, owner, 'owner')] });
  return household;
}

/** Returns the current member `userId`, whom an owner's request names. The owner cannot be that member. */
export function getManagedMember({ id, data }: LockedHousehold, userId: string): Membership {
  const membership = findMember(data, userId);
  if (!membership) throw createRefusal('memberNotFound', `userId ${userId} is not a member of household ${id}`);
  if (membership.role === 'owner') throw createRefusal('invalidRequest', `userId ${userId} must not be the owner`);
  return membership;
}

export function assertOwnerIsAlone({ id, data }: LockedHousehold): void {
  const memberCount = listMembers(data).length;
  if (memberCount > 1) throw createRefusal('ownerHasMembers', `Household ${id} has ${memberCount} members`);
}

/** The tombstone keeps the name for the member's logs. */
export function endMembership(household: LockedHousehold, userId: string): DocumentSet {
  const membership = authorizeMember(household.data, userId);
  return household.writeDocuments({ memberships: [{ ...membership, canEdit: false, deletedAt: Date.now() }] });
}

/**
 * Locks the household that `user` returns to from the current one, or returns null when there is none. A user who has
 * inherited a household can own several; `ownedHouseholdId` comes first.
 */
export async function lockKeptHousehold(transaction: Transaction, user: User): Promise<LockedHousehold | null> {
  const memberships = await fetchDocuments(buildQuery('byUser', 'memberships', { userId: user.id }));
  const ownedIds = memberships
    .filter((membership) => isLive(membership) && membership.role === 'owner')
    .map(({ householdId }) => householdId)
    .filter((householdId) => householdId !== user.householdId);
  const keptId = ownedIds.find((householdId) => householdId === user.ownedHouseholdId) ?? ownedIds[0];
  return keptId ? lockHousehold(transaction, keptId) : null;
}

/** Moves `user` to `keptHousehold`, or without one to a new household in `timeZone`. */
export function moveToOwnHousehold(
  transaction: Transaction,
  user: User,
  keptHousehold: LockedHousehold | null,
  timeZone: string,
): UserResponse {
  const household = keptHousehold ?? createHousehold(transaction, user, timeZone);
  const movedUser = writeUser(transaction, { ...user, householdId: household.id, ownedHouseholdId: household.id });
  return createUserResponse(movedUser, household);
}
