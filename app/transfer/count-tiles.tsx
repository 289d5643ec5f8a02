import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { StatTile } from '@/components/ui/stat-tile';
import { useFormatters } from '@/hooks/use-formatters';
import { splitIntoBatches } from '@/lib/slices';

const COUNT_NAMES = [
  'sessions',
  'sets',
  'workouts',
  'programs',
  'customExercises',
  'reminders',
] as const;

type Counts = Partial<Record<(typeof COUNT_NAMES)[number], number>>;

/** Shows sessions and sets, and each other count that is above zero. */
export function CountTiles({ counts }: { counts: Counts }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const names = COUNT_NAMES.filter(
    (name) => name === 'sessions' || name === 'sets' || counts[name],
  );
  const tilesPerRow = names.length % 2 === 0 ? 2 : 3;
  return splitIntoBatches(names, tilesPerRow).map((rowNames) => (
    <View key={rowNames[0]} className="flex-row gap-3">
      {rowNames.map((name) => (
        <StatTile
          key={name}
          label={t(`transfer.counts.${name}`)}
          value={formatNumber(counts[name] ?? 0)}
        />
      ))}
    </View>
  ));
}
