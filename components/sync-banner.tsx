import { useTranslation } from 'react-i18next';

import { useSyncStatus } from '@/hooks/use-account';

import { Banner } from './ui/banner';

/** Says why sync is not running: a failed write on the device, or no connection. */
export function SyncBanner({ className }: { className?: string }) {
  const { t } = useTranslation();
  const isOffline = useSyncStatus('isOffline');
  const hasStorageError = useSyncStatus('hasStorageError');
  if (hasStorageError) {
    const message = t('profile.sync.hints.storageError');
    return (
      <Banner icon="database-alert-outline" tone="error" message={message} className={className} />
    );
  }
  if (!isOffline) return null;
  return <Banner icon="cloud-off-outline" message={t('common.offline')} className={className} />;
}
