import type { ActionResult } from '../src/data/appClient';
import type { DevPhone } from './devPhone';
import { fetchLastMail, fetchSession } from './relay/relayClient';
import { DEV_HOUSEHOLD_ID, getSeedEmail, getSeedUserId } from './seed/accounts';

function assertSuccess(actionName: string, result: ActionResult): void {
  if (!result.isSuccess) throw new Error(`${actionName} failed with reason ${result.reason}`);
}

/** Uses a custom token from the relay, so it does not count against the sign-in rate limits. */
export async function signInAsSampleMember({ client, relayUrl }: DevPhone, memberIndex: number): Promise<void> {
  const session = await fetchSession(relayUrl, getSeedEmail(getSeedUserId(DEV_HOUSEHOLD_ID, memberIndex)));
  assertSuccess('signOut', await client.signOut());
  assertSuccess('startSession', await client.startSession(session));
}

/** Runs the real e-mail sign-in for an address that has no account. */
export async function signInAsNewUser({ client, relayUrl }: DevPhone): Promise<void> {
  const email = getSeedEmail(`new-${Date.now()}`);
  assertSuccess('requestCode', await client.requestCode(email));
  const mail = await fetchLastMail(relayUrl, email);
  if (!mail?.code) throw new Error(`No sign-in code was e-mailed to ${email}`);
  assertSuccess('signOut', await client.signOut());
  assertSuccess('verifyCode', await client.verifyCode(email, mail.code, null));
}
