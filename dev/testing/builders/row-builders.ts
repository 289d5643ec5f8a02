import { FIXED_USER } from '@/dev/api/fixed-user';
import type {
  CuratedProgram,
  CustomExercise,
  Exercise,
  Program,
  ProgramEnrollment,
  ProgramSlot,
  Reminder,
  Session,
  SessionPlanEntry,
  SetLog,
  User,
  Workout,
  WorkoutExercise,
} from '@/lib/api/generated/types.gen';

// Each builder returns a valid row with a new id, changed by `overrides`.

const TIMESTAMP = '2027-01-04T10:00:00.000Z';
let idCount = 0;

/** Returns UUIDs in ascending order. */
export function createTestId(): string {
  idCount += 1;
  return `10000000-0000-4000-8000-${idCount.toString(16).padStart(12, '0')}`;
}

function buildSyncedFields() {
  return { id: createTestId(), updatedAt: TIMESTAMP, deletedAt: null };
}

export function buildUser(overrides: Partial<User> = {}): User {
  return { ...FIXED_USER, ...overrides };
}

export function buildExercise(overrides: Partial<Exercise> = {}): Exercise {
  return {
    id: createTestId(),
    nameKey: 'bench-press',
    names: { en: 'Bench Press' },
    description: { en: 'Press a barbell up from the chest.' },
    formCues: { en: ['Keep your feet flat.'] },
    aliases: { en: [] },
    primaryMuscle: 'chest',
    muscleGroups: ['chest', 'triceps'],
    difficulty: 'beginner',
    equipment: ['barbell', 'bench'],
    trackingType: 'weight_reps',
    defaultSets: 3,
    defaultReps: 10,
    defaultSec: null,
    defaultRestSec: 90,
    defaultLoadKg: 20,
    popularityRank: 1,
    animationPath: null,
    thumbnailPath: null,
    active: true,
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}

export function buildCustomExercise(overrides: Partial<CustomExercise> = {}): CustomExercise {
  return {
    ...buildSyncedFields(),
    name: 'Sled Push',
    primaryMuscle: 'quads',
    equipment: [],
    trackingType: 'weight_reps',
    archivedAt: null,
    createdAt: TIMESTAMP,
    ...overrides,
  };
}

function buildTargets() {
  return {
    exerciseId: createTestId(),
    position: 0,
    sets: 3,
    reps: 10,
    repsMax: null,
    targetSec: null,
    loadKg: 60,
    restSec: 90,
    warmupSetCount: 0,
    supersetGroup: null,
    note: null,
    progressionEnabled: true,
  };
}

export function buildWorkoutExercise(overrides: Partial<WorkoutExercise> = {}): WorkoutExercise {
  return { id: createTestId(), ...buildTargets(), loadEditedAt: null, ...overrides };
}

export function buildWorkout(overrides: Partial<Workout> = {}): Workout {
  return {
    ...buildSyncedFields(),
    name: 'Push',
    weekdays: [],
    createdAt: TIMESTAMP,
    programId: null,
    exercises: [buildWorkoutExercise()],
    ...overrides,
  };
}

export function buildProgramSlot(overrides: Partial<ProgramSlot> = {}): ProgramSlot {
  return { id: createTestId(), week: 1, weekday: 1, workoutId: createTestId(), ...overrides };
}

export function buildProgram(overrides: Partial<Program> = {}): Program {
  return {
    ...buildSyncedFields(),
    name: 'Winter block',
    description: null,
    weeks: 4,
    sourceProgramId: null,
    createdAt: TIMESTAMP,
    level: null,
    slots: [],
    ...overrides,
  };
}

export function buildCuratedProgram(overrides: Partial<CuratedProgram> = {}): CuratedProgram {
  const exercise = buildWorkoutExercise();
  const workout = { id: createTestId(), names: { en: 'Push' }, exercises: [exercise] };
  return {
    id: createTestId(),
    nameKey: 'push-pull',
    names: { en: 'Push Pull' },
    description: { en: 'Alternates pushing and pulling days.' },
    level: 'beginner',
    weeks: 4,
    equipment: ['barbell'],
    coverExerciseId: exercise.exerciseId,
    sortOrder: 1,
    active: true,
    updatedAt: TIMESTAMP,
    workouts: [workout],
    slots: [buildProgramSlot({ workoutId: workout.id })],
    ...overrides,
  };
}

export function buildEnrollment(overrides: Partial<ProgramEnrollment> = {}): ProgramEnrollment {
  return {
    ...buildSyncedFields(),
    programId: createTestId(),
    startDate: '2027-01-04',
    status: 'active',
    endedAt: null,
    createdAt: TIMESTAMP,
    ...overrides,
  };
}

export function buildPlanEntry(overrides: Partial<SessionPlanEntry> = {}): SessionPlanEntry {
  return { ...buildTargets(), trackingType: 'weight_reps', ...overrides };
}

/** A completed session of one hour. `endedAt` and `localDate` follow `overrides.startedAt`. */
export function buildSession(overrides: Partial<Session> = {}): Session {
  const { startedAt = TIMESTAMP, totalSec = 3600 } = overrides;
  return {
    ...buildSyncedFields(),
    workoutId: null,
    enrollmentId: null,
    programWeek: null,
    programWeekday: null,
    startedAt,
    endedAt: new Date(Date.parse(startedAt) + totalSec * 1000).toISOString(),
    totalSec,
    status: 'completed',
    workoutName: 'Push',
    localDate: startedAt.slice(0, 'yyyy-MM-dd'.length),
    note: null,
    plan: [],
    ...overrides,
  };
}

export function buildSetLog(overrides: Partial<SetLog> = {}): SetLog {
  return {
    ...buildSyncedFields(),
    sessionId: createTestId(),
    exerciseId: createTestId(),
    exercisePosition: 0,
    setIndex: 0,
    setType: 'normal',
    targetReps: 10,
    actualReps: 10,
    loadKg: 60,
    targetSec: null,
    actualSec: null,
    rpe: null,
    distanceM: null,
    note: null,
    completedAt: TIMESTAMP,
    ...overrides,
  };
}

export function buildReminder(overrides: Partial<Reminder> = {}): Reminder {
  return { ...buildSyncedFields(), weekday: 3, time: '18:00', enabled: true, ...overrides };
}
