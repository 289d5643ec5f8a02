import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useFormatters } from '@/hooks/use-formatters';
import { hasNewRows } from '@/lib/import/import-preview';

import { CountSummary } from '../count-summary';
import { StepHeading } from '../step-heading';
import type { PreviewState } from './import-state';
import { useCountOptions } from './use-count-options';

interface PreviewSummaryProps {
  state: PreviewState;
  onChangeUnit: () => void;
}

export function PreviewSummary({
  state: { file, unit, preview },
  onChangeUnit,
}: PreviewSummaryProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const getCountOptions = useCountOptions();
  const { content, sessionDates, existingSessionCount } = preview;
  const [first, last] = [sessionDates.at(0), sessionDates.at(-1)].map(
    (date) => date && formatDate(date, 'dayMonthYear'),
  );

  if (!hasNewRows(preview)) {
    return (
      <StepHeading
        icon="check-all"
        title={t('transfer.preview.nothingNewTitle')}
        message={t('transfer.preview.nothingNewMessage')}
      />
    );
  }
  return (
    <>
      <View>
        <Text variant="secondary" color="muted" numberOfLines={1}>
          {file.name}
        </Text>
        <Text role="heading" variant="title">
          {t('transfer.preview.from', { source: t(`transfer.sources.${preview.source}`) })}
        </Text>
        {first && last && (
          <Text color="secondary">
            {first === last ? first : t('transfer.preview.dateRange', { first, last })}
          </Text>
        )}
      </View>
      <CountSummary counts={preview.counts} />
      {unit && (
        <View className="-my-2 flex-row flex-wrap items-center justify-between">
          <Text variant="secondary" color="secondary">
            {t(`transfer.preview.unit.${unit}`)}
          </Text>
          <Button
            label={t('transfer.preview.changeUnit')}
            variant="text"
            size="small"
            className="-mx-2"
            onPress={onChangeUnit}
          />
        </View>
      )}
      {existingSessionCount > 0 && (
        <Banner
          icon="check-all"
          message={t('transfer.preview.existing', getCountOptions(existingSessionCount))}
        />
      )}
      {content.kind === 'backup' && content.rows.settings && (
        <Banner icon="cog-outline" message={t('transfer.preview.settings')} />
      )}
    </>
  );
}
