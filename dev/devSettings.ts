import { createStore } from 'zustand/vanilla';
import { MINUTE_MS } from '../src/domain/time';
import type { NotificationPermission } from '../src/data/appState';
import type { Clock, Unsubscribe } from '../src/data/dependencies';

export interface DevSettings {
  clockOffsetMs: number;
  /** Stops the clock at this instant. */
  fixedNowMs: number | null;
  /** Overrides the system's zone. */
  timeZone: string | null;
  isOffline: boolean;
  isMenuHidden: boolean;
  /** The remaining settings apply only in the browser preview. */
  initialNotificationPermission: NotificationPermission;
  isCameraDenied: boolean;
  hasSafeAreaInsets: boolean;
  fontScale: number;
}

/** The simulated conditions of this phone. */
export const devSettings = createStore<DevSettings>(() => ({
  clockOffsetMs: 0,
  fixedNowMs: null,
  timeZone: null,
  isOffline: false,
  isMenuHidden: false,
  initialNotificationPermission: 'undetermined',
  isCameraDenied: false,
  hasSafeAreaInsets: false,
  fontScale: 1,
}));

export function onSettingChange(keys: (keyof DevSettings)[], listener: (settings: DevSettings) => void): Unsubscribe {
  return devSettings.subscribe((settings, previousSettings) => {
    if (keys.some((key) => settings[key] !== previousSettings[key])) listener(settings);
  });
}

export interface DevClock extends Clock {
  /** Moves the clock. A running clock keeps running, and a fixed one stays fixed. */
  setNowMs(nowMs: number): void;
  advanceMinutes(minuteCount: number): void;
  onChange(listener: () => void): Unsubscribe;
}

export const devClock: DevClock = {
  getNowMs() {
    const { fixedNowMs, clockOffsetMs } = devSettings.getState();
    return fixedNowMs ?? Date.now() + clockOffsetMs;
  },
  setNowMs(nowMs) {
    const isFixed = devSettings.getState().fixedNowMs !== null;
    devSettings.setState(isFixed ? { fixedNowMs: nowMs } : { clockOffsetMs: nowMs - Date.now() });
  },
  advanceMinutes: (minuteCount) => devClock.setNowMs(devClock.getNowMs() + minuteCount * MINUTE_MS),
  onChange: (listener) => onSettingChange(['clockOffsetMs', 'fixedNowMs'], listener),
};
