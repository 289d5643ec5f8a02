import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import {
  buildExercise,
  buildWorkout,
  buildWorkoutExercise,
} from '@/dev/testing/builders/row-builders';
import { renderApp } from '@/dev/testing/render-app';

const squat = buildExercise({ nameKey: 'squat', names: { en: 'Squat' } });
const press = buildExercise({ nameKey: 'press', names: { en: 'Press' } });

async function openEditor() {
  const exercises = [squat, press].map(({ id }, position) =>
    buildWorkoutExercise({ exerciseId: id, position }),
  );
  const app = await renderApp({
    catalog: { exercises: [squat, press] },
    prepare: ({ api }) => api.addRows('workouts', [buildWorkout({ name: 'Legs', exercises })]),
  });
  await userEvent.press(screen.getByRole('tab', { name: 'Workouts' }));
  await userEvent.press(await screen.findByRole('button', { name: 'Edit Legs' }));
  return app;
}

it('reorders exercises with the screen reader action of the drag handle', async () => {
  const { api } = await openEditor();

  const handle = await screen.findByRole('button', { name: 'Reorder Press' });
  fireEvent(handle, 'accessibilityAction', { nativeEvent: { actionName: 'moveUp' } });
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  await waitFor(() => {
    const [workout] = api.listRows('workouts');
    expect(workout.exercises.map(({ exerciseId }) => exerciseId)).toEqual([press.id, squat.id]);
  });
});
