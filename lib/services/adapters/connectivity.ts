import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import type { Connectivity } from '../connectivity';

// An unknown state counts as online: a failed request is retried, but an unsent one is not.
const isConnected = (state: NetworkState) => state.isConnected !== false;

export const expoConnectivity: Connectivity = {
  isOnline: async () => isConnected(await getNetworkStateAsync()),
  subscribe(listener) {
    const subscription = addNetworkStateListener((state) => listener(isConnected(state)));
    return () => subscription.remove();
  },
};
