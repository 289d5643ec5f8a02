import { buildReminder } from '@/dev/testing/builders/row-builders';
import { getReminderId } from '@/lib/db/account/reminder-repository';

import type { AppPage } from './support/app-page';
import { expect, test } from './support/fixtures';
import { openProfile, signOut } from './support/profile-steps';

function getTriggers(app: AppPage) {
  return app.page.evaluate(() => heftwellDev.notifier.getScheduled().map(({ trigger }) => trigger));
}

async function enableWednesday(app: AppPage) {
  await app.getButton('Reminders').tap();
  await app.page.getByRole('switch', { name: 'Wednesday' }).tap();
}

const WEDNESDAY_TRIGGER = { type: 'weekly', weekday: 3, time: '18:00' };

test.beforeEach(({ app, account, t }) => openProfile(app, account, t));

test.describe('with the permission denied', () => {
  test.beforeEach(async ({ app, page }) => {
    await page.evaluate(() => heftwellDev.notifier.setPermissionAnswer('denied'));
    await enableWednesday(app);
    await expect(app.getText('Notifications are off')).toBeVisible();
  });

  test('acceptance check 11: a banner explains and links to the settings', async ({
    app,
    page,
  }) => {
    await expect(page.getByRole('switch', { name: 'Wednesday' })).toBeChecked();
    await expect(app.getButton('Wednesday reminder time, 18:00')).toBeVisible();
    await app.getButton('Open settings').tap();

    expect(await page.evaluate(() => heftwellDev.systemSettings.getOpenedPages())).toEqual(['app']);
  });

  test('allowing it in the settings clears the banner and schedules', async ({ app, page }) => {
    await page.evaluate(() => {
      heftwellDev.appLifecycle.setInForeground(false);
      heftwellDev.notifier.setPermission('granted');
      heftwellDev.appLifecycle.setInForeground(true);
    });

    await expect(app.getText('Notifications are off')).toBeHidden();
    await expect.poll(() => getTriggers(app)).toEqual([WEDNESDAY_TRIGGER]);
  });
});

test('choosing a time enables the reminder at that time', async ({ app }) => {
  await app.getButton('Reminders').tap();
  await app.getButton('Wednesday reminder time, 18:00').tap();
  await app.getButton('Increase hour').tap();
  await app.getButton('Save').tap();

  await expect.poll(() => getTriggers(app)).toEqual([{ ...WEDNESDAY_TRIGGER, time: '19:00' }]);
});

test('a reminder from another device is scheduled once it is allowed', async ({ app, account }) => {
  await account.pushRows('reminders', [buildReminder({ id: getReminderId(3) })]);
  await app.requestSync();
  await app.getButton('Reminders').tap();
  await app.getButton('Allow').tap();

  await expect.poll(() => getTriggers(app)).toEqual([WEDNESDAY_TRIGGER]);
});

test('tapping a reminder opens Today', async ({ app, page }) => {
  await enableWednesday(app);
  await expect.poll(() => getTriggers(app)).toHaveLength(1);
  await page.evaluate(() =>
    heftwellDev.notifier.getScheduled().forEach(({ id }) => heftwellDev.notifier.tap(id)),
  );

  await expect(app.getTab('Today')).toHaveAttribute('aria-selected', 'true');
});

test('signing out cancels the reminders', async ({ app, t }) => {
  await enableWednesday(app);
  await expect.poll(() => getTriggers(app)).toHaveLength(1);
  await app.getButton('Back').tap();
  await signOut(app, t);

  await expect.poll(() => getTriggers(app)).toEqual([]);
});
