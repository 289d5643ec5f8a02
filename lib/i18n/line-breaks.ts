const NO_BREAK_SPACE = '\u00a0';
const DETAIL_SEPARATOR = ' · ';
/** The space after a number, as in "60 kg" and "11. Jan.", or before "×" or a final number. */
const SPACE_BESIDE_NUMBER = /(\d\.?) | (?=\d+$|×)/g;
/** Arabic is not abbreviated with a full stop, so this matches Latin letters only. */
const LONG_WORD = /([a-zß-öø-ÿ]{5})[a-zß-öø-ÿ]{2,}/gi;

/** Keeps each number in a line of `joinDetails` on the same line as the word that it belongs to. */
export function bindDetailNumbers(text: string): string {
  if (!text.includes(DETAIL_SEPARATOR)) return text;
  return text
    .split(DETAIL_SEPARATOR)
    .map((part) => part.replace(SPACE_BESIDE_NUMBER, `$1${NO_BREAK_SPACE}`))
    .join(DETAIL_SEPARATOR);
}

/** Shortens each word to six characters, for a cell so narrow that a longer word would break. */
export function abbreviateLongWords(text: string): string {
  return text.replace(LONG_WORD, '$1.');
}
