import { ImportError } from './import-error';

export const MAX_FILE_SIZE_MB = 25;
const BYTES_PER_MB = 1024 * 1024;

/** Call before reading the file. */
export function assertFileSize(sizeBytes: number): void {
  if (sizeBytes > MAX_FILE_SIZE_MB * BYTES_PER_MB) {
    const message = `The file has ${sizeBytes} bytes; the limit is ${MAX_FILE_SIZE_MB} MB.`;
    throw new ImportError('fileTooLarge', message);
  }
}

/** Decodes UTF-8 and drops its byte order mark. */
export function decodeFileText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new ImportError('wrongEncoding', 'The file encoding is not UTF-8. Save it as CSV UTF-8.');
  }
}
