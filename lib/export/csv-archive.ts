import { Zip, ZipDeflate } from 'fflate';
import Papa from 'papaparse';
import { splitIntoBatches } from '@/lib/collections';
import { forEachInSlices } from '@/lib/slices';
import type { CsvTable } from './csv-tables';

/** Without it, Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\ufeff';
const LINE_END = '\r\n';
const ROWS_PER_BATCH = 250;
/** Text that a spreadsheet would evaluate. Papa's own pattern misses text with a line break. */
const FORMULA_START = /^(\s*[=+\-@]|[\t\r])/;

function toCellValue(value: unknown): unknown {
  if (Array.isArray(value)) return value.join(' ');
  return typeof value === 'object' && value !== null ? JSON.stringify(value) : value;
}

function formatRows(rows: unknown[][]): string {
  return Papa.unparse(rows, { newline: LINE_END, escapeFormulae: FORMULA_START }) + LINE_END;
}

async function addTable(zip: Zip, { name, columns, rows }: CsvTable): Promise<void> {
  const encoder = new TextEncoder();
  const file = new ZipDeflate(`${name}.csv`, { level: 1 });
  zip.add(file);
  file.push(encoder.encode(BYTE_ORDER_MARK + formatRows([columns])));
  await forEachInSlices(splitIntoBatches(rows, ROWS_PER_BATCH), (batch) => {
    const cells = batch.map((row) => columns.map((column) => toCellValue(row[column])));
    file.push(encoder.encode(formatRows(cells)));
  });
  file.push(new Uint8Array(), true);
}

function concatenateBytes(chunks: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((length, chunk) => length + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/** Zips one CSV file per table. It streams, because fflate's asynchronous API needs a Worker. */
export async function createCsvArchive(tables: CsvTable[]): Promise<Uint8Array> {
  const chunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });
  for (const table of tables) await addTable(zip, table);
  zip.end();
  return concatenateBytes(chunks);
}
