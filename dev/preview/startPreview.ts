import { browserLocalPersistence } from 'firebase/auth';
import { createDevPhone, type DevPhone } from '../devPhone';
import { devClock, devSettings } from '../devSettings';
import { createFakeNotificationCenter, type FakeNotificationCenter } from '../fakes/notifications';
import { signInAsSampleMember } from '../testLogins';
import { createBrowserAdapters } from './browserAdapters';
import { loadPreviewOptions } from './previewOptions';
import { simulateDisplay } from './simulateDisplay';

declare global {
  interface Window {
    /** For the browser console and the end-to-end tests. */
    dosetail: DevPhone<FakeNotificationCenter>;
  }
}

async function signInIfSignedOut(phone: DevPhone, memberIndex: number): Promise<void> {
  await phone.client.start();
  if (phone.client.store.getState().status === 'signedOut') await signInAsSampleMember(phone, memberIndex);
}

/** After a connection error, Firestore's transport loads an image from google.com to test the network. */
function blockRemoteImages(): void {
  const policy = { httpEquiv: 'Content-Security-Policy', content: "img-src 'self' data: blob:" };
  document.head.appendChild(Object.assign(document.createElement('meta'), policy));
}

/** Creates the simulated phone of this browser window. */
export function startPreview(): DevPhone {
  const { phoneName, loginMemberIndex } = loadPreviewOptions();
  simulateDisplay();
  blockRemoteImages();
  const adapters = createBrowserAdapters(phoneName);
  const phone = createDevPhone({
    name: phoneName,
    appAddress: location.host,
    authPersistence: browserLocalPersistence,
    adapters,
    notifications: createFakeNotificationCenter({
      clock: devClock,
      storage: adapters.storage,
      permission: devSettings.getState().initialNotificationPermission,
    }),
  });
  window.dosetail = phone;
  if (loginMemberIndex !== null) void signInIfSignedOut(phone, loginMemberIndex);
  return phone;
}
