import { afterAll, expect, it, onTestFinished, vi } from 'vitest';
import { spawnServer } from '../test-support/server-process.ts';
import { startTemporaryCluster } from './temporary-cluster.ts';
import { startWriteLoad } from './write-load.ts';

const cluster = await startTemporaryCluster();
afterAll(() => cluster.remove());

async function startInstance() {
  const instance = spawnServer('src/main.ts', { DATABASE_URL: cluster.url });
  onTestFinished(async () => {
    await instance.stop('SIGKILL');
  });
  return { ...instance, origin: await instance.waitForOrigin() };
}

it('loses no acknowledged row when an instance is killed', async () => {
  const [instance, killedInstance] = await Promise.all([startInstance(), startInstance()]);
  const load = await startWriteLoad([instance.origin, killedInstance.origin]);
  await load.waitForMoreRows(500);

  await killedInstance.stop('SIGKILL');
  await load.waitForMoreRows(500);

  const { acknowledgedRows, storedRows } = await load.stop();
  expect(storedRows).toMatchObject(acknowledgedRows);
  expect(load.statuses).toEqual(new Set([200, 0]));
});

it.each(['fast', 'immediate'] as const)(
  'answers 503, recovers and loses no acknowledged row when PostgreSQL stops in %s mode',
  async (mode) => {
    const [first, second] = await Promise.all([startInstance(), startInstance()]);
    const load = await startWriteLoad([first.origin, second.origin]);

    for (let restartIndex = 0; restartIndex < 5; restartIndex++) {
      await load.waitForMoreRows(200);
      await cluster.stop(mode);
      await vi.waitUntil(() => load.statuses.has(503), { timeout: 10_000 });
      await cluster.start();
    }
    await load.waitForMoreRows(200);

    const { acknowledgedRows, storedRows } = await load.stop();
    expect(storedRows).toMatchObject(acknowledgedRows);
    expect(load.statuses).toEqual(new Set([200, 503]));
  },
);
