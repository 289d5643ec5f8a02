import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildReminder, buildWorkout } from '@/dev/testing/builders/row-builders';
import { interceptStatements } from '@/dev/testing/database/intercept-statements';
import { createMemorySqlStorage } from '@/dev/testing/database/node-sql-storage';
import { renderApp } from '@/dev/testing/render-app';

async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

async function openProfile(options?: Parameters<typeof renderApp>[0]) {
  const app = await renderApp(options);
  await userEvent.press(screen.getByRole('tab', { name: 'Profile' }));
  return app;
}

it('links to the exact alarm setting on a device that has one', async () => {
  const { device } = await openProfile({
    prepare: ({ device }) => Object.assign(device.systemSettings, { hasExactAlarmSetting: true }),
  });

  await pressButton(/^On-time alerts/);

  expect(device.systemSettings.getOpenedPages()).toEqual(['exactAlarms']);
});

it('shows reminder times in the 12-hour format of the device', async () => {
  await openProfile({
    prepare: ({ device }) => device.deviceLocale.update({ uses24HourClock: false }),
  });

  await pressButton('Reminders');

  expect(await screen.findAllByText(/^6:00\spm$/)).toHaveLength(7);
});

it('asks for the permission once, however many reminders are enabled', async () => {
  const { device } = await openProfile();
  await pressButton('Reminders');

  await userEvent.press(await screen.findByRole('switch', { name: 'Monday' }));
  await userEvent.press(screen.getByRole('switch', { name: 'Friday' }));

  await waitFor(() => expect(device.notifier.getScheduled()).toHaveLength(2));
  expect(device.notifier.getPermissionRequestCount()).toBe(1);
});

it('returns to an invalid field of the other unit instead of saving the plates', async () => {
  await openProfile();
  await pressButton('Bar and plates');
  await userEvent.clear(await screen.findByLabelText('Bar weight'));
  await userEvent.press(screen.getByRole('tab', { name: 'lb' }));

  await pressButton('Save');

  expect(await screen.findByText('Enter a number from 0 to 100')).toBeOnTheScreen();
});

it('enables a reminder for each training day with one tap', async () => {
  const { device } = await openProfile({
    prepare: ({ api }) => api.addRows('workouts', [buildWorkout({ weekdays: [2, 4, 6] })]),
  });
  await pressButton('Reminders');

  await pressButton('Use my training days');

  await waitFor(() => expect(device.notifier.getScheduled()).toHaveLength(3));
});

it('says that sync cannot write until the disk has space again', async () => {
  let isDiskFull = true;
  await openProfile({
    sqlStorage: interceptStatements(createMemorySqlStorage(), (sql) => {
      if (isDiskFull && sql.startsWith('insert into "workouts"')) throw new Error('disk is full');
    }),
    prepare: ({ api }) => api.addRows('workouts', [buildWorkout()]),
  });

  expect(await screen.findByText('Can’t save on this phone')).toBeOnTheScreen();

  isDiskFull = false;

  expect(await screen.findByText('Up to date')).toBeOnTheScreen();
});

it('does not ask to turn on a day when the reminders cannot be read', async () => {
  let isReadFailing = false;
  await openProfile({
    sqlStorage: interceptStatements(createMemorySqlStorage(), (sql) => {
      if (isReadFailing && sql.includes('from "reminders"')) throw new Error('disk I/O error');
    }),
  });
  await screen.findByText('Up to date');
  isReadFailing = true;

  await pressButton('Reminders');
  await screen.findByText('Something went wrong');

  expect(screen.queryByText('Turn on at least one day below')).not.toBeOnTheScreen();
});

it('sends a pasted message without the characters that cannot be stored', async () => {
  const { api } = await openProfile();
  await pressButton('Contact us');

  fireEvent.changeText(await screen.findByLabelText('Message'), 'a\0b\ud83d 💪');
  await pressButton('Send');

  await waitFor(() => expect(api.listFeedback()).toMatchObject([{ body: 'ab 💪' }]), {
    timeout: 10_000,
  });
});

it('does not blame storage for a row that this version cannot validate', async () => {
  await openProfile({
    prepare: ({ api }) => Object.assign(api.getUser(), { displayName: 'a'.repeat(61) }),
  });
  await screen.findByText('a'.repeat(61));

  await userEvent.press(screen.getByRole('switch', { name: /sound/i }));

  expect(await screen.findByText(/a value isn’t allowed/)).toBeOnTheScreen();
});

it('cancels the reminders when the account is deleted', async () => {
  const { device } = await openProfile({
    prepare: ({ api, device }) => {
      api.addRows('reminders', [buildReminder({ enabled: true })]);
      device.notifier.setPermission('granted');
    },
  });
  await waitFor(() => expect(device.notifier.getScheduled()).toHaveLength(1));
  await pressButton('Delete account');

  // The mocked sheet renders inside the screen that it hides from screen readers.
  const options = { includeHiddenElements: true };
  await userEvent.press(await screen.findByText(/^I understand/, options));
  await userEvent.press(screen.getByText('Delete forever', options));

  await waitFor(() => expect(device.notifier.getScheduled()).toEqual([]));
});
