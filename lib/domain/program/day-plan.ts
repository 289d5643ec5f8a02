import type { Session, Workout } from '@/lib/api/generated/types.gen';

import { addLocalDays, DAYS_PER_WEEK, getMonday, getWeekday, parseLocalDate } from '../local-date';
import {
  isProgramActive,
  listOpenSlots,
  type ProgramProgress,
  type ScheduledSlot,
} from './program-progress';

export interface Schedule {
  workouts: readonly Workout[];
  /** The sessions of the calendar week, of any status. */
  sessions: readonly Session[];
  /** The lifter's latest enrollment. */
  progress: ProgramProgress | null;
}

export interface PlannedWorkout {
  date: string;
  workout: Workout;
  /** Null for a workout that is scheduled by its weekdays alone. */
  slot: ScheduledSlot | null;
}

export interface DayPlan {
  date: string;
  /** The workouts that remain to be done, the program's first. */
  pendingWorkouts: PlannedWorkout[];
  /** The sessions completed on the date, and that of its slot if it was done on another day. */
  doneSessions: Session[];
}

function listActiveSlots({ progress }: Schedule): ScheduledSlot[] {
  return progress && isProgramActive(progress) ? progress.weeks.flatMap(({ slots }) => slots) : [];
}

/** A slot whose workout has not synced yet gives nothing. */
function planSlot({ workouts }: Schedule, slot: ScheduledSlot): PlannedWorkout[] {
  const workout = workouts.find(({ id }) => id === slot.workoutId);
  return workout ? [{ date: slot.date, workout, slot }] : [];
}

export function getDayPlan(schedule: Schedule, date: string): DayPlan {
  const weekday = getWeekday(parseLocalDate(date));
  const slot = listActiveSlots(schedule).find((candidate) => candidate.date === date);
  const doneSessions = schedule.sessions.filter(
    ({ status, localDate }) => status === 'completed' && localDate === date,
  );
  if (slot?.session && slot.session.localDate !== date) doneSessions.push(slot.session);

  const weekdayWorkouts = schedule.workouts
    .filter(({ id, weekdays }) => weekdays.includes(weekday) && id !== slot?.workoutId)
    .filter(({ id }) => !doneSessions.some(({ workoutId }) => workoutId === id))
    .map((workout) => ({ date, workout, slot: null }));
  const slotWorkouts = slot && !slot.session ? planSlot(schedule, slot) : [];
  return { date, pendingWorkouts: [...slotWorkouts, ...weekdayWorkouts], doneSessions };
}

/** Returns the workouts of `weekday`, with the active program's in its current or first week. */
export function listWeekdayWorkouts(schedule: Schedule, weekday: number): Workout[] {
  const week = schedule.progress?.currentWeek?.week ?? 1;
  const slot = listActiveSlots(schedule).find((it) => it.week === week && it.weekday === weekday);
  return schedule.workouts.filter(
    ({ id, weekdays }) => id === slot?.workoutId || weekdays.includes(weekday),
  );
}

function listDatesFrom(firstDate: string): string[] {
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) => addLocalDays(firstDate, index));
}

/** Returns Monday to Sunday of the week that holds `date`. */
export function getWeekPlan(schedule: Schedule, date: string): DayPlan[] {
  return listDatesFrom(getMonday(date)).map((day) => getDayPlan(schedule, day));
}

/** Returns the first pending workout after `date`. A program's may lie beyond a rest week. */
export function getNextWorkout(schedule: Schedule, date: string): PlannedWorkout | null {
  const slotDates = listActiveSlots(schedule).map((slot) => slot.date);
  const laterDates = [...listDatesFrom(addLocalDays(date, 1)), ...slotDates];
  for (const laterDate of laterDates.filter((candidate) => candidate > date)) {
    const [planned] = getDayPlan(schedule, laterDate).pendingWorkouts;
    if (planned) return planned;
  }
  return null;
}

/** Returns the slots of the current program week that lie before `today` and are not done. */
export function listMissedWorkouts(schedule: Schedule, today: string): PlannedWorkout[] {
  return listOpenSlots(schedule.progress)
    .filter(({ date }) => date < today)
    .flatMap((slot) => planSlot(schedule, slot));
}

/** Returns the program's first workout on its start date, if that date has no slot of its own. */
export function getFirstWorkout(schedule: Schedule, today: string): PlannedWorkout | null {
  const { progress } = schedule;
  if (progress?.enrollment.startDate !== today || progress.currentWeek?.doneCount) return null;
  const [slot] = listOpenSlots(progress);
  return slot && slot.date !== today ? (planSlot(schedule, slot)[0] ?? null) : null;
}

/** Returns the active program's progress, or a completed one's for a week after its last date. */
export function getShownProgress({ progress }: Schedule, today: string): ProgramProgress | null {
  if (!progress || progress.status === 'stopped') return null;
  return today <= addLocalDays(progress.lastDate, DAYS_PER_WEEK) ? progress : null;
}
