import { getNetworkStateAsync } from 'expo-network';

import { expoConnectivity } from './connectivity';

jest.mock('expo-network', () => ({ getNetworkStateAsync: jest.fn() }));

test.each([
  [true, true],
  [false, false],
  [undefined, true],
])('isConnected %s gives isOnline %s', async (isConnected, expectedValue) => {
  jest.mocked(getNetworkStateAsync).mockResolvedValue({ isConnected });
  expect(await expoConnectivity.isOnline()).toBe(expectedValue);
});
