import type { AppPage } from './support/app-page';
import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';

async function enterCredentials(app: AppPage, email: string, password: string) {
  await app.getField('Email').fill(email);
  await app.getField('Password').fill(password);
}

test('creating an account opens Today', async ({ app, page, account }) => {
  await app.open();
  await page.getByRole('tab', { name: 'Create account' }).tap();
  await enterCredentials(app, `new-${account.email}`, account.password);
  await app.getButton('Create account').tap();

  await expect(app.getTab('Today')).toHaveAttribute('aria-selected', 'true');
});

test('signing in ignores the case of the email and spaces around it', async ({ app, account }) => {
  await app.open();
  await enterCredentials(app, ` ${account.email.toUpperCase()} `, account.password);
  await app.getButton('Sign in').tap();

  await expect(app.getTab('Today')).toBeVisible();
});

test('a short password for a new account gets a message with the range', async ({ app, page }) => {
  await app.open();
  await page.getByRole('tab', { name: 'Create account' }).tap();
  await enterCredentials(app, 'lifter@example.com', 'short');
  await app.getButton('Create account').tap();

  await expect(app.getText('Use 8 to 128 characters')).toBeVisible();
});

test('signing in without a connection shows "Connect to sign in"', async ({ app, account }) => {
  await app.disconnect();
  await app.open();
  await enterCredentials(app, account.email, account.password);
  await app.getButton('Sign in').tap();

  await expect(app.getText('Connect to sign in')).toBeVisible();
});

test('a stored sign-in opens Today without a connection', async ({ app, account }) => {
  await app.disconnect();
  await app.open(account);

  await expect(app.getTab('Today')).toHaveAttribute('aria-selected', 'true');
});

test('a revoked token returns to Sign in with the reason', async ({ app, account, request }) => {
  await app.open(account);
  const headers = { authorization: `Bearer ${account.token}` };
  await request.post(`${API_URL}/v1/auth/sign-out`, { headers });
  await app.requestSync();

  await expect(app.getText(/^You were signed out/)).toBeVisible();
});

for (const provider of ['Apple', 'Google']) {
  test(`signing in with ${provider} opens Today`, async ({ app }) => {
    await app.open();
    await app.getButton(`Continue with ${provider}`).tap();

    await expect(app.getTab('Today')).toBeVisible();
  });
}

test('the emailed code sets a new password and signs in', async ({ app, account, request }) => {
  const readMail = async () =>
    (await request.get(`${API_URL}/dev/mail?to=${account.email}`)).json();
  await app.open();
  await app.getField('Email').fill(account.email);
  await app.getButton('Forgot password?').tap();
  await app.getButton('Send code').tap();
  await expect.poll(readMail).toMatchObject({ text: expect.stringMatching(/\d{6}/) });

  await app.getField('Code').fill((await readMail()).text.match(/\d{6}/)[0]);
  await app.getField('New password').fill('another long password');
  await app.getButton('Reset and sign in').tap();

  await expect(app.getTab('Today')).toBeVisible();
});
