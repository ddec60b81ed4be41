import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Receipt from 'lucide-react-native/icons/receipt';
import Store from 'lucide-react-native/icons/store';

import type { BannerProps } from '../../primitives';
import { getFailureMessage } from '../../text';
import type { Offers } from './useOffers';
import type { Purchase, PurchaseOutcome } from './usePurchase';

const UNAVAILABLE_BANNER: BannerProps = {
  tone: 'neutral',
  icon: Store,
  title: 'Purchases are unavailable',
  message: "Plans can't be bought in the app right now. Your current plan keeps working.",
};

function getOutcomeBanner(outcome: PurchaseOutcome): BannerProps | null {
  switch (outcome.status) {
    case 'cancelled':
      return { tone: 'neutral', title: 'Purchase cancelled', message: "You weren't charged." };
    case 'failed':
      return {
        tone: 'danger',
        icon: CircleAlert,
        title: "That didn't go through",
        message: "The store reported a problem, so your plan hasn't changed. Try again.",
      };
    case 'unavailable':
      return UNAVAILABLE_BANNER;
    case 'activated':
      return null;
    case 'nothingToRestore':
      return {
        tone: 'neutral',
        title: 'Nothing to restore',
        message: 'The store account on this phone has no active Dosetail subscription.',
      };
    case 'deferred':
    case 'refused':
      return { tone: 'danger', icon: CircleAlert, title: getFailureMessage(outcome.reason) };
  }
}

/** Returns the one message about the store that the owner needs now, if any. */
export function getStoreBanner(offers: Offers, purchase: Purchase): BannerProps | null {
  if (purchase.isSlow) {
    return {
      tone: 'warning',
      icon: Hourglass,
      title: 'This is taking longer than usual',
      message: "There's no need to buy again. You can leave this screen, and your plan updates when it's done.",
    };
  }
  if (purchase.pendingOperation) return null;
  if (purchase.unredeemedReceipt) {
    const cause = purchase.outcome?.status === 'deferred' ? `${getFailureMessage(purchase.outcome.reason)} ` : '';
    return {
      tone: 'warning',
      icon: Receipt,
      title: "You've paid, but your plan isn't active yet",
      message: `${cause}Your purchase is saved on this phone, and you won't be charged again.`,
    };
  }
  if (purchase.outcome) return getOutcomeBanner(purchase.outcome);
  if (offers.status === 'unavailable') return UNAVAILABLE_BANNER;
  if (offers.status === 'slow' || offers.status === 'failed') {
    return {
      tone: 'warning',
      icon: offers.status === 'slow' ? Hourglass : CircleAlert,
      title: offers.status === 'slow' ? 'The store is slow to answer' : "Can't reach the store",
      message: 'Check your connection and try again.',
      actions: [{ label: 'Try again', onPress: offers.reload }],
    };
  }
  return null;
}
