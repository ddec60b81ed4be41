import { Mutex } from 'async-mutex';

import type { SilentPush } from '../../domain/api';
import { getDoseAddress } from '../../domain/doses/doseEntry';
import { createFailureAlert } from '../../domain/reminders/alerts';
import { addDosePush } from '../../domain/reminders/silencing';
import type { AppState, NotificationPermission } from '../appState';
import type { Unsubscribe } from '../dependencies';
import { isFulfilled } from '../promises';
import { createDeviceRegistrar } from './deviceRegistration';
import type { NotificationResponse, Reminders } from './ports';
import { createReconciler } from './reconciler';
import { getActionChangeId, storeAction } from './reminderActions';
import { createSessionLoader, type ReminderClient } from './reminderState';
import { reportFailure } from './reportFailure';

/** Keeps the reconciler off the frame of the tap, and merges a burst of changes into one run. */
const RECONCILE_DELAY_MS = 150;
/** Within the 30 s that iOS grants a push. */
const SYNC_TIMEOUT_MS = 10_000;
export const TEST_REMINDER_DELAY_SECONDS = 5;

/** True for a live log or undo from the server, which must silence at once. A tap or a load of history can wait. */
function hasReceivedDoseEntries(state: AppState, previousState: AppState): boolean {
  return (
    state.data?.doseEntriesByDate !== previousState.data?.doseEntriesByDate &&
    state.pendingChanges.length === 0 &&
    state.isHistoryComplete &&
    state.loadedMonths.length === previousState.loadedMonths.length
  );
}

export function createReminders(client: ReminderClient): Reminders {
  const { dependencies, store } = client;
  const { notifications, push, lifecycle, network, clock, createId } = dependencies;
  const loadSession = createSessionLoader(client);
  const reconciler = createReconciler(client, loadSession);
  const registrar = createDeviceRegistrar(client);
  /** Separate from the reconciler's, so that an action is stored without waiting for the OS. */
  const actionMutex = new Mutex();
  let subscriptions: Unsubscribe[] = [];
  let reconcileTimer: ReturnType<typeof setTimeout> | undefined;

  async function updatePermission(request: Promise<NotificationPermission>): Promise<NotificationPermission> {
    await request
      .then((notificationPermission) => store.setState({ notificationPermission }))
      .catch(reportFailure('reading the permission'));
    await reconciler.run(true);
    return store.getState().notificationPermission;
  }

  async function reconcile(): Promise<void> {
    await updatePermission(notifications.getPermission());
  }

  function handleStateChange(state: AppState, previousState: AppState): void {
    registrar.update();
    if (!reconciler.isOutdated()) return;
    // Android pauses timers in the background.
    if (!lifecycle.isForeground() || hasReceivedDoseEntries(state, previousState)) {
      void reconciler.run(false);
      return;
    }
    reconcileTimer ??= setTimeout(() => {
      reconcileTimer = undefined;
      void reconciler.run(false);
    }, RECONCILE_DELAY_MS);
  }

  function handleForeground(): void {
    client.refreshEnvironment();
    registrar.retry();
    void reconcile();
  }

  /** The time zone can change while the app is in the background. */
  async function loadState(): Promise<AppState> {
    await client.start();
    client.refreshEnvironment();
    return store.getState();
  }

  /** Silences first, because the network may be slow or absent. */
  async function refresh(): Promise<void> {
    await loadState();
    await reconcile();
    await client.synchronize(SYNC_TIMEOUT_MS);
    await reconciler.run(false);
  }

  async function storeResponse(response: NotificationResponse): Promise<void> {
    const { dose } = response.request;
    if (!dose) return;
    const { user } = await loadState();
    const isCurrentHousehold = user?.householdId === dose.householdId;

    if (response.action === 'open') {
      if (isCurrentHousehold) store.setState({ requestedDose: getDoseAddress(dose.slot) });
      return;
    }
    if (!user || !isCurrentHousehold) throw new Error(`household ${dose.householdId} is not loaded on this phone`);
    await storeAction(client, await loadSession(user), dose.slot, response);
  }

  /** The reminder stays on screen and its follow-up stays pending. */
  async function postFailure(response: NotificationResponse): Promise<void> {
    // A reconcile after a sign-out dismisses everything, so it must precede the alert.
    await reconcile();
    await notifications
      .schedule({ ...createFailureAlert(getActionChangeId(response), response.request), requestId: createId() })
      .catch(reportFailure('posting a failure alert'));
  }

  async function handleResponse(response: NotificationResponse): Promise<void> {
    try {
      await actionMutex.runExclusive(() => storeResponse(response));
    } catch (error) {
      reportFailure(`storing action ${response.action}`)(error);
      return postFailure(response);
    }
    if (response.action === 'open') return;
    // Android leaves a notification on screen after an action.
    await notifications.dismiss(response.request.id).catch(reportFailure('dismissing a reminder'));
    await refresh();
  }

  async function handlePush(message: SilentPush): Promise<void> {
    const { user } = await loadState();
    if (user?.householdId !== message.householdId) return;
    if (message.kind === 'dose') {
      await loadSession(user)
        .then((session) =>
          session.update((state) => ({ ...state, pushes: addDosePush(state.pushes, message, clock.getNowMs()) })),
        )
        .catch(reportFailure('storing a push'));
    }
    // In the foreground, the live listener delivers the documents.
    await (lifecycle.isForeground() ? reconciler.run(true) : refresh());
  }

  function start(): void {
    if (subscriptions.length > 0) return;
    subscriptions = [
      notifications.onResponse(handleResponse),
      push.onSilent(handlePush),
      store.subscribe(handleStateChange),
      lifecycle.onForeground(handleForeground),
      network.onChange((isConnected) => isConnected && registrar.retry()),
    ];
    registrar.update();
    void reconcile();
  }

  function stop(): void {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    subscriptions = [];
    clearTimeout(reconcileTimer);
    reconcileTimer = undefined;
  }

  function sendTestReminder(): Promise<boolean> {
    return isFulfilled(
      notifications.schedule({
        id: 'test',
        requestId: createId(),
        kind: 'test',
        title: 'Test reminder',
        body: 'Reminders work on this phone. The buttons on this one log nothing.',
        fireAtMs: clock.getNowMs() + TEST_REMINDER_DELAY_SECONDS * 1000,
        dose: null,
      }),
    );
  }

  return {
    start,
    stop,
    reconcile,
    refresh,
    handleResponse,
    handlePush,
    sendTestReminder,
    requestPermission: () => updatePermission(notifications.requestPermission()),
  };
}
