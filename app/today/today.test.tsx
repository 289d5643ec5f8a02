import { screen, userEvent } from '@testing-library/react-native';

import {
  buildExercise,
  buildSession,
  buildWorkout,
  buildWorkoutExercise,
} from '@/dev/testing/builders/row-builders';
import { renderApp } from '@/dev/testing/render-app';
import { toLocalDate } from '@/lib/domain/local-date';

it('shows no duration for a session whose totalSec is 0', async () => {
  await renderApp({
    prepare: ({ api, device }) => {
      const localDate = toLocalDate(device.clock.getNow());
      api.addRows('sessions', [buildSession({ workoutName: 'Legs', localDate, totalSec: 0 })]);
    },
  });

  expect(
    await screen.findByRole('button', { name: 'Completed · Legs · 0 sets' }),
  ).toBeOnTheScreen();
});

it('offers only to resume the workout that is running', async () => {
  const squat = buildExercise();
  const exercises = [buildWorkoutExercise({ exerciseId: squat.id })];
  await renderApp({
    catalog: { exercises: [squat] },
    prepare: ({ api }) => api.addRows('workouts', [buildWorkout({ weekdays: [1], exercises })]),
  });

  await userEvent.press(await screen.findByRole('button', { name: 'Start workout' }));

  // Today stays mounted behind the session.
  const options = { includeHiddenElements: true };
  await screen.findByText('Resume workout', options);
  expect(screen.queryByText('Start workout', options)).toBeNull();
});
