import fc from 'fast-check';

import { getLoadStep, toDisplayLoad, toLoadKg } from './units';

it.each([
  [13.75, 'kg', 13.75],
  [102.0584, 'kg', 102.06],
  [100, 'lb', 220.5],
  [20, 'lb', 44],
] as const)('shows %d kg in %s as %d', (loadKg, unit, expected) => {
  expect(toDisplayLoad(loadKg, unit)).toBe(expected);
});

it('stores 225 lb with four decimals', () => {
  expect(toLoadKg(225, 'lb')).toBe(102.0584);
});

it('converts any half-pound value to kilograms and back', () => {
  const property = fc.property(fc.integer({ min: 0, max: 4409 }), (halfPounds) => {
    expect(toDisplayLoad(toLoadKg(halfPounds / 2, 'lb'), 'lb')).toBe(halfPounds / 2);
  });

  fc.assert(property, { seed: 1, numRuns: 2000 });
});

it.each([
  ['kg', ['barbell', 'bench'], 2.5],
  ['lb', ['barbell'], 5],
  ['kg', ['dumbbell', 'bench'], 2],
  ['kg', ['kettlebell'], 4],
  ['kg', [], 2.5],
] as const)('steps %s on %j by %d', (unit, equipment, expected) => {
  expect(getLoadStep(unit, equipment)).toBe(expected);
});
