import {
  createTestClient,
  restartTestClient,
  stopTestClients,
  type TestClient,
} from '../../../dev/testing/createTestClient';
import { commitLog, getDose } from '../../../dev/testing/doseFixtures';
import {
  buildDoseTimes,
  buildHouseholdData,
  buildMedication,
  MEMBER_ID,
  parseInstant,
  TIME_ZONE,
} from '../../../dev/testing/fixtures';
import { deliverAt, listDelivered, listPendingOnDate } from '../../../dev/testing/reminderHelpers';
import { listDoseEntries } from '../../domain/doses/dose';
import { getDoseAddress } from '../../domain/doses/doseEntry';
import type { HouseholdData } from '../../domain/householdData';
import { getEffectiveFrom } from '../../domain/medications/medication';

const DATE = '2027-03-08';
const EVENING_NOTIFICATIONS = ['19:00 reminder', '19:30 followUp'];
const dose = getDose(buildHouseholdData(), '2027-03-08 07:00');

/** Returns a phone with no server, at 07:02, with the 07:00 reminder on screen. */
async function createPhone(data?: HouseholdData) {
  const client = await createTestClient({ data, nowMs: parseInstant('2027-03-08 06:00') });
  await client.reminders.reconcile();
  const reminderId = await deliverAt(client, parseInstant('2027-03-08 07:02'));
  return { client, reminderId, ...client.dependencies };
}

function listEntries({ store }: TestClient) {
  const { data } = store.getState();
  return data ? listDoseEntries(data, dose) : [];
}

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => undefined));
afterEach(async () => {
  await stopTestClients();
  jest.restoreAllMocks();
});

describe('Given and Skip', () => {
  it.each(['given', 'skipped'] as const)('logs %s at the tap time and cancels the follow-up', async (action) => {
    const { client, notifications, reminderId } = await createPhone();

    await notifications.performAction(reminderId, action);

    expect(listEntries(client)).toMatchObject([
      { action, actedAt: parseInstant('2027-03-08 07:02'), isTimeApproximate: false },
    ]);
    expect(await listPendingOnDate(client, DATE)).toEqual(EVENING_NOTIFICATIONS);
    expect(await listDelivered(client)).toEqual([]);
  });

  it('is stored before any request when the app was not running, with the delivery time as approximate', async () => {
    const { client, notifications, reminderId, backend, storage, clock } = await createPhone();
    await client.stop();
    const response = await notifications.performActionWhileClosed(reminderId, 'given');
    clock.setNowMs(parseInstant('2027-03-08 07:20'));
    const storedTextAtRequest = new Promise<string>((resolve) => {
      jest.spyOn(backend, 'call').mockImplementation(() => {
        resolve([...storage.values.values()].join());
        return Promise.reject(new Error('offline'));
      });
    });

    const restartedClient = await restartTestClient(client);

    expect(await storedTextAtRequest).toContain(`"changeId":"${response.request.requestId}-given"`);
    expect(listEntries(restartedClient)).toMatchObject([
      { actedAt: parseInstant('2027-03-08 07:00'), isTimeApproximate: true },
    ]);
  });

  it('is logged once when the task, the listener and a later replay all deliver it', async () => {
    const { client, notifications, reminderId } = await createPhone();
    const replay = await notifications.performActionWhileClosed(reminderId, 'given');
    const live = { ...replay, isReplayed: false };

    await Promise.all([client.reminders.handleResponse(live), client.reminders.handleResponse(live)]);
    const restartedClient = await restartTestClient(client);
    await restartedClient.reminders.handleResponse(replay);

    expect(restartedClient.store.getState().pendingChanges).toHaveLength(1);
    expect(await listDelivered(restartedClient)).toEqual([]);
  });

  it('is logged once after a crash between the log and its marker', async () => {
    const { client, notifications, reminderId, storage } = await createPhone();
    storage.shouldFail = ({ type, key }) => type === 'write' && key.endsWith('/reminders');
    const response = await notifications.performAction(reminderId, 'given');
    storage.shouldFail = () => false;

    const restartedClient = await restartTestClient(client);
    await restartedClient.reminders.handleResponse({ ...response, isReplayed: true });

    expect(restartedClient.store.getState().pendingChanges).toHaveLength(1);
    expect(await listDelivered(restartedClient)).toEqual([]);
  });

  it('stays undone when it is replayed after an undo', async () => {
    const { client, notifications, reminderId } = await createPhone();
    const response = await notifications.performAction(reminderId, 'given');
    await client.submitChange({
      type: 'undoDose',
      logId: listEntries(client)[0]?.logId ?? '',
      ...getDoseAddress(dose),
    });

    const restartedClient = await restartTestClient(client);
    await restartedClient.reminders.handleResponse({ ...response, isReplayed: true });

    expect(listEntries(restartedClient)).toEqual([]);
  });

  it('leaves the follow-up to fire when the OS never delivers the action', async () => {
    const { client, notifications, reminderId, clock } = await createPhone();
    await client.stop();
    await notifications.performActionWhileClosed(reminderId, 'given');

    clock.setNowMs(parseInstant('2027-03-08 07:30'));

    expect((await notifications.getState()).delivered).toMatchObject([{ kind: 'followUp' }]);
  });

  it.each([
    ['given', 'Miso · Insulin. Logged twice. Tap to say whether it was the same dose.'],
    ['skipped', 'Miso · Insulin. Tap for details.'],
    ['snooze', 'Miso · Insulin. Tap for details.'],
  ] as const)('answers %s on a dose that is already logged with one notification', async (action, body) => {
    const { notifications, reminderId } = await createPhone();
    const response = await notifications.performAction(reminderId, 'open');
    const data = commitLog(buildHouseholdData(), dose, '2027-03-08 07:01', MEMBER_ID);
    const client = await createTestClient({ data, nowMs: parseInstant('2027-03-08 07:02') });

    await client.reminders.handleResponse({ ...response, action });

    expect(await listDelivered(client)).toMatchObject([{ title: 'Already given by Ben at 07:01', body }]);
  });
});

