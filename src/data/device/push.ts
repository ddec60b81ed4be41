import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { silentPushSchema } from '../../domain/api';
import type { Push } from '../reminders/ports';

/** The token is FCM's on Android and APNs's on iOS. A push outside the foreground arrives in the background task. */
export function createPush(): Push {
  return {
    async register() {
      const { data } = await Notifications.getDevicePushTokenAsync();
      return { pushToken: String(data), platform: Platform.OS === 'ios' ? 'ios' : 'android' };
    },
    unregister: () => Notifications.unregisterForNotificationsAsync(),
    onSilent(listener) {
      const subscription = Notifications.addNotificationReceivedListener(({ request }) => {
        const message = silentPushSchema.safeParse(request.content.data).data;
        if (message) void listener(message);
      });
      return () => subscription.remove();
    },
  };
}
