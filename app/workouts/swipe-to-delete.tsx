import { useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from '@/components/ui/icon';
import { useIsRightToLeft } from '@/hooks/use-preferences';

function DeleteHint() {
  return (
    <View aria-hidden className="w-24 ps-3">
      <View className="flex-1 items-center justify-center rounded-card bg-error/tint">
        <Icon name="trash-can-outline" size={26} color="error" />
      </View>
    </View>
  );
}

interface SwipeToDeleteProps {
  /** Asks for confirmation. The row slides back once it settles. */
  onDelete: () => Promise<void>;
  children: ReactNode;
}

export function SwipeToDelete({ onDelete, children }: SwipeToDeleteProps) {
  const swipeableRef = useRef<SwipeableMethods>(null);
  const renderHint = () => <DeleteHint />;
  const endActions = useIsRightToLeft()
    ? { renderLeftActions: renderHint }
    : { renderRightActions: renderHint };

  async function requestDeletion() {
    await onDelete();
    swipeableRef.current?.close();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      testID="swipe-to-delete"
      overshootFriction={6}
      // Lets the card slide to the edge of the screen, past the list's margin.
      containerStyle={{ overflow: 'visible' }}
      onSwipeableWillOpen={requestDeletion}
      {...endActions}
    >
      {children}
    </Swipeable>
  );
}
