import * as z from 'zod';
import type { Session, SetLog } from '@/lib/api/generated/types.gen';
import { limits } from '@/lib/api/limits';
import {
  accountSettingsSchema,
  customExerciseSchema,
  enrollmentSchema,
  programSchema,
  reminderSchema,
  sessionSchema,
  setLogSchema,
  workoutSchema,
} from '@/lib/api/row-schemas';
import { groupBy } from '@/lib/collections';
import { MS_PER_SEC } from '@/lib/domain/session/session-time';
import { EXPORT_FORMAT, EXPORT_FORMAT_VERSION } from '@/lib/export/export-document';
import { forEachInSlices, type ProgressListener } from '@/lib/slices';
import { ImportError } from './import-error';
import type { ImportRows } from './import-rows';

const headerSchema = z.looseObject({ format: z.literal(EXPORT_FORMAT), formatVersion: z.int() });

function createInvalidError(path: string, problem: string): ImportError {
  return new ImportError('invalidBackup', `Invalid export at ${path}: ${problem}`, { value: path });
}

function parseValue<Value>(schema: z.ZodType<Value>, value: unknown, path: string): Value {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw createInvalidError([path, ...(issue?.path ?? [])].join('.'), issue?.message ?? '');
}

function parseDocument(text: string): Record<string, unknown> {
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch (error) {
    throw createInvalidError('JSON', String(error));
  }
  const document = headerSchema.safeParse(json).data;
  if (!document) throw new ImportError('unknownFormat', 'The JSON file is not a Heftwell export.');
  if (document.formatVersion > EXPORT_FORMAT_VERSION) {
    const message = `formatVersion is ${document.formatVersion}; the app reads up to ${EXPORT_FORMAT_VERSION}.`;
    throw new ImportError('newerBackup', message);
  }
  return document;
}

/** No device runs a restored session, so one in progress could never be ended or edited. */
function abandonIfInProgress(session: Session, setLogs: readonly SetLog[]): Session {
  if (session.status !== 'in_progress') return session;
  const endedAt = setLogs.reduce(
    (latest, { completedAt }) => (completedAt > latest ? completedAt : latest),
    session.startedAt,
  );
  const elapsedSec = Math.floor((Date.parse(endedAt) - Date.parse(session.startedAt)) / MS_PER_SEC);
  const totalSec = Math.min(elapsedSec, limits.session.totalSec.max);
  return { ...session, status: 'abandoned', endedAt, totalSec };
}

/** Parses Heftwell's JSON export. One invalid row refuses the file, as rows refer to each other. */
export async function parseBackup(
  text: string,
  onProgress?: ProgressListener,
): Promise<ImportRows> {
  const document = parseDocument(text);

  async function parseTable<Row extends { id: string }>(name: string, schema: z.ZodType<Row>) {
    const values = parseValue(z.array(z.unknown()), document[name], name);
    const rows = new Map<string, Row>();
    const addRow = (value: unknown) => {
      const path = `${name}.${rows.size}`;
      const row = parseValue(schema, value, path);
      if (rows.has(row.id)) throw createInvalidError(path, `duplicate id ${row.id}`);
      rows.set(row.id, row);
    };
    await forEachInSlices(values, addRow, name === 'setLogs' ? onProgress : undefined);
    return [...rows.values()];
  }

  const sessions = await parseTable('sessions', sessionSchema);
  const setLogs = await parseTable('setLogs', setLogSchema);
  const sessionIds = new Set(sessions.map(({ id }) => id));
  const orphanIndex = setLogs.findIndex(({ sessionId }) => !sessionIds.has(sessionId));
  if (orphanIndex >= 0) throw createInvalidError(`setLogs.${orphanIndex}`, 'unknown sessionId');
  const setLogsBySession = groupBy(setLogs, ({ sessionId }) => sessionId);

  // The language stays the one in which the lifter is reading the screen.
  const { locale, updatedAt, ...settings } = parseValue(
    accountSettingsSchema,
    document.account,
    'account',
  );
  return {
    source: 'heftwell',
    sessions: sessions.map((session) => {
      const ownSetLogs = setLogsBySession.get(session.id) ?? [];
      return { session: abandonIfInProgress(session, ownSetLogs), setLogs: ownSetLogs };
    }),
    customExercises: await parseTable('customExercises', customExerciseSchema),
    workouts: await parseTable('workouts', workoutSchema),
    programs: await parseTable('programs', programSchema),
    programEnrollments: await parseTable('programEnrollments', enrollmentSchema),
    reminders: await parseTable('reminders', reminderSchema),
    settings,
  };
}
