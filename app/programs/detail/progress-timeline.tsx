import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProgressBar } from '@/components/ui/progress-bar';
import { useFormatters } from '@/hooks/use-formatters';
import type { WorkoutOutline } from '@/lib/domain/program/program-overview';
import {
  getNextSlot,
  type ProgramProgress,
  type ScheduledSlot,
  type WeekProgress,
} from '@/lib/domain/program/program-progress';
import { joinDetails } from '@/lib/i18n/set-formatters';

import { useStartWorkout } from '../use-start-workout';
import { SlotRow } from './slot-row';
import { TimelineWeek } from './timeline-week';

interface ProgressTimelineProps {
  progress: ProgramProgress;
  workouts: readonly WorkoutOutline[];
  today: string;
  onPreview: (workout: WorkoutOutline, slot: ScheduledSlot) => void;
}

function ProgressWeek(props: ProgressTimelineProps & { weekProgress: WeekProgress }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatPercent } = useFormatters();
  const { progress, workouts, today, onPreview } = props;
  const { week, state, slots, fraction, doneCount, firstDate, lastDate } = props.weekProgress;
  const startWorkout = useStartWorkout();
  const nextSlot = getNextSlot(progress, today);
  const marker = state === 'completed' && fraction < 1 ? 'unfinished' : state;
  const isRestWeek = slots.length === 0;
  const hasPercentage = !isRestWeek && (state !== 'upcoming' || doneCount > 0);
  const dates = {
    first: formatDate(firstDate, 'dayMonth'),
    last: formatDate(lastDate, 'dayMonth'),
  };

  function openSlot(workout: WorkoutOutline, slot: ScheduledSlot) {
    if (slot.session) navigation.navigate('SessionDetail', { sessionId: slot.session.id });
    else onPreview(workout, slot);
  }

  return (
    <TimelineWeek
      week={week}
      marker={marker}
      subtitle={joinDetails(
        isRestWeek ? t('programs.restWeek') : t(`programs.weekStates.${marker}`),
        t('programs.dateRange', dates),
      )}
      percentage={hasPercentage ? formatPercent(fraction) : undefined}
      isLast={week === progress.program.weeks}
      isInitiallyExpanded={progress.status === 'scheduled' ? week === 1 : state === 'current'}
    >
      {state === 'current' && !isRestWeek && (
        <ProgressBar label={t('programs.weekProgress')} fractions={[fraction]} className="mb-3" />
      )}
      {slots.map((slot) => (
        <SlotRow
          key={slot.weekday}
          weekday={slot.weekday}
          workout={workouts.find(({ id }) => id === slot.workoutId)}
          isDone={slot.session !== null}
          onPress={(workout) => openSlot(workout, slot)}
          onStart={slot === nextSlot ? () => startWorkout(slot.workoutId, slot) : undefined}
        />
      ))}
    </TimelineWeek>
  );
}

export function ProgressTimeline(props: ProgressTimelineProps) {
  return (
    <View>
      {props.progress.weeks.map((weekProgress) => (
        <ProgressWeek key={weekProgress.week} weekProgress={weekProgress} {...props} />
      ))}
    </View>
  );
}
