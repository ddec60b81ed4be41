import { getFirestore, type QueryDocumentSnapshot } from 'firebase-admin/firestore';

import { DOCUMENT_SCHEMAS, parseDocuments } from '../../src/data/backend/documentSchemas';
import type { DocumentSet } from '../../src/domain/householdData';
import { getAdminApp } from '../stack/adminApp';
import { commitWithRetry } from '../stack/commitWithRetry';

export type ServerDocuments = Required<DocumentSet>;

async function fetchCollection(collection: string, householdId: string): Promise<QueryDocumentSnapshot[]> {
  const query = getFirestore(getAdminApp()).collection(collection).where('householdId', '==', householdId);
  return (await query.get()).docs;
}

export async function fetchServerDocuments(householdId: string): Promise<ServerDocuments> {
  const entries = await Promise.all(
    Object.keys(DOCUMENT_SCHEMAS).map(async (collection) => {
      const snapshots = await fetchCollection(collection, householdId);
      return [collection, snapshots.map((snapshot) => snapshot.data())];
    }),
  );
  return parseDocuments(Object.fromEntries(entries)) as ServerDocuments;
}

/** The emulator scans a whole collection for each query, so a finished run's documents would slow the later ones. */
export async function deleteServerDocuments(householdId: string): Promise<void> {
  const collections = [...Object.keys(DOCUMENT_SCHEMAS), 'users', 'processedChanges'];
  const snapshots = await Promise.all(collections.map((collection) => fetchCollection(collection, householdId)));
  await commitWithRetry((batch) => snapshots.flat().forEach(({ ref }) => batch.delete(ref)));
}
