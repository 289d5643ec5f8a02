import { startRunnerHarness } from '@/dev/testing/runner-harness';
import { getRemainingSec } from '@/lib/domain/session/session-time';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function startRest() {
  const harness = await startRunnerHarness();
  await harness.completeSet();
  const deadline = new Date(harness.device.clock.getNow().getTime() + 90_000);
  return { ...harness, deadline };
}

it('has 30 s left and the alert at the deadline after 60 s locked of a 90 s rest', async () => {
  const { device, deadline, advanceSeconds, getState } = await startRest();

  device.appLifecycle.setInForeground(false);
  await advanceSeconds(60);
  device.appLifecycle.setInForeground(true);
  await advanceSeconds(0);

  expect(getRemainingSec(getState(), device.clock.getNow().getTime())).toBe(30);
  expect(device.notifier.getScheduled()).toMatchObject([{ trigger: { date: deadline } }]);
});

it('plays the tone once when a rest ends in the foreground', async () => {
  const { device, advanceSeconds, getState } = await startRest();

  await advanceSeconds(90);
  await advanceSeconds(90);

  expect(getState().timer).toBeNull();
  expect(device.soundPlayer.getToneCount()).toBe(1);
});

it('delivers the alert and plays no tone when a rest ends in the background', async () => {
  const { device, advanceSeconds, getState } = await startRest();

  device.appLifecycle.setInForeground(false);
  await advanceSeconds(100);
  device.appLifecycle.setInForeground(true);
  await advanceSeconds(0);

  expect(getState().timer).toBeNull();
  expect(device.notifier.getDelivered()).toHaveLength(1);
  expect(device.soundPlayer.getToneCount()).toBe(0);
});

it('keeps the alert and the end of a rest silent when sound is off', async () => {
  const { device, conditions, completeSet, advanceSeconds } = await startRunnerHarness();
  conditions.isSoundOn = false;

  await completeSet();
  expect(device.notifier.getScheduled()).toMatchObject([{ hasSound: false }]);
  await advanceSeconds(90);

  expect(device.soundPlayer.getToneCount()).toBe(0);
  expect(device.haptics.getPlayedKinds()).toEqual(['impact', 'warning']);
});

it.each(['finish', 'quit', 'pause', 'skip_rest'] as const)(
  'leaves no alert scheduled after %s during a rest',
  async (type) => {
    const { device, runner } = await startRest();

    await runner.dispatch({ type });

    expect(device.notifier.getScheduled()).toEqual([]);
  },
);

it('has one deadline and one alert after two sets in quick succession', async () => {
  const { device, deadline, advanceSeconds, completeSet, getState } = await startRest();

  await advanceSeconds(1);
  await completeSet();

  const date = new Date(deadline.getTime() + 1000);
  expect(getState().timer?.endsAtMs).toBe(date.getTime());
  expect(device.notifier.getScheduled()).toMatchObject([{ trigger: { date } }]);
});

it('cancels the alert and lets the screen sleep at sign-out', async () => {
  const { device, runner } = await startRest();

  runner.dispose();

  expect(device.notifier.getScheduled()).toEqual([]);
  expect(device.keepAwake.isActive()).toBe(false);
});

it('keeps the screen awake until the session ends', async () => {
  const { device, runner } = await startRest();
  expect(device.keepAwake.isActive()).toBe(true);

  await runner.dispatch({ type: 'finish' });

  expect(device.keepAwake.isActive()).toBe(false);
});

it('starts the rest although the alert cannot be scheduled', async () => {
  const { device, completeSet, getState } = await startRunnerHarness();
  jest.spyOn(device.notifier, 'schedule').mockRejectedValue(new Error('not allowed'));

  await completeSet();

  expect(getState().timer?.kind).toBe('rest');
});
