import { useState, type ReactNode } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { Text } from '@/components/ui/text';
import { usePalette } from '@/components/ui/theme';
import { useFontScale } from '@/hooks/use-font-scale';
import { textStyles } from '@/theme.config';

import { createLinearScale, findNearestIndex, type Interval } from './chart-scale';

export const CHART_HEIGHT = 168;
const PLOT_TOP = 10;
export const PLOT_BOTTOM = CHART_HEIGHT - 28;
const LABEL_CHARACTER_WIDTH = 8;
const LABEL_HALF_HEIGHT = 8;
const PLOT_INSET = 10;
/** Keeps the last label of the time axis inside the chart. */
const LABEL_END_MARGIN = 28;

export interface Plot {
  /** Takes a fraction of the time axis, from 0 to 1. */
  getX: (fraction: number) => number;
  getY: (value: number) => number;
}

interface AxisLabelProps {
  text: string;
  offsetX: number;
  top: number;
}

/** Placed by its offset from the middle, which a right-to-left layout does not mirror. */
function AxisLabel({ text, offsetX, top }: AxisLabelProps) {
  return (
    <Text
      variant="caption"
      weight="regular"
      color="muted"
      className="absolute w-full text-center"
      style={{ top, transform: [{ translateX: offsetX }] }}
    >
      {text}
    </Text>
  );
}

export interface ChartProps {
  /** The text alternative. */
  description: string;
  formatTick: (value: number) => string;
  selectedIndex: number;
  onSelect: (index: number) => void;
}

interface ChartFrameProps extends Omit<ChartProps, 'selectedIndex'> {
  valueTicks: readonly number[];
  timeLabels: readonly { fraction: number; text: string }[];
  /** Where each selectable item lies on the time axis. */
  itemFractions: readonly number[];
  children: (plot: Plot) => ReactNode;
}

/** The grid, axis labels and touch handling around a chart's SVG marks. */
export function ChartFrame(props: ChartFrameProps) {
  const { description, valueTicks, formatTick, timeLabels, itemFractions, onSelect } = props;
  const palette = usePalette();
  const [width, setWidth] = useState(0);
  const labelScale = Math.min(useFontScale(), textStyles.caption.maxScale);
  const characterWidth = LABEL_CHARACTER_WIDTH * labelScale;
  const labelLength = Math.max(...valueTicks.map((tick) => formatTick(tick).length));
  const axisWidth = (labelLength + 1) * characterWidth;
  const valueDomain: Interval = [Math.min(...valueTicks), Math.max(...valueTicks)];
  const getX = createLinearScale([0, 1], [axisWidth + PLOT_INSET, width - PLOT_INSET]);
  const getY = createLinearScale(valueDomain, [PLOT_BOTTOM, PLOT_TOP]);

  /** Returns the centre at which a label ends next to the grid, whatever its length. */
  function getTickLabelX(tick: number) {
    return axisWidth - (1 + formatTick(tick).length / 2) * characterWidth;
  }

  function selectNearestItem({ nativeEvent }: GestureResponderEvent) {
    onSelect(findNearestIndex(itemFractions.map(getX), nativeEvent.locationX));
  }

  return (
    <View
      accessible
      role="img"
      aria-label={description}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={selectNearestItem}
      onResponderMove={selectNearestItem}
      className="overflow-hidden"
      style={{ height: CHART_HEIGHT }}
    >
      {width > 0 && (
        <View aria-hidden pointerEvents="none">
          <Svg width={width} height={CHART_HEIGHT}>
            {valueTicks.map(getY).map((y) => (
              <Line key={y} x1={axisWidth} x2={width} y1={y} y2={y} stroke={palette.border} />
            ))}
            {props.children({ getX, getY })}
          </Svg>
          {valueTicks.map((tick) => (
            <AxisLabel
              key={tick}
              text={formatTick(tick)}
              offsetX={getTickLabelX(tick) - width / 2}
              top={getY(tick) - LABEL_HALF_HEIGHT * labelScale}
            />
          ))}
          {timeLabels.map(({ fraction, text }) => (
            <AxisLabel
              key={fraction}
              text={text}
              offsetX={Math.min(getX(fraction), width - LABEL_END_MARGIN) - width / 2}
              top={PLOT_BOTTOM + LABEL_HALF_HEIGHT}
            />
          ))}
        </View>
      )}
    </View>
  );
}
