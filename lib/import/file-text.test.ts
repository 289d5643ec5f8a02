import { assertFileSize, decodeFileText } from './file-text';

const LIMIT_BYTES = 25 * 1024 * 1024;

it('accepts a file of 25 MB', () => {
  expect(() => assertFileSize(LIMIT_BYTES)).not.toThrow();
});

it('refuses a file over 25 MB', () => {
  expect(() => assertFileSize(LIMIT_BYTES + 1)).toThrow('the limit is 25 MB');
});

it('drops a byte order mark', () => {
  expect(decodeFileText(Buffer.from('\ufeffDate'))).toBe('Date');
});

it.each(['latin1', 'utf16le'] as const)('refuses %s text', (encoding) => {
  expect(() => decodeFileText(Buffer.from('\ufeffÜbung', encoding))).toThrow('not UTF-8');
});
