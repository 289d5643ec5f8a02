import { expect, it } from 'vitest';
import { mergeSeed } from './merge-seed.ts';

const seeded = {
  names: { en: 'Squat' },
  animationPath: '/media/a.1.webp',
  defaultSets: 3,
  defaultReps: 5,
};
const bundled = {
  names: { en: 'Back Squat', de: 'Kniebeuge' },
  animationPath: '/media/a.2.webp',
  defaultSets: 3,
  defaultReps: 8,
};

it('takes the bundled version of an untouched row', () => {
  expect(mergeSeed({ stored: seeded, seeded, bundled })).toEqual(bundled);
});

it('keeps an edited locale and adds a new one', () => {
  const stored = { ...seeded, names: { en: 'Edited' } };

  expect(mergeSeed({ stored, seeded, bundled }).names).toEqual({ en: 'Edited', de: 'Kniebeuge' });
});

it('does not restore a locale that an editor removed', () => {
  const stored = { ...bundled, names: { en: 'Back Squat' } };

  expect(mergeSeed({ stored, seeded: bundled, bundled }).names).toEqual(stored.names);
});

it('keeps all interdependent fields once one is edited, and still delivers text and media', () => {
  const stored = { ...seeded, defaultSets: 4 };

  expect(mergeSeed({ stored, seeded, bundled })).toEqual({
    ...bundled,
    defaultSets: 4,
    defaultReps: 5,
  });
});

it('keeps an edited media path', () => {
  const stored = { ...seeded, animationPath: null };

  expect(mergeSeed({ stored, seeded, bundled }).animationPath).toBeNull();
});
