import { buildLoggedSession } from '@/dev/testing/builders/logged-sessions';
import { createTestId } from '@/dev/testing/builders/row-builders';
import { createHistoryDatabase } from '@/dev/testing/database/history-database';

import { listDailyMetrics } from './exercise-progress-repository';
import { deleteSession } from './session-repository';

const squat = createTestId();

it('measures the performed working sets of a date', async () => {
  const database = await createHistoryDatabase(
    buildLoggedSession('2027-01-04', {
      [squat]: [
        { loadKg: 200, setType: 'warmup' },
        { loadKg: 90, actualReps: 10 },
        { loadKg: 100, actualReps: 1 },
        { loadKg: 85, actualReps: 20 },
        { loadKg: 140, actualReps: 0 },
      ],
    }),
  );

  expect(await database.read((db) => listDailyMetrics(db, squat))).toEqual([
    {
      date: '2027-01-04',
      one_rep_max: 120,
      heaviest_load: 100,
      volume: 2700,
      least_assistance: 85,
      most_reps: 20,
      longest_hold: null,
    },
  ]);
});

it('charts a session trained at 00:55 in Tokyo on its local date', async () => {
  const fields = { startedAt: '2026-12-31T15:55:00.000Z', localDate: '2027-01-01' };
  const database = await createHistoryDatabase(
    buildLoggedSession('2027-01-01', { [squat]: [{}] }, fields),
  );

  expect(await database.read((db) => listDailyMetrics(db, squat))).toMatchObject([
    { date: '2027-01-01' },
  ]);
});

it('leaves out a deleted session', async () => {
  const logged = buildLoggedSession('2027-01-04', { [squat]: [{}] });
  const database = await createHistoryDatabase(logged);

  await database.write((tx) => deleteSession(tx, logged.session.id));

  expect(await database.read((db) => listDailyMetrics(db, squat))).toEqual([]);
});
