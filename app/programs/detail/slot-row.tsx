import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useFormatters } from '@/hooks/use-formatters';
import type { WorkoutOutline } from '@/lib/domain/program/program-overview';
import { joinDetails } from '@/lib/i18n/set-formatters';

interface SlotRowProps {
  weekday: number;
  /** Undefined until the slot's workout has synced. */
  workout: WorkoutOutline | undefined;
  isDone?: boolean;
  onPress: (workout: WorkoutOutline) => void;
  onStart?: () => void;
}

export function SlotRow({ weekday, workout, isDone = false, onPress, onStart }: SlotRowProps) {
  const { t } = useTranslation();
  const { formatWeekday } = useFormatters();
  const name = workout?.name ?? t('programs.unknownWorkout');
  const canStart = workout !== undefined && onStart !== undefined;
  return (
    <View className="flex-row items-center gap-2 border-t border-border">
      <Pressable
        role="button"
        aria-label={joinDetails(
          formatWeekday(weekday, 'long'),
          name,
          isDone && t('today.completed'),
        )}
        disabled={!workout}
        onPress={() => workout && onPress(workout)}
        className="min-h-14 flex-1 flex-row items-center gap-2 py-1.5 active:opacity-60"
      >
        <Text variant="secondaryCompact" color="muted" className="min-w-10">
          {formatWeekday(weekday, 'short')}
        </Text>
        <Text variant="control" className="flex-1">
          {name}
        </Text>
        {isDone && <Icon name="check-circle" color="success" />}
        {!isDone && !canStart && <Icon name="chevron-right" color="muted" />}
      </Pressable>
      {canStart && (
        <Button
          label={t('programs.start')}
          accessibilityLabel={t('programs.startNamed', { name })}
          size="small"
          onPress={onStart}
        />
      )}
    </View>
  );
}
