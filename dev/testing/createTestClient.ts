import type { AppClient } from '../../src/data/appClient';
import type { Backend } from '../../src/data/backend/backend';
import { createAppClient } from '../../src/data/createAppClient';
import type { KeyValueStorage } from '../../src/data/dependencies';
import { DocumentStore } from '../../src/data/storage/documentStore';
import { HouseholdStorage } from '../../src/data/storage/householdStorage';
import { getHouseholdPrefix, SYNC_STATE_KEY, USER_KEY } from '../../src/data/storage/keys';
import { writeRecord } from '../../src/data/storage/records';
import { INITIAL_SYNC_STATE, planHistory } from '../../src/data/sync/syncState';
import type { User } from '../../src/domain/household';
import { findMember, type HouseholdData } from '../../src/domain/householdData';
import { getLocalDate } from '../../src/domain/time';
import { toDocumentSet } from '../seed/toDocumentSet';
import { buildHouseholdData } from './fixtures';
import { createTestDependencies, type TestDependencies, type TestDependencyOptions } from './testDependencies';

export interface TestClient extends AppClient {
  dependencies: TestDependencies;
}

export interface TestClientOptions extends TestDependencyOptions {
  /** The default is `buildHouseholdData()`. With null the client starts signed out. */
  data?: HouseholdData | null;
  /** The default is the owner. */
  userId?: string;
  /** The default has no server: every request fails as unreachable, so changes stay in the queue. */
  backend?: Backend;
}

const runningClients = new Set<TestClient>();

export function buildUser(data: HouseholdData, userId = data.household.ownerId): User {
  const { household } = data;
  return {
    id: userId,
    version: 1,
    email: `${userId}@example.com`,
    displayName: findMember(data, userId)?.displayName ?? '',
    createdAt: household.createdAt,
    householdId: household.id,
    ownedHouseholdId: household.ownerId === userId ? household.id : null,
    removedAt: null,
  };
}

export function createUnreachableBackend(authUserId: string | null): Backend {
  const rejectRequest = (): Promise<never> => Promise.reject(new Error('this backend has no server'));
  return {
    call: rejectRequest,
    fetch: rejectRequest,
    download: rejectRequest,
    listen: () => () => undefined,
    reconnect: async () => undefined,
    signIn: async () => undefined,
    signOut: async () => undefined,
    onAuthChange(listener) {
      listener(authUserId);
      return () => undefined;
    },
    saveDevice: async () => undefined,
    deleteDevice: async () => undefined,
  };
}

/** Fills `storage` as a completed sync of `data` at `nowMs` would. */
export async function storeHousehold(
  storage: KeyValueStorage,
  data: HouseholdData,
  user: User,
  nowMs: number,
): Promise<void> {
  const householdStorage = new HouseholdStorage(storage, getHouseholdPrefix(user));
  const syncState = planHistory(INITIAL_SYNC_STATE, 0, getLocalDate(nowMs, data.household.timeZone));
  await new DocumentStore(householdStorage, async () => undefined).write(toDocumentSet(data), true);
  await writeRecord(householdStorage, SYNC_STATE_KEY, { ...syncState, isFirstSyncComplete: true });
  await writeRecord(storage, USER_KEY, user);
}

/** Starts a real client on whatever `dependencies.storage` holds. */
export async function startTestClient<Dependencies extends TestDependencies>(
  dependencies: Dependencies,
): Promise<TestClient & { dependencies: Dependencies }> {
  const client = { ...createAppClient(dependencies), dependencies };
  runningClients.add(client);
  await client.start();
  return client;
}

/** Returns a started client on in-memory fakes, signed in to `data`. As on a phone, only the launch months are loaded. */
export async function createTestClient(options: TestClientOptions = {}): Promise<TestClient> {
  const { data = buildHouseholdData() } = options;
  const user = data && buildUser(data, options.userId);
  const dependencies = createTestDependencies(options.backend ?? createUnreachableBackend(user?.id ?? null), options);
  if (data && user) await storeHousehold(dependencies.storage, data, user, dependencies.clock.getNowMs());
  return startTestClient(dependencies);
}

/** Returns a new client on the same storage, notifications and backend. */
export async function restartTestClient<Dependencies extends TestDependencies>(
  client: TestClient & { dependencies: Dependencies },
): Promise<TestClient & { dependencies: Dependencies }> {
  await client.stop();
  runningClients.delete(client);
  return startTestClient<Dependencies>(client.dependencies);
}

export async function stopTestClient(client: TestClient): Promise<void> {
  runningClients.delete(client);
  await client.stop();
  await client.dependencies.backend.dispose?.();
}

/** Clears the timers and listeners of every client. Call it in `afterEach`. */
export async function stopTestClients(): Promise<void> {
  await Promise.all([...runningClients].map(stopTestClient));
}
