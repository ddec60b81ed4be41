import { buildSeedHousehold } from '../../dev/seed/buildSeedHousehold';
import { writeHousehold } from '../../dev/seed/writeHousehold';
import { createEmulatorClient, type EmulatorClient, setClientOnline } from '../../dev/testing/createEmulatorClient';
import { restartTestClient, stopTestClients } from '../../dev/testing/createTestClient';
import { TIME_ZONE } from '../../dev/testing/fixtures';
import { getView } from '../../dev/testing/syncFixtures';
import { waitUntil } from '../../dev/testing/waitUntil';
import { listDoses, listDosesOnDate } from '../domain/doses/dose';
import { listDuplicateEntries } from '../domain/doses/doseEntry';
import { getAuthorName, listMedications } from '../domain/householdData';
import { assignDoseTimeIds } from '../domain/medications/doseTimes';
import { getCurrentSchedule, getEffectiveFrom, type MedicationFields } from '../domain/medications/medication';
import type { Schedule } from '../domain/medications/schedule';
import { addDays, getInstantMs, getLocalDate } from '../domain/time';

/** The server dates schedule edits by its own clock, so the phones' clocks must not be ahead of it. */
const DATE = addDays(getLocalDate(Date.now(), TIME_ZONE), -1);

function getInstant(time: string) {
  return getInstantMs(DATE, time, TIME_ZONE);
}

/** Ana and Ben share one medication of 1 unit at 07:00 and 19:00, with a stock of 10. It is 06:30. */
async function createPhones() {
  const nowMs = getInstant('06:30');
  const medications = [{ stockCount: 10, schedule: { doseAmount: 1 } }];
  const data = buildSeedHousehold({
    nowMs,
    historyDays: 45,
    members: [{}, { canEdit: true }],
    pets: [{ medications }],
  });
  const [anaUser, benUser] = await writeHousehold(data);
  const [ana, ben] = await Promise.all([anaUser!, benUser!].map((user) => createEmulatorClient(user, { nowMs })));
  return { ana: ana!, ben: ben!, anaUser: anaUser!, benUser: benUser! };
}

function getMedication(client: EmulatorClient) {
  return listMedications(getView(client))[0]!;
}

function getMorningDose(client: EmulatorClient) {
  return listDosesOnDate(getView(client), DATE, TIME_ZONE)[0]!;
}

function listAuthors(client: EmulatorClient) {
  return getMorningDose(client).entries.map(({ byUserId }) => getAuthorName(getView(client), byUserId));
}

async function hasMorningReminder(client: EmulatorClient) {
  const { pending } = await client.dependencies.notifications.getState();
  return pending.some(({ dose }) => dose?.slot.date === DATE && dose.slot.time < '12:00');
}

function editMedication(client: EmulatorClient, fields: Partial<MedicationFields>, schedule: Partial<Schedule> = {}) {
  const effectiveFrom = getEffectiveFrom(client.dependencies.clock.getNowMs(), TIME_ZONE);
  const medicationId = getMedication(client).id;
  return client.submitChange({ type: 'updateMedication', medicationId, fields, schedule, effectiveFrom });
}

function moveMorningDose(client: EmulatorClient, schedule: Partial<Schedule> = {}) {
  const times = assignDoseTimeIds(getCurrentSchedule(getMedication(client)).times, ['08:00', '19:00']);
  return editMedication(client, {}, { ...schedule, times });
}

function waitUntilSent(client: EmulatorClient) {
  return waitUntil(() => client.store.getState().pendingChanges.length === 0);
}

async function goOnlineAndSend(client: EmulatorClient) {
  await setClientOnline(client, true);
  await waitUntilSent(client);
  await client.dependencies.backend.waitForListeners();
}

afterEach(stopTestClients);

it("shows a log on the other member's phone and cancels its reminder there", async () => {
  const { ana, ben } = await createPhones();
  await waitUntil(() => hasMorningReminder(ben));

  await ana.logDose(getMorningDose(ana), 'given');

  await waitUntil(() => expect(listAuthors(ben)).toEqual(['Ana']));
  await waitUntil(async () => expect(await hasMorningReminder(ben)).toBe(false));
});

it('lets the first log to arrive win, and shows both on both phones until the loser answers', async () => {
  const { ana, ben, benUser } = await createPhones();
  await Promise.all([setClientOnline(ana, false), setClientOnline(ben, false)]);
  ana.dependencies.clock.setNowMs(getInstant('07:02'));
  await ana.logDose(getMorningDose(ana), 'given', { changeId: 'log-of-ana' });
  ben.dependencies.clock.setNowMs(getInstant('07:20'));
  await ben.logDose(getMorningDose(ben), 'given');

  await goOnlineAndSend(ben);
  await goOnlineAndSend(ana);

  await waitUntil(() => expect([ana, ben].map(listAuthors)).toEqual([0, 1].map(() => ['Ben', 'Ana'])));
  expect(getMorningDose(ben).entries.map(({ actedAt }) => actedAt)).toEqual(['07:20', '07:02'].map(getInstant));
  expect(ana.store.getState().notices).toMatchObject([{ kind: 'conflict', storedLog: { byUserId: benUser.id } }]);

  await ana.submitChange({ ...getMorningDose(ana), type: 'answerConflict', logId: 'log-of-ana', answer: 'sameDose' });
  await waitUntil(() => expect(listDuplicateEntries(getMorningDose(ben).entries)).toEqual([]));
});

