import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import {
  connectFirestoreEmulator as connectLiteEmulator,
  getFirestore as getLiteFirestore,
} from 'firebase/firestore/lite';
import { connectFunctionsEmulator } from 'firebase/functions';
import type { FirebaseServices } from '../src/data/backend/firebaseBackend';
import { createFirebaseServices } from '../src/data/device/firebaseServices';
import { DEV_PROJECT_ID, getPorts } from './ports';

interface EmulatorConnection {
  firebase: FirebaseServices;
  relayUrl: string;
}

/** `appAddress` is the `host:port` that served the app. The stack's other ports are at fixed distances from that port. */
export function connectToEmulators(appName: string, appAddress: string, persistence?: Persistence): EmulatorConnection {
  const { hostname, port } = new URL(`http://${appAddress}`);
  const ports = getPorts(Number(port) - getPorts(0).app);
  const getOrigin = (servicePort: number): string => `http://${hostname}:${servicePort}`;

  const app = initializeApp({ apiKey: 'emulator', projectId: DEV_PROJECT_ID }, appName);
  const firebase = createFirebaseServices(app, persistence);
  connectAuthEmulator(firebase.auth, getOrigin(ports.auth), { disableWarnings: true });
  connectFirestoreEmulator(firebase.firestore, hostname, ports.firestore);
  connectLiteEmulator(getLiteFirestore(app), hostname, ports.firestore);
  connectFunctionsEmulator(firebase.functions, hostname, ports.functions);
  return { firebase, relayUrl: getOrigin(ports.relay) };
}
