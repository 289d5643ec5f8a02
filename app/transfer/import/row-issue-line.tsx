import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { truncateText } from '@/lib/domain/truncate-text';
import type { AdjustmentReason, SkipReason } from '@/lib/import/imported-log';

/** A cell can be megabytes long, and two lines show no more than this. */
const MAX_VALUE_LENGTH = 200;

interface RowIssueLineProps {
  line: number;
  reason?: SkipReason | AdjustmentReason;
  value?: string;
  tag?: ReactNode;
}

export function RowIssueLine({ line, reason, value, tag }: RowIssueLineProps) {
  const { t } = useTranslation();
  return (
    <View accessible className="gap-1 py-3">
      <View className="flex-row items-center justify-between gap-3">
        <Text variant="row">{t('transfer.rows.line', { line })}</Text>
        {tag}
      </View>
      {reason && (
        <Text variant="secondary" color="secondary">
          {t(`transfer.rows.reasons.${reason}`)}
        </Text>
      )}
      {value ? (
        <View className="max-w-full self-start rounded-lg bg-raised px-2 py-1">
          <Text variant="secondary" numberOfLines={2}>
            {truncateText(value, MAX_VALUE_LENGTH)}
          </Text>
        </View>
      ) : null}
    </View>
  );
}
