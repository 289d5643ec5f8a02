import type { Program, ProgramEnrollment, Session } from '@/lib/api/generated/types.gen';
import { listWeekNumbers } from '@/lib/domain/program/program-calendar';
import { getProgramProgress } from '@/lib/domain/program/program-progress';

import {
  buildEnrollment,
  buildProgram,
  buildProgramSlot,
  buildSession,
  buildWorkout,
} from './row-builders';

export const WORKOUT_A = buildWorkout({ name: 'A' });
export const WORKOUT_B = buildWorkout({ name: 'B' });

/** Workout A on Monday and workout B on Friday, in each of `weeks`. */
export function buildWeeklySlots(weeks: number[]) {
  return weeks.flatMap((week) => [
    buildProgramSlot({ week, weekday: 1, workoutId: WORKOUT_A.id }),
    buildProgramSlot({ week, weekday: 5, workoutId: WORKOUT_B.id }),
  ]);
}

export function buildSlotSession(week: number, weekday: number, overrides: Partial<Session> = {}) {
  return buildSession({ programWeek: week, programWeekday: weekday, ...overrides });
}

interface ProgressOverrides {
  program?: Partial<Program>;
  enrollment?: Partial<ProgramEnrollment>;
  sessions?: Session[];
}

/** Four weeks of `buildWeeklySlots`, from Monday 4 January to Sunday 31 January 2027. */
export function buildProgress(today: string, overrides: ProgressOverrides = {}) {
  const program = buildProgram({
    slots: buildWeeklySlots(listWeekNumbers(4)),
    ...overrides.program,
  });
  const enrollment = buildEnrollment({ programId: program.id, ...overrides.enrollment });
  return getProgramProgress({ program, enrollment, sessions: overrides.sessions ?? [] }, today);
}
