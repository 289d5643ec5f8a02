// Android, iOS and browsers all order text by the Unicode bidirectional algorithm, so these
// invisible characters work in each of them, and in notifications. Never store their output.
const RIGHT_TO_LEFT_MARK = '\u200f';
const LEFT_TO_RIGHT_ISOLATE = '\u2066';
const RIGHT_TO_LEFT_ISOLATE = '\u2067';
const POP_ISOLATE = '\u2069';

const ARABIC_LETTER = /[\u0621-\u064a]/;
/** A letter of another script, or a left-to-right mark. */
const LEFT_TO_RIGHT_CHARACTER = /[^\P{L}\u0600-\u06ff]|\u200e/u;
const STARTS_WITH_ARABIC_LETTER = /^[^\p{L}\u200e\u2066]*[\u0621-\u064a]/u;
/** "82.5", "1,250" and "1:24" keep their order without an isolate. */
const PLAIN_NUMBER = /^[\d.,:]*$/;
/** The separators of `joinDetails` and of an Arabic list. */
const PART_SEPARATOR = / · |، /g;

/**
 * Returns `value` as a unit that neither reorders the Arabic text around it nor is reordered by
 * it. Without an Arabic letter, as in "Push (A)" or "8–12", the unit reads from left to right.
 */
export function isolateValue(value: string): string {
  if (PLAIN_NUMBER.test(value)) return value;
  if (!ARABIC_LETTER.test(value)) return LEFT_TO_RIGHT_ISOLATE + value + POP_ISOLATE;
  return LEFT_TO_RIGHT_CHARACTER.test(value) ? RIGHT_TO_LEFT_ISOLATE + value + POP_ISOLATE : value;
}

function isolateParts(text: string): string {
  const separators = text.match(PART_SEPARATOR);
  if (!separators) return text;
  return text
    .split(PART_SEPARATOR)
    .map((part, index) => isolateValue(part) + (separators[index] ?? ''))
    .join('');
}

/**
 * Makes `text` read from right to left, part by part, if it has an Arabic letter. A platform takes
 * the direction from the first letter, which is wrong for "Push A · 3 تمارين".
 */
export function setParagraphDirection(text: string): string {
  // A text without letters, such as "25 + 5", would take the platform's default direction.
  if (!ARABIC_LETTER.test(text))
    return LEFT_TO_RIGHT_CHARACTER.test(text) ? text : isolateValue(text);
  const paragraph = isolateParts(text);
  return STARTS_WITH_ARABIC_LETTER.test(paragraph) ? paragraph : RIGHT_TO_LEFT_MARK + paragraph;
}
