import type { ColumnName } from './columns';
import type { Layout } from './layout';
import { RowError } from './row-error';

/** Returns the text of a column, or '' when the file has no such column. */
export type CellReader = (column: ColumnName) => string;

const MEASUREMENT_COLUMNS: ColumnName[] = ['weight', 'reps', 'distance', 'seconds'];

/** FitNotes writes some exercise names with a comma and without quotes. */
function rejoinExerciseName(cells: string[], { columns, delimiter }: Layout): string[] {
  const nameIndex = columns.indexOf('exerciseName');
  const categoryIndex = nameIndex + 1 + cells.length - columns.length;
  // A number in the category's position means that the surplus cell has another cause.
  const isNameSplit =
    columns[nameIndex + 1] === 'category' && /^\s*\p{L}/u.test(cells[categoryIndex] ?? '');
  if (!isNameSplit) return cells;
  const name = cells.slice(nameIndex, categoryIndex).join(delimiter);
  return [...cells.slice(0, nameIndex), name, ...cells.slice(categoryIndex)];
}

/** Throws when the cells do not line up with the header. Trailing optional cells may be absent. */
export function createCellReader(recordCells: string[], layout: Layout): CellReader {
  const { columns, delimiter } = layout;
  const cells =
    recordCells.length > columns.length ? rejoinExerciseName(recordCells, layout) : recordCells;
  const lacksMeasurement = MEASUREMENT_COLUMNS.some((name) => columns.includes(name, cells.length));
  if (cells.length > columns.length || lacksMeasurement) {
    throw new RowError('columnCount', recordCells.join(delimiter));
  }
  return (column) => cells[columns.indexOf(column)] ?? '';
}
