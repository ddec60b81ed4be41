import {
  createTestClient,
  restartTestClient,
  stopTestClients,
  type TestClientOptions,
} from '../../../dev/testing/createTestClient';
import { commitLog, getDose } from '../../../dev/testing/doseFixtures';
import {
  buildDoseTimes,
  buildHousehold,
  buildHouseholdData,
  buildMedication,
  HOUSEHOLD_ID,
  MEMBER_ID,
  OWNER_ID,
  parseInstant,
} from '../../../dev/testing/fixtures';
import { deliverAt, listDelivered, listPendingOnDate } from '../../../dev/testing/reminderHelpers';
import type { SilentPush } from '../../domain/api';
import { getDoseAddress } from '../../domain/doses/doseEntry';

const DATE = '2027-03-08';
const EVENING_NOTIFICATIONS = ['19:00 reminder', '19:30 followUp'];
const ALL_NOTIFICATIONS = ['07:00 reminder', '07:30 followUp', ...EVENING_NOTIFICATIONS];
const dose = getDose(buildHouseholdData(), '2027-03-08 07:00');

async function createPhone(options: TestClientOptions = {}) {
  const client = await createTestClient({ nowMs: parseInstant('2027-03-08 06:00'), ...options });
  await client.reminders.reconcile();
  return { client, ...client.dependencies };
}

function buildPush(action: 'given' | 'undone', version: number): SilentPush {
  return { kind: 'dose', householdId: HOUSEHOLD_ID, version, slotId: dose.slotId, ...getDoseAddress(dose), action };
}

afterEach(async () => {
  await stopTestClients();
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe('reconciling', () => {
  it('follows a log after the tap has returned, touching only that dose', async () => {
    jest.useFakeTimers();
    const { client, notifications } = await createPhone();
    const cancel = jest.spyOn(notifications, 'cancel');
    const schedule = jest.spyOn(notifications, 'schedule');

    await client.logDose(dose, 'given');
    expect(cancel).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1000);

    expect(cancel).toHaveBeenCalledTimes(2);
    expect(schedule).not.toHaveBeenCalled();
  });

  it('does not call the OS for a change that no notification depends on', async () => {
    jest.useFakeTimers();
    const { client, notifications, clock } = await createPhone();
    const listDeliveredIds = jest.spyOn(notifications, 'listDeliveredIds');

    clock.setNowMs(parseInstant('2027-03-08 06:05'));
    client.refreshEnvironment();
    await client.updatePreferences({ appearance: 'dark' });
    await jest.advanceTimersByTimeAsync(1000);

    expect(listDeliveredIds).not.toHaveBeenCalled();
  });

  it('ends in the latest state when a change arrives during a slow run', async () => {
    const { client, notifications } = await createPhone();
    const { cancel } = notifications;
    let resumeCancel = (): void => undefined;
    const cancelStarted = new Promise<void>((reportStart) => {
      jest.spyOn(notifications, 'cancel').mockImplementationOnce(async (id) => {
        reportStart();
        await new Promise<void>((resolve) => (resumeCancel = resolve));
        await cancel(id);
      });
    });
    const result = await client.logDose(dose, 'given');
    const firstRun = client.reminders.reconcile();
    await cancelStarted;

    await client.submitChange({
      type: 'undoDose',
      logId: result.isSuccess ? result.changeId : '',
      ...getDoseAddress(dose),
    });
    const secondRun = client.reminders.reconcile();
    await new Promise(setImmediate);
    resumeCancel();
    await Promise.all([firstRun, secondRun]);

    expect((await notifications.listPending())[0]?.fireAtMs).toBe(parseInstant('2027-03-08 07:00'));
  });

  it('schedules the others when the OS refuses one notification, and retries that one', async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => undefined);
    const { client, notifications } = await createPhone();
    jest.spyOn(notifications, 'schedule').mockRejectedValueOnce(new Error('refused'));
    await client.updatePreferences({ leadTimeMinutes: 15 });

    expect(await listPendingOnDate(client, DATE)).toEqual([
      '07:00 reminder',
      '07:30 followUp',
      '18:45 reminder',
      '19:30 followUp',
    ]);
    expect((await listPendingOnDate(client, DATE))[0]).toBe('06:45 reminder');
  });

  it('schedules everything again at launch, because Android can lose the alarms of its list', async () => {
    const { client, notifications } = await createPhone();
    const schedule = jest.spyOn(notifications, 'schedule');

    await (await restartTestClient(client)).reminders.reconcile();

    expect(schedule).toHaveBeenCalledTimes(57);
  });

  it('keeps room for a test reminder with nine doses a day, and refills the window on foreground', async () => {
    const times = buildDoseTimes('07:00', '13:00', '19:00');
    const medications = ['a', 'b', 'c'].map((id) => buildMedication({ id }, { times }));
    const { client, notifications, clock } = await createPhone({ data: buildHouseholdData({ medications }) });

    expect(await client.reminders.sendTestReminder()).toBe(true);
    expect(await notifications.listPending()).toHaveLength(64);
    clock.setNowMs(parseInstant('2027-03-13 06:00'));
    expect((await notifications.getState()).delivered.at(-1)?.kind).toBe('windowEnd');

    expect(await listPendingOnDate(client, '2027-03-13')).toHaveLength(18);
  });

  it('leaves no reminder, pending or on screen, for the last medication once it is removed', async () => {
    const { client, notifications } = await createPhone();
    await deliverAt(client, parseInstant('2027-03-08 07:00'));

    await client.submitChange({ type: 'deleteMedication', medicationId: dose.medicationId });
    await client.reminders.reconcile();

    expect(await notifications.getState()).toMatchObject({ pending: [], delivered: [] });
  });

  it.each([
    [false, '10:00 reminder'],
    [true, '07:00 reminder'],
  ])(
    'after a flight west with isTimeZonePinned %s, the first is the %s in New York',
    async (isTimeZonePinned, expected) => {
      const data = buildHouseholdData({ households: [buildHousehold({ isTimeZonePinned })] });
      const { client, deviceSettings, lifecycle } = await createPhone({ data });

      jest.spyOn(deviceSettings, 'getTimeZone').mockReturnValue('America/Los_Angeles');
      lifecycle.enterForeground();

      expect((await listPendingOnDate(client, DATE))[0]).toBe(expected);
    },
  );

  it.each([
    ['saw it fire and the user cleared it', true],
    ['did not run while it fired', false],
  ])('schedules a reminder again when the clock is set back, after the app %s', async (_name, hasRun) => {
    const { client, notifications, clock } = await createPhone();
    const reminderId = await deliverAt(client, parseInstant('2027-03-08 07:00'));
    if (hasRun) await Promise.all([client.reminders.reconcile(), notifications.dismiss(reminderId)]);

    clock.setNowMs(parseInstant('2027-03-08 06:00'));

    expect(await listPendingOnDate(client, DATE)).toEqual(ALL_NOTIFICATIONS);
  });

  it("follows another member's log without a delay", async () => {
    jest.useFakeTimers();
    const { client, notifications } = await createPhone();
    client.store.setState({ isHistoryComplete: true });

    client.store.setState({ data: commitLog(buildHouseholdData(), dose, '2027-03-08 06:00', MEMBER_ID) });
    await jest.advanceTimersByTimeAsync(0);

    expect((await notifications.listPending())[0]?.fireAtMs).toBe(parseInstant('2027-03-08 19:00'));
  });

  it('schedules once a denied permission is granted', async () => {
    const { client, notifications } = await createPhone();
    await notifications.setPermission('denied');
    expect(await listPendingOnDate(client, DATE)).toEqual([]);

    await notifications.setPermission('granted');

    expect(await listPendingOnDate(client, DATE)).toEqual(ALL_NOTIFICATIONS);
  });
});

