import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { KeepAwake } from '../keep-awake';

const LOCK_TAG = 'guided-session';

// Both calls reject on Android once the activity is destroyed, when there is no screen to keep on.
export const expoKeepAwake: KeepAwake = {
  activate: () => void activateKeepAwakeAsync(LOCK_TAG).catch(() => undefined),
  deactivate: () => void deactivateKeepAwake(LOCK_TAG).catch(() => undefined),
};
