import { z } from 'zod';
import { sessionStatusSchema, setTypeSchema, trackingTypeSchema } from './enums.ts';
import {
  createIntegerSchema,
  createTextSchema,
  dateSchema,
  datetimeSchema,
  defaultToNull,
  idSchema,
  loadKgSchema,
  weekdaySchema,
} from './primitives.ts';
import { programWeekSchema } from './program.ts';
import { syncedRowSchema } from './synced-row.ts';

const repCountSchema = createIntegerSchema(0, 1000);
const setDurationSchema = createIntegerSchema(0, 86_400);
const planPositionSchema = createIntegerSchema(0, 999);

const sessionPlanEntrySchema = z
  .object({
    position: planPositionSchema,
    exerciseId: idSchema,
    trackingType: trackingTypeSchema,
    sets: createIntegerSchema(0, 200),
    reps: defaultToNull(repCountSchema),
    repsMax: defaultToNull(repCountSchema),
    targetSec: defaultToNull(setDurationSchema),
    loadKg: defaultToNull(loadKgSchema),
    restSec: createIntegerSchema(0, 600),
    warmupSetCount: createIntegerSchema(0, 200),
    supersetGroup: defaultToNull(createIntegerSchema(0, 99)),
    note: defaultToNull(createTextSchema(500)),
    progressionEnabled: z.boolean(),
  })
  .meta({ id: 'SessionPlanEntry' });
export type SessionPlanEntry = z.infer<typeof sessionPlanEntrySchema>;

export const sessionSchema = syncedRowSchema.extend({
  workoutId: defaultToNull(idSchema),
  enrollmentId: defaultToNull(idSchema),
  programWeek: defaultToNull(programWeekSchema),
  startedAt: datetimeSchema,
  endedAt: defaultToNull(datetimeSchema),
  totalSec: createIntegerSchema(0, 31_536_000),
  status: sessionStatusSchema,
  programWeekday: defaultToNull(weekdaySchema),
  workoutName: defaultToNull(createTextSchema(60)),
  localDate: dateSchema,
  note: defaultToNull(createTextSchema(2000)),
  plan: z.array(sessionPlanEntrySchema).max(100).default([]),
});

export const pushedSessionSchema = sessionSchema
  .partial({ localDate: true })
  .transform((row): z.input<typeof sessionSchema> => ({
    ...row,
    localDate: row.localDate ?? row.startedAt.slice(0, 'yyyy-MM-dd'.length),
  }))
  .pipe(sessionSchema)
  .meta({ id: 'Session' });

export const setLogSchema = syncedRowSchema
  .extend({
    sessionId: idSchema,
    exerciseId: idSchema,
    setIndex: createIntegerSchema(0, 999),
    targetReps: defaultToNull(repCountSchema),
    actualReps: defaultToNull(repCountSchema),
    loadKg: defaultToNull(loadKgSchema),
    completedAt: datetimeSchema,
    exercisePosition: planPositionSchema.default(0),
    setType: setTypeSchema.default('normal'),
    targetSec: defaultToNull(setDurationSchema),
    actualSec: defaultToNull(setDurationSchema),
    rpe: defaultToNull(z.number().min(1).max(10)),
    distanceM: defaultToNull(z.number().min(0).max(1_000_000)),
    note: defaultToNull(createTextSchema(500)),
  })
  .meta({ id: 'SetLog' });
