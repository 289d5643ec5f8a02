import { SessionDriver, START_MS } from '@/dev/testing/session-driver';

import { getRemainingSec } from './session-time';

function startPlank() {
  const plank = { exerciseId: 'plank', reps: null, loadKg: null, targetSec: 45, restSec: 60 };
  const driver = new SessionDriver([plank, {}]);
  driver.startTimedSet();
  return driver;
}

it('schedules an alert for the end of the set', () => {
  const expected = { kind: 'timed_set', dueAtMs: START_MS + 45_000, exerciseId: 'plank' };

  expect(startPlank().alert).toEqual(expected);
});

it('logs the set and plays the tone at the deadline', () => {
  const driver = startPlank();

  driver.advanceClock(45);
  const effects = driver.dispatch({ type: 'tick' });

  expect(effects).toContainEqual({ type: 'play_tone' });
  expect(driver.state.setLogs).toMatchObject([{ actualSec: 45, actualReps: null }]);
});

it('logs the time held without pauses when stopped early', () => {
  const driver = startPlank();
  driver.advanceClock(20);
  driver.dispatch({ type: 'pause' });
  driver.advanceClock(100);

  driver.completeSet();

  expect(driver.state.setLogs).toMatchObject([{ targetSec: 45, actualSec: 20 }]);
});

it('counts the rest from the deadline when the lifter returns late', () => {
  const driver = startPlank();

  driver.advanceClock(55);
  driver.restart();

  expect(getRemainingSec(driver.state, driver.nowMs)).toBe(50);
});

it.each(['cancel_timed_set', 'go_to_next'] as const)('stops without a log on %s', (type) => {
  const driver = startPlank();

  driver.dispatch({ type });

  expect(driver.alert).toBeNull();
  expect(driver.state.setLogs).toEqual([]);
});
