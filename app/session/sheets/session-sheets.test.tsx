import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

import { pressFooterButton, startSession } from '@/dev/testing/session-screen';
import { SESSION_ALERT_ID } from '@/lib/session/device-effects';

// The mocked sheet renders inside the screen that it hides from screen readers, and never unmounts.
const findByLabel = (label: string) =>
  screen.findByLabelText(label, { includeHiddenElements: true });
const pressByLabel = async (label: string) => userEvent.press(await findByLabel(label));

async function openSetEditor() {
  await startSession();
  await pressFooterButton('Set done');
  await userEvent.press(await screen.findByRole('button', { name: /^Edit/ }));
}

async function requestClose(title: string) {
  fireEvent(await findByLabel(title), 'accessibilityEscape');
}

it('reorders exercises with the screen reader action of the drag handle', async () => {
  await startSession();
  await pressByLabel('Workout overview');

  fireEvent(await findByLabel('Reorder Press'), 'accessibilityAction', {
    nativeEvent: { actionName: 'moveUp' },
  });
  await pressByLabel('Done');

  expect(await screen.findByRole('heading', { name: 'Press' })).toBeVisible();
});

it('runs an action once when it is tapped twice', async () => {
  await startSession();
  await pressByLabel('Options for Squat');
  const action = (await screen.findAllByText('Add set', { includeHiddenElements: true })).at(-1);

  await userEvent.press(action);
  await userEvent.press(action);

  expect(await screen.findByText('Set 1 of 2')).toBeVisible();
});

it('rests for the time that was set in the options', async () => {
  await startSession();
  await pressByLabel('Options for Squat');
  await userEvent.press(await screen.findByText('Rest', { includeHiddenElements: true }));

  await pressByLabel('Increase Rest');
  await pressByLabel('Done');
  await pressFooterButton('Set done');

  expect(await screen.findByText('of 1:45')).toBeVisible();
});

it('hides a sheet from screen readers while another covers it', async () => {
  await startSession();
  await pressByLabel('Workout overview');

  await pressByLabel('Options for Press');

  expect(await findByLabel('Push')).toHaveProp('aria-hidden', true);
});

it('asks before closing the set editor with changes', async () => {
  await openSetEditor();
  await pressByLabel('Increase Reps');

  await requestClose('Set 1');

  expect(await screen.findByRole('button', { name: 'Keep editing' })).toBeVisible();
});

it('closes the set editor at once when the changes were reverted', async () => {
  await openSetEditor();
  await pressByLabel('Increase Reps');
  await pressByLabel('Decrease Reps');

  await requestClose('Set 1');

  expect(await screen.findByRole('button', { name: 'Skip rest' })).toBeVisible();
});

it("closes another screen's sheet when the rest alert opens the session", async () => {
  const { device } = await startSession();
  await pressByLabel('End workout');
  await pressByLabel('Resume later');
  await userEvent.press(await screen.findByRole('tab', { name: 'Profile' }));
  await userEvent.press(await screen.findByRole('button', { name: /^Language/ }));

  await act(async () => device.notifier.tap(SESSION_ALERT_ID));

  expect(await screen.findByRole('heading', { name: 'Squat' })).toBeVisible();
});
