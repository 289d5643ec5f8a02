import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useScreenReaderFocus } from '@/hooks/use-screen-reader-focus';
import { spacing } from '@/theme.config';

import { confirmDiscard, SetSheetHasChangesContext } from './discard-changes';
import { useActiveOverlay, useOverlay } from './overlay';
import { SheetModal } from './sheet-modal';
import { Text } from './text';
import { IsInsideSheetContext } from './text-input';
import { useFocusedInputScroll } from './use-focused-input-scroll';

/** The handle, and a strip of backdrop above it that can be tapped. */
const TOP_CLEARANCE = 56;

interface SheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  /** Drawn in place of the title, which then only labels the sheet. */
  header?: ReactNode;
  /** A `SheetBody`, and optionally a `SheetFooter`. They mount anew each time the sheet opens. */
  children: ReactNode;
}

interface SheetContentProps extends Omit<SheetProps, 'isOpen' | 'onClose'> {
  overlayId: string;
  headerRef: Ref<View>;
}

function SheetContent({ overlayId, title, header, headerRef, children }: SheetContentProps) {
  const overlay = useActiveOverlay(overlayId);
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const maxHeight = useWindowDimensions().height - insets.top - TOP_CLEARANCE - keyboardHeight;
  const paddingBottom = spacing.screen + (keyboardHeight > 0 ? 0 : insets.bottom);
  return (
    <View
      role="dialog"
      aria-label={title}
      aria-hidden={!overlay}
      collapsable={false}
      onAccessibilityEscape={overlay?.requestClose}
      // The second tap of a double tap would repeat an action while the sheet slides out.
      style={{ maxHeight, paddingBottom, pointerEvents: overlay ? 'auto' : 'none' }}
    >
      <View ref={headerRef} accessible className="px-4 pb-2">
        {header ?? (
          <Text role="heading" variant="subheading">
            {title}
          </Text>
        )}
      </View>
      <IsInsideSheetContext value>{children}</IsInsideSheetContext>
    </View>
  );
}

/** A sheet is drawn above the navigator, where it would cover the next screen. */
function useCloseOnNavigation(isOpen: boolean, onRequestClose: () => void) {
  const navigation = useNavigation();
  const requestClose = useEffectEvent(onRequestClose);
  useEffect(() => {
    if (isOpen) return navigation.addListener('blur', () => requestClose());
  }, [isOpen, navigation]);
}

export function Sheet({ isOpen, onClose, title, header, children }: SheetProps) {
  const { t } = useTranslation();
  const [hasChanges, setHasChanges] = useState(false);
  const [headerRef, focusHeader] = useScreenReaderFocus();

  async function requestClose() {
    if (!hasChanges || (await confirmDiscard(t))) onClose();
  }

  const overlayId = useOverlay(isOpen, requestClose);
  useCloseOnNavigation(isOpen, requestClose);

  // The last open content stays while the sheet slides out, whatever the caller renders by then.
  const [shown, setShown] = useState({ openCount: 0, isOpen: false, title, header, children });
  const hasNewContent =
    title !== shown.title || header !== shown.header || children !== shown.children;
  if (isOpen && (!shown.isOpen || hasNewContent)) {
    const openCount = shown.isOpen ? shown.openCount : shown.openCount + 1;
    setShown({ openCount, isOpen, title, header, children });
  } else if (!isOpen && shown.isOpen) {
    setShown({ ...shown, isOpen });
  }

  if (shown.openCount === 0) return null;
  return (
    <SheetModal
      key={shown.openCount}
      overlayId={overlayId}
      isOpen={isOpen}
      hasChanges={hasChanges}
      onClose={onClose}
      onShown={focusHeader}
    >
      <SheetContent
        overlayId={overlayId}
        title={shown.title}
        header={shown.header}
        headerRef={headerRef}
      >
        <SetSheetHasChangesContext value={setHasChanges}>
          {shown.children}
        </SetSheetHasChangesContext>
      </SheetContent>
    </SheetModal>
  );
}

export function SheetBody({ children }: { children: ReactNode }) {
  const { scrollRef, contentRef, revealFocusedInput } = useFocusedInputScroll();
  return (
    <ScrollView
      ref={scrollRef}
      onLayout={revealFocusedInput}
      keyboardShouldPersistTaps="handled"
      className="shrink grow-0"
    >
      {/* Padding on the scroll view itself shifts its content on iOS in a right-to-left layout. */}
      <View ref={contentRef} className="px-4">
        {children}
      </View>
    </ScrollView>
  );
}

export function SheetFooter({ children }: { children: ReactNode }) {
  return <View className="flex-row gap-3 px-4 pt-3">{children}</View>;
}
