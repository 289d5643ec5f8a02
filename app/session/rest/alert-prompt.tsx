import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useDatabaseMutation, useDatabaseQuery } from '@/hooks/use-database';
import { useServices } from '@/hooks/use-services';
import {
  getAlertPrompt,
  markPromptAnswered,
  type AlertPromptName,
} from '@/lib/session/alert-prompts';

import { useSessionRunner } from '../use-session';

/** Explains a permission that rest alerts need, beside the countdown, until it is answered once. */
export function AlertPrompt() {
  const { t } = useTranslation();
  const services = useServices();
  const { dispatch } = useSessionRunner();
  const answerMutation = useDatabaseMutation(markPromptAnswered);
  const { data: promptName } = useDatabaseQuery({
    key: ['alert-prompt'],
    tables: ['device_values'],
    read: (db) => getAlertPrompt(db, services),
  });
  if (!promptName) return null;

  async function acceptPrompt(name: AlertPromptName) {
    try {
      if (name === 'notifications') await services.notifier.requestPermission();
      else await services.systemSettings.openExactAlarmSettings();
    } catch (error) {
      services.crashReporter.captureError(error);
    }
    answerMutation.mutate(name);
    // Schedules the running rest's alert again, now that it may be allowed.
    if (services.appLifecycle.isInForeground()) await dispatch({ type: 'enter_foreground' });
  }

  return (
    <Card className="px-3 pb-0 pt-2.5">
      <View className="flex-row items-center gap-2.5">
        <Icon name="bell-ring-outline" color="accent" />
        <Text variant="secondary" color="secondary" className="flex-1">
          {t(`session.prompts.${promptName}.message`)}
        </Text>
      </View>
      <View className="flex-row flex-wrap justify-end gap-x-2">
        <Button
          label={t('session.prompts.decline')}
          variant="text"
          size="small"
          onPress={() => answerMutation.mutate(promptName)}
        />
        <Button
          label={t(`session.prompts.${promptName}.accept`)}
          variant="text"
          size="small"
          onPress={() => acceptPrompt(promptName)}
        />
      </View>
    </Card>
  );
}
