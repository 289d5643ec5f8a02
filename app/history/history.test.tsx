import { fireEvent, screen } from '@testing-library/react-native';

import { buildLoggedSession } from '@/dev/testing/logged-sessions';
import { renderApp } from '@/dev/testing/render-app';
import { buildExercise } from '@/dev/testing/row-builders';
import { toLocalDate } from '@/lib/domain/local-date';

const exercise = buildExercise();
const FIND_OPTIONS = { timeout: 10_000 };

async function pressByRole(role: 'button' | 'tab', name: string | RegExp) {
  fireEvent.press(await screen.findByRole(role, { name }, FIND_OPTIONS));
}

async function openProgress() {
  await renderApp({
    catalog: { exercises: [exercise], programs: [] },
    prepare: ({ api, device }) => {
      const today = toLocalDate(device.clock.getNow());
      const { session, sets } = buildLoggedSession(today, { [exercise.id]: [{}] });
      api.addRows('sessions', [session]);
      api.addRows('set-logs', sets);
    },
  });
  await pressByRole('button', '1-week streak. Show progress');
}

it('draws a chart of one point with its text alternative', async () => {
  await openProgress();
  const chart = await screen.findByLabelText(/^Estimated 1RM: 80 kg on/, {}, FIND_OPTIONS);

  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 320 } } });

  expect(screen.getByText('90', { includeHiddenElements: true })).toBeTruthy();
});

it('opens a session from the list', async () => {
  await openProgress();
  await pressByRole('tab', 'Sessions');

  await pressByRole('button', /^Push, /);

  expect(await screen.findByText('60 kg × 10', {}, FIND_OPTIONS)).toBeTruthy();
});
