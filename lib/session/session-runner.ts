import { createStore } from 'zustand/vanilla';

import type { TableName, UserDatabase } from '@/lib/db/database';
import type { ExerciseInfo } from '@/lib/domain/exercise/exercise-info';
import { reduceSession } from '@/lib/domain/session/reduce-session';
import type { SessionAction, SessionCommand } from '@/lib/domain/session/session-action';
import type { SessionEffect } from '@/lib/domain/session/session-effects';
import type { SessionState } from '@/lib/domain/session/session-state';
import { isInProgress } from '@/lib/domain/session/session-time';
import { startSession } from '@/lib/domain/session/start-session';
import type { Services } from '@/lib/services/services';
import { createTaskQueue } from '@/lib/task-queue';

import { runDeviceEffect, type DeviceEffectOptions } from './device-effects';
import { loadInsertion, loadStartInput, type StartRequest } from './session-sources';
import {
  CLOSING_CHANGE,
  getExternalChange,
  loadActiveState,
  saveChange,
  type SessionChange,
} from './session-storage';

/** The delay before a countdown whose end could not be saved is ended again. */
const TICK_RETRY_DELAY_MS = 3000;

interface SessionRunnerOptions extends DeviceEffectOptions {
  services: DeviceEffectOptions['services'] &
    Pick<Services, 'clock' | 'createId' | 'appLifecycle' | 'keepAwake' | 'crashReporter'>;
  database: UserDatabase;
  getExercise: (exerciseId: string) => ExerciseInfo;
  onStorageError: (error: unknown) => void;
}

type GetChange = (
  state: SessionState | null,
) => Promise<SessionChange | null> | SessionChange | null;

type InsertionCommand = { type: 'add_exercise' } | { type: 'swap_exercise'; position: number };

/** A session that is quit or discarded has no summary, so it is closed at once. */
function getActionChange(previous: SessionState, action: SessionAction): SessionChange | null {
  const { state, effects } = reduceSession(previous, action);
  if (state === previous) return null;
  return { state: state.session.status === 'abandoned' ? null : state, effects };
}

/**
 * Runs the device's session. Steps run one at a time, and `store` changes only after a step is
 * committed. Each method resolves to false, with `store` unchanged, if storage fails.
 */
export function createSessionRunner(options: SessionRunnerOptions) {
  const { database, services } = options;
  const { clock, appLifecycle, keepAwake, crashReporter } = services;
  const store = createStore<SessionState | null>(() => null);
  const enqueueTask = createTaskQueue();
  const getNowMs = () => clock.getNow().getTime();
  let tickTimeout: ReturnType<typeof setTimeout> | undefined;
  let isDisposed = false;

  function runEffect(effect: SessionEffect) {
    runDeviceEffect(options, effect).catch((error) => crashReporter.captureError(error));
  }

  function scheduleTick(minDelayMs: number) {
    clearTimeout(tickTimeout);
    const state = store.getState();
    if (isDisposed || !state?.timer || state.pausedAtMs !== null) return;
    if (!appLifecycle.isInForeground()) return;
    // `isInBackground` is still set if saving the return to the foreground failed.
    const type = state.isInBackground ? 'enter_foreground' : 'tick';
    const delayMs = Math.max(minDelayMs, state.timer.endsAtMs - getNowMs());
    tickTimeout = setTimeout(() => dispatch({ type }), delayMs);
  }

  function runStep(getChange: GetChange): Promise<boolean> {
    return enqueueTask(async () => {
      if (isDisposed) return false;
      try {
        const change = await getChange(store.getState());
        if (change) await database.write((tx) => saveChange(tx, change));
        if (change && !isDisposed) {
          store.setState(change.state, true);
          change.effects.forEach(runEffect);
        }
        scheduleTick(0);
        return true;
      } catch (error) {
        if (!isDisposed) options.onStorageError(error);
        scheduleTick(TICK_RETRY_DELAY_MS);
        return false;
      }
    });
  }

  function dispatch(command: SessionCommand): Promise<boolean> {
    const action = { ...command, nowMs: getNowMs() };
    return runStep((state) => state && getActionChange(state, action));
  }

  function insertExercise(exerciseId: string, command: InsertionCommand): Promise<boolean> {
    return runStep(async (state) => {
      if (!state) return null;
      const exercise = options.getExercise(exerciseId);
      const insertion = await database.read((db) => loadInsertion(db, exercise, state.session.id));
      return getActionChange(state, { ...command, ...insertion, nowMs: getNowMs() });
    });
  }

  /** Does nothing while a session is in progress, or if the source has been deleted. */
  function start(request: StartRequest): Promise<boolean> {
    return runStep(async (state) => {
      if (state && isInProgress(state)) return null;
      const input = await database.read((db) => loadStartInput(db, request, options.getExercise));
      return input && startSession({ ...input, sessionId: services.createId(), nowMs: getNowMs() });
    });
  }

  function closeSummary(): Promise<boolean> {
    return runStep((state) => (state && !isInProgress(state) ? CLOSING_CHANGE : null));
  }

  function adoptExternalChange(): Promise<boolean> {
    return runStep((state) => state && database.read((db) => getExternalChange(db, state)));
  }

  function dispatchAppState(isInForeground: boolean): Promise<boolean> {
    return dispatch({ type: isInForeground ? 'enter_foreground' : 'enter_background' });
  }

  async function restore(): Promise<void> {
    await runStep(async () => {
      store.setState(await database.read(loadActiveState), true);
      return null;
    });
    await closeSummary();
    await adoptExternalChange();
    await dispatchAppState(appLifecycle.isInForeground());
  }

  function handleCommit(changedTables: ReadonlySet<TableName>) {
    const isOwnCommit = changedTables.has('active_session');
    const isRelevant = changedTables.has('sessions') || changedTables.has('set_logs');
    if (isRelevant && !isOwnCommit) void adoptExternalChange();
  }

  function updateKeepAwake(state: SessionState | null, previous: SessionState | null) {
    const isRunning = state !== null && isInProgress(state);
    if (isRunning === (previous !== null && isInProgress(previous))) return;
    if (isRunning) keepAwake.activate();
    else keepAwake.deactivate();
  }

  const unsubscribers = [
    database.subscribe(handleCommit),
    appLifecycle.subscribe(dispatchAppState),
    store.subscribe(updateKeepAwake),
  ];

  /** Releases the device at sign-out. The stored session stays. */
  function dispose() {
    isDisposed = true;
    clearTimeout(tickTimeout);
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    updateKeepAwake(null, store.getState());
    runEffect({ type: 'cancel_alert' });
  }

  return { store, restore, start, dispatch, insertExercise, closeSummary, dispose };
}

export type SessionRunner = ReturnType<typeof createSessionRunner>;
