import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { useServices } from '@/hooks/use-services';

import { Icon } from './icon';

export const DRAG_LIST_PROPS = {
  /**
   * The list's pan gesture prevents scrolling once it activates, so this must exceed the distance
   * at which a scroll starts: 10 points on iOS and 8 on Android.
   */
  activationDistance: 14,
  /**
   * The list reports the new order only once the dropped row has settled. This takes about 150 ms,
   * where the default spring's 550 ms would leave time to save the old order.
   */
  animationConfig: { stiffness: 300, energyThreshold: 1e-3 },
};

interface DragHandleProps {
  itemName: string;
  isDragging: boolean;
  onDragStart: () => void;
  /** Moves the item by one position, for screen readers, which cannot drag. */
  onMove: (offset: -1 | 1) => void;
}

export function DragHandle({ itemName, isDragging, onDragStart, onMove }: DragHandleProps) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  return (
    <Pressable
      role="button"
      aria-label={t('common.reorder', { name: itemName })}
      accessibilityActions={[
        { name: 'moveUp', label: t('common.moveUp') },
        { name: 'moveDown', label: t('common.moveDown') },
      ]}
      onAccessibilityAction={({ nativeEvent }) =>
        onMove(nativeEvent.actionName === 'moveUp' ? -1 : 1)
      }
      onPressIn={() => {
        haptics.play('impact');
        onDragStart();
      }}
      className="min-h-11 w-12 touch-none items-center justify-center"
    >
      <Icon name="drag-horizontal-variant" size={24} color={isDragging ? 'accent' : 'muted'} />
    </Pressable>
  );
}
