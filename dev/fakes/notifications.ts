import { createStore, type StoreApi } from 'zustand/vanilla';

import type { NotificationPermission } from '../../src/data/appState';
import type { Clock, KeyValueStorage, Unsubscribe } from '../../src/data/dependencies';
import type { NotificationCenter, NotificationRequest, NotificationResponse } from '../../src/data/reminders/ports';

const IOS_PENDING_LIMIT = 64;
const STORAGE_KEY = 'dev/notifications';

export interface DeliveredNotification extends NotificationRequest {
  deliveredAtMs: number;
}

export interface FakeNotificationState {
  permission: NotificationPermission;
  /** The answer to the next system prompt. */
  promptAnswer: 'granted' | 'denied';
  /** In firing order. */
  pending: NotificationRequest[];
  delivered: DeliveredNotification[];
  /** The last response that arrived while the app was not running. */
  heldResponse: NotificationResponse | null;
}

export interface FakeNotificationCenter extends NotificationCenter {
  store: StoreApi<FakeNotificationState>;
  /** Delivers the notifications that are due by the clock, then returns the state. */
  getState(): Promise<FakeNotificationState>;
  setPermission(permission: NotificationPermission): Promise<void>;
  setPromptAnswer(answer: FakeNotificationState['promptAnswer']): Promise<void>;
  /** Taps a button or the body of the delivered notification `id`, and resolves once the app has handled it. */
  performAction(id: string, action: NotificationResponse['action']): Promise<NotificationResponse>;
  /** Taps as if the app were not running: the next subscriber receives the response as a replay. */
  performActionWhileClosed(id: string, action: NotificationResponse['action']): Promise<NotificationResponse>;
}

interface FakeNotificationOptions {
  clock: Clock & { onChange?(listener: () => void): Unsubscribe };
  /** Keeps the state across a reload, as the OS does across a restart of the app. */
  storage?: KeyValueStorage;
  /** The permission of a new installation. */
  permission?: NotificationPermission;
  pendingLimit?: number;
}

function omitId<Item extends { id: string }>(items: Item[], id: string): Item[] {
  return items.filter((item) => item.id !== id);
}

/** Behaves as iOS does, except that exceeding `pendingLimit` rejects instead of dropping a notification silently. */
export function createFakeNotificationCenter(options: FakeNotificationOptions): FakeNotificationCenter {
  const { clock, storage, permission = 'granted', pendingLimit = IOS_PENDING_LIMIT } = options;
  const store = createStore<FakeNotificationState>(() => ({
    permission,
    promptAnswer: 'granted',
    pending: [],
    delivered: [],
    heldResponse: null,
  }));
  const listeners = new Set<(response: NotificationResponse) => Promise<void>>();
  const restored = storage?.getItem(STORAGE_KEY).then((json) => json && store.setState(JSON.parse(json)));

  function deliverDueNotifications(): void {
    const state = store.getState();
    const nowMs = clock.getNowMs();
    const due = state.pending.filter(({ fireAtMs }) => (fireAtMs ?? nowMs) <= nowMs);
    if (due.length === 0) return;
    const presented = state.permission === 'granted' ? due : [];
    store.setState({
      pending: state.pending.filter((request) => !due.includes(request)),
      delivered: [
        ...state.delivered.filter(({ id }) => !presented.some((request) => request.id === id)),
        ...presented.map((request) => ({ ...request, deliveredAtMs: request.fireAtMs ?? nowMs })),
      ],
    });
  }

  let queuedWrite: Promise<void> | null = null;
  /** Updates of one tick share one write. */
  function saveState(): Promise<void> {
    queuedWrite ??= Promise.resolve().then(() => {
      queuedWrite = null;
      return storage?.setItem(STORAGE_KEY, JSON.stringify(store.getState()));
    });
    return queuedWrite;
  }

  async function getState(): Promise<FakeNotificationState> {
    await restored;
    deliverDueNotifications();
    return store.getState();
  }

  async function updateState(
    getPatch: (state: FakeNotificationState) => Partial<FakeNotificationState>,
  ): Promise<void> {
    await getState();
    store.setState(getPatch);
    deliverDueNotifications();
    await saveState();
  }

  async function createResponse(id: string, action: NotificationResponse['action']): Promise<NotificationResponse> {
    const notification = (await getState()).delivered.find((candidate) => candidate.id === id);
    if (!notification) throw new Error(`notification ${id} is not delivered`);
    const { deliveredAtMs, ...request } = notification;
    await updateState(({ delivered }) => ({ delivered: omitId(delivered, id) }));
    return { request, action, deliveredAtMs, isReplayed: false };
  }

  async function replayHeldResponse(listener: (response: NotificationResponse) => Promise<void>): Promise<void> {
    const { heldResponse } = await getState();
    if (!heldResponse) return;
    await listener(heldResponse);
    await updateState(() => ({ heldResponse: null }));
  }

  clock.onChange?.(() => void getState());

  return {
    pendingLimit,
    store,
    getState,
    getPermission: async () => (await getState()).permission,
    async requestPermission() {
      await updateState((state) => (state.permission === 'undetermined' ? { permission: state.promptAnswer } : {}));
      return store.getState().permission;
    },
    setPermission: (newPermission) => updateState(() => ({ permission: newPermission })),
    setPromptAnswer: (promptAnswer) => updateState(() => ({ promptAnswer })),
    schedule: (request) =>
      updateState((state) => {
        const pending = [...omitId(state.pending, request.id), request];
        if (pending.filter(({ fireAtMs }) => fireAtMs !== null).length > pendingLimit) {
          throw new Error(`notification ${request.id} exceeds pendingLimit ${pendingLimit}`);
        }
        return { pending: pending.sort((first, second) => (first.fireAtMs ?? 0) - (second.fireAtMs ?? 0)) };
      }),
    cancel: (id) => updateState(({ pending }) => ({ pending: omitId(pending, id) })),
    dismiss: (id) => updateState(({ delivered }) => ({ delivered: omitId(delivered, id) })),
    listPending: async () => (await getState()).pending,
    listDeliveredIds: async () => (await getState()).delivered.map(({ id }) => id),
    onResponse(listener) {
      listeners.add(listener);
      void replayHeldResponse(listener);
      return () => void listeners.delete(listener);
    },
    async performAction(id, action) {
      const response = await createResponse(id, action);
      await Promise.all([...listeners].map((listener) => listener(response)));
      return response;
    },
    async performActionWhileClosed(id, action) {
      const heldResponse = { ...(await createResponse(id, action)), isReplayed: true };
      await updateState(() => ({ heldResponse }));
      return heldResponse;
    },
  };
}
