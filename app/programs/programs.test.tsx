import { screen, userEvent } from '@testing-library/react-native';

import { buildCuratedProgram, buildExercise } from '@/dev/testing/builders/row-builders';
import { renderApp } from '@/dev/testing/render-app';

it('shows the first workout of a started plan on Today', async () => {
  const plan = buildCuratedProgram();
  await renderApp({
    catalog: { exercises: [buildExercise({ id: plan.coverExerciseId })], programs: [plan] },
  });

  await userEvent.press(await screen.findByRole('button', { name: 'Browse guided plans' }));
  await userEvent.press(await screen.findByRole('button', { name: /^Push Pull/ }));
  await userEvent.press(await screen.findByRole('button', { name: 'Start program' }));
  await userEvent.press(await screen.findByRole('button', { name: 'Start today' }));
  await screen.findByRole('button', { name: /^Week 1 · Current/ });
  await userEvent.press(screen.getByRole('button', { name: 'Back' }));
  await userEvent.press(await screen.findByRole('tab', { name: 'Today' }));

  expect(await screen.findByText('Push Pull · Week 1 · Day 1')).toBeOnTheScreen();
});

it('refuses to save a program without a name', async () => {
  await renderApp();
  await userEvent.press(screen.getByRole('tab', { name: 'Programs' }));
  await userEvent.press(await screen.findByRole('button', { name: 'New program' }));

  await userEvent.press(await screen.findByRole('button', { name: 'Save' }));

  expect(await screen.findByText('Name required')).toBeOnTheScreen();
});
