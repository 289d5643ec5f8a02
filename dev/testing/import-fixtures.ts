import { readFileSync } from 'node:fs';
import { join } from 'node:path';

export function getImportFixturePath(fileName: string): string {
  return join(__dirname, 'import-fixtures', fileName);
}

export function readImportFixture(fileName: string): string {
  return readFileSync(getImportFixturePath(fileName), 'utf8');
}

const DEFAULT_STRONG_ROW = {
  date: '2025-09-15 07:30:00',
  workout: 'Pull day',
  duration: '50m',
  exercise: 'Deadlift (Barbell)',
  order: '1',
  weight: '100',
  reps: '5',
  distance: '0',
  seconds: '0',
  note: '',
  workoutNote: '',
  rpe: '',
};

export type StrongRow = Partial<typeof DEFAULT_STRONG_ROW>;

const STRONG_HEADER =
  'Date,Workout Name,Duration,Exercise Name,Set Order,Weight,Reps,Distance,Seconds,Notes,Workout Notes,RPE';

/** Builds a Strong export in which each row differs from one default set. */
export function createStrongCsv(rows: StrongRow[], header = STRONG_HEADER): string {
  const lines = rows.map(
    (row) => `"${Object.values({ ...DEFAULT_STRONG_ROW, ...row }).join('","')}"`,
  );
  return [header, ...lines].join('\n');
}
