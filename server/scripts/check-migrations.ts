import { readdirSync, readFileSync } from 'node:fs';
import { generateDrizzleJson, generateMigration } from 'drizzle-kit/api';

const TABLES_DIRECTORY = new URL('../src/db/tables/', import.meta.url);
const SNAPSHOTS_DIRECTORY = new URL('../drizzle/meta/', import.meta.url);

const tableModules = await Promise.all(
  readdirSync(TABLES_DIRECTORY).map((name) => import(new URL(name, TABLES_DIRECTORY).href)),
);
const snapshotNames = readdirSync(SNAPSHOTS_DIRECTORY).filter((name) =>
  name.endsWith('_snapshot.json'),
);
const lastSnapshotFile = new URL(String(snapshotNames.sort().at(-1)), SNAPSHOTS_DIRECTORY);

const missingStatements = await generateMigration(
  JSON.parse(readFileSync(lastSnapshotFile, 'utf8')),
  generateDrizzleJson(Object.assign({}, ...tableModules), undefined, undefined, 'snake_case'),
);
if (missingStatements.length > 0) {
  console.error('The migrations lack these statements. Run: npm run generate:migrations');
  console.error(missingStatements.join('\n'));
  process.exitCode = 1;
}
