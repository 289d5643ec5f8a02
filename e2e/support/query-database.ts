import { Client } from 'pg';

import { getDevDatabaseUrl } from '../../server/dev/database-setup';

import { DATABASE_NAME } from './environment';

/**
 * Prints the rows of `statement` on the test server's database as JSON. It runs as a process of
 * its own, because Playwright cannot load the server's ES modules.
 */
async function printRows([statement = '', ...parameters]: string[]) {
  const client = new Client(getDevDatabaseUrl(DATABASE_NAME));
  await client.connect();
  try {
    process.stdout.write(JSON.stringify((await client.query(statement, parameters)).rows));
  } finally {
    await client.end();
  }
}

void printRows(process.argv.slice(2));
