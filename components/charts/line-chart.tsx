import { useId } from 'react';
import { Circle, Defs, Line, LinearGradient, Path, Stop } from 'react-native-svg';

import { usePalette } from '@/components/ui/theme';
import { useFormatters } from '@/hooks/use-formatters';

import { ChartFrame, PLOT_BOTTOM, type ChartProps } from './chart-frame';
import { createLinearScale, getDateTicks, getValueTicks } from './chart-scale';

/** With more points than this, their dots would hide the line. */
const MAX_DOT_COUNT = 16;

interface LineMarksProps {
  positions: readonly { x: number; y: number }[];
  selectedIndex: number;
}

function LineMarks({ positions, selectedIndex }: LineMarksProps) {
  const palette = usePalette();
  const gradientId = useId();
  const line = `M${positions.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
  const selected = positions[selectedIndex];
  if (!selected) return null;
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={palette.accent} stopOpacity={0.35} />
          <Stop offset="1" stopColor={palette.accent} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path d={`${line}V${PLOT_BOTTOM}H${positions[0]?.x}Z`} fill={`url(#${gradientId})`} />
      <Path d={line} fill="none" stroke={palette.accent} strokeWidth={2.5} strokeLinejoin="round" />
      {positions.length <= MAX_DOT_COUNT &&
        positions.map(({ x, y }) => <Circle key={x} cx={x} cy={y} r={3} fill={palette.accent} />)}
      <Line
        x1={selected.x}
        x2={selected.x}
        y1={selected.y}
        y2={PLOT_BOTTOM}
        stroke={palette.muted}
        strokeDasharray="2 4"
      />
      <Circle
        cx={selected.x}
        cy={selected.y}
        r={6}
        fill={palette.warning}
        stroke={palette.card}
        strokeWidth={2}
      />
    </>
  );
}

interface LineChartProps extends ChartProps {
  /** One point a date, oldest first. */
  points: readonly { date: string; value: number }[];
}

export function LineChart({ points, selectedIndex, ...frameProps }: LineChartProps) {
  const { formatDate } = useFormatters();
  const firstDate = points[0]?.date;
  const lastDate = points.at(-1)?.date;
  if (!firstDate || !lastDate) return null;

  const timeScale = createLinearScale([Date.parse(firstDate), Date.parse(lastDate)], [0, 1]);
  const getFraction = (date: string) => timeScale(Date.parse(date));
  const values = points.map(({ value }) => value);
  const dateTicks = getDateTicks(firstDate, lastDate);
  return (
    <ChartFrame
      {...frameProps}
      valueTicks={getValueTicks(Math.min(...values), Math.max(...values))}
      itemFractions={points.map(({ date }) => getFraction(date))}
      timeLabels={dateTicks.dates.map((date) => ({
        fraction: getFraction(date),
        text: formatDate(date, dateTicks.format),
      }))}
    >
      {({ getX, getY }) => (
        <LineMarks
          positions={points.map((point) => ({
            x: getX(getFraction(point.date)),
            y: getY(point.value),
          }))}
          selectedIndex={selectedIndex}
        />
      )}
    </ChartFrame>
  );
}
