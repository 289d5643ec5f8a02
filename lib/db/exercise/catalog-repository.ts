import { eq } from 'drizzle-orm';

import type { Catalog, CuratedProgram, Exercise } from '@/lib/api/generated/types.gen';

import { isOneOf, upsertRows } from '../bulk';
import type { DatabaseReader, WriteTransaction } from '../database';
import { curatedPrograms, exercises } from '../schema/catalog';

/** Returns the most popular first. Inactive exercises are included, because history names them. */
export function listExercises(db: DatabaseReader): Promise<Exercise[]> {
  return db.select().from(exercises).orderBy(exercises.popularityRank, exercises.nameKey).all();
}

export function listExercisesByIds(
  db: DatabaseReader,
  ids: readonly string[],
): Promise<Exercise[]> {
  return db.select().from(exercises).where(isOneOf(exercises.id, ids)).all();
}

export async function getCatalogExercise(db: DatabaseReader, id: string): Promise<Exercise | null> {
  return (await db.select().from(exercises).where(eq(exercises.id, id)).get()) ?? null;
}

/** Returns the active plans in display order. */
export function listCuratedPrograms(db: DatabaseReader): Promise<CuratedProgram[]> {
  return db
    .select()
    .from(curatedPrograms)
    .where(eq(curatedPrograms.active, true))
    .orderBy(curatedPrograms.sortOrder, curatedPrograms.nameKey)
    .all();
}

export async function saveCatalog(
  tx: WriteTransaction,
  catalog: Pick<Catalog, 'exercises' | 'programs'>,
): Promise<void> {
  await upsertRows(tx, exercises, catalog.exercises);
  await upsertRows(tx, curatedPrograms, catalog.programs);
}
