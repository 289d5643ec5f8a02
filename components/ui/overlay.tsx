import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { BackHandler, Keyboard, Platform, View } from 'react-native';
import { create } from 'zustand';

const useOverlayCount = create(() => 0);

/** While a sheet or dialog is open, Android's back button closes it instead of the screen. */
export function useOverlay(isOpen: boolean, onClose: () => void) {
  const close = useEffectEvent(() => {
    onClose();
    return true;
  });

  useEffect(() => {
    if (!isOpen) return;
    Keyboard.dismiss();
    useOverlayCount.setState((count) => count + 1);
    const subscription =
      Platform.OS === 'android'
        ? BackHandler.addEventListener('hardwareBackPress', () => close())
        : null;
    return () => {
      useOverlayCount.setState((count) => count - 1);
      subscription?.remove();
    };
  }, [isOpen]);
}

/** Hides the screens from screen readers while a sheet or dialog covers them. */
export function OverlayBackground({ children }: { children: ReactNode }) {
  const isCovered = useOverlayCount((count) => count > 0);
  return (
    // A collapsable view exists only while it is hidden, which would detach every native screen.
    <View aria-hidden={isCovered} collapsable={false} className="flex-1">
      {children}
    </View>
  );
}
