import {
  buildPlanEntry,
  buildSession,
  buildSetLog,
  createTestId,
} from '@/dev/testing/builders/row-builders';
import { createTestDatabase } from '@/dev/testing/database/test-database';
import type { SetLog } from '@/lib/api/generated/types.gen';

import type { UserDatabase } from '../database';
import {
  type BestSets,
  getBestSets,
  getRecentPerformances,
  listRecentPerformances,
} from './exercise-history-repository';
import { deleteSession, saveSession } from './session-repository';
import { deleteSetLog, saveSetLogs } from './set-log-repository';

const exerciseId = createTestId();
let database: UserDatabase;

beforeEach(async () => {
  database = await createTestDatabase();
});

async function logSession(day: number, sets: Partial<SetLog>[]) {
  const startedAt = `2027-01-0${day}T10:00:00.000Z`;
  const session = buildSession({ startedAt, plan: [buildPlanEntry({ exerciseId })] });
  const setLogs = sets.map((overrides, setIndex) =>
    buildSetLog({
      sessionId: session.id,
      exerciseId,
      setIndex,
      completedAt: startedAt,
      ...overrides,
    }),
  );
  await database.write(async (tx) => {
    await saveSession(tx, session);
    await saveSetLogs(tx, setLogs);
  });
  return { session, setLogs };
}

describe('listRecentPerformances', () => {
  const listRecent = (sessionCount: number, excludeSessionId?: string) =>
    database.read((db) =>
      listRecentPerformances(db, exerciseId, { sessionCount, excludeSessionId }),
    );

  it('returns the last sessions, newest first', async () => {
    for (const day of [2, 3, 1]) await logSession(day, [{ actualReps: day }, { actualReps: day }]);

    const performances = await listRecent(2);

    expect(performances.map(({ sets }) => sets.map((set) => set.actualReps))).toEqual([
      [3, 3],
      [2, 2],
    ]);
  });

  it("pairs the exercise's sets with its plan entry", async () => {
    const { session, setLogs } = await logSession(1, [
      {},
      { exerciseId: createTestId(), exercisePosition: 1 },
    ]);

    expect(await listRecent(1)).toMatchObject([
      { planEntry: session.plan[0], sets: [{ id: setLogs[0]!.id }] },
    ]);
  });

  it('separates two entries of one exercise in a session', async () => {
    await logSession(1, [{}, { exercisePosition: 4 }]);

    expect(await listRecent(1)).toHaveLength(2);
  });

  it('skips the excluded session and deleted sessions', async () => {
    const [kept, deleted, excluded] = [
      await logSession(1, [{}]),
      await logSession(2, [{}]),
      await logSession(3, [{}]),
    ];
    await database.write((tx) => deleteSession(tx, deleted.session.id));

    expect(await listRecent(1, excluded.session.id)).toMatchObject([
      { session: { id: kept.session.id } },
    ]);
  });
});

describe('getRecentPerformances', () => {
  it('counts the sessions of each exercise separately', async () => {
    const otherId = createTestId();
    const other = { exerciseId: otherId, exercisePosition: 1 };
    await logSession(1, [{ actualReps: 1 }, { ...other, actualReps: 2 }]);
    await logSession(2, [{ actualReps: 3 }]);

    const performances = await database.read((db) =>
      getRecentPerformances(db, [exerciseId, otherId], { sessionCount: 1 }),
    );

    expect(Object.fromEntries(performances)).toMatchObject({
      [exerciseId]: [{ sets: [{ actualReps: 3 }] }],
      [otherId]: [{ sets: [{ actualReps: 2 }] }],
    });
  });
});

describe('getBestSets', () => {
  async function getBest(excludeSessionId?: string) {
    const bestSets = await database.read((db) =>
      getBestSets(db, [exerciseId], { excludeSessionId }),
    );
    return bestSets.get(exerciseId)!;
  }

  it.each<[keyof BestSets, string, Partial<SetLog>, Partial<SetLog>]>([
    ['heaviestLoad', 'the heavier set', { loadKg: 100, actualReps: 1 }, { loadKg: 90 }],
    ['heaviestLoad', 'no warm-up set', { loadKg: 60 }, { loadKg: 100, setType: 'warmup' }],
    ['heaviestLoad', 'no set of zero reps', { loadKg: 60 }, { loadKg: 100, actualReps: 0 }],
    [
      'heaviestLoad',
      'a weighted hold',
      { loadKg: 70, actualReps: null, actualSec: 30 },
      { loadKg: 60 },
    ],
    [
      'bestEstimate',
      "the greater by Epley's formula",
      { loadKg: 90, actualReps: 8 },
      { loadKg: 100, actualReps: 3 },
    ],
    [
      'bestEstimate',
      'one rep as the load itself',
      { loadKg: 95, actualReps: 2 },
      { loadKg: 100, actualReps: 1 },
    ],
    [
      'bestEstimate',
      'no set over 12 reps',
      { loadKg: 60, actualReps: 12 },
      { loadKg: 60, actualReps: 13 },
    ],
    ['mostReps', 'the set with more reps', { loadKg: null, actualReps: 20 }, { actualReps: 19 }],
    ['longestHold', 'the longer hold', { actualSec: 90 }, { actualSec: 60 }],
    ['leastAssistance', 'the lighter assistance', { loadKg: 10 }, { loadKg: 20 }],
    ['leastAssistance', 'a null load as none', { loadKg: null }, { loadKg: 5 }],
  ])('%s takes %s', async (measure, _description, expected, other) => {
    await logSession(1, [other, expected, other]);

    expect((await getBest())[measure]).toMatchObject(expected);
  });

  it('finds nothing when the only session is excluded', async () => {
    const { session } = await logSession(1, [{ actualSec: 30 }]);

    expect(Object.values(await getBest(session.id))).toEqual([null, null, null, null, null]);
  });

  it('falls back to the next best when the best set is deleted', async () => {
    const { setLogs } = await logSession(1, [{ loadKg: 100 }, { loadKg: 90 }]);

    await database.write((tx) => deleteSetLog(tx, setLogs[0]!.id));

    expect((await getBest()).heaviestLoad).toMatchObject({ loadKg: 90 });
  });
});
