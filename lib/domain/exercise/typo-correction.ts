/** A shorter term is one edit from too many unrelated words. */
const MIN_TERM_LENGTH = 4;

/**
 * True if one inserted, deleted, replaced or transposed letter makes `term` a prefix of `word`.
 * The first letter must be right, which rules out most words without copying a string.
 */
export function isMistypedPrefix(term: string, word: string): boolean {
  if (term.length < MIN_TERM_LENGTH || term[0] !== word[0]) return false;
  let index = 0;
  while (index < term.length && term[index] === word[index]) index += 1;
  const termRest = term.slice(index);
  const wordRest = word.slice(index);
  const transposed = termRest.charAt(1) + termRest.charAt(0) + termRest.slice(2);
  return (
    wordRest.startsWith(termRest.slice(1)) ||
    wordRest.startsWith(termRest, 1) ||
    wordRest.startsWith(termRest.slice(1), 1) ||
    wordRest.startsWith(transposed)
  );
}
