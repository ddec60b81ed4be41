import { restartTestClient, stopTestClients } from '../../../dev/testing/createTestClient';
import { buildLogDraft, MEMBER_ID } from '../../../dev/testing/fixtures';
import {
  advanceTime,
  getViewDose,
  getViewStock,
  listPendingTypes,
  NOW_MS,
  OFFLINE_ERROR,
  REFILL,
  setUpSync,
  type SyncSetup,
} from '../../../dev/testing/syncFixtures';
import { PHOTO_URI_PREFIX } from '../../domain/pet';
import { MINUTE_MS } from '../../domain/time';
import { QUEUE_KEY } from '../storage/keys';

function listRequests({ call }: SyncSetup) {
  return call.mock.calls.map(([name, request]) => [name, 'changes' in request ? request.changes.length : 1]);
}

async function restoreNetwork({ client, call, callServer }: SyncSetup) {
  call.mockClear().mockImplementation(callServer);
  client.dependencies.network.setConnected(true);
  await advanceTime();
}

afterEach(stopTestClients);

describe('requests', () => {
  it('sends a lone log to logDose', async () => {
    const setup = await setUpSync();

    await setup.client.logDose(getViewDose(setup.client), 'given');
    await advanceTime();

    expect(listRequests(setup)).toEqual([['logDose', 1]]);
  });

  it('sends nothing more while a request is in flight', async () => {
    const { client, call } = await setUpSync();
    call.mockReturnValue(new Promise(() => undefined));

    await client.submitChange(REFILL);
    await advanceTime(1000);
    await client.submitChange(REFILL);
    await advanceTime(1000);

    expect(call).toHaveBeenCalledTimes(1);
  });

  it('sends a backlog in batches of 25', async () => {
    const setup = await setUpSync();
    setup.call.mockRejectedValue(OFFLINE_ERROR);
    for (let index = 0; index < 60; index += 1) await setup.client.submitChange(REFILL);
    await advanceTime();

    await restoreNetwork(setup);

    expect(listRequests(setup).map(([, changeCount]) => changeCount)).toEqual([25, 25, 10]);
    expect(getViewStock(setup.client)).toBe(70);
  });

  it('puts at most two photos in a batch', async () => {
    const setup = await setUpSync();
    setup.call.mockRejectedValue(OFFLINE_ERROR);
    const fields = { photoUri: PHOTO_URI_PREFIX + 'A'.repeat(80_000) };
    await Promise.all([1, 2, 3].map(() => setup.client.submitChange({ type: 'updatePet', petId: 'pet-1', fields })));
    await advanceTime();

    await restoreNetwork(setup);

    expect(listRequests(setup).map(([, changeCount]) => changeCount)).toEqual([2, 1]);
  });
});

describe('retries', () => {
  it('waits 2, 4, 8, 16, 32 and then 60 seconds', async () => {
    const { client, call } = await setUpSync();
    const requestSeconds: number[] = [];
    call.mockImplementation(async () => {
      requestSeconds.push((Date.now() - NOW_MS) / 1000);
      throw OFFLINE_ERROR;
    });

    await client.logDose(getViewDose(client), 'given');
    await advanceTime(4 * MINUTE_MS);

    expect(requestSeconds).toEqual([0, 2, 6, 14, 30, 62, 122, 182]);
  });

  it.each([
    ['an error without a reason', { code: 'functions/permission-denied' }],
    ['an expired token', { code: 'functions/unauthenticated' }],
    ['an unknown reason', { details: { reason: 'somethingNew' } }],
    ['rateLimited', { details: { reason: 'rateLimited' } }],
  ])('keeps a change through an hour of %s', async (_, error) => {
    const setup = await setUpSync();
    setup.call.mockRejectedValue(error);

    await setup.client.logDose(getViewDose(setup.client), 'given');
    await advanceTime(60 * MINUTE_MS);

    expect(setup.client.store.getState()).toMatchObject({ pendingChanges: [{ attempts: 64 }], notices: [] });
  });

  it('retries a request that is never answered', async () => {
    const setup = await setUpSync();
    setup.call.mockReturnValueOnce(new Promise(() => undefined));

    await setup.client.logDose(getViewDose(setup.client), 'given');
    await advanceTime(22_000);

    expect(listPendingTypes(setup)).toEqual([]);
  });

  it('does not wait for an unanswered request when the network returns', async () => {
    const setup = await setUpSync();
    setup.call.mockReturnValue(new Promise(() => undefined));
    await setup.client.logDose(getViewDose(setup.client), 'given');
    await advanceTime(1000);

    await restoreNetwork(setup);

    expect(listPendingTypes(setup)).toEqual([]);
  });

  it.each(['network return', 'foreground'])('sends and reconnects at once on %s', async (event) => {
    const { client, call, callServer } = await setUpSync();
    const { backend, network, lifecycle } = client.dependencies;
    const reconnect = jest.spyOn(backend, 'reconnect');
    call.mockRejectedValue(OFFLINE_ERROR);
    await client.logDose(getViewDose(client), 'given');
    await advanceTime(5 * MINUTE_MS);
    expect(client.store.getState().isOffline).toBe(true);

    call.mockImplementation(callServer);
    if (event === 'foreground') lifecycle.enterForeground();
    else network.setConnected(true);
    await advanceTime();

    expect(client.store.getState()).toMatchObject({ pendingChanges: [], isOffline: false });
    expect(reconnect).toHaveBeenCalledTimes(1);
  });

  it('sends although the network hint says offline, and then reports online', async () => {
    const { client } = await setUpSync();
    client.dependencies.network.setConnected(false);
    expect(client.store.getState().isOffline).toBe(true);

    await client.logDose(getViewDose(client), 'given');
    await advanceTime();

    expect(client.store.getState()).toMatchObject({ pendingChanges: [], isOffline: false });
  });
});

