import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { Keyboard, TextInput } from 'react-native';

/** Leaves room for the label above the input. */
const FIELD_TOP_OFFSET = 40;

/** Returns a `scrollRef` for a Screen, which brings the focused input above the opened keyboard. */
export function useFormScrollRef() {
  const scrollRef = useRef(null);

  useFocusEffect(
    useCallback(() => {
      const subscription = Keyboard.addListener('keyboardDidShow', () => {
        const scrollView = scrollRef.current;
        TextInput.State.currentlyFocusedInput()?.measureLayout(
          scrollView.getInnerViewRef(),
          (_left, top) => scrollView.scrollTo({ y: Math.max(0, top - FIELD_TOP_OFFSET) }),
        );
      });
      return () => subscription.remove();
    }, []),
  );

  return scrollRef;
}
