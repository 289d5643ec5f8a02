import { readdirSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { localeSchema } from '../src/schemas/enums.ts';
import { listContentKeys, readContentFile } from './content-files.ts';
import {
  exerciseFactsFileSchema,
  exerciseTextFileSchema,
  planTextFileSchema,
} from './content-schemas.ts';

const groups = listContentKeys('exercises');
const locales = readdirSync(new URL('locales', import.meta.url), { withFileTypes: true })
  .filter((entry) => entry.isDirectory())
  .map(({ name }) => name);

function readExerciseTexts(locale: string) {
  return groups.flatMap((group) =>
    Object.entries(
      readContentFile(`locales/${locale}/exercises/${group}.json`, exerciseTextFileSchema),
    ),
  );
}

function readPlanTexts(locale: string) {
  return Object.entries(readContentFile(`locales/${locale}/plans.json`, planTextFileSchema));
}

function readCueCounts(locale: string) {
  return new Map(
    readExerciseTexts(locale).map(([nameKey, text]) => [nameKey, text.formCues.length]),
  );
}

function readWorkoutKeys(locale: string) {
  return new Map(
    readPlanTexts(locale).map(([planKey, text]) => [planKey, Object.keys(text.workouts).sort()]),
  );
}

/** Removes differences of case, accents and punctuation. */
function normalizeName(name: string): string {
  return name
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\p{Mark}'’]/gu, '')
    .replace(/[^\p{Letter}\p{Number}]+/gu, ' ')
    .trim();
}

function findDuplicateNames(names: string[]): string[] {
  const normalizedNames = names.map(normalizeName);
  return normalizedNames.filter((name, index) => normalizedNames.indexOf(name) !== index);
}

describe.each(locales)('locale %s', (locale) => {
  it('is a supported locale', () => {
    expect(localeSchema.options).toContain(locale);
  });

  it.each(groups)('has text for exactly the exercises of group %s', (group) => {
    const facts = readContentFile(`exercises/${group}.json`, exerciseFactsFileSchema);
    const texts = readContentFile(
      `locales/${locale}/exercises/${group}.json`,
      exerciseTextFileSchema,
    );

    expect(Object.keys(texts).sort()).toEqual(facts.map(({ nameKey }) => nameKey).sort());
  });

  it('has the same cue counts as English', () => {
    expect(readCueCounts(locale)).toEqual(readCueCounts('en'));
  });

  it('ends no cue with a full stop', () => {
    const cues = readExerciseTexts(locale).flatMap(([, text]) => text.formCues);

    expect(cues.filter((cue) => cue.endsWith('.'))).toEqual([]);
  });

  it('has unique exercise names and aliases', () => {
    const names = readExerciseTexts(locale).flatMap(([, text]) => [text.name, ...text.aliases]);

    expect(findDuplicateNames(names)).toEqual([]);
  });

  it('has no name or alias that identifies a different exercise in English', () => {
    const nameKeysByEnglishName = new Map(
      readExerciseTexts('en').flatMap(([nameKey, text]) =>
        [text.name, ...text.aliases].map((name) => [normalizeName(name), nameKey]),
      ),
    );
    const conflictingNames = readExerciseTexts(locale).flatMap(([nameKey, text]) =>
      [text.name, ...text.aliases].filter((name) => {
        const englishNameKey = nameKeysByEnglishName.get(normalizeName(name));
        return englishNameKey !== undefined && englishNameKey !== nameKey;
      }),
    );

    expect(conflictingNames).toEqual([]);
  });

  it('has the same plan and workout keys as English', () => {
    expect(readWorkoutKeys(locale)).toEqual(readWorkoutKeys('en'));
  });

  it('has unique workout names within each plan', () => {
    const duplicateNames = readPlanTexts(locale).flatMap(([, text]) =>
      findDuplicateNames(Object.values(text.workouts)),
    );

    expect(duplicateNames).toEqual([]);
  });
});
