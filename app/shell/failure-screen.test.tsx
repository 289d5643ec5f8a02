import { screen, userEvent } from '@testing-library/react-native';

import {
  buildExercise,
  buildWorkout,
  buildWorkoutExercise,
} from '@/dev/testing/builders/row-builders';
import { createMemorySqlStorage } from '@/dev/testing/database/node-sql-storage';
import { mountApp, renderApp } from '@/dev/testing/render-app';
import { WEEKDAYS } from '@/lib/domain/local-date';

const injectedError = new Error('Injected failure');

async function pressButton(name: string) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

afterEach(() => jest.restoreAllMocks());

describe('a render error during a session', () => {
  async function crashDuringSession() {
    const exercise = buildExercise();
    const exercises = [buildWorkoutExercise({ exerciseId: exercise.id })];
    const { device } = await renderApp({
      catalog: { exercises: [exercise] },
      prepare: ({ api }) =>
        api.addRows('workouts', [buildWorkout({ weekdays: WEEKDAYS, exercises })]),
    });
    for (const name of ['Start workout', 'End workout', 'Resume later']) {
      await pressButton(name);
    }
    // React logs each error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation();
    // Profile reads this property while it renders.
    Object.defineProperty(device.systemSettings, 'hasExactAlarmSetting', {
      get: () => {
        throw injectedError;
      },
    });
    await userEvent.press(await screen.findByRole('tab', { name: 'Profile' }));
    await screen.findByText(/^Your sets are saved/);
    Object.defineProperty(device.systemSettings, 'hasExactAlarmSetting', { value: false });
    return device;
  }

  it('is sent to the crash reporter', async () => {
    const { crashReporter } = await crashDuringSession();

    expect(crashReporter.getErrors()).toEqual([injectedError]);
  });

  it('returns to the running session on retry', async () => {
    await crashDuringSession();

    await pressButton('Try again');

    expect(await screen.findByRole('button', { name: 'Set done' })).toBeOnTheScreen();
  });
});

describe('a database that fails to open', () => {
  async function mountWithOpenFailure() {
    const sqlStorage = createMemorySqlStorage();
    jest.spyOn(sqlStorage, 'openDatabase').mockRejectedValueOnce(injectedError);
    const { device } = await mountApp({ sqlStorage });
    await screen.findByText(/^Heftwell couldn’t open your data/);
    return device;
  }

  it('is sent to the crash reporter', async () => {
    const { crashReporter } = await mountWithOpenFailure();

    expect(crashReporter.getErrors()).toEqual([injectedError]);
  });

  it('opens on retry, without a new sign-in', async () => {
    await mountWithOpenFailure();

    await pressButton('Try again');

    expect(await screen.findByRole('tab', { name: 'Today' })).toBeOnTheScreen();
  });
});
