import type { User } from '../../src/domain/household';
import { createSession } from '../stack/createSession';
import { startTestClient, type TestClient } from './createTestClient';
import { createEmulatorBackend, type EmulatorBackend } from './createEmulatorBackend';
import { createTestDependencies, type TestDependencyOptions } from './testDependencies';
import { waitUntil } from './waitUntil';

export interface EmulatorClient extends TestClient {
  dependencies: TestClient['dependencies'] & { backend: EmulatorBackend };
}

/** Tries again as a user would, because a request to a busy Auth emulator can fail. */
export function signInTestClient(client: TestClient, user: Pick<User, 'email'>): Promise<void> {
  return waitUntil(async () => {
    const result = await client.startSession(await createSession(user.email));
    if (!result.isSuccess) throw new Error(`startSession failed with reason ${result.reason}`);
  });
}

/**
 * Returns a fresh installation on the emulators, signed in as `user` (from `writeHousehold`) with its first sync
 * complete. `stopTestClients` also closes its connections.
 */
export async function createEmulatorClient(
  user: Pick<User, 'email'>,
  options: TestDependencyOptions = {},
): Promise<EmulatorClient> {
  const backend = createEmulatorBackend();
  const client = await startTestClient({ ...createTestDependencies(backend, options), backend });
  await signInTestClient(client, user);
  await waitUntil(() => client.store.getState().isFirstSyncComplete);
  await backend.waitForListeners();
  return client;
}

/** Cuts or restores the client's connection, and reports it as the OS does. */
export async function setClientOnline({ dependencies }: EmulatorClient, isOnline: boolean): Promise<void> {
  await dependencies.backend.setOnline(isOnline);
  dependencies.network.setConnected(isOnline);
}
