import { describe, expect, it } from 'vitest';
import { z } from 'zod';
import { readContentFile, selectLocalized } from './content-files.ts';

describe('readContentFile', () => {
  it('names the file that fails validation', () => {
    expect(() => readContentFile('exercises/calves.json', z.string())).toThrow(
      'Invalid content file exercises/calves.json',
    );
  });
});

describe('selectLocalized', () => {
  const selectPlank = (file: Record<string, string>) => file.plank;

  it('omits a locale that lacks the key', () => {
    const files = { en: { plank: 'Plank' }, es: { plank: 'Plancha' }, de: {} };

    expect(selectLocalized(files, 'plank', selectPlank)).toStrictEqual({
      en: 'Plank',
      es: 'Plancha',
    });
  });

  it('throws when English lacks the key', () => {
    const files = { en: {}, es: { plank: 'Plancha' } };

    expect(() => selectLocalized(files, 'plank', selectPlank)).toThrow(
      'Missing English text for key "plank"',
    );
  });
});
