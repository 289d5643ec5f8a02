import { isExists } from 'date-fns/isExists';
import { isValid } from 'date-fns/isValid';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { foldText } from './cell-text';
import { findMonth } from './month-names';

export type DateOrder = 'dayFirst' | 'monthFirst';

export interface Timestamp {
  date: Date;
  /** The minute as the file states it, so the device's time zone does not change it. */
  minuteKey: string;
}

const MIN_YEAR = 1970;
const MAX_YEAR = 2099;
/** A date without a time is read as noon, which is on the same day in nearby time zones. */
const DEFAULT_HOUR = 12;

const ZONED_TIMESTAMP = /^\d{4}-\d\d-\d\d[t ]\d\d:\d\d(:\d\d(\.\d+)?)?(z|[+-]\d\d:?\d\d)$/;
const CLOCK_TIME = /(\d{1,2}):(\d\d)(?::(\d\d)(?:\.\d+)?)?|\s(\d{1,2})\.(\d\d)(?:\.(\d\d))?$/;
const AM_MARKER = /(?:^|[\s\d])(?:a\.? ?m\b|öö|π\.?μ|ص)|上午|凌晨|清晨|早上|午前|오전/;
const PM_MARKER = /(?:^|[\s\d])(?:p\.? ?m\b|ös|μ\.?μ|م(?:\s|$))|中午|下午|晚上|午後|오후/;
/** Chinese, Japanese, Korean and Vietnamese number their months. */
const NUMBERED_MONTH = /(\d{1,2}) ?[月월]|th(?:g|áng)? ?(\d{1,2})/;
/** Dates with dots are day-first in every locale, so only these separators leave the order open. */
const UNORDERED_DATE = /^(\d{1,2})[/-](\d{1,2})[/-]\d{2,4}(?:\D|$)/;

type DateParts = [year: number | undefined, month: number | undefined, day: number | undefined];

function readNumbers(text: string): number[] {
  return (text.match(/\d+/g) ?? []).map(Number);
}

function readNamedMonth(text: string): number | undefined {
  const words = text.match(/[\p{L}\p{M}]{2,}/gu) ?? [];
  const months = words.map(findMonth).filter((month) => month !== undefined);
  return months.length === 1 ? months[0] : undefined;
}

function readDateParts(text: string, order: DateOrder): DateParts | null {
  const numberedMonth = NUMBERED_MONTH.exec(text);
  const month = numberedMonth ? Number(numberedMonth[1] ?? numberedMonth[2]) : readNamedMonth(text);
  const numbers = readNumbers(text.replace(NUMBERED_MONTH, ' '));
  if (numbers.length !== (month === undefined ? 3 : 2)) return null;

  const [first = 0, second, third] = numbers;
  const isYearFirst = first > 31;
  if (month !== undefined) return isYearFirst ? [first, month, second] : [second, month, first];
  if (isYearFirst) return [first, second, third];
  const isMonthFirst = order === 'monthFirst' && UNORDERED_DATE.test(text.trim());
  return isMonthFirst ? [third, first, second] : [third, second, first];
}

function readClockTime(text: string): [hour: number, minute: number, second: number] {
  const match = CLOCK_TIME.exec(text);
  if (!match) return [DEFAULT_HOUR, 0, 0];
  const [hour = 0, minute = 0, second = 0] = readNumbers(match[0]);
  if (hour > 12) return [hour, minute, second];
  if (PM_MARKER.test(text)) return [(hour % 12) + 12, minute, second];
  return [AM_MARKER.test(text) ? hour % 12 : hour, minute, second];
}

function isSupportedYear(year: number): boolean {
  return year >= MIN_YEAR && year <= MAX_YEAR;
}

function parseZonedTimestamp(text: string): Timestamp | null {
  const date = parseISO(text.toUpperCase());
  if (!isValid(date) || !isSupportedYear(date.getUTCFullYear())) return null;
  return { date, minuteKey: `${date.toISOString().slice(0, 'yyyy-MM-ddTHH:mm'.length)}Z` };
}

/** Reads a date with an optional time. Without an offset, the time is the device's local time. */
export function parseTimestamp(cell: string, order: DateOrder): Timestamp | null {
  const text = foldText(cell);
  if (ZONED_TIMESTAMP.test(text)) return parseZonedTimestamp(text);

  const [statedYear, month, day] = readDateParts(text.replace(CLOCK_TIME, ' '), order) ?? [];
  if (statedYear === undefined || month === undefined || day === undefined) return null;
  const year = statedYear < 100 ? 2000 + statedYear : statedYear;
  const [hour, minute, second] = readClockTime(text);
  if (!isSupportedYear(year) || !isExists(year, month - 1, day)) return null;
  if (hour > 23 || minute > 59 || second > 59) return null;

  const date = new Date(year, month - 1, day, hour, minute, second);
  // Built from the stated hour, because a daylight saving gap moves `date` in some time zones.
  return { date, minuteKey: `${lightFormat(date, 'yyyy-MM-dd')}T${hour}:${minute}` };
}

/**
 * Returns the orders in which a date such as 3/2/2026 is valid, or null when the order makes no
 * difference to it.
 */
export function getPossibleDateOrders(cell: string): DateOrder[] | null {
  const [, first, second] = (UNORDERED_DATE.exec(foldText(cell)) ?? []).map(Number);
  if (first === undefined || second === undefined || first === second) return null;
  if (first > 12) return second > 12 ? null : ['dayFirst'];
  return second > 12 ? ['monthFirst'] : ['dayFirst', 'monthFirst'];
}
