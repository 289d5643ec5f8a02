import { getBests, getBrokenRecords, getNewRecords, type BrokenRecord } from '../history/records';
import { getSessionExercise } from './session-plan';
import type { SessionState } from './session-state';

/** Returns the records that a set broke, given the history and the session's earlier sets. */
export function getSetRecords(state: SessionState, setLogId: string): BrokenRecord[] {
  const index = state.setLogs.findIndex(({ id }) => id === setLogId);
  const log = state.setLogs[index];
  if (!log) return [];
  const { history, trackingType } = getSessionExercise(state.exercises, log.exerciseId);
  const earlierSets = state.setLogs
    .slice(0, index)
    .filter(({ exerciseId }) => exerciseId === log.exerciseId);
  const sessionBests = getBests(earlierSets, trackingType);
  const beatenTypes = getBrokenRecords(log, sessionBests).map(({ type }) => type);
  return getBrokenRecords(log, getBests(history.bestSets, trackingType)).filter(
    ({ type }) => beatenTypes.includes(type) || !sessionBests.some((best) => best.type === type),
  );
}

/** Returns the session's best set for each record that it broke, grouped by exercise. */
export function getSessionRecords(state: SessionState): BrokenRecord[] {
  const exerciseIds = new Set(state.setLogs.map(({ exerciseId }) => exerciseId));
  return [...exerciseIds].flatMap((id) => {
    const { history, trackingType } = getSessionExercise(state.exercises, id);
    const sets = state.setLogs.filter(({ exerciseId }) => exerciseId === id);
    return getNewRecords(sets, history.bestSets, trackingType);
  });
}
