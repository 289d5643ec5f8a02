import fc from 'fast-check';

import { buildLoggedSession } from '@/dev/testing/builders/logged-sessions';
import { createTestId } from '@/dev/testing/builders/row-builders';
import { createHistoryDatabase } from '@/dev/testing/database/history-database';
import { zSetType, zTrackingType } from '@/lib/api/generated/zod.gen';
import { listExerciseBests } from '@/lib/domain/history/current-records';
import { getBests } from '@/lib/domain/history/records';
import { addLocalDays } from '@/lib/domain/local-date';

import type { UserDatabase } from '../database';
import { getRecordCandidates } from './record-repository';
import { correctSession } from './session-correction-repository';
import { deleteSession } from './session-repository';

const squat = createTestId();

const buildSquatSession = (date: string, loadKg: number) =>
  buildLoggedSession(date, { [squat]: [{ loadKg }] });

async function readHeaviestLoad(database: UserDatabase) {
  const candidates = await database.read((db) => getRecordCandidates(db));
  return listExerciseBests(candidates, () => 'weight_reps')[0]?.bests[0];
}

it('does not call a first attempt a record', async () => {
  const database = await createHistoryDatabase(buildSquatSession('2027-01-04', 80));

  expect(await readHeaviestLoad(database)).toMatchObject({ value: 80, isRecord: false });
});

it('dates a record by the session that first reached it', async () => {
  const database = await createHistoryDatabase(
    buildSquatSession('2027-01-08', 85),
    buildSquatSession('2027-01-06', 85),
    buildSquatSession('2027-01-04', 80),
  );

  expect(await readHeaviestLoad(database)).toMatchObject({
    isRecord: true,
    set: { localDate: '2027-01-06' },
  });
});

it('drops a false record when its set is corrected', async () => {
  const mistyped = buildSquatSession('2027-01-06', 800);
  const database = await createHistoryDatabase(buildSquatSession('2027-01-04', 85), mistyped);
  const set = mistyped.sets[0]!;

  await database.write((tx) =>
    correctSession(tx, set.sessionId, {
      type: 'editSet',
      setLogId: set.id,
      values: { ...set, loadKg: 80 },
    }),
  );

  expect(await readHeaviestLoad(database)).toMatchObject({ value: 85 });
});

it('drops the record of a deleted session', async () => {
  const best = buildSquatSession('2027-01-06', 90);
  const database = await createHistoryDatabase(buildSquatSession('2027-01-04', 85), best);

  await database.write((tx) => deleteSession(tx, best.session.id));

  expect(await readHeaviestLoad(database)).toMatchObject({ value: 85 });
});

it('finds the same best sets as the rules do over the whole history', async () => {
  const set = fc.record({
    loadKg: fc.constantFrom(null, 0, 20, 22.5, 60),
    actualReps: fc.constantFrom(null, 0, 1, 5, 12, 13),
    actualSec: fc.constantFrom(null, 0, 30, 45),
    setType: fc.constantFrom(...zSetType.options),
  });
  const history = fc.array(fc.array(set, { maxLength: 4 }), { maxLength: 5 });

  await fc.assert(
    fc.asyncProperty(history, async (setsBySession) => {
      const loggedSessions = setsBySession.map((sets, index) =>
        buildLoggedSession(addLocalDays('2027-01-04', index), { [squat]: sets }),
      );
      const database = await createHistoryDatabase(...loggedSessions);
      const candidates = await database.read((db) => getRecordCandidates(db, [squat]));
      const allSets = loggedSessions.flatMap(({ sets }) => sets);

      for (const trackingType of zTrackingType.options) {
        expect(
          getBests(candidates.get(squat) ?? [], trackingType).map(({ set }) => set.id),
        ).toEqual(getBests(allSets, trackingType).map(({ set }) => set.id));
      }
    }),
    { seed: 1, numRuns: 60 },
  );
});
