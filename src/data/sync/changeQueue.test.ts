import { restartTestClient, stopTestClients } from '../../../dev/testing/createTestClient';
import { buildHouseholdData, buildLogDraft, buildMedication, parseInstant } from '../../../dev/testing/fixtures';
import {
  advanceTime,
  EVENING,
  getView,
  getViewDose,
  getViewStock,
  NOW_MS,
  OFFLINE_ERROR,
  setUpSync,
} from '../../../dev/testing/syncFixtures';
import { createAsNeededSlot } from '../../domain/doses/asNeeded';
import { findLastGivenEntry } from '../../domain/doses/dose';
import { PHOTO_URI_PREFIX } from '../../domain/pet';
import { getHouseholdPrefix, QUEUE_KEY } from '../storage/keys';

afterEach(stopTestClients);

it('shows a log and its stock before logDose has stored it', async () => {
  const { client } = await setUpSync();

  void client.logDose(getViewDose(client), 'given');

  expect(getViewDose(client).entries).toMatchObject([{ action: 'given', actedAt: NOW_MS }]);
  expect(getViewStock(client)).toBe(8);
});

it('stores a change before it sends it', async () => {
  const { client, user, call } = await setUpSync();
  let queueTextAtRequest = '';
  call.mockImplementation(async () => {
    queueTextAtRequest = client.dependencies.storage.values.get(getHouseholdPrefix(user) + QUEUE_KEY) ?? '';
  });

  await client.logDose(getViewDose(client), 'given', { changeId: 'log-1' });
  await advanceTime();

  expect(queueTextAtRequest).toContain('"changeId":"log-1"');
});

it('removes a change whose write fails, sends nothing and returns storageFailed', async () => {
  const { client, call } = await setUpSync();
  client.dependencies.storage.shouldFail = ({ key }) => key.endsWith(QUEUE_KEY);

  const results = await Promise.all([1, 2].map(() => client.logDose(getViewDose(client), 'given')));
  await advanceTime();

  expect(results).toEqual([1, 2].map(() => ({ isSuccess: false, reason: 'storageFailed' })));
  expect(getViewDose(client).entries).toEqual([]);
  expect(getViewStock(client)).toBe(10);
  expect(call).not.toHaveBeenCalled();
});

it('queues one log for a double tap', async () => {
  const { client, call } = await setUpSync();
  call.mockRejectedValue(OFFLINE_ERROR);
  const dose = getViewDose(client);

  const [first, second] = await Promise.all([client.logDose(dose, 'given'), client.logDose(dose, 'given')]);

  expect(second).toEqual(first);
  expect(client.store.getState().pendingChanges).toHaveLength(1);
});

it('does not log again for a changeId whose log was undone', async () => {
  const { client } = await setUpSync();
  const dose = getViewDose(client);
  await client.logDose(dose, 'given', { changeId: 'action-1' });
  await client.submitChange({ ...dose, type: 'undoDose', logId: 'action-1' });
  await advanceTime();

  await client.logDose(dose, 'given', { changeId: 'action-1' });

  expect(client.store.getState().pendingChanges).toEqual([]);
  expect(getViewDose(client).entries).toEqual([]);
});

it('shows a pending log of an old month after a restart', async () => {
  const { client, call } = await setUpSync();
  call.mockRejectedValue(OFFLINE_ERROR);
  await client.logDose(getViewDose(client, '2027-01-10 07:00'), 'given');

  const restartedClient = await restartTestClient(client);

  expect(restartedClient.store.getState().loadedMonths).toEqual(['2027-01', '2027-03']);
  expect(getViewDose(restartedClient, '2027-01-10 07:00').entries).toHaveLength(1);
});

