import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { getDevDatabaseUrl, runMaintenanceStatement } from '../../server/dev/database-setup';

import { API_PORT, DATABASE_NAME } from './environment';

const dropDatabase = () =>
  runMaintenanceStatement(`DROP DATABASE IF EXISTS ${DATABASE_NAME} WITH (FORCE)`);

/** Runs the server's dev entry on a database that exists only until this process is stopped. */
async function runServer() {
  await dropDatabase();
  const server = spawn(process.execPath, ['--import', 'tsx', 'dev/main.ts'], {
    cwd: 'server',
    stdio: 'inherit',
    env: { ...process.env, PORT: String(API_PORT), DATABASE_URL: getDevDatabaseUrl(DATABASE_NAME) },
  });
  // The server receives the same signal; this process outlives it to drop the database.
  process.on('SIGTERM', () => undefined);
  await once(server, 'exit');
  await dropDatabase();
}

void runServer();
