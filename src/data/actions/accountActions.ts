import { withTimeout } from 'es-toolkit/promise/withTimeout';

import type { CallableName, CallableRequest, CallableResponses } from '../../domain/api';
import type { AccountActions, ActionResult } from '../appClient';
import { callBackend, REQUEST_TIMEOUT_MS } from '../backend/callBackend';
import { isFulfilled } from '../promises';
import { updateState } from '../store';
import { type ActionContext, createFailure, getStorageResult, withSession } from './actionContext';

type SignInResponse = CallableResponses['verifyCode'];

export function createAccountActions(context: ActionContext): AccountActions {
  const { dependencies, store, sessions, start } = context;
  const { backend } = dependencies;
  /** A code is single-use, so its response is kept for a retry when the sign-in that follows fails. */
  let verifiedCode: { requestKey: string; response: SignInResponse } | null = null;

  function callAsUser<Name extends CallableName>(
    name: Name,
    createRequest: (householdId: string) => CallableRequest<Name>,
  ): Promise<ActionResult> {
    return withSession(context, async (session) => {
      if (store.getState().isSessionExpired) return createFailure('sessionExpired');
      const result = await callBackend(backend, name, createRequest(session.user.householdId));
      if (!result.isSuccess) return store.getState().isSessionExpired ? createFailure('sessionExpired') : result;

      updateState(store, { isOffline: false });
      const { user, documents } = result.response;
      // The server has committed, and the listeners deliver these documents again after a storage error.
      await isFulfilled(user ? sessions.receiveUser(user, documents) : session.serverCopy.receive(documents));
      return { isSuccess: true };
    });
  }

  async function startSession({ customToken, user, documents }: SignInResponse): Promise<ActionResult> {
    await start();
    // A sign-out that is still finishing would end this sign-in.
    await sessions.waitUntilIdle();
    const isSignedIn = await isFulfilled(withTimeout(() => backend.signIn(customToken), REQUEST_TIMEOUT_MS));
    return isSignedIn ? getStorageResult(sessions.signIn(user, documents)) : createFailure('unreachable');
  }

  async function verifyCode(email: string, code: string, inviteCode: string | null): Promise<ActionResult> {
    const requestKey = JSON.stringify([email, code, inviteCode]);
    if (verifiedCode?.requestKey !== requestKey) {
      const timeZone = dependencies.deviceSettings.getTimeZone();
      const result = await callBackend(backend, 'verifyCode', { email, code, inviteCode, timeZone });
      if (!result.isSuccess) return result;
      const { customToken, user, documents } = result.response;
      if (!customToken || !user) return createFailure('unreachable');
      verifiedCode = { requestKey, response: { customToken, user, documents } };
    }
    const result = await startSession(verifiedCode.response);
    if (result.isSuccess) verifiedCode = null;
    return result;
  }

  function redeemPurchase(receipt: string): Promise<ActionResult> {
    return withSession(context, async (session) => {
      // A paid receipt is sent even when it cannot be stored for a retry.
      await isFulfilled(session.updatePreferences({ unredeemedReceipt: receipt }));
      const result = await callAsUser('redeemPurchase', (householdId) => ({ householdId, receipt }));
      const isFinal = result.isSuccess || !['unreachable', 'sessionExpired', 'rateLimited'].includes(result.reason);
      if (isFinal && store.getState().householdPreferences.unredeemedReceipt === receipt) {
        await isFulfilled(session.updatePreferences({ unredeemedReceipt: null }));
      }
      return result;
    });
  }

  function deleteAccount(): Promise<ActionResult> {
    return withSession(context, async ({ user }) => {
      const result = await callAsUser('deleteAccount', () => ({}));
      // The listener signs out when the user document is gone, even if the response is lost.
      const isDeleted = result.isSuccess || store.getState().status === 'signedOut';
      return isDeleted ? getStorageResult(sessions.signOut(user.id)) : result;
    });
  }

  return {
    async requestCode(email) {
      const result = await callBackend(backend, 'requestCode', { email });
      return result.isSuccess ? { isSuccess: true } : result;
    },
    verifyCode,
    startSession,
    updateProfile: (displayName) => callAsUser('updateProfile', () => ({ displayName })),
    createInvite: () => callAsUser('createInvite', (householdId) => ({ householdId })),
    revokeInvite: (code) => callAsUser('revokeInvite', (householdId) => ({ householdId, code })),
    joinHousehold: (inviteCode) =>
      withSession(context, async ({ queue }) =>
        queue.changes.length > 0
          ? createFailure('changesWaiting')
          : callAsUser('joinHousehold', () => ({ inviteCode })),
      ),
    leaveHousehold: () => callAsUser('leaveHousehold', (householdId) => ({ householdId })),
    removeMember: (userId) => callAsUser('removeMember', (householdId) => ({ householdId, userId })),
    setMemberCanEdit: (userId, canEdit) =>
      callAsUser('setMemberCanEdit', (householdId) => ({ householdId, userId, canEdit })),
    redeemPurchase,
    deleteAccount,
    signOut: () => getStorageResult(sessions.signOut()),
  };
}
