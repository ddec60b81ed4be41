import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import type { NetworkMonitor } from '../dependencies';

/** An unknown state counts as connected. On Android, a network behind a captive portal is connected but not reachable. */
function hasConnection({ isConnected, isInternetReachable }: NetworkState): boolean {
  return isConnected !== false && isInternetReachable !== false;
}

export const networkMonitor: NetworkMonitor = {
  isConnected: () => getNetworkStateAsync().then(hasConnection, () => true),
  onChange(listener) {
    const subscription = addNetworkStateListener((state) => listener(hasConnection(state)));
    return () => subscription.remove();
  },
};
