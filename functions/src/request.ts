import { cloneDeepWith } from 'es-toolkit/object/cloneDeepWith';
import { type CallableRequest, type FunctionsErrorCode, HttpsError } from 'firebase-functions/https';
import type { z } from 'zod';

import type { RefusalReason } from '../../src/domain/refusal';

/** A callable's request before validation. */
export type IncomingRequest = CallableRequest<unknown>;

const ERROR_CODES: Partial<Record<RefusalReason, FunctionsErrorCode>> = {
  invalidRequest: 'invalid-argument',
  rateLimited: 'resource-exhausted',
  tooManyAttempts: 'resource-exhausted',
  notMember: 'permission-denied',
  notOwner: 'permission-denied',
  mailNotSent: 'unavailable',
};

/** Returns the error that refuses a whole request. The phone acts on `reason`; `message` is for developers. */
export function createRefusal(reason: RefusalReason, message: string): HttpsError {
  return new HttpsError(ERROR_CODES[reason] ?? 'failed-precondition', message, { reason });
}

/** Returns the caller's user id. The error has no `reason`, because a phone must retry after refreshing its token. */
export function authenticateRequest(request: IncomingRequest): string {
  if (!request.auth) throw new HttpsError('unauthenticated', 'The request must have a valid ID token');
  return request.auth.uid;
}

/** Firestore rejects an unpaired surrogate, as in text that was cut inside an emoji. UTF-8 encoding makes it U+FFFD. */
function replaceUnpairedSurrogates(data: unknown): unknown {
  return cloneDeepWith(data, (value) => (typeof value === 'string' ? Buffer.from(value).toString() : undefined));
}

export function validateRequest<Data>(schema: z.ZodType<Data>, request: IncomingRequest): Data {
  const { data, error } = schema.safeParse(replaceUnpairedSurrogates(request.data));
  if (!error) return data;
  const [issue] = error.issues;
  throw createRefusal('invalidRequest', `${['data', ...(issue?.path ?? [])].join('.')}: ${issue?.message}`);
}
