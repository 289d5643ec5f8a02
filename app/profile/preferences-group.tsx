import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useNotificationPermission } from '@/app/reminders/use-notification-permission';
import { useSystemSettings } from '@/app/reminders/use-system-settings';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { SwitchRow } from '@/components/ui/switch-row';
import { usePreference, usePreferencesStore } from '@/hooks/use-preferences';
import { useUpdateUser, useUser } from '@/hooks/use-user';
import { zWeightUnit } from '@/lib/api/generated/zod.gen';

import { ChoiceRow } from './choice-row';
import { LanguageRow } from './language-row';

const THEMES = ['dark', 'light', 'system'] as const;

function RestAlertsRow() {
  const { t } = useTranslation();
  const { openAppSettings } = useSystemSettings();
  const { permission, requestPermission, refreshPermission } = useNotificationPermission();
  // A guided session can ask for the permission while this tab stays mounted.
  useFocusEffect(useCallback(() => void refreshPermission(), [refreshPermission]));
  return (
    <ListRow
      icon="timer-outline"
      title={t('profile.restAlerts.title')}
      subtitle={permission && t(`profile.restAlerts.${permission}`)}
      onPress={permission === 'undetermined' ? requestPermission : openAppSettings}
    />
  );
}

export function PreferencesGroup() {
  const { t } = useTranslation();
  const user = useUser();
  const updateUser = useUpdateUser();
  const preferencesStore = usePreferencesStore();
  const { hasExactAlarmSetting, openExactAlarmSettings } = useSystemSettings();
  return (
    <ListGroup title={t('profile.sections.preferences')}>
      <LanguageRow />
      <ChoiceRow
        icon="weight"
        title={t('profile.weightUnit')}
        options={zWeightUnit.options.map((value) => ({ value, label: t(`common.units.${value}`) }))}
        value={user.weightUnit}
        onChange={(weightUnit) => updateUser.mutate({ weightUnit })}
      />
      <ChoiceRow
        icon="theme-light-dark"
        title={t('profile.theme')}
        options={THEMES.map((value) => ({ value, label: t(`profile.themes.${value}`) }))}
        value={usePreference('theme')}
        onChange={(theme) => preferencesStore.setState({ theme })}
      />
      <SwitchRow
        icon="volume-high"
        title={t('profile.sound')}
        subtitle={t('profile.soundHint')}
        isOn={user.soundOn}
        onChange={(soundOn) => updateUser.mutate({ soundOn })}
      />
      <RestAlertsRow />
      {hasExactAlarmSetting && (
        <ListRow
          icon="alarm"
          title={t('profile.restAlerts.exactTitle')}
          subtitle={t('profile.restAlerts.exactHint')}
          onPress={openExactAlarmSettings}
        />
      )}
    </ListGroup>
  );
}
