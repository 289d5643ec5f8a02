import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { QueryView } from '@/components/query-view';
import { Button } from '@/components/ui/button';
import { PressableCard } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useDatabaseQuery } from '@/hooks/use-database';
import { useExercise } from '@/hooks/use-exercises';
import { useFormatters } from '@/hooks/use-formatters';
import {
  listRecentPerformances,
  type ExercisePerformance,
} from '@/lib/db/history/exercise-history-repository';
import { numberSets } from '@/lib/domain/history/session-entries';

import { HISTORY_TABLES } from './history-tables';
import { SetLine } from './set-line';

const PAGE_SIZE = 10;

function PerformanceCard({
  session,
  sets,
  exerciseId,
}: ExercisePerformance & ExerciseHistoryProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatSets, formatList } = useFormatters();
  const { trackingType } = useExercise(exerciseId);
  const date = formatDate(session.localDate, 'dayMonthYear');
  const name = session.workoutName ?? t('common.freeWorkout');
  return (
    <PressableCard
      label={formatList([date, name, formatSets(sets, trackingType)])}
      onPress={() => navigation.navigate('SessionDetail', { sessionId: session.id })}
    >
      <View className="flex-row items-center gap-3 pb-2">
        <View className="flex-1">
          <Text variant="row">{date}</Text>
          <Text variant="secondary" color="muted">
            {name}
          </Text>
        </View>
        <Icon name="chevron-right" color="muted" />
      </View>
      {numberSets(sets).map((numberedSet) => (
        <SetLine key={numberedSet.set.id} {...numberedSet} />
      ))}
    </PressableCard>
  );
}

interface ExerciseHistoryProps {
  exerciseId: string;
}

/** The History tab of an exercise: its sets by session, newest first. */
export function ExerciseHistory({ exerciseId }: ExerciseHistoryProps) {
  const { t } = useTranslation();
  const [sessionCount, setSessionCount] = useState(PAGE_SIZE);
  const query = useDatabaseQuery({
    key: ['recent-performances', exerciseId, sessionCount],
    tables: HISTORY_TABLES,
    read: (db) => listRecentPerformances(db, exerciseId, { sessionCount }),
    keepsPreviousData: true,
  });
  return (
    <QueryView query={query}>
      {(performances) => (
        <>
          {performances.length === 0 && (
            <EmptyState
              picture={{ icon: 'history' }}
              title={t('progress.exerciseHistory.emptyTitle')}
              message={t('progress.exerciseHistory.emptyMessage')}
            />
          )}
          {performances.map((performance) => (
            <PerformanceCard
              key={performance.sets[0]?.id}
              exerciseId={exerciseId}
              {...performance}
            />
          ))}
          {new Set(performances.map(({ session }) => session.id)).size === sessionCount && (
            <Button
              label={t('progress.exerciseHistory.showMore')}
              variant="secondary"
              onPress={() => setSessionCount(sessionCount + PAGE_SIZE)}
            />
          )}
        </>
      )}
    </QueryView>
  );
}
