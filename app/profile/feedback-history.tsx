import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { ListGroup } from '@/components/ui/list-group';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { useSyncStatus } from '@/hooks/use-account';
import { useDatabaseQuery } from '@/hooks/use-database';
import { useFormatters } from '@/hooks/use-formatters';
import { listFeedback, type LocalFeedbackMessage } from '@/lib/db/account/feedback-repository';
import { joinDetails } from '@/lib/i18n/set-formatters';

import { useRetryFailedRows } from './sync-state';

const STATE_TAGS = {
  offline: { tone: 'warning', icon: 'cloud-off-outline' },
  pending: { tone: 'accent', icon: 'clock-outline' },
  sent: { tone: 'success', icon: 'check' },
  failed: { tone: 'error', icon: 'alert-circle-outline' },
} as const;

function MessageRow({ message }: { message: LocalFeedbackMessage }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const retryFailedRows = useRetryFailedRows();
  const isOffline = useSyncStatus('isOffline');
  const state = message.status === 'pending' && isOffline ? 'offline' : message.status;
  return (
    <View className="gap-1.5 py-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <Text variant="secondary" color="muted">
          {joinDetails(
            t(`profile.feedback.categories.${message.category}`),
            formatDate(new Date(message.createdAt), 'dayMonth'),
          )}
        </Text>
        <Tag {...STATE_TAGS[state]} label={t(`profile.feedback.states.${state}`)} />
      </View>
      <Text numberOfLines={3}>{message.body}</Text>
      {state === 'failed' && (
        <Button
          label={t('profile.sync.retry')}
          icon="refresh"
          variant="secondary"
          size="small"
          onPress={retryFailedRows}
        />
      )}
    </View>
  );
}

/** The messages that were written on this device. Draws nothing without one. */
export function FeedbackHistory() {
  const { t } = useTranslation();
  const { data: messages = [] } = useDatabaseQuery({
    key: ['feedback'],
    tables: ['feedback_messages', 'unsynced_rows'],
    read: listFeedback,
  });
  if (messages.length === 0) return null;
  return (
    <ListGroup title={t('profile.feedback.history')}>
      {messages.map((message) => (
        <MessageRow key={message.id} message={message} />
      ))}
    </ListGroup>
  );
}
