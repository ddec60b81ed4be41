import { mapValues } from 'es-toolkit/object/mapValues';
import type { z } from 'zod';

import { doseEntrySchema } from '../../domain/doses/doseEntry';
import { householdSchema, inviteSchema, membershipSchema } from '../../domain/household';
import type { CollectionName, DocumentSet } from '../../domain/householdData';
import { medicationSchema } from '../../domain/medications/medication';
import { metricSchema } from '../../domain/metrics/metric';
import { petSchema } from '../../domain/pet';

export type AnyDocument = NonNullable<DocumentSet[CollectionName]>[number];

export const DOCUMENT_SCHEMAS: Record<CollectionName, z.ZodType<AnyDocument>> = {
  households: householdSchema,
  memberships: membershipSchema,
  invites: inviteSchema,
  pets: petSchema,
  medications: medicationSchema,
  doseLogs: doseEntrySchema,
  doseConflicts: doseEntrySchema,
  metrics: metricSchema,
};

export function isCollectionName(name: string): name is CollectionName {
  return Object.keys(DOCUMENT_SCHEMAS).includes(name);
}

/** Builds a `DocumentSet`. `getDocuments` must return only documents of the collection that it receives. */
export function createDocumentSet(getDocuments: (collection: CollectionName) => AnyDocument[]): DocumentSet {
  return mapValues(DOCUMENT_SCHEMAS, (_, collection) => getDocuments(collection)) as DocumentSet;
}

export function filterDocuments(
  documents: DocumentSet,
  isIncluded: (document: AnyDocument, collection: CollectionName) => boolean,
): DocumentSet {
  return createDocumentSet((collection) =>
    (documents[collection] ?? []).filter((document) => isIncluded(document, collection)),
  );
}

export function listDocuments(documents: DocumentSet): AnyDocument[] {
  return Object.values(documents).flat();
}

/** Leaves out a document that fails its schema, so that it cannot stop the others from syncing. */
export function parseDocuments(rawDocuments: Partial<Record<string, unknown[]>>): DocumentSet {
  return createDocumentSet((collection) =>
    (rawDocuments[collection] ?? []).flatMap((rawDocument) => {
      const { data: document, error } = DOCUMENT_SCHEMAS[collection].safeParse(rawDocument);
      if (error) console.warn(`A document of collection ${collection} failed its schema: ${error.message}`);
      return document ? [document] : [];
    }),
  );
}
