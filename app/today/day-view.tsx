import { useTranslation } from 'react-i18next';

import { RepeatWeekBanner } from '@/app/programs/repeat-week-banner';
import { useRunningSessionId } from '@/app/session/use-session';
import { SectionLabel } from '@/components/ui/section-label';
import { useFormatters } from '@/hooks/use-formatters';
import {
  getDayPlan,
  getFirstWorkout,
  getNextWorkout,
  getShownProgress,
  listMissedWorkouts,
  type PlannedWorkout,
  type Schedule,
} from '@/lib/domain/program/day-plan';
import { isReturningFromBreak } from '@/lib/domain/program/program-progress';

import { DoneCard } from './done-card';
import { MissedWorkoutCard } from './missed-workout-card';
import { NextProgramCard } from './next-program-card';
import { OtherWorkoutButton } from './other-workout-button';
import { OwnWorkoutList } from './own-workout-list';
import { ProgramCard } from './program-card';
import { RestDayCard } from './rest-day-card';
import { UnscheduledDay } from './unscheduled-day';
import { WorkoutCard } from './workout-card';

interface DayViewProps {
  schedule: Schedule;
  date: string;
  today: string;
}

export function DayView({ schedule, date, today }: DayViewProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const runningSessionId = useRunningSessionId();
  const progress = getShownProgress(schedule, today);
  const isToday = date === today;
  const { pendingWorkouts, doneSessions } = getDayPlan(schedule, date);
  const missedWorkouts = isToday ? listMissedWorkouts(schedule, today) : [];
  const nextWorkout =
    pendingWorkouts.length === 0 ? getNextWorkout(schedule, date > today ? date : today) : null;
  const isFree = pendingWorkouts.length === 0 && doneSessions.length === 0;
  const firstWorkout = isToday && isFree ? getFirstWorkout(schedule, today) : null;
  const isUnscheduled = isFree && !nextWorkout && !progress;
  const hasJustEnded = isToday && Boolean(progress?.outcome);
  const isRestDay = isFree && !isUnscheduled && !firstWorkout && !hasJustEnded;
  const ownWorkouts = isToday ? schedule.workouts.filter(({ programId }) => !programId) : [];
  // The resume card stands for the workout in progress.
  const runningSession = schedule.sessions.find(({ id }) => id === runningSessionId);
  const isNotRunning = ({ workout }: PlannedWorkout) =>
    !isToday || workout.id !== runningSession?.workoutId;

  return (
    <>
      {isToday && !runningSession && progress && isReturningFromBreak(progress) && (
        <RepeatWeekBanner progress={progress} />
      )}
      {isRestDay && <RestDayCard isToday={isToday} />}
      {firstWorkout && isNotRunning(firstWorkout) && (
        <>
          <SectionLabel
            title={t('today.firstWorkout')}
            detail={t('today.todayOrOn', { weekday: formatDate(firstWorkout.date, 'longWeekday') })}
          />
          <WorkoutCard planned={firstWorkout} progress={progress} isDue />
        </>
      )}
      {pendingWorkouts.filter(isNotRunning).map((planned) => (
        <WorkoutCard
          key={planned.workout.id}
          planned={planned}
          progress={progress}
          isDue={isToday}
        />
      ))}
      {doneSessions.map((session) => (
        <DoneCard key={session.id} session={session} date={date} />
      ))}
      {missedWorkouts.filter(isNotRunning).map((planned) => (
        <MissedWorkoutCard key={planned.date} planned={planned} />
      ))}
      {progress && <ProgramCard progress={progress} />}
      {isToday && progress?.outcome && <NextProgramCard program={progress.program} />}
      {nextWorkout && !firstWorkout && date >= today && isNotRunning(nextWorkout) && (
        <>
          <SectionLabel
            title={t('today.nextWorkout')}
            detail={formatDate(nextWorkout.date, 'weekdayDayMonth')}
          />
          <WorkoutCard planned={nextWorkout} progress={progress} isDue={false} />
        </>
      )}
      {isUnscheduled &&
        (ownWorkouts.length > 0 ? (
          <OwnWorkoutList workouts={ownWorkouts} />
        ) : (
          <UnscheduledDay isToday={isToday} />
        ))}
      <OtherWorkoutButton />
    </>
  );
}
