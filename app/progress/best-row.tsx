import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useExercise } from '@/hooks/use-exercises';
import { useFormatters } from '@/hooks/use-formatters';
import { usePreference } from '@/hooks/use-preferences';
import type { CurrentBest } from '@/lib/domain/history/current-records';
import { toDisplayValue } from '@/lib/domain/history/exercise-progress';
import { joinDetails } from '@/lib/i18n/set-formatters';

import { useMetricFormatters } from './use-metric-formatters';

/** One all-time best, which opens the session that set it. */
export function BestRow({ best: { type, value, set, isRecord } }: { best: CurrentBest }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatSet, formatList } = useFormatters();
  const { formatMetric, formatMetricParts } = useMetricFormatters();
  const { trackingType } = useExercise(set.exerciseId);
  const displayValue = toDisplayValue(value, type, usePreference('weightUnit'));
  const parts = formatMetricParts(displayValue, type);
  const title = t(`progress.metrics.${type}`);
  const detail = joinDetails(
    formatDate(set.localDate, 'dayMonthYear'),
    isRecord
      ? Boolean(set.loadKg) && formatSet(set, trackingType)
      : t('progress.records.firstAttempt'),
  );
  return (
    <Pressable
      role="button"
      aria-label={formatList([title, formatMetric(displayValue, type), detail])}
      onPress={() => navigation.navigate('SessionDetail', { sessionId: set.sessionId })}
      className="min-h-14 flex-row items-center gap-3 py-2 active:opacity-60"
    >
      <Icon
        name={isRecord ? 'trophy' : 'flag-outline'}
        size={20}
        color={isRecord ? 'warning' : 'muted'}
      />
      <View className="flex-1">
        <Text variant="control">{title}</Text>
        <Text variant="secondaryCompact" color="muted">
          {detail}
        </Text>
      </View>
      <View className="flex-row items-baseline gap-1">
        <Text variant="number">{parts.value}</Text>
        {parts.unit && (
          <Text variant="caption" weight="regular" color="muted">
            {parts.unit}
          </Text>
        )}
      </View>
    </Pressable>
  );
}
