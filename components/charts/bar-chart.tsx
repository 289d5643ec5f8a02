import { Rect } from 'react-native-svg';

import { usePalette } from '@/components/ui/theme';

import { ChartFrame, PLOT_BOTTOM, type ChartProps } from './chart-frame';
import { getValueTicks } from './chart-scale';

const BAR_SHARE_OF_SLOT = 0.62;
/** A zero still shows as a stub, so that it can be seen as selected. */
const MIN_BAR_HEIGHT = 3;
const LABEL_STRIDE = 4;

interface BarChartProps extends ChartProps {
  /** Oldest first. */
  bars: readonly { label: string; value: number }[];
}

export function BarChart({ bars, selectedIndex, ...frameProps }: BarChartProps) {
  const palette = usePalette();
  const items = bars.map((bar, index) => ({ ...bar, fraction: (index + 0.5) / bars.length }));
  return (
    <ChartFrame
      {...frameProps}
      valueTicks={getValueTicks(0, Math.max(...bars.map(({ value }) => value)))}
      itemFractions={items.map(({ fraction }) => fraction)}
      timeLabels={items
        .filter((_, index) => (items.length - 1 - index) % LABEL_STRIDE === 0)
        .map(({ fraction, label }) => ({ fraction, text: label }))}
    >
      {({ getX, getY }) =>
        items.map(({ fraction, value }, index) => {
          const width = ((getX(1) - getX(0)) / items.length) * BAR_SHARE_OF_SLOT;
          const height = Math.max(MIN_BAR_HEIGHT, PLOT_BOTTOM - getY(value));
          return (
            <Rect
              key={fraction}
              x={getX(fraction) - width / 2}
              y={PLOT_BOTTOM - height}
              width={width}
              height={height}
              rx={4}
              fill={palette.accent}
              fillOpacity={index === selectedIndex ? 1 : 0.4}
            />
          );
        })
      }
    </ChartFrame>
  );
}
