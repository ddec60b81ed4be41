import { randomInt, timingSafeEqual } from 'node:crypto';

import { type DocumentReference, Timestamp, type Transaction } from 'firebase-admin/firestore';

import { SIGN_IN_CODE_LENGTH } from '../../../src/domain/household';
import type { RefusalReason } from '../../../src/domain/refusal';
import { MINUTE_MS } from '../../../src/domain/time';
import { getReference, type StoredDocuments } from '../database/collections';
import { runTransaction } from '../database/transactions';
import { computeDigest } from '../digest';
import { createRefusal } from '../request';

export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPT_COUNT = 5;

function getCodeReference(email: string): DocumentReference<StoredDocuments['signInCodes']> {
  return getReference('signInCodes', computeDigest('email', email));
}

/** Returns a new code for `email`, which replaces any earlier one. Neither value is stored, only their digests. */
export async function issueSignInCode(email: string): Promise<string> {
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const expiresAt = Date.now() + SIGN_IN_CODE_LIFETIME_MINUTES * MINUTE_MS;
  const signInCode = {
    codeDigest: computeDigest('code', email, code),
    expiresAt,
    attemptCount: 0,
    purgeAt: Timestamp.fromMillis(expiresAt),
  };
  await runTransaction(async (transaction) => void transaction.set(getCodeReference(email), signInCode));
  return code;
}

/** Returns why `code` is not accepted, or null. A wrong code uses one attempt. */
async function checkCode(transaction: Transaction, email: string, code: string): Promise<RefusalReason | null> {
  const reference = getCodeReference(email);
  const stored = (await transaction.get(reference)).data();
  if (!stored || stored.expiresAt <= Date.now()) return 'codeExpired';
  if (stored.attemptCount >= MAX_ATTEMPT_COUNT) return 'tooManyAttempts';
  if (timingSafeEqual(Buffer.from(stored.codeDigest), Buffer.from(computeDigest('code', email, code)))) return null;
  transaction.update(reference, { attemptCount: stored.attemptCount + 1 });
  return 'codeWrong';
}

/**
 * Runs `signIn` if `code` is valid for `email`, and deletes the code in the same transaction. If `signIn` throws, as
 * for a bad invite, the code stays valid.
 */
export async function consumeSignInCode<Result>(
  email: string,
  code: string,
  signIn: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  // The refusal is thrown after the commit, so that the attempt is recorded.
  const outcome = await runTransaction<{ reason: RefusalReason } | { result: Result }>(async (transaction) => {
    const reason = await checkCode(transaction, email, code);
    if (reason) return { reason };
    const result = await signIn(transaction);
    transaction.delete(getCodeReference(email));
    return { result };
  });
  if ('reason' in outcome) throw createRefusal(outcome.reason, `code was refused: ${outcome.reason}`);
  return outcome.result;
}
