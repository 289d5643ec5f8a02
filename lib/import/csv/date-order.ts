import { forEachInSlices } from '@/lib/slices';
import { ImportError } from '../import-error';
import type { CsvRecord } from './csv-records';
import { getPossibleDateOrders, type DateOrder } from './timestamps';

/** Decides from all dates of the file whether 3/2/2026 is in February or March, or throws. */
export async function detectDateOrder(
  records: readonly CsvRecord[],
  columnIndex: number,
): Promise<DateOrder> {
  const provenOrders = new Set<DateOrder>();
  let example: { line: number; value: string } | undefined;

  await forEachInSlices(records, ({ line, cells }) => {
    const value = cells[columnIndex] ?? '';
    const orders = getPossibleDateOrders(value);
    if (orders) example ??= { line, value };
    if (orders?.length === 1 && orders[0]) provenOrders.add(orders[0]);
  });

  if (example && provenOrders.size !== 1) {
    const message =
      `Line ${example.line}: the date order of "${example.value}" is ambiguous ` +
      '(day first or month first). Use the original export, or format dates as yyyy-MM-dd.';
    throw new ImportError('ambiguousDateOrder', message, example);
  }
  return provenOrders.has('monthFirst') ? 'monthFirst' : 'dayFirst';
}
