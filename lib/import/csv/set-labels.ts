import type { SetType } from '@/lib/api/generated/types.gen';
import { forEachInSlices } from '@/lib/slices';
import type { LogRow } from './log-row';

/** `none` is a row that is not a set, such as a rest timer or a note. */
export type RowKind = SetType | 'none';

function isSameExercise(row: LogRow, other: LogRow | undefined): other is LogRow {
  return row.exerciseName === other?.exerciseName && row.start.minuteKey === other.start.minuteKey;
}

function hasEffort({ measurements }: LogRow): boolean {
  return measurements.loadKg !== null || (measurements.actualReps ?? 0) > 0;
}

function hasMeasurements(row: LogRow): boolean {
  const { actualSec, distanceM } = row.measurements;
  return hasEffort(row) || actualSec !== null || distanceM !== null;
}

/** A label of one letter is a set type, even on a timed set that has no load and no reps. */
function canBeRestRow(row: LogRow): boolean {
  return row.label !== null && row.label.length > 1 && !hasEffort(row);
}

function guessRowKind(row: LogRow, previousWorkingSet: LogRow | undefined): RowKind {
  if (canBeRestRow(row)) return 'none';
  if (!isSameExercise(row, previousWorkingSet)) return 'warmup';
  const isLighter = (row.measurements.loadKg ?? 0) < (previousWorkingSet.measurements.loadKg ?? 0);
  return isLighter ? 'drop' : 'failure';
}

function findMostFrequent(counts: Map<RowKind, number>): RowKind {
  return [...counts].sort((first, second) => second[1] - first[1])[0]?.[0] ?? 'normal';
}

/**
 * Strong translates its set labels, and one initial has different meanings across languages. Each
 * label's meaning is taken from how most rows use it: warm-ups precede the numbered sets, a drop
 * set is lighter than the numbered set before it, and a rest row has no load and no reps.
 */
export async function createRowClassifier(
  rows: readonly LogRow[],
): Promise<(row: LogRow) => RowKind> {
  const countsByLabel = new Map<string, Map<RowKind, number>>();
  let previousWorkingSet: LogRow | undefined;

  await forEachInSlices(rows, (row) => {
    if (row.label === null) {
      if (row.setType !== 'warmup') previousWorkingSet = row;
      return;
    }
    const kind = guessRowKind(row, previousWorkingSet);
    const counts = countsByLabel.get(row.label) ?? new Map<RowKind, number>();
    countsByLabel.set(row.label, counts.set(kind, (counts.get(kind) ?? 0) + 1));
  });

  const kindsByLabel = new Map(
    [...countsByLabel].map(([label, counts]) => [label, findMostFrequent(counts)]),
  );
  return (row) => {
    // Strong writes some rows with neither a set order nor values.
    if (row.label === '') return hasMeasurements(row) ? 'normal' : 'none';
    const kind = row.label === null ? row.setType : (kindsByLabel.get(row.label) ?? 'normal');
    return kind === 'none' && hasEffort(row) ? 'normal' : kind;
  };
}
