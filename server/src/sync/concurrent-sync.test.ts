import { afterAll, expect, it } from 'vitest';
import { createApiClient, signUpUser, type ApiClient } from '../../test-support/api-client.ts';
import { createSetLog, createWorkout, EARLIER } from '../../test-support/rows.ts';
import { setUpTestServer } from '../../test-support/test-server.ts';
import { openDatabase } from '../db/database.ts';

const { app, databaseUrl, pool, buildInstance } = await setUpTestServer();
const secondDatabase = openDatabase(databaseUrl);
const secondApp = await buildInstance({ database: secondDatabase });
afterAll(() => secondDatabase.$client.end());

/** One user's devices, spread over two instances. */
async function createDevices(deviceCount: number) {
  const { token, id } = await signUpUser(app);
  const devices = Array.from({ length: deviceCount }, (_, index) =>
    createApiClient(index % 2 === 0 ? app : secondApp, token),
  );
  return { devices, userId: id };
}

async function pushBatches(device: ApiClient, table: string, createRow: () => object) {
  const ids: string[] = [];
  for (let batchIndex = 0; batchIndex < 15; batchIndex++) {
    // A large batch commits later than a small one that starts with it.
    const results = await device.push(
      table,
      Array.from({ length: batchIndex % 3 === 0 ? 30 : 1 }, () => createRow()),
    );
    ids.push(...results.map(({ id }) => id));
  }
  return ids;
}

it.each([
  ['set-logs', createSetLog],
  ['workouts', createWorkout],
])('a puller of %s misses no row of concurrent writers', async (table, createRow) => {
  const {
    devices: [puller, ...writers],
  } = await createDevices(7);
  const pulledRows: { id: string; revision: number }[] = [];
  let isWriting = true;
  const writing = Promise.all(
    writers.map((writer) => pushBatches(writer, table, createRow)),
  ).finally(() => (isWriting = false));

  for (let isDone = false; !isDone;) {
    const wasWriting = isWriting;
    const rows = await puller.pull(table, pulledRows.at(-1)?.revision);
    pulledRows.push(...rows);
    isDone = !wasWriting && rows.length === 0;
  }

  expect(pulledRows.map(({ id }) => id).sort()).toEqual((await writing).flat().sort());
});

it('keeps the latest of concurrent versions, with its own children', async () => {
  const { devices } = await createDevices(12);
  const { id } = createWorkout();
  const versions = devices.map((_, index) =>
    createWorkout({ id, updatedAt: new Date(Date.parse(EARLIER) - index).toISOString() }),
  );

  await Promise.all(devices.map((device, index) => device.push('workouts', [versions[index]])));

  expect(await devices[0].pull('workouts')).toMatchObject([versions[0]]);
});

it('counts a row once when devices push it at the same time', async () => {
  const { devices, userId } = await createDevices(8);
  const rows = [createSetLog(), createSetLog()];

  await Promise.all(devices.map((device) => device.push('set-logs', rows)));

  const result = await pool.query('SELECT synced_row_count FROM users WHERE id = $1', [userId]);
  expect(result.rows).toEqual([{ synced_row_count: 2 }]);
});
