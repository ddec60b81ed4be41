import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';

import { getDose } from '../../../dev/testing/doseFixtures';
import { buildHouseholdData, HOUSEHOLD_ID, parseInstant } from '../../../dev/testing/fixtures';
import type { SilentPush } from '../../domain/api';
import { getDoseSlot } from '../../domain/doses/dose';
import { getDoseAddress } from '../../domain/doses/doseEntry';
import type { NotificationRequest, Reminders } from '../reminders/ports';
import { registerBackgroundTasks } from './backgroundTasks';
import { createContentData } from './notificationPayloads';
import { createNotificationCenter } from './notifications';
import { createPush } from './push';

// The package cannot be loaded without its native modules, so it cannot be mocked automatically.
jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5, HIGH: 6 },
  AndroidNotificationVisibility: { PUBLIC: 1 },
  BackgroundNotificationTaskResult: { NewData: 0, NoData: 1 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  registerTaskAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));
jest.mock('expo-task-manager');
jest.mock('expo-background-task');

const expoNotifications = jest.mocked(Notifications);
const isIos = Platform.OS === 'ios';
const FIRE_AT_MS = parseInstant('2027-03-08 07:00');
const slot = getDoseSlot(getDose(buildHouseholdData(), '2027-03-08 07:00'));
const request: NotificationRequest = {
  id: 'schedule_reminder_1',
  requestId: 'request-1',
  kind: 'reminder',
  title: 'Miso · Insulin',
  body: '2 units at 07:00',
  fireAtMs: FIRE_AT_MS,
  dose: { householdId: HOUSEHOLD_ID, slot },
};
const pushMessage: SilentPush = {
  kind: 'dose',
  householdId: HOUSEHOLD_ID,
  version: 7,
  slotId: slot.slotId,
  ...getDoseAddress(slot),
  action: 'given',
};

/** iOS reports `date` in seconds and reads the trigger back as an interval. The library's types omit these triggers. */
function buildResponsePayload(actionIdentifier: string, content: object = { data: createContentData(request) }) {
  return {
    actionIdentifier,
    notification: {
      date: isIos ? FIRE_AT_MS / 1000 + 0.25 : FIRE_AT_MS + 250,
      request: {
        identifier: request.id,
        content: {
          title: request.title,
          subtitle: null,
          body: request.body,
          sound: 'default',
          categoryIdentifier: 'dose_reminder',
          ...content,
        },
        trigger: isIos
          ? { class: 'UNTimeIntervalNotificationTrigger', type: 'timeInterval', seconds: 3600, repeats: false }
          : { type: 'date', value: FIRE_AT_MS, repeats: false, channelId: 'dose_reminders_v1' },
      },
    },
  } as unknown as Notifications.NotificationResponse;
}

function buildPushTaskPayload(body: string) {
  return isIos
    ? { data: { body, dataString: body }, notification: null, aps: { 'content-available': 1 } }
    : { data: { body, dataString: body }, notification: null, messageId: '0:1', priority: 1, sentTime: FIRE_AT_MS };
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers({ now: parseInstant('2027-03-08 06:00') });
  expoNotifications.registerTaskAsync.mockResolvedValue(null);
  jest.mocked(BackgroundTask.registerTaskAsync).mockResolvedValue();
});
afterEach(() => jest.useRealTimers());

