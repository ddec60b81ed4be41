import { withTimeout } from 'es-toolkit/promise/withTimeout';

import { createAccountActions } from './actions/accountActions';
import type { ActionContext } from './actions/actionContext';
import { createChangeActions } from './actions/changeActions';
import { createLocalActions } from './actions/localActions';
import type { AppClient } from './appClient';
import type { AppDependencies, Unsubscribe } from './dependencies';
import { isFulfilled } from './promises';
import { createReminders } from './reminders/createReminders';
import { SessionManager } from './session/sessionManager';
import { subscribeToSystemEvents } from './session/systemEvents';
import { DEVICE_KEY } from './storage/keys';
import { DEFAULT_PREFERENCES, type DeviceRecord, deviceRecordSchema } from './storage/preferences';
import { StoredRecord } from './storage/records';
import { createAppStore, readEnvironment, updateState } from './store';

export function createAppClient(dependencies: AppDependencies): AppClient {
  const store = createAppStore(dependencies);
  const device = new StoredRecord<DeviceRecord>(dependencies.storage, DEVICE_KEY, {
    deviceId: dependencies.createId(),
    preferences: DEFAULT_PREFERENCES,
  });
  const getDeviceId = (): string => device.value.deviceId;
  const sessions = new SessionManager({ dependencies, store, getDeviceId });
  let activeStart: Promise<void> | null = null;
  let hasStarted = false;
  let unsubscribeFromSystem: Unsubscribe | null = null;

  function refreshEnvironment(): void {
    updateState(store, readEnvironment(dependencies, store.getState()));
    sessions.session?.refresh();
  }

  async function loadStoredState(): Promise<void> {
    refreshEnvironment();
    if ((await device.load(deviceRecordSchema)) !== 'found') await device.update((record) => ({ ...record }));
    updateState(store, { preferences: device.value.preferences });
    await sessions.restore();
  }

  async function runStart(): Promise<void> {
    hasStarted = await isFulfilled(loadStoredState());
    if (!hasStarted) updateState(store, { status: 'storageError' });
    if (unsubscribeFromSystem) return;
    unsubscribeFromSystem = subscribeToSystemEvents(client, sessions);
    reminders.start();
  }

  async function start(): Promise<void> {
    const isRunning = hasStarted && store.getState().status !== 'storageError';
    if (!isRunning) activeStart ??= runStart().finally(() => (activeStart = null));
    await activeStart;
  }

  async function stop(): Promise<void> {
    await activeStart;
    unsubscribeFromSystem?.();
    unsubscribeFromSystem = null;
    reminders.stop();
    await sessions.close();
  }

  async function synchronize(timeoutMs: number): Promise<void> {
    await start();
    refreshEnvironment();
    await isFulfilled(withTimeout(() => sessions.synchronize(), timeoutMs));
  }

  const context: ActionContext = { dependencies, store, sessions, getDeviceId, start };
  const client: Omit<AppClient, 'reminders'> = {
    dependencies,
    store,
    start,
    stop,
    getDeviceId,
    synchronize,
    refreshEnvironment,
    ...createChangeActions(context),
    ...createAccountActions(context),
    ...createLocalActions(context, device),
  };
  const reminders = createReminders(client);
  return { ...client, reminders };
}
