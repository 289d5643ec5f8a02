import type { Muscle } from '@/lib/api/generated/types.gen';

import type { ExerciseInfo } from '../exercise/exercise-info';
import { addLocalDays, DAYS_PER_WEEK, getMonday } from '../local-date';
import { hasVolume } from '../set/volume';

const CHART_WEEK_COUNT = 12;
const SECONDARY_MUSCLE_SHARE = 0.5;

/** The working sets of one exercise in one session. */
export interface ExerciseTotals {
  exerciseId: string;
  setCount: number;
  /** Load × reps, whatever the exercise's tracking type. */
  loadRepsKg: number;
}

export interface SessionTotals {
  localDate: string;
  isCompleted: boolean;
  /** In the order of their positions. */
  exerciseTotals: ExerciseTotals[];
}

export interface WeekTotals {
  monday: string;
  sessionCount: number;
  volumeKg: number;
}

type GetExercise = (
  exerciseId: string,
) => Pick<ExerciseInfo, 'trackingType' | 'primaryMuscle' | 'secondaryMuscles'>;

export function sumSetCounts(totals: readonly ExerciseTotals[]): number {
  return totals.reduce((sum, { setCount }) => sum + setCount, 0);
}

export function sumVolumeKg(totals: readonly ExerciseTotals[], getExercise: GetExercise): number {
  return totals
    .filter(({ exerciseId }) => hasVolume(getExercise(exerciseId).trackingType))
    .reduce((sum, { loadRepsKg }) => sum + loadRepsKg, 0);
}

/** Returns the Monday of the oldest week in the weekly chart. */
export function getFirstChartDate(today: string): string {
  return addLocalDays(getMonday(today), -(CHART_WEEK_COUNT - 1) * DAYS_PER_WEEK);
}

/** Only a completed session is counted, but the sets of any session add to the volume. */
export function getWeekTotals(
  sessions: readonly SessionTotals[],
  today: string,
  getExercise: GetExercise,
): WeekTotals[] {
  return Array.from({ length: CHART_WEEK_COUNT }, (_, index) => {
    const monday = addLocalDays(getFirstChartDate(today), index * DAYS_PER_WEEK);
    const nextMonday = addLocalDays(monday, DAYS_PER_WEEK);
    const week = sessions.filter(({ localDate }) => localDate >= monday && localDate < nextMonday);
    const totals = week.flatMap(({ exerciseTotals }) => exerciseTotals);
    return {
      monday,
      sessionCount: week.filter(({ isCompleted }) => isCompleted).length,
      volumeKg: sumVolumeKg(totals, getExercise),
    };
  });
}

export function countSessionsInMonth(sessions: readonly SessionTotals[], today: string): number {
  const month = today.slice(0, 'yyyy-MM'.length);
  return sessions.filter((session) => session.isCompleted && session.localDate.startsWith(month))
    .length;
}

/** Returns the worked muscles since `firstDate`, most sets first. A secondary one gets half. */
export function countSetsByMuscle(
  sessions: readonly SessionTotals[],
  firstDate: string,
  getExercise: GetExercise,
): { muscle: Muscle; setCount: number }[] {
  const counts = new Map<Muscle, number>();
  const addSets = (muscle: Muscle, setCount: number) =>
    counts.set(muscle, (counts.get(muscle) ?? 0) + setCount);

  const recentSessions = sessions.filter(({ localDate }) => localDate >= firstDate);
  for (const { exerciseId, setCount } of recentSessions.flatMap(
    (session) => session.exerciseTotals,
  )) {
    const { primaryMuscle, secondaryMuscles } = getExercise(exerciseId);
    if (primaryMuscle) addSets(primaryMuscle, setCount);
    for (const muscle of secondaryMuscles) addSets(muscle, setCount * SECONDARY_MUSCLE_SHARE);
  }
  return [...counts]
    .map(([muscle, setCount]) => ({ muscle, setCount }))
    .sort((first, second) => second.setCount - first.setCount);
}
