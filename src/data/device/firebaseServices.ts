import AsyncStorage from '@react-native-async-storage/async-storage';
import type { FirebaseApp } from 'firebase/app';
import {
  getReactNativePersistence,
  initializeAuth,
  type Persistence,
  type ReactNativeAsyncStorage,
} from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';

import type { FirebaseServices } from '../backend/firebaseBackend';

declare module 'firebase/auth' {
  /** Exported only by the React Native bundle, whose types the `firebase` package does not expose. */
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}

export function createFirebaseServices(
  app: FirebaseApp,
  persistence: Persistence = getReactNativePersistence(AsyncStorage),
): FirebaseServices {
  return { auth: initializeAuth(app, { persistence }), firestore: getFirestore(app), functions: getFunctions(app) };
}
