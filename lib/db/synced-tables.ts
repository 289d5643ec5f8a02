import { getTableColumns, type SQL } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import type * as z from 'zod';

import type { Program, Workout } from '@/lib/api/generated/types.gen';
import {
  customExerciseSchema,
  enrollmentSchema,
  programSchema,
  reminderSchema,
  sessionSchema,
  setLogSchema,
  workoutSchema,
} from '@/lib/api/row-schemas';
import { getIds, groupBy } from '@/lib/collections';

import { isOneOf, mapValuesToRows, upsertRows } from './bulk';
import type { DatabaseReader, WriteTransaction } from './database';
import type { SyncedTableName } from './schema/sync';
import {
  customExercises,
  programEnrollments,
  programs,
  programSlots,
  reminders,
  sessions,
  setLogs,
  workoutExercises,
  workouts,
} from './schema/training';

export interface SyncedRow {
  id: string;
  updatedAt: string;
  deletedAt: string | null;
}

type SyncedSqlTable = SQLiteTable & Record<keyof SyncedRow, SQLiteColumn>;

/** Maps the API's rows to SQL tables. It hides nothing and marks nothing pending. */
export interface SyncedTable<Row extends SyncedRow = SyncedRow> {
  name: SyncedTableName;
  sqlTable: SyncedSqlTable;
  schema: z.ZodType<Row>;
  readRows(db: DatabaseReader, condition?: SQL): Promise<Row[]>;
  writeRows(tx: WriteTransaction, rows: readonly Row[]): Promise<void>;
}

function defineFlatTable<
  Table extends SyncedSqlTable,
  Row extends Table['$inferSelect'] & SyncedRow,
>(name: SyncedTableName, sqlTable: Table, schema: z.ZodType<Row>): SyncedTable<Row> {
  return {
    name,
    sqlTable,
    schema,
    async readRows(db, condition) {
      const values = await db.select().from<SQLiteTable>(sqlTable).where(condition).values();
      return mapValuesToRows(sqlTable, values) as Row[];
    },
    writeRows: (tx, rows) => upsertRows(tx, sqlTable, rows),
  };
}

export const workoutTable: SyncedTable<Workout> = {
  name: 'workouts',
  sqlTable: workouts,
  schema: workoutSchema,
  async readRows(db, condition) {
    const rows = await db.select().from(workouts).where(condition);
    const { workoutId, ...child } = getTableColumns(workoutExercises);
    const children = await db
      .select({ workoutId, child })
      .from(workoutExercises)
      .where(isOneOf(workoutId, getIds(rows)))
      .orderBy(child.position);
    const groups = groupBy(children, (entry) => entry.workoutId);
    return rows.map((row) => ({
      ...row,
      exercises: groups.get(row.id)?.map((entry) => entry.child) ?? [],
    }));
  },
  async writeRows(tx, rows) {
    const children = rows.flatMap(({ id, exercises }) =>
      exercises.map((exercise) => ({ ...exercise, workoutId: id })),
    );
    await upsertRows(tx, workouts, rows);
    await tx.delete(workoutExercises).where(isOneOf(workoutExercises.workoutId, getIds(rows)));
    await upsertRows(tx, workoutExercises, children);
  },
};

export const programTable: SyncedTable<Program> = {
  name: 'programs',
  sqlTable: programs,
  schema: programSchema,
  async readRows(db, condition) {
    const rows = await db.select().from(programs).where(condition);
    const { programId, ...child } = getTableColumns(programSlots);
    const children = await db
      .select({ programId, child })
      .from(programSlots)
      .where(isOneOf(programId, getIds(rows)))
      .orderBy(child.week, child.weekday);
    const groups = groupBy(children, (entry) => entry.programId);
    return rows.map((row) => ({
      ...row,
      slots: groups.get(row.id)?.map((entry) => entry.child) ?? [],
    }));
  },
  async writeRows(tx, rows) {
    const children = rows.flatMap(({ id, slots }) =>
      slots.map((slot) => ({ ...slot, programId: id })),
    );
    await upsertRows(tx, programs, rows);
    await tx.delete(programSlots).where(isOneOf(programSlots.programId, getIds(rows)));
    await upsertRows(tx, programSlots, children);
  },
};

export const enrollmentTable = defineFlatTable(
  'program-enrollments',
  programEnrollments,
  enrollmentSchema,
);
export const sessionTable = defineFlatTable('sessions', sessions, sessionSchema);
export const setLogTable = defineFlatTable('set-logs', setLogs, setLogSchema);
export const reminderTable = defineFlatTable('reminders', reminders, reminderSchema);
export const customExerciseTable = defineFlatTable(
  'custom-exercises',
  customExercises,
  customExerciseSchema,
);

/** What Today and the editors need. A first sync pulls these before `historyTables`. */
export const planningTables: SyncedTable[] = [
  customExerciseTable,
  workoutTable,
  programTable,
  enrollmentTable,
  reminderTable,
];
export const historyTables: SyncedTable[] = [sessionTable, setLogTable];
export const syncedTables = [...planningTables, ...historyTables];
