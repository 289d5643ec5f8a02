import { assignCell, copyWeekForward, countLostSlots } from './program-grid';

const monday = { week: 1, weekday: 1, workoutId: 'push' };
const laterTuesday = { week: 3, weekday: 2, workoutId: 'pull' };

it("replaces a cell's workout", () => {
  expect(assignCell([monday], { week: 1, weekday: 1 }, 'legs')).toEqual([
    { ...monday, workoutId: 'legs' },
  ]);
});

it('makes a cell a rest day', () => {
  expect(assignCell([monday, laterTuesday], monday, null)).toEqual([laterTuesday]);
});

it('makes every later week the same as the copied one', () => {
  expect(copyWeekForward([monday, laterTuesday], 1, 3)).toEqual([
    monday,
    { ...monday, week: 2 },
    { ...monday, week: 3 },
  ]);
});

it('leaves the weeks before the copied one alone', () => {
  expect(copyWeekForward([monday, laterTuesday], 3, 4)).toEqual([
    monday,
    laterTuesday,
    { ...laterTuesday, week: 4 },
  ]);
});

it('counts only the slots that a copy changes', () => {
  const slots = [monday, { ...monday, week: 2 }, laterTuesday];

  expect(countLostSlots(slots, copyWeekForward(slots, 1, 3))).toBe(1);
});
