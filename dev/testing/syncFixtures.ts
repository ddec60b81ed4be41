import type { AppClient } from '../../src/data/appClient';
import type { Backend } from '../../src/data/backend/backend';
import type { ChangeDraft, ChangeType } from '../../src/domain/changes/change';
import type { Dose } from '../../src/domain/doses/dose';
import type { User } from '../../src/domain/household';
import type { HouseholdData } from '../../src/domain/householdData';
import { buildUser, createTestClient, type TestClient } from './createTestClient';
import { getDose, getMedication } from './doseFixtures';
import { buildChange, buildHouseholdData, buildMedication, MEMBER_ID, OWNER_ID, parseInstant } from './fixtures';
import { MemoryServer } from './memoryServer';

export const MORNING = '2027-03-08 07:00';
export const EVENING = '2027-03-08 19:00';
export const NOW_MS = parseInstant('2027-03-08 07:05');
export const OFFLINE_ERROR = new Error('offline');
export const REFILL = { type: 'refillMedication', medicationId: 'medication-1', quantity: 1 } as const;

export interface SyncSetup {
  client: TestClient;
  server: MemoryServer;
  user: User;
  /** A spy on the client's callable requests, and the implementation that it replaces. */
  call: jest.SpiedFunction<Backend['call']>;
  callServer: Backend['call'];
  /** Commits a change of Ben's on the server. */
  commitAsMember(draft: ChangeDraft): Promise<void>;
}

/** Runs pending promises, and the fake timers that are due within `durationMs`. */
export function advanceTime(durationMs = 0): Promise<void> {
  return jest.advanceTimersByTimeAsync(durationMs);
}

export function getView(client: AppClient): HouseholdData {
  const { data } = client.store.getState();
  if (!data) throw new Error('the client has no data');
  return data;
}

export function getViewDose(client: AppClient, dateAndTime = MORNING): Dose {
  return getDose(getView(client), dateAndTime);
}

export function getViewStock(client: AppClient): number | null {
  return getMedication(getView(client)).stockCount;
}

export function listPendingTypes({ client }: SyncSetup): ChangeType[] {
  return client.store.getState().pendingChanges.map(({ payload }) => payload.type);
}

/** Returns a synced client on a `MemoryServer`, with fake timers at `NOW_MS`. The default stock is 10. */
export async function setUpSync(
  data = buildHouseholdData({ medications: [buildMedication({ stockCount: 10 })] }),
  userId = OWNER_ID,
): Promise<SyncSetup> {
  jest.useFakeTimers({ now: NOW_MS });
  const user = buildUser(data, userId);
  const server = new MemoryServer(data, [user]);
  const backend = server.createBackend(userId);
  const callServer = backend.call;
  const call = jest.spyOn(backend, 'call');
  const client = await createTestClient({ data, userId, backend });
  await advanceTime();

  async function commitAsMember(draft: ChangeDraft): Promise<void> {
    server.commitChanges(data.household.id, MEMBER_ID, [buildChange(draft, Date.now())]);
    await advanceTime();
  }
  return { client, server, user, call, callServer, commitAsMember };
}
