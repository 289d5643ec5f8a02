import type { User } from '@/lib/api/generated/types.gen';

import type { AppPage } from './support/app-page';
import { expect, test } from './support/fixtures';
import { getProfileRow, openProfile, refuseReminderPushes, signOut } from './support/profile-steps';
import type { TestAccount } from './support/test-account';
import { buildCatalogWorkout } from './support/workout-rows';

const getServerUser = (account: TestAccount) => account.request<User>('GET', '/v1/account');

async function chooseUnit(app: AppPage, unit: string) {
  await app.getTab('Profile').tap();
  await app.page.getByRole('radio', { name: unit }).tap();
  await expect(app.page.getByRole('radio', { name: unit })).toBeChecked();
}

async function enableMondayReminder(app: AppPage) {
  await app.getButton('Reminders').tap();
  await app.page.getByRole('switch', { name: 'Monday' }).tap();
  await expect(app.page.getByRole('switch', { name: 'Monday' })).toBeChecked();
  await app.getButton('Back').tap();
}

async function requestAccountDeletion(app: AppPage) {
  await app.getButton('Delete account').tap();
  await expect(app.getButton('Delete forever')).toBeDisabled();
  await app.page.getByRole('checkbox', { name: /^I understand/ }).tap();
  await app.getButton('Delete forever').tap();
}

/** In a browser, expo-sqlite keeps a pool of files, each starting with its database's name. */
function hasLocalDatabase(app: AppPage, userId: string) {
  return app.page.evaluate(async (fileNameSuffix) => {
    const root = await navigator.storage.getDirectory();
    const directory = await root.getDirectoryHandle('expo-sqlite');
    for await (const handle of directory.values()) {
      const file = await (handle as FileSystemFileHandle).getFile();
      if ((await file.slice(0, 512).text()).includes(fileNameSuffix)) return true;
    }
    return false;
  }, `${userId}.db`);
}

test.beforeEach(({ app, account, t }) => openProfile(app, account, t));

test('225 lb survives a switch to kg and back', async ({ app, account, catalog }) => {
  async function openLoadField() {
    await app.getTab('Workouts').tap();
    await app.getButton('Edit Legs').tap();
    await app.getButton('Barbell Back Squat').tap();
    return app.getField('Load');
  }
  async function saveWorkout() {
    await app.page.getByRole('dialog').getByRole('button', { name: 'Save' }).tap();
    await expect(app.getField('Load')).toBeHidden();
    await app.getButton('Save').tap();
  }
  await account.pushRows('workouts', [
    buildCatalogWorkout(catalog, ['barbell-back-squat'], { name: 'Legs' }),
  ]);
  await app.requestSync();
  await chooseUnit(app, 'lb');
  await (await openLoadField()).fill('225');
  await saveWorkout();

  await chooseUnit(app, 'kg');
  await expect(await openLoadField()).toHaveValue('102.06');
  await saveWorkout();
  await chooseUnit(app, 'lb');

  await expect(await openLoadField()).toHaveValue('225');
});

test('settings reach a second device', async ({ app, account, createDevice, t }) => {
  const secondDevice = await createDevice();
  await openProfile(secondDevice, account, t);

  await getProfileRow(app, 'Edit name').tap();
  await app.getField('Display name').fill(' Early lifter ');
  await app.getButton('Save').tap();
  await chooseUnit(app, 'lb');
  await expect
    .poll(() => getServerUser(account))
    .toMatchObject({ displayName: 'Early lifter', weightUnit: 'lb' });
  await secondDevice.requestSync();

  await expect(secondDevice.getText('Early lifter')).toBeVisible();
  await expect(secondDevice.page.getByRole('radio', { name: 'lb' })).toBeChecked();
});

test('choosing Arabic mirrors the layout', async ({ app, page }) => {
  await getProfileRow(app, 'Language').tap();
  await page.getByRole('radio', { name: 'العربية' }).tap();

  await expect(page.locator('html')).toHaveAttribute('dir', 'rtl');
});

