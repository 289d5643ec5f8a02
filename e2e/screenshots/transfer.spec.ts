import { createStrongCsv, readImportFixture } from '@/dev/testing/import-fixtures';

import { injectSqlFault, silenceCrashReports, WRITE_PATTERN } from '../support/fault-steps';
import { expect, test } from '../support/fixtures';
import { chooseFile, getConfirmButton, openTransferScreen } from '../support/transfer-steps';

const strongFile = {
  name: 'strong.csv',
  content: [
    readImportFixture('strong.csv').trimEnd(),
    '2025-09-19 18:00:00,Push day,49h 3m,Bench Press (Barbell),1,80,8,0,0,,,',
    '2025-09-19 18:00:00,Push day,49h 3m,Bench Press (Barbell),2,8000,8,0,0,,,',
    'Total,,,,,,64,,,,,',
  ].join('\n'),
};
const backupText = readImportFixture('heftwell-format-1.json');

test('import a log', async ({ app, account, page, t, capture }) => {
  await app.open(account);
  await openTransferScreen(app, t, 'import');
  await capture('transfer-import-start');

  await chooseFile(app, t('transfer.import.chooseFile'), strongFile);
  await expect(app.getText(t('transfer.unit.title'))).toBeVisible();
  await capture('transfer-import-unit');

  await app.getButton(t('transfer.unit.continue')).tap();
  await expect(getConfirmButton(app, t, 3)).toBeVisible();
  await capture('transfer-import-preview');

  await app.getButton(/^Zottman Curl/).tap();
  await capture('transfer-import-match-sheet');
  await page.getByRole('button', { name: t('transfer.preview.keepCustom') }).tap();
  await page.getByRole('tab', { name: t('transfer.preview.rows', { formattedCount: 3 }) }).tap();
  await app.getText(t('transfer.rows.adjusted')).scrollIntoViewIfNeeded();
  await capture('transfer-import-rows');

  await getConfirmButton(app, t, 3).tap();
  await expect(app.getText(t('transfer.result.title'))).toBeVisible();
  await capture('transfer-import-result');

  await app.getButton(t('common.back')).tap();
  await openTransferScreen(app, t, 'import');
  await expect(app.getButton(t('common.undo'))).toBeVisible();
  await capture('transfer-import-last');
  await app.getButton(t('common.undo')).tap();
  await capture('transfer-import-undo');
  await app.getButton(t('common.cancel')).tap();

  await chooseFile(app, t('transfer.import.chooseFile'), {
    name: 'strong.csv',
    content: readImportFixture('strong.csv'),
  });
  await app.getButton(t('transfer.unit.continue')).tap();
  await expect(app.getText(t('transfer.preview.nothingNewTitle'))).toBeVisible();
  await capture('transfer-import-nothing-new');
});

test('import progress', async ({ app, account, page, t, capture }) => {
  const rows = Array.from({ length: 4000 }, (_, index) => ({ workout: `Session ${index}` }));
  await app.open(account);
  await openTransferScreen(app, t, 'import');
  await chooseFile(app, t('transfer.import.chooseFile'), {
    name: 'strong.csv',
    content: createStrongCsv(rows),
  });
  await app.getButton(t('transfer.unit.continue')).tap();
  await expect(app.getButton(/^Deadlift/)).toBeVisible();

  await page.getByRole('button').last().tap();
  await expect(app.getText(t('transfer.progress.storing'))).toBeVisible();
  await capture('transfer-import-progress');
});

test('import of routines in pounds', async ({ app, account, page, t, capture }) => {
  const rows = ['01', '08', '15'].map((day) => ({
    date: `2025-09-${day} 07:30:00`,
    weight: '225',
  }));
  await app.open(account);
  await openTransferScreen(app, t, 'import');
  await chooseFile(app, t('transfer.import.chooseFile'), {
    name: 'strong.csv',
    content: createStrongCsv(rows),
  });
  await page.getByRole('radio', { name: t('transfer.unit.lb') }).tap();
  await app.getButton(t('transfer.unit.continue')).tap();
  await getConfirmButton(app, t, rows.length).tap();
  await expect(app.getButton(t('transfer.result.useUnit.lb'))).toBeVisible();
  await expect(app.getText(t('transfer.result.routines'))).toBeVisible();
  await capture('transfer-import-result-routines');
});

