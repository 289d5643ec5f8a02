import { useStore } from 'zustand';

import type { IconName } from '@/components/ui/icon';
import type { Tone } from '@/components/ui/tones';
import { useAccount } from '@/hooks/use-account';
import { useWriteErrorHandler } from '@/hooks/use-database';
import type { SyncStatus } from '@/lib/sync/sync-engine';

export const SYNC_STATE_STYLES = {
  failed: { icon: 'cloud-alert-outline', tone: 'error' },
  storageError: { icon: 'database-alert-outline', tone: 'error' },
  offline: { icon: 'cloud-off-outline', tone: 'warning' },
  syncing: { icon: 'cloud-sync-outline', tone: 'accent' },
  pending: { icon: 'cloud-upload-outline', tone: 'accent' },
  synced: { icon: 'cloud-check-outline', tone: 'success' },
} satisfies Record<string, { icon: IconName; tone: Tone }>;

type SyncState = keyof typeof SYNC_STATE_STYLES;

function getSyncState(status: SyncStatus): SyncState {
  if (status.hasStorageError) return 'storageError';
  if (status.failedCount > 0) return 'failed';
  if (status.isOffline) return 'offline';
  if (status.isSyncing) return 'syncing';
  return status.pendingCount > 0 || status.lastSyncedAt === null ? 'pending' : 'synced';
}

export function useSyncState(): SyncState {
  return useStore(useAccount().sync.store, getSyncState);
}

export function useRetryFailedRows(): () => Promise<void> {
  const { sync } = useAccount();
  const handleWriteError = useWriteErrorHandler();
  return () => sync.retryFailedRows().catch(handleWriteError);
}
