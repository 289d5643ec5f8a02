import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { durationsMs } from '@/theme.config';

const ANIMATION = { duration: durationsMs.normal };

function Backdrop(props: BottomSheetBackdropProps) {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      accessibilityLabel={t('common.close')}
      accessibilityHint=""
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.7}
    />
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
  onClose: () => void;
  children: ReactNode;
}

/** One opening of a sheet, from sliding in to sliding out. */
export function SheetModal({ isOpen, onClose, children }: SheetModalProps) {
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

  return (
    <BottomSheetModal
      ref={modalRef}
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
      backdropComponent={Backdrop}
      handleComponent={SheetHandle}
      backgroundComponent={SheetBackground}
    >
      <BottomSheetView>{children}</BottomSheetView>
    </BottomSheetModal>
  );
}
