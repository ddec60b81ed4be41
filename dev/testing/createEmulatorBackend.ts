import { randomUUID } from 'node:crypto';

import { Mutex } from 'async-mutex';
import { deleteApp, initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth, inMemoryPersistence } from 'firebase/auth';
import {
  connectFirestoreEmulator,
  disableNetwork,
  type FirestoreSettings,
  initializeFirestore,
} from 'firebase/firestore';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';

import type { Backend } from '../../src/data/backend/backend';
import { createFirebaseBackend } from '../../src/data/backend/firebaseBackend';
import type { Unsubscribe } from '../../src/data/dependencies';
import { getStackAddresses } from '../stack/stackAddresses';

export interface EmulatorBackend extends Backend {
  /** Going online opens no connection: that is the client's job when the network returns. */
  setOnline(isOnline: boolean): Promise<void>;
  dispose(): Promise<void>;
}

interface Listener {
  subscribe(): Unsubscribe;
  unsubscribe: Unsubscribe | null;
}

/** The production backend on a Firebase app of its own, with a switch for the network. */
export function createEmulatorBackend(firestoreSettings: FirestoreSettings = {}): EmulatorBackend {
  const { host, ports, projectId } = getStackAddresses();
  const app = initializeApp({ apiKey: 'emulator', projectId }, randomUUID());
  const auth = initializeAuth(app, { persistence: inMemoryPersistence });
  const firestore = initializeFirestore(app, firestoreSettings);
  const functions = getFunctions(app);
  connectAuthEmulator(auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(firestore, host, ports.firestore);
  connectFunctionsEmulator(functions, host, ports.functions);

  const backend = createFirebaseBackend({ auth, firestore, functions });
  const streamMutex = new Mutex();
  const listeners = new Set<Listener>();
  let isOnline = true;

  /**
   * The emulator keeps the targets of a closed gRPC stream, and later fails commits that try to notify them. So the
   * listeners are removed for the duration of anything that closes the stream.
   */
  function runWithoutListeners(closeStream: () => Promise<void>): Promise<void> {
    return streamMutex.runExclusive(async () => {
      for (const listener of listeners) {
        listener.unsubscribe?.();
        listener.unsubscribe = null;
      }
      await closeStream().finally(() => {
        for (const listener of listeners) listener.unsubscribe ??= listener.subscribe();
      });
    });
  }

  return {
    ...backend,
    call: (name, request) => (isOnline ? backend.call(name, request) : Promise.reject(new Error('isOnline is false'))),
    listen(...parameters) {
      const subscribe = (): Unsubscribe => backend.listen(...parameters);
      const listener: Listener = { subscribe, unsubscribe: subscribe() };
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
        listener.unsubscribe?.();
      };
    },
    reconnect: () => runWithoutListeners(async () => (isOnline ? backend.reconnect() : undefined)),
    signOut: () => runWithoutListeners(() => backend.signOut()),
    async setOnline(value) {
      isOnline = value;
      if (!isOnline) await runWithoutListeners(() => disableNetwork(firestore));
    },
    dispose() {
      isOnline = false;
      return streamMutex.runExclusive(() => deleteApp(app));
    },
  };
}
