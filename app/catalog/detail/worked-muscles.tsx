import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MuscleDiagram } from '@/components/muscle-diagram';
import { Card } from '@/components/ui/card';
import { SectionLabel } from '@/components/ui/section-label';
import { Text } from '@/components/ui/text';
import { useFormatters } from '@/hooks/use-formatters';
import type { Muscle } from '@/lib/api/generated/types.gen';
import type { ExerciseInfo } from '@/lib/domain/exercise/exercise-info';

const SWATCH_CLASS_NAMES = { primary: 'bg-muscle-primary', secondary: 'bg-muscle-secondary' };

interface LegendEntryProps {
  involvement: keyof typeof SWATCH_CLASS_NAMES;
  muscles: readonly Muscle[];
}

function LegendEntry({ involvement, muscles }: LegendEntryProps) {
  const { t } = useTranslation();
  const { formatList } = useFormatters();
  return (
    <View accessible className="flex-1 gap-0.5">
      <View className="flex-row items-center gap-1.5">
        <View className={`h-2.5 w-2.5 rounded-full ${SWATCH_CLASS_NAMES[involvement]}`} />
        <Text variant="caption" color="muted">
          {t(`catalog.detail.${involvement}`)}
        </Text>
      </View>
      <Text variant="control">
        {formatList(muscles.map((muscle) => t(`common.muscles.${muscle}`)))}
      </Text>
    </View>
  );
}

export function WorkedMuscles({ exercise }: { exercise: ExerciseInfo }) {
  const { t } = useTranslation();
  const { primaryMuscle, secondaryMuscles } = exercise;
  if (primaryMuscle === null) return null;
  const intensities = Object.fromEntries([
    ...secondaryMuscles.map((muscle) => [muscle, 0.5]),
    [primaryMuscle, 1],
  ]);
  return (
    <View className="gap-2">
      <SectionLabel title={t('catalog.detail.muscles')} />
      <Card className="gap-3">
        <MuscleDiagram intensities={intensities} midpointColor="muscleSecondary" height={280} />
        <View className="flex-row gap-3 border-t border-border pt-3">
          <LegendEntry involvement="primary" muscles={[primaryMuscle]} />
          {secondaryMuscles.length > 0 && (
            <LegendEntry involvement="secondary" muscles={secondaryMuscles} />
          )}
        </View>
      </Card>
    </View>
  );
}
