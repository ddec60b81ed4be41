import { createHash } from 'node:crypto';

import { type DocumentsResponse, REQUEST_SCHEMAS } from '../../../src/domain/api';
import { getPlan } from '../../../src/domain/plans';
import { getReference } from '../database/collections';
import { runTransaction } from '../database/transactions';
import type { PurchaseVerifier } from '../dependencies';
import { writeEntitlement } from '../households/entitlements';
import { lockHouseholdAsOwner } from '../households/lockHousehold';
import { authenticateRequest, createRefusal, type IncomingRequest, validateRequest } from '../request';

export async function redeemPurchase(
  request: IncomingRequest,
  purchaseVerifier: PurchaseVerifier,
): Promise<DocumentsResponse> {
  const userId = authenticateRequest(request);
  const { householdId, receipt } = validateRequest(REQUEST_SCHEMAS.redeemPurchase, request);
  // The store is called before the transaction, so that its latency does not lock the household.
  const purchase = await purchaseVerifier.verifyReceipt(receipt);

  return runTransaction(async (transaction) => {
    const household = await lockHouseholdAsOwner(transaction, householdId, userId);
    const nowMs = Date.now();
    if (!purchase || purchase.validUntil <= nowMs) {
      throw createRefusal('receiptInvalid', 'receipt is unverified or expired');
    }

    const { purchaseId, source, tier, validUntil } = purchase;
    const reference = getReference('receipts', createHash('sha256').update(`${source}:${purchaseId}`).digest('hex'));
    const binding = (await transaction.get(reference)).data();
    if (binding && binding.householdId !== householdId) {
      throw createRefusal('receiptInUse', 'receipt is bound to another household');
    }

    // Restoring a receipt that was redeemed before must not replace a plan that was bought since.
    const isRedeemed = binding?.tier === tier && binding.validUntil >= validUntil;
    if (isRedeemed && getPlan(household.data.household, nowMs).tier !== 'free') {
      return { documents: { households: [household.data.household] } };
    }
    transaction.set(reference, { householdId, tier, validUntil });
    return { documents: writeEntitlement(transaction, household, purchase) };
  });
}
