import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/routes';
import { HISTORY_TABLES } from '@/app/progress/history-tables';
import { ProgressTab } from '@/app/progress/progress-tab';
import { RecordsTab } from '@/app/progress/records-tab';
import { QueryView } from '@/components/query-view';
import { SyncBanner } from '@/components/sync-banner';
import { Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { ScreenBody } from '@/components/ui/screen-body';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { useDatabaseQuery } from '@/hooks/use-database';
import { hasHistory } from '@/lib/db/history/history-repository';

import { HistorySkeleton, NoHistory } from './no-history';
import { SessionsTab } from './sessions-tab';

const TABS = ['sessions', 'progress', 'records'] as const;
const TAB_COMPONENTS = { sessions: SessionsTab, progress: ProgressTab, records: RecordsTab };

export function HistoryScreen({ route, navigation }: ScreenProps<'History'>) {
  const { t } = useTranslation();
  const tab = route.params?.tab ?? 'sessions';
  const TabContent = TAB_COMPONENTS[tab];
  const query = useDatabaseQuery({
    key: ['has-history'],
    tables: HISTORY_TABLES,
    read: hasHistory,
  });
  return (
    <Screen>
      <Header title={t('history.title')} />
      <SegmentedControl
        options={TABS.map((value) => ({ value, label: t(`history.tabs.${value}`) }))}
        value={tab}
        onChange={(value) => navigation.setParams({ tab: value })}
        className="mx-4 mb-3"
      />
      <SyncBanner className="mx-4 mb-3" />
      {query.data ? (
        <TabContent />
      ) : (
        <ScreenBody>
          <QueryView query={query} skeleton={<HistorySkeleton />}>
            {() => <NoHistory tab={tab} />}
          </QueryView>
        </ScreenBody>
      )}
    </Screen>
  );
}
