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

function getWeekProgress(enrolled: EnrolledProgram, week: number, currentWeek: number) {
  const slots = scheduleSlots(enrolled, week);
  const state = getWeekState(week, currentWeek);
  const doneCount = slots.filter(({ session }) => session !== null).length;
  const restWeekFraction = state === 'completed' ? 1 : 0;
  const fraction = slots.length > 0 ? doneCount / slots.length : restWeekFraction;
  const dates = getWeekDateRange(enrolled.enrollment.startDate, week);
  return { week, ...dates, state, slots, doneCount, fraction };
}

export function getProgramProgress(enrolled: EnrolledProgram, today: string): ProgramProgress {
  const { program, enrollment } = enrolled;
  const calendarWeek = getProgramWeek(enrollment.startDate, today);
  const status = getStatus(enrolled, calendarWeek);
  const currentWeek = status === 'completed' ? Infinity : calendarWeek;
  const weeks = listWeekNumbers(program.weeks).map((week) =>
    getWeekProgress(enrolled, week, currentWeek),
  );
  return {
    ...enrolled,
    status,
    weeks,
    currentWeek: status === 'running' ? (weeks[currentWeek - 1] ?? null) : null,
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

/** Returns the week before the current one if it is unfinished, so that it can be repeated. */
export function getRepeatableWeek({ weeks, currentWeek }: ProgramProgress): WeekProgress | null {
  const previousWeek = weeks.find(({ week }) => week + 1 === currentWeek?.week);
  return previousWeek && previousWeek.fraction < 1 ? previousWeek : null;
}

/** True after a week that was less than half done, until the current week has a session. */
export function isReturningFromBreak(progress: ProgramProgress): boolean {
  const previousWeek = getRepeatableWeek(progress);
  return previousWeek !== null && previousWeek.fraction < 0.5 && !progress.currentWeek?.doneCount;
}
