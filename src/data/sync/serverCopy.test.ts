import { generateHousehold } from '../../../dev/seed/generateHousehold';
import {
  createTestClient,
  restartTestClient,
  stopTestClients,
  type TestClient,
} from '../../../dev/testing/createTestClient';
import { commitLog, commitScheduleEdit, getDose } from '../../../dev/testing/doseFixtures';
import {
  buildHouseholdData,
  buildLogDraft,
  buildMedication,
  parseInstant,
  TIME_ZONE,
} from '../../../dev/testing/fixtures';
import {
  advanceTime,
  getView,
  getViewDose,
  MORNING,
  NOW_MS,
  OFFLINE_ERROR,
  setUpSync,
} from '../../../dev/testing/syncFixtures';
import { findLastGivenEntry } from '../../domain/doses/dose';
import { getTodayView } from '../../domain/doses/today';
import { listPets } from '../../domain/householdData';
import { getEffectiveFrom } from '../../domain/medications/medication';
import { PHOTO_URI_PREFIX } from '../../domain/pet';
import { DAY_MS, MINUTE_MS } from '../../domain/time';

const JANUARY_DOSE = '2027-01-10 07:00';
const FEBRUARY_DOSE = '2027-02-10 07:00';

function buildDataWithLogs(...doseTimes: string[]) {
  return doseTimes.reduce((data, time) => commitLog(data, getDose(data, time), time), buildHouseholdData());
}

function listKeys(client: TestClient, keyPart: string) {
  return [...client.dependencies.storage.values.keys()].filter((key) => key.includes(keyPart));
}

function damageValues(client: TestClient, keyPart: string) {
  for (const key of listKeys(client, keyPart)) client.dependencies.storage.values.set(key, '{"formatVersion":1,"va');
}

afterEach(stopTestClients);

describe('loaded months', () => {
  it('loads no history that Today does not need', async () => {
    const { client } = await setUpSync(buildDataWithLogs(JANUARY_DOSE, FEBRUARY_DOSE, MORNING));

    expect(Object.keys(getView(client).doseEntriesByDate)).toEqual(['2027-03-08']);
  });

  it("loads a medication's last Given from an older month", async () => {
    const { client } = await setUpSync(buildDataWithLogs(JANUARY_DOSE, FEBRUARY_DOSE));

    expect(Object.keys(getView(client).doseEntriesByDate)).toEqual(['2027-02-10']);
    expect(client.store.getState().loadedMonths).toEqual(['2027-03']);
  });

  it('loads the previous Given when the last one is undone on another phone', async () => {
    const { client, server } = await setUpSync(buildDataWithLogs(JANUARY_DOSE, FEBRUARY_DOSE));
    const [lastEntry] = getViewDose(client, FEBRUARY_DOSE).entries;

    server.setDocuments({ doseLogs: [{ ...lastEntry!, version: 100, deletedAt: NOW_MS }] });
    await advanceTime();

    expect(findLastGivenEntry(getView(client), 'medication-1')?.date).toBe('2027-01-10');
  });

  it('loads the previous dose of a monthly medication that is resumed offline', async () => {
    const medication = buildMedication({}, { repeat: 'monthly', everyN: 1, startDate: '2027-01-20' });
    const data = buildHouseholdData({ medications: [medication] });
    const givenData = commitLog(data, getDose(data, '2027-02-20 19:00'), '2027-02-20 19:00');
    const { client, call } = await setUpSync(commitScheduleEdit(givenData, '2027-02-25 12:00', { active: false }));
    call.mockRejectedValue(OFFLINE_ERROR);
    const listOverdueDoses = (phone: TestClient) => getTodayView(getView(phone), NOW_MS, TIME_ZONE).carriedOverDoses;

    await client.submitChange({
      type: 'updateMedication',
      medicationId: medication.id,
      fields: {},
      schedule: { active: true },
      effectiveFrom: getEffectiveFrom(NOW_MS, TIME_ZONE),
    });
    await advanceTime();

    expect(listOverdueDoses(client)).toEqual([]);
    expect(listOverdueDoses(await restartTestClient(client))).toEqual([]);
  });

  it('loads the next month as the date approaches it', async () => {
    const { client } = await setUpSync();

    jest.setSystemTime(parseInstant('2027-03-29 23:59'));
    await advanceTime(MINUTE_MS);

    expect(client.store.getState().loadedMonths).toEqual(['2027-03', '2027-04']);
  });

  it('adds a log to the stored ones of a month that is not loaded', async () => {
    const { client, commitAsMember } = await setUpSync(buildDataWithLogs(JANUARY_DOSE, MORNING));
    await commitAsMember(buildLogDraft(getViewDose(client, '2027-01-11 07:00')));
    expect(Object.keys(getView(client).doseEntriesByDate)).toEqual(['2027-03-08']);

    await client.loadHistory({ startDate: '2027-01-10', endDate: '2027-01-11' });

    expect(Object.keys(getView(client).doseEntriesByDate).sort()).toEqual(['2027-01-10', '2027-01-11', '2027-03-08']);
  });
});

