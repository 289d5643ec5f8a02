import { expect } from '@playwright/test';
import type { TFunction } from 'i18next';

import {
  buildPlanEntry,
  buildSession,
  buildSetLog,
  buildWorkout,
  buildWorkoutExercise,
} from '@/dev/testing/row-builders';
import type { Workout, WorkoutExercise } from '@/lib/api/generated/types.gen';

import type { AppPage } from './app-page';
import { test as base } from './fixtures';
import type { TestAccount } from './test-account';
import type { TestCatalog } from './test-catalog';

const EVERY_WEEKDAY = [1, 2, 3, 4, 5, 6, 7];
const DAY_MS = 86_400_000;

/** Changes to the default targets (3 × 10 at 60 kg, 90 s of rest), by exercise name key. */
export type WorkoutTargets = Record<string, Partial<WorkoutExercise>>;

interface SessionStepOptions {
  app: AppPage;
  account: TestAccount;
  catalog: TestCatalog;
  t: TFunction;
}

function createSessionSteps({ app, account, catalog, t }: SessionStepOptions) {
  /** Stores a workout that is scheduled on every day. */
  async function saveWorkout(targets: WorkoutTargets): Promise<Workout> {
    const exercises = Object.entries(targets).map(([nameKey, overrides], position) =>
      buildWorkoutExercise({ exerciseId: catalog.getExercise(nameKey).id, position, ...overrides }),
    );
    const workout = buildWorkout({ name: 'Full Body B', weekdays: EVERY_WEEKDAY, exercises });
    await account.pushRows('workouts', [workout]);
    return workout;
  }

  /** Stores a session of three days ago in which every target of `workout` was reached. */
  async function savePastSession({ id: workoutId, exercises }: Workout) {
    const startedAt = new Date(Date.now() - 3 * DAY_MS).toISOString();
    const plan = exercises.map(({ id: _id, loadEditedAt: _loadEditedAt, ...targets }) => {
      const exercise = catalog.exercises.find(({ id }) => id === targets.exerciseId);
      return buildPlanEntry({ ...targets, trackingType: exercise?.trackingType });
    });
    const session = buildSession({ workoutId, startedAt, plan });
    const setLogs = plan.flatMap((entry) =>
      Array.from({ length: entry.sets }, (_, setIndex) =>
        buildSetLog({
          sessionId: session.id,
          exerciseId: entry.exerciseId,
          exercisePosition: entry.position,
          setIndex,
          loadKg: entry.loadKg,
          actualReps: entry.reps,
          actualSec: entry.targetSec,
          completedAt: startedAt,
        }),
      ),
    );
    await account.pushRows('sessions', [session]);
    await account.pushRows('set-logs', setLogs);
  }

  async function start() {
    await app.getButton(t('today.startWorkout')).tap();
    await expect(app.getButton(t('session.setDone'))).toBeVisible();
  }

  async function openAndStart(targets: WorkoutTargets) {
    const workout = await saveWorkout(targets);
    await app.open(account);
    await start();
    return workout;
  }

  /** Logs the current set, and waits for the view that follows it. */
  async function completeSet() {
    const button = await app.getButton(t('session.setDone')).elementHandle();
    await app.getButton(t('session.setDone')).tap();
    await button?.waitForElementState('hidden');
  }

  const skipRest = () => app.getButton(t('session.rest.skip')).tap();

  async function chooseEnd(label: string) {
    await app.getButton(t('session.end.open')).tap();
    await app.getButton(label).tap();
  }

  return {
    saveWorkout,
    savePastSession,
    start,
    openAndStart,
    completeSet,
    skipRest,
    chooseEnd,
    loadField: app.getField(t('session.load')),
    repsField: app.getField(t('session.reps')),
    countdown: app.page.getByRole('timer'),
    openOverview: () => app.getButton(t('session.overview.title')).tap(),
    openOptions: (name: string) => app.getButton(t('session.options.open', { name })).tap(),
  };
}

/** The base test with `session`, the steps of a guided session on the device `app`. */
export const test = base.extend<{ session: ReturnType<typeof createSessionSteps> }>({
  session: ({ app, account, catalog, t }, provide) =>
    provide(createSessionSteps({ app, account, catalog, t })),
});
