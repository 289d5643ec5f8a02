import { buildLoggedSession } from '@/dev/testing/builders/logged-sessions';
import { createTestId } from '@/dev/testing/builders/row-builders';
import { createHistoryDatabase } from '@/dev/testing/database/history-database';

import { getProgressOverview } from './progress-overview-repository';

const [squat, bench, row] = [createTestId(), createTestId(), createTestId()];

async function readOverview() {
  const database = await createHistoryDatabase(
    buildLoggedSession('2026-10-25', { [squat]: [{}], [row]: [{}] }),
    buildLoggedSession('2026-10-26', { [bench]: [{}], [squat]: [{}] }, { status: 'abandoned' }),
  );
  return database.read((db) => getProgressOverview(db, '2027-01-13'));
}

it('reads the sessions of the last twelve weeks only', async () => {
  expect((await readOverview()).recentSessions).toMatchObject([
    { localDate: '2026-10-26', isCompleted: false },
  ]);
});

it('lists the exercises of the last session first, in training order', async () => {
  expect((await readOverview()).trainedExercises).toEqual([
    { exerciseId: bench, lastDate: '2026-10-26' },
    { exerciseId: squat, lastDate: '2026-10-26' },
    { exerciseId: row, lastDate: '2026-10-25' },
  ]);
});
