import { execSync } from 'node:child_process';
import { cpSync, rmSync } from 'node:fs';

// The compiled modules find these directories at the same relative paths as their sources do.
const DATA_DIRECTORIES = ['content', 'drizzle', 'media'];

rmSync('dist', { recursive: true, force: true });
execSync('tsc --project tsconfig.build.json', { stdio: 'inherit' });
for (const directory of DATA_DIRECTORIES) {
  cpSync(directory, `dist/${directory}`, {
    recursive: true,
    filter: (path) => !path.endsWith('.ts'),
  });
}