describe('answers', () => {
  it('never shows the dose unlogged or the stock deducted twice while the log is confirmed', async () => {
    const { client } = await setUpSync();
    const shownStates = new Set<string>();
    client.store.subscribe(() => shownStates.add(`${getViewDose(client).entries.length} ${getViewStock(client)}`));

    await client.logDose(getViewDose(client), 'given');
    await advanceTime();

    expect(client.store.getState().pendingChanges).toEqual([]);
    expect([...shownStates]).toEqual(['1 8']);
  });

  it.each([
    ['its documents', '/doseLogs/'],
    ['the shortened queue', QUEUE_KEY],
  ])('keeps a change through a restart when %s cannot be stored', async (_, keyPart) => {
    const { client, server, call, callServer } = await setUpSync();
    server.isNotifying = false;
    call.mockImplementationOnce((name, request) => {
      client.dependencies.storage.shouldFail = ({ type, key }) => type === 'write' && key.includes(keyPart);
      return callServer(name, request);
    });
    await client.logDose(getViewDose(client), 'given');
    await advanceTime();
    expect(client.store.getState().pendingChanges).toHaveLength(1);

    client.dependencies.storage.shouldFail = () => false;
    const restartedClient = await restartTestClient(client);
    await advanceTime();

    expect(restartedClient.store.getState()).toMatchObject({ pendingChanges: [], notices: [] });
    expect(getViewDose(restartedClient).entries).toHaveLength(1);
    expect(getViewStock(restartedClient)).toBe(8);
  });

  it('keeps a conflict notice through a restart until it is dismissed', async () => {
    const { client, server, commitAsMember } = await setUpSync();
    server.isNotifying = false;
    await commitAsMember(buildLogDraft(getViewDose(client)));
    await client.logDose(getViewDose(client), 'given', { changeId: 'log-1' });
    await advanceTime();

    const restartedClient = await restartTestClient(client);
    expect(restartedClient.store.getState().notices).toMatchObject([
      { kind: 'conflict', storedLog: { byUserId: MEMBER_ID } },
    ]);
    await restartedClient.dismissNotice('log-1');

    expect((await restartTestClient(restartedClient)).store.getState().notices).toEqual([]);
  });

  it('drops a refused change from the view and names it in a notice', async () => {
    const { client, call } = await setUpSync();
    call.mockRejectedValue({ details: { reason: 'notEditor' } });

    await client.submitChange(REFILL);
    await advanceTime();

    expect(getViewStock(client)).toBe(10);
    expect(client.store.getState()).toMatchObject({
      pendingChanges: [],
      notices: [{ kind: 'refused', reason: 'notEditor', subjectName: 'Insulin', change: REFILL }],
    });
  });

  it('does not drop a valid log when the batch that holds it is refused as a whole', async () => {
    const { client, call, callServer } = await setUpSync();
    call.mockImplementation((name, request) =>
      'changes' in request ? Promise.reject({ details: { reason: 'invalidRequest' } }) : callServer(name, request),
    );

    await Promise.all([client.submitChange(REFILL), client.logDose(getViewDose(client), 'given')]);
    await advanceTime(MINUTE_MS);

    expect(getViewDose(client).entries).toHaveLength(1);
    expect(client.store.getState()).toMatchObject({ pendingChanges: [], notices: [{ change: REFILL }] });
  });
});
