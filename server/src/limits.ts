export const MAX_BODY_BYTES = 512 * 1024;
export const MAX_PUSH_ROW_COUNT = 500;
export const MAX_PULL_ROW_COUNT = 2000;
export const DEFAULT_PULL_ROW_COUNT = 500;

interface WindowLimit {
  maxCount: number;
  windowSec: number;
}

const MINUTE_SEC = 60;
const HOUR_SEC = 60 * MINUTE_SEC;
const DAY_SEC = 24 * HOUR_SEC;

const defaultAttemptLimits = {
  signInPerEmailAndAddress: { maxCount: 10, windowSec: 15 * MINUTE_SEC },
  signInPerEmail: { maxCount: 100, windowSec: HOUR_SEC },
  resetRequestPerEmail: { maxCount: 5, windowSec: HOUR_SEC },
  resetConfirmPerEmail: { maxCount: 20, windowSec: DAY_SEC },
  feedbackPerUser: { maxCount: 20, windowSec: DAY_SEC },
};

export interface Limits {
  /** Synced rows of all tables, tombstones included. */
  rowCountPerAccount: number;
  /** Counted per instance, on authenticated routes. */
  requestsPerMinutePerUser: number;
  /** Counted per instance, on the routes that sign in. A whole gym may share one address. */
  requestsPerMinutePerAddress: number;
  /** Counted in PostgreSQL, across instances. */
  attempts: Record<keyof typeof defaultAttemptLimits, WindowLimit>;
}

export const defaultLimits: Limits = {
  rowCountPerAccount: 1_000_000,
  requestsPerMinutePerUser: 1200,
  requestsPerMinutePerAddress: 300,
  attempts: defaultAttemptLimits,
};
