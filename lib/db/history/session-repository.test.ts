import { buildSession, buildSetLog, createTestId } from '@/dev/testing/builders/row-builders';
import { createTestDatabase } from '@/dev/testing/database/test-database';
import { getIds } from '@/lib/collections';

import type { UserDatabase } from '../database';
import {
  deleteSession,
  listSessions,
  listSessionsBetweenDates,
  saveSessions,
  type SessionFilter,
} from './session-repository';
import { listMatchingSetLogs, listSetLogs, saveSetLog, saveSetLogs } from './set-log-repository';

const workoutId = createTestId();
const enrollmentId = createTestId();
const first = buildSession({
  startedAt: '2027-01-04T23:55:00.000Z',
  localDate: '2027-01-05',
  workoutId,
});
const second = buildSession({ startedAt: '2027-01-06T10:00:00.000Z', enrollmentId });
const simultaneous = buildSession({ startedAt: second.startedAt });
let database: UserDatabase;

beforeEach(async () => {
  database = await createTestDatabase();
  await database.write((tx) => saveSessions(tx, [second, first, simultaneous]));
});

const listIds = async (filter?: SessionFilter) =>
  getIds(await database.read((db) => listSessions(db, filter)));

it('lists the newest session first', async () => {
  expect(await listIds()).toEqual(getIds([simultaneous, second, first]));
});

it('pages between sessions with the same start', async () => {
  expect(await listIds({ before: simultaneous, limit: 1 })).toEqual([second.id]);
});

it('filters by a workout that has not arrived', async () => {
  expect(await database.read((db) => listSessions(db, { workoutId }))).toMatchObject([
    { workoutId },
  ]);
});

it('filters by enrollment', async () => {
  expect(await listIds({ enrollmentId })).toEqual([second.id]);
});

it('finds a session by its local date, not its UTC date', async () => {
  const sessions = await database.read((db) =>
    listSessionsBetweenDates(db, '2027-01-05', '2027-01-05'),
  );

  expect(getIds(sessions)).toEqual([first.id]);
});

describe('set logs', () => {
  it('are ordered by exercise position and set index', async () => {
    const sets = [
      [1, 0],
      [0, 1],
      [0, 0],
    ].map(([exercisePosition, setIndex]) =>
      buildSetLog({ sessionId: first.id, exercisePosition, setIndex }),
    );
    await database.write((tx) => saveSetLogs(tx, sets));

    expect(getIds(await database.read((db) => listSetLogs(db, first.id)))).toEqual(
      getIds(sets).reverse(),
    );
  });

  it('are hidden with their deleted session', async () => {
    await database.write((tx) => saveSetLog(tx, buildSetLog({ sessionId: first.id })));

    await database.write((tx) => deleteSession(tx, first.id));

    expect(await database.read(listMatchingSetLogs)).toEqual([]);
  });

  it('are hidden until their session arrives', async () => {
    await database.write((tx) => saveSetLog(tx, buildSetLog()));

    expect(await database.read(listMatchingSetLogs)).toEqual([]);
  });
});
