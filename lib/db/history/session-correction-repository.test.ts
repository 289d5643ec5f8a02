import { buildLoggedSession } from '@/dev/testing/builders/logged-sessions';
import { buildExercise } from '@/dev/testing/builders/row-builders';
import { createHistoryDatabase } from '@/dev/testing/database/history-database';
import { describeCatalogExercise } from '@/lib/domain/exercise/exercise-info';
import { createEntry, getMissedSetValues } from '@/lib/domain/history/session-corrections';
import {
  listSessionEntries,
  type LoggedSession,
  type SessionEntry,
} from '@/lib/domain/history/session-entries';

import { getLoggedSession } from './history-repository';
import { correctSession, type SessionCorrection } from './session-correction-repository';
import { deleteSession } from './session-repository';

const exercise = describeCatalogExercise(buildExercise(), 'en');
const logged = buildLoggedSession('2026-07-10', { [exercise.id]: [{ loadKg: 80 }] });
const entries = listSessionEntries(logged);

async function applyCorrections(target: LoggedSession, ...corrections: SessionCorrection[]) {
  const database = await createHistoryDatabase(target);
  for (const correction of corrections) {
    await database.write((tx) => correctSession(tx, target.session.id, correction));
  }
  return database.read((db) => getLoggedSession(db, target.session.id));
}

function buildMissedSet(entry: SessionEntry): SessionCorrection {
  return { type: 'addSet', entry, exercise, values: getMissedSetValues(entry, exercise) };
}

it('moves the sets with the date', async () => {
  expect(await applyCorrections(logged, { type: 'date', localDate: '2026-07-08' })).toMatchObject({
    session: { localDate: '2026-07-08', startedAt: '2026-07-08T10:00:00.000Z', totalSec: 3600 },
    sets: [{ completedAt: '2026-07-08T10:01:00.000Z' }],
  });
});

it('moves the end with the duration', async () => {
  expect(await applyCorrections(logged, { type: 'duration', totalSec: 1800 })).toMatchObject({
    session: { totalSec: 1800, endedAt: '2026-07-10T10:30:00.000Z' },
  });
});

it('adds a missed set after the last one, and to the plan', async () => {
  expect(await applyCorrections(logged, buildMissedSet(entries[0]!))).toMatchObject({
    session: { plan: [{ sets: 2 }] },
    sets: [{ setIndex: 0 }, { setIndex: 1, loadKg: 80 }],
  });
});

it('adds one set under a double tap', async () => {
  const missedSet = buildMissedSet(entries[0]!);

  expect((await applyCorrections(logged, missedSet, missedSet))?.sets).toHaveLength(2);
});

it('adds a missed exercise at the end of the plan', async () => {
  const missedSet = buildMissedSet(createEntry(entries, exercise.id));

  expect(await applyCorrections(logged, missedSet)).toMatchObject({
    session: { plan: [{ position: 0 }, { position: 1, sets: 1 }] },
    sets: [{ exercisePosition: 0 }, { exercisePosition: 1, setIndex: 0 }],
  });
});

it('leaves a session in progress as it is', async () => {
  const running = buildLoggedSession('2026-07-10', {}, { status: 'in_progress', endedAt: null });

  const stored = await applyCorrections(running, { type: 'note', note: 'Heavy' });

  expect(stored?.session.note).toBeNull();
});

it('does not restore a deleted session', async () => {
  const { id } = logged.session;
  const database = await createHistoryDatabase(logged);
  await database.write((tx) => deleteSession(tx, id));

  await database.write((tx) => correctSession(tx, id, { type: 'note', note: 'Heavy' }));

  expect(await database.read((db) => getLoggedSession(db, id))).toBeNull();
});