describe('the session', () => {
  it('keeps the reminders when the stored data cannot be read', async () => {
    const { client, storage } = await createPhone();
    storage.shouldFail = () => true;

    expect(await listPendingOnDate(await restartTestClient(client), DATE)).toEqual(ALL_NOTIFICATIONS);
  });

  it('keeps the reminders while the household is downloaded again', async () => {
    const { client, storage } = await createPhone();
    await client.stop();
    const lostKeys = [...storage.values.keys()].filter(
      (key) => key.includes('/household/') && !key.endsWith('/reminders'),
    );
    lostKeys.forEach((key) => storage.values.delete(key));

    expect(await listPendingOnDate(await restartTestClient(client), DATE)).toEqual(ALL_NOTIFICATIONS);
  });

  it('registers the device, and on sign-out unregisters it and removes every notification', async () => {
    const { client: firstClient, notifications, backend, push } = await createPhone();
    const saveDevice = jest.spyOn(backend, 'saveDevice');
    const unregister = jest.spyOn(push, 'unregister');
    const client = await restartTestClient(firstClient);
    await client.reminders.reconcile();
    await deliverAt(client, parseInstant('2027-03-08 07:00'));

    await client.signOut();
    await client.reminders.reconcile();

    expect(saveDevice.mock.calls).toMatchObject([[OWNER_ID, client.getDeviceId(), { pushToken: 'fake-user-ana' }]]);
    expect(unregister).toHaveBeenCalledTimes(1);
    expect(await notifications.getState()).toMatchObject({ pending: [], delivered: [] });
  });
});

describe('a push', () => {
  it('silences its dose before the log arrives, also after a restart', async () => {
    const { client, push } = await createPhone();
    await deliverAt(client, parseInstant('2027-03-08 07:00'));

    await push.receive(buildPush('given', 5));

    expect(await listDelivered(client)).toEqual([]);
    expect(await listPendingOnDate(await restartTestClient(client), DATE)).toEqual(EVENING_NOTIFICATIONS);
  });

  it('silences nothing when it arrives after the push of its undo', async () => {
    const { client, push } = await createPhone();

    await push.receive(buildPush('undone', 6));
    await push.receive(buildPush('given', 5));

    expect(await listPendingOnDate(client, DATE)).toEqual(ALL_NOTIFICATIONS);
  });

  it("of an undo does not reopen a dose that this phone's queue has logged", async () => {
    const { client, push } = await createPhone();
    await client.logDose(dose, 'given');

    await push.receive(buildPush('undone', 6));

    expect(await listPendingOnDate(client, DATE)).toEqual(EVENING_NOTIFICATIONS);
  });

  it('in the background is followed by a fetch of the changes', async () => {
    const { push, lifecycle, backend } = await createPhone();
    jest.spyOn(lifecycle, 'isForeground').mockReturnValue(false);
    const fetchDocuments = jest.spyOn(backend, 'fetch');

    await push.receive({ kind: 'schedule', householdId: HOUSEHOLD_ID, version: 5 });

    expect(fetchDocuments).toHaveBeenCalled();
  });

  it('for another household is ignored', async () => {
    const { client, push } = await createPhone();

    await push.receive({ ...buildPush('given', 5), householdId: 'household-2' });

    expect(await listPendingOnDate(client, DATE)).toEqual(ALL_NOTIFICATIONS);
  });
});
