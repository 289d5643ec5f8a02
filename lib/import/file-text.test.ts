import { assertFileSize, decodeFileText } from './file-text';

const BYTES_PER_MB = 1024 * 1024;

it('reads a file of 150 MB', () => {
  expect(() => assertFileSize(150 * BYTES_PER_MB)).not.toThrow();
});

it('refuses a file over 150 MB before reading it', () => {
  expect(() => assertFileSize(150 * BYTES_PER_MB + 1)).toThrow('the limit is 150 MB');
});

it('accepts CSV text of 25 MB', () => {
  expect(() => decodeFileText(Buffer.alloc(25 * BYTES_PER_MB, 'Date,'))).not.toThrow();
});

it('refuses CSV text over 25 MB', () => {
  const bytes = Buffer.alloc(25 * BYTES_PER_MB + 1, 'Date,');

  expect(() => decodeFileText(bytes)).toThrow('the limit is 25 MB');
});

it('accepts JSON text over 25 MB', () => {
  expect(() => decodeFileText(Buffer.from('{}'.padEnd(26 * BYTES_PER_MB)))).not.toThrow();
});

it('drops a byte order mark', () => {
  expect(decodeFileText(Buffer.from('\ufeffDate'))).toBe('Date');
});

it.each(['latin1', 'utf16le'] as const)('refuses %s text', (encoding) => {
  expect(() => decodeFileText(Buffer.from('\ufeffÜbung', encoding))).toThrow('not UTF-8');
});
