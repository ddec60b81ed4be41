import { expect } from '@playwright/test';
import { fetchLastMail } from '../../dev/relay/relayClient';
import { getStackAddresses } from '../../dev/stack/stackAddresses';

/** Waits for an e-mail to `address`, and returns the sign-in code of the last one. */
export async function readSignInCode(address: string): Promise<string> {
  const fetchCode = async (): Promise<string> =>
    (await fetchLastMail(getStackAddresses().relayUrl, address))?.code ?? '';
  await expect.poll(fetchCode, { message: `a sign-in code for ${address}` }).not.toBe('');
  return fetchCode();
}
