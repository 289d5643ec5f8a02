import { parseNumber } from './parse-number';
import { roundToDecimals } from './units';

export interface NumberRange {
  min: number;
  max: number;
  allowsFraction?: boolean;
  /** An optional field may be empty, as the load of a bodyweight exercise is. */
  isOptional?: boolean;
}

/** Returns `null` for an empty field and `NaN` for text that is not a number. */
export function readNumberInput(text: string): number | null {
  return text.trim() === '' ? null : (parseNumber(text) ?? NaN);
}

export function isInRange(value: number | null, range: NumberRange): boolean {
  if (value === null) return range.isOptional === true;
  const hasValidPrecision = range.allowsFraction === true || Number.isInteger(value);
  return hasValidPrecision && value >= range.min && value <= range.max;
}

export function clampToRange(value: number, { min, max }: NumberRange): number {
  return Math.min(max, Math.max(min, value));
}

/** Adds `delta` within `range`. An optional field empties when it steps down to its minimum. */
export function stepNumber(value: number | null, delta: number, range: NumberRange): number | null {
  const start = value === null || Number.isNaN(value) ? 0 : value;
  const sum = roundToDecimals(start + delta, range.allowsFraction ? 2 : 0);
  if (range.isOptional && delta < 0 && (sum <= 0 || sum < range.min)) return null;
  return clampToRange(sum, range);
}
