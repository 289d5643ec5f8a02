import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { dropDatabase, getDatabaseUrl } from '@/dev/api/postgres';

import { API_PORT, DATABASE_NAME } from './environment';

/** Runs the server's dev entry on a database that exists only until this process is stopped. */
async function runServer() {
  await dropDatabase(DATABASE_NAME);
  const server = spawn(process.execPath, ['--import', 'tsx', 'dev/main.ts'], {
    cwd: 'server',
    stdio: 'inherit',
    env: { ...process.env, PORT: String(API_PORT), DATABASE_URL: getDatabaseUrl(DATABASE_NAME) },
  });
  // The server receives the same signal; this process outlives it to drop the database.
  process.on('SIGTERM', () => undefined);
  await once(server, 'exit');
  await dropDatabase(DATABASE_NAME);
}

void runServer();
