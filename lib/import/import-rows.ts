import type {
  CustomExercise,
  Program,
  ProgramEnrollment,
  Reminder,
  Session,
  SetLog,
  Workout,
} from '@/lib/api/generated/types.gen';
import type { UserChanges } from '@/lib/db/account/user-repository';
import type { Draft } from '@/lib/db/synced-rows';
import type { LogSource } from './imported-log';

export type ImportSource = LogSource | 'heftwell';

export interface SessionWithSets {
  session: Draft<Session>;
  setLogs: Draft<SetLog>[];
}

/** What an import writes. Only a restore has workouts, programs, reminders and settings. */
export interface ImportRows {
  source: ImportSource;
  sessions: SessionWithSets[];
  customExercises: Draft<CustomExercise>[];
  workouts: Draft<Workout>[];
  programs: Draft<Program>[];
  programEnrollments: Draft<ProgramEnrollment>[];
  reminders: Draft<Reminder>[];
  settings: UserChanges | null;
}

export interface ImportCounts {
  sessions: number;
  sets: number;
  customExercises: number;
  workouts: number;
  programs: number;
  programEnrollments: number;
  reminders: number;
}

export function countImportRows(rows: ImportRows): ImportCounts {
  return {
    sessions: rows.sessions.length,
    sets: rows.sessions.reduce((count, { setLogs }) => count + setLogs.length, 0),
    customExercises: rows.customExercises.length,
    workouts: rows.workouts.length,
    programs: rows.programs.length,
    programEnrollments: rows.programEnrollments.length,
    reminders: rows.reminders.length,
  };
}

export function isEmptyImport(counts: Partial<ImportCounts>): boolean {
  return Object.values(counts).every((count) => count === 0);
}
