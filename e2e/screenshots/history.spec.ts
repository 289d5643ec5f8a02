import type { Locator } from '@playwright/test';

import { buildLoggedSession } from '@/dev/testing/builders/logged-sessions';
import { buildPlanEntry } from '@/dev/testing/builders/row-builders';
import { STORED_TEXT_OPTIONS } from '@/lib/i18n/create-i18n';

import { API_URL } from '../support/environment';
import { expect } from '../support/fixtures';
import {
  chooseSessionAction,
  getPastDate,
  getSessionCards,
  openHistory,
  pushHistory,
  selectHistoryTab,
} from '../support/history-steps';
import { test } from '../support/session-steps';
import type { TestCatalog } from '../support/test-catalog';

/** The sample history's sets arrive over several pages of the first sync. */
const SAMPLE_SYNC_OPTIONS = { timeout: 45_000 };

const scrollToTop = (locator: Locator) => locator.evaluate((element) => element.scrollIntoView());

function buildVariedSessions(catalog: TestCatalog) {
  const [squat = '', pullUp = '', plank = '', pushUp = ''] = [
    'barbell-back-squat',
    'pull-up',
    'plank',
    'push-up',
  ].map((nameKey) => catalog.getExercise(nameKey).id);
  const hold = { loadKg: null, actualReps: null, actualSec: 60 };
  const fullSession = buildLoggedSession(
    getPastDate(1),
    {
      [squat]: [
        { setType: 'warmup' },
        { loadKg: 142.5, actualReps: 5, rpe: 8.5 },
        { loadKg: 100, setType: 'drop', note: 'Belt off' },
      ],
      [pullUp]: [{ loadKg: null }, { loadKg: 10, actualReps: 6, setType: 'failure' }],
      [plank]: [hold, { ...hold, distanceM: 40 }],
    },
    {
      workoutName: 'Full Body',
      note: 'Slept well. The last squat moved fast.',
      totalSec: 3920,
      plan: [
        buildPlanEntry({ exerciseId: squat, note: 'Safety bars at hole 9' }),
        buildPlanEntry({ exerciseId: pullUp, position: 1, supersetGroup: 0 }),
        buildPlanEntry({ exerciseId: plank, position: 2, supersetGroup: 0 }),
        buildPlanEntry({ exerciseId: pushUp, position: 3 }),
      ],
    },
  );
  return [
    fullSession,
    buildLoggedSession(
      getPastDate(2),
      { [squat]: [{}] },
      { workoutName: 'Quick Legs', status: 'abandoned', totalSec: 540 },
    ),
    buildLoggedSession(
      getPastDate(3),
      { [squat]: [{}] },
      { workoutName: 'Hotel Gym', status: 'in_progress', endedAt: null },
    ),
  ];
}

test('history without sessions', async ({ app, account, t, capture }) => {
  await app.open(account);
  await openHistory(app, t);
  await expect(app.getText(t('history.emptyTitle'))).toBeVisible();
  await capture('history-sessions-empty');
  await selectHistoryTab(app, t, 'progress');
  await capture('history-progress-empty');
  await selectHistoryTab(app, t, 'records');
  await capture('history-records-empty');
});

test('history before the first sync', async ({ app, page, account, t, capture }) => {
  await page.route(`${API_URL}/v1/sync/status`, () => undefined);
  await app.open(account);
  await openHistory(app, t);
  await capture('history-loading');

  await app.disconnect();
  await page.reload();
  await openHistory(app, t);
  await expect(app.getText(t('history.notLoadedTitle'))).toBeVisible();
  await capture('history-offline');
});

test('sessions', async ({ app, page, account, catalog, t, capture }) => {
  await account.copySampleHistory();
  await pushHistory(account, buildVariedSessions(catalog));
  await app.open(account);
  await openHistory(app, t);
  await expect(getSessionCards(app, 'Full Body')).toContainText(
    t('common.setCount', { count: 6 }),
    SAMPLE_SYNC_OPTIONS,
  );
  await capture('history-sessions');
  await scrollToTop(getSessionCards(app, 'Full Body'));
  await capture('history-sessions-list');

  await app.getButton(t('history.calendar.previousMonth')).tap();
  await page.getByRole('radio').nth(14).tap();
  await capture('history-sessions-day');

  await page.getByRole('searchbox').fill('zzz');
  await capture('history-search-empty');
  await page.getByRole('searchbox').fill('hotel');
  await capture('history-search');
  await getSessionCards(app, 'Hotel Gym').tap();
  await capture('history-detail-other-device');
});

