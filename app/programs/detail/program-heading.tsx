import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { useFormatters } from '@/hooks/use-formatters';
import type { ProgramOverview } from '@/lib/domain/program/program-overview';

import { LevelTag } from '../level-tag';
import { useProgramFacts } from '../use-program-facts';

/** A shorter description fits in about two lines. */
const MIN_COLLAPSIBLE_LENGTH = 100;

function CollapsedDescription({ text }: { text: string }) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Pressable
      role="button"
      aria-expanded={isExpanded}
      onPress={() => setIsExpanded(!isExpanded)}
      className="flex-row items-end gap-2 active:opacity-70"
    >
      <Text color="secondary" numberOfLines={isExpanded ? undefined : 2} className="flex-1">
        {text}
      </Text>
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="muted" />
    </Pressable>
  );
}

interface ProgramHeadingProps {
  overview: ProgramOverview;
  /** Leaves more room for the timeline of a program that has been started. */
  isCompact?: boolean;
}

export function ProgramHeading({ overview, isCompact = false }: ProgramHeadingProps) {
  const { t } = useTranslation();
  const { formatList } = useFormatters();
  const { length, frequency } = useProgramFacts(overview);
  const { name, description, level, equipment } = overview;
  const isCollapsed = isCompact && (description?.length ?? 0) >= MIN_COLLAPSIBLE_LENGTH;
  return (
    <View className="gap-2 pb-1">
      <Text role="heading" variant="title">
        {name}
      </Text>
      {description && isCollapsed && <CollapsedDescription text={description} />}
      {description && !isCollapsed && <Text color="secondary">{description}</Text>}
      <View className="flex-row flex-wrap gap-1.5">
        <Tag label={length} />
        <Tag label={frequency} />
        <LevelTag level={level} />
      </View>
      {!isCompact && equipment.length > 0 && (
        <View className="flex-row gap-2 pt-1">
          <Icon name="dumbbell" size={18} color="muted" />
          <Text variant="secondary" color="muted" className="flex-1">
            {formatList(equipment.map((item) => t(`common.equipment.${item}`)))}
          </Text>
        </View>
      )}
    </View>
  );
}
