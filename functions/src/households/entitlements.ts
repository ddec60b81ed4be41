import type { Transaction } from 'firebase-admin/firestore';

import type { Entitlement } from '../../../src/domain/household';
import type { DocumentSet } from '../../../src/domain/householdData';
import { getReference } from '../database/collections';
import type { LockedHousehold } from './lockHousehold';

/** Writes the entitlement and the household tier that follows it. */
export function writeEntitlement(
  transaction: Transaction,
  household: LockedHousehold,
  { tier, source, validUntil }: Omit<Entitlement, 'householdId'>,
): DocumentSet {
  transaction.set(getReference('entitlements', household.id), { householdId: household.id, tier, source, validUntil });
  const tierExpiresAt = tier === 'free' ? null : validUntil;
  return household.writeDocuments({ households: [{ ...household.data.household, tier, tierExpiresAt }] });
}
