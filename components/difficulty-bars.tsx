import { View } from 'react-native';

import type { Difficulty } from '@/lib/api/generated/types.gen';

const FILLED_BAR_COUNTS: Record<Difficulty, number> = { beginner: 1, intermediate: 2, advanced: 3 };
const BAR_HEIGHTS = [6, 10, 14];

/** Decorative: the row or tag around it names the difficulty. */
export function DifficultyBars({ difficulty }: { difficulty: Difficulty }) {
  return (
    <View aria-hidden className="flex-row items-end gap-0.5">
      {BAR_HEIGHTS.map((height, index) => (
        <View
          key={height}
          className={`w-1 rounded-sm ${index < FILLED_BAR_COUNTS[difficulty] ? 'bg-accent' : 'bg-border-strong'}`}
          style={{ height }}
        />
      ))}
    </View>
  );
}
