import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/use-formatters';
import type { Metric } from '@/lib/domain/history/exercise-progress';

/** Returns formatters for the values of a metric, which are already in the lifter's unit. */
export function useMetricFormatters() {
  const { t } = useTranslation();
  const { formatNumber, formatHold, formatClock, formatDisplayLoad, unitLabel } = useFormatters();

  /** Returns the number and its unit apart, for a large readout. */
  function formatMetricParts(value: number, metric: Metric): { value: string; unit?: string } {
    if (metric === 'longest_hold') return { value: formatClock(value) };
    const unit = metric === 'most_reps' ? t('progress.repUnit', { count: value }) : unitLabel;
    return { value: formatNumber(value), unit };
  }

  function formatMetric(value: number, metric: Metric): string {
    if (metric === 'longest_hold') return formatHold(value);
    if (metric === 'most_reps') return t('common.repCount', { count: value });
    return formatDisplayLoad(value);
  }

  return { formatMetricParts, formatMetric };
}
