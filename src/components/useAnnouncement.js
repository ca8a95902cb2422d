import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has screen readers speak `text` when it appears or changes. A phone ignores `role="alert"`. */
export function useAnnouncement(text) {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
