import { uniqBy } from 'es-toolkit/array/uniqBy';
import type { DocumentSnapshot, Transaction } from 'firebase-admin/firestore';

import type { SyncedDocument } from '../../../src/domain/fields';
import type { CollectionName, DocumentSet } from '../../../src/domain/householdData';
import { getReference, type LatestLogs, selectDocuments } from './collections';

const COLLECTION_NAMES: CollectionName[] = [
  'households',
  'memberships',
  'invites',
  'pets',
  'medications',
  'doseLogs',
  'doseConflicts',
  'metrics',
];

/** Omits the collections for which `getDocuments` returns nothing. */
function buildDocumentSet(getDocuments: (name: CollectionName) => SyncedDocument[]): DocumentSet {
  const entries = COLLECTION_NAMES.map((name) => [name, getDocuments(name)] as const);
  return Object.fromEntries(entries.filter(([, documents]) => documents.length > 0));
}

/** Returns each document with its Firestore path. */
export function listDocuments(documents: DocumentSet): { path: string; document: SyncedDocument }[] {
  return COLLECTION_NAMES.flatMap((name) =>
    (documents[name] ?? []).map((document) => ({ path: `${name}/${document.id}`, document })),
  );
}

/** Ignores missing documents and server-only collections. */
export function collectDocuments(snapshots: DocumentSnapshot[]): DocumentSet {
  return buildDocumentSet((name) => selectDocuments(snapshots, name));
}

/** Where several sets have a document, the last one wins. */
export function combineDocuments(...sets: DocumentSet[]): DocumentSet {
  return buildDocumentSet((name) => {
    const documents = sets.flatMap((set): SyncedDocument[] => set[name] ?? []);
    return uniqBy(documents.reverse(), ({ id }) => id).reverse();
  });
}

export function filterByHousehold(documents: DocumentSet, householdId: string): DocumentSet {
  return buildDocumentSet((name) => (documents[name] ?? []).filter((document) => document.householdId === householdId));
}

export function stampDocuments(documents: DocumentSet, version: number, updatedAt: number): DocumentSet {
  return buildDocumentSet((name) => (documents[name] ?? []).map((document) => ({ ...document, version, updatedAt })));
}

/** Writes stamped documents, and `revision`, the highest of their versions. No other code writes a synced document. */
export function writeRevision(
  transaction: Transaction,
  householdId: string,
  revision: number,
  documents: DocumentSet,
  latestLogs: LatestLogs[] = [],
): void {
  const revisionReference = getReference('revisions', householdId);
  transaction.set(revisionReference, { revision, latestLogs });
  for (const { path, document } of listDocuments(documents)) {
    transaction.set(revisionReference.firestore.doc(path), document);
  }
}
