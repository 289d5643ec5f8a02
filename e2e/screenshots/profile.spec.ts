import type { Page } from '@playwright/test';

import { STORED_TEXT_OPTIONS } from '@/lib/i18n/create-i18n';

import { expect } from '../support/fixtures';
import {
  failRequests,
  getProfileRow,
  openProfile,
  refuseReminderPushes,
} from '../support/profile-steps';
import { test } from '../support/session-steps';

/** The first switch is the master switch, so a weekday's index is its number. */
const getWeekdaySwitch = (page: Page, weekday: number) => page.getByRole('switch').nth(weekday);

test('profile', async ({ app, page, account, t, capture }) => {
  await openProfile(app, account, t);
  await capture('profile-new');

  await getProfileRow(app, t('profile.name.edit')).tap();
  await app.getField(t('profile.name.label')).fill('Early morning lifter');
  await capture('profile-name');
  await app.getButton(t('common.save')).tap();
  await expect(app.getField(t('profile.name.label'))).toBeHidden();
  await capture('profile-top');

  await app.getButton(t('profile.deleteAccount.action')).scrollIntoViewIfNeeded();
  await capture('profile-bottom');

  await getProfileRow(app, t('profile.language')).tap();
  await expect(page.getByRole('radio', { name: 'Deutsch' })).toBeVisible();
  await capture('profile-language');
});

test('sign-out and deletion', async ({ app, page, account, t, capture }) => {
  await openProfile(app, account, t);
  await app.getButton(t('profile.signOut.action')).tap();
  await capture('profile-sign-out');
  await app.getButton(t('common.cancel')).tap();

  await app.getButton(t('profile.deleteAccount.action')).tap();
  await capture('profile-delete');

  await failRequests(app, {
    method: 'DELETE',
    path: '/v1/account',
    status: 500,
    code: 'internal_error',
  });
  await page.getByRole('checkbox').tap();
  await app.getButton(t('profile.deleteAccount.confirm')).tap();
  await expect(app.getText(t('profile.deleteAccount.failed'))).toBeVisible();
  await capture('profile-delete-failed');

  await app.disconnect();
  await app.getButton(t('profile.deleteAccount.confirm')).tap();
  await expect(app.getText(t('profile.deleteAccount.offline'))).toBeVisible();
  await capture('profile-delete-offline');
});

test('sign-out during a session', async ({ app, session, t, capture }) => {
  await session.openAndStart({ 'barbell-back-squat': {} });
  await app.disconnect();
  await session.completeSet();
  await session.chooseEnd(t('session.end.leave'));
  await app.getTab('Profile').tap();
  await app.getButton(t('profile.signOut.action')).tap();
  await expect(app.page.getByText(t('profile.signOut.running'))).toBeVisible();
  await capture('profile-sign-out-warnings');
});

test('sync status', async ({ app, page, account, t, capture }) => {
  await openProfile(app, account, t);
  await getProfileRow(app, t('profile.sync.title')).tap();
  await capture('profile-sync-done');

  await app.disconnect();
  await app.getButton(t('profile.sync.syncNow')).tap();
  await expect(app.getText(t('profile.sync.hints.offline'))).toBeVisible();
  await capture('profile-sync-offline');

  await app.reconnect();
  await refuseReminderPushes(app);
  await app.getButton(t('common.back')).tap();
  await app.getButton(t('profile.reminders')).tap();
  await getWeekdaySwitch(page, 1).tap();
  await getWeekdaySwitch(page, 4).tap();
  await app.getButton(t('common.back')).tap();
  await expect(app.getText(t('profile.sync.states.failed'))).toBeVisible();
  await getProfileRow(app, t('profile.sync.title')).tap();
  await capture('profile-sync-failed');
});

