import type { WeightUnit } from '@/lib/api/generated/types.gen';
import { forEachInSlices, type ProgressListener } from '@/lib/slices';
import { ImportError } from '../import-error';
import type { ImportedLog, RowIssue, SkipReason } from '../imported-log';
import { readCsvRecords } from './csv-records';
import { detectDateOrder } from './date-order';
import { detectLayout } from './layout';
import { readLogRow, type LogRow, type RowContext } from './log-row';
import { RowError } from './row-error';
import { buildSessions } from './sessions';
import { createRowClassifier } from './set-labels';
import { parseTimestamp, type DateOrder, type Timestamp } from './timestamps';

export interface ParseOptions {
  /** Used only where the file states no unit. Without it, such a file throws `unitRequired`. */
  unit?: WeightUnit;
  onProgress?: ProgressListener;
}

/** Every row of a session repeats its start and end, so each text is parsed once. */
function createTimestampParser(order: DateOrder): RowContext['parseTimestamp'] {
  const timestamps = new Map<string, Timestamp | null>();
  return (cell) => {
    if (!timestamps.has(cell)) timestamps.set(cell, parseTimestamp(cell, order));
    return timestamps.get(cell) ?? null;
  };
}

function createNoSetsError([firstIssue]: RowIssue<SkipReason>[]): ImportError {
  if (!firstIssue) return new ImportError('noSets', 'The file has a header but no sets.');
  const { line, reason, value } = firstIssue;
  const message = `No row can be imported. Line ${line}: ${reason} "${value}".`;
  return new ImportError('noSets', message, firstIssue);
}

function sortByLine<Issue extends { line: number }>(issues: Issue[]): Issue[] {
  return issues.sort((first, second) => first.line - second.line);
}

/** Parses a CSV export of Strong, Hevy or FitNotes. Throws ImportError for a refused file. */
export async function parseLog(fileText: string, options: ParseOptions = {}): Promise<ImportedLog> {
  const text = fileText.replace(/\r\n?/g, '\n');
  const layout = detectLayout(text);
  const allRecords = await readCsvRecords(text, layout.delimiter);
  const records = allRecords.filter(({ line }) => line > layout.headerLine);
  const dateOrder = await detectDateOrder(records, layout.columns.indexOf('start'));
  const context: RowContext = {
    layout,
    chosenUnit: options.unit,
    parseTimestamp: createTimestampParser(dateOrder),
  };

  const rows: LogRow[] = [];
  const skippedRows: ImportedLog['skippedRows'] = [];
  await forEachInSlices(
    records,
    (record) => {
      try {
        rows.push(readLogRow(record, context));
      } catch (error) {
        if (!(error instanceof RowError)) throw error;
        skippedRows.push({ line: record.line, reason: error.reason, value: error.value });
      }
    },
    options.onProgress,
  );

  const adjustedRows: ImportedLog['adjustedRows'] = [];
  const getRowKind = await createRowClassifier(rows);
  const sessions = await buildSessions(rows, { ...context, getRowKind, skippedRows, adjustedRows });
  if (sessions.length === 0) throw createNoSetsError(skippedRows);
  return {
    source: layout.source,
    sessions,
    skippedRows: sortByLine(skippedRows),
    adjustedRows: sortByLine(adjustedRows),
  };
}
