import { useTranslation } from 'react-i18next';

import { useSyncStatus } from '@/hooks/use-account';

import { Banner } from './ui/banner';

export function OfflineBanner({ className }: { className?: string }) {
  const { t } = useTranslation();
  const isOffline = useSyncStatus('isOffline');
  if (!isOffline) return null;
  return <Banner icon="cloud-off-outline" message={t('common.offline')} className={className} />;
}
