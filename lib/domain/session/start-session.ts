import type { Session, SessionPlanEntry, Workout } from '@/lib/api/generated/types.gen';

import type { LoadSettings } from '../load/load-rounding';
import { toLocalDate } from '../local-date';
import { applyDeload } from '../program/deload';
import { getLastNote } from './note-transitions';
import type { SessionResult } from './session-effects';
import { getSessionExercise, INITIAL_ENTRY_STATE } from './session-plan';
import type { SessionExercise, SessionState } from './session-state';
import { toIsoString } from './session-time';
import { findPendingPosition } from './set-order';

type ProgramSlotFields = Pick<Session, 'enrollmentId' | 'programWeek' | 'programWeekday'>;

export type SessionSource =
  | { type: 'workout'; workout: Workout; programSlot?: ProgramSlotFields }
  | { type: 'past_session'; session: Session }
  | { type: 'empty' };

export interface StartSessionInput {
  sessionId: string;
  nowMs: number;
  source: SessionSource;
  /** Every exercise that `source` names. */
  exercises: SessionExercise[];
  settings: LoadSettings;
}

type SourceEntry = Omit<SessionPlanEntry, 'trackingType'> & { loadEditedAt?: string | null };

function getSourceEntries(input: StartSessionInput): SourceEntry[] {
  const { source } = input;
  switch (source.type) {
    case 'workout':
      return applyDeload(source.workout, input).sort((a, b) => a.position - b.position);
    case 'past_session':
      // The exercise's latest note replaces the one of that session.
      return source.session.plan
        .filter(({ sets }) => sets > 0)
        .map((entry) => ({ ...entry, note: null }));
    case 'empty':
      return [];
  }
}

function getSourceFields(source: SessionSource): Partial<Session> {
  switch (source.type) {
    case 'workout': {
      const { workout, programSlot } = source;
      return { workoutId: workout.id, workoutName: workout.name, ...programSlot };
    }
    case 'past_session':
      return { workoutId: source.session.workoutId, workoutName: source.session.workoutName };
    case 'empty':
      return {};
  }
}

function toPlanEntry(source: SourceEntry, position: number, exercise: SessionExercise) {
  const isTimed = exercise.trackingType === 'duration';
  const entry: SessionPlanEntry = {
    position,
    exerciseId: exercise.id,
    trackingType: exercise.trackingType,
    sets: source.sets,
    reps: isTimed ? null : source.reps,
    repsMax: isTimed ? null : source.repsMax,
    targetSec: isTimed ? source.targetSec : null,
    loadKg: source.loadKg,
    restSec: source.restSec,
    warmupSetCount: source.warmupSetCount,
    supersetGroup: source.supersetGroup,
    note: source.note ?? getLastNote(exercise),
    progressionEnabled: source.progressionEnabled,
  };
  return entry;
}

function createSession(input: StartSessionInput, plan: SessionPlanEntry[]): Session {
  const startedAt = toIsoString(input.nowMs);
  return {
    id: input.sessionId,
    updatedAt: startedAt,
    deletedAt: null,
    workoutId: null,
    workoutName: null,
    enrollmentId: null,
    programWeek: null,
    programWeekday: null,
    startedAt,
    localDate: toLocalDate(new Date(input.nowMs)),
    endedAt: null,
    totalSec: 0,
    status: 'in_progress',
    note: null,
    plan,
    ...getSourceFields(input.source),
  };
}

export function startSession(input: StartSessionInput): SessionResult {
  const exercises = Object.fromEntries(input.exercises.map((exercise) => [exercise.id, exercise]));
  const sourceEntries = getSourceEntries(input);
  const plan = sourceEntries.map((entry, position) =>
    toPlanEntry(entry, position, getSessionExercise(exercises, entry.exerciseId)),
  );
  const entryStates = sourceEntries.map(
    ({ loadEditedAt = null }, position) =>
      [position, { ...INITIAL_ENTRY_STATE, loadEditedAt }] as const,
  );
  const state: SessionState = {
    session: createSession(input, plan),
    setLogs: [],
    exercises,
    entryStates: Object.fromEntries(entryStates),
    settings: input.settings,
    currentPosition: null,
    timer: null,
    pausedAtMs: null,
    pauses: [],
    isOpenEnded: plan.length === 0,
    isInBackground: false,
  };
  return {
    state: { ...state, currentPosition: findPendingPosition(state, null) },
    effects: [{ type: 'save_session', session: state.session }],
  };
}
