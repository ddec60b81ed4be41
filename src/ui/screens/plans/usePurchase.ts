import { useRef, useState } from 'react';

import type { FailureReason } from '../../../data/appClient';
import type { PurchaseResult, RestoreResult } from '../../../data/dependencies';
import type { Tier } from '../../../domain/household';
import { useAppState, useClient, useHouseholdSelector } from '../../hooks';
import { useIsSlow } from '../../hooks/useIsSlow';

type Operation = 'purchase' | 'restore' | 'activate';

export type PurchaseOutcome =
  | { status: 'activated' | 'cancelled' | 'failed' | 'unavailable' | 'nothingToRestore' }
  | { status: 'refused'; reason: FailureReason }
  /** The client kept the receipt, and retries it when the network returns. */
  | { status: 'deferred'; reason: FailureReason; previousExpiresAt: number | null };

export interface Purchase {
  pendingOperation: Operation | null;
  isSlow: boolean;
  /** The result of the last operation. */
  outcome: PurchaseOutcome | null;
  /** A receipt that the store issued and the server has not answered yet. The client keeps it across restarts. */
  unredeemedReceipt: string | null;
  purchaseTier: (tier: Tier) => void;
  restorePurchase: () => void;
  activateReceipt: (receipt: string) => void;
}

/** Gets a receipt from the store and has the server redeem it. An operation finishes even if the screen closes. */
export function usePurchase(): Purchase {
  const client = useClient();
  const { billing } = client.dependencies;
  const unredeemedReceipt = useAppState((state) => state.householdPreferences.unredeemedReceipt);
  const tierExpiresAt = useHouseholdSelector(({ household }) => household.tierExpiresAt);
  const [pendingRequest, setPendingRequest] = useState<{ operation: Operation } | null>(null);
  const [outcome, setOutcome] = useState<PurchaseOutcome | null>(null);
  const isRunningRef = useRef(false);
  const isSlow = useIsSlow(pendingRequest);
  if (outcome?.status === 'deferred' && unredeemedReceipt === null) {
    setOutcome(tierExpiresAt === outcome.previousExpiresAt ? null : { status: 'activated' });
  }

  const redeemReceipt = async (receipt: string): Promise<PurchaseOutcome> => {
    const result = await client.redeemPurchase(receipt);
    if (result.isSuccess) return { status: 'activated' };
    const { reason } = result;
    const isReceiptKept = client.store.getState().householdPreferences.unredeemedReceipt !== null;
    return isReceiptKept
      ? { status: 'deferred', reason, previousExpiresAt: tierExpiresAt }
      : { status: 'refused', reason };
  };

  const redeemStoreResult = async (storeRequest: Promise<PurchaseResult | RestoreResult>): Promise<PurchaseOutcome> => {
    const result = await storeRequest.catch(() => ({ status: 'failed' as const }));
    return 'receipt' in result ? redeemReceipt(result.receipt) : result;
  };

  const runOperation = async (operation: Operation, getOutcome: () => Promise<PurchaseOutcome>): Promise<void> => {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setOutcome(null);
    setPendingRequest({ operation });
    setOutcome(await getOutcome());
    setPendingRequest(null);
    isRunningRef.current = false;
  };

  return {
    pendingOperation: pendingRequest?.operation ?? null,
    isSlow,
    outcome,
    unredeemedReceipt,
    purchaseTier: (tier) => void runOperation('purchase', () => redeemStoreResult(billing.purchase(tier))),
    restorePurchase: () => void runOperation('restore', () => redeemStoreResult(billing.restore())),
    activateReceipt: (receipt) => void runOperation('activate', () => redeemReceipt(receipt)),
  };
}
