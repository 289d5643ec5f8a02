import {
  addPlateSize,
  getMaxLoad,
  hasPlateSize,
  isValidPlateSet,
  removePlateSize,
  setPairCount,
} from './plate-editing';

const plateSet = {
  barLoad: 20,
  plates: [
    { load: 20, pairCount: 2 },
    { load: 1.25, pairCount: 1 },
  ],
};

it('inserts a new size in descending order', () => {
  expect(addPlateSize(plateSet, 5).plates.map(({ load }) => load)).toEqual([20, 5, 1.25]);
});

it('treats a size that displays like a listed one as a duplicate', () => {
  expect(hasPlateSize(plateSet, 1.251)).toBe(true);
});

it('removes only the given size', () => {
  expect(removePlateSize(plateSet, 20).plates).toEqual([{ load: 1.25, pairCount: 1 }]);
});

it('counts the bar and both plates of each pair in the maximum load', () => {
  expect(getMaxLoad(plateSet)).toBe(102.5);
});

it('accepts a size without pairs', () => {
  expect(isValidPlateSet(setPairCount(plateSet, 20, 0))).toBe(true);
});

it.each([null, NaN, 1.5, 21])('rejects the pairCount %p', (pairCount) => {
  expect(isValidPlateSet(setPairCount(plateSet, 20, pairCount))).toBe(false);
});

it.each([null, NaN, 101])('rejects the barLoad %p', (barLoad) => {
  expect(isValidPlateSet({ ...plateSet, barLoad })).toBe(false);
});
