import type { Change } from '../domain/changes/change';
import type { DoseAddress, DoseEntry } from '../domain/doses/doseEntry';
import type { LocaleSettings } from '../domain/format';
import type { User } from '../domain/household';
import type { HouseholdData } from '../domain/householdData';
import type { RefusalReason } from '../domain/refusal';
import type { Month } from '../domain/time';

export interface PendingChange {
  /** The position in the order of submission. */
  id: number;
  /** The collection that the change edits. */
  entity: string;
  payload: Change;
  createdAt: number;
  attempts: number;
}

/** A message that is stored until the user dismisses it. */
export type Notice = { id: string; createdAt: number } & (
  | { kind: 'conflict'; storedLog: DoseEntry; change: Change }
  /** `subjectName` is the pet or medication that the change named, which may no longer exist. */
  | { kind: 'refused'; change: Change; reason: RefusalReason; subjectName: string | null }
  /** `leftHousehold` is stored only when leaving discarded unsent changes. */
  | { kind: 'removedFromHousehold' | 'leftHousehold'; unsentChangeCount: number }
);

/** Settings of this phone. They stay after sign-out. */
export interface Preferences {
  appearance: 'system' | 'light' | 'dark';
  leadTimeMinutes: number;
  snoozeMinutes: number;
  isFollowUpEnabled: boolean;
}

/** State of this phone that belongs to the current household and leaves with it. */
export interface HouseholdPreferences {
  /** Keys of banners that are derived from the data and have been dismissed, such as a "Logged twice" notice. */
  dismissedBannerKeys: string[];
  seizureTimerStartByPetId: Record<string, number>;
  /** The stop times of the timers that are stopped, and not yet saved or discarded. */
  seizureTimerStopByPetId: Record<string, number>;
  /** A paid receipt that the server has not answered yet. It is sent again on foreground and network return. */
  unredeemedReceipt: string | null;
}

export type NotificationPermission = 'undetermined' | 'granted' | 'denied';

export interface AppState {
  status: 'loading' | 'storageError' | 'signedOut' | 'signedIn';
  /** Read from storage, so it is set at launch with no network. */
  user: User | null;
  /** The user must sign in again before anything syncs. The data and the queue are kept. */
  isSessionExpired: boolean;
  /** The pending changes applied over the server copy. Not null while `status` is `signedIn`. */
  data: HouseholdData | null;
  /** False until this phone has the household's pets, medications and the logs that Today needs. */
  isFirstSyncComplete: boolean;
  /** False while older history is still downloading after the first sync. */
  isHistoryComplete: boolean;
  /** The months that `data` holds in full. It also holds each active medication's last Given. */
  loadedMonths: Month[];
  pendingChanges: PendingChange[];
  isOffline: boolean;
  notices: Notice[];
  preferences: Preferences;
  householdPreferences: HouseholdPreferences;
  /** Updated each minute, on foreground and on each submitted change. */
  nowMs: number;
  deviceTimeZone: string;
  locale: LocaleSettings;
  notificationPermission: NotificationPermission;
  /** The dose of a notification that the user tapped. The navigator opens it and clears this field. */
  requestedDose: DoseAddress | null;
}
