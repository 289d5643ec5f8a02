import Papa from 'papaparse';
import { yieldToEventLoop } from '@/lib/slices';
import { ImportError } from '../import-error';

const CHUNK_LENGTH = 128 * 1024;

export interface CsvRecord {
  /** The 1-based line on which the record starts. */
  line: number;
  cells: string[];
}

function countLineBreaks(cells: readonly string[]): number {
  return cells.reduce((count, cell) => count + cell.split('\n').length - 1, 0);
}

export function isBlankRow(cells: readonly string[]): boolean {
  return cells.every((cell) => cell.trim() === '');
}

/** Splits `text`, whose line ends are `\n`, into records, and yields between chunks. */
export function readCsvRecords(text: string, delimiter: string): Promise<CsvRecord[]> {
  const records: CsvRecord[] = [];
  let line = 1;

  function appendRecords({ data, errors }: Papa.ParseResult<string[]>): void {
    const rowsWithQuoteErrors = new Set(errors.map(({ row }) => row));
    for (const [index, cells] of data.entries()) {
      const lineBreakCount = countLineBreaks(cells);
      // An unclosed quote takes the following rows into one cell, so their boundaries are unknown.
      if (lineBreakCount > 0 && rowsWithQuoteErrors.has(index)) {
        const location = { line, value: cells.join(delimiter).split('\n', 1)[0] };
        throw new ImportError('malformedQuotes', `Line ${line} has an unclosed quote.`, location);
      }
      if (!isBlankRow(cells)) records.push({ line, cells });
      line += 1 + lineBreakCount;
    }
  }

  return new Promise((resolve, reject) => {
    Papa.parse<string[]>(text, {
      delimiter,
      newline: '\n',
      chunkSize: CHUNK_LENGTH,
      chunk: (result: Papa.ParseResult<string[]>, parser: Papa.Parser) => {
        parser.pause();
        yieldToEventLoop()
          .then(() => appendRecords(result))
          .then(() => parser.resume(), reject);
      },
      complete: () => resolve(records),
    });
  });
}
