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
const TILES_PER_ROW = 2;

type Counts = Partial<Record<(typeof COUNT_NAMES)[number], number>>;

/** Shows sessions and sets, and each other count that is above zero. */
export function CountTiles({ counts }: { counts: Counts }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const names = COUNT_NAMES.filter((name, index) => index < TILES_PER_ROW || counts[name]);
  return splitIntoBatches(names, TILES_PER_ROW).map((rowNames) => (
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
