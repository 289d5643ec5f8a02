import { isolateValue, setParagraphDirection } from './bidi';
import { createI18n, STORED_TEXT_OPTIONS } from './create-i18n';
import { createFormatters } from './formatters';
import { getFormattingTag, LOCALES } from './languages';

const RIGHT_TO_LEFT_MARK = '\u200f';
const isolateLeftToRight = (text) => `\u2066${text}\u2069`;
const isolateRightToLeft = (text) => `\u2067${text}\u2069`;

const RANGE_TARGET = { sets: 3, reps: 8, repsMax: 12, targetSec: null };

function createLocaleFormatters(locale) {
  const languageTag = getFormattingTag(locale, []);
  return createFormatters({ t: createI18n(locale).t, languageTag, weightUnit: 'kg' });
}

describe('isolateValue', () => {
  it.each(['Push (A)', '5x5', '8–12', '1st@example.com'])('reads %s from the left', (value) => {
    expect(isolateValue(value)).toBe(isolateLeftToRight(value));
  });

  it('reads a name in two scripts from the right', () => {
    expect(isolateValue('دفع A')).toBe(isolateRightToLeft('دفع A'));
  });

  it.each(['82.5', '1,250', '1:24', '60 كغ', ''])('leaves "%s" unchanged', (value) => {
    expect(isolateValue(value)).toBe(value);
  });
});

describe('setParagraphDirection', () => {
  it('keeps a count out of the Latin name before it', () => {
    expect(setParagraphDirection('Push A · 3 تمارين')).toBe(
      `${RIGHT_TO_LEFT_MARK}${isolateLeftToRight('Push A')} · 3 تمارين`,
    );
  });

  it('keeps adjacent Latin names in list order', () => {
    expect(setParagraphDirection('عقلة، Dip، Row')).toBe(
      `عقلة، ${isolateLeftToRight('Dip')}، ${isolateLeftToRight('Row')}`,
    );
  });

  it('marks an Arabic text whose first letter is Latin', () => {
    expect(setParagraphDirection('1RM التقديري')).toBe(`${RIGHT_TO_LEFT_MARK}1RM التقديري`);
  });

  it('reads a sum from the left', () => {
    expect(setParagraphDirection('25 + 5 + 1.25')).toBe(isolateLeftToRight('25 + 5 + 1.25'));
  });

  it.each(['60 كغ × 8، 8، 7', 'Felt strong.'])('leaves "%s" unchanged', (text) => {
    expect(setParagraphDirection(text)).toBe(text);
  });
});

describe('in Arabic', () => {
  const { t } = createI18n('ar');

  it('isolates a Latin name in a sentence', () => {
    expect(t('workouts.deleteTitle', { name: '5x5' })).toBe(`حذف ${isolateLeftToRight('5x5')}؟`);
  });

  it('isolates nothing in a stored text', () => {
    expect(t('workouts.copyName', { name: 'Push', ...STORED_TEXT_OPTIONS })).toBe('Push (نسخة)');
  });

  it('names the sets and isolates the rep range', () => {
    expect(createLocaleFormatters('ar').formatSetScheme(RANGE_TARGET)).toBe(
      `3 مجموعات × ${isolateLeftToRight('8–12')}`,
    );
  });

  it('keeps the plus sign on the left of an added load', () => {
    const text = createLocaleFormatters('ar').formatTrackedLoad(10, 'bodyweight_reps');

    expect(setParagraphDirection(text)).toBe(`${RIGHT_TO_LEFT_MARK}\u200e+10 كغ`);
  });
});

it.each(LOCALES.filter((locale) => locale !== 'ar'))('isolates nothing in %s', (locale) => {
  expect(createLocaleFormatters(locale).formatSetScheme(RANGE_TARGET)).toBe('3 × 8–12');
});
