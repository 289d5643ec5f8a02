import { buildPerformance, buildTarget } from '@/dev/testing/builders/training-fixtures';
import { buildSessionExercise, SessionDriver, START_MS } from '@/dev/testing/session-driver';

import { getPhase, getSessionSummary } from './session-selectors';
import { getElapsedSec, isSessionStale } from './session-time';
import { startSession } from './start-session';

const THREE_HOURS_SEC = 3 * 3600;

function logSetAfter(seconds: number, sets = 3) {
  const driver = new SessionDriver([{ sets }]);
  driver.advanceClock(seconds);
  driver.completeSet();
  return driver;
}

it('repeats the plan of a past session', () => {
  const { session, settings } = new SessionDriver([{ sets: 4 }]).state;
  const source = { type: 'past_session', session } as const;
  const exercises = [buildSessionExercise('squat')];

  const { state } = startSession({
    sessionId: 'new',
    nowMs: START_MS,
    source,
    exercises,
    settings,
  });

  expect(state.session).toMatchObject({ id: 'new', workoutName: 'Full Body', plan: session.plan });
});

it.each([
  ['the workout', 'Seat 2', 'Seat 2'],
  ['the last session', null, 'Seat 4'],
])('takes the exercise note from %s', (_name, note, expected) => {
  const performances = [buildPerformance([], buildTarget({ note: 'Seat 4' }))];

  const driver = new SessionDriver([{ note }], { performances, bestSets: [] });

  expect(driver.currentSet?.entry.note).toBe(expected);
});

it('completes the session at the last set', () => {
  expect(logSetAfter(40, 1).state.session).toMatchObject({ status: 'completed', totalSec: 40 });
});

it('summarizes a session that finished early', () => {
  const driver = logSetAfter(40);

  driver.dispatch({ type: 'finish' });

  expect(getSessionSummary(driver.state)).toEqual({
    totalSec: 40,
    doneSetCount: 1,
    plannedSetCount: 3,
    volumeKg: 400,
    records: [],
  });
});

it('ignores a second finish', () => {
  const driver = logSetAfter(40);
  driver.dispatch({ type: 'finish' });

  expect(driver.dispatch({ type: 'finish' })).toEqual([]);
});

it('abandons a session that finishes without a set', () => {
  const driver = new SessionDriver([{}]);

  driver.dispatch({ type: 'finish' });

  expect(driver.state.session.status).toBe('abandoned');
});

it('deletes a discarded session', () => {
  const effects = new SessionDriver([{}]).dispatch({ type: 'discard' });

  expect(effects).toEqual([{ type: 'delete_session', sessionId: 'session' }]);
});

it('reopens the session on undo without counting the time on the summary', () => {
  const driver = logSetAfter(40, 1);
  driver.advanceClock(100);

  driver.dispatch({ type: 'undo_set', setLogId: driver.lastSetLogId });

  expect(getPhase(driver.state)).toBe('set');
  expect(getElapsedSec(driver.state, driver.nowMs)).toBe(40);
});

it.each([
  [THREE_HOURS_SEC, false],
  [THREE_HOURS_SEC + 1, true],
])('%d s after the last set, stale is %s', (seconds, expected) => {
  const driver = logSetAfter(40);

  expect(isSessionStale(driver.state, driver.nowMs + seconds * 1000)).toBe(expected);
});

it('finishes a stale session at the time of its last set', () => {
  const driver = logSetAfter(40);
  driver.advanceClock(10);
  driver.dispatch({ type: 'pause' });
  driver.advanceClock(2 * THREE_HOURS_SEC);

  driver.dispatch({ type: 'finish_stale' });

  expect(driver.state.session).toMatchObject({ endedAt: '2027-01-11T18:00:40.000Z', totalSec: 40 });
});

it('resumes a stale session without counting the absence', () => {
  const driver = logSetAfter(40);
  driver.advanceClock(2 * THREE_HOURS_SEC);

  driver.dispatch({ type: 'resume_stale' });

  expect(getElapsedSec(driver.state, driver.nowMs)).toBe(40);
  expect(isSessionStale(driver.state, driver.nowMs)).toBe(false);
});
