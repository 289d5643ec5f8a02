import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ExerciseThumbnail } from '@/components/exercise-thumbnail';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useExercise } from '@/hooks/use-exercises';
import { useFormatters } from '@/hooks/use-formatters';
import { useIsShortScreen } from '@/hooks/use-is-short-screen';
import type { CurrentSet } from '@/lib/domain/session/current-set';
import { joinDetails } from '@/lib/i18n/set-formatters';

import { formatSetOfCount } from '../set-labels';

export function UpNextCard({ set }: { set: CurrentSet }) {
  const { t } = useTranslation();
  const { formatSet } = useFormatters();
  const exercise = useExercise(set.entry.exerciseId);
  return (
    <Card accessible className="flex-row items-center gap-3 p-2.5">
      <ExerciseThumbnail exercise={exercise} size={useIsShortScreen() ? 56 : 72} />
      <View className="flex-1">
        <Text variant="label" color="muted">
          {t('session.rest.upNext')}
        </Text>
        <Text variant="rowCompact" numberOfLines={3}>
          {exercise.name}
        </Text>
        <Text variant="secondaryCompact" color="muted">
          {joinDetails(formatSetOfCount(t, set), formatSet(set.values, set.entry.trackingType))}
        </Text>
      </View>
    </Card>
  );
}
