import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';

import {
  buildExercise,
  buildWorkout,
  buildWorkoutExercise,
} from '@/dev/testing/builders/row-builders';
import { renderApp } from '@/dev/testing/render-app';

const exercise = buildExercise({
  animationPath: '/media/animations/bench-press.webp',
  thumbnailPath: '/media/thumbnails/bench-press.webp',
});
const catalog = { exercises: [exercise] };

async function openDetail() {
  await renderApp({ catalog });
  await userEvent.press(screen.getByRole('tab', { name: 'Catalog' }));
  await userEvent.press(await screen.findByRole('button', { name: /^Bench Press, Chest/ }));
}

it('opens an exercise with its form cues', async () => {
  await openDetail();
  expect(await screen.findByText('Keep your feet flat.')).toBeOnTheScreen();
});

it('stops the animation at its current frame when it is tapped', async () => {
  const stopAnimating = jest.spyOn(Image.prototype, 'stopAnimating').mockResolvedValue();
  await openDetail();
  await userEvent.press(await screen.findByRole('button', { name: 'Pause animation' }));
  expect(stopAnimating).toHaveBeenCalledTimes(1);
});

it('downloads the media of a workout without a visit to the catalog', async () => {
  const workout = buildWorkout({ exercises: [buildWorkoutExercise({ exerciseId: exercise.id })] });
  const { device } = await renderApp({
    catalog,
    prepare: ({ api }) => api.addRows('workouts', [workout]),
  });
  await waitFor(() =>
    expect(device.mediaStore.getStoredPaths()).toEqual([
      exercise.thumbnailPath,
      exercise.animationPath,
    ]),
  );
});

it('leaves the animation out of the Progress tab, so that the chart is in view', async () => {
  await openDetail();
  await userEvent.press(await screen.findByRole('tab', { name: 'Progress' }));
  expect(screen.queryByRole('button', { name: 'Pause animation' })).toBeNull();
});
