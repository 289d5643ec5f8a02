import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/app/navigation/routes';
import { HISTORY_TABLES } from '@/app/progress/history-tables';
import { QueryView } from '@/components/query-view';
import { EmptyState } from '@/components/ui/empty-state';
import { Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { ScreenBody } from '@/components/ui/screen-body';
import { Skeleton } from '@/components/ui/skeleton';
import { useDatabaseQuery } from '@/hooks/use-database';
import { getLoggedSession } from '@/lib/db/history/history-repository';

import { SessionDetail } from './session-detail';

export function SessionDetailScreen({ route, navigation }: ScreenProps<'SessionDetail'>) {
  const { t } = useTranslation();
  const { sessionId } = route.params;
  const query = useDatabaseQuery({
    key: ['logged-session', sessionId],
    tables: HISTORY_TABLES,
    read: (db) => getLoggedSession(db, sessionId),
  });

  if (query.data) return <SessionDetail {...query.data} />;
  return (
    <Screen>
      <Header />
      <ScreenBody>
        <QueryView query={query} skeleton={<Skeleton heroHeight={150} />}>
          {() => (
            <EmptyState
              picture={{ icon: 'calendar-remove-outline' }}
              title={t('history.detail.missingTitle')}
              message={t('history.detail.missingMessage')}
              action={{ label: t('common.close'), onPress: () => navigation.goBack() }}
            />
          )}
        </QueryView>
      </ScreenBody>
    </Screen>
  );
}
