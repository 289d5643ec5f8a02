import { parseNumber } from './parse-number';

it.each([
  ['65,5', 65.5],
  ['65.5', 65.5],
  ['٦٥٫٥', 65.5],
  ['۶۵٫۵', 65.5],
  [' 13.75 ', 13.75],
  [',5', 0.5],
  ['80.', 80],
  ['0', 0],
])('parses "%s" as %d', (text, expected) => {
  expect(parseNumber(text)).toBe(expected);
});

it.each(['', ' ', '.', '-5', '1e3', '0x10', '1,000.5', '8 0', '80kg', 'Infinity'])(
  'rejects "%s"',
  (text) => {
    expect(parseNumber(text)).toBeNull();
  },
);