it('refuses a change at once when the plan does not allow it', async () => {
  const data = buildHouseholdData();
  const { client } = await setUpSync({ ...data, household: { ...data.household, tier: 'free' } });
  const fields = { name: 'Bo', species: 'dog', birthDate: null, weightUnit: 'kg', photoUri: null } as const;

  const result = await client.submitChange({ type: 'createPet', petId: 'pet-2', fields });

  expect(result).toEqual({ isSuccess: false, reason: 'petLimit' });
});

it('refuses a change that fails its schema', async () => {
  const { client } = await setUpSync();

  const result = await client.submitChange({ ...buildLogDraft(getViewDose(client)), amount: 0 });

  expect(result).toEqual({ isSuccess: false, reason: 'invalidRequest' });
});

it('stops queueing photos before the queue is too large for Android, and still takes a dose log', async () => {
  const { client, call } = await setUpSync();
  call.mockRejectedValue(OFFLINE_ERROR);
  const fields = { photoUri: PHOTO_URI_PREFIX + 'A'.repeat(80_000) };
  const savePhoto = () => client.submitChange({ type: 'updatePet', petId: 'pet-1', fields });
  for (let index = 0; index < 12; index += 1) await savePhoto();

  expect(await savePhoto()).toEqual({ isSuccess: false, reason: 'storageFailed' });
  expect(await client.logDose(getViewDose(client, EVENING), 'given')).toMatchObject({ isSuccess: true });
});

it('moves an as-needed entry to another day with an undo and a log in one write', async () => {
  const medication = buildMedication({ stockCount: 10 }, { repeat: 'asNeeded', times: [] });
  const { client } = await setUpSync(buildHouseholdData({ medications: [medication] }));
  await client.logDose(createAsNeededSlot(medication, 'dose-1', NOW_MS, 'America/New_York'), 'given');
  await advanceTime();
  const entry = findLastGivenEntry(getView(client), medication.id)!;
  const setItem = jest.spyOn(client.dependencies.storage, 'setItem');

  await client.correctDose(entry, { ...entry, actedAt: parseInstant('2027-03-07 23:30') });
  await advanceTime();

  expect(setItem.mock.calls[0]?.[1]).toMatch(/"undoDose".*"logDose"/);
  expect(findLastGivenEntry(getView(client), medication.id)).toMatchObject({ date: '2027-03-07', time: '23:30' });
  expect(getViewStock(client)).toBe(8);
});

describe('a stored queue that cannot be loaded', () => {
  it.each([
    ['is not JSON', '{"formatVersion":1,"val'],
    ['has another format version', '{"formatVersion":2,"value":{"changes":[],"notices":[]}}'],
    ['fails its schema', '{"formatVersion":1,"value":{"changes":[{}],"notices":[]}}'],
  ])('is not overwritten when it %s', async (_, text) => {
    const { client, user } = await setUpSync();
    const dose = getViewDose(client);
    const { values } = client.dependencies.storage;
    values.set(getHouseholdPrefix(user) + QUEUE_KEY, text);

    const restartedClient = await restartTestClient(client);

    expect(restartedClient.store.getState().status).toBe('storageError');
    expect(await restartedClient.logDose(dose, 'given')).toEqual({ isSuccess: false, reason: 'storageFailed' });
    expect(values.get(getHouseholdPrefix(user) + QUEUE_KEY)).toBe(text);
  });

  it('is sent once a read error has passed and start is called again', async () => {
    const { client, call, callServer } = await setUpSync();
    call.mockRejectedValue(OFFLINE_ERROR);
    await client.logDose(getViewDose(client), 'given');
    client.dependencies.storage.shouldFail = ({ type }) => type === 'read';
    const restartedClient = await restartTestClient(client);
    expect(restartedClient.store.getState().status).toBe('storageError');

    client.dependencies.storage.shouldFail = () => false;
    call.mockImplementation(callServer);
    await restartedClient.start();
    await advanceTime();

    expect(restartedClient.store.getState()).toMatchObject({ status: 'signedIn', pendingChanges: [] });
    expect(getViewDose(restartedClient).entries).toHaveLength(1);
  });
});
