import { parseNumber } from '@/lib/domain/parse-number';
import { foldText } from './cell-text';
import { RowError } from './row-error';

const SECONDS_PER_MINUTE = 60;
const SECONDS_PER_HOUR = 3600;

const SIGNED_NUMBER = /^([+-]?)(.+?)(?:e([+-]?\d+))?$/;
/** 1,250 is 1.25 with a decimal comma and 1250 with a thousands separator. */
const GROUPED_OR_DECIMAL = /^[1-9],\d{3}$/;
const CLOCK_DURATION = /^(?:(\d+):)?(\d+):(\d\d(?:[.,]\d+)?)$/;
const DURATION_PART = /(\d+(?:[.,]\d+)?) ?(\p{L}\D*)/gu;

/** Hours come first: the German "Std", the Turkish "sa" and the Hebrew "שע" start like seconds. */
const DURATION_UNITS: [pattern: RegExp, seconds: number][] = [
  [/^(h|st|sa|t|u|g|j|ó|ч|г|ω|ώ|س|שע|घ|ชม|時|小|시)/, SECONDS_PER_HOUR],
  [/^(s|mp|det|с|δ|ث|שנ|से|วิ|秒|초)/, 1],
];

/** Parses folded text. Takes a decimal comma, a sign and an exponent. */
export function parseSignedNumber(text: string): number | null {
  const [, sign = '', digits = '', exponent = '0'] = SIGNED_NUMBER.exec(text) ?? [];
  const mantissa = parseNumber(digits);
  if (mantissa === null || mantissa === 0) return mantissa;
  return Number(`${sign}${mantissa}e${exponent}`);
}

/** Returns null for an empty cell, and throws for anything else that is not a number. */
export function readNumber(cell: string): number | null {
  const text = foldText(cell);
  if (text === '') return null;
  if (GROUPED_OR_DECIMAL.test(text)) throw new RowError('ambiguousNumber', cell);
  const value = parseSignedNumber(text);
  if (value === null) throw new RowError('unreadableNumber', cell);
  return value;
}

function parseClockDuration(text: string): number | null {
  const match = CLOCK_DURATION.exec(text);
  if (!match) return null;
  const [, hours = '0', minutes = '0', seconds = '0'] = match;
  return (
    Number(hours) * SECONDS_PER_HOUR +
    Number(minutes) * SECONDS_PER_MINUTE +
    (parseNumber(seconds) ?? 0)
  );
}

/** Reads a set's duration, which is a number of seconds or `H:mm:ss`. */
export function readSeconds(cell: string): number | null {
  const seconds = parseClockDuration(foldText(cell)) ?? readNumber(cell);
  return seconds === null ? null : Math.round(seconds);
}

function getUnitSeconds(unit: string): number {
  // Vietnamese "giây" (second) starts like "giờ" (hour).
  if (unit.startsWith('giâ')) return 1;
  return DURATION_UNITS.find(([pattern]) => pattern.test(unit))?.[1] ?? SECONDS_PER_MINUTE;
}

function parseDurationParts(text: string): number | null {
  const parts = [...text.matchAll(DURATION_PART)];
  if (text === '' || parts.map(([part]) => part).join('') !== text) return null;
  return parts.reduce(
    (total, [, amount = '', unit = '']) =>
      total + (parseNumber(amount) ?? 0) * getUnitSeconds(unit),
    0,
  );
}

/** Reads a session's duration: seconds, `H:mm:ss`, or parts such as `1h 5m` in any language. */
export function parseSessionDuration(cell: string): number | null {
  const text = foldText(cell);
  const seconds = parseSignedNumber(text) ?? parseClockDuration(text) ?? parseDurationParts(text);
  return seconds === null ? null : Math.round(seconds);
}
