import { z } from 'zod';

export const UUID_PATTERN =
  /^[0-9a-f]{8}-[0-9a-f]{4}-[1-8][0-9a-f]{3}-[89ab][0-9a-f]{3}-[0-9a-f]{12}$/;
// PostgreSQL stores neither NUL nor an unpaired surrogate.
const UNSTORABLE_CHARACTER_PATTERN = /[\0\p{Surrogate}]/u;
const MIN_DATE = '1900-01-01';

export const idSchema = z.string().regex(UUID_PATTERN, 'Expected a lower-case UUID');

export const dateSchema = z.iso
  .date()
  .refine((date) => date >= MIN_DATE, `Expected a date on or after ${MIN_DATE}`);

export const datetimeSchema = z.iso
  .datetime({ precision: 3 })
  .refine((datetime) => datetime >= MIN_DATE, `Expected a datetime on or after ${MIN_DATE}`);

export function createTextSchema(maxLength: number, minLength = 1) {
  return z
    .string()
    .min(minLength)
    .max(maxLength)
    .refine(
      (text) => !UNSTORABLE_CHARACTER_PATTERN.test(text),
      'Expected text without NUL characters or unpaired surrogates',
    );
}

export function createIntegerSchema(min: number, max: number) {
  return z.int().min(min).max(max);
}

/** A request may omit the field; a response always has it. */
export function defaultToNull<Schema extends z.ZodType>(schema: Schema) {
  return schema.nullable().default(null);
}

export function hasUniqueValues(values: readonly unknown[]): boolean {
  return new Set(values).size === values.length;
}

export const weekdaySchema = createIntegerSchema(1, 7).describe('1 is Monday, 7 is Sunday');
export const loadKgSchema = z.number().min(0).max(1000);
