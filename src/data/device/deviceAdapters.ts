import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import type { AppDependencies } from '../dependencies';
import { dateTimePicker } from './dateTimePicker';
import { deviceSettings } from './deviceSettings';
import { appLifecycle } from './lifecycle';
import { networkMonitor } from './network';
import { pdfExporter } from './pdfExporter';
import { photoPicker } from './photoPicker';
import { systemActions } from './systemActions';

/** The phone's adapters that need no setup. */
export const deviceAdapters: Omit<AppDependencies, 'backend' | 'notifications' | 'push' | 'billing'> = {
  clock: { getNowMs: () => Date.now() },
  createId: () => randomUUID(),
  deviceSettings,
  storage: AsyncStorage,
  network: networkMonitor,
  lifecycle: appLifecycle,
  photoPicker,
  dateTimePicker,
  pdfExporter,
  system: systemActions,
};
