import { expect } from '@playwright/test';
import type { TFunction } from 'i18next';

import { buildWorkout, buildWorkoutExercise } from '@/dev/testing/builders/row-builders';
import type { Workout, WorkoutExercise } from '@/lib/api/generated/types.gen';
import { WEEKDAYS } from '@/lib/domain/local-date';

import type { AppPage } from './app-page';
import { test as base } from './fixtures';
import { getPastDate } from './history-steps';
import type { TestAccount } from './test-account';
import type { TestCatalog } from './test-catalog';
import { addCompletedSession } from './workout-rows';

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
    const workout = buildWorkout({ name: 'Full Body B', weekdays: WEEKDAYS, exercises });
    await account.pushRows('workouts', [workout]);
    return workout;
  }

  /** Stores a session of three days ago in which every target of `workout` was reached. */
  function savePastSession(workout: Workout) {
    const startedAt = `${getPastDate(3)}T10:00:00.000Z`;
    return addCompletedSession({ account, catalog }, workout, { startedAt });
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

  /** Waits until the sheet has slid in, since a drag is aimed at fixed coordinates. */
  async function openOverview() {
    await app.getButton(t('session.overview.title')).tap();
    await expect(app.page.getByRole('dialog').last()).toBeInViewport({ ratio: 0.99 });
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
    openOverview,
    openOptions: (name: string) => app.getButton(t('session.options.open', { name })).tap(),
  };
}

/** The base test with `session`, the steps of a guided session on the device `app`. */
export const test = base.extend<{ session: ReturnType<typeof createSessionSteps> }>({
  session: ({ app, account, catalog, t }, provide) =>
    provide(createSessionSteps({ app, account, catalog, t })),
});
