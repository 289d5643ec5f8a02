import { z } from 'zod';
import { difficultySchema, enrollmentStatusSchema } from './enums.ts';
import {
  createIntegerSchema,
  createTextSchema,
  dateSchema,
  datetimeSchema,
  defaultToNull,
  hasUniqueValues,
  idSchema,
  weekdaySchema,
} from './primitives.ts';
import { syncedRowSchema } from './synced-row.ts';

export const programWeekSchema = createIntegerSchema(1, 12);

export const programSlotSchema = z
  .object({ id: idSchema, week: programWeekSchema, weekday: weekdaySchema, workoutId: idSchema })
  .meta({ id: 'ProgramSlot' });

export const programSchema = syncedRowSchema
  .extend({
    name: createTextSchema(60),
    description: defaultToNull(createTextSchema(1000)),
    weeks: programWeekSchema,
    sourceProgramId: defaultToNull(idSchema),
    createdAt: datetimeSchema,
    level: defaultToNull(difficultySchema),
    slots: z
      .array(programSlotSchema)
      .max(84)
      .refine((slots) => hasUniqueValues(slots.map(({ id }) => id)), 'Expected unique ids')
      .refine(
        (slots) => hasUniqueValues(slots.map(({ week, weekday }) => `${week}:${weekday}`)),
        'Expected one slot per week and weekday',
      ),
  })
  .meta({ id: 'Program' });

export const programEnrollmentSchema = syncedRowSchema.extend({
  programId: idSchema,
  startDate: dateSchema,
  status: enrollmentStatusSchema,
  endedAt: defaultToNull(datetimeSchema),
  createdAt: datetimeSchema,
});

export const pushedProgramEnrollmentSchema = programEnrollmentSchema
  .partial({ createdAt: true })
  .transform((row): z.input<typeof programEnrollmentSchema> => ({
    ...row,
    createdAt: row.createdAt ?? row.updatedAt,
  }))
  .pipe(programEnrollmentSchema)
  .meta({ id: 'ProgramEnrollment' });
