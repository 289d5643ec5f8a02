import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/ui/banner';
import { Divider } from '@/components/ui/divider';
import { RecyclingList } from '@/components/ui/recycling-list';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import type {
  AdjustmentReason,
  ImportedLog,
  RowIssue,
  SkipReason,
} from '@/lib/import/imported-log';
import type { ExerciseMatch } from '@/lib/import/matching/exercise-matches';
import { spacing } from '@/theme.config';

import { MatchRow } from './match-row';
import { RowIssueLine } from './row-issue-line';
import { useCountOptions } from './use-count-options';

type ListedRow = RowIssue<SkipReason | AdjustmentReason>;

interface PreviewListProps {
  summary: ReactNode;
  log: ImportedLog;
  matches: ExerciseMatch[];
  onPressMatch: (match: ExerciseMatch) => void;
}

function MatchHint({ matches }: Pick<PreviewListProps, 'matches'>) {
  const { t } = useTranslation();
  const matched = matches.filter(({ exerciseId }) => exerciseId !== null).length;
  return (
    <Text variant="secondary" color="muted">
      {t('transfer.preview.matchHint', { matched, total: matches.length })}
    </Text>
  );
}

/** Lists a log's exercise names, or the rows that are skipped or changed, below `summary`. */
export function PreviewList({ summary, log, matches, onPressMatch }: PreviewListProps) {
  const { t } = useTranslation();
  const getCountOptions = useCountOptions();
  const [tab, setTab] = useState<'matches' | 'rows'>(matches.length > 0 ? 'matches' : 'rows');
  const skippedCount = log.skippedRows.length;
  const rows: ListedRow[] = [...log.skippedRows, ...(matches.length > 0 ? log.adjustedRows : [])];

  function renderItem({ item, index }: { item: ExerciseMatch | ListedRow; index: number }) {
    if ('name' in item) return <MatchRow match={item} onPress={() => onPressMatch(item)} />;
    const tag =
      index < skippedCount ? (
        <Tag label={t('transfer.rows.skipped')} tone="warning" />
      ) : (
        <Tag label={t('transfer.rows.adjusted')} />
      );
    return <RowIssueLine {...item} tag={tag} />;
  }

  return (
    <RecyclingList<ExerciseMatch | ListedRow>
      data={tab === 'matches' ? matches : rows}
      renderItem={renderItem}
      getItemType={(item) => ('name' in item ? 'match' : 'row')}
      ItemSeparatorComponent={Divider}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={{ paddingHorizontal: spacing.screen }}
      ListHeaderComponent={
        <View className="gap-3 pb-1">
          {summary}
          {skippedCount > 0 && (
            <Banner
              icon="alert-outline"
              tone="warning"
              message={t('transfer.preview.skipped', getCountOptions(skippedCount))}
            />
          )}
          {rows.length > 0 && matches.length > 0 && (
            <SegmentedControl
              value={tab}
              onChange={setTab}
              options={[
                { value: 'matches', label: t('transfer.preview.exercises') },
                { value: 'rows', label: t('transfer.preview.rows', getCountOptions(rows.length)) },
              ]}
            />
          )}
          {tab === 'matches' && <MatchHint matches={matches} />}
        </View>
      }
    />
  );
}
