import type { SilentPush } from '../../src/domain/api';
import type { Entitlement } from '../../src/domain/household';

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  /** Rejects when the mail server does not accept `mail`. */
  sendMail(mail: Mail): Promise<void>;
}

export interface PushSender {
  /** Sends `push` to every device in `users/{userId}/devices` of each user. */
  sendSilent(userIds: string[], push: SilentPush): Promise<void>;
}

export interface Purchase extends Omit<Entitlement, 'householdId'> {
  /** The store's id of the subscription. It is the same in every receipt and renewal of that subscription. */
  purchaseId: string;
}

export interface PurchaseVerifier {
  /** Returns null when the store does not vouch for `receipt`, and rejects when the store is unreachable. */
  verifyReceipt(receipt: string): Promise<Purchase | null>;
}

/** What an entry point passes to `createFunctions`. */
export interface ServerDependencies {
  mailer: Mailer;
  pushSender: PushSender;
  purchaseVerifier: PurchaseVerifier;
}
