import './swipeable.css';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { appVersion } from '@/lib/services/adapters/app-version';
import { expoConnectivity } from '@/lib/services/adapters/connectivity';
import { expoDeviceLocale } from '@/lib/services/adapters/device-locale';
import { createExpoSoundPlayer } from '@/lib/services/adapters/sound-player';
import { expoSqlStorage } from '@/lib/services/adapters/sql-storage';
import { systemClock } from '@/lib/services/clock';
import type { LayoutDirection } from '@/lib/services/layout-direction';
import type { Services } from '@/lib/services/services';
import type { SoundPlayer } from '@/lib/services/sound-player';

import { consoleCrashReporter } from '../console-crash-reporter';
import { getDevApiUrl } from '../dev-api-url';
import { createDevSocialSignIn } from '../dev-social-sign-in';
import { createFakeAppLifecycle } from '../fake-app-lifecycle';
import { createFakeHaptics } from '../fake-haptics';
import { fakeInputs } from '../fake-inputs';
import { createFakeKeepAwake } from '../fake-keep-awake';
import { createFakeMediaStore } from '../fake-media-store';
import { createFakeNotifier } from '../fake-notifier';
import { createFakeScreenReader } from '../fake-screen-reader';
import { createFakeSoundPlayer } from '../fake-sound-player';
import { createFakeSystemSettings } from '../fake-system-settings';
import { createFaultySqlStorage } from '../faulty-sql-storage';
import { BrowserAnimatedImage } from './browser-animated-image';
import { browserFilePicker, browserFileSharer, downloadToMemory } from './browser-files';
import { browserTokenStore } from './browser-token-store';
import type { HeftwellDev } from './dev-globals';
import { ignoreSvgPropWarnings } from './svg-prop-warnings';

const browserLayoutDirection: LayoutDirection = {
  async apply(direction) {
    document.documentElement.dir = direction;
  },
};

function createBrowserSoundPlayer(): SoundPlayer {
  const expoPlayer = createExpoSoundPlayer();
  return {
    async playTone() {
      // A browser refuses to play audio until the page has been touched.
      if (navigator.userActivation.hasBeenActive) await expoPlayer.playTone();
    },
  };
}

function createControllableServices(): HeftwellDev {
  const appLifecycle = createFakeAppLifecycle();
  document.addEventListener('visibilitychange', () =>
    appLifecycle.setInForeground(!document.hidden),
  );
  return {
    appLifecycle,
    haptics: createFakeHaptics(),
    keepAwake: createFakeKeepAwake(),
    notifier: createFakeNotifier({ clock: systemClock, appLifecycle }),
    soundPlayer: createFakeSoundPlayer(createBrowserSoundPlayer()),
    sqlStorage: createFaultySqlStorage(expoSqlStorage),
    systemSettings: createFakeSystemSettings(),
  };
}

export function createBrowserServices(): Services {
  const baseUrl = globalThis.heftwellApiUrl ?? getDevApiUrl(location.hostname);
  ignoreSvgPropWarnings();
  globalThis.heftwellDev = createControllableServices();
  return {
    ...globalThis.heftwellDev,
    ...fakeInputs,
    AnimatedImage: BrowserAnimatedImage,
    clock: systemClock,
    createId: randomUUID,
    api: { baseUrl },
    tokenStore: browserTokenStore,
    connectivity: expoConnectivity,
    screenReader: createFakeScreenReader(),
    preferenceStore: AsyncStorage,
    deviceLocale: expoDeviceLocale,
    layoutDirection: browserLayoutDirection,
    fileSharer: browserFileSharer,
    filePicker: browserFilePicker,
    mediaStore: createFakeMediaStore((_path, url) => downloadToMemory(url)),
    socialSignIn: createDevSocialSignIn(baseUrl, randomUUID),
    crashReporter: consoleCrashReporter,
    appVersion,
    getFontScale: () => globalThis.heftwellFontScale ?? 1,
  };
}
