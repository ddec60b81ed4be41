const RECEIPT_PATTERN = /^dev-receipt:(pro|care):(\d{1,15}):(.+)$/;

interface FakePurchase {
  purchaseId: string;
  tier: 'pro' | 'care';
  validUntil: number;
}

/** Returns a receipt that only the development functions accept. */
export function formatFakeReceipt({ purchaseId, tier, validUntil }: FakePurchase): string {
  return `dev-receipt:${tier}:${validUntil}:${purchaseId}`;
}

export function parseFakeReceipt(receipt: string): FakePurchase | null {
  const [, tier, validUntil, purchaseId] = RECEIPT_PATTERN.exec(receipt) ?? [];
  if (!purchaseId) return null;
  return { purchaseId, tier: tier === 'pro' ? 'pro' : 'care', validUntil: Number(validUntil) };
}