test('reminders', async ({ app, page, account, t, capture }) => {
  await account.copySampleHistory();
  await openProfile(app, account, t);
  await app.getButton(t('profile.reminders')).tap();
  await capture('profile-reminders-none');

  await page.evaluate(() => heftwellDev.notifier.setPermissionAnswer('undetermined'));
  for (const weekday of [1, 3, 5]) await getWeekdaySwitch(page, weekday).tap();
  await expect(app.getButton(t('reminders.undetermined.action'))).toBeVisible();
  await capture('profile-reminders-ask');

  await page.evaluate(() => heftwellDev.notifier.setPermissionAnswer('denied'));
  await app.getButton(t('reminders.undetermined.action')).tap();
  await capture('profile-reminders-denied');

  await page.evaluate(() => heftwellDev.notifier.setPermission('granted'));
  await app.requestSync();
  await capture('profile-reminders-on');

  await page.getByRole('button', { name: /\d:00/ }).first().tap();
  await capture('profile-reminders-time');
  await app.getButton(t('common.save')).tap();

  await page.getByRole('switch', { name: t('reminders.master') }).tap();
  await capture('profile-reminders-paused');
});

test('contact', async ({ app, account, t, capture }) => {
  const messageField = app.getField(t('profile.feedback.message'));
  const sendButton = app.getButton(t('profile.feedback.send'));
  await openProfile(app, account, t);
  await app.getButton(t('profile.contact')).tap();
  await capture('profile-contact-empty');

  await messageField.fill('How do I log a drop set? '.repeat(90));
  await sendButton.tap();
  await capture('profile-contact-too-long');

  await messageField.fill('How do I log a drop set after my last working set?');
  await sendButton.tap();
  await expect(app.getText(t('profile.feedback.states.sent'))).toBeVisible();
  await app.disconnect();
  await app.requestSync();
  await messageField.fill('It would help to see my warm-up sets on the lock screen.');
  await sendButton.tap();
  await capture('profile-contact-offline');
});

test('bar and plates', async ({ app, page, account, t, capture }) => {
  await openProfile(app, account, t);
  await app.getButton(t('profile.plates.title')).tap();
  await capture('profile-plates');

  await page.getByRole('tab', { name: t('common.units.lb') }).tap();
  await app.getButton(t('profile.plates.reset')).scrollIntoViewIfNeeded();
  await capture('profile-plates-pounds');

  await app.getButton(t('profile.plates.add')).tap();
  await app.getField(t('profile.plates.plateLoad')).fill('45');
  await capture('profile-plates-add-duplicate');
});

test('no plates', async ({ app, page, account, t, capture }) => {
  await openProfile(app, account, t);
  await app.getButton(t('profile.plates.title')).tap();
  const removePattern = t('profile.plates.remove', { load: '.+', ...STORED_TEXT_OPTIONS });
  const removeButtons = page.getByRole('button', { name: new RegExp(removePattern) });
  await expect(removeButtons.first()).toBeVisible();
  for (const button of (await removeButtons.all()).reverse()) await button.tap();
  await expect(app.getText(t('profile.plates.none'))).toBeVisible();
  await capture('profile-plates-empty');
});

test('start-up failure', async ({ app, page, t, capture }) => {
  await app.open();
  await page.evaluate(() => localStorage.setItem('heftwell.credentials', 'not JSON'));
  await page.reload();
  await expect(app.getText(t('common.openFailed'))).toBeVisible();
  await capture('profile-failure-open');

  expect(app.consoleProblems.splice(0)).not.toEqual([]);
});

test('crash', async ({ app, page, account, t, capture }) => {
  await app.open(account);
  // Profile reads this property while it renders.
  await page.evaluate(() => {
    Object.defineProperty(heftwellDev.systemSettings, 'hasExactAlarmSetting', {
      get() {
        throw new Error('Injected failure');
      },
    });
  });
  await app.getTab('Profile').tap();
  await expect(app.getText(t('common.crashed'))).toBeVisible();
  await capture('profile-failure-crash');

  expect(app.consoleProblems.splice(0)).not.toEqual([]);
});
