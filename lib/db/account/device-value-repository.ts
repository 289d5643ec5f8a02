import { eq } from 'drizzle-orm';

import { upsertRows } from '../bulk';
import type { DatabaseReader, WriteTransaction } from '../database';
import { deviceValues } from '../schema/device';

/** Returns the JSON value that this device stored for the user under `key`, or null. */
export async function getDeviceValue<Value>(
  db: DatabaseReader,
  key: string,
): Promise<Value | null> {
  const row = await db.select().from(deviceValues).where(eq(deviceValues.key, key)).get();
  return (row?.value ?? null) as Value | null;
}

export function setDeviceValue(tx: WriteTransaction, key: string, value: unknown): Promise<void> {
  return upsertRows(tx, deviceValues, [{ key, value: value ?? null }]);
}
