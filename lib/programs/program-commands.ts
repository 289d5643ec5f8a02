import type { CuratedProgram, Program, ProgramEnrollment } from '@/lib/api/generated/types.gen';
import { getUser } from '@/lib/db/account/user-repository';
import type { DatabaseReader, WriteTransaction } from '@/lib/db/database';
import { listExercisesByIds } from '@/lib/db/exercise/catalog-repository';
import {
  deleteProgram,
  getProgram,
  listPrograms,
  saveProgram,
} from '@/lib/db/planning/program-repository';
import { deleteWorkout, listWorkouts, saveWorkout } from '@/lib/db/planning/workout-repository';
import {
  copyBundle,
  listExclusiveWorkouts,
  personalizePlan,
  type Lifter,
  type ProgramBundle,
} from '@/lib/domain/program/program-copy';
import { findSlot, truncateGrid, type GridSlot } from '@/lib/domain/program/program-grid';
import { addHistories } from '@/lib/session/exercise-history';

import { completeExpiredEnrollment, startProgram } from './enrollment-commands';

async function saveCopy(tx: WriteTransaction, bundle: ProgramBundle): Promise<Program> {
  const { program, workouts } = copyBundle(bundle, tx);
  for (const workout of workouts) await saveWorkout(tx, workout);
  return saveProgram(tx, program);
}

async function loadLifter(db: DatabaseReader, plan: CuratedProgram): Promise<Lifter> {
  const { locale, weightUnit, plateSettings } = await getUser(db);
  const ids = plan.workouts.flatMap(({ exercises }) =>
    exercises.map((target) => target.exerciseId),
  );
  const exercises = await addHistories(db, await listExercisesByIds(db, ids));
  return { locale, settings: { weightUnit, plateSettings }, exercises };
}

/** Copies a guided plan into the lifter's programs and workouts, and activates the copy. */
export async function startGuidedPlan(
  tx: WriteTransaction,
  { plan, startDate }: { plan: CuratedProgram; startDate: string },
): Promise<ProgramEnrollment> {
  const program = await saveCopy(tx, personalizePlan(plan, await loadLifter(tx, plan)));
  return startProgram(tx, { programId: program.id, startDate });
}

/** The workouts copied for the program are copied too. The lifter's own workouts are shared. */
export async function duplicateProgram(
  tx: WriteTransaction,
  { program, name }: { program: Program; name: string },
): Promise<Program> {
  const workouts = (await listWorkouts(tx)).filter(({ programId }) => programId === program.id);
  return saveCopy(tx, { program: { ...program, name }, workouts });
}

/** Also deletes the workouts copied for the program, except those that are in use elsewhere. */
export async function deleteProgramWithWorkouts(
  tx: WriteTransaction,
  programId: string,
): Promise<void> {
  const workouts = listExclusiveWorkouts(programId, await listWorkouts(tx), await listPrograms(tx));
  for (const { id } of workouts) await deleteWorkout(tx, id);
  await deleteProgram(tx, programId);
}

export interface ProgramEdits {
  name: string;
  description: string;
  weeks: number;
  /** Those after the last week are dropped. */
  slots: GridSlot[];
}

/** Creates a program when `programId` is null. */
export async function saveProgramEdits(
  tx: WriteTransaction,
  { programId, edits }: { programId: string | null; edits: ProgramEdits },
): Promise<Program> {
  // Otherwise adding weeks to a finished program would make it active again.
  await completeExpiredEnrollment(tx);
  const saved = programId === null ? null : await getProgram(tx, programId);
  return saveProgram(tx, {
    id: programId ?? tx.createId(),
    createdAt: tx.now,
    sourceProgramId: null,
    level: null,
    ...saved,
    name: edits.name.trim(),
    description: edits.description.trim() || null,
    weeks: edits.weeks,
    slots: truncateGrid(edits.slots, edits.weeks).map((slot) => ({
      ...slot,
      id: findSlot(saved?.slots ?? [], slot)?.id ?? tx.createId(),
    })),
  });
}
