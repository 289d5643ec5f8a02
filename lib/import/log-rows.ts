import { addSeconds } from 'date-fns/addSeconds';
import type { SessionPlanEntry, TrackingType } from '@/lib/api/generated/types.gen';
import { toLocalDate } from '@/lib/domain/local-date';
import { isWorkingSet } from '@/lib/domain/set/volume';
import { forEachInSlices } from '@/lib/slices';
import { getCustomExerciseId, getSessionId, getSetLogId } from './import-ids';
import type { ImportRows, SessionWithSets } from './import-rows';
import type { ImportedEntry, ImportedLog, ImportedSession } from './imported-log';
import type { ExerciseMatch, KnownExercises } from './matching/exercise-matches';
import { getNameKey } from './matching/name-key';

const DEFAULT_REST_SEC = 90;

interface MatchTarget {
  exerciseId: string;
  trackingType: TrackingType;
}

type MatchedEntry = ImportedEntry & MatchTarget;

/** Sets that are all timed, or all counted, show as logged whatever the exercise's usual type. */
function getEntryTrackingType({ sets, trackingType }: MatchedEntry): TrackingType {
  if (sets.every(({ actualReps }) => actualReps === null)) return 'duration';
  const hasTimedSets = sets.some(({ actualSec }) => actualSec !== null);
  const hasReps = sets.some(({ actualReps }) => Boolean(actualReps));
  return trackingType === 'duration' && hasReps && !hasTimedSets ? 'bodyweight_reps' : trackingType;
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
  const exercisesById = new Map<string, ImportRows['customExercises'][number]>();
  for (const { name, exerciseId, loggedTrackingType } of matches) {
    const id = getCustomExerciseId(name);
    // Spellings of one name share an id. The most used one is first in `matches`, and is kept.
    if (exerciseId !== null || exercisesById.has(id)) continue;
    exercisesById.set(id, {
      id,
      name,
      primaryMuscle: null,
      equipment: getNameKey(name).equipment,
      trackingType: loggedTrackingType,
      archivedAt: null,
      createdAt: createdAt.toISOString(),
    });
  }
  return [...exercisesById.values()];
}

function getTargetsByName(matches: readonly ExerciseMatch[], { catalog, custom }: KnownExercises) {
  const trackingTypes = new Map(
    [...catalog, ...custom].map((item) => [item.id, item.trackingType]),
  );
  return new Map(
    matches.map((match): [string, MatchTarget] => {
      const exerciseId = match.exerciseId ?? getCustomExerciseId(match.name);
      const trackingType = trackingTypes.get(exerciseId) ?? match.loggedTrackingType;
      return [match.name, { exerciseId, trackingType }];
    }),
  );
}

export interface MatchedLog {
  log: ImportedLog;
  /** Holds every exercise name of `log`. */
  matches: ExerciseMatch[];
}

/** Converts another app's log to the app's rows. */
export async function buildLogRows(
  { log, matches }: MatchedLog,
  knownExercises: KnownExercises,
  now: Date,
): Promise<ImportRows> {
  const targetsByName = getTargetsByName(matches, knownExercises);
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
