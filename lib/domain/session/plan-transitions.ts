import type { SessionPlanEntry } from '@/lib/api/generated/types.gen';
import { limits } from '@/lib/api/limits';

import { clampToRange } from '../number-input';
import { getLastNote } from './note-transitions';
import type { ActionOf, EntryTargets } from './session-action';
import {
  countWorkingLogs,
  findEntry,
  replaceEntry,
  replacePlan,
  updateEntryState,
} from './session-plan';
import type { SessionExercise, SessionState } from './session-state';
import { removePendingSets, showIfIdle } from './set-count-transitions';

const MAX_ENTRY_COUNT = limits.session.planEntryCount.max;
const MAX_POSITION = 999;

function getUnusedPosition(state: SessionState): number {
  return Math.max(-1, ...Object.keys(state.entryStates).map(Number)) + 1;
}

export function canAddExercise(state: SessionState): boolean {
  return state.session.plan.length < MAX_ENTRY_COUNT && getUnusedPosition(state) <= MAX_POSITION;
}

function createEntry(position: number, exercise: SessionExercise, targets: EntryTargets) {
  const { sets, reps, repsMax = null, targetSec, loadKg, restSec } = targets;
  const entry: SessionPlanEntry = {
    position,
    exerciseId: exercise.id,
    trackingType: exercise.trackingType,
    sets,
    reps,
    repsMax,
    targetSec,
    loadKg,
    restSec,
    warmupSetCount: 0,
    supersetGroup: null,
    note: getLastNote(exercise),
    progressionEnabled: true,
  };
  return entry;
}

function insertAt<Item>(items: readonly Item[], index: number, item: Item): Item[] {
  return [...items.slice(0, index), item, ...items.slice(index)];
}

/** History loaded in mid-session may include this session's sets, so the first copy is kept. */
function registerExercise(state: SessionState, exercise: SessionExercise, position: number) {
  const exercises = { [exercise.id]: exercise, ...state.exercises };
  return updateEntryState({ ...state, exercises }, position, {});
}

export function addExercise(state: SessionState, action: ActionOf<'add_exercise'>): SessionState {
  if (!canAddExercise(state)) return state;
  const entry = createEntry(getUnusedPosition(state), action.exercise, action.targets);
  const added = replacePlan(state, [...state.session.plan, entry]);
  return showIfIdle(registerExercise(added, action.exercise, entry.position), entry.position);
}

/** An exercise with logged sets stays in the plan with only those sets. */
export function removeExercise(state: SessionState, position: number): SessionState {
  return removePendingSets(state, position, (slots) => slots);
}

/** The replacement takes the remaining sets, the rest, the superset and, if it can, the rep target. */
export function swapExercise(state: SessionState, action: ActionOf<'swap_exercise'>): SessionState {
  const { position, exercise, targets } = action;
  const replaced = findEntry(state, position);
  if (!replaced || !canAddExercise(state)) return state;

  const { reps, repsMax, targetSec, restSec, supersetGroup, progressionEnabled } = replaced;
  const isSameMeasure =
    (replaced.trackingType === 'duration') === (exercise.trackingType === 'duration');
  const entry = {
    ...createEntry(getUnusedPosition(state), exercise, targets),
    ...(isSameMeasure && { reps, repsMax, targetSec }),
    sets: Math.max(1, replaced.sets - countWorkingLogs(state, replaced)),
    restSec,
    supersetGroup,
    progressionEnabled,
  };
  const { plan } = state.session;
  const inserted = replacePlan(state, insertAt(plan, plan.indexOf(replaced) + 1, entry));
  const swapped = removeExercise(registerExercise(inserted, exercise, entry.position), position);
  return state.currentPosition === position
    ? { ...swapped, currentPosition: entry.position }
    : swapped;
}

/** Before the first set, the session stays on whichever exercise is first. */
export function moveExercise(state: SessionState, action: ActionOf<'move_exercise'>): SessionState {
  const entry = findEntry(state, action.position);
  if (!entry) return state;
  const otherEntries = state.session.plan.filter((item) => item !== entry);
  const plan = insertAt(otherEntries, Math.max(0, action.toIndex), entry);
  const isAtStart =
    state.setLogs.length === 0 &&
    state.timer === null &&
    state.currentPosition === state.session.plan[0]?.position;
  const currentPosition = isAtStart ? (plan[0]?.position ?? null) : state.currentPosition;
  return { ...replacePlan(state, plan), currentPosition };
}

/** Applies from the exercise's next set. A rest that is running keeps its deadline. */
export function editRest(state: SessionState, action: ActionOf<'edit_rest'>): SessionState {
  const entry = findEntry(state, action.position);
  const restSec = clampToRange(action.restSec, limits.workoutExercise.restSec);
  return entry ? replaceEntry(state, { ...entry, restSec }) : state;
}
