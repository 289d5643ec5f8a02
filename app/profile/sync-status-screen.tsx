import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Header } from '@/components/ui/header';
import { IconBadge } from '@/components/ui/icon-badge';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { ScreenBody } from '@/components/ui/screen-body';
import { ScreenFooter } from '@/components/ui/screen-footer';
import { Text } from '@/components/ui/text';
import { useAccount, useSyncStatus } from '@/hooks/use-account';
import { useFormatters } from '@/hooks/use-formatters';

import { FailedRowList } from './failed-row-list';
import { SYNC_STATE_STYLES, useRetryFailedRows, useSyncState } from './sync-state';

function SyncStateCard() {
  const { t } = useTranslation();
  const state = useSyncState();
  const { icon, tone } = SYNC_STATE_STYLES[state];
  return (
    <Card className="items-center gap-1 py-5">
      <IconBadge icon={icon} size={80} tone={tone} className="mb-2" />
      <Text role="heading" variant="heading" className="text-center">
        {t(`profile.sync.states.${state}`)}
      </Text>
      <Text color="secondary" className="min-h-11 text-center">
        {t(`profile.sync.hints.${state}`)}
      </Text>
    </Card>
  );
}

function SyncFigures() {
  const { t } = useTranslation();
  const { formatDate, formatTime, formatNumber } = useFormatters();
  const lastSyncedAt = useSyncStatus('lastSyncedAt');
  const pendingCount = useSyncStatus('pendingCount');
  const formatDateTime = (date: Date) =>
    t('profile.sync.dateTime', { date: formatDate(date, 'dayMonth'), time: formatTime(date) });
  return (
    <ListGroup>
      <ListRow
        icon="clock-outline"
        title={t('profile.sync.lastSync')}
        subtitle={lastSyncedAt ? formatDateTime(new Date(lastSyncedAt)) : t('profile.sync.never')}
      />
      <ListRow
        icon="cloud-upload-outline"
        title={t('profile.sync.pendingCount')}
        value={formatNumber(pendingCount)}
      />
    </ListGroup>
  );
}

export function SyncStatusScreen() {
  const { t } = useTranslation();
  const { sync } = useAccount();
  const isSyncing = useSyncStatus('isSyncing');
  const hasFailedRows = useSyncStatus('failedCount') > 0;
  const retryFailedRows = useRetryFailedRows();
  return (
    <Screen>
      <Header title={t('profile.sync.title')} />
      <ScreenBody>
        <SyncStateCard />
        {hasFailedRows && <FailedRowList />}
        <SyncFigures />
      </ScreenBody>
      <ScreenFooter>
        {hasFailedRows && (
          <Button label={t('profile.sync.retry')} icon="refresh" onPress={retryFailedRows} />
        )}
        <Button
          label={t('profile.sync.syncNow')}
          icon="sync"
          variant={hasFailedRows ? 'secondary' : 'primary'}
          isLoading={isSyncing}
          onPress={sync.syncNow}
        />
      </ScreenFooter>
    </Screen>
  );
}
