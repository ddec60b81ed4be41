import { Filter, type Query, type Timestamp } from 'firebase-admin/firestore';

import { getCollection, type StoredCollectionName, type StoredDocuments } from './collections';

/** Every query of the server: equality on all of `fields`. A test compares it with `firestore.indexes.json`. */
export const QUERY_DEFINITIONS = {
  byHousehold: {
    collections: [
      'memberships',
      'invites',
      'pets',
      'medications',
      'doseLogs',
      'doseConflicts',
      'metrics',
      'processedChanges',
      'receipts',
    ],
    fields: ['householdId'],
  },
  byPet: { collections: ['medications', 'doseLogs', 'doseConflicts', 'metrics'], fields: ['householdId', 'petId'] },
  byDoseDate: { collections: ['doseLogs', 'doseConflicts'], fields: ['householdId', 'medicationId', 'date'] },
  byAuthor: { collections: ['doseLogs', 'doseConflicts', 'metrics'], fields: ['householdId', 'byUserId'] },
  byStoredLogPet: { collections: ['processedChanges'], fields: ['householdId', 'result.storedLog.petId'] },
  byStoredLogAuthor: { collections: ['processedChanges'], fields: ['householdId', 'result.storedLog.byUserId'] },
  byUser: { collections: ['memberships'], fields: ['userId'] },
  byEmail: { collections: ['users'], fields: ['email'] },
} as const satisfies Record<string, { collections: readonly StoredCollectionName[]; fields: readonly string[] }>;

type Definitions = typeof QUERY_DEFINITIONS;

type FieldName<Name extends keyof Definitions> = Definitions[Name]['fields'][number];

/** Matches the documents that equal any of `alternatives`. Firestore allows from 1 to 30 of them. */
export function buildQuery<Name extends keyof Definitions, Collection extends Definitions[Name]['collections'][number]>(
  name: Name,
  collection: Collection,
  ...alternatives: Record<FieldName<Name>, string>[]
): Query<StoredDocuments[Collection]> {
  // Firestore ignores an empty filter, so the query would match every household.
  if (alternatives.length === 0) throw new Error(`alternatives of query ${name} must not be empty`);
  const fields: readonly FieldName<Name>[] = QUERY_DEFINITIONS[name].fields;
  const filters = alternatives.map((values) =>
    Filter.and(...fields.map((field) => Filter.where(field, '==', values[field]))),
  );
  return getCollection(collection).where(Filter.or(...filters));
}

/**
 * Runs `query` outside any transaction. Within one, call it after reading the household's revision: every write to the
 * household also writes the revision, so the transaction commits only if the result is still current.
 */
export async function fetchDocuments<Document>(query: Query<Document>): Promise<Document[]> {
  return (await query.get()).docs.map((snapshot) => snapshot.data());
}

/**
 * Like `fetchDocuments`, but starts while the transaction is still reading the revision. The query is repeated if it ran
 * before that revision was committed.
 */
export async function fetchDocumentsAtRevision<Document>(
  query: Query<Document>,
  revisionRead: Promise<{ revisionTime: Timestamp | undefined }>,
): Promise<Document[]> {
  const [snapshot, { revisionTime }] = await Promise.all([query.get(), revisionRead]);
  const isCurrent = revisionTime !== undefined && snapshot.readTime >= revisionTime;
  return isCurrent ? snapshot.docs.map((document) => document.data()) : fetchDocuments(query);
}
