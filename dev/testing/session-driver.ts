import type { Workout } from '@/lib/api/generated/types.gen';
import { getCurrentSet } from '@/lib/domain/session/current-set';
import { reduceSession } from '@/lib/domain/session/reduce-session';
import type { SessionCommand } from '@/lib/domain/session/session-action';
import type { SessionAlert, SessionEffect } from '@/lib/domain/session/session-effects';
import type { SessionExercise, SessionState } from '@/lib/domain/session/session-state';
import { startSession } from '@/lib/domain/session/start-session';
import type { ExerciseHistory } from '@/lib/domain/set/exercise-history';
import type { SetValues } from '@/lib/domain/set/set-values';

import { buildWorkout, createTestId } from './builders/row-builders';
import { buildTarget } from './builders/training-fixtures';

export const START_MS = Date.UTC(2027, 0, 11, 18);

const NO_HISTORY: ExerciseHistory = { performances: [], bestSets: [] };

type TargetOverrides = Parameters<typeof buildTarget>[0];

export function buildSessionExercise(id: string, history = NO_HISTORY): SessionExercise {
  const trackingType = id === 'plank' ? 'duration' : 'weight_reps';
  return { id, trackingType, equipment: ['barbell'], history };
}

function createWorkout(targets: TargetOverrides[]): Workout {
  const exercises = targets.map((target, position) =>
    buildTarget({ ...target, position, id: `workout-exercise-${position}` }),
  );
  return buildWorkout({ name: 'Full Body', exercises });
}

/** Runs the session state machine on a manual clock and records its effects. */
export class SessionDriver {
  readonly workout: Workout;
  readonly effects: SessionEffect[] = [];
  state: SessionState;
  nowMs = START_MS;
  /** The alert that the effects so far leave scheduled. */
  alert: SessionAlert | null = null;

  /** Starts a workout of `targets`, or an empty session without any. "plank" is timed. */
  constructor(targets: TargetOverrides[], history = NO_HISTORY) {
    const workout = createWorkout(targets);
    const result = startSession({
      sessionId: 'session',
      nowMs: this.nowMs,
      source: targets.length > 0 ? { type: 'workout', workout } : { type: 'empty' },
      exercises: workout.exercises.map((item) => buildSessionExercise(item.exerciseId, history)),
      settings: { weightUnit: 'kg', plateSettings: null },
    });
    this.workout = workout;
    this.state = result.state;
    this.effects.push(...result.effects);
  }

  get currentSet() {
    return getCurrentSet(this.state);
  }

  get lastSetLogId(): string {
    return this.state.setLogs.at(-1)?.id ?? 'none';
  }

  advanceClock(seconds: number): void {
    this.nowMs += seconds * 1000;
  }

  dispatch(command: SessionCommand): SessionEffect[] {
    const { state, effects } = reduceSession(this.state, { ...command, nowMs: this.nowMs });
    this.state = state;
    this.effects.push(...effects);
    for (const effect of effects) {
      if (effect.type === 'schedule_alert') this.alert = effect.alert;
      if (effect.type === 'cancel_alert') this.alert = null;
    }
    return effects;
  }

  completeSet(values?: Partial<SetValues>): SessionEffect[] {
    if (values) this.dispatch({ type: 'edit_draft', values });
    const set = this.currentSet?.key;
    return set ? this.dispatch({ type: 'complete_set', set, setLogId: createTestId() }) : [];
  }

  completeSets(count: number): void {
    for (let index = 0; index < count; index += 1) this.completeSet();
  }

  startTimedSet(): void {
    const set = this.currentSet?.key;
    if (set) this.dispatch({ type: 'start_timed_set', set, setLogId: createTestId() });
  }

  /** Restores the state from JSON, as after the app was killed. */
  restart(): void {
    this.state = JSON.parse(JSON.stringify(this.state)) as SessionState;
    this.dispatch({ type: 'enter_foreground' });
  }

  countEffects(type: SessionEffect['type']): number {
    return this.effects.filter((effect) => effect.type === type).length;
  }
}
