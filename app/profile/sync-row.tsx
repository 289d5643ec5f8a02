import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/list-row';

import { SYNC_STATE_STYLES, useSyncState } from './sync-state';

export function SyncRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const state = useSyncState();
  return (
    <ListRow
      icon={SYNC_STATE_STYLES[state].icon}
      title={t('profile.sync.title')}
      subtitle={t(`profile.sync.states.${state}`)}
      isDestructive={SYNC_STATE_STYLES[state].tone === 'error'}
      onPress={() => navigation.navigate('SyncStatus')}
    />
  );
}
