import { isInRange, readNumberInput, stepNumber } from './number-input';

const reps = { min: 1, max: 100 };
const load = { min: 0, max: 1000, allowsFraction: true, isOptional: true };

it.each([
  ['', null],
  ['65,5', 65.5],
  ['6x', NaN],
])('reads %p as %p', (text, expected) => {
  expect(readNumberInput(text)).toBe(expected);
});

it.each([
  [100, reps, true],
  [101, reps, false],
  [0, reps, false],
  [7.5, reps, false],
  [null, reps, false],
  [NaN, load, false],
  [null, load, true],
  [13.75, load, true],
])('checks %p against %j as %p', (value, range, expected) => {
  expect(isInRange(value, range)).toBe(expected);
});

it.each([
  [13.75, 2.5, load, 16.25],
  [2.5, -2.5, load, null],
  [null, 2.5, load, 2.5],
  [999, 2.5, load, 1000],
  [1, -1, reps, 1],
  [NaN, 1, reps, 1],
  [500, -1, reps, 100],
])('steps %p by %p in %j to %p', (value, delta, range, expected) => {
  expect(stepNumber(value, delta, range)).toBe(expected);
});
