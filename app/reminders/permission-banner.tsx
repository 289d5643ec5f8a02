import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';

import { useNotificationPermission } from './use-notification-permission';
import { useSystemSettings } from './use-system-settings';

/** Reminders that were enabled on another device can exist before this one has asked. */
export function PermissionBanner({ hasEnabledReminder }: { hasEnabledReminder: boolean }) {
  const { t } = useTranslation();
  const { permission, isPrompting, requestPermission } = useNotificationPermission();
  const { openAppSettings } = useSystemSettings();
  const isDenied = permission === 'denied';
  const needsPrompt = permission === 'undetermined' && hasEnabledReminder && !isPrompting;
  if (!isDenied && !needsPrompt) return null;
  return (
    <Banner
      tone={isDenied ? 'warning' : 'accent'}
      icon={isDenied ? 'bell-off-outline' : 'bell-ring-outline'}
      title={t(`reminders.${permission}.title`)}
      message={t(`reminders.${permission}.message`)}
      action={{
        label: t(`reminders.${permission}.action`),
        onPress: isDenied ? openAppSettings : requestPermission,
      }}
    />
  );
}