test('import without free storage', async ({ app, account, page, t, capture }) => {
  await app.open(account);
  await openTransferScreen(app, t, 'import');
  await chooseFile(app, t('transfer.import.chooseFile'), strongFile);
  await app.getButton(t('transfer.unit.continue')).tap();
  await injectSqlFault(page, { pattern: WRITE_PATTERN, effect: 'fail' });
  await getConfirmButton(app, t, 3).tap();
  await expect(app.getText(t('transfer.preview.failed'))).toBeVisible();
  await capture('transfer-import-failed');
});

test('restore', async ({ app, account, t, capture }) => {
  await app.open(account);
  await openTransferScreen(app, t, 'import');
  await chooseFile(app, t('transfer.import.chooseFile'), {
    name: 'heftwell-2027-01-05.json',
    content: backupText,
  });
  await expect(app.getButton(t('transfer.preview.restore'))).toBeVisible();
  await capture('transfer-restore-preview');
});

const REFUSED_FILES = [
  ['fileTooLarge', 'too-large', Buffer.alloc(26 * 1024 * 1024)],
  ['wrongEncoding', 'encoding', Buffer.from('Übung', 'latin1')],
  ['unknownFormat', 'format', 'Date,Amount'],
  ['malformedQuotes', 'quotes', `${createStrongCsv([{}])}\n2025-09-16,"Legs\n2025-09-17,A`],
  ['ambiguousDateOrder', 'dates', createStrongCsv([{ date: '03/04/2025 10:00' }])],
  ['noSets', 'no-sets', createStrongCsv([{ date: '45915.31' }])],
  ['invalidBackup', 'damaged', backupText.slice(0, 200)],
  ['newerBackup', 'newer', JSON.stringify({ format: 'heftwell', formatVersion: 2 })],
] as const;

test('refused files', async ({ app, account, t, capture }) => {
  await app.open(account);
  await openTransferScreen(app, t, 'import');
  for (const [index, [code, sceneName, content]] of REFUSED_FILES.entries()) {
    const label = t(
      index === 0 ? 'transfer.import.chooseFile' : 'transfer.import.chooseAnotherFile',
    );
    await chooseFile(app, label, { name: 'export.csv', content });
    await expect(app.getText(t(`transfer.refusals.${code}.title`))).toBeVisible();
    await capture(`transfer-refusal-${sceneName}`);
  }
});

test('unreadable file', async ({ app, account, page, t, capture }) => {
  await app.open(account);
  await openTransferScreen(app, t, 'import');
  await page.evaluate(() => {
    File.prototype.arrayBuffer = () => Promise.reject(new Error('The file is not available'));
  });
  await silenceCrashReports(page);
  await chooseFile(app, t('transfer.import.chooseFile'), strongFile);
  await expect(app.getText(t('transfer.refusals.unreadableFile.title'))).toBeVisible();
  await capture('transfer-refusal-unreadable');
});

test('before the first sync', async ({ app, account, t, capture }) => {
  await app.disconnect();
  await app.open(account);
  await openTransferScreen(app, t, 'export');
  await capture('transfer-export-incomplete');

  await app.getButton(t('common.back')).tap();
  await openTransferScreen(app, t, 'import');
  await chooseFile(app, t('transfer.import.chooseFile'), strongFile);
  await expect(app.getText(t('transfer.refusals.notSynced.title'))).toBeVisible();
  await capture('transfer-refusal-offline');
});

test('export', async ({ app, account, page, t, capture }) => {
  await account.copySampleHistory();
  await app.open(account);
  await openTransferScreen(app, t, 'export');
  await expect(app.getText(t('transfer.export.incomplete'))).toBeHidden();
  await capture('transfer-export');

  await page.evaluate(() => {
    URL.createObjectURL = () => {
      throw new Error('No space left on the device');
    };
  });
  await silenceCrashReports(page);
  await app.getButton(t('transfer.export.shareJson')).tap();
  await expect(app.getText(t('transfer.export.failed'))).toBeVisible();
  await capture('transfer-export-failed');
});
