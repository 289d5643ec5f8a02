import type { DatabaseReader, WriteTransaction } from '../database';
import { activeSession } from '../schema/device';

/** The session that this device is running. `state` is stored as JSON and never synced. */
export interface ActiveSession<State> {
  sessionId: string;
  state: State;
}

export async function getActiveSession<State>(
  db: DatabaseReader,
): Promise<ActiveSession<State> | null> {
  const row = await db.select().from(activeSession).get();
  return row ? { sessionId: row.sessionId, state: row.state as State } : null;
}

/** Replaces the active session: a device runs one at a time. */
export async function saveActiveSession(
  tx: WriteTransaction,
  session: ActiveSession<unknown>,
): Promise<void> {
  await clearActiveSession(tx);
  await tx.insert(activeSession).values(session);
}

export async function clearActiveSession(tx: WriteTransaction): Promise<void> {
  await tx.delete(activeSession);
}
