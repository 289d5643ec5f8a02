import { View } from 'react-native';

import { useFormatters } from '@/hooks/use-formatters';
import { usePreference } from '@/hooks/use-preferences';
import type { WeightUnit } from '@/lib/api/generated/types.gen';
import { plateColors } from '@/theme.config';

import { Text } from './ui/text';

/** The least load that takes each of `plateColors`. */
const COLOR_THRESHOLDS: Record<WeightUnit, number[]> = {
  kg: [25, 20, 15, 10, 5, 0],
  lb: [55, 45, 35, 25, 10, 0],
};
const FULL_DIAMETER_LOADS: Record<WeightUnit, number> = { kg: 20, lb: 45 };
const MIN_DIAMETER_FRACTION = 0.25;
const MAX_LABELLED_PLATE_COUNT = 7;

function getPlateStyle(load: number, unit: WeightUnit, fullDiameter: number) {
  const colorIndex = COLOR_THRESHOLDS[unit].findIndex((threshold) => load >= threshold);
  const loadFraction = Math.sqrt(Math.min(1, load / FULL_DIAMETER_LOADS[unit]));
  return {
    backgroundColor: plateColors[colorIndex],
    height: fullDiameter * (MIN_DIAMETER_FRACTION + (1 - MIN_DIAMETER_FRACTION) * loadFraction),
  };
}

/** The drawings keep the order of "25 + 5 + 1.25", which no language mirrors. */
const UNMIRRORED_STYLE = { direction: 'ltr' } as const;

interface PlatesProps {
  /** The plates of one side, heaviest first, in `unit`. */
  plates: readonly number[];
  /** Defaults to the lifter's unit. */
  unit?: WeightUnit;
}

/** The plates at the size of a line of text. Decorative: the text beside it lists them. */
export function PlateStack({ plates, unit }: PlatesProps) {
  const lifterUnit = usePreference('weightUnit');
  return (
    <View
      aria-hidden
      className="max-w-20 flex-row items-center gap-0.5 overflow-hidden"
      style={UNMIRRORED_STYLE}
    >
      {plates.map((load, index) => (
        <View
          key={index}
          className="w-1.5 shrink rounded-sm"
          style={getPlateStyle(load, unit ?? lifterUnit, 26)}
        />
      ))}
    </View>
  );
}

/** One end of a barbell. Decorative: the text below it lists the plates. */
export function LoadedBar({ plates, unit }: PlatesProps) {
  const lifterUnit = usePreference('weightUnit');
  const { formatNumber } = useFormatters();
  return (
    <View
      aria-hidden
      className="h-44 flex-row items-center overflow-hidden rounded-card border border-border bg-stage pe-6"
      style={UNMIRRORED_STYLE}
    >
      <View className="absolute end-6 start-16 h-5 rounded-e-md bg-on-stage/50" />
      <View className="h-3 w-14 bg-on-stage/50" />
      <View className="h-11 w-3.5 rounded bg-on-stage" />
      {plates.map((load, index) => (
        <View
          key={index}
          className="ms-0.5 w-9 shrink items-center justify-center rounded-md"
          style={getPlateStyle(load, unit ?? lifterUnit, 144)}
        >
          {plates.length <= MAX_LABELLED_PLATE_COUNT && (
            <Text variant="caption" weight="bold" color="onBrand" numberOfLines={1}>
              {formatNumber(load)}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
}
