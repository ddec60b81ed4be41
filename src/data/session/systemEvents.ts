import { MINUTE_MS } from '../../domain/time';
import type { AppClient } from '../appClient';
import type { Clock, Unsubscribe } from '../dependencies';
import { isFulfilled } from '../promises';
import { updateState } from '../store';
import type { SessionManager } from './sessionManager';

/** Each timer ends on a minute boundary, so Today rolls over at midnight exactly. */
function subscribeToMinutes(clock: Clock, listener: () => void): Unsubscribe {
  let timer: ReturnType<typeof setTimeout>;
  const scheduleTick = (): void => {
    timer = setTimeout(
      () => {
        scheduleTick();
        listener();
      },
      MINUTE_MS - (clock.getNowMs() % MINUTE_MS),
    );
  };
  scheduleTick();
  return () => clearTimeout(timer);
}

/** Connects the client to auth, the network, the app's lifecycle, the store's receipts and the clock. */
export function subscribeToSystemEvents(client: Omit<AppClient, 'reminders'>, sessions: SessionManager): Unsubscribe {
  const { store } = client;
  const { backend, billing, clock, lifecycle, network } = client.dependencies;
  let networkEventCount = 0;

  async function readNetworkHint(): Promise<void> {
    const previousEventCount = networkEventCount;
    const isConnected = await network.isConnected().catch(() => true);
    const hasFailedRequest = store.getState().pendingChanges.some(({ attempts }) => attempts > 0);
    if (previousEventCount !== networkEventCount || (isConnected && hasFailedRequest)) return;
    updateState(store, { isOffline: !isConnected });
  }

  async function redeemAsOwner(receipt: string | null): Promise<void> {
    const { data, user } = store.getState();
    if (receipt !== null && data && data.household.ownerId === user?.id) await client.redeemPurchase(receipt);
  }

  async function resumeSync(): Promise<void> {
    void sessions.session?.uploader.retryNow();
    void redeemAsOwner(store.getState().householdPreferences.unredeemedReceipt);
    await isFulfilled(backend.reconnect());
    sessions.retryNow();
  }

  const unsubscribes = [
    backend.onAuthChange((userId) => sessions.setAuthUserId(userId)),
    network.onChange((isConnected) => {
      networkEventCount += 1;
      updateState(store, { isOffline: !isConnected });
      if (!isConnected) return;
      void resumeSync();
      sessions.session?.uploader.abandonRequest();
    }),
    lifecycle.onForeground(() => {
      client.refreshEnvironment();
      void readNetworkHint();
      void resumeSync();
    }),
    billing.onEntitlementChange((receipt) => void redeemAsOwner(receipt)),
    subscribeToMinutes(clock, client.refreshEnvironment),
  ];
  void readNetworkHint();
  void redeemAsOwner(store.getState().householdPreferences.unredeemedReceipt);
  return () => unsubscribes.forEach((unsubscribe) => unsubscribe());
}
