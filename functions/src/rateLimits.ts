import { FieldValue, getFirestore, Timestamp } from 'firebase-admin/firestore';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/domain/time';
import { getReference } from './database/collections';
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

/**
 * Counts one request against each named limit for its key, in fixed windows, or refuses with `rateLimited`.
 * The increments follow no transactional read, so a flood waits for no lock, and a refusal costs no write.
 */
export async function consumeRateLimits(keys: Partial<Record<RateLimitName, string>>, nowMs: number): Promise<void> {
  const counters = (Object.entries(keys) as [RateLimitName, string][]).map(([name, key]) => {
    const { maxCount, windowMs } = RATE_LIMITS[name];
    const windowEndMs = (Math.floor(nowMs / windowMs) + 1) * windowMs;
    const reference = getReference('rateLimits', computeDigest(name, key, String(windowEndMs)));
    return { name, maxCount, windowEndMs, reference };
  });

  async function assertCapacity(addedCount: number): Promise<void> {
    const snapshots = await getFirestore().getAll(...counters.map(({ reference }) => reference));
    const exceeded = counters.find(
      ({ maxCount }, index) => Number(snapshots[index]?.get('count') ?? 0) + addedCount > maxCount,
    );
    if (exceeded) throw createRefusal('rateLimited', `${exceeded.name} allows ${exceeded.maxCount} requests a window`);
  }

  await assertCapacity(1);
  await runTransaction(async (transaction) => {
    for (const { reference, windowEndMs } of counters) {
      const counter = { count: FieldValue.increment(1), purgeAt: Timestamp.fromMillis(windowEndMs) };
      transaction.set(reference, counter, { merge: true });
    }
  });
  // Concurrent requests all pass the first check.
  await assertCapacity(0);
}
