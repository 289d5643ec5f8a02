import type { AppLifecycle } from '@/lib/services/app-lifecycle';

import { createListenerSet } from './listener-set';

export interface FakeAppLifecycle extends AppLifecycle {
  setInForeground(isInForeground: boolean): void;
}

export function createFakeAppLifecycle(): FakeAppLifecycle {
  const listeners = createListenerSet<boolean>();
  let isInForeground = true;
  return {
    isInForeground: () => isInForeground,
    subscribe: listeners.subscribe,
    setInForeground(value) {
      if (value === isInForeground) return;
      isInForeground = value;
      listeners.emit(value);
    },
  };
}
