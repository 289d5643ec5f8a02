import { groupAdjacent, groupBy, splitIntoBatches, toggleValue } from './collections';

it('groups items by key in their original order', () => {
  const groups = groupBy(['b1', 'a1', 'b2'], (item) => item.charAt(0));

  expect([...groups.values()]).toEqual([['b1', 'b2'], ['a1']]);
});

it('starts a new run when an earlier value returns', () => {
  const runs = groupAdjacent([1, 1, 2, 1], (previous, item) => previous === item);

  expect(runs).toEqual([[1, 1], [2], [1]]);
});

it('puts the remainder in a shorter last batch', () => {
  expect(splitIntoBatches([1, 2, 3], 2)).toEqual([[1, 2], [3]]);
});

it('toggles a value and keeps the order of the others', () => {
  expect(toggleValue(toggleValue(['a', 'b', 'c'], 'a'), 'a')).toEqual(['b', 'c', 'a']);
});
