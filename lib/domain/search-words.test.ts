import { getSearchWords } from './search-words';

it.each([
  ['Pull-Up', ['pull', 'up']],
  ['Farmer’s Carry', ['farmers', 'carry']],
  ['Développé COUCHÉ', ['developpe', 'couche']],
  ['Gesäß', ['gesass']],
  ['Markløft', ['markloft']],
  ['Wiosłowanie', ['wioslowanie']],
  ['Cœur', ['coeur']],
])('splits %s into plain words', (text, expectedWords) => {
  expect(getSearchWords(text)).toEqual(expectedWords);
});

it.each([
  ['hamza on alef', 'أمامي', 'امامي'],
  ['teh marbuta', 'رفعة', 'رفعه'],
  ['alef maksura', 'أعلى', 'اعلي'],
  ['vowel marks and tatweel', 'ضَغـط', 'ضغط'],
])('ignores the Arabic variant %s', (_variantName, text, plainText) => {
  expect(getSearchWords(text)).toEqual([plainText]);
});

it.each(['', '  ', '-', '(*'])('finds no words in "%s"', (text) => {
  expect(getSearchWords(text)).toEqual([]);
});
