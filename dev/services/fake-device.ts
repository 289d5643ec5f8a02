import { randomUUID } from 'node:crypto';

import type { Services } from '@/lib/services/services';

import { createFakeAppLifecycle } from './fake-app-lifecycle';
import { createFakeClock } from './fake-clock';
import { createFakeConnectivity } from './fake-connectivity';
import { createFakeCrashReporter } from './fake-crash-reporter';
import { createFakeDeviceLocale } from './fake-device-locale';
import { createFakeFilePicker } from './fake-file-picker';
import { createFakeFileSharer } from './fake-file-sharer';
import { createFakeHaptics } from './fake-haptics';
import { createFakeKeepAwake } from './fake-keep-awake';
import { createFakeMediaStore } from './fake-media-store';
import { createFakeNotifier } from './fake-notifier';
import { createFakePreferenceStore } from './fake-preference-store';
import { createFakeScreenReader } from './fake-screen-reader';
import { createFakeSoundPlayer } from './fake-sound-player';
import { createFakeSystemSettings } from './fake-system-settings';
import { createFakeTokenStore } from './fake-token-store';

/** Every service for a test in Node, except `sqlStorage`, `api` and the input components. */
export function createFakeDevice(clock = createFakeClock()) {
  const appLifecycle = createFakeAppLifecycle();
  return {
    clock,
    createId: (): string => randomUUID(),
    tokenStore: createFakeTokenStore(),
    connectivity: createFakeConnectivity(),
    appLifecycle,
    notifier: createFakeNotifier({ clock, appLifecycle }),
    systemSettings: createFakeSystemSettings(),
    soundPlayer: createFakeSoundPlayer(),
    haptics: createFakeHaptics(),
    keepAwake: createFakeKeepAwake(),
    screenReader: createFakeScreenReader(),
    preferenceStore: createFakePreferenceStore(),
    deviceLocale: createFakeDeviceLocale(),
    layoutDirection: { apply: async () => undefined },
    fileSharer: createFakeFileSharer(),
    filePicker: createFakeFilePicker(),
    mediaStore: createFakeMediaStore(),
    socialSignIn: {
      getProviders: () => ['apple', 'google'],
      signIn: async () => ({ idToken: 'fake-id-token' }),
    },
    crashReporter: createFakeCrashReporter(),
    appVersion: '1.0.0',
    getFontScale: () => 1,
  } satisfies Partial<Services>;
}
