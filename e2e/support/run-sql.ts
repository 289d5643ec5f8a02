import pg from 'pg';

import { getDevDatabaseUrl } from '../../server/dev/database-setup';

import { DATABASE_NAME } from './environment';

/** Runs as a process of its own, because Playwright cannot import the server's ES modules. */
async function runSql(statement: string) {
  const client = new pg.Client({ connectionString: getDevDatabaseUrl(DATABASE_NAME) });
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

void runSql(process.argv.slice(2).join(' '));
