import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useExercise } from '@/hooks/use-exercises';
import { useFormatters } from '@/hooks/use-formatters';
import type { SetLog } from '@/lib/api/generated/types.gen';
import type { BrokenRecord } from '@/lib/domain/history/records';
import { joinDetails } from '@/lib/i18n/set-formatters';

function RecordLine({ set, records }: { set: SetLog; records: BrokenRecord[] }) {
  const { t } = useTranslation();
  const { formatSet } = useFormatters();
  const { name, trackingType } = useExercise(set.exerciseId);
  return (
    <View accessible>
      <Text variant="control">{joinDetails(name, formatSet(set, trackingType))}</Text>
      <Text variant="secondaryCompact" color="secondary">
        {joinDetails(...records.map(({ type }) => t(`progress.metrics.${type}`)))}
      </Text>
    </View>
  );
}

/** Lists each set that holds a new record once, with the records that it broke. */
export function RecordsCard({ records }: { records: BrokenRecord[] }) {
  const { t } = useTranslation();
  const sets = [...new Set(records.map(({ set }) => set))];
  if (sets.length === 0) return null;
  return (
    <Card className="flex-row gap-3 border-warning/edge bg-warning-fill/tint p-3.5">
      <Icon name="trophy" size={28} color="warning" />
      <View className="flex-1 gap-1.5">
        <Text role="heading" variant="row">
          {t('session.newRecord', { count: sets.length })}
        </Text>
        {sets.map((set) => (
          <RecordLine
            key={set.id}
            set={set}
            records={records.filter((record) => record.set === set)}
          />
        ))}
      </View>
    </Card>
  );
}
