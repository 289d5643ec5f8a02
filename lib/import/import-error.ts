import type { SkipReason } from './imported-log';

export type ImportErrorCode =
  | 'fileTooLarge'
  | 'wrongEncoding'
  | 'unknownFormat'
  | 'malformedQuotes'
  | 'ambiguousDateOrder'
  | 'unitRequired'
  | 'noSets'
  | 'invalidBackup'
  | 'newerBackup';

/** Where in the file the cause is. */
export interface ImportErrorLocation {
  line?: number;
  value?: string;
  reason?: SkipReason;
}

/** A refusal of the whole file. The screen translates `code`; `message` is for support. */
export class ImportError extends Error {
  constructor(
    readonly code: ImportErrorCode,
    message: string,
    readonly location: ImportErrorLocation = {},
  ) {
    super(message);
    this.name = 'ImportError';
  }
}
