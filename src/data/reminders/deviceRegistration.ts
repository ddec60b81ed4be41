import type { ReminderClient } from './reminderState';
import { reportFailure } from './reportFailure';

export interface DeviceRegistrar {
  /** Registers this phone for the signed-in user's pushes, or unregisters it after a sign-out. */
  update(): void;
  /** Also repeats a registration that failed. */
  retry(): void;
}

export function createDeviceRegistrar(client: ReminderClient): DeviceRegistrar {
  const { dependencies, store } = client;
  let registeredUserId: string | null = null;
  let hasFailed = false;

  function getActiveUserId(): string | null {
    const { status, user, isSessionExpired } = store.getState();
    return status === 'signedIn' && user && !isSessionExpired ? user.id : null;
  }

  async function registerDevice(userId: string): Promise<void> {
    const registration = await dependencies.push.register(userId);
    if (getActiveUserId() !== userId) return;
    const updatedAt = dependencies.clock.getNowMs();
    await dependencies.backend.saveDevice(userId, client.getDeviceId(), { ...registration, updatedAt });
  }

  function applyUser(userId: string | null): void {
    registeredUserId = userId;
    hasFailed = false;
    // Offline, the device document outlives the sign-out, so its token is invalidated too.
    const operation = userId === null ? dependencies.push.unregister() : registerDevice(userId);
    operation.catch((error: unknown) => {
      hasFailed = true;
      reportFailure('updating the push registration')(error);
    });
  }

  function update(): void {
    const userId = getActiveUserId();
    if (userId !== registeredUserId) applyUser(userId);
  }

  return { update, retry: () => (hasFailed ? applyUser(getActiveUserId()) : update()) };
}
