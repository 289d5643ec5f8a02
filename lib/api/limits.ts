import * as z from 'zod';

import {
  zAccountSettings,
  zConfirmPasswordResetBody,
  zCustomExercise,
  zFeedbackMessage,
  zPlateSet,
  zProgram,
  zPushSetLogsBody,
  zSession,
  zSessionPlanEntry,
  zSetLog,
  zWorkout,
  zWorkoutExercise,
} from './generated/zod.gen';

/** Both bounds are inclusive. */
export interface Limit {
  min: number;
  max: number;
}

/** Returns the bounds of a number's value, a string's length or an array's item count. */
function getLimit(schema: z.core.$ZodType): Limit {
  if (schema instanceof z.ZodDefault || schema instanceof z.ZodNullable) {
    return getLimit(schema.unwrap());
  }
  const bounds = z.toJSONSchema(schema);
  return {
    min: bounds.minimum ?? bounds.minLength ?? bounds.minItems ?? 0,
    max: bounds.maximum ?? bounds.maxLength ?? bounds.maxItems ?? Infinity,
  };
}

const plateShape = zPlateSet.shape.plates.element.shape;

/** The server's limits, read from the generated schemas. */
export const limits = {
  account: {
    displayNameLength: getLimit(zAccountSettings.shape.displayName),
    passwordLength: getLimit(zConfirmPasswordResetBody.shape.password),
  },
  plateSet: {
    barLoad: getLimit(zPlateSet.shape.barLoad),
    plateCount: getLimit(zPlateSet.shape.plates),
    plateLoad: getLimit(plateShape.load),
    pairCount: getLimit(plateShape.pairCount),
  },
  workout: {
    nameLength: getLimit(zWorkout.shape.name),
    exerciseCount: getLimit(zWorkout.shape.exercises),
  },
  workoutExercise: {
    sets: getLimit(zWorkoutExercise.shape.sets),
    reps: getLimit(zWorkoutExercise.shape.reps),
    loadKg: getLimit(zWorkoutExercise.shape.loadKg),
    restSec: getLimit(zWorkoutExercise.shape.restSec),
    targetSec: getLimit(zWorkoutExercise.shape.targetSec),
    warmupSetCount: getLimit(zWorkoutExercise.shape.warmupSetCount),
    noteLength: getLimit(zWorkoutExercise.shape.note),
  },
  program: {
    nameLength: getLimit(zProgram.shape.name),
    descriptionLength: getLimit(zProgram.shape.description),
    weeks: getLimit(zProgram.shape.weeks),
  },
  session: {
    totalSec: getLimit(zSession.shape.totalSec),
    noteLength: getLimit(zSession.shape.note),
    planEntryCount: getLimit(zSession.shape.plan),
    planEntrySets: getLimit(zSessionPlanEntry.shape.sets),
  },
  setLog: {
    setIndex: getLimit(zSetLog.shape.setIndex),
    reps: getLimit(zSetLog.shape.actualReps),
    loadKg: getLimit(zSetLog.shape.loadKg),
    durationSec: getLimit(zSetLog.shape.actualSec),
    rpe: getLimit(zSetLog.shape.rpe),
    distanceM: getLimit(zSetLog.shape.distanceM),
    noteLength: getLimit(zSetLog.shape.note),
  },
  customExercise: { nameLength: getLimit(zCustomExercise.shape.name) },
  feedback: { bodyLength: getLimit(zFeedbackMessage.shape.body) },
  push: { rowCount: getLimit(zPushSetLogsBody.shape.rows) },
};
