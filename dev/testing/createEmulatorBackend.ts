import { randomUUID } from 'node:crypto';

import { deleteApp, initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth, inMemoryPersistence } from 'firebase/auth';
import { connectFirestoreEmulator, disableNetwork, getFirestore } from 'firebase/firestore';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';

import type { Backend } from '../../src/data/backend/backend';
import { createFirebaseBackend } from '../../src/data/backend/firebaseBackend';
import { getStackAddresses } from '../stack/stackAddresses';

export interface EmulatorBackend extends Backend {
  /** Going online opens no connection: that is the client's job when the network returns. */
  setOnline(isOnline: boolean): Promise<void>;
  dispose(): Promise<void>;
}

/** The production backend on a Firebase app of its own, with a switch for the network. */
export function createEmulatorBackend(): EmulatorBackend {
  const { host, ports, projectId } = getStackAddresses();
  const app = initializeApp({ apiKey: 'emulator', projectId }, randomUUID());
  const auth = initializeAuth(app, { persistence: inMemoryPersistence });
  const firestore = getFirestore(app);
  const functions = getFunctions(app);
  connectAuthEmulator(auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(firestore, host, ports.firestore);
  connectFunctionsEmulator(functions, host, ports.functions);

  const backend = createFirebaseBackend({ auth, firestore, functions });
  let isOnline = true;
  let lastReconnect = Promise.resolve();
  return {
    ...backend,
    call: (name, request) => (isOnline ? backend.call(name, request) : Promise.reject(new Error('isOnline is false'))),
    reconnect: () => (isOnline ? (lastReconnect = backend.reconnect()) : Promise.resolve()),
    async setOnline(value) {
      isOnline = value;
      await lastReconnect;
      if (!isOnline) await disableNetwork(firestore);
    },
    dispose: () => deleteApp(app),
  };
}
