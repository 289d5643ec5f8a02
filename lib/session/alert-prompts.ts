import { getDeviceValue, setDeviceValue } from '@/lib/db/account/device-value-repository';
import type { DatabaseReader, WriteTransaction } from '@/lib/db/database';
import type { Services } from '@/lib/services/services';

const ANSWERED_PROMPTS_KEY = 'answeredAlertPrompts';

export type AlertPromptName = 'notifications' | 'exactAlarms';

async function listAnsweredPrompts(db: DatabaseReader): Promise<AlertPromptName[]> {
  return (await getDeviceValue<AlertPromptName[]>(db, ANSWERED_PROMPTS_KEY)) ?? [];
}

/** Returns the permission that rest alerts still need, unless the lifter has answered its prompt. */
export async function getAlertPrompt(
  db: DatabaseReader,
  { notifier, systemSettings }: Pick<Services, 'notifier' | 'systemSettings'>,
): Promise<AlertPromptName | null> {
  const permission = await notifier.getPermission();
  if (permission === 'denied') return null;
  if (permission === 'granted' && !systemSettings.hasExactAlarmSetting) return null;
  const name = permission === 'granted' ? 'exactAlarms' : 'notifications';
  return (await listAnsweredPrompts(db)).includes(name) ? null : name;
}

export async function markPromptAnswered(tx: WriteTransaction, name: AlertPromptName) {
  await setDeviceValue(tx, ANSWERED_PROMPTS_KEY, [...(await listAnsweredPrompts(tx)), name]);
}
