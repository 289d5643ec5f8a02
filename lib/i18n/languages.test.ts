import { getFormattingTag, matchLocale } from './languages';

it.each([
  [['de-AT', 'en-US'], 'de'],
  [['ja-JP', 'pt-PT'], 'pt-BR'],
  [['ja-JP'], 'en'],
])('matches device languages %j to %s', (deviceTags, expected) => {
  expect(matchLocale(deviceTags)).toBe(expected);
});

it('formats with the regional variant that the device has of the chosen language', () => {
  expect(getFormattingTag('en', ['de-DE', 'en-GB'])).toBe('en-GB');
});
