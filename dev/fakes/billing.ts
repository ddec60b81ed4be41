import { delay } from 'es-toolkit/promise';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Billing, Offer } from '../../src/data/dependencies';
import type { Tier } from '../../src/domain/household';
import { DAY_MS } from '../../src/domain/time';
import { formatFakeReceipt } from '../functions/fakeReceipt';

type PaidTier = Exclude<Tier, 'free'>;

const SUBSCRIPTION_PERIOD_MS = 30 * DAY_MS;

const OFFERS: Offer[] = [
  { tier: 'free', priceText: null, period: null },
  { tier: 'pro', priceText: '$3.99', period: 'month' },
  { tier: 'care', priceText: '$7.99', period: 'month' },
];

export type BillingOutcome = 'success' | 'failure' | 'cancelled' | 'nothingToRestore' | 'unavailable';

export interface FakeBillingState {
  /** Read when a call's delay ends. `cancelled` affects only `purchase`, and `nothingToRestore` only `restore`. */
  outcome: BillingOutcome;
  delayMs: number;
  /** The latest purchase, which `restore` returns. */
  subscription: { tier: PaidTier; receipt: string } | null;
}

export interface FakeBilling extends Billing {
  store: StoreApi<FakeBillingState>;
  configure(settings: Partial<Pick<FakeBillingState, 'outcome' | 'delayMs'>>): void;
  /** Issues a receipt outside `purchase`, as a store does on renewal, and passes it to the listeners. */
  emitEntitlement(tier: PaidTier): void;
}

/** An in-memory store. Only the dev functions accept its receipts. */
export function createFakeBilling(): FakeBilling {
  const store = createStore<FakeBillingState>(() => ({ outcome: 'success', delayMs: 0, subscription: null }));
  const listeners = new Set<(receipt: string) => void>();

  const waitForOutcome = async (): Promise<BillingOutcome> => {
    const { delayMs } = store.getState();
    if (delayMs > 0) await delay(delayMs);
    return store.getState().outcome;
  };

  const issueReceipt = (tier: PaidTier): string => {
    const purchaseId = Math.random().toString(36).slice(2);
    const receipt = formatFakeReceipt({ purchaseId, tier, validUntil: Date.now() + SUBSCRIPTION_PERIOD_MS });
    store.setState({ subscription: { tier, receipt } });
    return receipt;
  };

  return {
    store,
    configure: (settings) => store.setState(settings),
    getOffers: async () => ((await waitForOutcome()) === 'unavailable' ? [] : OFFERS),
    purchase: async (tier) => {
      const outcome = await waitForOutcome();
      if (outcome === 'failure' || tier === 'free') return { status: 'failed' };
      if (outcome === 'cancelled' || outcome === 'unavailable') return { status: outcome };
      return { status: 'purchased', receipt: issueReceipt(tier) };
    },
    restore: async () => {
      const outcome = await waitForOutcome();
      const { subscription } = store.getState();
      if (outcome === 'failure') return { status: 'failed' };
      if (outcome === 'unavailable') return { status: outcome };
      if (outcome === 'nothingToRestore' || !subscription) return { status: 'nothingToRestore' };
      return { status: 'restored', receipt: subscription.receipt };
    },
    onEntitlementChange: (listener) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emitEntitlement: (tier) => {
      const receipt = issueReceipt(tier);
      listeners.forEach((listener) => listener(receipt));
    },
  };
}
