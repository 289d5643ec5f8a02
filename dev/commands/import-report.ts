import type { WeightUnit } from '@/lib/api/generated/types.gen';
import { toLocalDate } from '@/lib/domain/local-date';
import { roundToDecimals } from '@/lib/domain/units';
import { getVolumeKg, isWorkingSet } from '@/lib/domain/volume';
import { parseLog } from '@/lib/import/csv/parse-log';
import { decodeFileText } from '@/lib/import/file-text';
import { getTrackingType, matchExercises } from '@/lib/import/matching/exercise-matches';
import { loadCatalogContent } from '@/server/content/load-content';

function sum(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

/** Runs the app's parser and matcher on a file, and writes each listed row to standard error. */
export async function createImportReport(bytes: Uint8Array, unit?: WeightUnit) {
  const log = await parseLog(decodeFileText(bytes), { unit });
  const matches = await matchExercises(log, {
    catalog: loadCatalogContent().exercises,
    custom: [],
  });
  const trackingTypes = new Map(matches.map((match) => [match.name, getTrackingType(match)]));
  const entries = log.sessions.flatMap((session) => session.entries);
  const sets = entries.flatMap((entry) => entry.sets);
  const dates = log.sessions.map(({ startedAt }) => toLocalDate(startedAt));
  const volumes = entries.map((entry) =>
    getVolumeKg(entry.sets, trackingTypes.get(entry.exerciseName) ?? 'weight_reps'),
  );

  for (const { line, reason, value } of [...log.skippedRows, ...log.adjustedRows]) {
    console.error(`Line ${line}: ${reason} ${JSON.stringify(value)}`);
  }
  return {
    source: log.source,
    sessionCount: log.sessions.length,
    setCount: sets.length,
    totalReps: sum(sets.map(({ actualReps }) => actualReps ?? 0)),
    warmupSetCount: sets.filter((set) => !isWorkingSet(set)).length,
    matchedSetCount: sum(matches.map(({ target, setCount }) => (target ? setCount : 0))),
    skippedRowCount: log.skippedRows.length,
    totalVolumeKg: roundToDecimals(sum(volumes), 2),
    firstDate: dates.at(0),
    lastDate: dates.at(-1),
  };
}
