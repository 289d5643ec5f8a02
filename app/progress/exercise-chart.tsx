import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CHART_HEIGHT } from '@/components/charts/chart-frame';
import { EmptyChart } from '@/components/charts/empty-chart';
import { QueryView } from '@/components/query-view';
import { Chip } from '@/components/ui/chip';
import { SectionLabel } from '@/components/ui/section-label';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Skeleton } from '@/components/ui/skeleton';
import { useDatabaseQuery } from '@/hooks/use-database';
import { useExercise } from '@/hooks/use-exercises';
import { usePreference } from '@/hooks/use-preferences';
import { useToday } from '@/hooks/use-today';
import { listDailyMetrics } from '@/lib/db/history/exercise-progress-repository';
import {
  filterByRange,
  getDefaultRange,
  getProgressPoints,
  listMetrics,
  PROGRESS_RANGES,
  type DailyMetrics,
  type Metric,
  type ProgressRange,
} from '@/lib/domain/history/exercise-progress';

import { HISTORY_TABLES } from './history-tables';
import { MetricChart } from './metric-chart';

function ChartWithControls({ exerciseId, days }: { exerciseId: string; days: DailyMetrics[] }) {
  const { t } = useTranslation();
  const today = useToday();
  const unit = usePreference('weightUnit');
  const [chosenMetric, setChosenMetric] = useState<Metric>();
  const [chosenRange, setChosenRange] = useState<ProgressRange>();
  const metrics = listMetrics(days, useExercise(exerciseId).trackingType);
  const metric = metrics.find((candidate) => candidate === chosenMetric) ?? metrics[0];
  if (!metric) return <EmptyChart message={t('progress.chart.empty')} />;

  const points = getProgressPoints(days, metric, unit);
  const range = chosenRange ?? getDefaultRange(points, today);
  return (
    <View className="gap-3">
      {metrics.length === 1 ? (
        <SectionLabel title={t(`progress.metrics.${metric}`)} />
      ) : (
        <SegmentedControl
          role="radio"
          options={metrics.map((value) => ({ value, label: t(`progress.shortMetrics.${value}`) }))}
          value={metric}
          onChange={setChosenMetric}
          className="bg-background"
        />
      )}
      <MetricChart key={range} metric={metric} points={filterByRange(points, range, today)} />
      <View role="radiogroup" className="flex-row gap-2">
        {PROGRESS_RANGES.map((option) => (
          <Chip
            key={option}
            role="radio"
            label={t(`progress.shortRanges.${option}`)}
            accessibilityLabel={t(`progress.ranges.${option}`)}
            isSelected={option === range}
            onPress={() => setChosenRange(option)}
            className="flex-1 px-1"
          />
        ))}
      </View>
    </View>
  );
}

/** An exercise's chart with its metric and range controls; the caller supplies the card. */
export function ExerciseChart({ exerciseId }: { exerciseId: string }) {
  const query = useDatabaseQuery({
    key: ['daily-metrics', exerciseId],
    tables: HISTORY_TABLES,
    read: (db) => listDailyMetrics(db, exerciseId),
  });
  return (
    <QueryView query={query} skeleton={<Skeleton rowCount={0} heroHeight={2 * CHART_HEIGHT} />}>
      {(days) => <ChartWithControls exerciseId={exerciseId} days={days} />}
    </QueryView>
  );
}
