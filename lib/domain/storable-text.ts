/** PostgreSQL stores neither. With the `u` flag, the range matches only unpaired surrogates. */
const UNSTORABLE_CHARACTERS = /[\0\ud800-\udfff]/gu;

export function isStorableText(text: string): boolean {
  return text.search(UNSTORABLE_CHARACTERS) === -1;
}

/** Removes NUL characters and unpaired surrogates. */
export function toStorableText(text: string): string {
  return text.replace(UNSTORABLE_CHARACTERS, '');
}
