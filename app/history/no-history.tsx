import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { NotLoadedView } from '@/components/not-loaded-view';
import { EmptyState } from '@/components/ui/empty-state';
import { Skeleton } from '@/components/ui/skeleton';
import { useSyncStatus } from '@/hooks/use-account';

const EMPTY_STATES = {
  sessions: { illustration: 'squat', keyPrefix: 'history' },
  progress: { illustration: 'curl', keyPrefix: 'progress' },
  records: { illustration: 'press', keyPrefix: 'progress.records' },
} as const;

export function HistorySkeleton() {
  return <Skeleton heroHeight={300} rowCount={3} />;
}

function HistoryNotLoaded() {
  const { t } = useTranslation();
  return (
    <NotLoadedView
      title={t('history.notLoadedTitle')}
      message={t('history.notLoadedMessage')}
      skeleton={<HistorySkeleton />}
    />
  );
}

/** What each tab shows while this device has no session. */
export function NoHistory({ tab }: { tab: keyof typeof EMPTY_STATES }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { illustration, keyPrefix } = EMPTY_STATES[tab];
  if (!useSyncStatus('hasLoadedAccount')) return <HistoryNotLoaded />;
  return (
    <EmptyState
      picture={{ illustration }}
      title={t(`${keyPrefix}.emptyTitle`)}
      message={t(`${keyPrefix}.emptyMessage`)}
      action={{
        label: t('history.startWorkout'),
        icon: 'play',
        onPress: () => navigation.navigate('Tabs', { screen: 'Today' }, { pop: true }),
      }}
      secondaryAction={{
        label: t('history.import'),
        onPress: () => navigation.navigate('Import'),
      }}
    />
  );
}
