import { noop } from 'es-toolkit/function/noop';

import type { Billing } from '../dependencies';

/** The `Billing` of a build that has no store connection. docs/release.md says how to connect one. */
export const unavailableBilling: Billing = {
  getOffers: async () => [],
  purchase: async () => ({ status: 'unavailable' }),
  restore: async () => ({ status: 'unavailable' }),
  onEntitlementChange: () => noop,
};
