import { getNetworkStateAsync } from 'expo-network';

import { networkMonitor } from './network';

jest.mock('expo-network', () => ({ getNetworkStateAsync: jest.fn() }));

it.each([
  [{ isConnected: true, isInternetReachable: true }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: false }, false],
  [{}, true],
])('maps the state %j to %s', async (state, expected) => {
  jest.mocked(getNetworkStateAsync).mockResolvedValue(state);

  expect(await networkMonitor.isConnected()).toBe(expected);
});

it('assumes a connection when the state cannot be read', async () => {
  jest.mocked(getNetworkStateAsync).mockRejectedValue(new Error('ERR_NETWORK_ACCESS'));

  expect(await networkMonitor.isConnected()).toBe(true);
});
