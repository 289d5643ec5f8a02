import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MuscleDiagram } from '@/components/muscle-diagram';
import { Card } from '@/components/ui/card';
import { ProgressBar } from '@/components/ui/progress-bar';
import { SectionLabel } from '@/components/ui/section-label';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import { useExercises } from '@/hooks/use-exercises';
import { useFormatters } from '@/hooks/use-formatters';
import { countSetsByMuscle, type SessionTotals } from '@/lib/domain/history/training-totals';
import { addLocalDays } from '@/lib/domain/local-date';

const PERIODS = ['week', 'month'] as const;
const DAY_COUNTS = { week: 7, month: 30 };

function MuscleRow({ name, setCount, fraction }: MuscleRowProps) {
  const { t } = useTranslation();
  const value = useFormatters().formatNumber(setCount);
  const label = t('progress.muscles.row', { muscle: name, value });
  return (
    <View accessible role="img" aria-label={label} className="flex-row items-center gap-3">
      <Text variant="control" weight="regular" className="w-[36%]">
        {name}
      </Text>
      <ProgressBar label={name} fractions={[fraction]} className="flex-1" />
      <View className="min-w-9 items-end">
        <Text variant="numberSmall">{value}</Text>
      </View>
    </View>
  );
}

interface MuscleRowProps {
  name: string;
  setCount: number;
  /** The share of the most worked muscle's sets. */
  fraction: number;
}

interface MuscleCardProps {
  sessions: readonly SessionTotals[];
  today: string;
}

export function MuscleCard({ sessions, today }: MuscleCardProps) {
  const { t } = useTranslation();
  const { getExercise } = useExercises();
  const [period, setPeriod] = useState<(typeof PERIODS)[number]>('week');
  const firstDate = addLocalDays(today, 1 - DAY_COUNTS[period]);
  const counts = countSetsByMuscle(sessions, firstDate, getExercise);
  const maxCount = counts[0]?.setCount ?? 0;
  const rows = counts.map((count) => ({ ...count, fraction: count.setCount / maxCount }));
  return (
    <Card className="gap-3 pt-3">
      <SectionLabel title={t('progress.muscles.title')} />
      <SegmentedControl
        role="radio"
        options={PERIODS.map((value) => ({ value, label: t(`progress.muscles.periods.${value}`) }))}
        value={period}
        onChange={setPeriod}
        className="bg-background"
      />
      <MuscleDiagram
        intensities={Object.fromEntries(rows.map((row) => [row.muscle, row.fraction]))}
      />
      <View className="gap-1.5">
        {rows.map(({ muscle, ...row }) => (
          <MuscleRow key={muscle} name={t(`common.muscles.${muscle}`)} {...row} />
        ))}
      </View>
      <Text variant="secondary" color="muted" className="text-center">
        {t(rows.length > 0 ? 'progress.muscles.hint' : 'progress.muscles.empty')}
      </Text>
    </Card>
  );
}
