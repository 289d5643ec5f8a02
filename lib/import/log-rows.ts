import { addSeconds } from 'date-fns/addSeconds';
import type { SessionPlanEntry } from '@/lib/api/generated/types.gen';
import { toLocalDate } from '@/lib/domain/local-date';
import { isWorkingSet } from '@/lib/domain/volume';
import { forEachInSlices } from '@/lib/slices';
import { getCustomExerciseId, getSessionId, getSetLogId } from './import-ids';
import type { ImportRows, SessionWithSets } from './import-rows';
import type { ImportedEntry, ImportedLog, ImportedSession } from './imported-log';
import { getTrackingType, type ExerciseMatch, type MatchTarget } from './matching/exercise-matches';
import { getNameKey } from './matching/name-key';

const DEFAULT_REST_SEC = 90;

type MatchedEntry = ImportedEntry & MatchTarget;

/** Sets that are all timed, or all counted, show as logged whatever the exercise's usual type. */
function getEntryTrackingType({ sets, trackingType }: MatchedEntry): MatchTarget['trackingType'] {
  if (sets.every(({ actualReps }) => actualReps === null)) return 'duration';
  const hasOnlyReps = sets.every(({ actualReps, actualSec }) => actualReps && actualSec === null);
  return trackingType === 'duration' && hasOnlyReps ? 'bodyweight_reps' : trackingType;
}

function buildPlanEntry(entry: MatchedEntry, position: number): SessionPlanEntry {
  const workingSets = entry.sets.filter(isWorkingSet);
  const firstSet = workingSets[0] ?? entry.sets[0];
  return {
    position,
    exerciseId: entry.exerciseId,
    trackingType: getEntryTrackingType(entry),
    sets: workingSets.length,
    reps: firstSet?.actualReps ?? null,
    repsMax: null,
    targetSec: firstSet?.actualSec ?? null,
    loadKg: firstSet?.loadKg ?? null,
    restSec: entry.restSec ?? DEFAULT_REST_SEC,
    warmupSetCount: entry.sets.length - workingSets.length,
    supersetGroup: entry.supersetGroup,
    note: entry.note,
    progressionEnabled: true,
  };
}

function buildSessionRows(imported: ImportedSession, entries: MatchedEntry[]): SessionWithSets {
  const { startedAt, totalSec } = imported;
  const sessionId = getSessionId(imported);
  const sets = entries.flatMap(({ sets: entrySets, exerciseId }, exercisePosition) =>
    entrySets.map((set, setIndex) => ({ ...set, exerciseId, exercisePosition, setIndex })),
  );
  // No app records when a set was done. Even spacing keeps the sets in order.
  const spacingMs = Math.max(1, Math.floor((totalSec * 1000) / sets.length));
  return {
    session: {
      id: sessionId,
      workoutId: null,
      enrollmentId: null,
      programWeek: null,
      programWeekday: null,
      workoutName: imported.name,
      startedAt: startedAt.toISOString(),
      endedAt: addSeconds(startedAt, totalSec).toISOString(),
      localDate: toLocalDate(startedAt),
      totalSec,
      status: 'completed',
      note: imported.note,
      plan: entries.map(buildPlanEntry),
    },
    setLogs: sets.map((set, index) => ({
      ...set,
      id: getSetLogId(sessionId, index + 1),
      sessionId,
      targetReps: null,
      targetSec: null,
      completedAt: new Date(startedAt.getTime() + (index + 1) * spacingMs).toISOString(),
    })),
  };
}

function buildCustomExercises(matches: readonly ExerciseMatch[], createdAt: Date) {
  const exercises = matches
    .filter(({ target }) => target === null)
    .map(({ name, loggedTrackingType }): ImportRows['customExercises'][number] => ({
      id: getCustomExerciseId(name),
      name,
      primaryMuscle: null,
      equipment: getNameKey(name).equipment,
      trackingType: loggedTrackingType,
      archivedAt: null,
      createdAt: createdAt.toISOString(),
    }));
  // Spellings of one name share an id. The most used one is first in `matches`, and is kept.
  return [...new Map(exercises.reverse().map((exercise) => [exercise.id, exercise])).values()];
}

/** Converts another app's log to rows. `matches` must hold every exercise name of `log`. */
export async function buildLogRows(
  log: ImportedLog,
  matches: readonly ExerciseMatch[],
  now: Date,
): Promise<ImportRows> {
  const targetsByName = new Map(
    matches.map((match): [string, MatchTarget] => [
      match.name,
      {
        exerciseId: match.target?.exerciseId ?? getCustomExerciseId(match.name),
        trackingType: getTrackingType(match),
      },
    ]),
  );
  function matchEntry(entry: ImportedEntry): MatchedEntry {
    const target = targetsByName.get(entry.exerciseName);
    if (!target) throw new Error(`matches has no entry for "${entry.exerciseName}"`);
    return { ...entry, ...target };
  }

  const sessions: SessionWithSets[] = [];
  await forEachInSlices(log.sessions, (session) => {
    sessions.push(buildSessionRows(session, session.entries.map(matchEntry)));
  });
  return {
    source: log.source,
    sessions,
    customExercises: buildCustomExercises(matches, now),
    workouts: [],
    programs: [],
    programEnrollments: [],
    reminders: [],
    settings: null,
  };
}
