import type { WeightUnit } from '@/lib/api/generated/types.gen';
import { getPlanVolumeKg, isWorkingSet } from '@/lib/domain/set/volume';
import { roundToDecimals } from '@/lib/domain/units';
import { parseLog } from '@/lib/import/csv/parse-log';
import { decodeFileText, isJsonText } from '@/lib/import/file-text';
import { buildLogRows } from '@/lib/import/log-rows';
import { matchExercises } from '@/lib/import/matching/exercise-matches';
import { parseBackup } from '@/lib/import/parse-backup';
import { loadCatalogContent } from '@/server/content/load-content';

const catalog = loadCatalogContent().exercises;

function sumValues(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

async function readRows(text: string, unit?: WeightUnit) {
  if (isJsonText(text)) return { rows: await parseBackup(text), skippedRows: [], adjustedRows: [] };
  const log = await parseLog(text, { unit });
  const knownExercises = { catalog, custom: [] };
  const matches = await matchExercises(log, knownExercises);
  return { ...log, rows: await buildLogRows({ log, matches }, knownExercises, new Date()) };
}

/** Runs the app's parser and matcher on a file. `rowIssues` are the rows that a preview lists. */
export async function createImportReport(bytes: Uint8Array, unit?: WeightUnit) {
  const { rows, skippedRows, adjustedRows } = await readRows(decodeFileText(bytes), unit);
  const catalogIds = new Set(catalog.map(({ id }) => id));
  const sets = rows.sessions.flatMap(({ setLogs }) => setLogs);
  const dates = rows.sessions.map(({ session }) => session.localDate).sort();
  const volumesKg = rows.sessions.map(({ session, setLogs }) =>
    getPlanVolumeKg(session.plan, setLogs),
  );
  const report = {
    source: rows.source,
    sessionCount: rows.sessions.length,
    setCount: sets.length,
    totalReps: sumValues(sets.map(({ actualReps }) => actualReps ?? 0)),
    warmupSetCount: sets.filter((set) => !isWorkingSet(set)).length,
    matchedSetCount: sets.filter(({ exerciseId }) => catalogIds.has(exerciseId)).length,
    skippedRowCount: skippedRows.length,
    totalVolumeKg: roundToDecimals(sumValues(volumesKg), 2),
    firstDate: dates.at(0) ?? null,
    lastDate: dates.at(-1) ?? null,
  };
  return { report, rowIssues: [...skippedRows, ...adjustedRows] };
}
