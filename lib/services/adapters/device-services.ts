import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { PixelRatio, Platform } from 'react-native';

import { systemClock } from '../clock';
import type { Services } from '../services';
import { ExpoAnimatedImage } from './animated-image';
import { nativeAppLifecycle } from './app-lifecycle';
import { appVersion } from './app-version';
import { expoConnectivity } from './connectivity';
import { expoDeviceLocale } from './device-locale';
import { expoFilePicker } from './file-picker';
import { createExpoFileSharer } from './file-sharer';
import { expoHaptics } from './haptics';
import { expoKeepAwake } from './keep-awake';
import { createNativeLayoutDirection } from './layout-direction';
import { createExpoMediaStore } from './media-store';
import type { SoundFileName } from './notification-requests';
import { createExpoNotifier } from './notifier';
import { nativeScreenReader } from './screen-reader';
import { createExpoSoundPlayer } from './sound-player';
import { expoSqlStorage } from './sql-storage';
import { createExpoSystemSettings } from './system-settings';
import { DialogTimePicker, InlineTimePicker } from './time-picker';
import { createExpoTokenStore } from './token-store';

type DeviceServices = Omit<Services, 'api' | 'socialSignIn' | 'crashReporter'>;

/** Builds the services that need only the phone, and no server or vendor account. */
export function createDeviceServices({ restSound }: { restSound: SoundFileName }): DeviceServices {
  const isAndroid = Platform.OS === 'android';
  return {
    clock: systemClock,
    createId: randomUUID,
    sqlStorage: expoSqlStorage,
    tokenStore: createExpoTokenStore(AsyncStorage),
    connectivity: expoConnectivity,
    appLifecycle: nativeAppLifecycle,
    notifier: createExpoNotifier({ clock: systemClock, preferenceStore: AsyncStorage, restSound }),
    systemSettings: createExpoSystemSettings(),
    soundPlayer: createExpoSoundPlayer(),
    haptics: expoHaptics,
    keepAwake: expoKeepAwake,
    screenReader: nativeScreenReader,
    preferenceStore: AsyncStorage,
    deviceLocale: expoDeviceLocale,
    layoutDirection: createNativeLayoutDirection(AsyncStorage),
    fileSharer: createExpoFileSharer(),
    filePicker: expoFilePicker,
    mediaStore: createExpoMediaStore(),
    appVersion,
    getFontScale: () => PixelRatio.getFontScale(),
    AnimatedImage: ExpoAnimatedImage,
    // Its ref is a React Native TextInput at run time, but is typed as gesture-handler's wrapper.
    SheetTextInput: BottomSheetTextInput as Services['SheetTextInput'],
    TimePicker: isAndroid ? DialogTimePicker : InlineTimePicker,
    timePickerPresentation: isAndroid ? 'dialog' : 'inline',
  };
}
