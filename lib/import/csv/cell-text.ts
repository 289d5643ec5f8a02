import { truncateText } from '@/lib/domain/truncate-text';

/** Control characters other than tab and line feed, and marks that set the text direction. */
const INVISIBLE_CHARACTERS = /[^\P{Cc}\t\n]|[\u200b\u200e\u200f\u061c\u202a-\u202e\u2066-\u2069]/gu;
const PRINTABLE_ASCII = /^[ -~]*$/;
/** The zeros of the Arabic, Persian, Devanagari, Bengali and Thai digits. */
const ZERO_CODE_POINTS = [0x0660, 0x06f0, 0x0966, 0x09e6, 0x0e50];

export function cleanText(cell: string): string {
  if (PRINTABLE_ASCII.test(cell)) return cell.trim();
  return cell.normalize('NFC').replace(INVISIBLE_CHARACTERS, '').trim();
}

export function cleanName(cell: string): string {
  return cleanText(cell).replace(/\s+/g, ' ');
}

function toAsciiDigit(digit: string): string {
  const codePoint = digit.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint <= start + 9);
  return zero === undefined ? digit : String(codePoint - zero);
}

/** Returns lower-case text with ASCII digits, for reading keywords, numbers and dates. */
export function foldText(cell: string): string {
  const text = cleanName(cell);
  if (PRINTABLE_ASCII.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\p{Nd}/gu, toAsciiDigit);
}

/** Ends a `text` longer than `maxLength` with an ellipsis, which counts toward `maxLength`. */
export function shortenText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  return `${truncateText(text, maxLength - 1)}…`;
}
