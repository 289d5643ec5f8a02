import { sql } from 'drizzle-orm';
import { boolean, customType, numeric, smallint, text, uuid } from 'drizzle-orm/pg-core';
import pg from 'pg';

export const DATETIME_SQL_TYPE = 'timestamp(3) with time zone';

const parseTimestamp: (value: string) => Date = pg.types.getTypeParser(
  pg.types.builtins.TIMESTAMPTZ,
);

/** A timestamp that is read and written as a canonical ISO string. */
export const datetime = customType<{ data: string; driverData: string }>({
  dataType: () => DATETIME_SQL_TYPE,
  fromDriver: (value) => parseTimestamp(value).toISOString(),
});

export function createLoadColumn() {
  return numeric({ precision: 8, scale: 4, mode: 'number' });
}

export function addSecondsToNow(durationSec: number) {
  return sql`now() + make_interval(secs => ${durationSec})`;
}

/** Shared by users' workouts and curated ones. */
export function createWorkoutExerciseColumns() {
  return {
    id: uuid().notNull().defaultRandom(),
    workoutId: uuid().notNull(),
    exerciseId: uuid().notNull(),
    position: smallint().notNull(),
    sets: smallint().notNull(),
    reps: smallint(),
    loadKg: createLoadColumn(),
    restSec: smallint().notNull(),
    targetSec: smallint(),
    repsMax: smallint(),
    warmupSetCount: smallint().notNull().default(0),
    supersetGroup: smallint(),
    note: text(),
    progressionEnabled: boolean().notNull().default(true),
  };
}

/** Shared by users' programs and curated ones. */
export function createProgramSlotColumns() {
  return {
    id: uuid().notNull().defaultRandom(),
    programId: uuid().notNull(),
    week: smallint().notNull(),
    weekday: smallint().notNull(),
    workoutId: uuid().notNull(),
  };
}
