import type { AxiosAdapter } from 'axios';

import type { AppLifecycle } from './app-lifecycle';
import type { Clock } from './clock';
import type { Connectivity } from './connectivity';
import type { SqlStorage } from './sql-storage';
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
}
