import { existsSync, readFileSync } from 'node:fs';
import { userInfo } from 'node:os';
import path from 'node:path';
import { parseEnv } from 'node:util';

import { Client } from 'pg';

const ENV_FILE = path.join(__dirname, '../../server/.env');

/**
 * Names a database on the PostgreSQL server that the development server would use. The server's
 * own function is in an ES module, which Jest and Playwright cannot import.
 */
export function getDatabaseUrl(databaseName: string): string {
  const fileVariables = existsSync(ENV_FILE) ? parseEnv(readFileSync(ENV_FILE, 'utf8')) : {};
  const { DATABASE_URL, PGUSER }: NodeJS.Dict<string> = { ...fileVariables, ...process.env };
  const url = new URL(DATABASE_URL || 'postgres://localhost:5432');
  url.username ||= PGUSER ?? userInfo().username;
  url.pathname = databaseName;
  return url.href;
}

/** Returns the rows of `statement`. */
export async function runSql(databaseName: string, statement: string, parameters: unknown[] = []) {
  const client = new Client(getDatabaseUrl(databaseName));
  await client.connect();
  const result = await client.query(statement, parameters).finally(() => client.end());
  return result.rows;
}

export async function dropDatabase(databaseName: string): Promise<void> {
  await runSql('postgres', `DROP DATABASE IF EXISTS ${databaseName} WITH (FORCE)`);
}
