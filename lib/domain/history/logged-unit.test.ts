import { toLoadKg } from '../units';
import { inferWeightUnit } from './logged-unit';

it.each([
  [[60, 62.5, 13.75], 'kg', 'kg'],
  [[135, 225, 17.5], 'lb', 'lb'],
  [[220.46, 137.79, 88.18], 'lb', 'kg'],
  [[102.06, 61.23, 83.91], 'kg', 'lb'],
  [[0], 'kg', null],
] as const)('infers from the loads %j, exported in %s, the unit %s', (loads, unit, expected) => {
  expect(inferWeightUnit(loads.map((load) => toLoadKg(load, unit)))).toBe(expected);
});
