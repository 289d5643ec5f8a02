import { isNull } from 'drizzle-orm';

import type {
  CustomExercise,
  FeedbackMessage,
  Program,
  ProgramEnrollment,
  Reminder,
  Session,
  SetLog,
  User,
  Workout,
} from '@/lib/api/generated/types.gen';
import { getIds, groupBy, splitIntoBatches } from '@/lib/collections';

import type { DatabaseReader } from '../database';
import { listCustomExercises } from '../exercise/custom-exercise-repository';
import { listSessions } from '../history/session-repository';
import { isVisibleSetLog, listSetLogsOfSessions } from '../history/set-log-repository';
import { listEnrollments } from '../planning/enrollment-repository';
import { listPrograms } from '../planning/program-repository';
import { listWorkouts } from '../planning/workout-repository';
import { programs, sessions, setLogs, workouts } from '../schema/training';
import { listFeedback } from './feedback-repository';
import { listReminders } from './reminder-repository';
import { getUser } from './user-repository';

/** Keeps each query short, so that the screen can draw between two of them. */
const SESSIONS_PER_QUERY = 100;

export interface UserData {
  account: User;
  customExercises: CustomExercise[];
  workouts: Workout[];
  programs: Program[];
  programEnrollments: ProgramEnrollment[];
  sessions: Session[];
  setLogs: SetLog[];
  reminders: Reminder[];
  feedbackMessages: FeedbackMessage[];
}

async function listSetLogsInOrder(db: DatabaseReader, sessionIds: string[]): Promise<SetLog[]> {
  const setLogsBySession: SetLog[][] = [];
  for (const ids of splitIntoBatches(sessionIds, SESSIONS_PER_QUERY)) {
    const groups = groupBy(await listSetLogsOfSessions(db, ids), ({ sessionId }) => sessionId);
    setLogsBySession.push(...ids.map((id) => groups.get(id) ?? []));
  }
  return setLogsBySession.flat();
}

/** Returns everything that the user owns as the screens see it, with history oldest first. */
export async function getUserData(db: DatabaseReader): Promise<UserData> {
  const history = (await listSessions(db)).reverse();
  return {
    account: await getUser(db),
    customExercises: await listCustomExercises(db),
    workouts: await listWorkouts(db),
    programs: await listPrograms(db),
    programEnrollments: await listEnrollments(db),
    sessions: history,
    setLogs: await listSetLogsInOrder(db, getIds(history)),
    reminders: (await listReminders(db)).map(({ localNotificationId, ...reminder }) => reminder),
    feedbackMessages: (await listFeedback(db)).map(({ status, ...message }) => message),
  };
}

export async function countUserData(db: DatabaseReader) {
  return {
    sessions: await db.$count(sessions, isNull(sessions.deletedAt)),
    sets: await db.$count(setLogs, isVisibleSetLog),
    workouts: await db.$count(workouts, isNull(workouts.deletedAt)),
    programs: await db.$count(programs, isNull(programs.deletedAt)),
  };
}
