import { pickExercises } from '../support/catalog-steps';
import { expect } from '../support/fixtures';
import { getProfileRow } from '../support/profile-steps';
import { test, type WorkoutTargets } from '../support/session-steps';

const FULL_BODY: WorkoutTargets = {
  'barbell-back-squat': { sets: 4, reps: 5, loadKg: 80, restSec: 120 },
  'barbell-bench-press': { reps: 8, warmupSetCount: 2, note: 'Rack at hole 7' },
  'pull-up': { reps: 6, loadKg: null, supersetGroup: 0 },
  'dumbbell-lateral-raise': { reps: 12, repsMax: 15, loadKg: 8, supersetGroup: 0 },
};

test('set, rest and summary', async ({ app, account, page, session, t, capture }) => {
  await page.clock.install();
  await session.savePastSession(
    await session.saveWorkout({
      'barbell-back-squat': { sets: 2, reps: 5, loadKg: 80, restSec: 120 },
      'pull-up': { sets: 1, reps: 6, loadKg: null },
    }),
  );
  await app.open(account);
  await session.start();
  await expect(app.getButton(t('session.suggestion.dismiss'))).toBeVisible();
  await capture('session-set-suggestion');

  await session.completeSet();
  await expect(app.getText(t('session.prompts.notifications.message'))).toBeVisible();
  await capture('session-rest-permission');
  await app.getButton(t('session.prompts.notifications.accept')).tap();
  await page.clock.fastForward(36_000);
  await capture('session-rest-record');

  await app.getButton(t('common.edit')).tap();
  await expect(app.getButton(t('common.save'))).toBeInViewport();
  await capture('session-set-editor');
  await app.getButton(t('common.save')).tap();

  await app.getButton(t('session.pause')).tap();
  await capture('session-paused');
  await app.getButton(t('session.resumeWorkout')).last().tap();
  await session.skipRest();
  await capture('session-set');

  await session.loadField.fill('1200');
  await capture('session-set-invalid');
  await session.loadField.fill('82.5');
  await app.getButton(t('session.options.addSet')).tap();
  await page.clock.fastForward(2_400_000);
  for (let setCount = 0; setCount < 2; setCount += 1) {
    await session.completeSet();
    await session.skipRest();
  }
  await session.completeSet();
  await capture('session-summary');

  await app.getButton(t('session.notes.add')).scrollIntoViewIfNeeded();
  await capture('session-summary-end');
  await app.getButton(t('session.notes.add')).tap();
  await capture('session-summary-note');
});

test('overview and options', async ({ app, catalog, appLocale, session, t, capture }) => {
  const getName = (nameKey: string) => catalog.getExercise(nameKey).names[appLocale] ?? '';
  await session.openAndStart(FULL_BODY);
  await session.loadField.fill('141');
  const load = `140 ${t('common.units.kg')}`;
  await app.getText(t('session.plates.nearest', { load })).tap();
  await capture('session-plates');
  await app.getButton(t('session.plates.useNearest', { load })).tap();

  await session.openOptions(getName('barbell-back-squat'));
  await capture('session-options');
  await app.getButton(t('session.options.setDetails')).tap();
  await app.page.getByRole('checkbox', { name: t('session.rpe', { value: 8 }), exact: true }).tap();
  await capture('session-set-details');
  await app.getButton(t('common.done')).tap();

  await session.completeSet();
  await session.skipRest();
  await session.openOverview();
  await capture('session-overview');
  await app.getButton(t('session.overview.goTo', { name: getName('barbell-bench-press') })).tap();
  await capture('session-set-warmup');

  await app.getButton(t('session.nextExercise')).tap();
  await app.getButton(t('session.nextExercise')).tap();
  await expect(app.getText(t('session.target', { value: '12–15' }))).toBeVisible();
  await capture('session-set-superset');

  await app.getButton(t('session.end.open')).tap();
  await capture('session-end-dialog');
  await app.getButton(t('session.end.leave')).tap();
  await capture('session-resume-card');
});

