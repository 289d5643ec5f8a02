import { getUser } from '@/lib/db/account/user-repository';
import type { DatabaseReader } from '@/lib/db/database';
import { getStartingTargets } from '@/lib/db/history/last-sets-repository';
import { getSession } from '@/lib/db/history/session-repository';
import { getWorkout } from '@/lib/db/planning/workout-repository';
import type { ExerciseInfo } from '@/lib/domain/exercise/exercise-info';
import type { EntryTargets } from '@/lib/domain/session/session-action';
import type { SessionSource, StartSessionInput } from '@/lib/domain/session/start-session';

import { addHistories, loadExerciseHistory } from './exercise-history';

export type StartRequest =
  | { workoutId: string; programSlot?: { enrollmentId: string; week: number; weekday: number } }
  | { repeatedSessionId: string }
  | { isEmpty: true };

function toSessionFields({ id, trackingType, equipment }: ExerciseInfo) {
  return { id, trackingType, equipment };
}

/** Returns what `add_exercise` and `swap_exercise` need, with the exercise's starting targets. */
export async function loadInsertion(db: DatabaseReader, exercise: ExerciseInfo, sessionId: string) {
  const targets: EntryTargets = {
    sets: exercise.defaultSets,
    restSec: exercise.defaultRestSec,
    ...(await getStartingTargets(db, exercise)),
  };
  const history = await loadExerciseHistory(db, exercise.id, { excludeSessionId: sessionId });
  return { exercise: { ...toSessionFields(exercise), history }, targets };
}

async function loadSource(
  db: DatabaseReader,
  request: StartRequest,
): Promise<SessionSource | null> {
  if ('isEmpty' in request) return { type: 'empty' };
  if ('repeatedSessionId' in request) {
    const session = await getSession(db, request.repeatedSessionId);
    return session && { type: 'past_session', session };
  }
  const workout = await getWorkout(db, request.workoutId);
  const programSlot = request.programSlot && {
    enrollmentId: request.programSlot.enrollmentId,
    programWeek: request.programSlot.week,
    programWeekday: request.programSlot.weekday,
  };
  return workout && { type: 'workout', workout, programSlot };
}

function listExerciseIds(source: SessionSource): string[] {
  if (source.type === 'empty') return [];
  const entries = source.type === 'workout' ? source.workout.exercises : source.session.plan;
  return [...new Set(entries.map(({ exerciseId }) => exerciseId))];
}

/** Returns null when the workout or session that `request` names has been deleted. */
export async function loadStartInput(
  db: DatabaseReader,
  request: StartRequest,
  getExercise: (exerciseId: string) => ExerciseInfo,
): Promise<Omit<StartSessionInput, 'sessionId' | 'nowMs'> | null> {
  const source = await loadSource(db, request);
  if (!source) return null;
  const { weightUnit, plateSettings } = await getUser(db);
  const exercises = await addHistories(
    db,
    listExerciseIds(source).map(getExercise).map(toSessionFields),
  );
  return { source, exercises, settings: { weightUnit, plateSettings } };
}
