import { getSearchWords } from '../search-words';
import type { ExerciseInfo } from './exercise-info';
import { isMistypedPrefix } from './typo-correction';

interface IndexEntry {
  exercise: ExerciseInfo;
  /** The name and each other name, without spaces. */
  joinedNames: Set<string>;
  nameTokens: string;
  keywordTokens: string;
  /** The words of every name, for matches inside a word. */
  allWords: string;
  /** Every name and keyword without spaces. One scan of it rules out most exercises. */
  joinedText: string;
  /** The distinct words of every name and keyword, for matches with a typo. */
  words: string[];
}

export type SearchIndex = readonly IndexEntry[];

/** A shorter term occurs inside too many unrelated words. */
const MIN_INFIX_LENGTH = 3;

/**
 * Returns the strings that a term may be a prefix of, each after a space: every word, and the
 * text from every word on without spaces ("pullup"). The endings let plurals match.
 */
function createTokens(words: readonly string[]): string {
  return words.map((word, index) => ` ${word}s ${word}es ${words.slice(index).join('')}s`).join('');
}

/**
 * Normalizes every name once, so that a search only compares strings. `getKeywords` returns
 * further terms that find an exercise, such as its muscle in the lifter's language.
 */
export function createSearchIndex(
  exercises: readonly ExerciseInfo[],
  getKeywords: (exercise: ExerciseInfo) => string[] = () => [],
): SearchIndex {
  return [...exercises]
    .sort((first, second) => first.popularityRank - second.popularityRank)
    .map((exercise) => {
      const names = [exercise.name, ...exercise.otherNames].map(getSearchWords);
      const keywords = getKeywords(exercise).map(getSearchWords);
      return {
        exercise,
        joinedNames: new Set(names.map((words) => words.join(''))),
        nameTokens: names.map(createTokens).join(''),
        keywordTokens: keywords.map(createTokens).join(''),
        allWords: names.flat().join(' '),
        joinedText: [...names, ...keywords].flat().join(''),
        words: [...new Set([...names, ...keywords].flat())],
      };
    });
}

/** Returns the tests for a match of `terms`, the closest kind of match first. */
function createMatchers(terms: readonly string[]): ((entry: IndexEntry) => boolean)[] {
  const joinedTerms = terms.join('');
  const prefixes = terms.map((term) => ` ${term}`);
  const joinedPrefix = ` ${joinedTerms}`;
  // German compounds ("Bankdrücken") and the Arabic article put a term inside a word.
  const isAnywhere = (entry: IndexEntry, prefix: string) =>
    entry.nameTokens.includes(prefix) ||
    entry.keywordTokens.includes(prefix) ||
    (prefix.length > MIN_INFIX_LENGTH && entry.allWords.includes(prefix.trimStart()));

  return [
    (entry) => entry.joinedNames.has(joinedTerms),
    (entry) => entry.nameTokens.includes(joinedPrefix),
    (entry) => prefixes.every((prefix) => entry.nameTokens.includes(prefix)),
    (entry) => prefixes.every((prefix) => isAnywhere(entry, prefix)),
  ];
}

/** True if every term but one starts a word of `entry`, and that one does so after one edit. */
function isMatchWithTypo(entry: IndexEntry, terms: readonly string[]): boolean {
  const isPrefix = (term: string) =>
    entry.joinedText.includes(term) && entry.words.some((word) => word.startsWith(term));
  const [mistypedTerm, ...otherMisses] = terms.filter((term) => !isPrefix(term));
  if (mistypedTerm === undefined || otherMisses.length > 0) return false;
  return entry.words.some((word) => isMistypedPrefix(mistypedTerm, word));
}

/**
 * Returns the exercises that match every word of `text`: the closest, then the most common, first.
 * If there are none, one word may have a typo.
 */
export function searchExercises(index: SearchIndex, text: string): ExerciseInfo[] {
  const terms = getSearchWords(text);
  if (terms.length === 0) return index.map((entry) => entry.exercise);

  const stems = terms.map((term) => term.replace(/e?s?$/, ''));
  const matchers = createMatchers(terms);
  const resultsByMatcher = matchers.map((): ExerciseInfo[] => []);
  for (const entry of index) {
    if (!stems.every((stem) => entry.joinedText.includes(stem))) continue;
    const matcherIndex = matchers.findIndex((isMatch) => isMatch(entry));
    if (matcherIndex !== -1) resultsByMatcher[matcherIndex]?.push(entry.exercise);
  }
  const results = resultsByMatcher.flat();
  if (results.length > 0) return results;
  return index.filter((entry) => isMatchWithTypo(entry, terms)).map((entry) => entry.exercise);
}
