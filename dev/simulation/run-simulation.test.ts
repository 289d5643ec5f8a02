import { getIds } from '@/lib/collections';
import * as replication from '@/lib/db/sync/replication-repository';
import * as syncProgress from '@/lib/db/sync/sync-progress-repository';
import { markSynced } from '@/lib/db/sync/unsynced-row-repository';
import * as transaction from '@/lib/db/transaction';

import { runSimulation } from './run-simulation';

const QUICK_SEEDS = Array.from({ length: 20 }, (_, index) => index + 1);

async function runQuickSeeds(): Promise<void> {
  for (const seed of QUICK_SEEDS) await runSimulation(seed);
}

afterEach(() => jest.restoreAllMocks());

it.each(QUICK_SEEDS)('converges without losing a set with seed %i', async (seed) => {
  await expect(runSimulation(seed)).resolves.toBeGreaterThan(0);
});

describe('detects a broken rule:', () => {
  const assertionFailure = { code: 'ERR_ASSERTION' };

  it('a write that is not atomic', async () => {
    jest
      .spyOn(transaction, 'runTransaction')
      .mockImplementation((connection, task) => task(connection.executeSql));

    await expect(runQuickSeeds()).rejects.toMatchObject(assertionFailure);
  });

  it('an updatedAt that trusts the clock', async () => {
    jest.spyOn(syncProgress, 'getNextTimestamp').mockImplementation((now) => now);

    await expect(runQuickSeeds()).rejects.toMatchObject(assertionFailure);
  });

  it('an acknowledgement that clears a row changed since it was sent', async () => {
    const { applyPushOutcomes } = replication;
    jest.spyOn(replication, 'applyPushOutcomes').mockImplementation(async (tx, table, outcomes) => {
      await applyPushOutcomes(tx, table, outcomes);
      await markSynced(tx, table.name, getIds(outcomes.map(({ sentRow }) => sentRow)));
    });

    await expect(runQuickSeeds()).rejects.toMatchObject(assertionFailure);
  });

  it('a pull that overwrites a newer pending row', async () => {
    const { applyPulledPage } = replication;
    jest.spyOn(replication, 'applyPulledPage').mockImplementation(async (tx, table, rows) => {
      await markSynced(tx, table.name, getIds(rows));
      await applyPulledPage(tx, table, rows);
    });

    await expect(runQuickSeeds()).rejects.toMatchObject(assertionFailure);
  });

  it('a sign-in that sends nothing again', async () => {
    jest.spyOn(replication, 'restartReplication').mockResolvedValue();

    await expect(runQuickSeeds()).rejects.toMatchObject(assertionFailure);
  });
});
