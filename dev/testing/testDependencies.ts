import type { Backend } from '../../src/data/backend/backend';
import type { AppDependencies, AppLifecycle, Clock, NetworkMonitor } from '../../src/data/dependencies';
import type { LocaleSettings } from '../../src/domain/format';
import { createFakeBilling, type FakeBilling } from '../fakes/billing';
import { createMemoryStorage, type MemoryStorage } from '../fakes/memoryStorage';
import { createFakeNotificationCenter, type FakeNotificationCenter } from '../fakes/notifications';
import { createFakePush, type FakePush } from '../fakes/push';
import { LOCALE, TIME_ZONE } from './fixtures';

export interface TestClock extends Clock {
  setNowMs(nowMs: number): void;
}

export interface TestNetwork extends NetworkMonitor {
  setConnected(isConnected: boolean): void;
}

export interface TestLifecycle extends AppLifecycle {
  enterForeground(): void;
}

export interface TestDependencies extends AppDependencies {
  backend: Backend & { dispose?(): Promise<void> };
  clock: TestClock;
  storage: MemoryStorage;
  network: TestNetwork;
  lifecycle: TestLifecycle;
  notifications: FakeNotificationCenter;
  push: FakePush;
  billing: FakeBilling;
}

export interface TestDependencyOptions {
  /** The clock stands still at this instant. Without it, the clock follows `Date.now()`. */
  nowMs?: number;
  timeZone?: string;
  locale?: LocaleSettings;
}

function createTestClock(initialNowMs: number | undefined): TestClock {
  let fixedNowMs = initialNowMs;
  return { getNowMs: () => fixedNowMs ?? Date.now(), setNowMs: (nowMs) => void (fixedNowMs = nowMs) };
}

function createTestNetwork(): TestNetwork {
  const listeners = new Set<(isConnected: boolean) => void>();
  let isConnected = true;
  return {
    isConnected: async () => isConnected,
    onChange(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    setConnected(value) {
      isConnected = value;
      listeners.forEach((listener) => listener(value));
    },
  };
}

function createTestLifecycle(): TestLifecycle {
  const listeners = new Set<() => void>();
  return {
    isForeground: () => true,
    onForeground(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    enterForeground: () => listeners.forEach((listener) => listener()),
  };
}

/** The pickers are dismissed and the system actions do nothing; a test replaces one with `jest.spyOn`. */
export function createTestDependencies(backend: Backend, options: TestDependencyOptions = {}): TestDependencies {
  const { nowMs, timeZone = TIME_ZONE, locale = LOCALE } = options;
  const clock = createTestClock(nowMs);
  return {
    backend,
    clock,
    createId: () => crypto.randomUUID(),
    deviceSettings: { getTimeZone: () => timeZone, getLocale: () => locale },
    storage: createMemoryStorage(),
    network: createTestNetwork(),
    lifecycle: createTestLifecycle(),
    notifications: createFakeNotificationCenter({ clock }),
    push: createFakePush(),
    billing: createFakeBilling(),
    photoPicker: {
      pickPhoto: async () => ({ status: 'cancelled' }),
      getPendingPhoto: async () => ({ status: 'cancelled' }),
    },
    dateTimePicker: { pickDate: async () => null, pickTime: async () => null },
    pdfExporter: { sharePdf: async () => undefined },
    system: {
      shareText: async () => undefined,
      openSettings: async () => undefined,
      playSuccessHaptic: () => undefined,
    },
  };
}
