import { useStore } from 'zustand';

import type { OpenAccount } from '@/lib/auth/auth-state';
import type { SyncStatus } from '@/lib/sync/sync-engine';

import { createRequiredContext } from './create-required-context';

export const [AccountContext, useAccount] = createRequiredContext<OpenAccount>('AccountContext');

export function useSyncStatus<Name extends keyof SyncStatus>(name: Name): SyncStatus[Name] {
  return useStore(useAccount().sync.store, (status) => status[name]);
}

/** Returns whether the first sync is still expected to deliver rows, so an empty list is not final. */
export function useIsAccountLoading(): boolean {
  return useStore(
    useAccount().sync.store,
    (status) => !status.hasLoadedAccount && !status.isOffline,
  );
}
