import { type ChangesResponse, REQUEST_SCHEMAS } from '../../../src/domain/api';
import { processChanges } from '../changes/processChanges';
import type { PushSender } from '../dependencies';
import { authenticateRequest, type IncomingRequest, validateRequest } from '../request';

export async function applyChanges(request: IncomingRequest, pushSender: PushSender): Promise<ChangesResponse> {
  const userId = authenticateRequest(request);
  const { householdId, changes } = validateRequest(REQUEST_SCHEMAS.applyChanges, request);
  return processChanges({ householdId, userId, changes }, pushSender);
}
