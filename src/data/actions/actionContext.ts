import type { StoreApi } from 'zustand/vanilla';

import type { ActionResult, FailureReason } from '../appClient';
import type { AppState } from '../appState';
import type { AppDependencies } from '../dependencies';
import { isFulfilled } from '../promises';
import type { HouseholdSession } from '../session/householdSession';
import type { SessionManager } from '../session/sessionManager';

export interface ActionContext {
  dependencies: AppDependencies;
  store: StoreApi<AppState>;
  sessions: SessionManager;
  getDeviceId(): string;
  /** A background task can call an action before the stored data is loaded. */
  start(): Promise<void>;
}

export function createFailure(reason: FailureReason): { isSuccess: false; reason: FailureReason } {
  return { isSuccess: false, reason };
}

export async function getStorageResult(operation: Promise<unknown>): Promise<ActionResult> {
  return (await isFulfilled(operation)) ? { isSuccess: true } : createFailure('storageFailed');
}

/** Runs `action` synchronously when a session is open, so a tap changes the view before the call returns. */
export async function withSession<Value>(
  { sessions, store, start }: ActionContext,
  action: (session: HouseholdSession) => Promise<ActionResult<Value>>,
): Promise<ActionResult<Value>> {
  if (!sessions.session) await start();
  if (sessions.session) return action(sessions.session);
  return createFailure(store.getState().status === 'signedOut' ? 'sessionExpired' : 'storageFailed');
}
