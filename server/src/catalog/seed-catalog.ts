import { isDeepStrictEqual } from 'node:util';
import { eq, sql } from 'drizzle-orm';
import type { z } from 'zod';
import { runTransaction, type Connection, type Database } from '../db/database.ts';
import * as tables from '../db/tables/catalog.ts';
import { curatedProgramSchema, exerciseSchema } from '../schemas/catalog.ts';
import { listExercises, listPrograms } from './catalog-repository.ts';
import { mergeSeed } from './merge-seed.ts';

const exerciseContentSchema = exerciseSchema.omit({ updatedAt: true });
// Slots are sorted as the database returns them, so that their order never looks like an edit.
const programContentSchema = curatedProgramSchema
  .omit({ updatedAt: true })
  .transform((program) => ({
    ...program,
    slots: program.slots.toSorted(
      (left, right) => left.week - right.week || left.weekday - right.weekday,
    ),
  }));

type ExerciseContent = z.output<typeof exerciseContentSchema>;
type ProgramContent = z.output<typeof programContentSchema>;

export interface CatalogContent {
  exercises: ExerciseContent[];
  programs: ProgramContent[];
}

interface ContentKind<Row> {
  schema: z.ZodType<Row>;
  listRows(transaction: Connection): Promise<Row[]>;
  saveRow(transaction: Connection, row: Row): Promise<void>;
}

async function saveExercise(transaction: Connection, { id, ...fields }: ExerciseContent) {
  await transaction
    .insert(tables.exercises)
    .values({ id, ...fields })
    .onConflictDoUpdate({ target: tables.exercises.id, set: fields });
}

async function saveProgram(transaction: Connection, program: ProgramContent) {
  const { id: programId, workouts, slots, ...fields } = program;
  const entries = workouts.flatMap(({ id: workoutId, exercises }) =>
    exercises.map((entry) => ({ ...entry, programId, workoutId })),
  );
  await transaction
    .insert(tables.curatedPrograms)
    .values({ id: programId, ...fields })
    .onConflictDoUpdate({ target: tables.curatedPrograms.id, set: fields });
  // Exercises and slots cascade from their workout.
  await transaction
    .delete(tables.curatedWorkouts)
    .where(eq(tables.curatedWorkouts.programId, programId));
  await transaction
    .insert(tables.curatedWorkouts)
    .values(workouts.map(({ id, names }, position) => ({ programId, id, names, position })));
  await transaction.insert(tables.curatedWorkoutExercises).values(entries);
  await transaction
    .insert(tables.curatedProgramSlots)
    .values(slots.map((slot) => ({ ...slot, programId })));
}

async function seedRows<Row extends { id: string }>(
  transaction: Connection,
  kind: ContentKind<Row>,
  rows: Row[],
) {
  const storedRows = await kind.listRows(transaction);
  const storedById = new Map(storedRows.map((row) => [row.id, kind.schema.parse(row)]));
  const seeds = await transaction.select().from(tables.catalogSeeds);
  const seededById = new Map(seeds.map(({ id, content }) => [id, content]));

  for (const bundled of rows.map((row) => kind.schema.parse(row))) {
    const stored = storedById.get(bundled.id);
    const seeded = seededById.get(bundled.id);
    if (isDeepStrictEqual(seeded, bundled)) continue;

    const merged =
      stored && seeded
        ? kind.schema.parse(mergeSeed({ stored, seeded, bundled }))
        : (stored ?? bundled);
    if (!isDeepStrictEqual(merged, stored)) await kind.saveRow(transaction, merged);
    await transaction
      .insert(tables.catalogSeeds)
      .values({ id: bundled.id, content: bundled })
      .onConflictDoUpdate({ target: tables.catalogSeeds.id, set: { content: bundled } });
  }
}

/** Delivers the bundled content without overwriting an editor's change. */
export async function seedCatalog(database: Database, content: CatalogContent): Promise<void> {
  await runTransaction(database, async (transaction) => {
    // Excludes editors and other starting instances between the read and the write.
    await transaction.execute(
      sql`LOCK TABLE ${tables.exercises}, ${tables.curatedPrograms} IN SHARE ROW EXCLUSIVE MODE`,
    );
    await seedRows(
      transaction,
      { schema: exerciseContentSchema, listRows: listExercises, saveRow: saveExercise },
      content.exercises,
    );
    await seedRows(
      transaction,
      { schema: programContentSchema, listRows: listPrograms, saveRow: saveProgram },
      content.programs,
    );
  });
}
