import { fireEvent, screen } from '@testing-library/react-native';

import { buildLoggedSession, getHistoryRows } from '@/dev/testing/builders/logged-sessions';
import { buildExercise } from '@/dev/testing/builders/row-builders';
import { renderApp } from '@/dev/testing/render-app';
import { toLocalDate } from '@/lib/domain/local-date';

const exercise = buildExercise();
const FIND_OPTIONS = { timeout: 10_000 };

async function pressByRole(role: 'button' | 'tab', name: string | RegExp) {
  fireEvent.press(await screen.findByRole(role, { name }, FIND_OPTIONS));
}

/** Logs one session for each of `loadsKg`, an hour apart on the current date. */
async function openProgress(loadsKg: number[]) {
  await renderApp({
    catalog: { exercises: [exercise], programs: [] },
    prepare: ({ api, device }) => {
      const today = toLocalDate(device.clock.getNow());
      const { sessions, setLogs } = getHistoryRows(
        loadsKg.map((loadKg, hour) =>
          buildLoggedSession(
            today,
            { [exercise.id]: [{ loadKg }] },
            { startedAt: `${today}T0${hour}:00:00.000Z` },
          ),
        ),
      );
      api.addRows('sessions', sessions);
      api.addRows('set-logs', setLogs);
    },
  });
  await pressByRole('button', '1-week streak. Show progress');
}

it('draws a chart of one point with its text alternative', async () => {
  await openProgress([60]);
  const chart = await screen.findByLabelText(/^Estimated 1RM: 80 kg on/, {}, FIND_OPTIONS);

  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 320 } } });

  expect(screen.getByText('90', { includeHiddenElements: true })).toBeTruthy();
});

it('marks the record in a session opened from the list', async () => {
  await openProgress([60, 70]);
  await pressByRole('tab', 'Sessions');

  await pressByRole('button', /^Push, .*700 kg$/);

  expect(
    await screen.findByLabelText('Edit Set 1: 70 kg × 10 · Record', {}, FIND_OPTIONS),
  ).toBeTruthy();
});
