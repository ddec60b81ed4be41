import { withTimeout } from 'es-toolkit/promise/withTimeout';
import type { FirebaseApp } from 'firebase/app';
import { collection, getCount, getDocs, getFirestore, query, type Query, where } from 'firebase/firestore/lite';

import type { FilterQuery } from './backend';

/** Firestore Lite has no timeout of its own. */
const DOWNLOAD_TIMEOUT_MS = 60_000;

/** Firestore Lite ignores an error in the middle of a response, and resolves with the documents before it. */
async function fetchCompleteResult(liteQuery: Query): Promise<unknown[]> {
  const { docs } = await getDocs(liteQuery);
  const { count } = (await getCount(liteQuery)).data();
  if (docs.length < count) throw new Error(`the query matches ${count} documents, received ${docs.length}`);
  return docs.map((document) => document.data());
}

/**
 * Runs `target` with Firestore Lite, which has no cache. The full SDK inserts every document into several sorted
 * maps, on the JavaScript thread, and that takes most of the time of a large query.
 */
export function downloadDocuments(app: FirebaseApp, target: FilterQuery): Promise<unknown[]> {
  const constraints = target.filters.map(({ field, operator, value }) => where(field, operator, value));
  const liteQuery = query(collection(getFirestore(app), target.collection), ...constraints);
  return withTimeout(() => fetchCompleteResult(liteQuery), DOWNLOAD_TIMEOUT_MS);
}
