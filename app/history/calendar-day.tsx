import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { mergeClassNames } from '@/components/ui/class-names';
import { Text } from '@/components/ui/text';
import { getWorkoutColor } from '@/components/workout-color';
import { useFormatters } from '@/hooks/use-formatters';
import type { CalendarSession } from '@/lib/db/history/history-repository';
import { parseLocalDate } from '@/lib/domain/local-date';

const MAX_DOT_COUNT = 3;

interface CalendarDayProps {
  date: string;
  today: string;
  sessions: readonly CalendarSession[];
  isSelected: boolean;
  onPress: () => void;
}

export function CalendarDay({ date, today, sessions, isSelected, onPress }: CalendarDayProps) {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormatters();
  const count = sessions.length;
  const dateText = formatDate(date, 'weekdayDayMonth');
  // After a flight west, a session can have a date that is still to come.
  const isDisabled = date > today && count === 0;
  const restingColor = isDisabled ? 'muted' : count > 0 ? 'foreground' : 'secondary';
  return (
    <Pressable
      role="radio"
      aria-label={count > 0 ? t('history.calendar.day', { date: dateText, count }) : dateText}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      className="h-11 flex-1 items-center justify-center active:opacity-60"
    >
      <View
        className={mergeClassNames(
          'h-10 w-10 items-center justify-center rounded-full border border-transparent',
          sessions.some(({ status }) => status === 'completed') && 'bg-accent/tint',
          date === today && 'border-accent',
          isSelected && 'bg-accent',
        )}
      >
        <Text
          variant="control"
          weight={count > 0 || isSelected ? 'bold' : 'regular'}
          color={isSelected ? 'onAccent' : restingColor}
        >
          {formatNumber(parseLocalDate(date).getDate())}
        </Text>
        {!isSelected && (
          <View className="absolute bottom-1 flex-row gap-0.5">
            {sessions.slice(0, MAX_DOT_COUNT).map(({ workoutId }, index) => (
              <View
                key={index}
                className="h-[5px] w-[5px] rounded-full"
                style={{ backgroundColor: getWorkoutColor(workoutId) }}
              />
            ))}
          </View>
        )}
      </View>
    </Pressable>
  );
}
