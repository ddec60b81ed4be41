import { withTimeout } from 'es-toolkit/promise/withTimeout';
import type { FirebaseApp } from 'firebase/app';
import { collection, getDocs, getFirestore, query, where } from 'firebase/firestore/lite';

import type { FilterQuery } from './backend';

/** Firestore Lite has no timeout of its own. */
const DOWNLOAD_TIMEOUT_MS = 60_000;

/**
 * Runs `target` with Firestore Lite, which has no cache. The full SDK inserts every document into several sorted
 * maps, on the JavaScript thread, and that takes most of the time of a large query.
 */
export async function downloadDocuments(app: FirebaseApp, target: FilterQuery): Promise<unknown[]> {
  const constraints = target.filters.map(({ field, operator, value }) => where(field, operator, value));
  const liteQuery = query(collection(getFirestore(app), target.collection), ...constraints);
  const snapshot = await withTimeout(() => getDocs(liteQuery), DOWNLOAD_TIMEOUT_MS);
  return snapshot.docs.map((document) => document.data());
}
