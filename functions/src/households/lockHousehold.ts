import type { DocumentReference, DocumentSnapshot, Transaction } from 'firebase-admin/firestore';

import type { Household, Membership } from '../../../src/domain/household';
import {
  createHouseholdData,
  type DocumentSet,
  findMember,
  type HouseholdData,
  mergeDocuments,
} from '../../../src/domain/householdData';
import { petSchema } from '../../../src/domain/pet';
import { getReference, type LatestLogs, selectDocuments } from '../database/collections';
import { stampDocuments, writeRevision } from '../database/documentSets';
import { buildQuery, fetchDocuments } from '../database/queries';
import { createRefusal } from '../request';

const PET_FIELDS_WITHOUT_PHOTO = Object.keys(petSchema.shape).filter((field) => field !== 'photoUri');

/** A household whose revision a transaction has read, so that no other write to it can commit first. */
export interface LockedHousehold {
  id: string;
  /** The household and its memberships, with the writes so far. */
  data: HouseholdData;
  /** Writes `documents` under the next revision, and returns them as stored. */
  writeDocuments(documents: DocumentSet): DocumentSet;
}

interface RevisionRead {
  /** Undefined when no household has the id. */
  household: Household | undefined;
  revision: number;
  latestLogs: LatestLogs[];
  /** The snapshots of `otherReferences`. */
  snapshots: DocumentSnapshot[];
}

/** Reads the household, its revision and `otherReferences` in one round trip. */
export async function readRevision(
  transaction: Transaction,
  householdId: string,
  otherReferences: DocumentReference[] = [],
): Promise<RevisionRead> {
  const ownReferences: DocumentReference[] = [
    getReference('revisions', householdId),
    getReference('households', householdId),
  ];
  const snapshots = await transaction.getAll(...ownReferences, ...otherReferences);
  const [{ revision = 0, latestLogs = [] } = {}] = selectDocuments(snapshots, 'revisions');
  return {
    household: selectDocuments(snapshots, 'households')[0],
    revision,
    latestLogs,
    snapshots: snapshots.slice(ownReferences.length),
  };
}

export function createLockedHousehold(
  transaction: Transaction,
  data: HouseholdData,
  storedRevision: number,
): LockedHousehold {
  let revision = storedRevision;
  const household: LockedHousehold = {
    id: data.household.id,
    data,
    writeDocuments(documents) {
      revision += 1;
      const stampedDocuments = stampDocuments(documents, revision, Date.now());
      writeRevision(transaction, household.id, revision, stampedDocuments);
      household.data = mergeDocuments(household.data, stampedDocuments);
      return stampedDocuments;
    },
  };
  return household;
}

/** An unknown `householdId` is refused like a non-member, so that a caller cannot tell which ids exist. */
export async function lockHousehold(transaction: Transaction, householdId: string): Promise<LockedHousehold> {
  const { household, revision } = await readRevision(transaction, householdId);
  if (!household) throw createNotMemberRefusal(householdId);
  const memberships = await fetchDocuments(buildQuery('byHousehold', 'memberships', { householdId }));
  return createLockedHousehold(transaction, mergeDocuments(createHouseholdData(household), { memberships }), revision);
}

export function createNotMemberRefusal(householdId: string): Error {
  return createRefusal('notMember', `The caller is not a member of household ${householdId}`);
}

export function authorizeMember(data: HouseholdData, userId: string): Membership {
  const membership = findMember(data, userId);
  if (!membership) throw createNotMemberRefusal(data.household.id);
  return membership;
}

export async function lockHouseholdAsOwner(
  transaction: Transaction,
  householdId: string,
  userId: string,
): Promise<LockedHousehold> {
  const household = await lockHousehold(transaction, householdId);
  if (authorizeMember(household.data, userId).role !== 'owner') {
    throw createRefusal('notOwner', `The caller is not the owner of household ${householdId}`);
  }
  return household;
}

/** Returns the pets and medications that plan limits count. The pets lack their photos, so they must not be written. */
export async function fetchPlanUsageDocuments(householdId: string): Promise<DocumentSet> {
  const [petSnapshot, medications] = await Promise.all([
    buildQuery('byHousehold', 'pets', { householdId })
      .select(...PET_FIELDS_WITHOUT_PHOTO)
      .get(),
    fetchDocuments(buildQuery('byHousehold', 'medications', { householdId })),
  ]);
  return { pets: selectDocuments(petSnapshot.docs, 'pets').map((pet) => ({ ...pet, photoUri: null })), medications };
}
