import { withTimeout } from 'es-toolkit/promise/withTimeout';
import { z } from 'zod';

import { type CallableName, type CallableRequest, refusalDetailsSchema } from '../../domain/api';
import { doseEntrySchema } from '../../domain/doses/doseEntry';
import { userSchema } from '../../domain/household';
import { type RefusalReason, refusalReasonSchema } from '../../domain/refusal';
import type { Backend } from './backend';
import { parseDocuments } from './documentSchemas';

export const REQUEST_TIMEOUT_MS = 20_000;
/** Deleting an account erases or anonymizes its whole history before it answers. */
const DELETE_ACCOUNT_TIMEOUT_MS = 70_000;

const changeResultSchema = z.discriminatedUnion('status', [
  z.object({ changeId: z.string(), status: z.literal('applied') }),
  z.object({ changeId: z.string(), status: z.literal('conflict'), storedLog: doseEntrySchema }),
  z.object({ changeId: z.string(), status: z.literal('refused'), reason: refusalReasonSchema }),
]);

/** The union of the fields in `CallableResponses`. */
const responseSchema = z.object({
  documents: z.record(z.string(), z.array(z.unknown())).transform(parseDocuments).prefault({}),
  results: z.array(changeResultSchema).default([]),
  user: userSchema.optional(),
  customToken: z.string().optional(),
  isAccountDeleted: z.boolean().optional(),
});
export type CallResponse = z.infer<typeof responseSchema>;

const refusalErrorSchema = z.object({ details: refusalDetailsSchema });

export type CallResult =
  { isSuccess: true; response: CallResponse } | { isSuccess: false; reason: RefusalReason | 'unreachable' };

/**
 * Only a typed reason in `error.details` is a refusal: an error code can come from a proxy or an expired token. The
 * timeout is here because the SDK's own starts only after it has fetched a token.
 */
export async function callBackend<Name extends CallableName>(
  backend: Backend,
  name: Name,
  request: CallableRequest<Name>,
): Promise<CallResult> {
  const timeoutMs = name === 'deleteAccount' ? DELETE_ACCOUNT_TIMEOUT_MS : REQUEST_TIMEOUT_MS;
  try {
    const rawResponse = await withTimeout(() => backend.call(name, request), timeoutMs);
    return { isSuccess: true, response: responseSchema.parse(rawResponse) };
  } catch (error) {
    return { isSuccess: false, reason: refusalErrorSchema.safeParse(error).data?.details.reason ?? 'unreachable' };
  }
}
