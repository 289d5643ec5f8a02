import { describe, expect, it } from 'vitest';
import { catalogSchema } from '../src/schemas/catalog.ts';
import { loadCatalogContent } from './load-content.ts';

describe('loadCatalogContent', () => {
  const { exercises, programs } = loadCatalogContent();

  it('returns rows that the catalog response schema accepts unchanged', () => {
    const updatedAt = '2027-01-01T00:00:00.000Z';
    const catalog = {
      exercises: exercises.map((exercise) => ({ ...exercise, updatedAt })),
      programs: programs.map((program) => ({ ...program, updatedAt })),
      nextCursor: updatedAt,
    };

    expect(catalogSchema.parse(catalog)).toEqual(catalog);
  });

  it('derives a unique id for every row', () => {
    const workouts = programs.flatMap((program) => program.workouts);
    const rows = [
      ...exercises,
      ...programs,
      ...workouts,
      ...workouts.flatMap((workout) => workout.exercises),
      ...programs.flatMap((program) => program.slots),
    ];

    expect(new Set(rows.map(({ id }) => id)).size).toBe(rows.length);
  });

  it('keeps the exercise ids that stored workouts and set logs reference', () => {
    const benchPress = exercises.find(({ nameKey }) => nameKey === 'barbell-bench-press');

    expect(benchPress?.id).toBe('55772f85-4774-59ff-9175-78e632a44d87');
  });
});
