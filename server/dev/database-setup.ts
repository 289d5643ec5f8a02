import { existsSync, readFileSync } from 'node:fs';
import { userInfo } from 'node:os';
import { parseEnv } from 'node:util';
import pg from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://localhost:5432/heftwell_dev';
const ENV_FILE = new URL('../.env', import.meta.url);
const UNKNOWN_DATABASE_CODE = '3D000';

/** The process's environment over server/.env. */
export function getDevEnvironment(): NodeJS.ProcessEnv {
  const fileVariables = existsSync(ENV_FILE) ? parseEnv(readFileSync(ENV_FILE, 'utf8')) : {};
  return { ...fileVariables, ...process.env };
}

/** DATABASE_URL or its default, optionally with another database of the same server. */
export function getDevDatabaseUrl(databaseName?: string): string {
  const { DATABASE_URL, PGUSER } = getDevEnvironment();
  const url = URL.parse(DATABASE_URL || DEFAULT_DATABASE_URL);
  if (!url) throw new Error(`DATABASE_URL is not a URL like ${DEFAULT_DATABASE_URL}`);
  url.username ||= PGUSER ?? userInfo().username;
  if (databaseName) url.pathname = databaseName;
  return url.href;
}

async function runStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 5000 });
  try {
    await client.connect();
    await client.query(statement);
  } finally {
    await client.end();
  }
}

/** Runs a statement such as CREATE DATABASE on the server's maintenance database. */
export function runMaintenanceStatement(statement: string): Promise<void> {
  return runStatement(getDevDatabaseUrl('postgres'), statement);
}

export async function createDevDatabaseIfMissing(): Promise<void> {
  const databaseUrl = getDevDatabaseUrl();
  try {
    await runStatement(databaseUrl, 'SELECT 1');
  } catch (error) {
    if (!(error instanceof pg.DatabaseError) || error.code !== UNKNOWN_DATABASE_CODE) throw error;
    const databaseName = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
    await runMaintenanceStatement(`CREATE DATABASE ${pg.escapeIdentifier(databaseName)}`);
  }
}
