/** What every read of training history depends on. */
export const HISTORY_TABLES = ['sessions', 'set_logs'] as const;
