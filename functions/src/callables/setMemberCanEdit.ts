import { type DocumentsResponse, REQUEST_SCHEMAS } from '../../../src/domain/api';
import { runTransaction } from '../database/transactions';
import { lockHouseholdAsOwner } from '../households/lockHousehold';
import { getManagedMember } from '../households/memberships';
import { authenticateRequest, type IncomingRequest, validateRequest } from '../request';

export async function setMemberCanEdit(request: IncomingRequest): Promise<DocumentsResponse> {
  const ownerId = authenticateRequest(request);
  const { householdId, userId, canEdit } = validateRequest(REQUEST_SCHEMAS.setMemberCanEdit, request);

  return runTransaction(async (transaction) => {
    const household = await lockHouseholdAsOwner(transaction, householdId, ownerId);
    const membership = getManagedMember(household, userId);
    return { documents: household.writeDocuments({ memberships: [{ ...membership, canEdit }] }) };
  });
}