describe('the notification center', () => {
  it('schedules a time-sensitive date trigger on the high-importance channel', async () => {
    await createNotificationCenter().schedule(request);

    expect(expoNotifications.scheduleNotificationAsync.mock.lastCall?.[0]).toMatchObject({
      identifier: 'schedule_reminder_1',
      content: { title: 'Miso · Insulin', categoryIdentifier: 'dose_reminder', interruptionLevel: 'timeSensitive' },
      trigger: { type: 'date', date: FIRE_AT_MS, channelId: 'dose_reminders_v1' },
    });
    expect(expoNotifications.setNotificationChannelAsync).toHaveBeenCalledWith(
      'dose_reminders_v1',
      expect.objectContaining({ importance: Notifications.AndroidImportance.HIGH }),
    );
  });

  it('registers three actions that neither open the app nor need an unlock', async () => {
    await createNotificationCenter().schedule(request);

    const options = { opensAppToForeground: false, isAuthenticationRequired: false };
    expect(expoNotifications.setNotificationCategoryAsync).toHaveBeenCalledWith('dose_reminder', [
      { identifier: 'given', buttonTitle: 'Given', options },
      { identifier: 'snooze', buttonTitle: 'Snooze', options },
      { identifier: 'skipped', buttonTitle: 'Skip', options },
    ]);
  });

  it('presents at once a reminder whose time passed while it was being scheduled', async () => {
    jest.setSystemTime(FIRE_AT_MS + 10);

    await createNotificationCenter().schedule(request);

    expect(expoNotifications.scheduleNotificationAsync.mock.lastCall?.[0].trigger).toEqual({
      channelId: 'dose_reminders_v1',
    });
  });

  it('reads the fire time of a pending notification from its data', async () => {
    expoNotifications.getAllScheduledNotificationsAsync.mockResolvedValue([
      buildResponsePayload('given').notification.request,
    ]);

    expect(await createNotificationCenter().listPending()).toEqual([{ id: request.id, fireAtMs: FIRE_AT_MS }]);
  });

  it("stays within the system's limit", () => {
    expect(createNotificationCenter().pendingLimit).toBe(isIos ? 64 : 300);
  });

  it.each([
    [
      'before the first prompt',
      { status: isIos ? 'undetermined' : 'denied', granted: false, canAskAgain: true },
      'undetermined',
    ],
    ['after a refusal', { status: 'denied', granted: false, canAskAgain: false }, 'denied'],
    ['when switched off in the settings', { status: 'denied', granted: !isIos, canAskAgain: !isIos }, 'denied'],
    ['when allowed', { status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  ])('maps the permission %s', async (_name, response, expectedPermission) => {
    expoNotifications.getPermissionsAsync.mockResolvedValue(response as Notifications.NotificationPermissionsStatus);

    expect(await createNotificationCenter().getPermission()).toBe(expectedPermission);
  });

  it.each([
    ['given', 'given'],
    ['expo.modules.notifications.actions.DEFAULT', 'open'],
  ])('reports the live response %s with its delivery time in milliseconds', (actionIdentifier, action) => {
    const listener = jest.fn().mockResolvedValue(undefined);
    createNotificationCenter().onResponse(listener);

    expoNotifications.addNotificationResponseReceivedListener.mock.lastCall?.[0](
      buildResponsePayload(actionIdentifier),
    );

    expect(listener).toHaveBeenCalledWith({ request, action, deliveredAtMs: FIRE_AT_MS + 250, isReplayed: false });
  });

  it('replays the last response, and clears it only after the listener has stored it', async () => {
    expoNotifications.getLastNotificationResponse.mockReturnValue(buildResponsePayload('given'));
    let finishStoring = (): void => undefined;
    const listener = jest.fn(() => new Promise<void>((resolve) => (finishStoring = resolve)));

    createNotificationCenter().onResponse(listener);
    // On Android the background task, which knows the tap time, goes first.
    expect(listener).toHaveBeenCalledTimes(isIos ? 1 : 0);
    await jest.runAllTimersAsync();

    expect(listener).toHaveBeenCalledWith(expect.objectContaining({ action: 'given', isReplayed: true }));
    expect(expoNotifications.clearLastNotificationResponse).not.toHaveBeenCalled();
    finishStoring();
    await jest.runAllTimersAsync();
    expect(expoNotifications.clearLastNotificationResponse).toHaveBeenCalled();
  });
});

describe('push', () => {
  it("registers the device's own token", async () => {
    expoNotifications.getDevicePushTokenAsync.mockResolvedValue({ type: isIos ? 'ios' : 'android', data: 'token-1' });

    expect(await createPush().register('user-1')).toEqual({ pushToken: 'token-1', platform: Platform.OS });
  });

  it('reports a foreground push, and not a local notification', () => {
    const listener = jest.fn().mockResolvedValue(undefined);
    createPush().onSilent(listener);
    const receiveNotification = expoNotifications.addNotificationReceivedListener.mock.lastCall?.[0];

    receiveNotification?.(buildResponsePayload('given').notification);
    receiveNotification?.(buildResponsePayload('given', { title: null, data: pushMessage }).notification);

    expect(listener.mock.calls).toEqual([[pushMessage]]);
  });
});

describe('the background tasks', () => {
  function registerTasks() {
    const reminders: jest.Mocked<Reminders> = {
      start: jest.fn(),
      stop: jest.fn(),
      reconcile: jest.fn(),
      refresh: jest.fn(),
      handleResponse: jest.fn(),
      handlePush: jest.fn(),
      requestPermission: jest.fn(),
      sendTestReminder: jest.fn(),
    };
    registerBackgroundTasks({ reminders });
    const runTask = (taskName: string | undefined, data: unknown) =>
      jest
        .mocked(TaskManager.defineTask)
        .mock.calls.find(([name]) => name === taskName)?.[1]({
          data,
          error: null,
          executionInfo: { eventId: 'event-1', taskName: taskName ?? '' },
        });
    return {
      reminders,
      runNotificationTask: (data: unknown) => runTask(expoNotifications.registerTaskAsync.mock.lastCall?.[0], data),
      runRefreshTask: () => runTask(jest.mocked(BackgroundTask.registerTaskAsync).mock.lastCall?.[0], null),
    };
  }

  it('listen for responses with no mounted component', () => {
    expect(registerTasks().reminders.start).toHaveBeenCalled();
  });

  it('handle an action whose content is unmapped, as Android sends it', async () => {
    const { reminders, runNotificationTask } = registerTasks();

    await runNotificationTask(
      buildResponsePayload('skipped', { dataString: JSON.stringify(createContentData(request)) }),
    );

    expect(reminders.handleResponse).toHaveBeenCalledWith({
      request,
      action: 'skipped',
      deliveredAtMs: FIRE_AT_MS + 250,
      isReplayed: false,
    });
  });

  it('handle a silent push', async () => {
    const { reminders, runNotificationTask } = registerTasks();

    const result = await runNotificationTask(buildPushTaskPayload(JSON.stringify(pushMessage)));

    expect(reminders.handlePush).toHaveBeenCalledWith(pushMessage);
    expect(result).toBe(Notifications.BackgroundNotificationTaskResult.NewData);
  });

  it.each([null, buildPushTaskPayload('{not json'), buildPushTaskPayload('{"kind":"dose"}')])(
    'ignore the malformed payload %#',
    async (payload) => {
      expect(await registerTasks().runNotificationTask(payload)).toBe(
        Notifications.BackgroundNotificationTaskResult.NoData,
      );
    },
  );

  it('refresh the reminders when the system grants time', async () => {
    const { reminders, runRefreshTask } = registerTasks();

    await runRefreshTask();

    expect(reminders.refresh).toHaveBeenCalled();
  });
});
