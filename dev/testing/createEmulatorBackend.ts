import { randomUUID } from 'node:crypto';

import { deleteApp, initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth, inMemoryPersistence } from 'firebase/auth';
import {
  connectFirestoreEmulator,
  disableNetwork,
  type FirestoreSettings,
  initializeFirestore,
} from 'firebase/firestore';
import {
  connectFirestoreEmulator as connectLiteEmulator,
  getFirestore as getLiteFirestore,
} from 'firebase/firestore/lite';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';

import type { Backend } from '../../src/data/backend/backend';
import { createFirebaseBackend } from '../../src/data/backend/firebaseBackend';
import { getStackAddresses } from '../stack/stackAddresses';
import { EmulatorListeners, QueryLock } from './emulatorListeners';

export interface EmulatorBackend extends Backend {
  /** Going online opens no connection: that is the client's job when the network returns. */
  setOnline(isOnline: boolean): Promise<void>;
  /** Resolves when the server has answered every listener, so that none can miss the next commit. */
  waitForListeners(): Promise<void>;
  dispose(): Promise<void>;
}

function rejectRequest(): Promise<never> {
  return Promise.reject(new Error('isOnline is false'));
}

/** The production backend on a Firebase app of its own, with a switch for the network. */
export function createEmulatorBackend(
  firestoreSettings: FirestoreSettings = {},
  queryLock = new QueryLock(),
): EmulatorBackend {
  const { host, ports, projectId } = getStackAddresses();
  const app = initializeApp({ apiKey: 'emulator', projectId }, randomUUID());
  const auth = initializeAuth(app, { persistence: inMemoryPersistence });
  const firestore = initializeFirestore(app, firestoreSettings);
  const functions = getFunctions(app);
  connectAuthEmulator(auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(firestore, host, ports.firestore);
  connectLiteEmulator(getLiteFirestore(app), host, ports.firestore);
  connectFunctionsEmulator(functions, host, ports.functions);

  const backend = createFirebaseBackend({ auth, firestore, functions });
  let isOnline = true;
  const listeners = new EmulatorListeners(backend, queryLock, () => isOnline);

  return {
    ...backend,
    call: (name, request) => (isOnline ? backend.call(name, request) : rejectRequest()),
    fetch: (query) => queryLock.runExclusive(() => backend.fetch(query)),
    download: (query) => (isOnline ? backend.download(query) : rejectRequest()),
    listen: (...parameters) => listeners.listen(...parameters),
    reconnect: () => listeners.runDetached(async () => (isOnline ? backend.reconnect() : undefined)),
    signOut: () => listeners.runDetached(() => backend.signOut()),
    waitForListeners: () => listeners.waitUntilAttached(),
    async setOnline(value) {
      isOnline = value;
      if (!isOnline) await listeners.runDetached(() => disableNetwork(firestore));
    },
    dispose() {
      isOnline = false;
      return listeners.runDetached(() => deleteApp(app));
    },
  };
}
