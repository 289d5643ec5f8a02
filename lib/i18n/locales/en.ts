import auth from './en/auth.json';
import catalog from './en/catalog.json';
import common from './en/common.json';
import history from './en/history.json';
import profile from './en/profile.json';
import programs from './en/programs.json';
import progress from './en/progress.json';
import reminders from './en/reminders.json';
import session from './en/session.json';
import today from './en/today.json';
import transfer from './en/transfer.json';
import workouts from './en/workouts.json';

export const en = {
  auth,
  catalog,
  common,
  history,
  profile,
  programs,
  progress,
  reminders,
  session,
  today,
  transfer,
  workouts,
};
