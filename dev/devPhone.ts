import type { Persistence } from 'firebase/auth';
import type { AppClient } from '../src/data/appClient';
import { createFirebaseBackend } from '../src/data/backend/firebaseBackend';
import { createAppClient } from '../src/data/createAppClient';
import type { deviceAdapters } from '../src/data/device/deviceAdapters';
import type { NotificationCenter } from '../src/data/reminders/ports';
import { connectToEmulators } from './connectToEmulators';
import { devClock, devSettings, onSettingChange, type DevClock } from './devSettings';
import { createFakeBilling, type FakeBilling } from './fakes/billing';
import { installOfflineSwitch } from './fakes/offlineSwitch';
import { createFakePush, type FakePush } from './fakes/push';
import { shareSheetStore } from './fakes/shareSheet';

/** The app and its fakes, as the dev menu and the end-to-end tests control them. */
export interface DevPhone<Notifications extends NotificationCenter = NotificationCenter> {
  client: AppClient;
  clock: DevClock;
  settings: typeof devSettings;
  relayUrl: string;
  notifications: Notifications;
  push: FakePush;
  billing: FakeBilling;
  shareSheet: typeof shareSheetStore;
}

interface DevPhoneOptions<Notifications> {
  name: string;
  appAddress: string;
  authPersistence?: Persistence;
  adapters: typeof deviceAdapters;
  notifications: Notifications;
}

/** Creates the app's client against the emulators, with the `Billing` and `Push` fakes and the dev menu's overrides. */
export function createDevPhone<Notifications extends NotificationCenter>(
  options: DevPhoneOptions<Notifications>,
): DevPhone<Notifications> {
  const { name, appAddress, authPersistence, adapters, notifications } = options;
  const { firebase, relayUrl } = connectToEmulators(name, appAddress, authPersistence);
  const push = createFakePush(relayUrl);
  const billing = createFakeBilling();
  const client = createAppClient({
    ...adapters,
    clock: devClock,
    deviceSettings: {
      ...adapters.deviceSettings,
      getTimeZone: () => devSettings.getState().timeZone ?? adapters.deviceSettings.getTimeZone(),
    },
    network: installOfflineSwitch(appAddress, firebase.firestore, adapters.network),
    backend: createFirebaseBackend(firebase),
    notifications,
    push,
    billing,
  });
  onSettingChange(['clockOffsetMs', 'fixedNowMs', 'timeZone'], () => client.refreshEnvironment());
  return {
    client,
    clock: devClock,
    settings: devSettings,
    relayUrl,
    notifications,
    push,
    billing,
    shareSheet: shareSheetStore,
  };
}
