import { uniq } from 'es-toolkit/array';

import {
  buildUser,
  createTestClient,
  createUnreachableBackend,
  restartTestClient,
  stopTestClients,
  type TestClient,
} from '../../../dev/testing/createTestClient';
import {
  buildHousehold,
  buildHouseholdData,
  HOUSEHOLD_ID,
  MEMBER_ID,
  OWNER_ID,
  parseInstant,
} from '../../../dev/testing/fixtures';
import { advanceTime, getView, getViewDose, NOW_MS, OFFLINE_ERROR, setUpSync } from '../../../dev/testing/syncFixtures';
import { USER_KEY } from '../storage/keys';

const NEW_HOUSEHOLD = buildHousehold({ householdId: 'household-2', ownerId: MEMBER_ID });
const REMOVAL = { version: 2, householdId: 'household-2', ownedHouseholdId: 'household-2', removedAt: NOW_MS };

function listHouseholdKeys(client: TestClient) {
  return [...client.dependencies.storage.values.keys()].filter((key) => key.includes(HOUSEHOLD_ID));
}

function listCallNames(call: jest.SpyInstance) {
  return uniq(call.mock.calls.map(([name]) => name));
}

async function countReminders(client: TestClient) {
  await advanceTime(1000);
  return (await client.dependencies.notifications.listPending()).length;
}

/** Restarts with a queued log, while auth reports `authUserId`. */
async function restartWithAuthUser(authUserId: string | null) {
  const setup = await setUpSync();
  setup.call.mockRejectedValue(OFFLINE_ERROR);
  await setup.client.logDose(getViewDose(setup.client), 'given');
  await advanceTime();
  setup.client.dependencies.backend.onAuthChange = createUnreachableBackend(authUserId).onAuthChange;
  setup.call.mockClear().mockImplementation(setup.callServer);
  const client = await restartTestClient(setup.client);
  await advanceTime();
  return { ...setup, client };
}

afterEach(stopTestClients);

describe('sign-in', () => {
  it('shows the stored data and takes a log while auth has not answered', async () => {
    const backend = { ...createUnreachableBackend(null), onAuthChange: () => () => undefined };

    const client = await createTestClient({ backend, nowMs: NOW_MS });

    expect(client.store.getState()).toMatchObject({ status: 'signedIn', isSessionExpired: false });
    expect(await client.logDose(getViewDose(client), 'given')).toMatchObject({ isSuccess: true });
  });

  it.each([null, MEMBER_ID])('keeps the queue unsent while the auth user is %s', async (authUserId) => {
    const { client, call } = await restartWithAuthUser(authUserId);

    expect(client.store.getState()).toMatchObject({ isSessionExpired: true, pendingChanges: [{}] });
    expect(listCallNames(call)).toEqual(['getAccountStatus']);
  });

  it('sends the queue when the same user signs in again', async () => {
    const { client, user } = await restartWithAuthUser(null);

    await client.startSession({ customToken: 'token', user, documents: {} });
    await advanceTime();

    expect(client.store.getState()).toMatchObject({ isSessionExpired: false, pendingChanges: [] });
    expect(getViewDose(client).entries).toMatchObject([{ byUserId: OWNER_ID }]);
  });

  it('erases the queue unsent when another user signs in', async () => {
    const { client, server, call } = await restartWithAuthUser(null);
    const user = buildUser(buildHouseholdData(), MEMBER_ID);
    server.setDocuments({ users: [user] });

    await client.startSession({ customToken: 'token', user, documents: {} });
    await advanceTime();

    expect(listCallNames(call)).toEqual(['getAccountStatus']);
    expect(listHouseholdKeys(client).filter((key) => key.includes(OWNER_ID))).toEqual([]);
  });

  it('keeps the queue for the next sign-in when the stored user is damaged', async () => {
    const { client, user } = await restartWithAuthUser(null);
    client.dependencies.storage.values.set(USER_KEY, '{');
    const restartedClient = await restartTestClient(client);
    expect(restartedClient.store.getState().status).toBe('signedOut');

    await restartedClient.startSession({ customToken: 'token', user, documents: {} });

    expect(getViewDose(restartedClient).entries).toHaveLength(1);
  });
});