describe('damaged values', () => {
  it("reopens the first sync when today's logs are damaged, and downloads them again", async () => {
    const { client, server } = await setUpSync(buildDataWithLogs(MORNING));
    damageValues(client, '/doseLogs/');
    server.isNotifying = false;
    jest.spyOn(client.dependencies.backend, 'fetch').mockRejectedValueOnce(new Error('offline'));

    const restartedClient = await restartTestClient(client);
    expect(restartedClient.store.getState().isFirstSyncComplete).toBe(false);
    await advanceTime(2000);

    expect(restartedClient.store.getState().isFirstSyncComplete).toBe(true);
    expect(getViewDose(restartedClient).entries).toHaveLength(1);
  });

  it.each(['/pets/', '/medications/', '/households', '/memberships', '/syncState', '/givenMonths', '/doseLogs/'])(
    'restores the data after damage to %s',
    async (keyPart) => {
      const { client } = await setUpSync(buildDataWithLogs(JANUARY_DOSE));
      const expectedData = getView(client);
      expect(listKeys(client, keyPart)).not.toEqual([]);
      await client.stop();
      damageValues(client, keyPart);

      const restartedClient = await restartTestClient(client);
      await advanceTime();
      await restartedClient.loadHistory({ startDate: '2027-01-10', endDate: '2027-01-10' });

      expect(getView(restartedClient)).toEqual(expectedData);
    },
  );

  it('reports a read error in the history, and loads it on the next attempt', async () => {
    const { client } = await setUpSync(buildDataWithLogs(JANUARY_DOSE, MORNING));
    const restartedClient = await restartTestClient(client);
    const range = { startDate: '2027-01-10', endDate: '2027-01-10' };
    client.dependencies.storage.shouldFail = ({ type }) => type === 'read';
    expect(await restartedClient.loadHistory(range)).toEqual({ isSuccess: false, reason: 'storageFailed' });

    client.dependencies.storage.shouldFail = () => false;
    await restartedClient.loadHistory(range);

    expect(getViewDose(restartedClient, JANUARY_DOSE).entries).toHaveLength(1);
  });
});

describe('pruning', () => {
  it("erases a deleted pet's medications and history", async () => {
    const { client } = await setUpSync(buildDataWithLogs(JANUARY_DOSE, MORNING));

    await client.submitChange({ type: 'deletePet', petId: 'pet-1' });
    await advanceTime();

    expect(listKeys(client, '/pet-1/')).toEqual([]);
  });

  it('erases the months that no plan can show, and downloads them again if the clock is set back', async () => {
    const { client } = await setUpSync(buildDataWithLogs(JANUARY_DOSE, MORNING));
    jest.setSystemTime(NOW_MS + 365 * DAY_MS);
    const laterClient = await restartTestClient(client);
    expect(listKeys(client, '/doseLogs/').map((key) => key.slice(-7))).toEqual(['2027-03']);

    jest.setSystemTime(NOW_MS);
    await restartTestClient(laterClient);
    await advanceTime();

    expect(listKeys(client, '/doseLogs/').map((key) => key.slice(-7))).toEqual(['2027-03', '2027-01']);
  });
});

it('stores 30 pets with photos and full months of 90 doses a day in values under 200 KB', async () => {
  const data = generateHousehold({ size: 'large', nowMs: NOW_MS, historyDays: 70 });
  for (const pet of listPets(data)) pet.photoUri = PHOTO_URI_PREFIX + 'A'.repeat(80_000);

  const client = await createTestClient({ data, nowMs: NOW_MS });

  expect(listPets(getView(client))).toHaveLength(30);
  expect(client.dependencies.storage.getLargestValueBytes()).toBeLessThan(200_000);
});
