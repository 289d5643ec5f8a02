import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount, useIsAccountLoading, useSyncStatus } from '@/hooks/use-account';

import { EmptyState } from './ui/empty-state';

interface NotLoadedViewProps {
  title: string;
  message: string;
  skeleton: ReactNode;
}

/** Stands in for content that has not synced yet: `skeleton` while it loads, or else a retry. */
export function NotLoadedView({ title, message, skeleton }: NotLoadedViewProps) {
  const { t } = useTranslation();
  const { sync } = useAccount();
  const isSyncing = useSyncStatus('isSyncing');
  if (useIsAccountLoading()) return skeleton;
  return (
    <EmptyState
      picture={{ icon: 'cloud-off-outline' }}
      title={title}
      message={message}
      action={{
        label: t('common.retry'),
        icon: 'refresh',
        isLoading: isSyncing,
        onPress: sync.syncNow,
      }}
    />
  );
}
