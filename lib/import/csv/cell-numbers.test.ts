import { parseSessionDuration, readNumber } from './cell-numbers';

it.each([
  ['62,5', 62.5],
  ['6.25E+01', 62.5],
  ['６２', 62],
  ['٦٢٫٥', 62.5],
  [' ', null],
])('reads the number "%s"', (cell, expected) => {
  expect(readNumber(cell)).toBe(expected);
});

it.each([
  ['1h 5m', 3900],
  ['31min', 1860],
  ['55s', 55],
  ['1 Std. 5 Min.', 3900],
  ['1ч 5мин', 3900],
  ['1小时5分钟', 3900],
  ['1시간 5분', 3900],
  ['١س ٥د', 3900],
  ['1sa 5dk', 3900],
  ['1:05:00', 3900],
  ['3900', 3900],
  ['3 900', null],
  ['long', null],
])('reads the session duration "%s"', (cell, expected) => {
  expect(parseSessionDuration(cell)).toBe(expected);
});