describe('leaving the phone', () => {
  it('erases the data, queue and reminders on sign-out while offline, and keeps the preferences', async () => {
    const { client, call } = await setUpSync();
    call.mockRejectedValue(OFFLINE_ERROR);
    await client.updatePreferences({ appearance: 'dark' });
    await client.logDose(getViewDose(client), 'given');
    expect(await countReminders(client)).toBeGreaterThan(0);

    await client.signOut();

    expect(await countReminders(client)).toBe(0);
    expect(listHouseholdKeys(client)).toEqual([]);
    expect((await restartTestClient(client)).store.getState()).toMatchObject({
      status: 'signedOut',
      preferences: { appearance: 'dark' },
    });
  });

  it('finishes an interrupted sign-out at the next launch', async () => {
    const { client } = await setUpSync();
    client.dependencies.storage.shouldFail = ({ key }) => key.endsWith('memberships');
    await client.signOut();
    expect(listHouseholdKeys(client)).not.toEqual([]);

    client.dependencies.storage.shouldFail = () => false;
    await restartTestClient(client);

    expect(listHouseholdKeys(client)).toEqual([]);
  });

  it('signs out when the account is deleted on another phone', async () => {
    const { client, server } = await setUpSync();

    server.deleteDocument('users', OWNER_ID);
    await advanceTime();

    expect(client.store.getState()).toMatchObject({ status: 'signedOut', data: null });
    expect(listHouseholdKeys(client)).toEqual([]);
  });

  it('erases the data and reminders at launch when the account was deleted while the app was closed', async () => {
    const { client, server } = await restartWithAuthUser(null);
    expect(await countReminders(client)).toBeGreaterThan(0);
    await client.stop();
    server.deleteDocument('users', OWNER_ID);

    const restartedClient = await restartTestClient(client);

    expect(await countReminders(restartedClient)).toBe(0);
    expect(restartedClient.store.getState()).toMatchObject({ status: 'signedOut', data: null });
    expect(listHouseholdKeys(client)).toEqual([]);
  });

  it('keeps the queue of an expired sign-in while the account status is unreachable', async () => {
    const { client, call } = await restartWithAuthUser(null);
    call.mockRejectedValue(OFFLINE_ERROR);

    const restartedClient = await restartTestClient(client);
    await advanceTime();

    expect(restartedClient.store.getState()).toMatchObject({ isSessionExpired: true, pendingChanges: [{}] });
  });

  it.each<[string, (client: TestClient) => unknown]>([
    ['foreground', ({ dependencies }) => dependencies.lifecycle.enterForeground()],
    ['network return', ({ dependencies }) => dependencies.network.setConnected(true)],
    ['a background refresh', ({ reminders }) => reminders.refresh()],
  ])('checks the account of an expired sign-in again on %s', async (_, sendEvent) => {
    const { client, server } = await restartWithAuthUser(null);
    server.deleteDocument('users', OWNER_ID);

    await sendEvent(client);
    await advanceTime();

    expect(client.store.getState().status).toBe('signedOut');
  });

  it("erases a removed member's household and reminders, and stores a notice with the unsent count", async () => {
    const { client, server, user, call } = await setUpSync(undefined, MEMBER_ID);
    call.mockRejectedValue(OFFLINE_ERROR);
    await client.logDose(getViewDose(client), 'given');
    expect(await countReminders(client)).toBeGreaterThan(0);

    server.setDocuments({ households: [NEW_HOUSEHOLD], users: [{ ...user, ...REMOVAL }] });

    expect(await countReminders(client)).toBe(0);
    expect(listHouseholdKeys(client)).toEqual([]);
    expect((await restartTestClient(client)).store.getState()).toMatchObject({
      data: { household: NEW_HOUSEHOLD },
      pendingChanges: [],
      notices: [{ kind: 'removedFromHousehold', unsentChangeCount: 1 }],
    });
  });

  it("sends the queue before it follows a join on the owner's other phone", async () => {
    const { client, server, user, call, callServer } = await setUpSync();
    call.mockRejectedValue(OFFLINE_ERROR);
    await client.logDose(getViewDose(client), 'given');
    await advanceTime();
    call.mockImplementation(callServer);

    server.setDocuments({ households: [NEW_HOUSEHOLD], users: [{ ...user, version: 2, householdId: 'household-2' }] });
    await advanceTime();

    expect(server.getData(HOUSEHOLD_ID).doseEntriesByDate['2027-03-08']).toHaveLength(1);
    expect(getView(client).household).toEqual(NEW_HOUSEHOLD);
  });

  it('stores a notice when leaving on another phone discards an unsent log', async () => {
    const { client, server, user, call } = await setUpSync(undefined, MEMBER_ID);
    call.mockRejectedValue(OFFLINE_ERROR);
    await client.logDose(getViewDose(client), 'given');

    server.setDocuments({ households: [NEW_HOUSEHOLD], users: [{ ...user, version: 2, householdId: 'household-2' }] });
    await advanceTime();

    expect(client.store.getState().notices).toMatchObject([{ kind: 'leftHousehold', unsentChangeCount: 1 }]);
  });

  it('discards a response that arrives after a household switch', async () => {
    const { client, server, user, call, callServer } = await setUpSync(undefined, MEMBER_ID);
    call.mockImplementation(async (name, request) => {
      server.setDocuments({ households: [NEW_HOUSEHOLD], users: [{ ...user, ...REMOVAL }] });
      await new Promise((resolve) => setTimeout(resolve, 500));
      return callServer(name, request);
    });

    await client.logDose(getViewDose(client), 'given');
    await advanceTime(1000);

    expect(getView(client)).toMatchObject({ household: NEW_HOUSEHOLD });
    expect(getView(client).doseEntriesByDate).toEqual({});
    expect(listHouseholdKeys(client)).toEqual([]);
  });
});

describe('the environment', () => {
  it('updates nowMs exactly at midnight', async () => {
    const { client } = await setUpSync();
    jest.setSystemTime(parseInstant('2027-03-08 23:59') + 45_000);
    const restartedClient = await restartTestClient(client);

    await advanceTime(15_000);

    expect(restartedClient.store.getState().nowMs).toBe(parseInstant('2027-03-09 00:00'));
  });

  it('reads the time zone again on foreground', async () => {
    const { client } = await setUpSync();
    client.dependencies.deviceSettings.getTimeZone = () => 'Europe/Berlin';

    client.dependencies.lifecycle.enterForeground();

    expect(client.store.getState().deviceTimeZone).toBe('Europe/Berlin');
  });

  it('keeps the device id across a restart', async () => {
    const { client } = await setUpSync();

    expect((await restartTestClient(client)).getDeviceId()).toBe(client.getDeviceId());
  });
});
