import { SessionDriver, START_MS } from '@/dev/testing/session-driver';

import { getPhase } from './session-selectors';
import { getElapsedSec, getRemainingSec } from './session-time';

function startRest() {
  const driver = new SessionDriver([{ restSec: 90 }]);
  driver.completeSet();
  return driver;
}

it('leaves 30 s and the alert after the phone is locked for 60 s of 90', () => {
  const driver = startRest();

  driver.dispatch({ type: 'enter_background' });
  driver.advanceClock(60);
  driver.dispatch({ type: 'enter_foreground' });

  expect(getRemainingSec(driver.state, driver.nowMs)).toBe(30);
  expect(driver.alert?.dueAtMs).toBe(START_MS + 90_000);
});

it('plays the tone once at the deadline', () => {
  const driver = startRest();

  for (let second = 0; second < 95; second += 1) {
    driver.advanceClock(1);
    driver.dispatch({ type: 'tick' });
  }

  expect(driver.countEffects('play_tone')).toBe(1);
  expect(getPhase(driver.state)).toBe('set');
});

it('plays no tone when the lifter returns after the deadline', () => {
  const driver = startRest();

  driver.dispatch({ type: 'enter_background' });
  driver.advanceClock(91);
  driver.dispatch({ type: 'tick' });
  driver.dispatch({ type: 'enter_foreground' });

  expect(driver.countEffects('play_tone')).toBe(0);
  expect(getPhase(driver.state)).toBe('set');
});

it('moves the alert by 15 s', () => {
  const driver = startRest();

  driver.dispatch({ type: 'extend_rest' });

  expect(driver.alert?.dueAtMs).toBe(START_MS + 105_000);
});

it.each(['skip_rest', 'pause', 'finish', 'quit'] as const)('cancels the alert on %s', (type) => {
  const driver = startRest();

  driver.dispatch({ type });

  expect(driver.alert).toBeNull();
});

it('keeps one deadline after two sets in quick succession', () => {
  const driver = startRest();

  driver.advanceClock(1);
  driver.completeSet();

  expect(driver.state.timer?.endsAtMs).toBe(START_MS + 91_000);
  expect(driver.alert?.dueAtMs).toBe(START_MS + 91_000);
});

it('freezes both clocks during a pause', () => {
  const driver = startRest();
  driver.advanceClock(20);

  driver.dispatch({ type: 'pause' });
  driver.advanceClock(300);
  driver.dispatch({ type: 'resume' });

  expect(getElapsedSec(driver.state, driver.nowMs)).toBe(20);
  expect(driver.alert?.dueAtMs).toBe(driver.nowMs + 70_000);
});

it('skips a rest of 0', () => {
  const driver = new SessionDriver([{ restSec: 0 }]);

  driver.completeSet();

  expect(getPhase(driver.state)).toBe('set');
});

it.each([
  ['a set', [{ type: 'skip_rest' }, { type: 'edit_draft', values: { loadKg: 13.75 } }]],
  ['a rest', []],
  ['a pause', [{ type: 'pause' }]],
])('restores everything when the app is killed during %s', (_name, commands) => {
  const driver = startRest();
  commands.forEach((command) => driver.dispatch(command));
  const stateBefore = driver.state;

  driver.advanceClock(30);
  driver.restart();

  expect(driver.state).toEqual(stateBefore);
});
