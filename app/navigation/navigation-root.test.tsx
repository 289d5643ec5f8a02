import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { renderApp } from '@/dev/testing/render-app';

const openProfile = () => userEvent.press(screen.getByRole('tab', { name: 'Profile' }));

async function openSignOutDialog() {
  const app = await renderApp();
  await openProfile();
  await userEvent.press(await screen.findByRole('button', { name: 'Sign out' }));
  return app;
}

afterEach(() => jest.restoreAllMocks());

it('dismisses the keyboard when another screen opens', async () => {
  await renderApp();
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await openProfile();

  expect(dismissKeyboard).toHaveBeenCalled();
});

it('keeps the native parent of the screens when a dialog hides them', async () => {
  await openSignOutDialog();

  const hiddenViews = screen.UNSAFE_getAllByProps({ 'aria-hidden': true, className: 'flex-1' });

  expect(hiddenViews[0].props.collapsable).toBe(false);
});

it('moves a screen reader to the question of a dialog', async () => {
  const { device } = await openSignOutDialog();

  fireEvent(screen.getByRole('heading'), 'layout');

  expect(device.screenReader.getFocusedView()).not.toBeNull();
});

it('closes a dialog when the sign-in expires', async () => {
  const { api, device } = await openSignOutDialog();

  api.revokeTokens();
  await act(async () => device.appLifecycle.setInForeground(false));
  await act(async () => device.appLifecycle.setInForeground(true));

  expect(await screen.findByLabelText('Password')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Cancel' })).toBeNull();
});
