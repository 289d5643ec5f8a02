import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildSession } from '@/dev/testing/builders/row-builders';
import { createStrongCsv, readImportFixture, type StrongRow } from '@/dev/testing/import-fixtures';
import { renderApp } from '@/dev/testing/render-app';
import * as storeImportModule from '@/lib/import/store-import';

async function pressButton(name: string | RegExp) {
  const button = await screen.findByRole('button', { name }, { timeout: 10_000 });
  await act(async () => fireEvent.press(button));
}

type AppOptions = Parameters<typeof renderApp>[0];

async function openFromProfile(name: RegExp, options?: AppOptions) {
  const { device } = await renderApp(options);
  fireEvent.press(screen.getByRole('tab', { name: 'Profile' }));
  await pressButton(name);
  return device;
}

async function previewHevyFile(options?: AppOptions) {
  const device = await openFromProfile(/^Import/, options);
  device.filePicker.setNextFile({ name: 'hevy.csv', content: readImportFixture('hevy.csv') });
  await pressButton('Choose a file');
}

async function importInPounds(rows: StrongRow[]) {
  const device = await openFromProfile(/^Import/);
  device.filePicker.setNextFile({ name: 'strong.csv', content: createStrongCsv(rows) });
  await pressButton('Choose a file');
  fireEvent.press(await screen.findByRole('radio', { name: /^Pounds/ }));
  await pressButton('Continue');
  await pressButton(/^Import \d/);
}

afterEach(() => jest.restoreAllMocks());

it('imports a file that states its unit without asking for it', async () => {
  await previewHevyFile();

  await pressButton('Import 2 sessions');

  expect(await screen.findByText('Import complete')).toBeTruthy();
});

it('switches to the unit of the imported loads', async () => {
  await importInPounds([{ weight: '225' }]);

  await pressButton('Show pounds');
  await pressButton('View history');

  expect(await screen.findByRole('button', { name: /^Pull day, .*1,125.lb$/ })).toBeTruthy();
});

it('schedules an imported routine on its usual weekday', async () => {
  const mondays = ['2026-12-21', '2026-12-28', '2027-01-04'];
  await importInPounds(mondays.map((date) => ({ date: `${date} 07:30:00` })));

  await pressButton('Add Pull day to Workouts');
  await pressButton('Back');
  fireEvent.press(await screen.findByRole('tab', { name: 'Today' }));

  expect(await screen.findByRole('radio', { name: /^Monday.*, Pull day$/ })).toBeTruthy();
});

it("refuses to import before the account's history has arrived", async () => {
  await previewHevyFile({
    prepare: ({ api }) => {
      api.addRows('sessions', [buildSession()]);
      api.failRequests('network', 'GET /v1/sync/sessions');
    },
  });

  expect(await screen.findByText('Connect once to import')).toBeTruthy();
});

it('returns to the preview with a message when storing fails', async () => {
  jest.spyOn(storeImportModule, 'storeImport').mockRejectedValue(new Error('disk full'));
  await previewHevyFile();

  await pressButton('Import 2 sessions');

  expect(await screen.findByText(/nothing was added/)).toBeTruthy();
});

it('hands the JSON export to the share sheet', async () => {
  const device = await openFromProfile(/^Export/);

  await pressButton('Export JSON');

  await waitFor(() =>
    expect(device.fileSharer.getSharedFiles()).toMatchObject([{ mimeType: 'application/json' }]),
  );
});
