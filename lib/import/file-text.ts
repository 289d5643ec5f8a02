import { ImportError } from './import-error';

/** For any file but a backup. A CSV export of this size has about 250,000 sets. */
export const MAX_FILE_SIZE_MB = 25;
/** About 260,000 sets. A restore takes about six times the file's size in memory. */
export const MAX_BACKUP_SIZE_MB = 150;
const BYTES_PER_MB = 1024 * 1024;

export function isJsonText(text: string): boolean {
  return /^\s*\{/.test(text);
}

/** Call before reading the file. `decodeFileText` then applies the lower limit of a CSV file. */
export function assertFileSize(sizeBytes: number, maxSizeMb = MAX_BACKUP_SIZE_MB): void {
  if (sizeBytes > maxSizeMb * BYTES_PER_MB) {
    const message = `The file has ${sizeBytes} bytes; the limit is ${maxSizeMb} MB.`;
    throw new ImportError('fileTooLarge', message);
  }
}

function decodeUtf8(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new ImportError('wrongEncoding', 'The file encoding is not UTF-8. Save it as CSV UTF-8.');
  }
}

/** Decodes UTF-8 and drops its byte order mark. Throws ImportError for a refused file. */
export function decodeFileText(bytes: Uint8Array): string {
  const text = decodeUtf8(bytes);
  if (!isJsonText(text)) assertFileSize(bytes.length, MAX_FILE_SIZE_MB);
  return text;
}
