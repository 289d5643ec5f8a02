import type {
  Program,
  ProgramEnrollment,
  ProgramSlot,
  Session,
} from '@/lib/api/generated/types.gen';

import { getProgramWeek, getSlotDate, getWeekDateRange, listWeekNumbers } from './program-calendar';

interface EnrolledProgram {
  program: Program;
  enrollment: ProgramEnrollment;
  /** The enrollment's sessions, of any status. */
  sessions: readonly Session[];
}

export interface ScheduledSlot extends ProgramSlot {
  enrollmentId: string;
  date: string;
  /** 1-based among the slots of its week, in date order. */
  dayNumber: number;
  /** The completed session that counts for the slot. */
  session: Session | null;
}

export interface WeekProgress {
  week: number;
  /** Of a past week with sessions, the dates in which it was trained. */
  firstDate: string;
  lastDate: string;
  state: 'completed' | 'current' | 'upcoming';
  /** In date order. A rest week has none. */
  slots: ScheduledSlot[];
  doneCount: number;
  /** From 0 to 1. A rest week is 1 once it has passed. */
  fraction: number;
}

/** An active enrollment is `scheduled` before its start date, and `completed` after its last week. */
type ProgramStatus = 'scheduled' | 'running' | 'completed' | 'stopped';

export interface ProgramProgress extends EnrolledProgram {
  status: ProgramStatus;
  weeks: WeekProgress[];
  /** Null unless the status is `running`. */
  currentWeek: WeekProgress | null;
  /** The week before the current one, or the last week for seven days after it. */
  previousWeek: WeekProgress | null;
  /**
   * Set once the status is `completed`, or the last week's slots are all done. It is `incomplete`
   * when fewer than half of the program's slots are done.
   */
  outcome: 'complete' | 'incomplete' | null;
  lastDate: string;
}

function getStatus({ program, enrollment }: EnrolledProgram, currentWeek: number): ProgramStatus {
  if (enrollment.status !== 'active') return enrollment.status;
  if (currentWeek > program.weeks) return 'completed';
  return currentWeek < 1 ? 'scheduled' : 'running';
}

/** A session whose slot was moved to another weekday still counts for that workout's slot. */
function matchSessions(slots: ProgramSlot[], sessions: Session[]): (Session | null)[] {
  const unmatched = sessions.filter(({ programWeekday }) =>
    slots.every(({ weekday }) => weekday !== programWeekday),
  );
  return slots.map((slot) => {
    const exactMatch = sessions.find(({ programWeekday }) => programWeekday === slot.weekday);
    if (exactMatch) return exactMatch;
    const index = unmatched.findIndex(({ workoutId }) => workoutId === slot.workoutId);
    return index < 0 ? null : (unmatched.splice(index, 1)[0] ?? null);
  });
}

function scheduleSlots(enrolled: EnrolledProgram, week: number): ScheduledSlot[] {
  const slots = enrolled.program.slots
    .filter((slot) => slot.week === week)
    .map((slot) => ({ ...slot, date: getSlotDate(enrolled.enrollment.startDate, slot) }))
    .sort((left, right) => (left.date < right.date ? -1 : 1));
  const sessions = matchSessions(
    slots,
    enrolled.sessions.filter(
      (session) => session.status === 'completed' && session.programWeek === week,
    ),
  );
  return slots.map((slot, index) => ({
    ...slot,
    enrollmentId: enrolled.enrollment.id,
    dayNumber: index + 1,
    session: sessions[index] ?? null,
  }));
}

function getWeekState(week: number, currentWeek: number): WeekProgress['state'] {
  if (week === currentWeek) return 'current';
  return week < currentWeek ? 'completed' : 'upcoming';
}

/** Going back moves `startDate`, so `sessions` can lie before the dates that `week` now has. */
function getTrainedDateRange(startDate: string, week: number, sessions: readonly Session[]) {
  if (sessions.length === 0) return getWeekDateRange(startDate, week);
  const sessionWeeks = sessions.map(({ localDate }) => getProgramWeek(startDate, localDate));
  return {
    firstDate: getWeekDateRange(startDate, Math.min(...sessionWeeks)).firstDate,
    lastDate: getWeekDateRange(startDate, Math.max(...sessionWeeks)).lastDate,
  };
}

function getWeekProgress(enrolled: EnrolledProgram, week: number, currentWeek: number) {
  const slots = scheduleSlots(enrolled, week);
  const state = getWeekState(week, currentWeek);
  const sessions = slots.flatMap(({ session }) => session ?? []);
  const doneCount = sessions.length;
  const restWeekFraction = state === 'completed' ? 1 : 0;
  const fraction = slots.length > 0 ? doneCount / slots.length : restWeekFraction;
  const { startDate } = enrolled.enrollment;
  const dates = getTrainedDateRange(startDate, week, state === 'completed' ? sessions : []);
  return { week, ...dates, state, slots, doneCount, fraction };
}

function getOutcome(status: ProgramStatus, weeks: WeekProgress[]): ProgramProgress['outcome'] {
  const lastWeek = weeks.at(-1);
  const isLastWeekDone = lastWeek?.state === 'current' && lastWeek.fraction === 1;
  if (status !== 'completed' && !(status === 'running' && isLastWeekDone)) return null;
  const slots = weeks.flatMap((week) => week.slots);
  const doneCount = slots.filter(({ session }) => session !== null).length;
  return doneCount < slots.length / 2 ? 'incomplete' : 'complete';
}

export function getProgramProgress(enrolled: EnrolledProgram, today: string): ProgramProgress {
  const { program, enrollment } = enrolled;
  const calendarWeek = getProgramWeek(enrollment.startDate, today);
  const status = getStatus(enrolled, calendarWeek);
  const currentWeek = status === 'completed' ? Infinity : calendarWeek;
  const weeks = listWeekNumbers(program.weeks).map((week) =>
    getWeekProgress(enrolled, week, currentWeek),
  );
  const hasJustCompleted = status === 'completed' && calendarWeek === program.weeks + 1;
  return {
    ...enrolled,
    status,
    weeks,
    currentWeek: status === 'running' ? (weeks[currentWeek - 1] ?? null) : null,
    previousWeek:
      status === 'running' || hasJustCompleted ? (weeks[calendarWeek - 2] ?? null) : null,
    outcome: getOutcome(status, weeks),
    lastDate: getWeekDateRange(enrollment.startDate, program.weeks).lastDate,
  };
}

export function isProgramActive(progress: ProgramProgress | null): boolean {
  return progress?.status === 'scheduled' || progress?.status === 'running';
}

/** Returns the slots that can be started: those of the current week that are not done. */
export function listOpenSlots(progress: ProgramProgress | null): ScheduledSlot[] {
  return progress?.currentWeek?.slots.filter(({ session }) => session === null) ?? [];
}

/** Returns the open slot to offer first: that of `today`, or else the earliest. */
export function getNextSlot(progress: ProgramProgress, today: string): ScheduledSlot | null {
  const openSlots = listOpenSlots(progress);
  return openSlots.find(({ date }) => date === today) ?? openSlots[0] ?? null;
}

/** Returns the previous week if it is unfinished, so that it can be repeated. */
export function getRepeatableWeek({ previousWeek }: ProgramProgress): WeekProgress | null {
  return previousWeek && previousWeek.fraction < 1 ? previousWeek : null;
}

/** True after a week that was less than half done, until the current week has a session. */
export function isReturningFromBreak(progress: ProgramProgress): boolean {
  const previousWeek = getRepeatableWeek(progress);
  return previousWeek !== null && previousWeek.fraction < 0.5 && !progress.currentWeek?.doneCount;
}
