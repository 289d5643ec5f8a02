import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { mergeClassNames } from '@/components/ui/class-names';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { getWorkoutColor } from '@/components/workout-color';
import { useFormatters } from '@/hooks/use-formatters';
import { useIsShortScreen } from '@/hooks/use-is-short-screen';
import { getWeekday, parseLocalDate } from '@/lib/domain/local-date';
import type { DayPlan } from '@/lib/domain/program/day-plan';

const MAX_DOT_COUNT = 3;

/** Leaves out the session of a slot that was done on another day. */
function listOwnSessions({ date, doneSessions }: DayPlan) {
  return doneSessions.filter(({ localDate }) => localDate === date);
}

function WorkoutDots({ day }: { day: DayPlan }) {
  const workoutIds = [
    ...listOwnSessions(day).map(({ workoutId }) => workoutId),
    ...day.pendingWorkouts.map(({ workout }) => workout.id),
  ];
  return (
    <View className="h-1.5 flex-row gap-0.5">
      {workoutIds.slice(0, MAX_DOT_COUNT).map((workoutId, index) => (
        <View
          key={index}
          testID="workout-dot"
          className="w-1.5 rounded-full"
          style={{ backgroundColor: getWorkoutColor(workoutId) }}
        />
      ))}
    </View>
  );
}

interface DayButtonProps {
  day: DayPlan;
  isToday: boolean;
  isSelected: boolean;
  onPress: () => void;
}

function DayButton({ day, isToday, isSelected, onPress }: DayButtonProps) {
  const { t } = useTranslation();
  const { formatDate, formatWeekday, formatNumber, formatList } = useFormatters();
  const date = parseLocalDate(day.date);
  const isDone = listOwnSessions(day).length > 0;
  const label = formatList([
    formatDate(day.date, 'weekdayDayMonth'),
    ...(isDone ? [t('today.completed')] : []),
    ...day.pendingWorkouts.map(({ workout }) => workout.name),
  ]);
  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      className="flex-1 items-center gap-1 py-2.5 active:opacity-70"
    >
      <Text
        variant="caption"
        weight={isToday ? 'bold' : 'regular'}
        color={isToday ? 'accent' : 'muted'}
        numberOfLines={1}
      >
        {formatWeekday(getWeekday(date), 'compact')}
      </Text>
      <View
        className={mergeClassNames(
          'h-10 w-10 items-center justify-center rounded-full border border-transparent',
          isDone && 'bg-success/tint',
          isToday && 'border-accent',
          isSelected && 'bg-accent',
        )}
      >
        {isDone ? (
          <Icon name="check" size={20} color={isSelected ? 'onAccent' : 'success'} />
        ) : (
          <Text variant="control" weight="bold" color={isSelected ? 'onAccent' : 'foreground'}>
            {formatNumber(date.getDate())}
          </Text>
        )}
      </View>
      <WorkoutDots day={day} />
    </Pressable>
  );
}

interface WeekStripProps {
  days: readonly DayPlan[];
  today: string;
  selectedDate: string;
  onSelect: (date: string) => void;
}

export function WeekStrip({ days, today, selectedDate, onSelect }: WeekStripProps) {
  const isShortScreen = useIsShortScreen();
  const isEmpty = days.every((day) => day.pendingWorkouts.length + day.doneSessions.length === 0);
  // An empty week gives its room to the buttons of the empty state.
  if (isShortScreen && isEmpty && selectedDate === today) return null;

  return (
    <Card role="radiogroup" className="flex-row px-1.5 py-0">
      {days.map((day) => (
        <DayButton
          key={day.date}
          day={day}
          isToday={day.date === today}
          isSelected={day.date === selectedDate}
          onPress={() => onSelect(day.date)}
        />
      ))}
    </Card>
  );
}
