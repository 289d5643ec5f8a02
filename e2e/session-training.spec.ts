import { pickExercises } from './support/catalog-steps';
import { expect } from './support/fixtures';
import { test } from './support/session-steps';
import { dragByTouch } from './support/touch-drag';

const BENCH = 'barbell-bench-press';
const ONE_SET = { sets: 1, restSec: 0 };

test('each tracking type is logged with its own values', async ({ app, page, session }) => {
  await page.clock.install();
  await session.openAndStart({
    [BENCH]: { ...ONE_SET, loadKg: 13.75 },
    'pull-up': { ...ONE_SET, reps: 6, loadKg: null },
    'assisted-pull-up': { ...ONE_SET, loadKg: 20 },
    plank: { ...ONE_SET, reps: null, targetSec: 45, loadKg: null },
  });

  await session.completeSet();
  await session.loadField.fill('10');
  await session.completeSet();
  await session.completeSet();
  await app.getButton('Start timer').tap();
  await expect(session.countdown).toBeVisible();
  await page.clock.fastForward(45_000);

  await expect(app.getText('Workout complete')).toBeVisible();
  for (const result of ['13.75 kg × 10', '+10 kg × 6', '20 kg assist × 10', '45 s']) {
    await expect(app.getText(result).first()).toBeVisible();
  }
});

test('a superset alternates its exercises and rests after each round', async ({
  app,
  page,
  session,
}) => {
  await session.openAndStart({ [BENCH]: { supersetGroup: 0 }, 'pull-up': { supersetGroup: 0 } });

  await session.completeSet();
  await expect(page.getByRole('heading', { name: 'Pull-Up' })).toBeVisible();
  await session.completeSet();
  await session.skipRest();

  await expect(page.getByRole('heading', { name: 'Barbell Bench Press' })).toBeVisible();
  await expect(app.getText('Set 2 of 3 · Superset')).toBeVisible();
});

test('changes made in the overview can be saved to the workout', async ({
  app,
  account,
  catalog,
  session,
  t,
}) => {
  await session.openAndStart({ [BENCH]: {}, 'pull-up': {}, 'dumbbell-lateral-raise': {} });

  await session.openOverview();
  await dragByTouch(app.getButton('Reorder Pull-Up'), { y: -90 });
  const dragHandles = app.page.getByRole('button', { name: /^Reorder / });
  const sheets = app.page.getByRole('dialog');
  await expect(dragHandles.first()).toHaveAccessibleName('Reorder Pull-Up');
  await session.openOptions('Dumbbell Lateral Raise');
  await app.getButton('Remove exercise').tap();
  await expect(dragHandles).toHaveCount(2);
  await expect(sheets).toHaveCount(1);
  await session.openOptions('Pull-Up');
  await app.getButton('Add set').tap();
  await expect(app.getText('0 of 4 sets')).toBeVisible();
  await expect(sheets).toHaveCount(1);
  await session.openOptions('Barbell Bench Press');
  await app.getButton('Swap exercise').tap();
  await pickExercises(app, t, ['Push-Up']);
  await expect(app.page.getByRole('heading', { name: 'Pull-Up' })).toBeVisible();
  await session.completeSet();
  await session.chooseEnd('Finish early');
  await app.getButton('Update workout').tap();

  await expect(app.getButton('Update workout')).toBeHidden();
  await app.requestSync();
  const exercises = [
    { exerciseId: catalog.getExercise('pull-up').id, sets: 4 },
    { exerciseId: catalog.getExercise('push-up').id, sets: 3 },
  ];
  await expect.poll(() => account.pullRows('workouts')).toMatchObject([{ exercises }]);
});

test('an empty session takes exercises as it goes', async ({ app, account, session, t }) => {
  await app.open(account);
  await app.getButton('Start an empty session').tap();

  await app.getButton('Add exercise').tap();
  await pickExercises(app, t, ['Barbell Bench Press']);
  await session.completeSet();
  await session.chooseEnd('Finish early');

  await expect(app.getText(/^Free workout · /)).toBeVisible();
});

test('over three sessions the suggestion rises, and a corrected 800 kg is no record', async ({
  app,
  page,
  session,
}) => {
  async function startNextDay() {
    await app.getButton('Done').tap();
    await page.clock.fastForward('24:00:00');
    await session.start();
  }
  await page.clock.install();
  await session.openAndStart({ [BENCH]: ONE_SET });
  await session.completeSet();

  await startNextDay();
  await expect(app.getText('Try 62.5 kg: you hit every target last time.')).toBeVisible();
  await session.completeSet();
  await expect(app.getText('Barbell Bench Press · 62.5 kg × 10')).toBeVisible();
  await expect(app.getText('+4% on last time')).toBeVisible();

  await startNextDay();
  await expect(session.loadField).toHaveValue('65');
  await session.loadField.fill('800');
  await session.completeSet();
  await expect(app.getText('New record')).toBeVisible();
  await app.getButton('Edit').tap();
  await session.loadField.fill('60');
  await app.getButton('Save').tap();
  await expect(app.getText('New record')).toBeHidden();
});

test('dismissing the suggestion returns to last time’s load', async ({ app, account, session }) => {
  await session.savePastSession(await session.saveWorkout({ [BENCH]: {} }));
  await app.open(account);
  await session.start();
  await expect(session.loadField).toHaveValue('62.5');

  await app.getButton('Dismiss suggestion').tap();

  await expect(session.loadField).toHaveValue('60');
});

test('an exercise note appears again in the next session', async ({ app, page, session }) => {
  await page.clock.install();
  await session.openAndStart({ [BENCH]: ONE_SET });
  await session.openOptions('Barbell Bench Press');
  await app.getButton('Exercise note').tap();
  await app.getField('Note').fill('Rack at hole 7');
  await app.getButton('Done').tap();
  await session.completeSet();
  await app.getButton('Done').tap();

  await page.clock.fastForward('24:00:00');
  await session.start();

  await expect(app.getText('Rack at hole 7')).toBeVisible();
});

test('the plate calculator offers the nearest load that can be made', async ({ app, session }) => {
  await session.openAndStart({ [BENCH]: { loadKg: 83 } });

  await app.getButton('Plates · Nearest 82.5 kg · 25 + 5 + 1.25').tap();
  await app.getButton('Use 82.5 kg').tap();

  await expect(session.loadField).toHaveValue('82.5');
});

test('225 lb is two 45 lb plates on each side', async ({ app, account, session }) => {
  await account.request('PUT', '/v1/account', {
    locale: 'en',
    weightUnit: 'lb',
    soundOn: true,
    displayName: null,
    updatedAt: new Date().toISOString(),
  });
  await session.openAndStart({ [BENCH]: {} });

  await session.loadField.fill('225');

  await expect(app.getButton('Plates · 45 + 45')).toBeVisible();
});
