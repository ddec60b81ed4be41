import type { StoreApi } from 'zustand/vanilla';

import type { CallableResponses } from '../domain/api';
import type { ChangeDraft, LogAnswer } from '../domain/changes/change';
import type { DoseAction, DoseEntry, DoseReport, DoseSlot } from '../domain/doses/doseEntry';
import type { RefusalReason } from '../domain/refusal';
import type { DateRange } from '../domain/time';
import type { AppState, HouseholdPreferences, Preferences } from './appState';
import type { AppDependencies } from './dependencies';
import type { Reminders } from './reminders/ports';

export type FailureReason = RefusalReason | 'unreachable' | 'storageFailed' | 'changesWaiting' | 'sessionExpired';

/** An expected failure is a result. These methods do not reject. */
export type ActionResult<Value = object> = ({ isSuccess: true } & Value) | { isSuccess: false; reason: FailureReason };

/** For a new dose entry, `changeId` is its `logId`. */
export type SubmitResult = ActionResult<{ changeId: string }>;

/** The defaults are the current time, the planned amount and no note. */
export interface LogDoseOptions extends Partial<Omit<DoseReport, 'action'>> {
  answer?: LogAnswer;
  /** Makes the call idempotent, for a notification action that the OS can deliver more than once. */
  changeId?: string;
}

/** Edits that work offline. Each updates `data` before it returns, and resolves once the change is stored. */
export interface ChangeActions {
  /** Validates the change and checks it with `applyChange`, so a plan limit is refused at once. */
  submitChange(draft: ChangeDraft): Promise<SubmitResult>;
  /** The one path for every dose log. Repeating the user's own action on a dose, as a double tap does, adds nothing. */
  logDose(slot: DoseSlot, action: DoseAction, options?: LogDoseOptions): Promise<SubmitResult>;
  correctDose(entry: DoseEntry, report: DoseReport): Promise<SubmitResult>;
}

/** Requests that need the server. Each stores the returned documents before it resolves. */
export interface AccountActions {
  requestCode(email: string): Promise<ActionResult>;
  /** Also renews an expired sign-in, keeping the queue when the user is the same. */
  verifyCode(email: string, code: string, inviteCode: string | null): Promise<ActionResult>;
  /** The second half of `verifyCode`: signs in with its response. */
  startSession(response: CallableResponses['verifyCode']): Promise<ActionResult>;
  updateProfile(displayName: string): Promise<ActionResult>;
  createInvite(): Promise<ActionResult>;
  revokeInvite(code: string): Promise<ActionResult>;
  /** Fails with `changesWaiting` until the queue is empty. */
  joinHousehold(inviteCode: string): Promise<ActionResult>;
  leaveHousehold(): Promise<ActionResult>;
  removeMember(userId: string): Promise<ActionResult>;
  setMemberCanEdit(userId: string, canEdit: boolean): Promise<ActionResult>;
  redeemPurchase(receipt: string): Promise<ActionResult>;
  deleteAccount(): Promise<ActionResult>;
  /** Works offline. Removes the household's data, queue and reminders from the phone. */
  signOut(): Promise<ActionResult>;
}

/** The data layer as screens and background tasks use it. It needs no mounted component. */
export interface AppClient extends ChangeActions, AccountActions {
  dependencies: AppDependencies;
  store: StoreApi<AppState>;
  reminders: Reminders;
  /** Loads the stored data and starts syncing, without waiting for auth or the network. Repeats only after a failure. */
  start(): Promise<void>;
  /** Final: a stopped client does not start again. */
  stop(): Promise<void>;
  /** Identifies this installation. It is valid once `start` has resolved. */
  getDeviceId(): string;
  /** Sends the queue and fetches changes now. Resolves when both are done, or after `timeoutMs`. */
  synchronize(timeoutMs: number): Promise<void>;
  /** Reads the clock, time zone and locale into the store. */
  refreshEnvironment(): void;
  /** Loads the stored dose entries and metrics of `range` into `data`. */
  loadHistory(range: DateRange): Promise<ActionResult>;
  dismissNotice(noticeId: string): Promise<ActionResult>;
  updatePreferences(patch: Partial<Preferences>): Promise<ActionResult>;
  updateHouseholdPreferences(patch: Partial<HouseholdPreferences>): Promise<ActionResult>;
}
