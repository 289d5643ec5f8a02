import { limits } from '@/lib/api/limits';
import type { ImportedEntry, ImportedLog } from '../imported-log';
import { shortenText } from './cell-text';
import type { LogRow } from './log-row';
import type { RowKind } from './set-labels';

const MAX_ENTRY_COUNT = limits.session.planEntryCount.max;
const MAX_SET_COUNT = limits.session.planEntrySets.max;
const MAX_REST_SEC = limits.workoutExercise.restSec.max;
const MAX_NOTE_LENGTH = limits.setLog.noteLength.max;
const MAX_EXERCISE_NAME_LENGTH = limits.customExercise.nameLength.max;

export interface SessionContext extends Pick<ImportedLog, 'skippedRows' | 'adjustedRows'> {
  getRowKind: (row: LogRow) => RowKind;
}

/** Returns null for empty text, and lists text that had to be cut to `maxLength`. */
export function fitText(
  { text, line }: { text: string; line: number },
  maxLength: number,
  { adjustedRows }: SessionContext,
): string | null {
  if (text.length > maxLength) adjustedRows.push({ line, reason: 'textShortened', value: text });
  return text === '' ? null : shortenText(text, maxLength);
}

interface RowGroup {
  rows: LogRow[];
  lastSetNumber: number;
}

/** An exercise that returns later in the session is a new entry if its set numbers restart. */
function continuesGroup(row: LogRow, group: RowGroup, isAdjacent: boolean): boolean {
  if (row.setNumber !== null) return isAdjacent || row.setNumber > group.lastSetNumber;
  return isAdjacent || row.setType !== 'warmup';
}

function groupRowsByEntry(rows: readonly LogRow[]): LogRow[][] {
  const groups: RowGroup[] = [];
  const latestGroupByName = new Map<string, RowGroup>();
  let previousGroup: RowGroup | undefined;
  for (const row of rows) {
    let group = latestGroupByName.get(row.exerciseName);
    if (!group || !continuesGroup(row, group, group === previousGroup)) {
      group = { rows: [], lastSetNumber: -1 };
      groups.push(group);
      latestGroupByName.set(row.exerciseName, group);
    }
    group.rows.push(row);
    group.lastSetNumber = row.setNumber ?? group.lastSetNumber;
    previousGroup = group;
  }
  return groups.map((group) => group.rows);
}

function skipRow({ line, exerciseName }: LogRow, { skippedRows }: SessionContext): void {
  skippedRows.push({ line, reason: 'tooManySets', value: exerciseName });
}

function buildSets(rows: readonly LogRow[], context: SessionContext): ImportedEntry['sets'] {
  const sets: ImportedEntry['sets'] = [];
  for (const row of rows) {
    const setType = context.getRowKind(row);
    if (setType === 'none') continue;
    if (sets.length === MAX_SET_COUNT) {
      skipRow(row, context);
      continue;
    }
    const note = fitText({ text: row.setNote, line: row.line }, MAX_NOTE_LENGTH, context);
    sets.push({ ...row.measurements, setType, note });
  }
  return sets;
}

function buildEntry(rows: LogRow[], supersetIds: string[], context: SessionContext): ImportedEntry {
  const { line = 0, exerciseName = '', supersetId = '' } = rows[0] ?? {};
  // Hevy repeats the note on every row; Strong writes it on one.
  const notes = new Set(rows.map((row) => row.exerciseNote).filter((note) => note !== ''));
  const restRow = rows.find(
    (row) => context.getRowKind(row) === 'none' && row.measurements.actualSec !== null,
  );
  const restSec = restRow?.measurements.actualSec ?? null;
  return {
    exerciseName: fitText({ text: exerciseName, line }, MAX_EXERCISE_NAME_LENGTH, context) ?? '',
    supersetGroup: supersetId === '' ? null : supersetIds.indexOf(supersetId),
    restSec: restSec === null ? null : Math.min(restSec, MAX_REST_SEC),
    note: fitText({ text: [...notes].join('\n'), line }, MAX_NOTE_LENGTH, context),
    sets: buildSets(rows, context),
  };
}

/** Builds the entries of one session from its rows, and lists the sets beyond the app's limits. */
export function buildEntries(rows: readonly LogRow[], context: SessionContext): ImportedEntry[] {
  const isSet = (row: LogRow) => context.getRowKind(row) !== 'none';
  const groups = groupRowsByEntry(rows).filter((group) => group.some(isSet));
  for (const row of groups.splice(MAX_ENTRY_COUNT).flat().filter(isSet)) skipRow(row, context);
  const supersetIds = [...new Set(groups.map(([firstRow]) => firstRow?.supersetId ?? ''))].filter(
    (supersetId) => supersetId !== '',
  );
  return groups.map((group) => buildEntry(group, supersetIds, context));
}
