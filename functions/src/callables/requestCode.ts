import { error as logError } from 'firebase-functions/logger';

import { type CallableResponses, REQUEST_SCHEMAS } from '../../../src/domain/api';
import { getCallerAddress } from '../callerAddress';
import type { Mailer } from '../dependencies';
import { consumeRateLimits } from '../rateLimits';
import { createRefusal, type IncomingRequest, validateRequest } from '../request';
import { issueSignInCode } from '../signIn/signInCodes';
import { createSignInMail } from '../signIn/signInMail';

/** It never reads `users`, so neither its answer nor its duration reveals whether an account exists. */
export async function requestCode(request: IncomingRequest, mailer: Mailer): Promise<CallableResponses['requestCode']> {
  const { email } = validateRequest(REQUEST_SCHEMAS.requestCode, request);
  await consumeRateLimits(
    { codesPerCaller: getCallerAddress(request), codesPerEmail: email, dailyCodesPerEmail: email },
    Date.now(),
  );

  const code = await issueSignInCode(email);
  try {
    await mailer.sendMail(createSignInMail(email, code));
  } catch (error) {
    logError('The sign-in e-mail was not sent', String(error).replaceAll(email, '<recipient>'));
    throw createRefusal('mailNotSent', 'The mail server did not accept the sign-in e-mail');
  }
  return {};
}
