import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { createContext, use, useRef, type ComponentProps, type RefObject } from 'react';
import { View } from 'react-native';

/** By default FlashList keeps the first visible row in view, which would hide rows added above. */
const NO_POSITION_ANCHOR = { disabled: true };

type ListLayouts = Pick<FlashListRef<unknown>, 'getLayout'>;

const ListRefContext = createContext<RefObject<ListLayouts | null> | null>(null);

/**
 * FlashList throws on a layout event that arrives after its row was removed, as during a search
 * (Shopify/flash-list#2291).
 */
function Cell({ index, onLayout, ...props }: ComponentProps<typeof View> & { index: number }) {
  const listRef = use(ListRefContext);
  return (
    <View
      {...props}
      onLayout={(event) => listRef?.current?.getLayout(index) && onLayout?.(event)}
    />
  );
}

interface RecyclingListProps<Item> extends FlashListProps<Item> {
  listRef?: RefObject<FlashListRef<Item> | null>;
}

/** A long list that reuses its rows' views. Use it instead of FlashList. */
export function RecyclingList<Item>({ listRef: givenRef, ...props }: RecyclingListProps<Item>) {
  const ownRef = useRef<FlashListRef<Item>>(null);
  const listRef = givenRef ?? ownRef;
  return (
    <ListRefContext value={listRef}>
      <FlashList
        ref={listRef}
        CellRendererComponent={Cell}
        maintainVisibleContentPosition={NO_POSITION_ANCHOR}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        {...props}
      />
    </ListRefContext>
  );
}
