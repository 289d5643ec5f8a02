import { groupBy } from '@/lib/collections';
import { getSearchWords } from '@/lib/domain/search-words';

/** The Latin and the Arabic letters. */
const CODE_POINT_RANGES = [
  [0x41, 0x17f],
  [0x621, 0x6d3],
] as const;

const toPlainForm = (character: string) => getSearchWords(character)[0] ?? '';

let lettersByPlainForm: Map<string, string[]> | undefined;

function getLetterVariants(letter: string): string[] {
  lettersByPlainForm ??= groupBy(
    CODE_POINT_RANGES.flatMap(([first, last]) =>
      Array.from({ length: last - first + 1 }, (_, index) => String.fromCodePoint(first + index)),
    ).filter((character) => /\p{L}/u.test(character)),
    toPlainForm,
  );
  return (
    lettersByPlainForm.get(toPlainForm(letter)) ?? [letter.toLowerCase(), letter.toUpperCase()]
  );
}

function toCharacterPattern(character: string): string {
  if (/\p{L}/u.test(character)) return `[${character}${getLetterVariants(character).join('')}]`;
  return '*?['.includes(character) ? `[${character}]` : character;
}

/**
 * Returns a GLOB pattern that finds `word` anywhere in a text, ignoring case and accents.
 * SQLite's LIKE ignores case only in ASCII, and never accents.
 */
export function createSearchPattern(word: string): string {
  return `*${[...word.normalize('NFC')].map(toCharacterPattern).join('')}*`;
}
