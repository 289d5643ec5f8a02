import { buildPerformance, buildSets } from '@/dev/testing/builders/training-fixtures';
import { SessionDriver } from '@/dev/testing/session-driver';

import { getSetRecords } from './session-records';
import { getLastLoggedSlot, getPhase, getSessionSummary } from './session-selectors';

const lastSets = buildSets(80, [5, 5, 5]);
const history = { performances: [buildPerformance(lastSets)], bestSets: lastSets };

it.each([90, 0])('logs one set on a double tap with %d s of rest', (restSec) => {
  const driver = new SessionDriver([{ restSec }]);
  const set = driver.currentSet.key;

  driver.dispatch({ type: 'complete_set', set, setLogId: 'first' });
  const effects = driver.dispatch({ type: 'complete_set', set, setLogId: 'second' });

  expect(effects).toEqual([]);
  expect(driver.state.setLogs).toHaveLength(1);
});

it('starts the rest and keeps the reps after a load edit', () => {
  const driver = new SessionDriver([{}]);

  driver.completeSet({ loadKg: 13.75 });

  expect(driver.state.setLogs).toMatchObject([{ loadKg: 13.75, actualReps: 5 }]);
  expect(getPhase(driver.state)).toBe('rest');
});

it('keeps the suggested load as the target after a lighter set', () => {
  const driver = new SessionDriver([{ loadKg: 20 }], history);

  driver.completeSet({ loadKg: 70 });

  expect(driver.currentSet).toMatchObject({ target: { loadKg: 82.5 }, values: { loadKg: 70 } });
});

it("follows last time's ramp in the target load", () => {
  const rampSets = [60, 70, 80].flatMap((loadKg) => buildSets(loadKg, [4]));
  const driver = new SessionDriver([{}], {
    performances: [buildPerformance(rampSets)],
    bestSets: [],
  });

  driver.completeSet({ loadKg: 40 });
  driver.completeSet({ loadKg: 40 });

  expect(driver.currentSet?.target.loadKg).toBe(80);
});

it('raises the target by a suggested rep', () => {
  const performances = [buildPerformance(buildSets(0, [5, 5, 5]))];
  const driver = new SessionDriver([{ loadKg: null }], { performances, bestSets: [] });

  driver.completeSet();

  expect(driver.currentSet?.target.reps).toBe(6);
});

it('keeps logged values within what the API accepts', () => {
  const driver = new SessionDriver([{}]);

  driver.completeSet({ loadKg: 5000, actualReps: NaN, rpe: 11 });

  expect(driver.state.setLogs).toMatchObject([{ loadKg: 1000, actualReps: 5, rpe: 10 }]);
});

it('returns to an undone set with its values', () => {
  const driver = new SessionDriver([{}]);
  driver.completeSet({ loadKg: 70, actualReps: 0, rpe: 9.5 });

  driver.dispatch({ type: 'undo_set', setLogId: driver.lastSetLogId });

  expect(driver.currentSet).toMatchObject({
    number: 1,
    values: { loadKg: 70, actualReps: 0, rpe: 9.5 },
  });
});

it('names the last logged set during the rest', () => {
  const driver = new SessionDriver([{ warmupSetCount: 1 }]);

  driver.completeSets(3);

  expect(getLastLoggedSlot(driver.state)).toMatchObject({ setIndex: 2, number: 2 });
});

it('leads through warm-up sets to the suggested load', () => {
  const driver = new SessionDriver([{ warmupSetCount: 2 }], history);

  driver.completeSets(3);

  expect(driver.state.setLogs).toMatchObject([
    { setType: 'warmup', loadKg: 40 },
    { setType: 'warmup', loadKg: 62.5 },
    { setType: 'normal', loadKg: 82.5 },
  ]);
});

it('recounts the plan when a set is changed to a warm-up', () => {
  const driver = new SessionDriver([{}]);

  driver.completeSet({ setType: 'warmup' });

  expect(driver.currentSet).toMatchObject({ isWarmup: false, number: 1, count: 2 });
});

it('returns to the last load when the suggestion is dismissed', () => {
  const driver = new SessionDriver([{}], history);

  driver.dispatch({ type: 'dismiss_suggestion', position: 0 });

  expect(driver.currentSet).toMatchObject({ suggestion: null, values: { loadKg: 80 } });
});

it('marks only the first set at a new load as a record', () => {
  const driver = new SessionDriver([{}], history);

  driver.completeSets(2);

  const recordCounts = driver.state.setLogs.map(({ id }) => getSetRecords(driver.state, id).length);
  expect(recordCounts).toEqual([2, 0]);
});

it('removes a false record when a mistyped load is corrected in the summary', () => {
  const driver = new SessionDriver([{ sets: 1 }], history);
  driver.completeSet({ loadKg: 800 });
  expect(getSessionSummary(driver.state).records).not.toEqual([]);

  driver.dispatch({ type: 'edit_set', setLogId: driver.lastSetLogId, values: { loadKg: 80 } });

  expect(getSessionSummary(driver.state).records).toEqual([]);
});
