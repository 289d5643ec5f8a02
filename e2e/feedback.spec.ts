import { runSql } from '@/dev/api/postgres';

import { DATABASE_NAME } from './support/environment';
import { expect, test } from './support/fixtures';
import { openProfile } from './support/profile-steps';

function listStoredFeedback(userId: string) {
  const statement = 'select category, body, app_version from feedback_messages where user_id = $1';
  return runSql(DATABASE_NAME, statement, [userId]);
}

test.beforeEach(async ({ app, account, t }) => {
  await openProfile(app, account, t);
  await app.getButton('Contact us').tap();
});

test('a message written offline is sent once after reconnecting', async ({
  app,
  page,
  account,
}) => {
  let responseCount = 0;
  page.on('response', (response) => {
    if (response.request().method() === 'POST' && response.url().endsWith('/v1/feedback'))
      responseCount += 1;
  });
  await app.disconnect();
  await page.getByRole('radio', { name: 'Idea' }).tap();
  await app.getField('Message').fill('Add a watch app');
  await app.getButton('Send').tap();
  await expect(app.getText('Will send when online').first()).toBeVisible();

  await app.reconnect();
  await expect(app.getText('Sent')).toBeVisible();
  await page.reload();
  await app.getTab('Profile').tap();
  await expect(app.getText('Up to date')).toBeVisible();

  expect(responseCount).toBe(1);
  expect(await listStoredFeedback(account.userId)).toEqual([
    { category: 'idea', body: 'Add a watch app', app_version: expect.stringMatching(/^\d+\.\d+/) },
  ]);
});

test('a blank message is refused', async ({ app }) => {
  await app.getField('Message').fill('  ');
  await app.getButton('Send').tap();

  await expect(app.getText('Write your message first')).toBeVisible();
});

test('a message over the limit is refused and kept', async ({ app }) => {
  const body = 'a'.repeat(2001);
  await app.getField('Message').fill(body);
  await app.getButton('Send').tap();

  await expect(app.getText('Use at most 2,000 characters')).toBeVisible();
  await expect(app.getField('Message')).toHaveValue(body);
});

test('leaving with an unsent message asks first', async ({ app }) => {
  await app.getField('Message').fill('How do I');
  await app.getButton('Back').tap();
  await app.getButton('Keep editing').tap();

  await expect(app.getField('Message')).toHaveValue('How do I');
});
