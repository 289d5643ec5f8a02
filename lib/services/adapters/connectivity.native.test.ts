import { getNetworkStateAsync, NetworkStateType } from 'expo-network';

import { expoConnectivity } from './connectivity';

jest.mock('expo-network', () => ({
  ...jest.requireActual('expo-network'),
  getNetworkStateAsync: jest.fn(),
}));

test.each([
  [{ type: NetworkStateType.WIFI, isConnected: true }, true],
  [{ type: NetworkStateType.NONE, isConnected: false }, false],
  [{ type: NetworkStateType.UNKNOWN, isConnected: false }, true],
])('the state %j gives isOnline %s', async (state, expectedValue) => {
  jest.mocked(getNetworkStateAsync).mockResolvedValue(state);
  expect(await expoConnectivity.isOnline()).toBe(expectedValue);
});
