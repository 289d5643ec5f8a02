import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { ScreenBody } from '@/components/ui/screen-body';
import { Skeleton } from '@/components/ui/skeleton';
import { useAccount, useSyncStatus } from '@/hooks/use-account';

/** Shown until the first sync has delivered the catalog. */
export function CatalogNotLoaded() {
  const { t } = useTranslation();
  const { sync } = useAccount();
  const isSyncing = useSyncStatus('isSyncing');
  return (
    <ScreenBody>
      {isSyncing ? (
        <Skeleton rowCount={7} />
      ) : (
        <EmptyState
          picture={{ icon: 'cloud-off-outline' }}
          title={t('catalog.notLoadedTitle')}
          message={t('catalog.notLoadedMessage')}
          action={{ label: t('common.retry'), icon: 'refresh', onPress: () => sync.syncNow() }}
        />
      )}
    </ScreenBody>
  );
}
