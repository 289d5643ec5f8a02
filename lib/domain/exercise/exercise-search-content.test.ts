import { loadCatalogExercises } from '@/dev/testing/catalog-content';
import type { Locale } from '@/lib/api/generated/types.gen';
import { zLocale } from '@/lib/api/generated/zod.gen';

import { describeCatalogExercise } from './exercise-info';
import { createSearchIndex, searchExercises } from './exercise-search';

const catalog = loadCatalogExercises();

function createCatalogIndex(locale: Locale) {
  return createSearchIndex(catalog.map((exercise) => describeCatalogExercise(exercise, locale)));
}

it.each<[Locale, string, string]>([
  ['en', 'squat', 'barbell-back-squat'],
  ['en', 'sq', 'barbell-back-squat'],
  ['en', 'bench', 'barbell-bench-press'],
  ['en', 'pullup', 'pull-up'],
  ['en', 'push ups', 'push-up'],
  ['en', 'rdl', 'barbell-romanian-deadlift'],
  ['en', 'ohp', 'barbell-overhead-press'],
  ['en', 't bar', 't-bar-row'],
  ['de', 'squat', 'barbell-back-squat'],
  ['de', 'bankdrucken', 'barbell-bench-press'],
  ['es', 'sentadilla', 'barbell-back-squat'],
  ['pt-BR', 'agachamento', 'barbell-back-squat'],
  ['ar', 'سكوات', 'barbell-back-squat'],
])('in %s, "%s" ranks %s first', (locale, text, expectedNameKey) => {
  const [firstResult] = searchExercises(createCatalogIndex(locale), text);
  expect(catalog.find(({ id }) => id === firstResult?.id)?.nameKey).toBe(expectedNameKey);
});

it.each(zLocale.options)('in %s, each exercise ranks first for its own name', (locale) => {
  const index = createCatalogIndex(locale);
  const outrankedNames = searchExercises(index, '')
    .filter((exercise) => searchExercises(index, exercise.name)[0] !== exercise)
    .map((exercise) => exercise.name);
  expect(outrankedNames).toEqual([]);
});
