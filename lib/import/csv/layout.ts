import Papa from 'papaparse';
import type { WeightUnit } from '@/lib/api/generated/types.gen';
import { ImportError } from '../import-error';
import type { LogSource } from '../imported-log';
import { parseSessionDuration } from './cell-numbers';
import { findMetersPerUnit, findWeightUnit, readHeaderCell, type ColumnName } from './columns';
import { isBlankRow } from './csv-records';
import { parseTimestamp } from './timestamps';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_LINE_COUNT = 30;
const HEADER_SEARCH_LENGTH = 64 * 1024;

const REQUIRED_COLUMNS: ColumnName[] = ['start', 'exerciseName', 'weight', 'reps', 'seconds'];
const COLUMNS_BY_SOURCE: [LogSource, ColumnName[]][] = [
  ['strong', ['sessionName', 'setOrder']],
  ['hevy', ['sessionName', 'setIndex', 'setType']],
  ['fitnotes', ['category']],
];

const STRONG_LEADING_COLUMNS: ColumnName[] = [
  'start',
  'sessionName',
  'duration',
  'exerciseName',
  'setOrder',
  'weight',
  'reps',
  'distance',
  'seconds',
];
/** Strong translates its header but keeps the order of the columns. */
const TRANSLATED_STRONG_COLUMNS: ColumnName[][] = [
  [...STRONG_LEADING_COLUMNS, 'exerciseNote', 'sessionNote', 'rpe'],
  [...STRONG_LEADING_COLUMNS, 'rpe'],
];

interface Header {
  source: LogSource;
  line: number;
  cells: string[];
  columns: (ColumnName | undefined)[];
}

export interface Layout {
  source: LogSource;
  delimiter: string;
  headerLine: number;
  /** What each column holds; undefined for a column that is not imported. */
  columns: (ColumnName | undefined)[];
  weightUnit: WeightUnit | undefined;
  metersPerDistanceUnit: number | undefined;
}

function findNamedHeader(rows: string[][]): Header | undefined {
  for (const [index, cells] of rows.entries()) {
    const columns = cells.map((cell) => readHeaderCell(cell).column);
    const [source] =
      COLUMNS_BY_SOURCE.find(([, sourceColumns]) =>
        [...REQUIRED_COLUMNS, ...sourceColumns].every((column) => columns.includes(column)),
      ) ?? [];
    if (source) return { source, line: index + 1, cells, columns };
  }
  return undefined;
}

function isStrongDataRow([start = '', , duration = '']: string[]): boolean {
  return parseTimestamp(start, 'dayFirst') !== null && parseSessionDuration(duration) !== null;
}

function findTranslatedColumns(cells: string[]): ColumnName[] | undefined {
  const names = cells.slice(0, cells.findLastIndex((cell) => cell.trim() !== '') + 1);
  if (names.some((name) => !/\p{L}/u.test(name))) return undefined;
  return TRANSLATED_STRONG_COLUMNS.find(
    (columns) =>
      columns.length === names.length &&
      // A name that is the same in English must be at its usual index.
      names.every((name, index) => {
        const { column } = readHeaderCell(name);
        return !column || !columns.includes(column) || columns[index] === column;
      }),
  );
}

function findTranslatedHeader(rows: string[][]): Header | undefined {
  for (let index = rows.findIndex(isStrongDataRow) - 1; index >= 0; index -= 1) {
    const cells = rows[index] ?? [];
    const translatedColumns = findTranslatedColumns(cells);
    if (translatedColumns) {
      const columns = cells.map((_cell, columnIndex) => translatedColumns[columnIndex]);
      return { source: 'strong', line: index + 1, cells, columns };
    }
  }
  return undefined;
}

/** FitNotes for iOS has a weight column per unit, and its `Notes` belong to one set. */
function resolveColumns({ source, cells, columns }: Header): Header['columns'] {
  const hasTwoWeights = columns.indexOf('weight') !== columns.lastIndexOf('weight');
  return columns.map((column, index) => {
    const unit = findWeightUnit(readHeaderCell(cells[index] ?? '').lastWord);
    if (column === 'weight' && hasTwoWeights && unit === 'lb') return 'weightLb';
    return column === 'exerciseNote' && source === 'fitnotes' ? 'setNote' : column;
  });
}

function createLayout(header: Header, delimiter: string): Layout {
  const { source, line, cells } = header;
  const columns = resolveColumns(header);
  const getUnitWord = (column: ColumnName) =>
    readHeaderCell(cells[columns.indexOf(column)] ?? '').lastWord;
  return {
    source,
    delimiter,
    headerLine: line,
    columns,
    weightUnit: findWeightUnit(getUnitWord('weight')),
    metersPerDistanceUnit: findMetersPerUnit(getUnitWord('distance')),
  };
}

/** Finds the delimiter and the header, which title rows may precede. Line ends must be `\n`. */
export function detectLayout(text: string): Layout {
  const lines = text.slice(0, HEADER_SEARCH_LENGTH).split('\n', HEADER_SEARCH_LINE_COUNT);
  if (isBlankRow(lines)) throw new ImportError('noSets', 'The file is empty.');

  for (const delimiter of DELIMITERS) {
    const rows = lines.map((line) => Papa.parse<string[]>(line, { delimiter }).data[0] ?? []);
    const header = findNamedHeader(rows) ?? findTranslatedHeader(rows);
    if (header) return createLayout(header, delimiter);
  }
  throw new ImportError(
    'unknownFormat',
    `No Strong, Hevy or FitNotes header is in the first ${HEADER_SEARCH_LINE_COUNT} lines. ` +
      'Expected all columns of the export, with date, exercise, weight, reps and time.',
  );
}
