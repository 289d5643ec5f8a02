import { act, screen, userEvent } from '@testing-library/react-native';

import { DOUBLE_TAP_INTERVAL_MS } from '@/app/session/session-layout';

import { buildExercise, buildWorkout, buildWorkoutExercise } from './builders/row-builders';
import { renderApp } from './render-app';

const squat = buildExercise({ nameKey: 'squat', names: { en: 'Squat' } });
const press = buildExercise({ nameKey: 'press', names: { en: 'Press' } });

/** Renders the app and starts a workout of one set each of Squat and Press. */
export async function startSession() {
  const exercises = [squat, press].map(({ id }, position) =>
    buildWorkoutExercise({ exerciseId: id, position, sets: 1 }),
  );
  const app = await renderApp({
    catalog: { exercises: [squat, press] },
    prepare: ({ api }) => api.addRows('workouts', [buildWorkout({ weekdays: [1], exercises })]),
  });
  await userEvent.press(await screen.findByRole('button', { name: 'Start workout' }));
  await screen.findByRole('heading', { name: 'Squat' });
  return app;
}

/** A footer ignores touches for a moment after it appears. */
export async function pressFooterButton(name: string) {
  const button = await screen.findByRole('button', { name });
  await act(() => new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_INTERVAL_MS)));
  await userEvent.press(button);
}
