import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useCallback, useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { durationsMs } from '@/theme.config';

import { useActiveOverlay } from './overlay';
import { usePalette } from './theme';

const ANIMATION = { duration: durationsMs.normal };

function Backdrop({ overlayId, ...props }: BottomSheetBackdropProps & { overlayId: string }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const overlay = useActiveOverlay(overlayId);
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.7}
      // The library would close the sheet without asking about unsaved changes.
      pressBehavior="none"
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      style={[props.style, { backgroundColor: palette.scrim }]}
    >
      <Pressable
        role="button"
        aria-label={t('common.close')}
        aria-hidden={!overlay}
        onPress={overlay?.requestClose}
        className="flex-1"
      />
    </BottomSheetBackdrop>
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
  overlayId: string;
  isOpen: boolean;
  /** Turns off dragging the sheet away. */
  hasChanges: boolean;
  onClose: () => void;
  /** Called once the sheet has slid in. */
  onShown: () => void;
  children: ReactNode;
}

/** One opening of a sheet, from sliding in to sliding out. */
export function SheetModal(props: SheetModalProps) {
  const { overlayId, isOpen, hasChanges, onClose, onShown, children } = props;
  const modalRef = useRef<BottomSheetModal>(null);
  const insets = useSafeAreaInsets();

  // The library calls the callbacks that it had when the sheet started to move, so they set state.
  const [phase, setPhase] = useState<'entering' | 'shown' | 'dismissed'>('entering');

  const handlePhase = useEffectEvent(() => {
    if (phase === 'dismissed' && isOpen) onClose();
    if (phase === 'shown' && isOpen) onShown();
    // The library ignores a dismissal that precedes the sheet's first layout.
    if (phase === 'shown' && !isOpen) modalRef.current?.dismiss();
  });

  useEffect(() => {
    if (isOpen) modalRef.current?.present();
    else modalRef.current?.dismiss();
  }, [isOpen]);

  useEffect(() => handlePhase(), [phase]);

  const renderBackdrop = useCallback(
    (backdropProps: BottomSheetBackdropProps) => (
      <Backdrop {...backdropProps} overlayId={overlayId} />
    ),
    [overlayId],
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      onChange={(index) => index === 0 && setPhase('shown')}
      onDismiss={() => setPhase('dismissed')}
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
      backdropComponent={renderBackdrop}
      handleComponent={SheetHandle}
      backgroundComponent={SheetBackground}
    >
      <BottomSheetView>{children}</BottomSheetView>
    </BottomSheetModal>
  );
}
