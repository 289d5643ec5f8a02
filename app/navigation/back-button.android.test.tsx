import { act, screen, userEvent } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { renderApp } from '@/dev/testing/render-app';

async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

const pressBackButton = () => act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

async function openProfile() {
  await renderApp();
  await userEvent.press(screen.getByRole('tab', { name: 'Profile' }));
}

it('closes a sheet and stays on its screen', async () => {
  await openProfile();
  await pressButton(/^Language/);
  expect(screen.queryByRole('heading', { name: 'Profile' })).toBeNull();

  await pressBackButton();

  expect(screen.getByRole('heading', { name: 'Profile' })).toBeVisible();
});

it('cancels a dialog and stays on its screen', async () => {
  await openProfile();
  await pressButton('Sign out');

  await pressBackButton();

  expect(screen.queryByRole('button', { name: 'Cancel' })).toBeNull();
  expect(screen.getByRole('heading', { name: 'Profile' })).toBeVisible();
});

it('asks before leaving an editor with changes', async () => {
  await openProfile();
  await pressButton('Bar and plates');
  await pressButton('Increase Bar weight');

  await pressBackButton();

  expect(await screen.findByRole('button', { name: 'Keep editing' })).toBeVisible();
});

it('leaves a session running', async () => {
  await renderApp();
  await pressButton('Start an empty session');
  await screen.findByRole('button', { name: 'End workout' });

  await pressBackButton();

  expect(await screen.findByRole('button', { name: 'Resume workout' })).toBeVisible();
});
