import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { mergeClassNames } from '@/components/ui/class-names';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { ColorName } from '@/components/ui/theme';
import { useFormatters } from '@/hooks/use-formatters';
import { joinDetails } from '@/lib/i18n/set-formatters';

const MARKERS = {
  completed: { className: 'border-success bg-success', textColor: 'onAccent', color: 'success' },
  unfinished: { className: 'border-warning', textColor: 'warning', color: 'warning' },
  current: { className: 'border-accent bg-accent', textColor: 'onAccent', color: 'accent' },
  upcoming: { className: 'border-border-strong', textColor: 'muted', color: 'muted' },
} satisfies Record<string, { className: string; textColor: ColorName; color: ColorName }>;

interface TimelineWeekProps {
  week: number;
  marker: keyof typeof MARKERS;
  subtitle: string;
  percentage?: string;
  isLast: boolean;
  isInitiallyExpanded: boolean;
  /** Shown while the week is expanded. */
  children: ReactNode;
}

function Rail({ week, marker, isLast }: Pick<TimelineWeekProps, 'week' | 'marker' | 'isLast'>) {
  const { formatNumber } = useFormatters();
  const { className, textColor } = MARKERS[marker];
  return (
    <View aria-hidden className="items-center">
      <View
        className={mergeClassNames(
          'h-8 w-8 items-center justify-center rounded-full border-2',
          className,
        )}
      >
        {marker === 'completed' ? (
          <Icon name="check" size={18} color={textColor} />
        ) : (
          <Text variant="caption" weight="bold" color={textColor}>
            {formatNumber(week)}
          </Text>
        )}
      </View>
      {!isLast && (
        <View
          className={`w-0.5 flex-1 ${marker === 'completed' ? 'bg-success' : 'bg-border-strong'}`}
        />
      )}
    </View>
  );
}

export function TimelineWeek(props: TimelineWeekProps) {
  const { t } = useTranslation();
  const { week, marker, subtitle, percentage, isLast, isInitiallyExpanded, children } = props;
  const [isToggled, setIsToggled] = useState(false);
  const isExpanded = isInitiallyExpanded !== isToggled;
  const title = t('programs.week', { week });
  return (
    <View className="flex-row gap-3">
      <Rail week={week} marker={marker} isLast={isLast} />
      <Card
        className={mergeClassNames(
          'flex-1 px-3.5 py-0',
          !isLast && 'mb-3',
          marker === 'current' && 'border-accent',
        )}
      >
        <Pressable
          role="button"
          aria-label={joinDetails(title, subtitle, percentage)}
          aria-expanded={isExpanded}
          onPress={() => setIsToggled(!isToggled)}
          className="flex-row items-center gap-2 py-3 active:opacity-70"
        >
          <View className="flex-1">
            <Text variant="row">{title}</Text>
            <Text variant="secondaryCompact" color="muted" numberOfLines={2}>
              {subtitle}
            </Text>
          </View>
          {percentage ? (
            <Text variant="number" color={MARKERS[marker].color}>
              {percentage}
            </Text>
          ) : (
            <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="muted" />
          )}
        </Pressable>
        {isExpanded && children}
      </Card>
    </View>
  );
}
