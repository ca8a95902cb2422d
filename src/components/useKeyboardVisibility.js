import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

// iOS emits the "will" events before its animation; Android emits only the "did" events.
const VISIBILITY_BY_EVENT = {
  keyboardWillShow: true,
  keyboardDidShow: true,
  keyboardWillHide: false,
  keyboardDidHide: false,
};

/** Returns true while the on-screen keyboard is open. */
export function useKeyboardVisibility() {
  const [isVisible, setIsVisible] = useState(() => Keyboard.isVisible());

  useEffect(() => {
    const subscriptions = Object.entries(VISIBILITY_BY_EVENT).map(([eventName, visibility]) =>
      Keyboard.addListener(eventName, () => setIsVisible(visibility)),
    );
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  return isVisible;
}
