import { readFileSync } from 'node:fs';

import { strFromU8, unzipSync } from 'fflate';
import type { TFunction } from 'i18next';

import { buildSession, buildSetLog, buildWorkout } from '@/dev/testing/builders/row-builders';
import { createStrongCsv, readImportFixture } from '@/dev/testing/import-fixtures';

import type { AppPage } from './support/app-page';
import { expect, test } from './support/fixtures';
import { createTestAccount, type TestAccount } from './support/test-account';
import { chooseFile, getConfirmButton, openTransferScreen } from './support/transfer-steps';

const hevyFile = { name: 'workouts.csv', content: readImportFixture('hevy.csv') };

async function openFile(app: AppPage, t: TFunction, account: TestAccount, file = hevyFile) {
  await app.open(account);
  await openTransferScreen(app, t, 'import');
  await chooseFile(app, 'Choose a file', file);
}

async function downloadExport(app: AppPage, label: string): Promise<Buffer> {
  const download = app.page.waitForEvent('download');
  await app.getButton(label).tap();
  return readFileSync(await (await download).path());
}

function pollRowCount(account: TestAccount, table: 'sessions' | 'set-logs' | 'workouts') {
  return expect.poll(async () => (await account.pullRows(table)).length, { timeout: 15_000 });
}

test("acceptance check 12: offline, Export CSV shares the user's records", async ({
  app,
  account,
  catalog,
  context,
  page,
  t,
}) => {
  const session = buildSession({ workoutName: 'Leg day' });
  const exerciseId = catalog.getExercise('barbell-back-squat').id;
  await account.pushRows('workouts', [buildWorkout({ name: 'Upper A' })]);
  await account.pushRows('sessions', [session]);
  await account.pushRows('set-logs', [
    buildSetLog({ sessionId: session.id, exerciseId, loadKg: 13.75 }),
  ]);
  await app.open(account);
  await openTransferScreen(app, t, 'export');
  await expect(app.getText(t('transfer.export.incomplete'))).toBeHidden();
  await context.setOffline(true);

  await page.getByRole('radio', { name: 'CSV' }).tap();
  const files = unzipSync(await downloadExport(app, 'Export CSV'));

  const readFile = (name: string) => strFromU8(files[name] ?? new Uint8Array());
  expect(readFile('workouts.csv')).toContain('Upper A');
  expect(readFile('sessions.csv')).toContain('Leg day');
  expect(readFile('set_logs.csv')).toMatch(/Barbell Back Squat,.*,13\.75,/);
});

test('an import with a changed match reaches the server', async ({
  app,
  account,
  catalog,
  page,
  t,
}) => {
  const content = createStrongCsv([{ exercise: 'My pulls', weight: '225' }]);
  await openFile(app, t, account, { name: 'strong.csv', content });
  await page.getByRole('radio', { name: 'Pounds' }).tap();
  await app.getButton('Continue').tap();

  await app.getButton(/^My pulls, New custom exercise/).tap();
  await app.getButton(/^Choose an exercise/).tap();
  await app.getText('Barbell Deadlift').tap();
  await expect(app.getButton(/^My pulls, Barbell Deadlift/)).toBeVisible();
  await getConfirmButton(app, t, 1).tap();

  await expect(app.getText('Import complete')).toBeVisible();
  await pollRowCount(account, 'set-logs').toBe(1);
  expect(await account.pullRows('set-logs')).toMatchObject([
    { exerciseId: catalog.getExercise('barbell-deadlift').id, loadKg: 102.0584 },
  ]);
});

test('import, undo and import again leave one copy on the server', async ({ app, account, t }) => {
  await openFile(app, t, account);
  await getConfirmButton(app, t, 2).tap();
  await pollRowCount(account, 'sessions').toBe(2);

  await app.getButton('Undo import').tap();
  await app.getDialogButton('Undo import').tap();
  await pollRowCount(account, 'sessions').toBe(0);
  await chooseFile(app, 'Choose a file', hevyFile);
  await getConfirmButton(app, t, 2).tap();

  await pollRowCount(account, 'sessions').toBe(2);
  await pollRowCount(account, 'set-logs').toBe(5);
});

test('a second device finds nothing new in the same file', async ({
  app,
  account,
  createDevice,
  t,
}) => {
  const secondDevice = await createDevice();
  await secondDevice.open(account);
  await openTransferScreen(secondDevice, t, 'import');
  await openFile(app, t, account);
  await getConfirmButton(app, t, 2).tap();
  await pollRowCount(account, 'sessions').toBe(2);

  await chooseFile(secondDevice, 'Choose a file', hevyFile);

  await expect(secondDevice.getText('Nothing new to import')).toBeVisible();
});

test('an import made offline uploads after reconnecting', async ({ app, account, t }) => {
  await openFile(app, t, account);
  await expect(getConfirmButton(app, t, 2)).toBeVisible();
  await app.disconnect();

  await getConfirmButton(app, t, 2).tap();
  await expect(app.getText('Import complete')).toBeVisible();
  await app.reconnect();

  await pollRowCount(account, 'set-logs').toBe(5);
});

test('the preview lists a skipped row with its line and reason', async ({
  app,
  account,
  page,
  t,
}) => {
  const content = hevyFile.content.replace('50,14', '50,many');
  await openFile(app, t, account, { ...hevyFile, content });

  await page.getByRole('tab', { name: 'Rows to check (1)' }).tap();

  await expect(app.getText('Line 6')).toBeVisible();
  await expect(app.getText('A value isn’t a number.')).toBeVisible();
});

test('a file over 25 MB is refused', async ({ app, account, t }) => {
  await openFile(app, t, account, { name: 'large.csv', content: 'x'.repeat(25 * 1024 * 1024 + 1) });

  await expect(app.getText('This file is too large')).toBeVisible();
});

test('a JSON export restores into another account', async ({ app, account, createDevice, t }) => {
  const session = buildSession();
  await account.pushRows('workouts', [buildWorkout()]);
  await account.pushRows('sessions', [session]);
  await account.pushRows('set-logs', [buildSetLog({ sessionId: session.id })]);
  await app.open(account);
  await openTransferScreen(app, t, 'export');
  await expect(app.getText(t('transfer.export.incomplete'))).toBeHidden();
  const content = (await downloadExport(app, 'Export JSON')).toString();
  const [otherAccount, otherDevice] = [await createTestAccount('en'), await createDevice()];

  await openFile(otherDevice, t, otherAccount, { name: 'heftwell.json', content });
  await otherDevice.getButton('Restore').tap();

  await pollRowCount(otherAccount, 'workouts').toBe(1);
  await pollRowCount(otherAccount, 'set-logs').toBe(1);
});
