import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { hasReminderActions, type NotificationKind, REMINDER_ACTIONS } from '../../domain/reminders/notification';
import type { NotificationPermission } from '../appState';
import type { Unsubscribe } from '../dependencies';
import type { NotificationCenter, NotificationRequest, NotificationResponse } from '../reminders/ports';
import { createContentData, parseResponse } from './notificationPayloads';

const IOS_PENDING_LIMIT = 64;
/** Android throws at 500 alarms for an app. */
const ANDROID_PENDING_LIMIT = 300;
const CATEGORY_ID = 'dose_reminder';
/** A channel's importance cannot be changed after it is created, so each id has a version. */
const DOSE_CHANNEL_ID = 'dose_reminders_v1';
const REFILL_CHANNEL_ID = 'refill_alerts_v1';
/** Both systems lose a date trigger that is in the past by the time they receive it. */
const MIN_TRIGGER_DELAY_MS = 1000;
/** Android reports an action that started the app to the task too, and only the task's report has the tap time. */
const ANDROID_REPLAY_DELAY_MS = 3000;

function isUrgent(kind: NotificationKind): boolean {
  return kind !== 'refill';
}

/** The channels do nothing on iOS. Android 13 shows its permission prompt only once a channel exists. */
async function registerChannelsAndActions(): Promise<void> {
  await Promise.all([
    Notifications.setNotificationChannelAsync(DOSE_CHANNEL_ID, {
      name: 'Dose reminders',
      importance: Notifications.AndroidImportance.HIGH,
      lockscreenVisibility: Notifications.AndroidNotificationVisibility.PUBLIC,
    }),
    Notifications.setNotificationChannelAsync(REFILL_CHANNEL_ID, {
      name: 'Refill alerts',
      importance: Notifications.AndroidImportance.DEFAULT,
    }),
    Notifications.setNotificationCategoryAsync(
      CATEGORY_ID,
      REMINDER_ACTIONS.map(({ action, label }) => ({
        identifier: action,
        buttonTitle: label,
        options: { opensAppToForeground: false, isAuthenticationRequired: false },
      })),
    ),
  ]);
}

/**
 * Android 13 reports the status `denied` before the first prompt, so `canAskAgain` decides. It also reports `granted`
 * with that status when notifications are switched off in the system settings, where no prompt can help.
 */
function toPermission(response: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (response.status === 'granted') return 'granted';
  return response.canAskAgain && !response.granted ? 'undetermined' : 'denied';
}

function createTrigger({ kind, fireAtMs }: NotificationRequest): Notifications.NotificationTriggerInput {
  const channelId = isUrgent(kind) ? DOSE_CHANNEL_ID : REFILL_CHANNEL_ID;
  if (fireAtMs === null || fireAtMs - Date.now() < MIN_TRIGGER_DELAY_MS) return { channelId };
  return { type: Notifications.SchedulableTriggerInputTypes.DATE, date: fireAtMs, channelId };
}

function subscribeToResponses(listener: (response: NotificationResponse) => Promise<void>): Unsubscribe {
  async function forwardResponse(response: NotificationResponse | null): Promise<void> {
    if (!response) return;
    await listener(response);
    Notifications.clearLastNotificationResponse();
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(
    (payload) => void forwardResponse(parseResponse(payload, false)),
  );
  const lastResponse = parseResponse(Notifications.getLastNotificationResponse(), true);
  let replayTimer: ReturnType<typeof setTimeout> | undefined;
  if (Platform.OS === 'android' && lastResponse && lastResponse.action !== 'open') {
    replayTimer = setTimeout(() => void forwardResponse(lastResponse), ANDROID_REPLAY_DELAY_MS);
  } else {
    void forwardResponse(lastResponse);
  }

  return () => {
    subscription.remove();
    clearTimeout(replayTimer);
  };
}

export function createNotificationCenter(): NotificationCenter {
  // Without a handler, a notification that fires in the foreground is hidden. A silent push has no title.
  Notifications.setNotificationHandler({
    handleNotification: async ({ request }) => {
      const isVisible = Boolean(request.content.title);
      return {
        shouldShowBanner: isVisible,
        shouldShowList: isVisible,
        shouldPlaySound: isVisible,
        shouldSetBadge: false,
      };
    },
  });

  let registration: Promise<void> | null = null;
  function ensureRegistered(): Promise<void> {
    registration ??= registerChannelsAndActions().catch((error: unknown) => {
      registration = null;
      throw error;
    });
    return registration;
  }

  return {
    pendingLimit: Platform.OS === 'ios' ? IOS_PENDING_LIMIT : ANDROID_PENDING_LIMIT,
    getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),
    async requestPermission() {
      await ensureRegistered();
      return toPermission(await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }));
    },
    async schedule(request) {
      await ensureRegistered();
      await Notifications.scheduleNotificationAsync({
        identifier: request.id,
        content: {
          title: request.title,
          body: request.body,
          sound: true,
          data: createContentData(request),
          interruptionLevel: isUrgent(request.kind) ? 'timeSensitive' : 'active',
          ...(hasReminderActions(request) && { categoryIdentifier: CATEGORY_ID }),
        },
        trigger: createTrigger(request),
      });
    },
    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
    dismiss: (id) => Notifications.dismissNotificationAsync(id),
    async listPending() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map(({ identifier, content }) => ({
        id: identifier,
        fireAtMs: Number(content.data?.fireAtMs) || null,
      }));
    },
    async listDeliveredIds() {
      return (await Notifications.getPresentedNotificationsAsync()).map(({ request }) => request.identifier);
    },
    onResponse: subscribeToResponses,
  };
}
