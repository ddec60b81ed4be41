import { disableNetwork, enableNetwork, type Firestore } from 'firebase/firestore';
import type { NetworkMonitor } from '../../src/data/dependencies';
import { devSettings, onSettingChange } from '../devSettings';

/** No transport supports this scheme, so a request for it fails without leaving the device. */
const UNREACHABLE_URL = 'offline://unreachable';

function isOffline(): boolean {
  return devSettings.getState().isOffline;
}

function interceptFetch(isRemoteUrl: (url: string) => boolean): void {
  const systemFetch = globalThis.fetch;
  globalThis.fetch = async (input, init) => {
    const assertOnline = (): void => {
      const url = typeof input === 'object' && 'url' in input ? input.url : String(input);
      if (isOffline() && isRemoteUrl(url)) throw new TypeError('Network request failed: the offline switch is on');
    };
    assertOnline();
    const response = await systemFetch(input, init);
    // A response that arrives after the switch is lost, as it is when a real connection drops.
    assertOnline();
    return response;
  };
}

function interceptXmlHttpRequest(isRemoteUrl: (url: string) => boolean): void {
  globalThis.XMLHttpRequest = class extends XMLHttpRequest {
    override open(method: string, url: string | URL, isAsync = true): void {
      super.open(method, isOffline() && isRemoteUrl(String(url)) ? UNREACHABLE_URL : url, isAsync);
    }
  };
}

/**
 * Makes every HTTP request, except those to the bundler at `appAddress`, fail while `isOffline` is set. It works below
 * the Firebase SDK, so the app meets the errors of a real outage. Returns `systemMonitor` combined with the switch.
 */
export function installOfflineSwitch(
  appAddress: string,
  firestore: Firestore,
  systemMonitor: NetworkMonitor,
): NetworkMonitor {
  const isRemoteUrl = (url: string): boolean => url.startsWith('http') && !url.startsWith(`http://${appAddress}/`);
  interceptFetch(isRemoteUrl);
  interceptXmlHttpRequest(isRemoteUrl);
  onSettingChange(['isOffline'], () => {
    // Closes the open streams. Firestore then retries, and fails, by itself.
    if (isOffline()) void disableNetwork(firestore).then(() => enableNetwork(firestore));
  });

  return {
    isConnected: async () => !isOffline() && (await systemMonitor.isConnected()),
    onChange(listener) {
      const unsubscribes = [
        systemMonitor.onChange((isConnected) => listener(isConnected && !isOffline())),
        onSettingChange(['isOffline'], () => listener(!isOffline())),
      ];
      return () => unsubscribes.forEach((unsubscribe) => unsubscribe());
    },
  };
}
