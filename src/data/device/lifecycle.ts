import { AppState } from 'react-native';

import type { AppLifecycle } from '../dependencies';

export const appLifecycle: AppLifecycle = {
  isForeground: () => AppState.currentState === 'active',
  onForeground(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') listener();
    });
    return () => subscription.remove();
  },
};
