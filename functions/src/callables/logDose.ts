import { type ChangesResponse, REQUEST_SCHEMAS } from '../../../src/domain/api';
import { processChanges } from '../changes/processChanges';
import type { PushSender } from '../dependencies';
import { authenticateRequest, type IncomingRequest, validateRequest } from '../request';

/** Only the envelope is validated here, so that an invalid log gets the same answer as in `applyChanges`. */
const envelopeSchema = REQUEST_SCHEMAS.logDose.pick({ householdId: true, changeId: true, type: true }).loose();

export async function logDose(request: IncomingRequest, pushSender: PushSender): Promise<ChangesResponse> {
  const userId = authenticateRequest(request);
  const { householdId, ...change } = validateRequest(envelopeSchema, request);
  return processChanges({ householdId, userId, changes: [change] }, pushSender);
}
