import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Unsubscribe } from '../../src/data/dependencies';
import type { Push } from '../../src/data/reminders/ports';
import { type SilentPush, silentPushSchema } from '../../src/domain/api';
import { subscribeToPush } from '../relay/relayClient';

/** `delay` holds each message until `releaseDelayed`. */
export type PushMode = 'deliver' | 'drop' | 'delay';

export interface FakePushState {
  mode: PushMode;
  delayedMessages: SilentPush[];
  receivedCount: number;
}

export interface FakePush extends Push {
  store: StoreApi<FakePushState>;
  setMode(mode: PushMode): void;
  /** Receives `message` as from the server, and resolves once the app has handled it. */
  receive(message: SilentPush): Promise<void>;
  releaseDelayed(): Promise<void>;
}

/** Receives the server's pushes through the dev relay. Without `relayUrl`, only `receive` delivers a message. */
export function createFakePush(relayUrl?: string): FakePush {
  const store = createStore<FakePushState>(() => ({ mode: 'deliver', delayedMessages: [], receivedCount: 0 }));
  const listeners = new Set<(message: SilentPush) => Promise<void>>();
  let unsubscribeFromRelay: Unsubscribe | null = null;

  async function deliver(message: SilentPush): Promise<void> {
    await Promise.all([...listeners].map((listener) => listener(message)));
  }

  async function receive(message: SilentPush): Promise<void> {
    const { mode, delayedMessages, receivedCount } = store.getState();
    store.setState({
      receivedCount: receivedCount + 1,
      delayedMessages: mode === 'delay' ? [...delayedMessages, message] : delayedMessages,
    });
    if (mode === 'deliver') await deliver(message);
  }

  function disconnect(): void {
    unsubscribeFromRelay?.();
    unsubscribeFromRelay = null;
  }

  return {
    store,
    receive,
    setMode: (mode) => store.setState({ mode }),
    async releaseDelayed() {
      const { delayedMessages } = store.getState();
      store.setState({ delayedMessages: [] });
      for (const message of delayedMessages) await deliver(message);
    },
    async register(userId) {
      disconnect();
      if (relayUrl) {
        unsubscribeFromRelay = subscribeToPush(relayUrl, userId, (data) => void receive(silentPushSchema.parse(data)));
      }
      return { pushToken: `fake-${userId}`, platform: 'ios' };
    },
    unregister: async () => disconnect(),
    onSilent(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
        if (listeners.size === 0) disconnect();
      };
    },
  };
}