test('session detail', async ({ app, page, account, catalog, t, capture }) => {
  const loggedSessions = buildVariedSessions(catalog);
  await pushHistory(account, loggedSessions);
  await app.open(account);
  await openHistory(app, t);
  await getSessionCards(app, 'Full Body').tap();
  await capture('history-detail');
  await scrollToTop(app.getText(t('session.superset')));
  await capture('history-detail-superset');

  const closeSheet = () =>
    app
      .getButton(t('common.close'))
      .last()
      .tap({ position: { x: 9, y: 9 } });
  await page.getByRole('button', { name: /142/ }).tap();
  await capture('history-detail-set-editor');
  await app.getButton(t('common.delete')).tap();
  await capture('history-detail-delete-set');
  await app.getDialogButton(t('common.cancel')).tap();
  await closeSheet();
  await app.getText(t('history.detail.addSet')).first().tap();
  await capture('history-detail-missed-set');
  await closeSheet();
  await app.getButton(t('common.more')).tap();
  await capture('history-detail-menu');
  await closeSheet();
  for (const [key, sceneName] of [
    ['changeDate', 'date'],
    ['changeDuration', 'duration'],
    ['editNote', 'note'],
  ] as const) {
    await chooseSessionAction(app, t, t(`history.detail.${key}`));
    await capture(`history-detail-${sceneName}`);
    await closeSheet();
  }
  await chooseSessionAction(app, t, t('history.detail.delete'));
  await capture('history-detail-delete');
  await app.getButton(t('common.cancel')).tap();

  const now = new Date().toISOString();
  await account.pushRows(
    'sessions',
    loggedSessions.map(({ session }) => ({ ...session, updatedAt: now, deletedAt: now })),
  );
  await app.requestSync();
  await expect(app.getText(t('history.detail.missingTitle'))).toBeVisible();
  await capture('history-detail-deleted');
});

test('the session running on this device', async ({ app, session, t, capture }) => {
  const workout = await session.openAndStart({ 'barbell-back-squat': { restSec: 0 } });
  await app.getButton(t('session.setDone')).tap();
  await session.chooseEnd(t('session.end.leave'));
  await openHistory(app, t);
  await getSessionCards(app, workout.name).tap();
  await expect(app.getText(t('history.detail.runningHere'))).toBeVisible();
  await capture('history-detail-running');
});

test('progress and records', async ({ app, page, account, t, capture }) => {
  await account.copySampleHistory();
  await app.open(account);
  await openHistory(app, t, 'progress');
  await expect(page.getByRole('img', { name: t('common.muscles.quads') })).toBeVisible(
    SAMPLE_SYNC_OPTIONS,
  );
  await capture('history-progress');
  await scrollToTop(app.getText(t('progress.weekly.title')));
  await capture('history-progress-weekly');
  await page
    .getByRole('radio', { name: t('progress.weekly.volume') })
    .last()
    .tap();
  await capture('history-progress-weekly-volume');
  await scrollToTop(app.getText(t('progress.muscles.title')));
  await capture('history-progress-muscles');
  await page.getByRole('button', { name: t('progress.chooser.open', { name: '' }) }).tap();
  await capture('history-progress-chooser');
  await page.getByRole('searchbox').fill('zzz');
  await capture('history-progress-chooser-no-match');
  await page.getByRole('searchbox').clear();
  await page.getByRole('dialog').getByRole('radio').first().tap();

  await selectHistoryTab(app, t, 'records');
  await capture('history-records');
  const linkPattern = t('progress.openExercise', { name: '.+', ...STORED_TEXT_OPTIONS });
  await app.getButton(new RegExp(linkPattern)).first().tap();
  await capture('history-exercise-progress');
  await page.getByRole('tab').last().tap();
  await capture('history-exercise-history');
});

test('progress after one old session', async ({ app, page, account, catalog, t, capture }) => {
  const squat = catalog.getExercise('barbell-back-squat').id;
  await pushHistory(account, [buildLoggedSession(getPastDate(120), { [squat]: [{}] })]);
  await app.open(account);
  await openHistory(app, t, 'progress');
  await expect(app.getText(t('progress.chart.onePoint'))).toBeVisible();
  await capture('history-progress-one-point');
  await page.getByRole('radio', { name: t('progress.ranges.month'), exact: true }).tap();
  await capture('history-progress-empty-range');
  await scrollToTop(app.getText(t('progress.weekly.title')));
  await capture('history-progress-no-recent-sets');
});
