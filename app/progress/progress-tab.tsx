import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { QueryView } from '@/components/query-view';
import { ScreenBody } from '@/components/ui/screen-body';
import { Skeleton } from '@/components/ui/skeleton';
import { StatTile } from '@/components/ui/stat-tile';
import { useDatabaseQuery } from '@/hooks/use-database';
import { useExercises } from '@/hooks/use-exercises';
import { useFormatters } from '@/hooks/use-formatters';
import { useSyncRefreshControl } from '@/hooks/use-sync-refresh-control';
import { useToday } from '@/hooks/use-today';
import { getProgressOverview } from '@/lib/db/history/progress-overview-repository';
import { countSessionsInMonth, getWeekTotals } from '@/lib/domain/history/training-totals';

import { ExerciseChartCard } from './exercise-chart-card';
import { HISTORY_TABLES } from './history-tables';
import { MuscleCard } from './muscle-card';
import { WeeklyCard } from './weekly-card';

function ConsistencyTiles({ monthCount, weekStreak }: { monthCount: number; weekStreak: number }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return (
    <View className="flex-row gap-3">
      <StatTile
        label={t('progress.thisMonth')}
        value={formatNumber(monthCount)}
        unit={t('progress.sessionUnit', { count: monthCount })}
      />
      <StatTile
        label={t('progress.streak.title')}
        value={formatNumber(weekStreak)}
        unit={t('progress.streak.unit', { count: weekStreak })}
      />
    </View>
  );
}

export function ProgressTab() {
  const today = useToday();
  const { getExercise } = useExercises();
  const refreshControl = useSyncRefreshControl();
  const query = useDatabaseQuery({
    key: ['progress-overview', today],
    tables: HISTORY_TABLES,
    read: (db) => getProgressOverview(db, today),
  });
  return (
    <ScreenBody refreshControl={refreshControl}>
      <QueryView query={query} skeleton={<Skeleton heroHeight={360} rowCount={2} />}>
        {({ recentSessions, trainedExercises, weekStreak }) => (
          <>
            <ConsistencyTiles
              monthCount={countSessionsInMonth(recentSessions, today)}
              weekStreak={weekStreak}
            />
            <ExerciseChartCard exercises={trainedExercises} />
            <WeeklyCard weeks={getWeekTotals(recentSessions, today, getExercise)} />
            <MuscleCard sessions={recentSessions} today={today} />
          </>
        )}
      </QueryView>
    </ScreenBody>
  );
}
