import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { StatTile } from '@/components/ui/stat-tile';
import { useFormatters } from '@/hooks/use-formatters';
import type { ImportCounts } from '@/lib/import/import-rows';

const TILE_NAMES = ['sessions', 'sets'] as const;
const ROWS = [
  { name: 'workouts', icon: 'dumbbell' },
  { name: 'programs', icon: 'calendar-month-outline' },
  { name: 'customExercises', icon: 'plus-box-outline' },
  { name: 'reminders', icon: 'bell-outline' },
] as const;

/** Shows sessions and sets, and each other count that is above zero. */
export function CountSummary({ counts }: { counts: Partial<ImportCounts> }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const formatCount = (name: keyof ImportCounts) => formatNumber(counts[name] ?? 0);
  const rows = ROWS.filter(({ name }) => counts[name]);
  return (
    <>
      <View className="flex-row gap-3">
        {TILE_NAMES.map((name) => (
          <StatTile key={name} label={t(`transfer.counts.${name}`)} value={formatCount(name)} />
        ))}
      </View>
      {rows.length > 0 && (
        <ListGroup>
          {rows.map(({ name, icon }) => (
            <ListRow
              key={name}
              icon={icon}
              title={t(`transfer.counts.${name}`)}
              value={formatCount(name)}
            />
          ))}
        </ListGroup>
      )}
    </>
  );
}
