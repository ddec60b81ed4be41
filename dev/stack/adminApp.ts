import { getApps, initializeApp, type App } from 'firebase-admin/app';
import { DEV_PROJECT_ID } from '../ports';
import { setEmulatorEnvironment } from './stackAddresses';

/** Returns the default Admin SDK app, connected to the emulators. */
export function getAdminApp(): App {
  setEmulatorEnvironment();
  return getApps()[0] ?? initializeApp({ projectId: DEV_PROJECT_ID });
}
