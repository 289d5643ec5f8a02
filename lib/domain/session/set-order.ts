import type { SessionPlanEntry } from '@/lib/api/generated/types.gen';

import { getSupersetBlocks } from '../workout/supersets';
import { countWorkingLogs, getPendingSlots, hasPendingSets } from './session-plan';
import type { SessionState } from './session-state';

const MAX_WARMUP_REST_SEC = 60;

type Block = SessionPlanEntry[];

/** Returns the block that holds `position`, then the following ones, then the earlier ones. */
function getBlocksFrom(state: SessionState, position: number | null): Block[] {
  const blocks = getSupersetBlocks(state.session.plan);
  const index = blocks.findIndex((block) => block.some((entry) => entry.position === position));
  return index < 0 ? blocks : [...blocks.slice(index), ...blocks.slice(0, index)];
}

/** All warm-up sets of a superset come before its first round. */
function findRoundStart(state: SessionState, block: Block): SessionPlanEntry | undefined {
  return (
    block.find((entry) => getPendingSlots(state, entry)[0]?.isWarmup) ??
    block.find((entry) => hasPendingSets(state, entry))
  );
}

/** Returns the first entry with a pending set from the block of `position` on, wrapping around. */
export function findPendingPosition(state: SessionState, position: number | null): number | null {
  for (const block of getBlocksFrom(state, position)) {
    const entry = findRoundStart(state, block);
    if (entry) return entry.position;
  }
  return null;
}

/** Returns the entry and the rest that follow a set of `entry`, which `state` has already logged. */
export function getNextStep(
  state: SessionState,
  entry: SessionPlanEntry,
  isWarmup: boolean,
): { position: number | null; restSec: number } {
  const position = findPendingPosition(state, entry.position);
  if (isWarmup) return { position, restSec: Math.min(entry.restSec, MAX_WARMUP_REST_SEC) };

  const [block = []] = getBlocksFrom(state, entry.position);
  const index = block.findIndex((member) => member.position === entry.position);
  const nextInRound = block.slice(index + 1).find((member) => hasPendingSets(state, member));
  if (nextInRound) return { position: nextInRound.position, restSec: 0 };

  const roundCount = countWorkingLogs(state, entry);
  const roundMembers = block.filter((member) => countWorkingLogs(state, member) >= roundCount);
  return { position, restSec: Math.max(...roundMembers.map(({ restSec }) => restSec)) };
}
