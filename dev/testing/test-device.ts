import type { AuthController } from '@/lib/auth/auth-controller';
import { createAuthController } from '@/lib/auth/auth-controller';
import type { OpenAccount } from '@/lib/auth/auth-state';
import type { SqlStorage } from '@/lib/services/sql-storage';

import { FIXED_LOGIN } from '../api/fixed-user';
import type { InMemoryApi } from '../api/in-memory-api';
import { createFakeDevice } from '../services/fake-device';
import { createMemorySqlStorage } from './database/node-sql-storage';

export function getOpenAccount(auth: AuthController): OpenAccount {
  const state = auth.store.getState();
  if (state.status !== 'signedIn') throw new Error(`Expected signedIn, received ${state.status}`);
  return state.account;
}

/** A phone without screens. It starts timers: use Jest's fake timers, or call `auth.close`. */
export function createTestDevice(
  api: InMemoryApi,
  sqlStorage: SqlStorage = createMemorySqlStorage(),
) {
  const services = { ...createFakeDevice(), api, sqlStorage };
  return { services, auth: createAuthController(services) };
}

/** Returns a test device that has signed in as the fixed user and finished its first sync. */
export async function createSignedInDevice(api: InMemoryApi, sqlStorage?: SqlStorage) {
  const { services, auth } = createTestDevice(api, sqlStorage);
  await auth.signIn(FIXED_LOGIN);
  const account = getOpenAccount(auth);
  await account.sync.syncNow();
  return { services, auth, ...account };
}
