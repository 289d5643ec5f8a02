import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui/toast';
import { useServices } from '@/hooks/use-services';

/** Returns the links to the system settings, each of which shows its own failure. */
export function useSystemSettings() {
  const { t } = useTranslation();
  const { systemSettings } = useServices();
  const showFailure = () => showToast(t('profile.settingsFailed'), 'error');
  return {
    hasExactAlarmSetting: systemSettings.hasExactAlarmSetting,
    openAppSettings: () => systemSettings.openAppSettings().catch(showFailure),
    openExactAlarmSettings: () => systemSettings.openExactAlarmSettings().catch(showFailure),
  };
}
