import { format } from 'date-fns/format';
import * as locales from 'date-fns/locale';
import { parseTimestamp } from './timestamps';

const LANGUAGES = (
  'enUS es fr de ptBR pt it nl ca pl cs sk hu ro tr sv da nb fi id ms ru uk el ar he hi ja ko ' +
  'zhCN zhTW vi'
).split(' ') as (keyof typeof locales)[];

const dates = Array.from({ length: 12 }, (_, month) => new Date(2026, month, 7, month * 2, 14));
const parseDate = (text: string) => parseTimestamp(text, 'dayFirst')?.date;

it.each(LANGUAGES)('reads the abbreviated months of %s', (language) => {
  const texts = dates.map((date) =>
    format(date, 'd MMM yyyy, HH:mm', { locale: locales[language] }),
  );

  expect(texts.map(parseDate)).toEqual(dates);
});

it.each('en-US es-MX fr de pt-BR it nl pl tr ru uk ar-EG hi ja ko zh zh-TW vi'.split(' '))(
  'reads the medium date format of %s',
  (language) => {
    const formatter = new Intl.DateTimeFormat(language, {
      day: 'numeric',
      month: 'short',
      year: 'numeric',
      hour: 'numeric',
      minute: '2-digit',
    });

    expect(dates.map((date) => parseDate(formatter.format(date)))).toEqual(dates);
  },
);

it('reads a date without a time as noon', () => {
  expect(parseDate('2026-04-07')).toEqual(new Date(2026, 3, 7, 12));
});

it.each(['46083.75', '7 Xyz 2026', '2026-04-07 25:00', '1899-12-31', ''])(
  'refuses "%s"',
  (text) => {
    expect(parseDate(text)).toBeUndefined();
  },
);
