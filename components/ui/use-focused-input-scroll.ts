import { useRef } from 'react';
import { TextInput, type LayoutChangeEvent, type ScrollView, type View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

/** Leaves room below the input for its error. */
const INPUT_CLEARANCE = 24;

/**
 * Keeps the focused input visible in a scroll view that shrinks above the keyboard, which iOS does
 * not do. `contentRef` takes the scroll view's only child, and `revealFocusedInput` its `onLayout`.
 */
export function useFocusedInputScroll() {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  function revealFocusedInput({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (!KeyboardController.isVisible() || !contentRef.current) return;
    // The callback does not run for an input outside the content.
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_x, inputY, _width, inputHeight) => {
        const y = Math.max(0, inputY + inputHeight + INPUT_CLEARANCE - layout.height);
        scrollRef.current?.scrollTo({ y });
      },
    );
  }

  return { scrollRef, contentRef, revealFocusedInput };
}
