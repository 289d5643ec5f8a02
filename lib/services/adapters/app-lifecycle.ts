import { AppState, type AppStateStatus } from 'react-native';

import type { AppLifecycle } from '../app-lifecycle';

// iOS is "inactive" under a system prompt or Control Center, where the app still runs.
const isForegroundState = (state: AppStateStatus) => state !== 'background';

export const nativeAppLifecycle: AppLifecycle = {
  isInForeground: () => isForegroundState(AppState.currentState),
  subscribe(listener) {
    let isInForeground = isForegroundState(AppState.currentState);
    const subscription = AppState.addEventListener('change', (state) => {
      if (isForegroundState(state) === isInForeground) return;
      isInForeground = !isInForeground;
      listener(isInForeground);
    });
    return () => subscription.remove();
  },
};
