import { createFunctions } from '../../functions/src/createFunctions';
import type { PurchaseVerifier, PushSender } from '../../functions/src/dependencies';
import { smtpMailer } from '../../functions/src/signIn/smtpMailer';
import { sendPush } from '../relay/relayClient';
import { parseFakeReceipt } from './fakeReceipt';

export { writeBaseline } from './writeBaseline';

const pushSender: PushSender = {
  async sendSilent(userIds, push) {
    const relayUrl = process.env.DEV_RELAY_URL;
    if (!relayUrl) throw new Error('DEV_RELAY_URL must be set');
    await sendPush(relayUrl, userIds, push);
  },
};

const purchaseVerifier: PurchaseVerifier = {
  async verifyReceipt(receipt) {
    const purchase = parseFakeReceipt(receipt);
    return purchase && { ...purchase, source: 'fakeStore' };
  },
};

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
