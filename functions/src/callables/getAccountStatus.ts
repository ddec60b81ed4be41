import { type CallableResponses, REQUEST_SCHEMAS } from '../../../src/domain/api';
import { getReference } from '../database/collections';
import { type IncomingRequest, validateRequest } from '../request';

/**
 * Needs no ID token, because its caller has lost its sign-in. `userId` is a random UUID that only the user and their
 * households have seen, so the answer reveals nothing about an e-mail address.
 */
export async function getAccountStatus(request: IncomingRequest): Promise<CallableResponses['getAccountStatus']> {
  const { userId } = validateRequest(REQUEST_SCHEMAS.getAccountStatus, request);
  return { isAccountDeleted: !(await getReference('users', userId).get()).exists };
}
