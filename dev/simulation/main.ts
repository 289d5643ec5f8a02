import { parseArgs } from 'node:util';

import * as z from 'zod';

import { startServerProcess } from '@/dev/api/server-process';

import { runSimulation } from './run-simulation';

const USAGE = 'Usage: npm run simulate:sync -- [--seeds 1000] [--first-seed 1] [--server]';

function parseOptions() {
  const { values } = parseArgs({
    options: {
      seeds: { type: 'string', default: '1000' },
      'first-seed': { type: 'string', default: '1' },
      server: { type: 'boolean', default: false },
    },
  });
  const { data } = z
    .array(z.coerce.number().int().positive())
    .safeParse([values.seeds, values['first-seed']]);
  const [seedCount, firstSeed] = data ?? [];
  if (!seedCount || !firstSeed) throw new Error(USAGE);
  return { seedCount, firstSeed, usesServer: values.server };
}

async function runSeeds(): Promise<void> {
  const { seedCount, firstSeed, usesServer } = parseOptions();
  const server = usesServer ? await startServerProcess() : null;
  let failureCount = 0;
  let setCount = 0;
  for (let seed = firstSeed; seed < firstSeed + seedCount; seed += 1) {
    try {
      setCount += await runSimulation(seed, server?.baseUrl);
    } catch (error) {
      failureCount += 1;
      console.error(`Seed ${seed} failed:`, error);
    }
  }
  await server?.stop();
  console.log(
    `${seedCount - failureCount} of ${seedCount} seeds passed; ${setCount} sets checked.`,
  );
  if (failureCount > 0) process.exitCode = 1;
}

runSeeds().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
