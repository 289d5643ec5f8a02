import type { ProgramSlot } from '@/lib/api/generated/types.gen';

import { listWeekNumbers } from './program-calendar';

export type GridCell = Pick<ProgramSlot, 'week' | 'weekday'>;
/** A slot in the editor. It gets its id when the program is saved. */
export type GridSlot = Omit<ProgramSlot, 'id'>;

export function findSlot<Slot extends GridCell>(slots: readonly Slot[], cell: GridCell) {
  return slots.find(({ week, weekday }) => week === cell.week && weekday === cell.weekday);
}

/** A null `workoutId` makes the cell a rest day. */
export function assignCell(
  slots: readonly GridSlot[],
  cell: GridCell,
  workoutId: string | null,
): GridSlot[] {
  const previousSlot = findSlot(slots, cell);
  const otherSlots = slots.filter((slot) => slot !== previousSlot);
  return workoutId === null ? otherSlots : [...otherSlots, { ...cell, workoutId }];
}

/** Makes each week after `sourceWeek`, up to `lastWeek`, the same as `sourceWeek`. */
export function copyWeekForward(
  slots: readonly GridSlot[],
  sourceWeek: number,
  lastWeek: number,
): GridSlot[] {
  const sourceSlots = slots.filter(({ week }) => week === sourceWeek);
  const copies = listWeekNumbers(lastWeek)
    .slice(sourceWeek)
    .flatMap((week) => sourceSlots.map((slot) => ({ ...slot, week })));
  return [...slots.filter(({ week }) => week <= sourceWeek || week > lastWeek), ...copies];
}

export function truncateGrid(slots: readonly GridSlot[], lastWeek: number): GridSlot[] {
  return slots.filter(({ week }) => week <= lastWeek);
}

/** Returns the number of `slots` that `newSlots` drops or gives another workout. */
export function countLostSlots(slots: readonly GridSlot[], newSlots: readonly GridSlot[]): number {
  return slots.filter((slot) => findSlot(newSlots, slot)?.workoutId !== slot.workoutId).length;
}
