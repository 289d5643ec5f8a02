import { randomUUID } from 'node:crypto';

export const EARLIER = '2027-01-04T10:00:00.000Z';
export const LATER = '2027-01-04T10:00:00.001Z';

// Each row has every field of its table, so that it equals the row that a pull returns.

function createSyncFields() {
  return { id: randomUUID(), updatedAt: EARLIER, deletedAt: null };
}

export function createWorkoutExercise(fields: object = {}) {
  return {
    id: randomUUID(),
    exerciseId: randomUUID(),
    position: 0,
    sets: 3,
    reps: 8,
    loadKg: 102.0584,
    restSec: 90,
    targetSec: null,
    repsMax: 12,
    warmupSetCount: 2,
    supersetGroup: 1,
    note: 'Seat at 4',
    progressionEnabled: false,
    loadEditedAt: EARLIER,
    ...fields,
  };
}

export function createWorkout(fields: object = {}) {
  return {
    ...createSyncFields(),
    name: 'Push',
    weekdays: [1, 4],
    createdAt: EARLIER,
    programId: null,
    exercises: [createWorkoutExercise(), createWorkoutExercise({ position: 1 })],
    ...fields,
  };
}

export function createSlot(fields: object = {}) {
  return { id: randomUUID(), week: 1, weekday: 1, workoutId: randomUUID(), ...fields };
}

export function createProgram(fields: object = {}) {
  return {
    ...createSyncFields(),
    name: 'Base',
    description: 'Two weeks',
    weeks: 2,
    sourceProgramId: randomUUID(),
    createdAt: EARLIER,
    level: 'beginner',
    slots: [createSlot(), createSlot({ week: 2 })],
    ...fields,
  };
}

export function createEnrollment(fields: object = {}) {
  return {
    ...createSyncFields(),
    programId: randomUUID(),
    startDate: '2027-01-04',
    status: 'active',
    endedAt: null,
    createdAt: EARLIER,
    ...fields,
  };
}

export function createSession(fields: object = {}) {
  const planEntry = {
    position: 3,
    exerciseId: randomUUID(),
    trackingType: 'weight_reps',
    sets: 3,
    reps: 8,
    repsMax: null,
    targetSec: null,
    loadKg: 13.75,
    restSec: 90,
    warmupSetCount: 0,
    supersetGroup: null,
    note: 'Slow',
    progressionEnabled: true,
  };
  return {
    ...createSyncFields(),
    workoutId: randomUUID(),
    enrollmentId: randomUUID(),
    programWeek: 1,
    programWeekday: 1,
    startedAt: EARLIER,
    endedAt: LATER,
    totalSec: 3600,
    status: 'completed',
    workoutName: 'Push',
    localDate: '2027-01-03',
    note: 'Felt good',
    plan: [planEntry],
    ...fields,
  };
}

export function createSetLog(fields: object = {}) {
  return {
    ...createSyncFields(),
    sessionId: randomUUID(),
    exerciseId: randomUUID(),
    exercisePosition: 3,
    setIndex: 0,
    setType: 'drop',
    targetReps: 8,
    actualReps: 0,
    loadKg: 13.75,
    targetSec: null,
    actualSec: 86_400,
    rpe: 8.5,
    distanceM: 20.5,
    note: null,
    completedAt: EARLIER,
    ...fields,
  };
}

function createReminder(fields: object = {}) {
  return { ...createSyncFields(), weekday: 3, time: '18:00', enabled: true, ...fields };
}

function createCustomExercise(fields: object = {}) {
  return {
    ...createSyncFields(),
    name: 'Sled Push',
    primaryMuscle: 'quads',
    equipment: ['machine', 'plate'],
    trackingType: 'duration',
    archivedAt: null,
    createdAt: EARLIER,
    ...fields,
  };
}

export function createFeedback(fields: object = {}) {
  return {
    id: randomUUID(),
    category: 'idea',
    body: 'Add sleds',
    appVersion: '1.0.0',
    createdAt: EARLIER,
    ...fields,
  };
}

export const rowFactories = {
  workouts: createWorkout,
  programs: createProgram,
  'program-enrollments': createEnrollment,
  sessions: createSession,
  'set-logs': createSetLog,
  reminders: createReminder,
  'custom-exercises': createCustomExercise,
};
