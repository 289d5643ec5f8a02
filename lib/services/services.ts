import type { AxiosAdapter } from 'axios';
import type { ComponentType } from 'react';

import type { AnimatedImageProps } from './animated-image';
import type { AppLifecycle } from './app-lifecycle';
import type { Clock } from './clock';
import type { Connectivity } from './connectivity';
import type { CrashReporter } from './crash-reporter';
import type { DeviceLocale } from './device-locale';
import type { FilePicker } from './file-picker';
import type { FileSharer } from './file-sharer';
import type { Haptics } from './haptics';
import type { KeepAwake } from './keep-awake';
import type { LayoutDirection } from './layout-direction';
import type { MediaStore } from './media-store';
import type { Notifier } from './notifier';
import type { PreferenceStore } from './preference-store';
import type { ScreenReader } from './screen-reader';
import type { SheetTextInputProps } from './sheet-text-input';
import type { SocialSignIn } from './social-sign-in';
import type { SoundPlayer } from './sound-player';
import type { SqlStorage } from './sql-storage';
import type { SystemSettings } from './system-settings';
import type { TimePickerPresentation, TimePickerProps } from './time-picker';
import type { TokenStore } from './token-store';

/** Everything that the app needs from the device. Each entry point builds one and passes it in. */
export interface Services {
  clock: Clock;
  /** Returns a random version 4 UUID. */
  createId: () => string;
  sqlStorage: SqlStorage;
  tokenStore: TokenStore;
  connectivity: Connectivity;
  appLifecycle: AppLifecycle;
  api: {
    baseUrl: string;
    /** Replaces axios's HTTP transport. */
    adapter?: AxiosAdapter;
  };
  notifier: Notifier;
  systemSettings: SystemSettings;
  soundPlayer: SoundPlayer;
  haptics: Haptics;
  keepAwake: KeepAwake;
  screenReader: ScreenReader;
  preferenceStore: PreferenceStore;
  deviceLocale: DeviceLocale;
  layoutDirection: LayoutDirection;
  fileSharer: FileSharer;
  filePicker: FilePicker;
  mediaStore: MediaStore;
  socialSignIn: SocialSignIn;
  crashReporter: CrashReporter;
  appVersion: string;
  /** Returns the system's font size setting, where 1 is the default size. */
  getFontScale: () => number;
  AnimatedImage: ComponentType<AnimatedImageProps>;
  /** The text input for bottom sheets, which follow the keyboard only for their own input. */
  SheetTextInput: ComponentType<SheetTextInputProps>;
  TimePicker: ComponentType<TimePickerProps>;
  timePickerPresentation: TimePickerPresentation;
}
