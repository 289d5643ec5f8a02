import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import { localeSchema, type Locale } from '../src/schemas/enums.ts';

/** English is required; another locale is absent until it is translated. */
type Localized<T> = { en: T } & Partial<Record<Locale, T>>;

function resolveContentPath(relativePath: string): string {
  return path.join(import.meta.dirname, relativePath);
}

export function hasContentFile(relativePath: string): boolean {
  return existsSync(resolveContentPath(relativePath));
}

/** Returns the sorted base names of the JSON files in `directory`. */
export function listContentKeys(directory: string): string[] {
  return readdirSync(resolveContentPath(directory))
    .filter((fileName) => fileName.endsWith('.json'))
    .map((fileName) => path.basename(fileName, '.json'))
    .sort();
}

export function readContentFile<T>(relativePath: string, schema: z.ZodType<T>): T {
  const result = schema.safeParse(
    JSON.parse(readFileSync(resolveContentPath(relativePath), 'utf8')),
  );
  if (!result.success) {
    throw new Error(`Invalid content file ${relativePath}:\n${z.prettifyError(result.error)}`);
  }
  return result.data;
}

/** Reads locales/<locale>/<relativePath> for every locale that has the file. */
export function readLocalizedFile<T>(relativePath: string, schema: z.ZodType<T>): Localized<T> {
  const files: Localized<T> = { en: readContentFile(`locales/en/${relativePath}`, schema) };
  for (const locale of localeSchema.exclude(['en']).options) {
    const localePath = `locales/${locale}/${relativePath}`;
    if (hasContentFile(localePath)) files[locale] = readContentFile(localePath, schema);
  }
  return files;
}

/** Selects one value from each locale's file. `key` identifies the value in the error message. */
export function selectLocalized<File, Value>(
  files: Localized<File>,
  key: string,
  select: (file: File) => Value | undefined,
): Localized<Value> {
  const englishValue = select(files.en);
  if (englishValue === undefined) throw new Error(`Missing English text for key "${key}"`);

  const values: Localized<Value> = { en: englishValue };
  for (const locale of localeSchema.options) {
    const file = files[locale];
    const value = file && select(file);
    if (value !== undefined) values[locale] = value;
  }
  return values;
}
