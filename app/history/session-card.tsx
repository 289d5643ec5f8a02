import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PressableCard } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { getWorkoutColor } from '@/components/workout-color';
import { useExercises } from '@/hooks/use-exercises';
import { useFormatters } from '@/hooks/use-formatters';
import type { HistoryItem } from '@/lib/db/history/history-repository';
import { sumSetCounts, sumVolumeKg } from '@/lib/domain/history/training-totals';
import { getWeekday, parseLocalDate } from '@/lib/domain/local-date';
import { joinDetails } from '@/lib/i18n/set-formatters';

import { StatusTag } from './status-tag';

function DateBadge({ localDate, workoutId }: HistoryItem) {
  const { formatWeekday, formatNumber } = useFormatters();
  const date = parseLocalDate(localDate);
  return (
    <View className="w-12 items-center overflow-hidden rounded-field bg-raised pb-1">
      <View
        className="mb-1 h-1 self-stretch"
        style={{ backgroundColor: getWorkoutColor(workoutId) }}
      />
      <Text variant="caption" color="secondary" numberOfLines={1}>
        {formatWeekday(getWeekday(date), 'compact')}
      </Text>
      <Text variant="numberSmall">{formatNumber(date.getDate())}</Text>
    </View>
  );
}

export function SessionCard({ item }: { item: HistoryItem }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getExercise } = useExercises();
  const { formatDate, formatDuration, formatVolume, formatList } = useFormatters();
  const { status, totalSec, exerciseTotals } = item;
  const name = item.workoutName ?? t('common.freeWorkout');
  const volumeKg = sumVolumeKg(exerciseTotals, getExercise);
  const exerciseNames = new Set(
    exerciseTotals.map((totals) => getExercise(totals.exerciseId).name),
  );
  const summary = joinDetails(
    totalSec > 0 && status !== 'in_progress' && formatDuration(totalSec),
    t('common.setCount', { count: sumSetCounts(exerciseTotals) }),
    volumeKg > 0 && formatVolume(volumeKg),
  );
  const statusLabels = status === 'completed' ? [] : [t(`history.statuses.${status}`)];
  const date = formatDate(item.localDate, 'weekdayDayMonth');
  return (
    <PressableCard
      label={formatList([name, date, ...statusLabels, summary])}
      onPress={() => navigation.navigate('SessionDetail', { sessionId: item.id })}
      className="flex-row items-center gap-3 p-3"
    >
      <DateBadge {...item} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text variant="row" className="shrink">
            {name}
          </Text>
          <StatusTag status={status} />
        </View>
        <Text variant="secondary" color="secondary">
          {summary}
        </Text>
        {exerciseNames.size > 0 && (
          <Text variant="secondaryCompact" color="muted" numberOfLines={1}>
            {formatList([...exerciseNames])}
          </Text>
        )}
      </View>
      <Icon name="chevron-right" color="muted" />
    </PressableCard>
  );
}
