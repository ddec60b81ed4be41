import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { Linking, Share } from 'react-native';

import type { SystemActions } from '../dependencies';

export const systemActions: SystemActions = {
  async shareText(message) {
    await Share.share({ message });
  },
  openSettings: () => Linking.openSettings(),
  playSuccessHaptic() {
    notificationAsync(NotificationFeedbackType.Success).catch((error) => console.warn('Haptic feedback failed', error));
  },
};
