import { getLiveIds } from '@/lib/db/account/import-repository';
import type { DatabaseReader, UserDatabase } from '@/lib/db/database';
import { listExercises } from '@/lib/db/exercise/catalog-repository';
import { listCustomExercises } from '@/lib/db/exercise/custom-exercise-repository';
import { sessionTable } from '@/lib/db/synced-tables';
import { toLocalDate } from '@/lib/domain/local-date';
import { forEachInSlices } from '@/lib/slices';
import { parseLog, type ParseOptions } from './csv/parse-log';
import { isJsonText } from './file-text';
import { getSessionId } from './import-ids';
import {
  countImportRows,
  isEmptyImport,
  type ImportCounts,
  type ImportRows,
  type ImportSource,
} from './import-rows';
import type { ImportedLog, ImportedSession } from './imported-log';
import type { MatchedLog } from './log-rows';
import { matchExercises, type KnownExercises } from './matching/exercise-matches';
import { applySavedMatches } from './matching/saved-matches';
import { selectNewRows } from './new-rows';
import { parseBackup } from './parse-backup';

type ImportContent = ({ kind: 'log' } & MatchedLog) | { kind: 'backup'; rows: ImportRows };

/** What a file would add to the account. */
export interface ImportPreview {
  source: ImportSource;
  content: ImportContent;
  /** The local date of each new session, oldest first. */
  sessionDates: string[];
  counts: Pick<ImportCounts, 'sessions' | 'sets'> & Partial<ImportCounts>;
  /** The file's sessions that the account already has. */
  existingSessionCount: number;
}

export async function getKnownExercises(db: DatabaseReader): Promise<KnownExercises> {
  const catalog = (await listExercises(db)).filter(({ active }) => active);
  return { catalog, custom: await listCustomExercises(db) };
}

async function previewBackup(database: UserDatabase, fileRows: ImportRows): Promise<ImportPreview> {
  const rows = await database.read((db) => selectNewRows(db, fileRows));
  return {
    source: rows.source,
    content: { kind: 'backup', rows },
    sessionDates: rows.sessions.map(({ session }) => session.localDate).sort(),
    counts: countImportRows(rows),
    existingSessionCount: fileRows.sessions.length - rows.sessions.length,
  };
}

async function previewLog(database: UserDatabase, fileLog: ImportedLog): Promise<ImportPreview> {
  const liveIds = await database.read((db) => getLiveIds(db, sessionTable));
  const sessions: ImportedSession[] = [];
  await forEachInSlices(fileLog.sessions, (session) => {
    if (!liveIds.has(getSessionId(session))) sessions.push(session);
  });
  const log = { ...fileLog, sessions };
  const knownExercises = await database.read(getKnownExercises);
  const nameMatches = await matchExercises(log, knownExercises);
  const matches = await database.read((db) => applySavedMatches(db, nameMatches, knownExercises));
  return {
    source: log.source,
    content: { kind: 'log', log, matches },
    sessionDates: sessions.map(({ startedAt }) => toLocalDate(startedAt)),
    counts: {
      sessions: sessions.length,
      sets: matches.reduce((count, { setCount }) => count + setCount, 0),
    },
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

export function hasNewRows({ counts }: ImportPreview): boolean {
  return !isEmptyImport(counts);
}

/** Returns `preview` with the exercise `name` matched to `exerciseId`; null is a new one. */
export function changeMatch(
  preview: ImportPreview,
  name: string,
  exerciseId: string | null,
): ImportPreview {
  const { content } = preview;
  if (content.kind !== 'log') return preview;
  const matches = content.matches.map((match) =>
    match.name === name ? { ...match, exerciseId } : match,
  );
  return { ...preview, content: { ...content, matches } };
}

/** Returns `preview` with the lifter's matches from an `earlier` preview of the same file. */
export function copyMatches(earlier: ImportPreview, preview: ImportPreview): ImportPreview {
  const matches = earlier.content.kind === 'log' ? earlier.content.matches : [];
  return matches.reduce(
    (result, { name, exerciseId }) => changeMatch(result, name, exerciseId),
    preview,
  );
}
