import { createHmac } from 'node:crypto';

import { getRequiredValue, SIGN_IN_CODE_SECRET } from './parameters';

/** Returns the hexadecimal HMAC-SHA-256 of `parts`. Without the server secret, it identifies no address or code. */
export function computeDigest(...parts: string[]): string {
  return createHmac('sha256', getRequiredValue(SIGN_IN_CODE_SECRET)).update(JSON.stringify(parts)).digest('hex');
}
