import { getMembershipId, type User } from '../../domain/household';
import { createHouseholdData, type HouseholdData, mergeDocuments } from '../../domain/householdData';

/** Stands for the user's household until its documents arrive. Version 0 is below that of any stored document. */
export function createInitialData(user: User, timeZone: string): HouseholdData {
  const { id: userId, householdId, createdAt, displayName } = user;
  const isOwner = user.ownedHouseholdId === householdId;
  const documentFields = { householdId, version: 0, updatedAt: createdAt, deletedAt: null };
  const data = createHouseholdData({
    ...documentFields,
    id: householdId,
    ownerId: isOwner ? userId : '',
    tier: 'free',
    tierExpiresAt: null,
    createdAt,
    timeZone,
    isTimeZonePinned: false,
  });
  return mergeDocuments(data, {
    memberships: [
      {
        ...documentFields,
        id: getMembershipId(householdId, userId),
        userId,
        displayName,
        role: isOwner ? 'owner' : 'member',
        canEdit: isOwner,
        joinedAt: createdAt,
      },
    ],
  });
}
