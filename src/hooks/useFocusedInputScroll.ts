import { useCallback, useEffect, useRef } from 'react';
import { Keyboard, TextInput, type ScrollView, type ScrollViewProps } from 'react-native';

import { spacing } from '../theme/tokens';

/** Returns ScrollView props that scroll its focused input into view when the keyboard opens. */
export function useFocusedInputScroll() {
  const ref = useRef<ScrollView>(null);
  const scrollOffsetRef = useRef(0);
  // Keyboard events also reach the scroll views beneath the top screen or sheet.
  const containsFocusRef = useRef(false);

  const scrollToFocusedInput = useCallback(() => {
    if (!containsFocusRef.current || !Keyboard.isVisible()) {
      return;
    }
    const input = TextInput.State.currentlyFocusedInput();
    ref.current?.getNativeScrollRef()?.measureInWindow((_x, viewTop, _width, viewHeight) => {
      input?.measureInWindow((_inputX, inputTop, _inputWidth, inputHeight) => {
        const overlap = inputTop + inputHeight + spacing.xxl - (viewTop + viewHeight);
        if (overlap > 0) {
          ref.current?.scrollTo({ y: scrollOffsetRef.current + overlap });
        }
      });
    });
  }, []);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', scrollToFocusedInput);
    return () => subscription.remove();
  }, [scrollToFocusedInput]);

  const handlers: Pick<ScrollViewProps, 'onLayout' | 'onScroll' | 'onFocus' | 'onBlur'> = {
    // On Android, KeyboardAvoidingView shrinks the scroll view only after `keyboardDidShow`.
    onLayout: scrollToFocusedInput,
    onScroll: event => {
      scrollOffsetRef.current = event.nativeEvent.contentOffset.y;
    },
    onFocus: () => {
      containsFocusRef.current = true;
    },
    onBlur: () => {
      containsFocusRef.current = false;
    },
  };

  return { ref, scrollEventThrottle: 32, ...handlers };
}
