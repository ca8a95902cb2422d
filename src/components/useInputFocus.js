import { useState } from 'react';

/** Tracks an input's focus. `focusProps` go on the input and also call the given handlers. */
export function useInputFocus({ onFocus, onBlur }) {
  const [isFocused, setIsFocused] = useState(false);

  const focusProps = {
    onFocus(event) {
      setIsFocused(true);
      onFocus?.(event);
    },
    onBlur(event) {
      setIsFocused(false);
      onBlur?.(event);
    },
  };
  return { isFocused, focusProps };
}
