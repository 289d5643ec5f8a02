import type pg from 'pg';
import { vi } from 'vitest';

export async function waitUntilQueryIsBlocked(pool: pg.Pool): Promise<void> {
  const statement = `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`;
  await vi.waitUntil(async () => (await pool.query(statement)).rowCount, { timeout: 10_000 });
}
