import {
  buildPerformance,
  buildSet,
  buildSets,
  buildTarget,
  KG_BARBELL,
  LB_BARBELL,
} from '@/dev/testing/builders/training-fixtures';

import { toLoadKg } from '../units';
import { getPrefill } from './prefill';

function getAmounts(lastSets, targetOverrides = {}, inputOverrides = {}) {
  const target = buildTarget({ loadKg: 50, ...targetOverrides });
  const performances = lastSets.length > 0 ? [buildPerformance(lastSets, target)] : [];
  return getPrefill({ target, performances, context: KG_BARBELL, ...inputOverrides }).amounts;
}

const success = buildSets(80, [5, 5, 5]);
const ramp = [buildSet(60, 5), buildSet(70, 5), buildSet(80, 5)];

it.each([
  ['a target edited since last time', success, '2027-01-05T08:00:00.000Z', 50],
  ['the suggestion over an older edit', success, '2027-01-01T08:00:00.000Z', 82.5],
  ['the last load without a suggestion', buildSets(80, [5, 5, 4]), null, 80],
  ['the target without history', [], null, 50],
  ['the raised start of a ramp', ramp, null, 62.5],
])('prefills the first set with %s', (_name, lastSets, loadEditedAt, expected) => {
  expect(getAmounts(lastSets, { loadEditedAt }).loadKg).toBe(expected);
});

it('prefills the last load when the suggestion is dismissed', () => {
  expect(getAmounts(success, {}, { isSuggestionDismissed: true }).loadKg).toBe(80);
});

it.each([
  ['the load just used', success, [buildSet(75, 5)], 75],
  ['the next step of the ramp', ramp, [buildSet(62.5, 5)], 72.5],
  ['the load just used beyond the ramp', ramp, ramp, 80],
  ['the load before a drop set', success, [success[0], buildSet(50, 8, { setType: 'drop' })], 80],
])('prefills a later set with %s', (_name, lastSets, loggedSets, expected) => {
  expect(getAmounts(lastSets, {}, { loggedSets }).loadKg).toBe(expected);
});

it('follows a ramp in exact pounds', () => {
  const [first, second, logged] = [135, 185, 140].map((load) => buildSet(toLoadKg(load, 'lb'), 5));

  const amounts = getAmounts([first, second], {}, { context: LB_BARBELL, loggedSets: [logged] });

  expect(amounts.loadKg).toBe(toLoadKg(190, 'lb'));
});

it.each([
  ["last time's reps inside the range", [7, 6, 6], 7],
  ['the bottom of the range after a miss', [3, 3, 3], 5],
  ['the bottom of the range at a new load', [8, 8, 8], 5],
])('prefills %s', (_name, repCounts, expected) => {
  expect(getAmounts(buildSets(80, repCounts), { repsMax: 8 }).actualReps).toBe(expected);
});

describe('a light day whose load was edited before the last heavy day', () => {
  const input = {
    target: buildTarget({ reps: 12, loadKg: 50, loadEditedAt: '2027-01-01T08:00:00.000Z' }),
    performances: [buildPerformance(ramp)],
    context: KG_BARBELL,
  };

  it('starts at its own load', () => {
    expect(getPrefill(input).amounts.loadKg).toBe(50);
  });

  it("does not follow the heavy day's ramp", () => {
    expect(getPrefill({ ...input, loggedSets: [buildSet(50, 12)] }).amounts.loadKg).toBe(50);
  });
});
