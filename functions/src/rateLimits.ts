import { sumBy } from 'es-toolkit/math/sumBy';
import { type DocumentReference, FieldValue, getFirestore, Timestamp } from 'firebase-admin/firestore';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/domain/time';
import { getReference, selectDocuments, type StoredDocuments } from './database/collections';
import { runTransaction } from './database/transactions';
import { computeDigest } from './digest';
import { createRefusal } from './request';

/** A caller is a network address, which many phones of one carrier can share. */
export const RATE_LIMITS = {
  codesPerEmail: { maxCount: 5, windowMs: 15 * MINUTE_MS },
  dailyCodesPerEmail: { maxCount: 20, windowMs: DAY_MS },
  codesPerCaller: { maxCount: 60, windowMs: HOUR_MS },
  verificationsPerCaller: { maxCount: 200, windowMs: HOUR_MS },
  inviteGuessesPerEmail: { maxCount: 10, windowMs: HOUR_MS },
  inviteGuessesPerCaller: { maxCount: 60, windowMs: HOUR_MS },
  invitesPerHousehold: { maxCount: 30, windowMs: HOUR_MS },
};
type RateLimitName = keyof typeof RATE_LIMITS;
type Counter = StoredDocuments['rateLimits'];

/** The next window's counter exists when a concurrent request has crossed the boundary. */
const COUNTED_WINDOW_OFFSETS = [-1, 0, 1];

function getCounterReference(name: RateLimitName, key: string, instantMs: number): DocumentReference<Counter> {
  const { windowMs } = RATE_LIMITS[name];
  const windowEndMs = (Math.floor(instantMs / windowMs) + 1) * windowMs;
  return getReference('rateLimits', computeDigest(name, key, String(windowEndMs)));
}

/** Returns at least the number of requests in the last `windowMs`: a counter counts in full until its `purgeAt`. */
async function fetchRequestCount(name: RateLimitName, key: string, nowMs: number): Promise<number> {
  const references = COUNTED_WINDOW_OFFSETS.map((offset) =>
    getCounterReference(name, key, nowMs + offset * RATE_LIMITS[name].windowMs),
  );
  const counters = selectDocuments(await getFirestore().getAll(...references), 'rateLimits');
  return sumBy(counters, ({ count, purgeAt }) => (purgeAt.toMillis() > nowMs ? count : 0));
}

/**
 * Counts one request against each named limit for its key, or refuses with `rateLimited`. No period of `windowMs` admits
 * more than `maxCount`. The increments follow no transactional read, so a flood waits for no lock, and a refusal costs
 * no write.
 */
export async function consumeRateLimits(keys: Partial<Record<RateLimitName, string>>, nowMs: number): Promise<void> {
  const limits = Object.entries(keys) as [RateLimitName, string][];

  async function assertCapacity(addedCount: number): Promise<void> {
    await Promise.all(
      limits.map(async ([name, key]) => {
        const { maxCount, windowMs } = RATE_LIMITS[name];
        if ((await fetchRequestCount(name, key, nowMs)) + addedCount > maxCount) {
          throw createRefusal('rateLimited', `${name} allows ${maxCount} requests in ${windowMs} ms`);
        }
      }),
    );
  }

  await assertCapacity(1);
  await runTransaction(async (transaction) => {
    for (const [name, key] of limits) {
      const purgeAt = Timestamp.fromMillis(nowMs + RATE_LIMITS[name].windowMs);
      const reference = getCounterReference(name, key, nowMs);
      transaction.set(reference, { count: FieldValue.increment(1), purgeAt }, { merge: true });
    }
  });
  // Concurrent requests all pass the first check.
  await assertCapacity(0);
}
