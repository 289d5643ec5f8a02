import type { SessionPlanEntry } from '@/lib/api/generated/types.gen';

import type { BrokenRecord } from '../history/records';
import { getPlanVolumeKg } from '../set/volume';
import { getCurrentSlot } from './current-set';
import { countWorkingLogs, getSlots, isPlanDone, type SetSlot } from './session-plan';
import { getSessionRecords } from './session-records';
import type { SessionState } from './session-state';
import { isInProgress } from './session-time';

/** Which view to show. A pause (`pausedAtMs`) can cover any phase before `ended`. */
export type SessionPhase =
  | 'set'
  | 'timed_set'
  | 'rest'
  /** The exercise on screen has no pending set, but another one has. */
  | 'exercise_done'
  /** No set is pending: the lifter adds a set or an exercise, or finishes. */
  | 'plan_done'
  | 'empty'
  | 'ended';

/** Counts working sets only. */
export interface SetProgress {
  doneSetCount: number;
  plannedSetCount: number;
}

export interface EntryProgress extends SetProgress {
  entry: SessionPlanEntry;
  slots: SetSlot[];
  isCurrent: boolean;
}

export interface SessionSummary extends SetProgress {
  totalSec: number;
  volumeKg: number;
  records: BrokenRecord[];
}

export function getPhase(state: SessionState): SessionPhase {
  if (!isInProgress(state)) return 'ended';
  if (state.timer) return state.timer.kind;
  if (getCurrentSlot(state)) return 'set';
  if (state.session.plan.length === 0) return 'empty';
  return isPlanDone(state) ? 'plan_done' : 'exercise_done';
}

/** Returns one item for each plan entry, in the order of training. */
export function getEntryProgress(state: SessionState): EntryProgress[] {
  return state.session.plan.map((entry) => ({
    entry,
    slots: getSlots(state, entry),
    doneSetCount: countWorkingLogs(state, entry),
    plannedSetCount: entry.sets,
    isCurrent: entry.position === state.currentPosition,
  }));
}

export function getSetProgress(state: SessionState): SetProgress {
  const { plan } = state.session;
  return {
    doneSetCount: plan.reduce((total, entry) => total + countWorkingLogs(state, entry), 0),
    plannedSetCount: plan.reduce((total, entry) => total + entry.sets, 0),
  };
}

export function findLoggedSlot(state: SessionState, setLogId: string): SetSlot | null {
  const slots = state.session.plan.flatMap((entry) => getSlots(state, entry));
  return slots.find(({ log }) => log?.id === setLogId) ?? null;
}

/** Returns the slot of the most recently logged set, which the rest view can edit or undo. */
export function getLastLoggedSlot(state: SessionState): SetSlot | null {
  const lastLog = state.setLogs.at(-1);
  return lastLog ? findLoggedSlot(state, lastLog.id) : null;
}

export function getSessionSummary(state: SessionState): SessionSummary {
  const { plan, totalSec } = state.session;
  const volumeKg = getPlanVolumeKg(plan, state.setLogs);
  return { ...getSetProgress(state), totalSec, volumeKg, records: getSessionRecords(state) };
}
