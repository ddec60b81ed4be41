import type { Tier } from '../../src/domain/household';

/** Returns a receipt that only the dev functions accept: `fake:{tier}:{validUntilMs}:{purchaseId}`. */
export function createFakeReceipt(tier: Tier, validUntilMs: number): string {
  const purchaseId = Math.random().toString(36).slice(2);
  return `fake:${tier}:${validUntilMs}:${purchaseId}`;
}
