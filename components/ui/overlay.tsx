import { useEffect, useEffectEvent, useId, type ReactNode } from 'react';
import { BackHandler, Keyboard, Platform, View } from 'react-native';
import { create } from 'zustand';

interface Overlay {
  id: string;
  requestClose: () => void;
}

/** The open sheets and dialogs, with the topmost last. */
const useOverlayStack = create<{ overlays: Overlay[] }>(() => ({ overlays: [] }));

function pushOverlay(overlay: Overlay) {
  useOverlayStack.setState(({ overlays }) => ({ overlays: [...overlays, overlay] }));
}

function removeOverlay(id: string) {
  useOverlayStack.setState(({ overlays }) => ({
    overlays: overlays.filter((overlay) => overlay.id !== id),
  }));
}

/**
 * Registers a sheet or dialog while it is open, and returns its id. Android's back button then
 * closes it instead of the screen.
 */
export function useOverlay(isOpen: boolean, onRequestClose: () => void): string {
  const id = useId();
  const requestClose = useEffectEvent(onRequestClose);

  useEffect(() => {
    if (!isOpen) return;
    Keyboard.dismiss();
    pushOverlay({ id, requestClose: () => requestClose() });
    const subscription =
      Platform.OS === 'android'
        ? BackHandler.addEventListener('hardwareBackPress', () => {
            requestClose();
            return true;
          })
        : null;
    return () => {
      removeOverlay(id);
      subscription?.remove();
    };
  }, [id, isOpen]);

  return id;
}

/** Returns the overlay with `id` while it is open and no other covers it, and otherwise `null`. */
export function useActiveOverlay(id: string): Overlay | null {
  return useOverlayStack(({ overlays }) => {
    const topOverlay = overlays.at(-1);
    return topOverlay?.id === id ? topOverlay : null;
  });
}

/** Hides the screens from screen readers while a sheet or dialog covers them. */
export function OverlayBackground({ children }: { children: ReactNode }) {
  const isCovered = useOverlayStack(({ overlays }) => overlays.length > 0);
  return (
    // A collapsable view exists only while it is hidden, which would detach every native screen.
    <View aria-hidden={isCovered} collapsable={false} className="flex-1">
      {children}
    </View>
  );
}
