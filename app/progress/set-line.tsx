import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useExercise } from '@/hooks/use-exercises';
import { useFormatters } from '@/hooks/use-formatters';
import type { NumberedSet } from '@/lib/domain/history/session-entries';
import { joinDetails } from '@/lib/i18n/set-formatters';

/** Returns a set's name ("Set 2"), its values ("60 kg × 8") and its optional details. */
export function useSetTexts({ set, number }: NumberedSet) {
  const { t } = useTranslation();
  const { formatSet, formatNumber, formatHold } = useFormatters();
  const { trackingType } = useExercise(set.exerciseId);
  const hasAmounts = set.actualReps !== null || set.actualSec !== null || Boolean(set.loadKg);
  return {
    name: t(set.setType === 'warmup' ? 'session.warmupNumber' : 'session.setNumber', { number }),
    values: joinDetails(
      (hasAmounts || !set.distanceM) && formatSet(set, trackingType),
      set.actualReps !== null && set.actualSec ? formatHold(set.actualSec) : null,
      set.distanceM ? t('history.meters', { value: formatNumber(set.distanceM) }) : null,
    ),
    details: joinDetails(
      set.setType !== 'normal' && t(`common.setTypes.${set.setType}`),
      set.rpe !== null && t('session.rpe', { value: formatNumber(set.rpe) }),
    ),
  };
}

interface SetLineProps extends NumberedSet {
  isRecord?: boolean;
}

export function SetLine({ set, number, isRecord = false }: SetLineProps) {
  const { formatNumber } = useFormatters();
  const { values, details } = useSetTexts({ set, number });
  const isWarmup = set.setType === 'warmup';
  return (
    <View className="grow shrink flex-row items-center gap-3 py-1">
      <View className="h-7 w-7 items-center justify-center rounded-lg bg-raised">
        {isWarmup ? (
          <Icon name="fire" size={16} color="muted" />
        ) : (
          <Text variant="caption" color="secondary">
            {formatNumber(number)}
          </Text>
        )}
      </View>
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text weight="semiBold" color={isWarmup ? 'secondary' : 'foreground'}>
            {values}
          </Text>
          {isRecord && <Icon name="trophy" size={16} color="warning" />}
          {details !== '' && (
            <Text variant="secondary" color="muted">
              {details}
            </Text>
          )}
        </View>
        {set.note && (
          <Text variant="secondary" color="muted">
            {set.note}
          </Text>
        )}
      </View>
    </View>
  );
}
