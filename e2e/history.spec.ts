import { buildLoggedSession } from '@/dev/testing/builders/logged-sessions';

import { pickExercises } from './support/catalog-steps';
import { expect, test as base } from './support/fixtures';
import {
  chooseSessionAction,
  getPastDate,
  getSessionCards,
  openHistory,
  pushHistory,
  selectHistoryTab,
} from './support/history-steps';

const test = base.extend<{ squatId: string }>({
  squatId: ({ catalog }, provide) => provide(catalog.getExercise('barbell-back-squat').id),
});

test.describe('the list', () => {
  test('marks an abandoned session', async ({ app, account, squatId, t }) => {
    await pushHistory(account, [
      buildLoggedSession(getPastDate(1), { [squatId]: [{}] }, { status: 'abandoned' }),
    ]);
    await app.open(account);
    await openHistory(app, t);

    await expect(getSessionCards(app, 'Push')).toContainText('Abandoned');
  });

  test('loads earlier sessions as it scrolls', async ({ app, page, account, squatId, t }) => {
    const recentSessions = Array.from({ length: 45 }, (_, index) =>
      buildLoggedSession(getPastDate(index + 1), { [squatId]: [{}] }),
    );
    const oldestSession = buildLoggedSession(getPastDate(50), {}, { workoutName: 'Oldest' });
    await pushHistory(account, [...recentSessions, oldestSession]);
    await app.open(account);
    await openHistory(app, t);
    await getSessionCards(app, 'Push').first().hover();

    await expect(async () => {
      await page.mouse.wheel(0, 1500);
      await expect(getSessionCards(app, 'Oldest')).toBeVisible({ timeout: 300 });
    }).toPass({ intervals: [100] });
  });

  test('finds a session by the name of an exercise', async ({ app, page, account, squatId, t }) => {
    await pushHistory(account, [
      buildLoggedSession(getPastDate(1), {}),
      buildLoggedSession(getPastDate(2), { [squatId]: [{}] }, { workoutName: 'Legs' }),
    ]);
    await app.open(account);
    await openHistory(app, t);

    await page.getByRole('searchbox').fill('squat');

    await expect(getSessionCards(app, 'Legs')).toBeVisible();
    await expect(getSessionCards(app, 'Push')).toBeHidden();
  });

  test('shows only the day that is tapped in the calendar', async ({ app, page, account, t }) => {
    await pushHistory(account, [
      buildLoggedSession(getPastDate(0), {}, { workoutName: 'Legs' }),
      buildLoggedSession(getPastDate(40), {}),
    ]);
    await app.open(account);
    await openHistory(app, t);

    await page.getByRole('radio', { name: '1 session' }).tap();

    await expect(getSessionCards(app, 'Legs')).toBeVisible();
    await expect(getSessionCards(app, 'Push')).toBeHidden();
  });

  test('keeps the date of a session trained at 00:55 in Tokyo', async ({ app, account, t }) => {
    const fields = { startedAt: '2026-03-09T15:55:00.000Z', localDate: '2026-03-10' };
    await pushHistory(account, [buildLoggedSession(fields.localDate, {}, fields)]);
    await app.open(account);
    await openHistory(app, t);

    await expect(getSessionCards(app, 'Push')).toHaveAccessibleName(/Tuesday,? 10 March/);
  });

  test('shows another device’s running session read-only', async ({ app, account, squatId, t }) => {
    const fields = { status: 'in_progress', endedAt: null } as const;
    await pushHistory(account, [buildLoggedSession(getPastDate(0), { [squatId]: [{}] }, fields)]);
    await app.open(account);
    await openHistory(app, t);

    await getSessionCards(app, 'Push').tap();

    await expect(app.getText(t('history.detail.runningElsewhere'))).toBeVisible();
    await expect(app.getButton(/^Edit Set|^Add a set|^More options/)).toHaveCount(0);
  });
});

