import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { getWorkoutColor } from '@/components/workout-color';
import { useFormatters } from '@/hooks/use-formatters';
import type { GridCell } from '@/lib/domain/program/program-grid';
import { abbreviateLongWords } from '@/lib/i18n/line-breaks';
import { joinDetails } from '@/lib/i18n/set-formatters';

interface SlotCellProps {
  cell: GridCell;
  /** Null for a rest day. */
  workout: { id: string; name: string } | null;
  onPress: () => void;
}

export function SlotCell({ cell: { week, weekday }, workout, onPress }: SlotCellProps) {
  const { t } = useTranslation();
  const { formatWeekday } = useFormatters();
  const title = t('programs.editor.cell', { week, weekday: formatWeekday(weekday, 'long') });
  return (
    <Pressable
      role="button"
      aria-label={joinDetails(title, workout?.name ?? t('programs.editor.rest'))}
      onPress={() => onPress()}
      className="flex-1 gap-1 px-0.5 active:opacity-60"
    >
      <Text
        variant="caption"
        weight="regular"
        color="muted"
        numberOfLines={1}
        className="text-center"
      >
        {formatWeekday(weekday, 'compact')}
      </Text>
      {workout ? (
        <View
          className="h-14 justify-center overflow-hidden rounded-chip border"
          style={{ borderColor: getWorkoutColor(workout.id) }}
        >
          <View
            style={[
              StyleSheet.absoluteFill,
              { backgroundColor: getWorkoutColor(workout.id), opacity: 0.25 },
            ]}
          />
          <Text variant="tab" numberOfLines={3} className="text-center">
            {abbreviateLongWords(workout.name)}
          </Text>
        </View>
      ) : (
        <View className="h-14 items-center justify-center rounded-chip border border-dashed border-border-strong">
          <Icon name="plus" size={16} color="muted" />
        </View>
      )}
    </Pressable>
  );
}
