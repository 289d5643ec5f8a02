import { getMonth, getMonthWeeks } from './calendar-month';

it('steps from the end of January to February', () => {
  expect(getMonth('2027-01-31', 1)).toBe('2027-02-01');
});

it('pads the first week back to its Monday', () => {
  const [firstWeek] = getMonthWeeks('2027-01-01');

  expect(firstWeek).toEqual([null, null, null, null, '2027-01-01', '2027-01-02', '2027-01-03']);
});

it('has 29 days in a leap February', () => {
  expect(getMonthWeeks('2028-02-01').flat().filter(Boolean)).toHaveLength(29);
});
