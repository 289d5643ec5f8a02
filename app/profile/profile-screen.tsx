import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { TabHeader } from '@/components/ui/header';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { ScreenBody } from '@/components/ui/screen-body';
import { useServices } from '@/hooks/use-services';
import { useSyncRefreshControl } from '@/hooks/use-sync-refresh-control';

import { AccountActions } from './account-actions';
import { AccountCard } from './account-card';
import { PreferencesGroup } from './preferences-group';
import { SyncRow } from './sync-row';

export function ProfileScreen() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { appVersion } = useServices();
  return (
    <Screen isTab>
      <TabHeader title={t('common.tabs.Profile')} />
      <ScreenBody refreshControl={useSyncRefreshControl()}>
        <AccountCard />
        <ListGroup title={t('profile.sections.training')}>
          <ListRow
            icon="history"
            title={t('profile.history')}
            onPress={() => navigate('History')}
          />
          <ListRow
            icon="bell-outline"
            title={t('profile.reminders')}
            onPress={() => navigate('Reminders')}
          />
          <ListRow
            icon="dumbbell"
            title={t('profile.plates.title')}
            onPress={() => navigate('PlateSettings')}
          />
        </ListGroup>
        <PreferencesGroup />
        <ListGroup title={t('profile.sections.data')}>
          <SyncRow />
          <ListRow
            icon="tray-arrow-down"
            title={t('profile.import')}
            onPress={() => navigate('Import')}
          />
          <ListRow
            icon="tray-arrow-up"
            title={t('profile.export')}
            onPress={() => navigate('Export')}
          />
        </ListGroup>
        <ListGroup title={t('profile.sections.support')}>
          <ListRow
            icon="message-text-outline"
            title={t('profile.contact')}
            onPress={() => navigate('Contact')}
          />
          <ListRow icon="information-outline" title={t('profile.version')} value={appVersion} />
        </ListGroup>
        <AccountActions />
      </ScreenBody>
    </Screen>
  );
}
