import { API_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { failRequests, openProfile } from '../support/profile-steps';

test('sign in', async ({ app, page, fontScale, t, capture }) => {
  await app.open();
  await expect(app.getButton(t('auth.signIn'))).toBeVisible();
  await capture('auth-sign-in');
  if (fontScale === 1) {
    await expect(app.getButton(t('auth.continueWith.google'))).toBeInViewport({ ratio: 1 });
  }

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

test('create account', async ({ app, page, t, capture }) => {
  await page.route(`${API_URL}/v1/auth/sign-up`, () => undefined);
  await app.open();
  await page.getByRole('tab', { name: t('auth.createAccount') }).tap();
  await capture('auth-create-account');

  await app.getField(t('auth.email')).fill('lifter@example.com');
  await app.getField(t('auth.password')).fill('correct horse battery');
  await app.getButton(t('auth.createAccount')).tap();
  await capture('auth-create-account-loading');
});

test('expired sign-in', async ({ app, account, t, capture }) => {
  await openProfile(app, account, t);
  await failRequests(app, {
    method: 'GET',
    path: '/v1/sync/status',
    status: 401,
    code: 'unauthorized',
  });
  await app.requestSync();
  await expect(app.getText(t('auth.expired'))).toBeVisible();
  await capture('auth-sign-in-expired');
});

test('password reset', async ({ app, account, t, capture }) => {
  await app.open();
  await app.getField(t('auth.email')).fill(account.email);
  await app.getButton(t('auth.forgotPassword')).tap();
  await capture('auth-reset-email');

  await app.getButton(t('auth.reset.sendCode')).tap();
  await expect(app.getField(t('auth.reset.code'))).toBeVisible();
  await capture('auth-reset-code');

  await app.getButton(t('auth.reset.resend')).tap();
  await expect(app.getText(t('auth.reset.resent'))).toBeVisible();
  await capture('auth-reset-code-resent');

  await app.getField(t('auth.reset.code')).fill('000000');
  await app.getField(t('auth.newPassword')).fill('correct horse battery');
  await app.getButton(t('auth.reset.confirm')).tap();
  await expect(app.getText(t('auth.errors.invalid_reset_code'))).toBeVisible();
  await capture('auth-reset-code-refused');
});
