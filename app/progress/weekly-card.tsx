import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BarChart } from '@/components/charts/bar-chart';
import { ChartReadout } from '@/components/charts/chart-readout';
import { EmptyChart } from '@/components/charts/empty-chart';
import { Card } from '@/components/ui/card';
import { SectionLabel } from '@/components/ui/section-label';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { useFormatters } from '@/hooks/use-formatters';
import { usePreference } from '@/hooks/use-preferences';
import { toDisplayValue } from '@/lib/domain/history/exercise-progress';
import type { WeekTotals } from '@/lib/domain/history/training-totals';

const MEASURES = ['sessions', 'volume'] as const;
type Measure = (typeof MEASURES)[number];

function WeeklyChart({ weeks, measure }: { weeks: readonly WeekTotals[]; measure: Measure }) {
  const { t } = useTranslation();
  const { formatDate, formatNumber, formatInputNumber, formatList, unitLabel } = useFormatters();
  const unit = usePreference('weightUnit');
  const lastIndex = weeks.length - 1;
  const [touchedIndex, setTouchedIndex] = useState<number>();
  const bars = weeks.map(({ monday, sessionCount, volumeKg }) => ({
    label: formatDate(monday, 'dayMonth'),
    value: measure === 'sessions' ? sessionCount : toDisplayValue(volumeKg, 'volume', unit),
  }));
  const lastTrainedIndex = bars.map(({ value }) => value > 0).lastIndexOf(true);
  const selectedIndex = touchedIndex ?? lastTrainedIndex;
  const selected = bars[selectedIndex];
  if (!selected || lastTrainedIndex < 0) {
    return <EmptyChart message={t('progress.weekly.empty')} />;
  }
  return (
    <>
      <ChartReadout
        value={formatNumber(selected.value)}
        unit={
          measure === 'volume' ? unitLabel : t('progress.sessionUnit', { count: selected.value })
        }
        caption={
          selectedIndex === lastIndex
            ? t('progress.weekly.thisWeek')
            : t('progress.weekly.weekOf', { date: selected.label })
        }
      />
      <BarChart
        bars={bars}
        description={t('progress.weekly.description', {
          metric: t(`progress.weekly.${measure}`),
          values: formatList(bars.map(({ value }) => formatInputNumber(value))),
        })}
        formatTick={formatNumber}
        selectedIndex={selectedIndex}
        onSelect={setTouchedIndex}
      />
    </>
  );
}

export function WeeklyCard({ weeks }: { weeks: readonly WeekTotals[] }) {
  const { t } = useTranslation();
  const [measure, setMeasure] = useState<Measure>('sessions');
  return (
    <Card className="gap-3 pt-3">
      <SectionLabel title={t('progress.weekly.title')} />
      <SegmentedControl
        role="radio"
        options={MEASURES.map((value) => ({ value, label: t(`progress.weekly.${value}`) }))}
        value={measure}
        onChange={setMeasure}
        className="bg-background"
      />
      <WeeklyChart weeks={weeks} measure={measure} />
    </Card>
  );
}
