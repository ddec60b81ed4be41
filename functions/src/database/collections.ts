import {
  type CollectionReference,
  type DocumentReference,
  type DocumentSnapshot,
  getFirestore,
  type Timestamp,
  type Transaction,
} from 'firebase-admin/firestore';

import type { ChangeResult } from '../../../src/domain/api';
import type { Entitlement, User } from '../../../src/domain/household';
import type { CollectionName, DocumentSet } from '../../../src/domain/householdData';
import type { LocalDate } from '../../../src/domain/time';

/** `purgeAt` has a TTL policy in `firestore.indexes.json`. */
interface ExpiringDocument {
  purgeAt: Timestamp;
}

/** Records the answer to a change, so that a retry gets the same one. */
export interface ProcessedChange extends ExpiringDocument {
  householdId: string;
  result: ChangeResult;
  /** The documents that a retry returns in their current state. */
  documentPaths: string[];
}

/** A medication of a live pet has no log after `date`, and on `date` only those of `doseTimeIds`. */
export interface LatestLogs {
  medicationId: string;
  date: LocalDate;
  doseTimeIds: string[];
}

interface Revision {
  /** The highest `version` of the household's documents. */
  revision: number;
  /** A cache that holds for this revision only. A writer that does not update it empties it or leaves it out. */
  latestLogs?: LatestLogs[];
}

interface SignInCode extends ExpiringDocument {
  codeDigest: string;
  expiresAt: number;
  attemptCount: number;
}

/** The document type of each top-level collection. */
export type StoredDocuments = { [Name in CollectionName]: NonNullable<DocumentSet[Name]>[number] } & {
  users: User;
  entitlements: Entitlement;
  revisions: Revision;
  processedChanges: ProcessedChange;
  /** Binds a purchase to one household. */
  receipts: Omit<Entitlement, 'source'>;
  signInCodes: SignInCode;
  rateLimits: ExpiringDocument & { count: number };
};
export type StoredCollectionName = keyof StoredDocuments;

/** Only the server writes these collections, so their documents are not validated when read. */
export function getCollection<Name extends StoredCollectionName>(
  name: Name,
): CollectionReference<StoredDocuments[Name]> {
  return getFirestore().collection(name) as CollectionReference<StoredDocuments[Name]>;
}

export function getReference<Name extends StoredCollectionName>(
  name: Name,
  id: string,
): DocumentReference<StoredDocuments[Name]> {
  return getCollection(name).doc(id);
}

export async function readDocument<Name extends StoredCollectionName>(
  transaction: Transaction,
  name: Name,
  id: string,
): Promise<StoredDocuments[Name] | undefined> {
  return (await transaction.get(getReference(name, id))).data();
}

/** Returns the existing documents among `snapshots` that are in the collection `name`. */
export function selectDocuments<Name extends StoredCollectionName>(
  snapshots: DocumentSnapshot[],
  name: Name,
): StoredDocuments[Name][] {
  return snapshots
    .filter(({ exists, ref }) => exists && ref.parent.id === name)
    .map((snapshot) => snapshot.data() as StoredDocuments[Name]);
}
