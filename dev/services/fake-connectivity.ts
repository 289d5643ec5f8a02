import type { Connectivity } from '@/lib/services/connectivity';

import { createListenerSet } from './listener-set';

export interface FakeConnectivity extends Connectivity {
  setOnline(isOnline: boolean): void;
}

export function createFakeConnectivity(): FakeConnectivity {
  const listeners = createListenerSet<boolean>();
  let isOnline = true;
  return {
    isOnline: async () => isOnline,
    subscribe: listeners.subscribe,
    setOnline(value) {
      if (value === isOnline) return;
      isOnline = value;
      listeners.emit(value);
    },
  };
}
