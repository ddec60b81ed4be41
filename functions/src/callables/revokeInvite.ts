import { type DocumentsResponse, REQUEST_SCHEMAS } from '../../../src/domain/api';
import { isLive } from '../../../src/domain/fields';
import { readDocument } from '../database/collections';
import { runTransaction } from '../database/transactions';
import { lockHouseholdAsOwner } from '../households/lockHousehold';
import { authenticateRequest, createRefusal, type IncomingRequest, validateRequest } from '../request';

export async function revokeInvite(request: IncomingRequest): Promise<DocumentsResponse> {
  const userId = authenticateRequest(request);
  const { householdId, code } = validateRequest(REQUEST_SCHEMAS.revokeInvite, request);

  return runTransaction(async (transaction) => {
    const household = await lockHouseholdAsOwner(transaction, householdId, userId);
    const invite = await readDocument(transaction, 'invites', code);
    if (invite?.householdId !== householdId) {
      throw createRefusal('inviteUnknown', `code is not an invite of household ${householdId}`);
    }
    if (!isLive(invite)) return { documents: { invites: [invite] } };
    if (invite.usedBy !== null) throw createRefusal('inviteUsed', 'code is already used');
    return { documents: household.writeDocuments({ invites: [{ ...invite, deletedAt: Date.now() }] }) };
  });
}
