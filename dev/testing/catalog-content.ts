import { execFileSync } from 'node:child_process';

import type { Exercise } from '@/lib/api/generated/types.gen';

import { buildExercise } from './builders/row-builders';

const PRINT_EXERCISES = `
  import { loadCatalogContent } from './content/load-content.ts';
  process.stdout.write(JSON.stringify(loadCatalogContent().exercises));
`;
const MAX_OUTPUT_BYTES = 32 * 1024 * 1024;

/** Returns the shipped exercises. The server's loader is an ES module, which Jest cannot import. */
export function loadCatalogExercises(): Exercise[] {
  const json = execFileSync(
    process.execPath,
    ['--import', 'tsx', '--input-type', 'module', '--eval', PRINT_EXERCISES],
    { cwd: 'server', encoding: 'utf8', maxBuffer: MAX_OUTPUT_BYTES },
  );
  return (JSON.parse(json) as Omit<Exercise, 'updatedAt'>[]).map((fields) => buildExercise(fields));
}
