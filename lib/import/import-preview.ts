import { listExercises } from '@/lib/db/catalog-repository';
import { listCustomExercises } from '@/lib/db/custom-exercise-repository';
import type { UserDatabase } from '@/lib/db/database';
import { getLiveIds } from '@/lib/db/import-repository';
import { sessionTable } from '@/lib/db/synced-tables';
import { toLocalDate } from '@/lib/domain/local-date';
import { forEachInSlices } from '@/lib/slices';
import { parseLog, type ParseOptions } from './csv/parse-log';
import { getSessionId } from './import-ids';
import { countImportRows, type ImportRows, type ImportSource } from './import-rows';
import type { ImportedLog, ImportedSession } from './imported-log';
import { matchExercises, type ExerciseMatch, type MatchTarget } from './matching/exercise-matches';
import { selectNewRows } from './new-rows';
import { isJsonText, parseBackup } from './parse-backup';

export type ImportContent =
  | { kind: 'log'; log: ImportedLog; matches: ExerciseMatch[] }
  | { kind: 'backup'; rows: ImportRows };

/** What a file would add to the account. */
export interface ImportPreview {
  source: ImportSource;
  content: ImportContent;
  /** The local date of each new session, oldest first. */
  sessionDates: string[];
  setCount: number;
  /** The file's sessions that the account already has. */
  existingSessionCount: number;
}

async function previewBackup(database: UserDatabase, fileRows: ImportRows): Promise<ImportPreview> {
  const rows = await database.read((db) => selectNewRows(db, fileRows));
  return {
    source: rows.source,
    content: { kind: 'backup', rows },
    sessionDates: rows.sessions.map(({ session }) => session.localDate).sort(),
    setCount: countImportRows(rows).sets,
    existingSessionCount: fileRows.sessions.length - rows.sessions.length,
  };
}

async function previewLog(database: UserDatabase, fileLog: ImportedLog): Promise<ImportPreview> {
  const { liveIds, ...knownExercises } = await database.read(async (db) => ({
    liveIds: await getLiveIds(db, sessionTable),
    catalog: (await listExercises(db)).filter(({ active }) => active),
    custom: await listCustomExercises(db),
  }));
  const sessions: ImportedSession[] = [];
  await forEachInSlices(fileLog.sessions, (session) => {
    if (!liveIds.has(getSessionId(session))) sessions.push(session);
  });
  const log = { ...fileLog, sessions };
  const matches = await matchExercises(log, knownExercises);
  return {
    source: log.source,
    content: { kind: 'log', log, matches },
    sessionDates: sessions.map(({ startedAt }) => toLocalDate(startedAt)),
    setCount: matches.reduce((count, { setCount }) => count + setCount, 0),
    existingSessionCount: fileLog.sessions.length - sessions.length,
  };
}

/** Reads a file's text without writing anything. Throws ImportError for a refused file. */
export async function previewImport(
  database: UserDatabase,
  text: string,
  options: ParseOptions = {},
): Promise<ImportPreview> {
  return isJsonText(text)
    ? previewBackup(database, await parseBackup(text, options.onProgress))
    : previewLog(database, await parseLog(text, options));
}

/** Returns `preview` with the exercise `name` matched to `target`, or to a new custom exercise. */
export function changeMatch(
  preview: ImportPreview,
  name: string,
  target: MatchTarget | null,
): ImportPreview {
  const { content } = preview;
  if (content.kind !== 'log') return preview;
  const matches = content.matches.map((match) =>
    match.name === name ? { ...match, target } : match,
  );
  return { ...preview, content: { ...content, matches } };
}
