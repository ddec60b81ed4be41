import { range } from 'es-toolkit/math/range';

import { generateHousehold } from '../../../dev/seed/generateHousehold';
import { toDocumentSet } from '../../../dev/seed/toDocumentSet';
import { buildUser, createTestClient, restartTestClient, stopTestClients } from '../../../dev/testing/createTestClient';
import { buildLogDraft, buildMetric, HOUSEHOLD_ID, MEMBER_ID } from '../../../dev/testing/fixtures';
import { MemoryServer } from '../../../dev/testing/memoryServer';
import { advanceTime, EVENING, getView, getViewDose, NOW_MS, setUpSync } from '../../../dev/testing/syncFixtures';
import { getTodayView } from '../../domain/doses/today';
import { getMembershipId } from '../../domain/household';
import { listMembers } from '../../domain/householdData';
import type { BackendQuery } from '../backend/backend';
import { createChangesQuery } from '../backend/queries';

afterEach(stopTestClients);

describe('listeners', () => {
  it("stores another member's log", async () => {
    const { client, server, commitAsMember } = await setUpSync();

    await commitAsMember(buildLogDraft(getViewDose(client)));
    server.isNotifying = false;

    expect(getViewDose(await restartTestClient(client)).entries).toMatchObject([{ byUserId: MEMBER_ID }]);
  });

  it('ignores a snapshot from the cache', async () => {
    const { client, server } = await setUpSync();
    const data = getView(client);

    server.listeners.forEach(({ onSnapshot }) => onSnapshot({ documents: [], isFromCache: true }));
    await advanceTime();

    expect(client.store.getState().data).toBe(data);
  });

  it('reports offline while the server has confirmed nothing for 10 seconds', async () => {
    const { client, server } = await setUpSync();
    server.listeners.forEach(({ onSnapshot }) => onSnapshot({ documents: [], isFromCache: true }));
    await advanceTime(9000);
    expect(client.store.getState().isOffline).toBe(false);
    await advanceTime(1000);
    expect(client.store.getState().isOffline).toBe(true);

    server.setDocuments({});

    expect(client.store.getState().isOffline).toBe(false);
  });

  it('restarts a listener from the new cursor once its result exceeds 100 documents', async () => {
    const { server } = await setUpSync();
    const metrics = range(101).map((index) => buildMetric({ id: `metric-${index}`, version: 100 + index }));

    server.setDocuments({ metrics });
    await advanceTime();

    const queries = [...server.listeners].map(({ query }) => query);
    expect(queries.filter(({ collection }) => collection === 'metrics')).toEqual([
      createChangesQuery('metrics', HOUSEHOLD_ID, 200),
    ]);
  });

  it('subscribes again after a listener error', async () => {
    const { client, server, commitAsMember } = await setUpSync();
    [...server.listeners].forEach(({ onError }) => onError());
    await commitAsMember(buildLogDraft(getViewDose(client)));
    expect(getViewDose(client).entries).toHaveLength(0);

    await advanceTime(2000);

    expect(getViewDose(client).entries).toHaveLength(1);
  });

  it('shows a log that cannot be stored, and does not move the cursor past it', async () => {
    const { client, commitAsMember } = await setUpSync();
    const { storage } = client.dependencies;
    storage.shouldFail = ({ type, key }) => type === 'write' && key.includes('/doseLogs/');
    await commitAsMember(buildLogDraft(getViewDose(client)));
    expect(getViewDose(client).entries).toHaveLength(1);

    storage.shouldFail = () => false;
    await commitAsMember(buildLogDraft(getViewDose(client, EVENING), { actedAt: NOW_MS }));
    const restartedClient = await restartTestClient(client);
    await advanceTime();

    expect(getViewDose(restartedClient).entries).toHaveLength(1);
  });

  it('removes a membership that was erased without a tombstone', async () => {
    const { client, server } = await setUpSync();

    server.deleteDocument('memberships', getMembershipId(HOUSEHOLD_ID, MEMBER_ID));
    await advanceTime();
    server.isNotifying = false;

    expect(listMembers(getView(client))).toHaveLength(1);
    expect(listMembers(getView(await restartTestClient(client)))).toHaveLength(1);
  });

  it('listens to invites only once the user is the owner', async () => {
    const { client, server } = await setUpSync(undefined, MEMBER_ID);
    const hasInviteListener = () => [...server.listeners].some(({ query }) => query.collection === 'invites');
    expect(hasInviteListener()).toBe(false);

    server.setDocuments({ households: [{ ...getView(client).household, ownerId: MEMBER_ID, version: 100 }] });
    await advanceTime();

    expect(hasInviteListener()).toBe(true);
  });

  it('fetches changes on synchronize without a listener event', async () => {
    const { client, server, commitAsMember } = await setUpSync();
    server.isNotifying = false;
    await commitAsMember(buildLogDraft(getViewDose(client)));

    await client.synchronize(5000);

    expect(getViewDose(client).entries).toHaveLength(1);
  });
});

describe('the first sync', () => {
  const data = generateHousehold({ nowMs: NOW_MS, historyDays: 120 });
  const user = buildUser(data);
  const { households, memberships, doseLogs, doseConflicts, metrics } = toDocumentSet(data);

  /** Signs in on a new installation whose queries for December 2026 fail until `allowHistory` is called. */
  async function signInWithFailingHistory() {
    jest.useFakeTimers({ now: NOW_MS });
    const server = new MemoryServer(data, [user]);
    const backend = server.createBackend(user.id);
    const downloadFromServer = backend.download;
    const isDecemberQuery = (query: BackendQuery) => JSON.stringify(query).includes('">=","value":"2026-12-01"');
    const download = jest
      .spyOn(backend, 'download')
      .mockImplementation((query) =>
        isDecemberQuery(query) ? Promise.reject(new Error()) : downloadFromServer(query),
      );
    const client = await createTestClient({ data: null, backend });
    await client.startSession({ customToken: 'token', user, documents: { households, memberships } });
    await advanceTime();
    return {
      client,
      server,
      download,
      allowHistory: () => download.mockClear().mockImplementation(downloadFromServer),
    };
  }

  it('completes Today before the older history', async () => {
    const { client } = await signInWithFailingHistory();

    expect(client.store.getState()).toMatchObject({ isFirstSyncComplete: true, isHistoryComplete: false });
    expect(getTodayView(getView(client), NOW_MS, 'America/New_York').counts).toEqual(
      getTodayView(data, NOW_MS, 'America/New_York').counts,
    );
  });

  it('resumes the history after a restart without reading a month twice', async () => {
    const { client, download, allowHistory } = await signInWithFailingHistory();
    allowHistory();

    const restartedClient = await restartTestClient(client);
    await advanceTime();
    await restartedClient.loadHistory({ startDate: '2026-03-09', endDate: '2027-03-08' });

    const { doseEntriesByDate, metricsByMonth } = getView(restartedClient);
    expect(restartedClient.store.getState().isHistoryComplete).toBe(true);
    expect(Object.values(doseEntriesByDate).flat()).toHaveLength(doseLogs.length + doseConflicts.length);
    expect(Object.values(metricsByMonth).flat()).toHaveLength(metrics.length);
    expect(JSON.stringify(download.mock.calls)).not.toContain('2027-02');
  });

  it('leaves a relaunch with 10 document reads', async () => {
    const { client, server, allowHistory } = await signInWithFailingHistory();
    allowHistory();
    await advanceTime(2000);
    server.readCount = 0;

    await restartTestClient(client);
    await advanceTime();

    expect(server.readCount).toBe(10);
  });
});
