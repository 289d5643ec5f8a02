import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { listWeekNumbers } from '@/lib/domain/program/program-calendar';
import type { ProgramOverview, WorkoutOutline } from '@/lib/domain/program/program-overview';
import { joinDetails } from '@/lib/i18n/set-formatters';

import { SlotRow } from './slot-row';
import { TimelineWeek } from './timeline-week';

interface OutlineTimelineProps {
  overview: ProgramOverview;
  onPreview: (workout: WorkoutOutline) => void;
}

/** The weeks of a program that has not been started, without dates or progress. */
export function OutlineTimeline({ overview, onPreview }: OutlineTimelineProps) {
  const { t } = useTranslation();
  const findWorkout = (workoutId: string) => overview.workouts.find(({ id }) => id === workoutId);
  return (
    <View>
      {listWeekNumbers(overview.weeks).map((week) => {
        const slots = overview.slots
          .filter((slot) => slot.week === week)
          .sort((left, right) => left.weekday - right.weekday);
        const names = new Set(slots.map(({ workoutId }) => findWorkout(workoutId)?.name));
        return (
          <TimelineWeek
            key={week}
            week={week}
            marker="upcoming"
            subtitle={slots.length > 0 ? joinDetails(...names) : t('programs.restWeek')}
            isLast={week === overview.weeks}
            isInitiallyExpanded={week === 1}
          >
            {slots.map(({ weekday, workoutId }) => (
              <SlotRow
                key={weekday}
                weekday={weekday}
                workout={findWorkout(workoutId)}
                onPress={onPreview}
              />
            ))}
          </TimelineWeek>
        );
      })}
    </View>
  );
}
