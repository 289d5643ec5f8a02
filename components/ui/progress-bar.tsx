import { View } from 'react-native';

import { mergeClassNames } from './class-names';

interface ProgressBarProps {
  label: string;
  /** One fraction from 0 to 1 for each segment of the bar. */
  fractions: readonly number[];
  /** The segments' relative widths; equal by default. */
  weights?: readonly number[];
  className?: string;
}

export function ProgressBar({ label, fractions, weights, className }: ProgressBarProps) {
  const segments = fractions.map((fraction, index) => ({
    fraction: Math.min(1, fraction),
    weight: weights?.[index] ?? 1,
  }));
  const totalWeight = segments.reduce((sum, { weight }) => sum + weight, 0);
  const doneWeight = segments.reduce((sum, { fraction, weight }) => sum + fraction * weight, 0);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={totalWeight > 0 ? Math.round((100 * doneWeight) / totalWeight) : 0}
      className={mergeClassNames('h-1.5 flex-row gap-1', className)}
    >
      {segments.map(({ fraction, weight }, index) => (
        <View
          key={index}
          className="flex-row overflow-hidden rounded-full bg-control"
          style={{ flex: weight }}
        >
          <View className="rounded-full bg-accent" style={{ width: `${fraction * 100}%` }} />
        </View>
      ))}
    </View>
  );
}
