import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { limits } from '@/lib/api/limits';
import { forEachInSlices } from '@/lib/slices';
import type { ImportedSession } from '../imported-log';
import { parseSessionDuration } from './cell-numbers';
import { foldText } from './cell-text';
import type { LogRow, RowContext } from './log-row';
import { buildEntries, fitText, type SessionContext } from './session-entries';

const MAX_NAME_LENGTH = limits.workout.nameLength.max;
const MAX_NOTE_LENGTH = limits.session.noteLength.max;
/** A longer session was left running. */
const MAX_PLAUSIBLE_DURATION_SEC = 4 * 3600;
const DEFAULT_DURATION_SEC = 3600;

type Context = SessionContext & Pick<RowContext, 'parseTimestamp'>;
type SessionRows = [LogRow, ...LogRow[]];

/** Returns each session's rows, oldest session first. A session is one start time and name. */
async function groupRowsBySession(rows: readonly LogRow[]): Promise<SessionRows[]> {
  const groups = new Map<string, SessionRows>();
  await forEachInSlices(rows, (row) => {
    const name = foldText(row.sessionName).replace(/\.$/, '');
    const key = `${row.start.date.getTime().toString().padStart(13, '0')} ${name}`;
    const group = groups.get(key);
    if (group) group.push(row);
    else groups.set(key, [row]);
  });
  return [...groups]
    .sort(([first], [second]) => (first < second ? -1 : 1))
    .map(([, group]) => group);
}

function readDurationSec({ line, start, durationCell, endCell }: LogRow, context: Context): number {
  const value = durationCell || endCell;
  if (value === '') return 0;
  const end = context.parseTimestamp(endCell);
  const seconds = end
    ? differenceInSeconds(end.date, start.date)
    : parseSessionDuration(durationCell);
  if (seconds === null || seconds < 0) {
    context.adjustedRows.push({ line, reason: 'unreadableDuration', value });
    return 0;
  }
  if (seconds > MAX_PLAUSIBLE_DURATION_SEC) {
    context.adjustedRows.push({ line, reason: 'durationTooLong', value });
  }
  return seconds;
}

/** Gives each session that was left running the median duration of the others. */
function replaceImplausibleDurations(sessions: ImportedSession[]): ImportedSession[] {
  const plausibleDurations = sessions
    .map(({ totalSec }) => totalSec)
    .filter((totalSec) => totalSec > 0 && totalSec <= MAX_PLAUSIBLE_DURATION_SEC)
    .sort((first, second) => first - second);
  const medianSec =
    plausibleDurations[Math.floor(plausibleDurations.length / 2)] ?? DEFAULT_DURATION_SEC;
  return sessions.map((session) =>
    session.totalSec > MAX_PLAUSIBLE_DURATION_SEC ? { ...session, totalSec: medianSec } : session,
  );
}

export async function buildSessions(
  rows: readonly LogRow[],
  context: Context,
): Promise<ImportedSession[]> {
  const sessions: ImportedSession[] = [];
  const sessionCountByMinute = new Map<string, number>();

  await forEachInSlices(await groupRowsBySession(rows), (sessionRows) => {
    const entries = buildEntries(sessionRows, context);
    if (entries.length === 0) return;
    const [firstRow] = sessionRows;
    const { line, start, sessionName } = firstRow;
    const note = sessionRows.find((row) => row.sessionNote !== '')?.sessionNote ?? '';
    const indexInMinute = sessionCountByMinute.get(start.minuteKey) ?? 0;
    sessionCountByMinute.set(start.minuteKey, indexInMinute + 1);
    sessions.push({
      // Omits the seconds, which a spreadsheet drops, and the name, which the lifter can edit.
      key: `${start.minuteKey}#${indexInMinute}`,
      name: fitText({ text: sessionName, line }, MAX_NAME_LENGTH, context),
      startedAt: start.date,
      totalSec: readDurationSec(firstRow, context),
      note: fitText({ text: note, line }, MAX_NOTE_LENGTH, context),
      entries,
    });
  });
  return replaceImplausibleDurations(sessions);
}
