import { buildSession, buildSetLog } from '@/dev/testing/builders/row-builders';
import { startRunnerHarness } from '@/dev/testing/runner-harness';
import { deleteSession, listSessions, saveSession } from '@/lib/db/history/session-repository';
import { deleteSetLog, saveSetLog } from '@/lib/db/history/set-log-repository';
import { updateSyncProgress } from '@/lib/db/sync/sync-progress-repository';
import { sessionTable } from '@/lib/db/synced-tables';
import { getCurrentSet } from '@/lib/domain/session/current-set';

const HOUR_MS = 3_600_000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function startWithOneSet() {
  const harness = await startRunnerHarness();
  await harness.advanceSeconds(60);
  await harness.completeSet();
  await harness.advanceSeconds(1);
  const [setLog] = await harness.listStoredSets();
  return { ...harness, setLog, session: harness.getState().session };
}

it('adopts a set that is edited elsewhere', async () => {
  const { database, setLog, advanceSeconds, getState } = await startWithOneSet();

  await database.write((tx) => saveSetLog(tx, { ...setLog, actualReps: 4 }));
  await advanceSeconds(0);

  expect(getState().setLogs).toMatchObject([{ actualReps: 4 }]);
});

it('makes a set pending again when it is deleted elsewhere', async () => {
  const { database, setLog, advanceSeconds, getState } = await startWithOneSet();

  await database.write((tx) => deleteSetLog(tx, setLog.id));
  await advanceSeconds(0);

  expect(getCurrentSet(getState())?.number).toBe(1);
});

it('closes a session that is deleted elsewhere, and cancels its alert', async () => {
  const { database, device, runner, session, advanceSeconds } = await startWithOneSet();

  await database.write((tx) => deleteSession(tx, session.id));
  await advanceSeconds(0);

  expect(runner.store.getState()).toBeNull();
  expect(device.notifier.getScheduled()).toEqual([]);
});

it('restores a deleted session when a set was logged after the deletion', async () => {
  const { database, session, advanceSeconds, listStoredSets } = await startWithOneSet();
  const deletedAt = new Date(Date.parse(session.startedAt) + 30_000).toISOString();
  const tombstone = { ...session, updatedAt: deletedAt, deletedAt };

  await database.write((tx) => sessionTable.writeRows(tx, [tombstone]));
  await advanceSeconds(0);

  expect(await listStoredSets()).toHaveLength(1);
});

it('restores a deleted session for a later set although the clock is behind', async () => {
  const { database, session, advanceSeconds, listStoredSets } = await startWithOneSet();
  await database.write((tx) => updateSyncProgress(tx, { serverOffsetMs: HOUR_MS }));
  const deletedAt = new Date(Date.parse(session.startedAt) + HOUR_MS + 30_000).toISOString();
  const tombstone = { ...session, updatedAt: deletedAt, deletedAt };

  await database.write((tx) => sessionTable.writeRows(tx, [tombstone]));
  await advanceSeconds(0);

  expect(await listStoredSets()).toHaveLength(1);
});

it('closes a session deleted after its last set although the clock is ahead', async () => {
  const { database, runner, session, advanceSeconds } = await startWithOneSet();
  await database.write((tx) => updateSyncProgress(tx, { serverOffsetMs: -HOUR_MS }));

  await database.write((tx) => deleteSession(tx, session.id));
  await advanceSeconds(0);

  expect(runner.store.getState()).toBeNull();
});

it('keeps running beside the session of another device', async () => {
  const { database, session, advanceSeconds, getState } = await startWithOneSet();
  const otherSession = buildSession({ status: 'in_progress', endedAt: null });

  await database.write((tx) => saveSession(tx, otherSession));
  await advanceSeconds(0);

  expect(getState().session.id).toBe(session.id);
  expect(await database.read(listSessions)).toHaveLength(2);
});

it('suggests a load from history that arrives after the start', async () => {
  const { database, advanceSeconds, getState } = await startRunnerHarness({ sets: 1 });
  const { plan } = getState().session;
  const pastSession = buildSession({ plan });
  const pastSet = buildSetLog({ sessionId: pastSession.id, exerciseId: plan[0].exerciseId });

  await database.write(async (tx) => {
    await saveSession(tx, pastSession);
    await saveSetLog(tx, pastSet);
  });
  await advanceSeconds(0);

  expect(getCurrentSet(getState())?.values.loadKg).toBe(62.5);
});