test('exact alarms', async ({ app, page, session, t, capture }) => {
  await session.openAndStart({ 'barbell-back-squat': {} });
  await page.evaluate(() => {
    heftwellDev.systemSettings.hasExactAlarmSetting = true;
    heftwellDev.notifier.setPermission('granted');
  });
  await session.completeSet();
  await expect(app.getText(t('session.prompts.exactAlarms.message'))).toBeVisible();
  await capture('session-rest-exact-alarms');

  await session.chooseEnd(t('session.end.leave'));
  await app.getTab('Profile').tap();
  await getProfileRow(app, t('profile.restAlerts.exactTitle')).scrollIntoViewIfNeeded();
  await capture('profile-exact-alarms');
});

test('second session', async ({ app, session, t, capture }) => {
  await session.openAndStart({ 'barbell-back-squat': {} });
  await session.completeSet();
  await session.chooseEnd(t('session.end.leave'));
  await app.getButton(t('today.otherWorkout')).tap();
  await app.getButtonStartingWith(t('today.startEmpty')).tap();
  await expect(app.getText(t('session.running.title'))).toBeVisible();
  await capture('session-running-dialog');
});

test('exercise note', async ({ app, catalog, appLocale, session, t, capture }) => {
  await session.openAndStart({ 'barbell-back-squat': {} });
  await session.openOptions(catalog.getExercise('barbell-back-squat').names[appLocale] ?? '');
  await app.getButton(t('session.options.note')).tap();
  await expect(app.getText(t('session.notes.exerciseHint'))).toBeVisible();
  await capture('session-exercise-note');
});

test('rest time', async ({ app, catalog, appLocale, session, t, capture }) => {
  await session.openAndStart({ 'barbell-back-squat': {} });
  await session.openOptions(catalog.getExercise('barbell-back-squat').names[appLocale] ?? '');
  await app.getButtonStartingWith(t('session.rest.title')).tap();
  await expect(app.getField(t('workouts.settings.rest'))).toBeVisible();
  await capture('session-rest-time');
});

test('timed set, offline and stale', async ({ app, page, session, t, capture }) => {
  await page.clock.install();
  await session.openAndStart({
    plank: { sets: 1, reps: null, targetSec: 45, loadKg: null, restSec: 0 },
    'assisted-pull-up': { loadKg: 20 },
  });
  await capture('session-set-timed');
  await app.getButton(t('session.startTimer')).tap();
  await expect(session.countdown).toBeVisible();
  await page.clock.fastForward(12_000);
  await capture('session-timed-countdown');

  await app.disconnect();
  await session.completeSet();
  await capture('session-set-assisted-offline');
  await app.getButton(t('session.previousExercise')).tap();
  await capture('session-exercise-done');

  await page.clock.fastForward('04:00:00');
  await expect(app.getText(t('session.stale.title'))).toBeVisible();
  await capture('session-stale');
});

test('empty session', async ({ app, account, catalog, appLocale, session, t, capture }) => {
  await app.open(account);
  await app.getButton(t('today.startEmpty')).tap();
  await expect(app.getText(t('session.idle.emptyTitle'))).toBeVisible();
  await capture('session-empty');

  await session.chooseEnd(t('session.end.finish'));
  await capture('session-discard-dialog');
  await app.getButton(t('session.end.keepGoing')).tap();

  await app.getButton(t('session.overview.addExercise')).tap();
  await pickExercises(app, t, [catalog.getExercise('barbell-back-squat').names[appLocale] ?? '']);
  await expect(app.getText(t('session.firstAttemptHint'))).toBeVisible();
  await capture('session-set-first-attempt');
});

test('long workout', async ({ app, catalog, session, t, capture }) => {
  const exercises = catalog.exercises.filter(({ trackingType }) => trackingType === 'weight_reps');
  const byNameLength = exercises.sort((a, b) => b.names.en.length - a.names.en.length);
  const targets = { sets: 8, reps: 100, loadKg: 102.25 };
  await session.openAndStart(
    Object.fromEntries(byNameLength.slice(0, 24).map(({ nameKey }) => [nameKey, targets])),
  );
  for (let setCount = 0; setCount < 3; setCount += 1) {
    await session.completeSet();
    await session.skipRest();
  }
  await capture('session-set-long');

  await session.openOverview();
  // `t` would wrap the pattern in bidirectional isolates, but leaves a number as it is.
  await app
    .getButton(new RegExp(t('session.overview.goTo', { name: '0' }).replace('0', '.+')))
    .last()
    .scrollIntoViewIfNeeded();
  await capture('session-overview-long');
});
