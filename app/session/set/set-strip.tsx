import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import type { SessionPlanEntry } from '@/lib/api/generated/types.gen';
import { getSlots, type SetSlot } from '@/lib/domain/session/session-plan';
import { canAddSet } from '@/lib/domain/session/set-count-transitions';
import { joinDetails } from '@/lib/i18n/set-formatters';

import { LoggedSetChip } from '../logged-set-chip';
import type { SessionViewProps } from '../session-view-props';
import { formatSlot } from '../set-labels';
import { useSessionRunner } from '../use-session';

/** The sets of one exercise: logged, current and pending. It keeps the current one in view. */
export function SetStrip({ entry, ...props }: SessionViewProps & { entry: SessionPlanEntry }) {
  const { t } = useTranslation();
  const { dispatch } = useSessionRunner();
  const windowWidth = useWindowDimensions().width;
  const scrollRef = useRef<ScrollView>(null);
  const slots = getSlots(props.state, entry);
  const currentSlot = slots.find(({ log }) => !log);

  function centerChip({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const x = Math.max(0, layout.x + (layout.width - windowWidth) / 2);
    scrollRef.current?.scrollTo({ x, animated: false });
  }

  function renderSlot(slot: SetSlot) {
    const label = formatSlot(t, slot);
    if (slot.log) return <LoggedSetChip key={slot.setIndex} {...props} slot={slot} />;
    if (slot === currentSlot) {
      return (
        <View key={`current ${slot.position} ${slot.setIndex}`} onLayout={centerChip}>
          <Chip
            role="button"
            label={label}
            accessibilityLabel={joinDetails(label, t('session.options.setDetails'))}
            isSelected
            onPress={() => props.onOpenSheet({ type: 'set_details' })}
          />
        </View>
      );
    }
    return (
      <View key={slot.setIndex} className="justify-center rounded-chip border border-border px-3">
        <Text variant="control" color="muted">
          {label}
        </Text>
      </View>
    );
  }

  return (
    <ScrollView
      ref={scrollRef}
      testID="set-strip"
      horizontal
      showsHorizontalScrollIndicator={false}
      className="-mx-4 shrink-0 grow-0"
      contentContainerClassName="grow justify-center gap-1.5 px-4"
    >
      {slots.map(renderSlot)}
      <IconButton
        icon="plus"
        label={t('session.options.addSet')}
        isDisabled={!canAddSet(entry)}
        onPress={() => dispatch({ type: 'add_set', position: entry.position })}
        className="rounded-chip border border-border-strong bg-card"
      />
    </ScrollView>
  );
}
