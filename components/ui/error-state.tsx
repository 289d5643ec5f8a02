import { useTranslation } from 'react-i18next';

import { EmptyState } from './empty-state';

export function ErrorState({ message, onRetry }: { message?: string; onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      picture={{ icon: 'alert-circle-outline', tone: 'error' }}
      title={t('common.errorTitle')}
      message={message ?? t('common.readFailed')}
      action={{ label: t('common.retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
}
