import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Tag } from '@/components/ui/tag';
import { useDatabaseQuery } from '@/hooks/use-database';
import { useToday } from '@/hooks/use-today';
import { getWeekStreak } from '@/lib/db/history/streak-repository';

/** Opens Progress. It shows the week streak once there is one. */
export function StreakTag() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { data: count } = useDatabaseQuery({
    key: ['week-streak', today],
    tables: ['sessions'],
    read: (db) => getWeekStreak(db, today),
  });
  const openProgress = () => navigation.navigate('History', { tab: 'progress' });

  if (count === undefined) return null;
  if (count === 0) {
    return <IconButton icon="chart-line" label={t('progress.open')} onPress={openProgress} />;
  }
  return (
    <Pressable
      role="button"
      aria-label={t('progress.streak.open', { count })}
      onPress={openProgress}
      className="min-h-11 justify-center active:opacity-70"
    >
      <Tag icon="fire" tone="warning" label={t('progress.streak.tag', { count })} />
    </Pressable>
  );
}
