import { renderHook } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { useFocusedInputScroll } from './use-focused-input-scroll';

function resizeScrollView({ height, inputY, isKeyboardVisible = true }) {
  jest.mocked(KeyboardController.isVisible).mockReturnValue(isKeyboardVisible);
  jest
    .spyOn(TextInput.State, 'currentlyFocusedInput')
    .mockReturnValue({ measureLayout: (_content, onSuccess) => onSuccess(0, inputY, 80, 48) });
  const { scrollRef, contentRef, revealFocusedInput } =
    renderHook(useFocusedInputScroll).result.current;
  const scrollTo = jest.fn();
  scrollRef.current = { scrollTo };
  contentRef.current = {};
  revealFocusedInput({ nativeEvent: { layout: { height } } });
  return scrollTo;
}

it('scrolls to an input that the keyboard has left below the visible part', () => {
  expect(resizeScrollView({ height: 130, inputY: 200 })).toHaveBeenCalledWith({ y: 142 });
});

it('stays at the top for an input that fits there', () => {
  expect(resizeScrollView({ height: 130, inputY: 8 })).toHaveBeenCalledWith({ y: 0 });
});

it('does not scroll while the keyboard is hidden', () => {
  const scrollTo = resizeScrollView({ height: 130, inputY: 200, isKeyboardVisible: false });

  expect(scrollTo).not.toHaveBeenCalled();
});
