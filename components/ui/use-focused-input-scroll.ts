import { useEffect, useRef, type RefObject } from 'react';
import {
  Keyboard,
  TextInput,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type ScrollView,
} from 'react-native';

import { spacing } from '@/constants/theme';

// The height of the error line and the character counter under the input.
const INPUT_MARGIN = spacing.xxxl;

type FocusedInputScroll = {
  scrollViewRef: RefObject<ScrollView | null>;
  handleScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
};

/** Scrolls the focused input clear of the keyboard, which iOS does not do for a multiline input. */
export function useFocusedInputScroll(): FocusedInputScroll {
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollOffsetRef = useRef(0);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const scrollView = scrollViewRef.current;
      const viewport = scrollView?.getNativeScrollRef();
      const input = TextInput.State.currentlyFocusedInput();
      // Screens lower in the stack receive the same event for an input that is not theirs.
      if (!scrollView || !viewport || !input || !viewport.contains(input)) return;

      const inputRect = input.getBoundingClientRect();
      const viewportRect = viewport.getBoundingClientRect();
      const overflow = inputRect.bottom + INPUT_MARGIN - viewportRect.bottom;
      const distance = Math.min(overflow, inputRect.top - viewportRect.top);
      if (distance > 0) scrollView.scrollTo({ y: scrollOffsetRef.current + distance });
    });
    return () => subscription.remove();
  }, []);

  function handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void {
    scrollOffsetRef.current = event.nativeEvent.contentOffset.y;
  }

  return { scrollViewRef, handleScroll };
}
