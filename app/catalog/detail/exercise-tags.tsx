import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DifficultyBars } from '@/components/difficulty-bars';
import { Tag } from '@/components/ui/tag';
import type { ExerciseInfo } from '@/lib/domain/exercise/exercise-info';

export function ExerciseTags({ exercise }: { exercise: ExerciseInfo }) {
  const { t } = useTranslation();
  const { primaryMuscle, secondaryMuscles, difficulty, isCustom } = exercise;
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {primaryMuscle && <Tag label={t(`common.muscles.${primaryMuscle}`)} tone="muscle" />}
      {secondaryMuscles.map((muscle) => (
        <Tag key={muscle} label={t(`common.muscles.${muscle}`)} />
      ))}
      {difficulty && (
        <Tag label={t(`common.difficulties.${difficulty}`)}>
          <DifficultyBars difficulty={difficulty} />
        </Tag>
      )}
      {isCustom && <Tag label={t('catalog.customTag')} tone="accent" />}
    </View>
  );
}
