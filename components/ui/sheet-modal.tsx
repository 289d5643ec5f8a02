import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import {
  useCallback,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ComponentProps,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { durationsMs } from '@/theme.config';

import { confirmDiscard } from './discard-changes';
import { usePalette } from './theme';

const ANIMATION = { duration: durationsMs.normal };

function Backdrop(props: ComponentProps<typeof BottomSheetBackdrop>) {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <BottomSheetBackdrop
      accessibilityLabel={t('common.close')}
      accessibilityHint=""
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.7}
      {...props}
      style={[props.style, { backgroundColor: palette.scrim }]}
    />
  );
}

/** Calls `onPress` instead of closing the sheet. */
function GuardedBackdrop({
  onPress,
  ...props
}: BottomSheetBackdropProps & { onPress: () => void }) {
  const { t } = useTranslation();
  return (
    <Backdrop
      {...props}
      pressBehavior="none"
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
    >
      <Pressable
        role="button"
        aria-label={t('common.close')}
        onPress={onPress}
        className="flex-1"
      />
    </Backdrop>
  );
}

function SheetHandle() {
  return (
    <View className="items-center pb-3 pt-2.5">
      <View className="h-1 w-9 rounded-full bg-border-strong" />
    </View>
  );
}

function SheetBackground() {
  return <View className="absolute inset-0 rounded-t-sheet bg-card" />;
}

interface SheetModalProps {
  isOpen: boolean;
  /** Turns off dragging the sheet away, and makes the backdrop ask first. */
  hasChanges: boolean;
  onClose: () => void;
  /** Called once the sheet has slid in. */
  onShown: () => void;
  children: ReactNode;
}

/** One opening of a sheet, from sliding in to sliding out. */
export function SheetModal({ isOpen, hasChanges, onClose, onShown, children }: SheetModalProps) {
  const { t } = useTranslation();
  const modalRef = useRef<BottomSheetModal>(null);
  const insets = useSafeAreaInsets();

  // The library calls the `onDismiss` that it had when the sheet started to slide out.
  const [isDismissed, setIsDismissed] = useState(false);
  const reportDismissal = useEffectEvent(() => isOpen && onClose());

  useEffect(() => {
    if (isOpen) modalRef.current?.present();
    else modalRef.current?.dismiss();
  }, [isOpen]);

  useEffect(() => {
    if (isDismissed) reportDismissal();
  }, [isDismissed]);

  const renderGuardedBackdrop = useCallback(
    (props: BottomSheetBackdropProps) => {
      async function confirmAndDismiss() {
        if (await confirmDiscard(t)) modalRef.current?.dismiss();
      }
      return <GuardedBackdrop {...props} onPress={confirmAndDismiss} />;
    },
    [t],
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      onChange={(index) => index === 0 && onShown()}
      onDismiss={() => setIsDismissed(true)}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={insets.top}
      // Only the handle drags the sheet, so its content can scroll, swipe and reorder freely.
      enableContentPanningGesture={false}
      keyboardBlurBehavior="restore"
      animationConfigs={ANIMATION}
      enablePanDownToClose={!hasChanges}
      backdropComponent={hasChanges ? renderGuardedBackdrop : Backdrop}
      handleComponent={SheetHandle}
      backgroundComponent={SheetBackground}
    >
      <BottomSheetView>{children}</BottomSheetView>
    </BottomSheetModal>
  );
}
