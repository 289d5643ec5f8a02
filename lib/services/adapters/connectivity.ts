import {
  addNetworkStateListener,
  getNetworkStateAsync,
  type NetworkState,
  NetworkStateType,
} from 'expo-network';

import type { Connectivity } from '../connectivity';

// On Android, `state.isConnected` is also false for a transport that expo-network does not know.
const isConnected = (state: NetworkState) => state.type !== NetworkStateType.NONE;

export const expoConnectivity: Connectivity = {
  isOnline: async () => isConnected(await getNetworkStateAsync()),
  subscribe(listener) {
    const subscription = addNetworkStateListener((state) => listener(isConnected(state)));
    return () => subscription.remove();
  },
};
