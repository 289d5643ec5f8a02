import {
  buildCuratedProgram,
  buildExercise,
  buildPlanEntry,
  buildProgramSlot,
  buildSession,
  buildSetLog,
  buildUser,
  buildWorkout,
  buildWorkoutExercise,
  createTestId,
} from '@/dev/testing/builders/row-builders';
import { interceptStatements } from '@/dev/testing/database/intercept-statements';
import { createMemorySqlStorage } from '@/dev/testing/database/node-sql-storage';
import { createTestDatabase } from '@/dev/testing/database/test-database';
import type { UserDatabase } from '@/lib/db/database';
import { listCuratedPrograms, saveCatalog } from '@/lib/db/exercise/catalog-repository';
import { saveSession } from '@/lib/db/history/session-repository';
import { saveSetLog } from '@/lib/db/history/set-log-repository';
import { getActiveEnrollment } from '@/lib/db/planning/enrollment-repository';
import { listPrograms } from '@/lib/db/planning/program-repository';
import { listWorkouts, saveWorkout } from '@/lib/db/planning/workout-repository';
import { toLoadKg } from '@/lib/domain/units';

import {
  deleteProgramWithWorkouts,
  duplicateProgram,
  saveProgramEdits,
  startGuidedPlan,
} from './program-commands';

const bench = buildExercise({ defaultLoadKg: 20 });
const planWorkouts = [true, false].map((progressionEnabled) => ({
  id: createTestId(),
  names: progressionEnabled ? { en: 'Push', de: 'Drücken' } : { en: 'Deload' },
  exercises: [buildWorkoutExercise({ exerciseId: bench.id, loadKg: null, progressionEnabled })],
}));
const plan = buildCuratedProgram({
  names: { en: 'Strength', de: 'Kraft' },
  workouts: planWorkouts,
  slots: planWorkouts.map(({ id }, index) => buildProgramSlot({ week: index + 1, workoutId: id })),
});

async function createDatabase(options?: Parameters<typeof createTestDatabase>[0]) {
  const database = await createTestDatabase(options);
  await database.write((tx) => saveCatalog(tx, { exercises: [bench], programs: [plan] }));
  return database;
}

async function startPlan(database: UserDatabase) {
  await database.write((tx) => startGuidedPlan(tx, { plan, startDate: '2027-01-11' }));
  const [program] = (await database.read(listPrograms)).slice(-1);
  return { program, workouts: await database.read(listWorkouts) };
}

describe('starting a guided plan', () => {
  it('activates a copy whose slots hold the copied workouts', async () => {
    const database = await createDatabase();

    const { program, workouts } = await startPlan(database);

    expect(await database.read(getActiveEnrollment)).toMatchObject({ programId: program.id });
    expect(program).toMatchObject({
      sourceProgramId: plan.id,
      slots: workouts.map(({ id }) => ({ workoutId: id })),
    });
    expect(workouts[0]).toMatchObject({ programId: program.id, weekdays: [] });
  });

  it("takes the text in the lifter's language, or else in English", async () => {
    const { program, workouts } = await startPlan(
      await createDatabase({ user: buildUser({ locale: 'de' }) }),
    );

    expect([program, ...workouts].map(({ name }) => name)).toEqual(['Kraft', 'Drücken', 'Deload']);
  });

  it.each([
    ['kg', 20],
    ['lb', toLoadKg(45, 'lb')],
  ] as const)('takes the default load in %s without history', async (weightUnit, expected) => {
    const { workouts } = await startPlan(await createDatabase({ user: buildUser({ weightUnit }) }));

    expect(workouts[0].exercises[0].loadKg).toBe(expected);
  });

  it('takes the load from history, and 80% of it for a deload', async () => {
    const database = await createDatabase();
    const session = buildSession({ plan: [buildPlanEntry({ exerciseId: bench.id })] });
    await database.write(async (tx) => {
      await saveSession(tx, session);
      await saveSetLog(
        tx,
        buildSetLog({ sessionId: session.id, exerciseId: bench.id, loadKg: 75 }),
      );
    });

    const { workouts } = await startPlan(database);

    expect(workouts.map(({ exercises }) => exercises[0].loadKg)).toEqual([75, 60]);
  });

  it('makes a fresh copy each time', async () => {
    const database = await createDatabase();
    await startPlan(database);

    const { workouts } = await startPlan(database);

    expect(new Set(workouts.map(({ programId }) => programId)).size).toBe(2);
  });

  it('stores no copy when the enrollment cannot be written', async () => {
    const sqlStorage = interceptStatements(createMemorySqlStorage(), (sql) => {
      if (sql.startsWith('insert into "program_enrollments"')) throw new Error('Disk full');
    });
    const database = await createDatabase({ sqlStorage });

    await expect(startPlan(database)).rejects.toThrow('Disk full');

    expect([await database.read(listPrograms), await database.read(listWorkouts)]).toEqual([
      [],
      [],
    ]);
  });
});

it('leaves the plan unchanged when its copy is edited', async () => {
  const database = await createDatabase();
  const { program, workouts } = await startPlan(database);
  const edits = { name: 'Mine', description: '', weeks: 1, slots: program.slots };

  await database.write(async (tx) => {
    await saveProgramEdits(tx, { programId: program.id, edits });
    await saveWorkout(tx, { ...workouts[0], exercises: [buildWorkoutExercise({ sets: 9 })] });
  });

  expect(await database.read(listCuratedPrograms)).toEqual([plan]);
});

it('drops the slots after the last week of a shortened program', async () => {
  const database = await createDatabase();
  const { program } = await startPlan(database);
  const edits = { name: 'Mine', description: '', weeks: 1, slots: program.slots };

  const saved = await database.write((tx) =>
    saveProgramEdits(tx, { programId: program.id, edits }),
  );

  expect(saved.slots).toEqual([program.slots[0]]);
});

it("duplicates a program's copied workouts and shares the lifter's own", async () => {
  const database = await createDatabase();
  const { program, workouts } = await startPlan(database);
  const own = await database.write((tx) => saveWorkout(tx, buildWorkout()));
  const slots = [program.slots[0], buildProgramSlot({ weekday: 2, workoutId: own.id })];

  const copy = await database.write((tx) =>
    duplicateProgram(tx, { program: { ...program, slots }, name: 'Copy' }),
  );

  expect(copy.slots[0].workoutId).not.toBe(workouts[0].id);
  expect(copy.slots[1].workoutId).toBe(own.id);
});

describe('deleting a program', () => {
  it('deletes its copied workouts and ends its enrollment', async () => {
    const database = await createDatabase();
    const { program } = await startPlan(database);

    await database.write((tx) => deleteProgramWithWorkouts(tx, program.id));

    expect(await database.read(listWorkouts)).toEqual([]);
    expect(await database.read(getActiveEnrollment)).toBeNull();
  });

  it('keeps the copied workouts that have weekdays or a slot in another program', async () => {
    const database = await createDatabase();
    const { program, workouts } = await startPlan(database);
    const edits = { name: 'Other', description: '', weeks: 2, slots: [program.slots[1]] };
    await database.write(async (tx) => {
      await saveWorkout(tx, { ...workouts[0], weekdays: [2] });
      await saveProgramEdits(tx, { programId: null, edits });
    });

    await database.write((tx) => deleteProgramWithWorkouts(tx, program.id));

    expect(await database.read(listWorkouts)).toHaveLength(2);
  });
});
