import { Filter, type Query } from 'firebase-admin/firestore';

import { getCollection, type StoredCollectionName, type StoredDocuments } from './collections';

interface QueryDefinition {
  collections: readonly StoredCollectionName[];
  fields: readonly string[];
  /** This one of `fields` is compared with `>=`, and the others with `==`. */
  lowerBoundField?: string;
}

/** Every query of the server. A test compares it with `firestore.indexes.json`. */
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
  fromDoseDate: { collections: ['doseLogs'], fields: ['householdId', 'medicationId', 'date'], lowerBoundField: 'date' },
  byAuthor: { collections: ['doseLogs', 'doseConflicts', 'metrics'], fields: ['householdId', 'byUserId'] },
  byStoredLogPet: { collections: ['processedChanges'], fields: ['householdId', 'result.storedLog.petId'] },
  byStoredLogAuthor: { collections: ['processedChanges'], fields: ['householdId', 'result.storedLog.byUserId'] },
  byUser: { collections: ['memberships'], fields: ['userId'] },
  byEmail: { collections: ['users'], fields: ['email'] },
} as const satisfies Record<string, QueryDefinition>;

type Definitions = typeof QUERY_DEFINITIONS;

type FieldName<Name extends keyof Definitions> = Definitions[Name]['fields'][number];

/** Matches the documents that satisfy any of `alternatives`. Firestore allows from 1 to 30 of them. */
export function buildQuery<Name extends keyof Definitions, Collection extends Definitions[Name]['collections'][number]>(
  name: Name,
  collection: Collection,
  ...alternatives: Record<FieldName<Name>, string>[]
): Query<StoredDocuments[Collection]> {
  // Firestore ignores an empty filter, so the query would match every household.
  if (alternatives.length === 0) throw new Error(`alternatives of query ${name} must not be empty`);
  const fields: readonly FieldName<Name>[] = QUERY_DEFINITIONS[name].fields;
  const { lowerBoundField }: QueryDefinition = QUERY_DEFINITIONS[name];
  const filters = alternatives.map((values) =>
    Filter.and(...fields.map((field) => Filter.where(field, field === lowerBoundField ? '>=' : '==', values[field]))),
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
