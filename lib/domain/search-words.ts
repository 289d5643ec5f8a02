/** Unicode decomposition leaves these unchanged, although people type their plain forms. */
const PLAIN_LETTERS: Record<string, string> = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  œ: 'oe',
  æ: 'ae',
  ٱ: 'ا',
  ى: 'ي',
  ی: 'ي',
  ة: 'ه',
  ک: 'ك',
};

const VARIANT_LETTER = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');

/** Returns lower-case words without accents or punctuation. Equal text names the same exercise. */
export function normalizeName(name: string): string {
  const words = name
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f\u064b-\u065f\u0640'’]/g, '')
    .replaceAll('ß', 'ss')
    .match(/[\p{L}\p{M}\p{N}\p{So}+]+/gu);
  return words?.join(' ') ?? name;
}

/** Returns the lower-case words of `text`, without accents, letter variants or punctuation. */
export function getSearchWords(text: string): string[] {
  const plainText = normalizeName(text).replace(
    VARIANT_LETTER,
    (letter) => PLAIN_LETTERS[letter] ?? letter,
  );
  return plainText.match(/[\p{L}\p{M}\p{N}\p{So}]+/gu) ?? [];
}
