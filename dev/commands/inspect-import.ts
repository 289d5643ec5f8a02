import { readFileSync, statSync } from 'node:fs';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { zWeightUnit } from '@/lib/api/generated/zod.gen';
import { ImportError } from '@/lib/import/import-error';
import { assertFileSize } from '@/lib/import/file-text';
import { createImportReport } from './import-report';

const USAGE = 'Usage: npm run --silent import:inspect -- FILE [--unit kg|lb]';

async function inspectImport(): Promise<void> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { unit: { type: 'string' } },
  });
  const [file] = positionals;
  const unit = zWeightUnit.optional().safeParse(values.unit);
  if (file === undefined || positionals.length > 1 || !unit.success) throw new Error(USAGE);

  // npm runs a script in the project's root and passes the caller's directory as INIT_CWD.
  const path = resolve(process.env.INIT_CWD ?? '', file);
  assertFileSize(statSync(path).size);
  const { report, rowIssues } = await createImportReport(readFileSync(path), unit.data);
  for (const { line, reason, value } of rowIssues) {
    console.error(`Line ${line}: ${reason} ${JSON.stringify(value)}`);
  }
  console.log(JSON.stringify(report, null, 2));
}

inspectImport().catch((error: Error) => {
  const needsUnit = error instanceof ImportError && error.code === 'unitRequired';
  console.error(needsUnit ? `${error.message} Pass --unit kg or --unit lb.` : error.message);
  process.exitCode = 1;
});
