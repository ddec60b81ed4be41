import { isEqual } from 'es-toolkit/predicate/isEqual';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppState } from './appState';
import type { AppDependencies } from './dependencies';
import { DEFAULT_HOUSEHOLD_PREFERENCES, DEFAULT_PREFERENCES } from './storage/preferences';

/** The part of the state that leaves with the household. */
export const SIGNED_OUT_STATE = {
  status: 'signedOut',
  user: null,
  isSessionExpired: false,
  data: null,
  isFirstSyncComplete: false,
  isHistoryComplete: false,
  loadedMonths: [],
  pendingChanges: [],
  notices: [],
  householdPreferences: DEFAULT_HOUSEHOLD_PREFERENCES,
  requestedDose: null,
} satisfies Partial<AppState>;

export function createAppStore({ clock, deviceSettings }: AppDependencies): StoreApi<AppState> {
  return createStore<AppState>(() => ({
    ...SIGNED_OUT_STATE,
    status: 'loading',
    isOffline: false,
    preferences: DEFAULT_PREFERENCES,
    nowMs: clock.getNowMs(),
    deviceTimeZone: deviceSettings.getTimeZone(),
    locale: deviceSettings.getLocale(),
    notificationPermission: 'undetermined',
  }));
}

/** Notifies the subscribers only when a field of `patch` differs. */
export function updateState(store: StoreApi<AppState>, patch: Partial<AppState>): void {
  const state = store.getState();
  if (Object.entries(patch).some(([field, value]) => state[field as keyof AppState] !== value)) store.setState(patch);
}

/** Keeps the identity of an unchanged `locale`. */
export function readEnvironment(
  { clock, deviceSettings }: AppDependencies,
  state: AppState,
): Pick<AppState, 'nowMs' | 'deviceTimeZone' | 'locale'> {
  const locale = deviceSettings.getLocale();
  return {
    nowMs: clock.getNowMs(),
    deviceTimeZone: deviceSettings.getTimeZone(),
    locale: isEqual(locale, state.locale) ? state.locale : locale,
  };
}
