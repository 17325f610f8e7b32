import { useEffect, useRef } from 'react';
import {
  Keyboard,
  TextInput,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type ScrollView,
} from 'react-native';

import { spacing } from '../theme/tokens';

/** Returns ScrollView props that scroll the focused input into view when the keyboard opens. */
export function useFocusedInputScroll() {
  const ref = useRef<ScrollView>(null);
  const scrollOffsetRef = useRef(0);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const input = TextInput.State.currentlyFocusedInput();
      ref.current?.getNativeScrollRef()?.measureInWindow((_x, viewTop, _width, viewHeight) => {
        input?.measureInWindow((_inputX, inputTop, _inputWidth, inputHeight) => {
          const overlap = inputTop + inputHeight + spacing.xxl - (viewTop + viewHeight);
          if (overlap > 0) {
            ref.current?.scrollTo({ y: scrollOffsetRef.current + overlap });
          }
        });
      });
    });
    return () => subscription.remove();
  }, []);

  function onScroll(event: NativeSyntheticEvent<NativeScrollEvent>) {
    scrollOffsetRef.current = event.nativeEvent.contentOffset.y;
  }

  return { ref, onScroll, scrollEventThrottle: 32 };
}
