import { Text } from '@/components/ui/text';
import type { TextVariant } from '@/components/ui/use-text-style';
import { useFormatters } from '@/hooks/use-formatters';
import type { SessionState } from '@/lib/domain/session/session-state';
import { getElapsedSec } from '@/lib/domain/session/session-time';

import { useClockValue } from './use-clock-value';

export function ElapsedTime({ state, variant }: { state: SessionState; variant: TextVariant }) {
  const { formatClock } = useFormatters();
  const elapsedSec = useClockValue((nowMs) => getElapsedSec(state, nowMs));
  return <Text variant={variant}>{formatClock(elapsedSec)}</Text>;
}