test('the theme survives a restart', async ({ app, page }) => {
  await page.getByRole('radio', { name: 'Light' }).tap();
  await expect(page.getByRole('radio', { name: 'Light' })).toBeChecked();
  await page.reload();
  await app.getTab('Profile').tap();

  await expect(page.getByRole('radio', { name: 'Light' })).toBeChecked();
});

test('the bar and plates are saved, and reset to standard', async ({ app, account }) => {
  const getPlateSettings = async () => (await getServerUser(account)).plateSettings;
  await app.getButton('Bar and plates').tap();
  await app.getField('Bar weight').fill('15');
  await app.getButton('Add plate size').tap();
  await app.getField('Plate weight').fill('0,75');
  await app.getButton('Add').tap();
  await app.getButton('Save').tap();
  await expect.poll(getPlateSettings).toMatchObject({
    kg: { barLoad: 15, plates: expect.arrayContaining([{ load: 0.75, pairCount: 1 }]) },
  });

  await app.getButton('Bar and plates').tap();
  await app.getButton('Reset to standard').tap();
  await app.getButton('Save').tap();

  await expect.poll(getPlateSettings).toBeNull();
});

test('a refused row is named with its reason, and Retry uploads it', async ({ app, account }) => {
  const acceptPushes = await refuseReminderPushes(app);
  await enableMondayReminder(app);
  await app.getButton('Sync, Needs attention').tap();
  await expect(app.getText('Monday reminder')).toBeVisible();
  await expect(app.getText(/^The server didn’t accept one of its values/)).toBeVisible();

  await acceptPushes();
  await app.getButton('Retry').tap();

  await expect(app.page.getByRole('heading', { name: 'Up to date' })).toBeVisible();
  expect(await account.pullRows('reminders')).toMatchObject([{ weekday: 1 }]);
});

test('rows that are unsynced at sign-out upload at the next sign-in', async ({
  app,
  account,
  t,
}) => {
  await app.disconnect();
  await enableMondayReminder(app);
  await app.getButton('Sign out').tap();
  await expect(app.getText(/^1 change hasn’t synced yet/)).toBeVisible();
  await app.getButton('Cancel').tap();
  await signOut(app, t);

  await app.reconnect();
  await app.getField('Email').fill(account.email);
  await app.getField('Password').fill(account.password);
  // Sign-out can revoke the token that `account` shares with the device, so it cannot pull rows.
  const pushResponse = app.page.waitForResponse(
    (response) =>
      response.request().method() === 'PUT' && response.url().endsWith('/v1/sync/reminders'),
  );
  await app.getButton('Sign in').tap();

  expect(await (await pushResponse).json()).toMatchObject({ results: [{ status: 'applied' }] });
});

test('deleting the account revokes its token and deletes the local database', async ({
  app,
  account,
}) => {
  expect(await hasLocalDatabase(app, account.userId)).toBe(true);

  await requestAccountDeletion(app);

  await expect(app.getText('Account deleted')).toBeVisible();
  await expect(app.getButton('Sign in')).toBeVisible();
  await expect(getServerUser(account)).rejects.toThrow('401');
  expect(await hasLocalDatabase(app, account.userId)).toBe(false);
});

test('deleting the account offline says that it needs a connection', async ({ app, account }) => {
  await app.disconnect();

  await requestAccountDeletion(app);

  await expect(app.getText(/^Deleting your account needs a connection/)).toBeVisible();
  expect(await hasLocalDatabase(app, account.userId)).toBe(true);
});

test('tapping outside the name sheet asks before it drops the text', async ({ app, page, t }) => {
  const nameField = app.getField(t('profile.name.label'));
  const tapBackdrop = () => app.getButton('Close').tap({ position: { x: 20, y: 20 } });
  await getProfileRow(app, t('profile.name.edit')).tap();
  await nameField.fill('Sam');

  await tapBackdrop();
  await app.getButton('Keep editing').tap();
  await expect(nameField).toHaveValue('Sam');
  await tapBackdrop();
  await app.getButton('Discard').tap();

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(app.getTab('Today')).toBeVisible();
});
