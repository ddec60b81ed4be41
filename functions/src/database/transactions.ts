import { getFirestore, type Query, type Transaction } from 'firebase-admin/firestore';

/** The number of documents of one collection that a step of a cascade changes. */
export const CHUNK_SIZE = 200;

export function runTransaction<Result>(update: (transaction: Transaction) => Promise<Result>): Promise<Result> {
  return getFirestore().runTransaction(update);
}

/** Runs `step` in one transaction after another until it returns a result. An interrupted run can be started again. */
export async function repeatTransaction<Result>(
  step: (transaction: Transaction) => Promise<Result | 'incomplete'>,
): Promise<Result> {
  for (;;) {
    const result = await runTransaction(step);
    if (result !== 'incomplete') return result;
  }
}

/** Deletes up to `CHUNK_SIZE` results of each query, and returns the number of deleted documents. */
export async function deleteChunk(transaction: Transaction, queries: Query[]): Promise<number> {
  const snapshots = await Promise.all(queries.map((query) => query.select().limit(CHUNK_SIZE).get()));
  const references = snapshots.flatMap(({ docs }) => docs.map(({ ref }) => ref));
  for (const reference of references) transaction.delete(reference);
  return references.length;
}
