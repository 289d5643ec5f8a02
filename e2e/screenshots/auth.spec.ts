import { expect, test } from '../support/fixtures';

test('sign in', async ({ app, page, t, capture }) => {
  await app.open();
  await expect(app.getButton(t('auth.signIn'))).toBeVisible();
  await capture('auth-sign-in');

  await app.getField(t('auth.email')).fill('nobody@example.com');
  await app.getField(t('auth.password')).fill('incorrect password');
  await app.getButton(t('auth.signIn')).tap();
  await expect(app.getText(t('auth.errors.invalid_credentials'))).toBeVisible();
  await capture('auth-sign-in-refused');

  await app.disconnect();
  await app.getButton(t('auth.signIn')).tap();
  await expect(app.getText(t('auth.offlineTitle'))).toBeVisible();
  await capture('auth-sign-in-offline');

  await page.getByRole('tab', { name: t('auth.createAccount') }).tap();
  await app.getField(t('auth.email')).fill('nobody');
  await app.getField(t('auth.password')).fill('short');
  await app.getButton(t('auth.createAccount')).tap();
  await capture('auth-create-account-invalid');
});

test('password reset', async ({ app, account, t, capture }) => {
  await app.open();
  await app.getField(t('auth.email')).fill(account.email);
  await app.getButton(t('auth.forgotPassword')).tap();
  await capture('auth-reset-email');

  await app.getButton(t('auth.reset.sendCode')).tap();
  await expect(app.getField(t('auth.reset.code'))).toBeVisible();
  await capture('auth-reset-code');
});
