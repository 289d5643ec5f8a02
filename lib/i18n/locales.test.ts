import { createI18n } from './create-i18n';
import { LOCALES } from './languages';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const MAX_TAB_NAME_LENGTH = 10;

/** Returns a [dotted key, text] pair for each string in `node`. */
function flattenTexts(node: object, prefix = ''): [string, string][] {
  return Object.entries(node).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : flattenTexts(value, `${prefix}${name}.`),
  );
}

function getTexts(locale: string): [string, string][] {
  return flattenTexts(createI18n(locale).getResourceBundle(locale, 'translation'));
}

function getPlaceholders(text: string): string[] {
  return text.match(/{{.*?}}/g) ?? [];
}

const englishTexts = new Map(getTexts('en'));

/** Returns the English keys, with each plural key in every plural category of `locale`. */
function getExpectedKeys(locale: string): string[] {
  const { pluralCategories } = new Intl.PluralRules(locale).resolvedOptions();
  const keys = [...englishTexts.keys()].flatMap((key) =>
    PLURAL_SUFFIX.test(key)
      ? pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`))
      : [key],
  );
  return [...new Set(keys)];
}

/** A plural category that English lacks has the placeholders of the English `_other` form. */
function getEnglishPlaceholders(key: string): string[] {
  const otherKey = key.replace(PLURAL_SUFFIX, '_other');
  return getPlaceholders(englishTexts.get(key) ?? englishTexts.get(otherKey) ?? '');
}

/** Arabic's singular and dual noun forms state the number, so they may omit the count. */
function getRequiredPlaceholders(locale: string, key: string): string[] {
  const isCountOptional = locale === 'ar' && /_(one|two)$/.test(key);
  const optionalPlaceholders = isCountOptional ? ['{{count}}', '{{formattedCount}}'] : [];
  return getEnglishPlaceholders(key).filter((name) => !optionalPlaceholders.includes(name));
}

function getDifference(items: string[], excludedItems: string[]): string[] {
  return items.filter((item) => !excludedItems.includes(item));
}

describe.each(LOCALES)('locale %s', (locale) => {
  const texts = getTexts(locale);
  const keys = texts.map(([key]) => key);

  it('has every English key, in each of its plural categories', () => {
    expect(getDifference(getExpectedKeys(locale), keys)).toEqual([]);
  });

  it('has no extra key', () => {
    // i18next takes a `_zero` form in any language; Portuguese would otherwise say "0 semana".
    const formKeys = keys.map((key) => key.replace(/_zero$/, '_other'));

    expect(getDifference(formKeys, getExpectedKeys(locale))).toEqual([]);
  });

  it('has no empty text', () => {
    expect(texts.filter(([, text]) => text.trim() === '')).toEqual([]);
  });

  it('keeps every placeholder', () => {
    const invalidTexts = texts.filter(([key, text]) =>
      getRequiredPlaceholders(locale, key).some((name) => !text.includes(name)),
    );

    expect(invalidTexts).toEqual([]);
  });

  it('has no unknown placeholder', () => {
    const invalidTexts = texts.filter(([key, text]) =>
      getPlaceholders(text).some((name) => !getEnglishPlaceholders(key).includes(name)),
    );

    expect(invalidTexts).toEqual([]);
  });

  it('has tab names that fit the tab bar', () => {
    const tabTexts = texts.filter(([key]) => key.startsWith('common.tabs.'));

    expect(tabTexts.filter(([, text]) => text.length > MAX_TAB_NAME_LENGTH)).toEqual([]);
  });
});

it('has a no-break space before French double punctuation', () => {
  expect(getTexts('fr').filter(([, text]) => /[^\u00a0][:;?!%]/.test(text))).toEqual([]);
});

describe('without a built-in Intl.PluralRules, as on Hermes', () => {
  const builtInPluralRules = Intl.PluralRules;

  afterEach(() => {
    Intl.PluralRules = builtInPluralRules;
  });

  it.each([
    [0, '0 تمارين'],
    [1, 'تمرين واحد'],
    [2, 'تمرينان'],
    [3, '3 تمارين'],
    [11, '11 تمرينًا'],
    [100, '100 تمرين'],
  ])('selects the Arabic plural form for count %i', (count, expected) => {
    delete Intl.PluralRules;
    jest.resetModules();
    const { t } = jest.requireActual('./create-i18n').createI18n('ar');

    expect(t('common.exerciseCount', { count })).toBe(expected);
  });
});
