import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChartReadout } from '@/components/charts/chart-readout';
import { EmptyChart } from '@/components/charts/empty-chart';
import { LineChart } from '@/components/charts/line-chart';
import { Text } from '@/components/ui/text';
import { useFormatters } from '@/hooks/use-formatters';
import {
  isImprovement,
  type Metric,
  type ProgressPoint,
} from '@/lib/domain/history/exercise-progress';

import { useMetricFormatters } from './use-metric-formatters';

interface MetricChartProps {
  metric: Metric;
  points: readonly ProgressPoint[];
}

/** One metric over time. It shows the value of the touched point, and at first of the newest. */
export function MetricChart({ metric, points }: MetricChartProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { formatMetric, formatMetricParts } = useMetricFormatters();
  const [selectedDate, setSelectedDate] = useState<string>();
  const first = points[0];
  const last = points.at(-1);
  if (!first || !last) return <EmptyChart message={t('progress.chart.emptyRange')} />;

  const selected = points.find(({ date }) => date === selectedDate) ?? last;
  const change = selected.value - first.value;
  const summary = {
    metric: t(`progress.metrics.${metric}`),
    firstValue: formatMetric(first.value, metric),
    firstDate: formatDate(first.date, 'dayMonthYear'),
    lastValue: formatMetric(last.value, metric),
    lastDate: formatDate(last.date, 'dayMonthYear'),
  };
  const direction = change > 0 ? 'increase' : change < 0 ? 'decrease' : 'noChange';
  const trend = {
    text: t(`progress.chart.${direction}`, {
      value: formatMetric(Math.abs(change), metric),
      date: summary.firstDate,
    }),
    isImprovement: isImprovement(change, metric),
  };
  return (
    <>
      <ChartReadout
        {...formatMetricParts(selected.value, metric)}
        caption={formatDate(selected.date, 'dayMonthYear')}
        trend={selected === first ? undefined : trend}
      />
      <LineChart
        points={points}
        description={t(
          first === last ? 'progress.chart.pointDescription' : 'progress.chart.lineDescription',
          summary,
        )}
        formatTick={(value) => formatMetricParts(value, metric).value}
        selectedIndex={points.indexOf(selected)}
        onSelect={(index) => setSelectedDate(points[index]?.date)}
      />
      {first === last && (
        <Text variant="secondary" color="muted" className="text-center">
          {t('progress.chart.onePoint')}
        </Text>
      )}
    </>
  );
}
