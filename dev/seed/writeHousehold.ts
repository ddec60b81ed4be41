import { chunk } from 'es-toolkit/array';
import { getFirestore } from 'firebase-admin/firestore';
import type { SyncedDocument } from '../../src/domain/fields';
import type { Entitlement, Household, Membership, User } from '../../src/domain/household';
import { type HouseholdData, listMembers } from '../../src/domain/householdData';
import { getAdminApp } from '../stack/adminApp';
import { commitWithRetry } from '../stack/commitWithRetry';
import { getSeedEmail } from './accounts';
import { toDocumentSet } from './toDocumentSet';

const WRITES_PER_BATCH = 500;
const DISTANT_EXPIRY_MS = Date.UTC(2100, 0, 1);

type Write = [path: string, document: object];

function buildUser({ userId, householdId, displayName, role, joinedAt }: Membership): User {
  return {
    id: userId,
    version: 1,
    email: getSeedEmail(userId),
    displayName,
    createdAt: joinedAt,
    householdId,
    ownedHouseholdId: role === 'owner' ? householdId : null,
    removedAt: null,
  };
}

function listEntitlementWrites({ id: householdId, tier, tierExpiresAt }: Household): Write[] {
  const entitlement: Entitlement = {
    householdId,
    tier,
    source: 'seed',
    validUntil: tierExpiresAt ?? DISTANT_EXPIRY_MS,
  };
  return tier === 'free' ? [] : [[`entitlements/${householdId}`, entitlement]];
}

/** Writes `data` to the Firestore emulator as the server would have, and returns its users, earliest member first. */
export async function writeHousehold(data: HouseholdData): Promise<User[]> {
  const users = listMembers(data).map(buildUser);
  const documentWrites = Object.entries<SyncedDocument[]>(toDocumentSet(data)).flatMap(([collectionName, documents]) =>
    documents.map((document): Write => [`${collectionName}/${document.id}`, document]),
  );
  const writes: Write[] = [
    ...documentWrites,
    ...users.map((user): Write => [`users/${user.id}`, user]),
    ...listEntitlementWrites(data.household),
    [`revisions/${data.household.id}`, { revision: documentWrites.length }],
  ];

  const firestore = getFirestore(getAdminApp());
  for (const batchWrites of chunk(writes, WRITES_PER_BATCH)) {
    await commitWithRetry((batch) =>
      batchWrites.forEach(([path, document]) => batch.set(firestore.doc(path), document)),
    );
  }
  return users;
}
