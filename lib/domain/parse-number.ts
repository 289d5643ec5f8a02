/** Arabic-Indic digits start at U+0660 and Persian digits at U+06F0. */
const EASTERN_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;
/** The comma, the Arabic decimal separator and the Arabic comma. */
const DECIMAL_SEPARATORS = /[,\u066b\u060c]/g;
const UNSIGNED_DECIMAL = /^(\d+(\.\d*)?|\.\d+)$/;

export function toWesternDigits(text: string): string {
  return text.replace(EASTERN_DIGITS, (digit) => String(digit.charCodeAt(0) % 16));
}

/** Parses an unsigned decimal number. Returns null for empty text, signs, exponents or grouping. */
export function parseNumber(text: string): number | null {
  const normalizedText = toWesternDigits(text.trim()).replace(DECIMAL_SEPARATORS, '.');
  const value = Number(normalizedText);
  return UNSIGNED_DECIMAL.test(normalizedText) && Number.isFinite(value) ? value : null;
}
