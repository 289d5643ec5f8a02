import type { SetType } from '@/lib/api/generated/types.gen';
import type { LogSource } from '../imported-log';
import { statesEquipment } from '../matching/name-key';
import { parseSignedNumber } from './cell-numbers';
import { cleanName, cleanText, foldText } from './cell-text';
import type { CsvRecord } from './csv-records';
import { readMeasurements, type Measurements, type UnitContext } from './measurements';
import { createCellReader, type CellReader } from './row-cells';
import { RowError } from './row-error';
import type { Timestamp } from './timestamps';

const SET_TYPE_PATTERNS: [pattern: RegExp, setType: SetType][] = [
  [/^(w|warm[ _-]?up)\.?$/, 'warmup'],
  [/^(d|drop([ _-]?set)?)\.?$/, 'drop'],
  [/^(f|fail(ure|ed))\.?$/, 'failure'],
];
/** A spreadsheet saves `true` in its own language. */
const TRUE_VALUE = /^(true|1|yes|wahr|vrai|verdadero|verdadeiro)$/;
const IMPLICIT_EQUIPMENT = /^(|none|other|body ?weight)$/;

/** One row of the file, in the same shape for the three apps. */
export interface LogRow {
  line: number;
  start: Timestamp;
  sessionName: string;
  /** The duration or the end time, which is read once per session. */
  durationCell: string;
  endCell: string;
  sessionNote: string;
  exerciseName: string;
  exerciseNote: string;
  supersetId: string;
  setNumber: number | null;
  setType: SetType;
  /** Strong's set order when it is empty, a translated set type or a word such as `Rest Timer`. */
  label: string | null;
  measurements: Measurements;
  setNote: string;
}

export interface RowContext extends UnitContext {
  parseTimestamp: (cell: string) => Timestamp | null;
}

function findSetType(text: string): SetType | undefined {
  return SET_TYPE_PATTERNS.find(([pattern]) => pattern.test(text))?.[1];
}

function readSetKind(
  readCell: CellReader,
  source: LogSource,
): Pick<LogRow, 'setNumber' | 'setType' | 'label'> {
  const order = foldText(readCell('setOrder') || readCell('setIndex'));
  const setNumber = parseSignedNumber(order);
  const isWarmup = TRUE_VALUE.test(foldText(readCell('isWarmup')));
  const statedType = isWarmup
    ? 'warmup'
    : findSetType(foldText(readCell('setType') || readCell('status')) || order);
  const isLabel = source === 'strong' && setNumber === null && statedType === undefined;
  return { setNumber, setType: statedType ?? 'normal', label: isLabel ? order : null };
}

/** Adds the equipment column to a name that lacks it, so that variants stay apart. */
function readExerciseName(readCell: CellReader): string {
  const name = cleanName(readCell('exerciseName'));
  if (name === '') throw new RowError('missingExercise', '');
  const equipment = cleanName(readCell('equipment'));
  const isComplete = IMPLICIT_EQUIPMENT.test(equipment.toLowerCase()) || statesEquipment(name);
  return isComplete ? name : `${name} (${equipment})`;
}

/** Strong and Hevy write a line break in a note as a backslash and an n. */
function readNote(cell: string): string {
  return cleanText(cell.replaceAll('\\n', '\n'));
}

/** Throws RowError for a row that cannot be read or stored. */
export function readLogRow({ line, cells }: CsvRecord, context: RowContext): LogRow {
  const readCell = createCellReader(cells, context.layout);
  const start = context.parseTimestamp(readCell('start'));
  if (!start) throw new RowError('unreadableDate', readCell('start'));
  return {
    line,
    start,
    sessionName: cleanName(readCell('sessionName')),
    durationCell: readCell('duration').trim(),
    endCell: readCell('end').trim(),
    sessionNote: readNote(readCell('sessionNote')),
    exerciseName: readExerciseName(readCell),
    exerciseNote: readNote(readCell('exerciseNote')),
    supersetId: foldText(readCell('supersetId')),
    ...readSetKind(readCell, context.layout.source),
    measurements: readMeasurements(readCell, context),
    setNote: readNote(readCell('setNote')),
  };
}
