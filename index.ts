import { registerRootComponent } from 'expo';
import { initializeApp } from 'firebase/app';
import { createElement } from 'react';

import { createFirebaseBackend } from './src/data/backend/firebaseBackend';
import { createAppClient } from './src/data/createAppClient';
import { registerBackgroundTasks } from './src/data/device/backgroundTasks';
import { unavailableBilling } from './src/data/device/billing';
import { deviceAdapters } from './src/data/device/deviceAdapters';
import { readFirebaseOptions } from './src/data/device/firebaseConfig';
import { createFirebaseServices } from './src/data/device/firebaseServices';
import { createNotificationCenter } from './src/data/device/notifications';
import { createPush } from './src/data/device/push';
import { PhoneRoot } from './src/ui/PhoneRoot';

const client = createAppClient({
  ...deviceAdapters,
  backend: createFirebaseBackend(createFirebaseServices(initializeApp(readFirebaseOptions()))),
  notifications: createNotificationCenter(),
  push: createPush(),
  billing: unavailableBilling,
});

// The OS can start this module for a notification action or a push, and then mounts no component.
registerBackgroundTasks(client);
registerRootComponent(() => createElement(PhoneRoot, { client }));