test.describe('a session', () => {
  test.beforeEach(async ({ app, account, squatId, t }) => {
    const sets = { [squatId]: [{ loadKg: 80 }, { loadKg: 90 }] };
    await pushHistory(account, [buildLoggedSession('2026-03-10', sets)]);
    await app.open(account);
    await openHistory(app, t);
    await getSessionCards(app, 'Push').tap();
  });

  test('has a corrected set on a second device', async ({ app, account, createDevice, t }) => {
    await app.getButton(/^Edit Set 2/).tap();
    await app.getField(t('session.load')).fill('92,5');
    await app.getButton('Save').tap();
    await expect(app.getText('92.5 kg × 10')).toBeVisible();
    await expect
      .poll(() => account.pullRows('set-logs'))
      .toContainEqual(expect.objectContaining({ loadKg: 92.5 }));

    const secondDevice = await createDevice();
    await secondDevice.open(account);
    await openHistory(secondDevice, t);

    await expect(getSessionCards(secondDevice, 'Push')).toContainText('1,725 kg');
  });

  test('loses a deleted set', async ({ app }) => {
    await app.getButton(/^Edit Set 1/).tap();
    await app.getButton('Delete').tap();
    await app.getButton('Delete set').tap();

    await expect(app.getButton(/^Edit Set/)).toHaveCount(1);
    await expect(app.getButton(/^Edit Set/)).toHaveAccessibleName('Edit Set 1: 90 kg × 10');
  });

  test('gains a missed set with the values of the last one', async ({ app }) => {
    await app.getButton(/^Add a set/).tap();
    await app.getButton('Save').tap();

    await expect(app.getButton('Edit Set 3: 90 kg × 10')).toBeVisible();
  });

  test('gains a missed exercise', async ({ app, t }) => {
    await app.getButton('Add exercise').tap();
    await pickExercises(app, t, ['Pull-Up']);
    await app.getButton('Save').tap();

    await expect(app.getButton('Show progress of Pull-Up')).toBeVisible();
  });

  test('moves to another date', async ({ app, page, t }) => {
    await chooseSessionAction(app, t, 'Change date');
    await page.getByRole('radio', { name: /Sunday,? 8 March/ }).tap();
    await app.getButton('Save').tap();

    await expect(app.getText(/^Sunday,? 8\sMarch\s2026/)).toBeVisible();
  });

  test('takes another duration', async ({ app, t }) => {
    await chooseSessionAction(app, t, 'Change duration');
    await app.getField('Hours').fill('0');
    await app.getField('Minutes').fill('45');
    await app.getButton('Save').tap();

    await expect(app.getText('45:00')).toBeVisible();
  });

  test('is found by its new note', async ({ app, page, t }) => {
    await chooseSessionAction(app, t, 'Edit note');
    await app.getField(t('session.notes.label')).fill('Très lourd');
    await app.getButton('Done').tap();
    await app.getButton('Back').tap();

    await page.getByRole('searchbox').fill('tres');

    await expect(app.getButton('Previous month')).toBeHidden();
    await expect(getSessionCards(app, 'Push')).toBeVisible();
  });

  test('is saved as a workout', async ({ app, account, squatId, t }) => {
    await chooseSessionAction(app, t, 'Save as workout');

    await expect
      .poll(() => account.pullRows('workouts'))
      .toMatchObject([{ name: 'Push', exercises: [{ exerciseId: squatId, sets: 2, loadKg: 80 }] }]);
  });

  test('is repeated', async ({ app }) => {
    await app.getButton('Repeat workout').tap();

    await expect(app.getButton('Set done')).toBeVisible();
  });

  test('is deleted after a confirmation', async ({ app, t }) => {
    await chooseSessionAction(app, t, 'Delete session');
    await app.getButton('Delete').tap();

    await expect(app.getText('No sessions yet')).toBeVisible();
  });
});

test.describe('progress', () => {
  test.beforeEach(async ({ app, account, squatId }) => {
    await pushHistory(account, [
      buildLoggedSession(getPastDate(14), { [squatId]: [{ loadKg: 60 }] }),
      buildLoggedSession(getPastDate(7), { [squatId]: [{ loadKg: 90 }] }, { workoutName: 'Legs' }),
    ]);
    await app.open(account);
    await app.getButton('2-week streak. Show progress').tap();
  });

  test('shows the value of the touched point', async ({ app, page }) => {
    const chart = page.getByRole('img', { name: /^Estimated 1RM: from 80 kg .* to 120 kg/ });
    await expect(app.getText(/^\+40 kg since/)).toBeVisible();

    await chart.tap({ position: { x: 60, y: 60 } });

    await expect(page.locator('[aria-live]', { hasText: /^80kg/ })).toBeVisible();
  });

  test('leads from a record to its session', async ({ app, page, t }) => {
    await selectHistoryTab(app, t, 'records');

    await app.getButton(/^Heaviest load, 90 kg/).tap();

    await expect(page.getByRole('heading', { name: 'Legs' })).toBeVisible();
  });
});
