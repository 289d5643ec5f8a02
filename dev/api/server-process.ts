import { type ChildProcessWithoutNullStreams, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import path from 'node:path';

import { dropDatabase, getDatabaseUrl } from './postgres';

const SERVER_DIRECTORY = path.join(__dirname, '../../server');
const BASE_URL_PATTERN = /listening on (http:\S+)\n/;

export interface ServerProcess {
  baseUrl: string;
  /** Ends the process and drops its database. */
  stop(): Promise<void>;
}

function waitForBaseUrl(child: ChildProcessWithoutNullStreams): Promise<string> {
  return new Promise((resolve, reject) => {
    let output = '';
    child.stderr.on('data', (chunk) => (output += chunk));
    child.stdout.on('data', (chunk) => {
      output += chunk;
      const baseUrl = BASE_URL_PATTERN.exec(output)?.[1];
      if (baseUrl) resolve(baseUrl);
    });
    child.on('error', reject);
    child.on('close', (code) =>
      reject(new Error(`The server exited with code ${code}: ${output}`)),
    );
  });
}

/** Starts the development server on a free port, with a new database. */
export async function startServerProcess(): Promise<ServerProcess> {
  const databaseName = `heftwell_test_${randomUUID().replaceAll('-', '')}`;
  const child = spawn(process.execPath, ['--import', 'tsx', 'dev/main.ts'], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, PORT: '0', DATABASE_URL: getDatabaseUrl(databaseName) },
  });

  async function stop(): Promise<void> {
    if (child.kill()) await once(child, 'exit');
    await dropDatabase(databaseName);
  }

  try {
    return { baseUrl: await waitForBaseUrl(child), stop };
  } catch (error) {
    // The start-up error explains an unreachable PostgreSQL server better than this one would.
    await stop().catch(() => undefined);
    throw error;
  }
}
