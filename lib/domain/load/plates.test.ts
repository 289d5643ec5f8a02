import fc from 'fast-check';

import { toDisplayLoad, toLoadKg } from '../units';
import { calculatePlates, getPlateSet } from './plates';

it.each([
  [20, 'kg', []],
  [60, 'kg', [20]],
  [82.5, 'kg', [25, 5, 1.25]],
  [180, 'kg', [25, 25, 25, 5]],
  [135, 'lb', [45]],
  [185, 'lb', [45, 25]],
  [320, 'lb', [45, 45, 45, 2.5]],
] as const)('loads %d %s as %j a side', (load, unit, platesPerSide) => {
  const loading = calculatePlates(load, getPlateSet(null, unit));

  expect(loading).toEqual({ platesPerSide, totalLoad: load, isExact: true });
});

it('loads a stored 225 lb as two 45s a side', () => {
  const load = toDisplayLoad(toLoadKg(225, 'lb'), 'lb');

  expect(calculatePlates(load, getPlateSet(null, 'lb')).platesPerSide).toEqual([45, 45]);
});

it.each([
  [62, 62.5],
  [61.25, 60],
  [10, 20],
])('offers the nearest load to %d kg, which is %d kg', (load, totalLoad) => {
  const loading = calculatePlates(load, getPlateSet(null, 'kg'));

  expect(loading).toMatchObject({ totalLoad, isExact: false });
});

describe('with one pair of 20s and two pairs of 15s', () => {
  const plates = [
    { load: 20, pairCount: 1 },
    { load: 15, pairCount: 2 },
  ];

  it('skips the heaviest plate when only lighter ones are exact', () => {
    expect(calculatePlates(80, { barLoad: 20, plates }).platesPerSide).toEqual([15, 15]);
  });

  it('uses no more pairs than there are', () => {
    expect(calculatePlates(200, { barLoad: 20, plates }).platesPerSide).toEqual([20, 15, 15]);
  });
});

it('is as near to the load as an exhaustive search', () => {
  const plate = fc.record({
    load: fc.constantFrom(0.5, 1.25, 2.5, 10, 15, 20, 25),
    pairCount: fc.nat(3),
  });
  const property = fc.property(fc.array(plate, { maxLength: 4 }), fc.nat(200), (plates, load) => {
    const pairs = plates.flatMap((item) => Array(item.pairCount).fill(2 * item.load));
    const totals = pairs.reduce((sums, pair) => sums.flatMap((sum) => [sum, sum + pair]), [20]);
    const smallestError = Math.min(...totals.map((total) => Math.abs(total - load)));

    const { totalLoad } = calculatePlates(load, { barLoad: 20, plates });

    expect(Math.abs(totalLoad - load)).toBe(smallestError);
  });

  fc.assert(property, { seed: 1, numRuns: 200 });
});
