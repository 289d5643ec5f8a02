import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { renderApp } from '@/dev/testing/render-app';
import { DialogTimePicker } from '@/lib/services/adapters/time-picker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const openDialog = jest.mocked(DateTimePickerAndroid.open);
const pressMondayTime = async () =>
  userEvent.press(await screen.findByRole('button', { name: /Monday/ }));

async function openMondayDialog() {
  const app = await renderApp({
    prepare: ({ device }) =>
      Object.assign(device, { TimePicker: DialogTimePicker, timePickerPresentation: 'dialog' }),
  });
  await userEvent.press(screen.getByRole('tab', { name: 'Profile' }));
  await userEvent.press(await screen.findByRole('button', { name: 'Reminders' }));
  await pressMondayTime();
  return { ...app, dialog: openDialog.mock.lastCall[0] };
}

beforeEach(() => openDialog.mockClear());

it('schedules a reminder at the time chosen in the dialog', async () => {
  const { device, dialog } = await openMondayDialog();

  await act(async () => dialog.onValueChange({}, new Date(2027, 0, 15, 7, 5)));

  await waitFor(() =>
    expect(device.notifier.getScheduled()).toMatchObject([
      { trigger: { weekday: 1, time: '07:05' } },
    ]),
  );
});

it('opens the dialog again after it was cancelled', async () => {
  const { dialog } = await openMondayDialog();
  await act(async () => dialog.onDismiss());

  await pressMondayTime();

  expect(openDialog).toHaveBeenCalledTimes(2);
});
