import { createInMemoryApi } from '@/dev/api/in-memory-api';
import { createFakeClock } from '@/dev/services/fake-clock';
import { buildSlotSession, buildWeeklySlots } from '@/dev/testing/builders/program-fixtures';
import { buildCuratedProgram, buildProgram } from '@/dev/testing/builders/row-builders';
import { createTestDatabase } from '@/dev/testing/database/test-database';
import { createSignedInDevice } from '@/dev/testing/test-device';
import { saveSession } from '@/lib/db/history/session-repository';
import { getLatestProgress } from '@/lib/db/planning/enrolled-program-repository';
import { listEnrollments } from '@/lib/db/planning/enrollment-repository';
import { listPrograms, saveProgram } from '@/lib/db/planning/program-repository';

import {
  completeExpiredEnrollment,
  repeatWeek,
  startProgram,
  stopEnrollment,
} from './enrollment-commands';
import { saveProgramEdits, startGuidedPlan } from './program-commands';

/** Two weeks, from 4 to 17 January. */
const program = buildProgram({ weeks: 2, slots: buildWeeklySlots([1, 2]) });

async function createEnrollment(today: string) {
  const database = await createTestDatabase({ clock: createFakeClock(`${today}T12:00:00`) });
  const enrollment = await database.write(async (tx) => {
    await saveProgram(tx, program);
    return startProgram(tx, { programId: program.id, startDate: '2027-01-04' });
  });
  return {
    database,
    enrollment,
    readProgress: () => database.read((db) => getLatestProgress(db, today)),
    listStatuses: async () => (await database.read(listEnrollments)).map(({ status }) => status),
  };
}

it.each([
  ['2027-01-17', { status: 'active', endedAt: null }],
  ['2027-01-25', { status: 'completed', endedAt: new Date(2027, 0, 18).toISOString() }],
])('on %s stores the enrollment as %j', async (today, expected) => {
  const { database } = await createEnrollment(today);

  await database.write(completeExpiredEnrollment);

  expect(await database.read(listEnrollments)).toMatchObject([expected]);
});

it.each([
  ['2027-01-17', 'stopped'],
  ['2027-01-18', 'completed'],
])('a restart on %s leaves the previous enrollment %s', async (today, expected) => {
  const { database, listStatuses } = await createEnrollment(today);

  await database.write((tx) => startProgram(tx, { programId: program.id, startDate: today }));

  expect(await listStatuses()).toEqual(['active', expected]);
});

it("completes the previous enrollment on a restart after its last week's sessions", async () => {
  const { database, enrollment, listStatuses } = await createEnrollment('2027-01-15');
  await database.write(async (tx) => {
    await saveSession(tx, buildSlotSession(2, 1, { enrollmentId: enrollment.id }));
    await saveSession(tx, buildSlotSession(2, 5, { enrollmentId: enrollment.id }));
  });

  await database.write((tx) =>
    startProgram(tx, { programId: program.id, startDate: '2027-01-18' }),
  );

  expect(await listStatuses()).toEqual(['active', 'completed']);
});

it('restarts without the sessions of the previous enrollment', async () => {
  const { database, enrollment, readProgress } = await createEnrollment('2027-01-05');
  await database.write((tx) =>
    saveSession(tx, buildSlotSession(1, 1, { enrollmentId: enrollment.id })),
  );

  await database.write((tx) =>
    startProgram(tx, { programId: program.id, startDate: '2027-01-05' }),
  );

  expect((await readProgress())?.currentWeek?.doneCount).toBe(0);
});

it('stops an enrollment', async () => {
  const { database, enrollment, listStatuses } = await createEnrollment('2027-01-05');

  await database.write((tx) => stopEnrollment(tx, enrollment.id));

  expect(await listStatuses()).toEqual(['stopped']);
});

it('keeps a finished program finished when weeks are added', async () => {
  const { database, readProgress } = await createEnrollment('2027-01-18');
  const edits = { ...program, description: '', weeks: 6 };

  await database.write((tx) => saveProgramEdits(tx, { programId: program.id, edits }));

  expect((await readProgress())?.status).toBe('completed');
});

it('goes back a week with its finished sessions', async () => {
  const { database, enrollment, readProgress } = await createEnrollment('2027-01-12');
  await database.write((tx) =>
    saveSession(tx, buildSlotSession(1, 1, { enrollmentId: enrollment.id })),
  );

  await database.write((tx) => repeatWeek(tx, 1));

  expect((await readProgress())?.currentWeek).toMatchObject({
    week: 1,
    firstDate: '2027-01-11',
    doneCount: 1,
  });
});

it('reopens a completed enrollment by going back to its last week', async () => {
  const { database, readProgress } = await createEnrollment('2027-01-19');
  await database.write(completeExpiredEnrollment);

  await database.write((tx) => repeatWeek(tx, 2));

  expect(await readProgress()).toMatchObject({
    currentWeek: { week: 2 },
    enrollment: { status: 'active', endedAt: null },
  });
});

it('goes back one week when the request is repeated', async () => {
  const { database, readProgress } = await createEnrollment('2027-01-12');

  await database.write((tx) => repeatWeek(tx, 1));
  await database.write((tx) => repeatWeek(tx, 1));

  expect((await readProgress())?.enrollment.startDate).toBe('2027-01-11');
});

describe('two devices that each start a plan offline', () => {
  const plans = ['First', 'Second'].map((en) =>
    buildCuratedProgram({ nameKey: en.toLowerCase(), names: { en } }),
  );
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  async function startOnBothAndSync(syncOrder: number[]) {
    const api = createInMemoryApi({ clock: createFakeClock(), catalog: { programs: plans } });
    const devices = [await createSignedInDevice(api), await createSignedInDevice(api)];
    for (const [index, { database, services }] of devices.entries()) {
      services.clock.advanceBy((index + 1) * 60_000);
      await database.write((tx) =>
        startGuidedPlan(tx, { plan: plans[index], startDate: '2027-01-11' }),
      );
    }
    for (const index of syncOrder) await devices[index].sync.syncNow();
    return devices.map(({ database }) => database);
  }

  it.each([[[0, 1, 0]], [[1, 0, 1]]])(
    'both follow the later one after syncs %j',
    async (syncOrder) => {
      for (const database of await startOnBothAndSync(syncOrder)) {
        const progress = await database.read((db) => getLatestProgress(db, '2027-01-11'));

        expect(progress).toMatchObject({ status: 'running', program: { name: 'Second' } });
        expect(await database.read(listEnrollments)).toMatchObject([
          { status: 'active' },
          { status: 'stopped' },
        ]);
      }
    },
  );

  it('both keep the two copies', async () => {
    for (const database of await startOnBothAndSync([0, 1, 0])) {
      expect(await database.read(listPrograms)).toMatchObject([
        { name: 'First' },
        { name: 'Second' },
      ]);
    }
  });
});
