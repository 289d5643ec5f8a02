import { screen, userEvent, within } from '@testing-library/react-native';

import { buildSlotSession } from '@/dev/testing/builders/program-fixtures';
import {
  buildEnrollment,
  buildExercise,
  buildProgram,
  buildProgramSlot,
  buildSession,
  buildWorkout,
  buildWorkoutExercise,
} from '@/dev/testing/builders/row-builders';
import { renderApp } from '@/dev/testing/render-app';
import { toLocalDate } from '@/lib/domain/local-date';

it('shows no duration for a session whose totalSec is 0', async () => {
  await renderApp({
    prepare: ({ api, device }) => {
      const localDate = toLocalDate(device.clock.getNow());
      api.addRows('sessions', [buildSession({ workoutName: 'Legs', localDate, totalSec: 0 })]);
    },
  });

  expect(
    await screen.findByRole('button', { name: 'Completed · Legs · 0 sets' }),
  ).toBeOnTheScreen();
});

it('offers only to resume the workout that is running', async () => {
  const squat = buildExercise();
  const exercises = [buildWorkoutExercise({ exerciseId: squat.id })];
  await renderApp({
    catalog: { exercises: [squat] },
    prepare: ({ api }) => api.addRows('workouts', [buildWorkout({ weekdays: [1], exercises })]),
  });

  await userEvent.press(await screen.findByRole('button', { name: 'Start workout' }));

  // Today stays mounted behind the session.
  const options = { includeHiddenElements: true };
  await screen.findByText('Resume workout', options);
  expect(screen.queryByText('Start workout', options)).toBeNull();
});

it('starts an unscheduled workout in one tap', async () => {
  const squat = buildExercise();
  const exercises = [buildWorkoutExercise({ exerciseId: squat.id })];
  await renderApp({
    catalog: { exercises: [squat] },
    prepare: ({ api }) =>
      api.addRows('workouts', [buildWorkout({ name: 'Legs', weekdays: [], exercises })]),
  });

  await userEvent.press(await screen.findByRole('button', { name: 'Start Legs' }));

  expect(await screen.findByRole('button', { name: 'Set done' })).toBeOnTheScreen();
});

it('returns from another day to today when its tab is pressed', async () => {
  await renderApp({
    prepare: ({ api }) => api.addRows('workouts', [buildWorkout({ weekdays: [1] })]),
  });
  await userEvent.press(await screen.findByRole('radio', { name: /^Thursday/ }));

  await userEvent.press(screen.getByRole('tab', { name: 'Today' }));

  expect(screen.getByRole('radio', { name: /^Monday/ })).toBeChecked();
});

describe('on a Monday, with a one-week program that has one slot on Wednesday', () => {
  /** `doneDate` is the date of the slot's session, if it has one. */
  function renderProgram(startDate: string, doneDate?: string) {
    const workout = buildWorkout({ weekdays: [] });
    const slots = [buildProgramSlot({ week: 1, weekday: 3, workoutId: workout.id })];
    const program = buildProgram({ weeks: 1, slots });
    const enrollment = buildEnrollment({ programId: program.id, startDate });
    const session = buildSlotSession(1, 3, { enrollmentId: enrollment.id, localDate: doneDate });
    return renderApp({
      prepare: ({ api }) => {
        api.addRows('workouts', [workout]);
        api.addRows('programs', [program]);
        api.addRows('program-enrollments', [enrollment]);
        if (doneDate) api.addRows('sessions', [session]);
      },
    });
  }

  it('offers the first workout instead of a rest day on the start date', async () => {
    await renderProgram('2027-01-11');

    expect(await screen.findByText('Today or Wednesday')).toBeOnTheScreen();
    expect(screen.queryByText('Rest day')).toBeNull();
  });

  it('has no dot on the day of a slot that was done on another day', async () => {
    await renderProgram('2027-01-11', '2027-01-11');
    const monday = await screen.findByRole('radio', { name: /^Monday.*Completed/ });
    const wednesday = screen.getByRole('radio', { name: /^Wednesday/ });

    const dotCounts = [monday, wednesday].map(
      (day) => within(day).queryAllByTestId('workout-dot').length,
    );

    expect(dotCounts).toEqual([1, 0]);
  });

  it('restarts after the last session without asking to stop', async () => {
    await renderProgram('2027-01-05', '2027-01-06');

    await userEvent.press(await screen.findByRole('button', { name: 'Restart program' }));
    await userEvent.press(await screen.findByRole('button', { name: 'Start today' }));

    expect(await screen.findByText('Week 1 of 1 · 0 of 1 session done')).toBeOnTheScreen();
  });

  it('goes back to a last week that was missed', async () => {
    await renderProgram('2027-01-04');
    await screen.findByText('Program ended');

    await userEvent.press(screen.getByRole('button', { name: 'Go back a week' }));
    await userEvent.press(screen.getAllByRole('button', { name: 'Go back a week' }).at(-1)!);

    expect(await screen.findByText('Week 1 of 1 · 0 of 1 session done')).toBeOnTheScreen();
  });

  it('marks the completed program in My programs', async () => {
    await renderProgram('2026-12-21', '2026-12-23');

    await userEvent.press(screen.getByRole('tab', { name: 'Programs' }));

    expect(await screen.findByText('Program complete')).toBeOnTheScreen();
  });
});