it('logs a double tap once when the response is lost and the queue retries', async () => {
  const { ana } = await createPhones();
  const { backend, lifecycle } = ana.dependencies;
  const callServer = backend.call;
  const call = jest.spyOn(backend, 'call').mockImplementationOnce(async (name, request) => {
    await callServer(name, request);
    throw new Error('the response was lost');
  });
  const dose = getMorningDose(ana);

  await Promise.all([ana.logDose(dose, 'given'), ana.logDose(dose, 'given')]);
  await waitUntil(() => ana.store.getState().isOffline);
  lifecycle.enterForeground();
  await waitUntilSent(ana);

  expect(call).toHaveBeenCalledTimes(2);
  expect(Object.values(getView(ana).doseEntriesByDate).flat()).toHaveLength(1);
  expect(getMedication(ana).stockCount).toBe(9);
  expect(ana.store.getState().notices).toEqual([]);
});

it('merges offline edits of different fields without overwriting the stock', async () => {
  const { ana, ben } = await createPhones();
  await Promise.all([setClientOnline(ana, false), setClientOnline(ben, false)]);
  await editMedication(ana, { name: 'Lantus' });
  await editMedication(ben, { instructions: 'With food' });
  await ben.logDose(getMorningDose(ben), 'given');

  await goOnlineAndSend(ben);
  await goOnlineAndSend(ana);

  const expected = { name: 'Lantus', instructions: 'With food', stockCount: 9 };
  await waitUntil(() => expect([ana, ben].map(getMedication)).toMatchObject([expected, expected]));
});

it('shows past doses with their old schedule and logs on a fresh install', async () => {
  const { ana, benUser } = await createPhones();
  const pastDate = addDays(DATE, -40);
  await ana.logDose(listDosesOnDate(getView(ana), pastDate, TIME_ZONE)[0]!, 'given');
  await moveMorningDose(ana, { doseAmount: 2.5 });
  await waitUntilSent(ana);

  const newPhone = await createEmulatorClient(benUser, { nowMs: getInstant('06:40') });
  await waitUntil(() => newPhone.store.getState().isHistoryComplete);
  await newPhone.loadHistory({ startDate: pastDate, endDate: DATE });

  const doses = listDoses(getView(newPhone), { startDate: pastDate, endDate: DATE }, TIME_ZONE);
  expect(doses[0]).toMatchObject({ time: '07:00', doseAmount: 1, entries: [{ action: 'given' }] });
  expect(doses.at(-4)).toMatchObject({ time: '07:00', doseAmount: 1, entries: [] });
  expect(doses.at(-2)).toMatchObject({ time: '08:00', doseAmount: 2.5 });
});

it('treats logs under the old and the new time of a moved dose as one dose', async () => {
  const { ana, ben } = await createPhones();
  await setClientOnline(ben, false);
  await moveMorningDose(ana);
  await ben.logDose(getMorningDose(ben), 'given');
  await ana.logDose(getMorningDose(ana), 'given');
  await waitUntilSent(ana);

  await goOnlineAndSend(ben);

  await waitUntil(() => expect([ana, ben].map(listAuthors)).toEqual([0, 1].map(() => ['Ana', 'Ben'])));
  expect(listDosesOnDate(getView(ben), DATE, TIME_ZONE).map(({ time }) => time)).toEqual(['08:00', '19:00']);
});

it('keeps the dose given, with one deduction and no reminder, when the first of two logs is undone', async () => {
  const { ana, ben } = await createPhones();
  await ana.logDose(getMorningDose(ana), 'given', { changeId: 'log-of-ana' });
  await waitUntil(() => listAuthors(ben).length === 1);
  await ben.logDose(getMorningDose(ben), 'given', { answer: 'givenToo' });
  await waitUntilSent(ben);

  await ana.submitChange({ ...getMorningDose(ana), type: 'undoDose', logId: 'log-of-ana' });
  await waitUntilSent(ana);

  await waitUntil(() => expect([ana, ben].map(listAuthors)).toEqual([['Ben'], ['Ben']]));
  await waitUntil(() => expect([ana, ben].map(getMedication)).toMatchObject([{ stockCount: 9 }, { stockCount: 9 }]));
  await waitUntil(async () => expect(await Promise.all([ana, ben].map(hasMorningReminder))).toEqual([false, false]));
});

it("takes the household, its data and its reminders off a removed member's open app", async () => {
  const { ana, ben, benUser } = await createPhones();
  await waitUntil(() => hasMorningReminder(ben));
  const { storage, notifications } = ben.dependencies;

  await ana.removeMember(benUser.id);

  await waitUntil(() => expect(ben.store.getState().notices).toMatchObject([{ kind: 'removedFromHousehold' }]));
  await waitUntil(async () => expect(await notifications.listPending()).toEqual([]));
  expect(getView(ben).pets).toEqual({});
  expect([...storage.values.values()].join()).not.toContain('Insulin');
});

it("signs the user's other phone out when the account is deleted", async () => {
  const { ben, benUser } = await createPhones();
  const secondPhone = await createEmulatorClient(benUser);

  expect(await ben.deleteAccount()).toEqual({ isSuccess: true });

  await waitUntil(() => expect(secondPhone.store.getState()).toMatchObject({ status: 'signedOut', data: null }));
});

it('erases a phone that was closed during the deletion and has lost its sign-in', async () => {
  const { ben, benUser } = await createPhones();
  const closedPhone = await createEmulatorClient(benUser);
  await closedPhone.stop();
  await ben.deleteAccount();
  await closedPhone.dependencies.backend.signOut();

  const reopenedPhone = await restartTestClient(closedPhone);

  await waitUntil(() => expect(reopenedPhone.store.getState()).toMatchObject({ status: 'signedOut', data: null }));
});
