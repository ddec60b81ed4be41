import { getApps, initializeApp } from 'firebase-admin/app';
import { type CallableFunction, type CallableOptions, onCall } from 'firebase-functions/https';

import type { CallableName, CallableResponses } from '../../src/domain/api';
import { applyChanges } from './callables/applyChanges';
import { createInvite } from './callables/createInvite';
import { deleteAccount } from './callables/deleteAccount';
import { getAccountStatus } from './callables/getAccountStatus';
import { joinHousehold } from './callables/joinHousehold';
import { leaveHousehold } from './callables/leaveHousehold';
import { logDose } from './callables/logDose';
import { redeemPurchase } from './callables/redeemPurchase';
import { removeMember } from './callables/removeMember';
import { requestCode } from './callables/requestCode';
import { revokeInvite } from './callables/revokeInvite';
import { setMemberCanEdit } from './callables/setMemberCanEdit';
import { updateProfile } from './callables/updateProfile';
import { verifyCode } from './callables/verifyCode';
import type { ServerDependencies } from './dependencies';
import { LOG_DOSE_MIN_INSTANCES, SIGN_IN_CODE_SECRET, SMTP_URL } from './parameters';

export type Functions = { [Name in CallableName]: CallableFunction<unknown, Promise<CallableResponses[Name]>> };

/** For a callable that computes digests, as rate limits do. */
const DIGEST_OPTIONS: CallableOptions = { secrets: [SIGN_IN_CODE_SECRET] };
/** For a callable that can delete years of history. */
const CASCADE_OPTIONS: CallableOptions = { timeoutSeconds: 540 };

/** Returns the callables that an entry point exports. */
export function createFunctions({ mailer, pushSender, purchaseVerifier }: ServerDependencies): Functions {
  if (getApps().length === 0) initializeApp();
  return {
    requestCode: onCall({ secrets: [SIGN_IN_CODE_SECRET, SMTP_URL] }, (request) => requestCode(request, mailer)),
    verifyCode: onCall(DIGEST_OPTIONS, verifyCode),
    logDose: onCall({ minInstances: LOG_DOSE_MIN_INSTANCES }, (request) => logDose(request, pushSender)),
    applyChanges: onCall(CASCADE_OPTIONS, (request) => applyChanges(request, pushSender)),
    updateProfile: onCall(updateProfile),
    createInvite: onCall(DIGEST_OPTIONS, createInvite),
    revokeInvite: onCall(revokeInvite),
    joinHousehold: onCall(DIGEST_OPTIONS, joinHousehold),
    leaveHousehold: onCall(CASCADE_OPTIONS, leaveHousehold),
    removeMember: onCall(removeMember),
    setMemberCanEdit: onCall(setMemberCanEdit),
    redeemPurchase: onCall((request) => redeemPurchase(request, purchaseVerifier)),
    deleteAccount: onCall(CASCADE_OPTIONS, deleteAccount),
    getAccountStatus: onCall(getAccountStatus),
  };
}
