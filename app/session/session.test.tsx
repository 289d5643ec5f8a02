import { screen, userEvent } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { pressFooterButton, startSession } from '@/dev/testing/session-screen';

it('leads from a set through the rest to the summary, and announces each', async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
  await startSession();

  await pressFooterButton('Set done');
  await pressFooterButton('Skip rest');
  await pressFooterButton('Set done');

  expect(await screen.findByText('Workout complete')).toBeVisible();
  expect(announce.mock.calls.flat()).toEqual([
    'Squat · Set 1 of 1',
    'Set logged. Rest for 90 s.',
    'Press · Set 1 of 1',
    'Workout complete',
  ]);
});

it('finishes the running session at sign-out', async () => {
  const { api } = await startSession();
  await pressFooterButton('Set done');
  await userEvent.press(await screen.findByRole('button', { name: 'End workout' }));
  await userEvent.press(await screen.findByRole('button', { name: 'Resume later' }));
  await userEvent.press(await screen.findByRole('tab', { name: 'Profile' }));

  await userEvent.press(await screen.findByRole('button', { name: 'Sign out' }));
  await screen.findByText('Sign out?');
  await userEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));

  await screen.findByLabelText('Email');
  expect(api.listRows('sessions')).toMatchObject([{ status: 'completed' }]);
});

it('renders only the clocks again when a second of rest passes', async () => {
  const { device } = await startSession();
  await pressFooterButton('Set done');
  await screen.findByText('of 1:30');
  const listTexts = () => screen.getAllByText(/./, { includeHiddenElements: true });
  // A text that renders again gets a new props object.
  const previousProps = listTexts().map(({ props }) => props);

  device.clock.advanceBy(1000);
  await screen.findByText('1:29');

  const renderedTexts = listTexts().filter(({ props }) => !previousProps.includes(props));
  // The first two are the elapsed time, on Today behind the session and in the header.
  expect(renderedTexts.map(({ props }) => props.children)).toEqual([
    '0:01',
    '0:01',
    'Rest',
    '1:29',
    'of 1:30',
  ]);
});
