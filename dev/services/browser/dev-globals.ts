import type { FakeAppLifecycle } from '../fake-app-lifecycle';
import type { FakeHaptics } from '../fake-haptics';
import type { FakeKeepAwake } from '../fake-keep-awake';
import type { FakeNotifier } from '../fake-notifier';
import type { FakeSoundPlayer } from '../fake-sound-player';
import type { FakeSystemSettings } from '../fake-system-settings';
import type { FaultySqlStorage } from '../faulty-sql-storage';

/** The stand-ins that a browser test reads and controls through `page.evaluate`. */
export interface HeftwellDev {
  appLifecycle: FakeAppLifecycle;
  haptics: FakeHaptics;
  keepAwake: FakeKeepAwake;
  notifier: FakeNotifier;
  soundPlayer: FakeSoundPlayer;
  sqlStorage: FaultySqlStorage;
  systemSettings: FakeSystemSettings;
}

declare global {
  var heftwellDev: HeftwellDev;
  /** Replaces the API's address if it is set before the app loads. */
  var heftwellApiUrl: string | undefined;
  /** Stands in for the system's font size setting if it is set before the app loads. */
  var heftwellFontScale: number | undefined;
}
