import { spawnSync } from 'node:child_process';
import { getImportFixturePath } from '@/dev/testing/import-fixtures';

function runInspect(...args: string[]) {
  return spawnSync('npm', ['run', '--silent', 'import:inspect', '--', ...args], {
    encoding: 'utf8',
  });
}

it('prints the counts of a file, matched against the real catalog', () => {
  const { stdout } = runInspect(getImportFixturePath('strong.csv'), '--unit', 'kg');

  expect(JSON.parse(stdout)).toEqual({
    source: 'strong',
    sessionCount: 2,
    setCount: 9,
    totalReps: 48,
    warmupSetCount: 1,
    matchedSetCount: 6,
    skippedRowCount: 0,
    totalVolumeKg: 1415.5,
    firstDate: '2025-09-15',
    lastDate: '2025-09-17',
  });
});

it('prints the reason and exits 1 for a refused file', () => {
  const result = runInspect(getImportFixturePath('strong.csv'));

  expect(result).toMatchObject({ status: 1, stderr: expect.stringContaining('--unit kg') });
});
