import { readFileSync, writeFileSync } from 'node:fs';
import { buildApp } from '../src/app.ts';
import { openDatabase } from '../src/db/database.ts';
import { defaultLimits } from '../src/limits.ts';
import { removeUnusedInputs, type OpenApiDocument } from './remove-unused-inputs.ts';

const OPENAPI_FILE = new URL('../openapi.json', import.meta.url);

const app = await buildApp({
  // The pool connects at its first query, and this script sends none.
  database: openDatabase('postgres://'),
  mailer: null,
  identityProviders: {},
  limits: defaultLimits,
  tokenSecret: 'unused',
  trustedProxies: [],
  logSettings: { level: 'error' },
});
await app.ready();
const text = `${JSON.stringify(removeUnusedInputs(app.swagger() as OpenApiDocument), null, 2)}\n`;
await app.close();

if (!process.argv.includes('--check')) {
  writeFileSync(OPENAPI_FILE, text);
} else if (readFileSync(OPENAPI_FILE, 'utf8') !== text) {
  console.error('openapi.json differs from the routes. Run: npm run generate:openapi');
  process.exitCode = 1;
}
