import {
  buildEnrollment,
  buildProgram,
  buildProgramSlot,
  createTestId,
} from '@/dev/testing/builders/row-builders';
import type { Locale } from '@/lib/api/generated/types.gen';
import { getLocalized } from '@/lib/domain/exercise/exercise-info';
import { getSlotDate, listWeekNumbers } from '@/lib/domain/program/program-calendar';

import type { TestAccount } from './test-account';
import type { TestCatalog } from './test-catalog';
import { addCompletedSession, buildCatalogWorkout } from './workout-rows';

/** A Monday. The program's four weeks end on 31 January. */
const START_DATE = '2027-01-04';

const WORKOUT_EXERCISES = [
  ['goblet-squat', 'barbell-bench-press', 'plank'],
  ['barbell-back-squat', 'barbell-bench-press', 'pull-up', 'dumbbell-curl'],
  ['barbell-deadlift', 'barbell-overhead-press', 'chin-up', 'barbell-hip-thrust', 'push-up'],
];

/** A workout's colour follows the start of its id, which `createTestId` keeps constant. */
const getColoredId = (index: number) => `2000000${index}${createTestId().slice(8)}`;

interface ProgramSetup {
  account: TestAccount;
  catalog: TestCatalog;
  appLocale?: Locale;
  /** How many slots, from the first, have a completed session. */
  doneCount?: number;
}

/** Enrolls the account in Full Body Basics: workouts A, B and C on Monday, Wednesday and Friday. */
export async function addActiveProgram(setup: ProgramSetup) {
  const { account, catalog, appLocale = 'en', doneCount = 0 } = setup;
  const plan = catalog.getPlan('full-body-basics');
  const program = buildProgram({
    name: getLocalized(plan.names, appLocale),
    description: getLocalized(plan.description, appLocale),
    level: plan.level,
    sourceProgramId: plan.id,
  });
  const workouts = plan.workouts.map(({ names }, index) =>
    buildCatalogWorkout(catalog, WORKOUT_EXERCISES[index]!, {
      id: getColoredId(index),
      name: getLocalized(names, appLocale),
      programId: program.id,
    }),
  );
  program.slots = listWeekNumbers(program.weeks).flatMap((week) =>
    workouts.map(({ id }, index) =>
      buildProgramSlot({ week, weekday: 1 + 2 * index, workoutId: id }),
    ),
  );
  const enrollment = buildEnrollment({ programId: program.id, startDate: START_DATE });
  await account.pushRows('workouts', workouts);
  await account.pushRows('programs', [program]);
  await account.pushRows('program-enrollments', [enrollment]);
  for (const [index, slot] of program.slots.slice(0, doneCount).entries()) {
    await addCompletedSession(setup, workouts[index % workouts.length]!, {
      enrollmentId: enrollment.id,
      programWeek: slot.week,
      programWeekday: slot.weekday,
      startedAt: `${getSlotDate(START_DATE, slot)}T07:00:00.000Z`,
    });
  }
  return { program, workouts };
}
