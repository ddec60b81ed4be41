import { getFirestore } from 'firebase-admin/firestore';

import { fetchPushMessages } from '../../../dev/relay/relayClient';
import { buildSeedHousehold } from '../../../dev/seed/buildSeedHousehold';
import { writeHousehold } from '../../../dev/seed/writeHousehold';
import { getAdminApp } from '../../../dev/stack/adminApp';
import { getStackAddresses } from '../../../dev/stack/stackAddresses';
import { createEmulatorClient, setClientOnline } from '../../../dev/testing/createEmulatorClient';
import { stopTestClients, type TestClient } from '../../../dev/testing/createTestClient';
import { getDose } from '../../../dev/testing/doseFixtures';
import { TIME_ZONE } from '../../../dev/testing/fixtures';
import { deliverAt, listDelivered, listPendingOnDate } from '../../../dev/testing/reminderHelpers';
import { waitUntil } from '../../../dev/testing/waitUntil';
import { type SilentPush, silentPushSchema } from '../../domain/api';
import { getDoseAddress } from '../../domain/doses/doseEntry';
import { getEffectiveFrom } from '../../domain/medications/medication';
import { addDays, getInstantMs, getLocalDate } from '../../domain/time';

/** Yesterday, so that every time of day is in the past for the server. */
const DATE = addDays(getLocalDate(Date.now(), TIME_ZONE), -1);
const EVENING_NOTIFICATIONS = ['19:00 reminder', '19:30 followUp'];
const ALL_NOTIFICATIONS = ['07:00 reminder', '07:30 followUp', ...EVENING_NOTIFICATIONS];
const SYNC_TIMEOUT_MS = 20_000;

const getTimeMs = (time: string) => getInstantMs(DATE, time, TIME_ZONE);

/** The phones receive a push only when a test passes it to `push.receive`. */
async function createPhones() {
  const nowMs = getTimeMs('06:00');
  const data = buildSeedHousehold({ nowMs, members: [{}, {}], pets: [{ medications: [{}] }] });
  const [ana, ben] = await Promise.all(
    (await writeHousehold(data)).map((user) => createEmulatorClient(user, { nowMs })),
  );
  if (!ana || !ben) throw new Error('the household must have two members');
  await Promise.all([ana.reminders.reconcile(), ben.reminders.reconcile()]);
  return { ana, ben, dose: getDose(data, `${DATE} 07:00`) };
}

async function synchronizeInOrder(...clients: TestClient[]) {
  for (const client of clients) await client.synchronize(SYNC_TIMEOUT_MS);
}

async function fetchFirstPush({ store }: TestClient): Promise<SilentPush> {
  let messages: unknown[] = [];
  await waitUntil(async () => {
    messages = await fetchPushMessages(getStackAddresses().relayUrl, store.getState().user?.id ?? '');
    return messages.length > 0;
  });
  return silentPushSchema.parse(messages[0]);
}

async function listDeliveredTitles(client: TestClient) {
  return (await listDelivered(client)).map(({ title }) => title);
}

afterEach(stopTestClients);

it("silences a phone whose listener is down with the server's push", async () => {
  const { ana, ben, dose } = await createPhones();
  await setClientOnline(ben, false);
  await ana.logDose(dose, 'given');

  await ben.dependencies.push.receive(await fetchFirstPush(ben));

  expect(await listPendingOnDate(ben, DATE)).toEqual(EVENING_NOTIFICATIONS);
});

it('returns the reminder to both phones after an undo, and a push delayed past it silences nothing', async () => {
  const { ana, ben, dose } = await createPhones();
  const result = await ana.logDose(dose, 'given');
  await synchronizeInOrder(ana, ben);
  expect(await listPendingOnDate(ben, DATE)).toEqual(EVENING_NOTIFICATIONS);
  await ana.submitChange({ type: 'undoDose', logId: result.isSuccess ? result.changeId : '', ...getDoseAddress(dose) });
  await synchronizeInOrder(ana, ben);
  const delayedPush = await fetchFirstPush(ben);

  await ben.dependencies.push.receive(delayedPush);

  expect(delayedPush).toMatchObject({ action: 'given', slotId: dose.slotId });
  expect(await listPendingOnDate(ana, DATE)).toEqual(ALL_NOTIFICATIONS);
  expect(await listPendingOnDate(ben, DATE)).toEqual(ALL_NOTIFICATIONS);
});

it("keeps the reminder of a dose that an edit moved to a delayed push's slot", async () => {
  const { ana, ben, dose } = await createPhones();
  await ana.logDose(dose, 'given');
  const delayedPush = await fetchFirstPush(ben);
  const times = [
    { doseTimeId: dose.doseTimeId, time: '06:00' },
    { doseTimeId: 't1900', time: '07:00' },
  ];
  await ana.submitChange({
    type: 'updateMedication',
    medicationId: dose.medicationId,
    fields: {},
    schedule: { times },
    effectiveFrom: getEffectiveFrom(getTimeMs('06:00'), TIME_ZONE),
  });
  await synchronizeInOrder(ana, ben);

  await ben.dependencies.push.receive(delayedPush);

  expect(await listPendingOnDate(ben, DATE)).toEqual(['07:00 reminder', '07:30 followUp']);
});

it.each([
  ['given', ['Logged twice: Miso · Insulin']],
  ['skipped', []],
] as const)(
  'with the push dropped, fires the reminder and settles %s as a conflict',
  async (action, expectedAnaTitles) => {
    const { ana, ben, dose } = await createPhones();
    await setClientOnline(ben, false);
    ana.dependencies.clock.setNowMs(getTimeMs('06:55'));
    await ana.logDose(dose, 'given');
    await synchronizeInOrder(ana);

    const handledAction = ben.dependencies.notifications.performAction(
      await deliverAt(ben, getTimeMs('07:00')),
      action,
    );
    await waitUntil(() => ben.store.getState().pendingChanges.length === 1);
    await setClientOnline(ben, true);
    await handledAction;
    await synchronizeInOrder(ben, ana);

    expect(await listDeliveredTitles(ben)).toEqual(['Already given by Ana at 06:55']);
    expect(await listDeliveredTitles(ana)).toEqual(expectedAnaTitles);
  },
);

it("removes the household's reminders from the phone of a removed member", async () => {
  const { ana, ben } = await createPhones();
  const { id: userId = '', householdId } = ben.store.getState().user ?? {};
  await deliverAt(ben, getTimeMs('07:00'));

  await ana.removeMember(userId);
  await waitUntil(() => ben.store.getState().user?.householdId !== householdId);

  expect(await listDelivered(ben)).toEqual([]);
  expect(await ben.dependencies.notifications.listPending()).toEqual([]);
});

it('registers the device while its user is signed in', async () => {
  const { ana } = await createPhones();
  const device = getFirestore(getAdminApp()).doc(`users/${ana.store.getState().user?.id}/devices/${ana.getDeviceId()}`);
  await waitUntil(async () => (await device.get()).exists);

  await ana.signOut();

  expect((await device.get()).exists).toBe(false);
});
