import { createFunctions } from './createFunctions';
import type { PurchaseVerifier, PushSender } from './dependencies';
import { smtpMailer } from './signIn/smtpMailer';

/** Has no transport: phones catch up through their listeners, on foreground and in the background refresh. */
const pushSender: PushSender = { sendSilent: () => Promise.resolve() };

/** No store is connected, so no receipt is valid. An operator sets a tier with `npm run grant-tier`. */
const purchaseVerifier: PurchaseVerifier = { verifyReceipt: () => Promise.resolve(null) };

export const {
  requestCode,
  verifyCode,
  logDose,
  applyChanges,
  updateProfile,
  createInvite,
  revokeInvite,
  joinHousehold,
  leaveHousehold,
  removeMember,
  setMemberCanEdit,
  redeemPurchase,
  deleteAccount,
  getAccountStatus,
} = createFunctions({ mailer: smtpMailer, pushSender, purchaseVerifier });