describe('a failed store', () => {
  it.each(['given', 'snooze'] as const)('of %s tells the user and keeps the follow-up', async (action) => {
    const { client, notifications, reminderId, storage } = await createPhone();
    storage.shouldFail = ({ type }) => type === 'write';

    await notifications.performAction(reminderId, action);

    expect(listEntries(client)).toEqual([]);
    expect(await listDelivered(client)).toMatchObject([{ title: 'Not saved: Miso · Insulin' }]);
    expect(await listPendingOnDate(client, DATE)).toEqual(['07:30 followUp', ...EVENING_NOTIFICATIONS]);
  });

  it('tells the user when the storage cannot be read at launch', async () => {
    const { client, notifications, reminderId, storage } = await createPhone();
    storage.shouldFail = () => true;
    const restartedClient = await restartTestClient(client);

    await notifications.performAction(reminderId, 'given');

    expect(await listDelivered(restartedClient)).toMatchObject([{ kind: 'failure' }]);
  });
});

describe('Snooze', () => {
  it('logs nothing, and is not extended by a repeated delivery after a restart', async () => {
    const { client, notifications, reminderId, clock } = await createPhone();
    const response = await notifications.performAction(reminderId, 'snooze');
    clock.setNowMs(parseInstant('2027-03-08 07:08'));

    const restartedClient = await restartTestClient(client);
    await restartedClient.reminders.handleResponse({ ...response, isReplayed: true });

    expect(listEntries(restartedClient)).toEqual([]);
    expect(await listPendingOnDate(restartedClient, DATE)).toEqual([
      '07:12 snooze',
      '07:30 followUp',
      ...EVENING_NOTIFICATIONS,
    ]);
  });

  it('survives the removal of another medication', async () => {
    const medications = [buildMedication({ id: 'medication-2', name: 'Gabapentin' }), buildMedication()];
    const { client, notifications, reminderId } = await createPhone(buildHouseholdData({ medications }));
    await notifications.performAction(reminderId, 'snooze');

    await client.submitChange({ type: 'deleteMedication', medicationId: 'medication-2' });

    expect(await listPendingOnDate(client, DATE)).toEqual(['07:12 snooze', '07:30 followUp', ...EVENING_NOTIFICATIONS]);
    expect(await listDelivered(client)).toEqual([]);
  });

  it('survives an edit of another medication', async () => {
    const medications = [
      buildMedication({ id: 'medication-2', name: 'Gabapentin' }, { times: buildDoseTimes('12:00') }),
      buildMedication(),
    ];
    const { client, clock, notifications, reminderId } = await createPhone(buildHouseholdData({ medications }));
    await notifications.performAction(reminderId, 'snooze');

    await client.submitChange({
      type: 'updateMedication',
      medicationId: 'medication-2',
      fields: {},
      schedule: { times: [{ doseTimeId: 't1200', time: '13:00' }] },
      effectiveFrom: getEffectiveFrom(clock.getNowMs(), TIME_ZONE),
    });

    expect((await listPendingOnDate(client, DATE)).slice(0, 3)).toEqual([
      '07:12 snooze',
      '07:30 followUp',
      '13:00 reminder',
    ]);
  });

  it('is cancelled by a log', async () => {
    const { client, notifications, reminderId } = await createPhone();
    await notifications.performAction(reminderId, 'snooze');

    await client.logDose(dose, 'given');

    expect(await listPendingOnDate(client, DATE)).toEqual(EVENING_NOTIFICATIONS);
  });
});

it("requests the dose's details on a tap on the body", async () => {
  const { client, notifications, reminderId } = await createPhone();

  await notifications.performAction(reminderId, 'open');

  expect(client.store.getState()).toMatchObject({ requestedDose: getDoseAddress(dose), pendingChanges: [] });
});
