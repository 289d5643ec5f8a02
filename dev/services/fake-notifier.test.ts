import { createFakeDevice } from './fake-device';

const REST_MS = 30_000;

async function scheduleRestAlert() {
  const device = createFakeDevice();
  const date = new Date(device.clock.getNow().getTime() + REST_MS);
  const trigger = { type: 'date', date } as const;
  await device.notifier.requestPermission();
  await device.notifier.schedule({ id: 'rest', title: '', body: '', hasSound: true, trigger });
  return device;
}

test('records an alert that came due in the background, even after a later cancel', async () => {
  const { appLifecycle, clock, notifier } = await scheduleRestAlert();
  appLifecycle.setInForeground(false);
  clock.advanceBy(REST_MS);
  appLifecycle.setInForeground(true);
  await notifier.cancel('rest');
  expect(notifier.getDelivered()).toMatchObject([{ id: 'rest' }]);
});

test('does not deliver an alert that came due in the foreground', async () => {
  const { appLifecycle, clock, notifier } = await scheduleRestAlert();
  clock.advanceBy(REST_MS);
  appLifecycle.setInForeground(false);
  expect(notifier.getDelivered()).toEqual([]);
});

test('does not deliver an alert without permission', async () => {
  const { appLifecycle, clock, notifier } = await scheduleRestAlert();
  notifier.setPermission('denied');
  appLifecycle.setInForeground(false);
  clock.advanceBy(REST_MS);
  expect(notifier.getDelivered()).toEqual([]);
});
